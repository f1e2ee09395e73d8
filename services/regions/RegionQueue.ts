import PQueue from 'p-queue';
import { REGION_MAX_TILES, RESERVED_BYTES } from '@/config/tiles';
import { countColumns } from '@/core/tiles/grid';
import { wholeImageType } from '@/core/tiles/images';
import type { LayerTile } from '@/types/layers';
import type { OfflineRegion } from '@/types/offline';
import type { Sql } from '@/types/sql';
import { bytesText, numberText } from '@/utils/display';
import { type DownloadEnd, type DownloadTools, RegionDownload } from './RegionDownload';
import {
  deleteRegion,
  expireEmptyTiles,
  insertRegion,
  moveRegion,
  recountRegion,
  type RegionCounts,
  type RegionDraft,
  type RegionRow,
  requeueUnfinished,
  selectColumns,
  selectColumnTiles,
  selectOwnTiles,
  selectRegions,
} from './regionRows';

const PROGRESS_MS = 300;

export const TOO_MANY_TILES = `A region can hold up to ${numberText(REGION_MAX_TILES)} tiles.`;

interface RegionQueueOptions extends DownloadTools {
  publish: (regions: OfflineRegion[]) => void;
  onDone?: (region: RegionRow) => void;
}

/** The regions of this device, and their downloads: oldest first, one at a time for each layer. */
export class RegionQueue {
  private rows: RegionRow[] = [];
  private readonly downloads = new Map<string, RegionDownload>();
  private readonly changes = new PQueue({ concurrency: 1 });
  private progressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RegionQueueOptions) {}

  /** Reads the regions again and carries on with the unfinished ones, the failed included. */
  async load(): Promise<void> {
    const { database } = this.options;
    await this.changes.add(async () => {
      // On a full disk the regions are listed as they were stored, so that one can be deleted.
      await database
        .transaction(requeueUnfinished)
        .catch((error) => console.warn('Unfinished regions were not queued again.', error));
      this.rows = await selectRegions(database);
    });
    this.review();
  }

  /** Throws, and adds nothing, if the region is too large for the cap or for the free space. */
  async add(draft: RegionDraft, expectedBytes: number): Promise<void> {
    if (countColumns(draft.columns) > REGION_MAX_TILES) throw new Error(TOO_MANY_TILES);
    const spareBytes = Math.max(0, (await this.options.store.freeBytes()) - RESERVED_BYTES);
    if (expectedBytes > spareBytes) {
      throw new Error(
        `It needs about ${bytesText(expectedBytes)}, and this device has ${bytesText(spareBytes)} to spare.`,
      );
    }
    await this.change((sql) => insertRegion(sql, draft));
  }

  pause(id: string): Promise<void> {
    return this.change((sql) => moveRegion(sql, id, ['queued'], 'paused'));
  }

  resume(id: string): Promise<void> {
    return this.change(async (sql) => {
      if (this.rows.find((row) => row.id === id)?.state === 'failed')
        await expireEmptyTiles(sql, id);
      await moveRegion(sql, id, ['paused', 'failed'], 'queued');
    });
  }

  async remove(id: string): Promise<void> {
    await this.change((sql) => deleteRegion(sql, id)).catch(() => this.removeInSteps(id));
    await this.options.store.dropReleased();
  }

  /** Reads every image, and downloads again those that are missing or damaged. Returns how many. */
  async repair(id: string, onProgress?: (fraction: number) => void): Promise<number> {
    const { database, store } = this.options;
    const columns = await selectColumns(database, id);
    let damagedCount = 0;
    for (const [index, column] of columns.entries()) {
      const damaged: LayerTile[] = [];
      for (const { y, bytes } of await selectColumnTiles(database, column)) {
        if (bytes === 0) continue;
        const tile = { ...column, y };
        const image = await store.read(tile);
        if (!image || !wholeImageType(image)) damaged.push(tile);
      }
      await store.discard(damaged);
      damagedCount += damaged.length;
      onProgress?.((index + 1) / columns.length);
    }
    if (damagedCount > 0) await this.load();
    return damagedCount;
  }

  /** Starts and stops downloads. Call it whenever the answer of `holdOf` may have changed. */
  review(): void {
    const runnable = this.rows.filter((row) => row.state === 'queued' && !this.options.holdOf(row));
    for (const [id, download] of this.downloads) {
      if (!runnable.some((row) => row.id === id)) download.stop();
    }
    for (const row of runnable.reverse()) {
      const isBusy = (other: RegionRow) =>
        other.layerId === row.layerId && this.downloads.has(other.id);
      if (!this.rows.some(isBusy)) void this.download(row);
    }
    this.publish();
  }

  /** On a full disk each column frees the room for the next. A kill leaves the region paused. */
  private async removeInSteps(id: string): Promise<void> {
    const { database, store } = this.options;
    await store.withRoom(() =>
      this.change((sql) => moveRegion(sql, id, ['queued', 'done', 'failed'], 'paused')),
    );
    for (const column of await selectColumns(database, id)) {
      const tiles = await selectOwnTiles(database, id, column);
      await store.withRoom(() => store.discard(tiles));
    }
    await store.withRoom(() => this.change((sql) => deleteRegion(sql, id)));
  }

  private async download(row: RegionRow): Promise<void> {
    const download = new RegionDownload(row, this.options, () => {
      this.progressTimer ??= setTimeout(() => this.publish(), PROGRESS_MS);
    });
    this.downloads.set(row.id, download);
    const end = await download.run();
    await this.changes.add(() => this.record(row, end, download.counts));
    this.downloads.delete(row.id);
    this.review();
    if (end.state === 'done') this.options.onDone?.(row);
  }

  private async record(
    { id, tileCount }: RegionRow,
    end: DownloadEnd,
    reached: RegionCounts,
  ): Promise<void> {
    const { database } = this.options;
    try {
      if (end.state === 'failed') await moveRegion(database, id, ['queued'], 'failed', end.failure);
      // Counted again with the change of state, since a tile may have been found damaged meanwhile.
      await database.transaction(async (sql) => {
        const counts = await recountRegion(sql, id);
        const isWhole = counts?.settledCount === tileCount;
        if (end.state === 'done' && isWhole)
          await moveRegion(sql, id, ['queued', 'paused'], 'done');
      });
      this.rows = await selectRegions(database);
    } catch {
      // On a full disk not even the failure can be stored, and the download must not start again.
      const failure = end.state === 'failed' ? end.failure : 'Its progress could not be saved.';
      this.rows = this.rows.map((row) =>
        row.id === id ? { ...row, ...reached, state: 'failed', failure } : row,
      );
    }
  }

  private async change(work: (sql: Sql) => Promise<void>): Promise<void> {
    await this.changes.add(async () => {
      await this.options.database.transaction(work);
      this.rows = await selectRegions(this.options.database);
    });
    this.review();
  }

  private publish(): void {
    clearTimeout(this.progressTimer);
    this.progressTimer = undefined;
    this.options.publish(
      this.rows.map((row) => {
        const download = this.downloads.get(row.id);
        const hold = row.state === 'queued' ? this.options.holdOf(row) : null;
        const isRunning = download && row.state === 'queued';
        const region = { ...row, ...download?.counts };
        return {
          ...region,
          state: hold ? 'paused' : isRunning ? 'downloading' : row.state,
          hold: hold ?? (isRunning ? download.hold : null),
          progress: region.settledCount / region.tileCount,
        };
      }),
    );
  }
}
