import PQueue from 'p-queue';
import { CACHE_MAX_BYTES, ENLARGE_MAX_LEVELS, RESERVED_BYTES } from '@/config/tiles';
import { ancestorOf, tileKey } from '@/core/tiles/grid';
import { wholeImageType } from '@/core/tiles/images';
import type { LayerTotal } from '@/core/tiles/regionPlan';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import type { LayerTile, TileFiles } from '@/types/layers';
import type { Sql } from '@/types/sql';
import { Gatherer } from './Gatherer';
import {
  deleteTiles,
  markAllInFlux,
  markInFlux,
  markSettled,
  type NewTileRow,
  selectEndImages,
  selectInFlux,
  selectTiles,
  TILE_ADDRESS,
  type TileRow,
  type TileTouch,
  touchTiles,
  upsertTiles,
} from './tileRows';

/** Small, since the recorder writes to the same database and files are deleted synchronously. */
const EVICTION_BATCH = 100;
/** However full the device, the cache may take this share of its cap: a phone shows only files. */
const LEAST_CACHE_SHARE = 0.04;
/** Room for the database to give up a batch of tiles, with the large pages of a browser too. */
const BALLAST_BYTES = 4_000_000;
const GATHER_MS = 150;
const LAST_USED_STEP_MS = 60_000;
/** Android enlarges a tile by at most this many levels. */
const REGION_ENLARGE_MAX_LEVELS = 8;

interface TileSave {
  row: NewTileRow;
  image: Uint8Array | null;
}

interface TileStoreOptions {
  database: QueuedDatabase;
  files: TileFiles;
  now: () => number;
  cacheMaxBytes?: number;
}

/** Keeps images and their rows in step, whenever the app is killed, and the cache under its cap. */
export class TileStore {
  /** One change of files at a time, or an eviction could delete a file that was just written. */
  private readonly changes = new PQueue({ concurrency: 1 });
  private readonly lookUps = new Gatherer(0, async (tiles: LayerTile[]) => {
    return new Map((await this.lookUp(tiles)).map((row) => [tileKey(row), row]));
  });
  private readonly saves = new Gatherer(GATHER_MS, (saves: TileSave[]) =>
    this.changes.add(() => this.write(saves)),
  );
  private readonly touches = new Gatherer(GATHER_MS, (touches: TileTouch[]) =>
    touchTiles(this.options.database, touches, this.options.now()),
  );
  /** Never below the cache's real size, so that the real one is read only near the cap. */
  private cacheBytesAtMost = Infinity;
  /** Called once tiles of a region have been found missing or damaged. */
  onPinnedLost = () => {};

  constructor(private readonly options: TileStoreOptions) {}

  lookUp(tiles: readonly LayerTile[]): Promise<TileRow[]> {
    return selectTiles(this.options.database, tiles);
  }

  /** The tile's row, unless its image has gone from under it. */
  async find(tile: LayerTile): Promise<TileRow | undefined> {
    const row = await this.rowOf(tile);
    if (!row || (await this.isIntact(row))) return row;
    if (await this.changes.add(() => this.settle([tile]))) this.onPinnedLost();
    return this.rowOf(tile);
  }

  read(tile: LayerTile): Promise<Uint8Array | null> {
    return this.options.files.read(tile);
  }

  /** The deepest stored tile that may be enlarged in this one's place. */
  async findStandIn(tile: LayerTile): Promise<LayerTile | undefined> {
    const ancestors = Array.from(
      { length: Math.min(tile.z, REGION_ENLARGE_MAX_LEVELS) },
      (_, above) => ({ ...tile, ...ancestorOf(tile, tile.z - above - 1) }),
    );
    const rows = await Promise.all(ancestors.map((ancestor) => this.rowOf(ancestor)));
    return rows.find(
      (row) => row?.bytes && (row.isRegionDepth || tile.z - row.z <= ENLARGE_MAX_LEVELS),
    );
  }

  /** With no image, records "no tile here". Resolves once the tile would survive a kill. */
  save(row: NewTileRow, image: Uint8Array | null): Promise<void> {
    return this.saves.add({ row, image });
  }

  renew(tile: LayerTile, freshUntilMs: number): Promise<void> {
    return this.touches.add({ ...tile, freshUntilMs });
  }

  async markUsed(row: TileRow): Promise<void> {
    if (row.isPinned || this.options.now() - row.lastUsedMs < LAST_USED_STEP_MS) return;
    await this.touches.add(row);
  }

  async discard(tiles: LayerTile[]): Promise<void> {
    if (tiles.length > 0) await this.changes.add(() => this.remove(async () => tiles));
  }

  /**
   * Runs a write on the way to freeing space. Rows go before their images, which a full disk
   * refuses, so the ballast then makes way. `dropReleased` and `clearCache` put it back.
   */
  async withRoom<Result>(write: () => Promise<Result>): Promise<Result> {
    try {
      return await write();
    } catch {
      await this.options.files.dropBallast();
      return write();
    }
  }

  /** Finishes what a kill cut short. Unless the images are gone, it costs the same for any store. */
  async recover(): Promise<void> {
    const { database } = this.options;
    await this.changes.add(() => this.doubtAllIfImagesAreGone());
    let hasLostPinned = false;
    const settleBatch = async () => {
      const tiles = await selectInFlux(database, EVICTION_BATCH);
      if (tiles.length > 0 && (await this.settle(tiles))) hasLostPinned = true;
      return tiles.length;
    };
    let settled = EVICTION_BATCH;
    while (settled === EVICTION_BATCH) settled = await this.changes.add(settleBatch);
    if (hasLostPinned) this.onPinnedLost();
    await this.dropReleased();
  }

  /** Removes the tiles of deleted regions, which are marked as last used at time 0. */
  dropReleased(): Promise<void> {
    return this.evictUsedUntil(0);
  }

  clearCache(): Promise<void> {
    return this.evictUsedUntil(Number.MAX_SAFE_INTEGER);
  }

  async cacheBytes(): Promise<number> {
    const [total] = await this.options.database.all<{ bytes: number }>(
      'SELECT total(bytes) AS bytes FROM tile_totals WHERE pinned = 0',
    );
    return total!.bytes;
  }

  layerTotals(): Promise<LayerTotal[]> {
    return this.options.database.all(`SELECT layer_id AS layerId, sum(images) AS images,
      sum(bytes) AS bytes FROM tile_totals GROUP BY layer_id`);
  }

  freeBytes(): Promise<number> {
    return this.options.files.freeBytes();
  }

  private async rowOf(tile: LayerTile): Promise<TileRow | undefined> {
    return (await this.lookUps.add(tile)).get(tileKey(tile));
  }

  private async isIntact(row: TileRow): Promise<boolean> {
    return row.bytes === 0 || (await this.options.files.sizeOf(row)) === row.bytes;
  }

  /** A backup holds the index but not the images, so a restored phone has only the promises. */
  private async doubtAllIfImagesAreGone(): Promise<void> {
    const { database, files } = this.options;
    const ends = await selectEndImages(database);
    const sizes = await Promise.all(ends.map((tile) => files.sizeOf(tile)));
    if (ends.length > 0 && sizes.every((size) => size === 0)) await markAllInFlux(database);
  }

  private async write(saves: TileSave[]): Promise<void> {
    const { database, files, now } = this.options;
    const rows = saves.map(({ row }) => row);
    const images = saves.flatMap(({ row, image }) => (image ? [{ tile: row, image }] : []));
    if (images.length > 0) {
      await markInFlux(database, rows);
      await files.write(images);
    }
    await upsertTiles(database, rows, now());
    await this.trimCache(rows.reduce((total, { bytes }) => total + bytes, 0));
  }

  /** On a nearly full device the cache stops growing, since the rest is a recording's. */
  private async trimCache(addedBytes: number): Promise<void> {
    const { cacheMaxBytes = CACHE_MAX_BYTES } = this.options;
    const isShortOfSpace = (await this.freeBytes()) < RESERVED_BYTES;
    this.cacheBytesAtMost += addedBytes;
    if (this.cacheBytesAtMost <= cacheMaxBytes && !isShortOfSpace) return;
    const cacheBytes = (this.cacheBytesAtMost = await this.cacheBytes());
    const frozenBytes = Math.max(cacheBytes - addedBytes, cacheMaxBytes * LEAST_CACHE_SHARE);
    let excessBytes = cacheBytes - Math.min(cacheMaxBytes, isShortOfSpace ? frozenBytes : Infinity);
    let evicted = 1;
    while (excessBytes > 0 && evicted > 0) {
      evicted = await this.evictOldest(Number.MAX_SAFE_INTEGER, ({ bytes }) => {
        const isNeeded = excessBytes > 0;
        excessBytes -= bytes;
        return isNeeded;
      });
    }
  }

  private async evictUsedUntil(lastUsedMs: number): Promise<void> {
    let evicted = 1;
    while (evicted > 0) {
      evicted = await this.changes.add(() =>
        this.withRoom(() => this.evictOldest(lastUsedMs, () => true)),
      );
    }
    await this.changes.add(() => this.keepBallast());
  }

  /** Not out of the last few megabytes, which the user may have freed to save a recording. */
  private async keepBallast(): Promise<void> {
    if ((await this.freeBytes()) < 4 * BALLAST_BYTES) return;
    await this.options.files
      .keepBallast(BALLAST_BYTES)
      .catch((error) => console.warn('No room was set aside for deleting.', error));
  }

  private evictOldest(lastUsedMs: number, takes: (row: { bytes: number }) => boolean) {
    return this.remove(async (sql) => {
      const oldest = await sql.all<LayerTile & { bytes: number }>(
        `SELECT ${TILE_ADDRESS}, bytes FROM tiles WHERE pinned = 0 AND last_used <= ?
         ORDER BY last_used LIMIT ${EVICTION_BATCH}`,
        [lastUsedMs],
      );
      return oldest.filter(takes);
    });
  }

  /** Chooses and deletes in one transaction, so that no tile can be pinned in between. */
  private async remove(choose: (sql: Sql) => Promise<LayerTile[]>): Promise<number> {
    const { database, files } = this.options;
    const tiles = await database.transaction(async (sql) => {
      const chosen = await choose(sql);
      if (chosen.length > 0) await deleteTiles(sql, chosen);
      return chosen;
    });
    if (tiles.length === 0) return 0;
    await files.remove(tiles);
    await markSettled(database, tiles);
    return tiles.length;
  }

  /** Makes each tile's row and file agree again. True if a region has lost any. */
  private async settle(tiles: LayerTile[]): Promise<boolean> {
    const { database, files, now } = this.options;
    const rows = new Map((await this.lookUp(tiles)).map((row) => [tileKey(row), row]));
    const kept: TileRow[] = [];
    const lost: LayerTile[] = [];
    for (const tile of tiles) {
      const row = rows.get(tileKey(tile));
      const image = row && (await files.read(tile));
      // A whole image of another size is a replacement that arrived just before the kill.
      if (image && wholeImageType(image)) kept.push({ ...row, bytes: image.length });
      else if (row?.bytes !== 0) lost.push(tile);
    }
    await upsertTiles(database, kept, now());
    await this.remove(async () => lost);
    await markSettled(database, tiles);
    return lost.some((tile) => rows.get(tileKey(tile))?.isPinned);
  }
}
