import { RESERVED_BYTES } from '@/config/tiles';
import { inDownloadOrder } from '@/core/tiles/grid';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import type { TileFailure } from '@/core/tiles/requestTile';
import type { TileFetcher, TileOutcome } from '@/services/tiles/TileFetcher';
import type { TileStore } from '@/services/tiles/TileStore';
import type { MapLayer } from '@/types/layers';
import type { RegionHold } from '@/types/offline';
import { countText } from '@/utils/display';
import { messageOf } from '@/utils/errors';
import {
  type LayerColumn,
  recountRegion,
  type RegionCounts,
  type RegionRow,
  selectColumns,
  selectColumnTiles,
} from './regionRows';

/** Enough to keep the requests going while earlier tiles are being written. */
const TILES_UNDER_WAY = 100;
const FAILURES_THAT_END_A_PASS = 16;
const FRUITLESS_PASSES = 3;
const SPACE_CHECK_TILES = 200;
const NO_SPACE = 'This device is nearly full. Free some space, then try again.';

export interface DownloadTools {
  database: QueuedDatabase;
  store: TileStore;
  fetcher: TileFetcher;
  now: () => number;
  layerOf: (id: string) => MapLayer | undefined;
  /** What keeps the region from being downloaded just now, if anything. */
  holdOf: (region: RegionRow) => RegionHold | null;
}

export type DownloadEnd = { state: 'done' | 'stopped' } | { state: 'failed'; failure: string };

/** One run over a region. It keeps no position: what is missing is read from the index. */
export class RegionDownload {
  counts: RegionCounts;
  /** Set while the provider is being retried. */
  hold: RegionHold | null = null;
  private end: DownloadEnd | null = null;
  private wake = () => {};
  private nextColumn = 0;
  private failuresInARow = 0;
  private lastFailure: TileFailure | null = null;

  constructor(
    private readonly region: RegionRow,
    private readonly tools: DownloadTools,
    private readonly onProgress: () => void,
  ) {
    const { settledCount, emptyCount, bytes } = region;
    this.counts = { settledCount, emptyCount, bytes };
  }

  stop(): void {
    this.finish({ state: 'stopped' });
  }

  /** Never throws. */
  async run(): Promise<DownloadEnd> {
    try {
      const columns = await selectColumns(this.tools.database, this.region.id);
      await this.recount();
      let fruitlessPasses = 0;
      while (!this.end) {
        const settledBefore = this.counts.settledCount;
        await this.pass(columns);
        await this.recount();
        if (this.counts.settledCount > settledBefore) fruitlessPasses = 0;
        else if (!this.hold) fruitlessPasses++;
        this.judge(fruitlessPasses);
      }
    } catch (error) {
      this.failToSave(error);
    }
    return this.end!;
  }

  private judge(fruitlessPasses: number): void {
    const { settledCount, emptyCount } = this.counts;
    const missing = this.region.tileCount - settledCount;
    if (emptyCount === this.region.tileCount) this.fail('This layer has no map of that area.');
    else if (missing === 0) this.finish({ state: 'done' });
    else if (fruitlessPasses >= FRUITLESS_PASSES) {
      const cause = this.lastFailure ? ` The provider sent ${this.lastFailure.detail}.` : '';
      this.fail(`${countText(missing, 'tile')} could not be downloaded.${cause}`);
    }
  }

  /** Starts where the last pass gave up, so that a broken patch cannot hide the tiles after it. */
  private async pass(columns: LayerColumn[]): Promise<void> {
    let underWay = 0;
    let started = 0;
    let isOver = false;
    this.failuresInARow = 0;
    const isWanted = () => {
      if (this.tools.holdOf(this.region)) this.stop();
      isOver ||= this.end !== null || this.failuresInARow >= FAILURES_THAT_END_A_PASS;
      return !isOver;
    };
    const untilUnderWay = async (count: number) => {
      while (underWay > count && !this.end) await new Promise<void>((wake) => (this.wake = wake));
    };

    for (let left = columns.length; left > 0 && isWanted(); left--) {
      const column = columns[this.nextColumn++ % columns.length]!;
      const layer = this.tools.layerOf(column.layerId)!;
      for (const { tile, isNew } of await this.tilesToAskFor(column)) {
        await untilUnderWay(TILES_UNDER_WAY - 1);
        if (started++ % SPACE_CHECK_TILES === 0) await this.checkSpace();
        if (!isWanted()) break;
        underWay++;
        void this.tools.fetcher
          .obtain(layer, tile, { isUrgent: false, isWanted })
          .outcome.then((outcome) => {
            underWay--;
            this.take(outcome, isNew);
            this.wake();
          });
      }
    }
    await untilUnderWay(0);
  }

  private async tilesToAskFor(column: LayerColumn) {
    const rows = new Map(
      (await selectColumnTiles(this.tools.database, column)).map((row) => [row.y, row]),
    );
    return inDownloadOrder(column).flatMap((tile) => {
      const row = rows.get(tile.y);
      const isKnown = row && (row.bytes > 0 || row.freshUntilMs > this.tools.now());
      return isKnown ? [] : { tile, isNew: !row };
    });
  }

  private take(outcome: TileOutcome, isNew: boolean): void {
    if (outcome.kind === 'dropped') return;
    if (outcome.kind === 'unsaved') return this.failToSave(outcome.error);
    if (outcome.kind === 'settled') {
      this.failuresInARow = 0;
      this.hold = null;
      this.counts.bytes += outcome.bytes;
      if (isNew) this.counts.settledCount++;
    } else {
      const { cause, detail } = outcome;
      this.failuresInARow++;
      this.lastFailure = outcome;
      this.hold = cause === 'unreachable' ? 'connection' : cause === 'busy' ? 'provider' : null;
      if (cause === 'refused') this.fail(`The provider refused the download (${detail}).`);
    }
    this.onProgress();
  }

  private async checkSpace(): Promise<void> {
    if ((await this.tools.store.freeBytes()) < RESERVED_BYTES) this.fail(NO_SPACE);
  }

  private async recount(): Promise<void> {
    this.counts = (await recountRegion(this.tools.database, this.region.id)) ?? this.counts;
  }

  private failToSave(error: unknown): void {
    this.fail(`The map could not be saved. Is this device full? (${messageOf(error)})`);
  }

  private fail(failure: string): void {
    this.finish({ state: 'failed', failure });
  }

  private finish(end: DownloadEnd): void {
    this.end ??= end;
    this.wake();
  }
}
