import Sqlite from 'better-sqlite3';
import { tileKey } from '@/core/tiles/grid';
import { planRegion } from '@/core/tiles/regionPlan';
import type { Fetch } from '@/core/tiles/requestTile';
import { tileHeaders } from '@/platform/tileHeaders';
import { QueuedDatabase } from '@/services/database/QueuedDatabase';
import { RegionQueue } from '@/services/regions/RegionQueue';
import { TileFetcher } from '@/services/tiles/TileFetcher';
import { TileStore } from '@/services/tiles/TileStore';
import type { Bounds } from '@/types/geo';
import { type MapLayer, mapLayerSchema, type TileAddress, type TileFiles } from '@/types/layers';
import type { OfflineRegion, RegionHold } from '@/types/offline';

export const DAY_MS = 86_400_000;
const PAGE_BYTES = 4096;

export const testLayer = (origin: string, fields: Partial<MapLayer> = {}) =>
  mapLayerSchema.parse({
    id: 'topo',
    title: 'Topo',
    region: 'Test',
    urlTemplate: `${origin}/${fields.id ?? 'topo'}/{z}/{x}/{y}`,
    minZoom: 0,
    maxZoom: 16,
    attribution: 'Test',
    offlineAllowed: true,
    ...fields,
  });

interface DeviceOptions {
  layers: MapLayer[];
  fetch: Fetch;
  cacheMaxBytes?: number;
  databasePath?: string;
  /** In place of `images`, which is in memory. */
  files?: Partial<TileFiles>;
}

/** The tile services on real SQLite, in a process that can be killed before any single write. */
export function tileDevice({ layers, cacheMaxBytes, ...options }: DeviceOptions) {
  const connection = new Sqlite(options.databasePath ?? ':memory:');
  const device = {
    connection,
    images: new Map<string, Uint8Array>(),
    clockOffsetMs: 0,
    /** Files take and free it. So do the database's writes, at a page for every 40 rows. */
    freeBytes: 20e9,
    ballastBytes: 0,
    hold: null as RegionHold | null,
    /** Lowered by each statement and file operation. The process dies when it reaches 0. */
    stepsToLive: Infinity,
    launch,
  };
  let running = { isAlive: false };

  const changeCount = connection.prepare('SELECT total_changes()').pluck();
  function onDisk(source: string, method: 'run' | 'all', params: unknown[]): any {
    const statement = connection.prepare(source);
    if (statement.readonly) return statement[method](params);
    return connection.transaction(() => {
      const before = changeCount.get() as number;
      const result = statement[method](params);
      const bytes = Math.ceil(((changeCount.get() as number) - before) / 40) * PAGE_BYTES;
      if (bytes > Math.max(0, device.freeBytes)) throw new Error('database or disk is full');
      device.freeBytes -= bytes;
      return result;
    })();
  }
  function setImage(key: string, image?: Uint8Array) {
    const sizeOf = (file?: Uint8Array) => Math.ceil((file?.length ?? 0) / PAGE_BYTES) * PAGE_BYTES;
    device.freeBytes += sizeOf(device.images.get(key)) - sizeOf(image);
    if (image) device.images.set(key, image);
    else device.images.delete(key);
  }
  function setBallast(bytes: number) {
    device.freeBytes += device.ballastBytes - bytes;
    device.ballastBytes = bytes;
  }

  async function launch() {
    running.isAlive = false;
    const process = (running = { isAlive: true });
    device.stepsToLive = Infinity;
    if (connection.inTransaction) connection.exec('ROLLBACK');
    async function step<T>(work: () => T) {
      if (process.isAlive && --device.stepsToLive <= 0) process.isAlive = false;
      return process.isAlive ? work() : new Promise<never>(() => {});
    }

    const database = new QueuedDatabase(async () => ({
      exec: (source) => step(() => void connection.exec(source)),
      run: (source, params = []) => step(() => onDisk(source, 'run', params)),
      all: (source, params = []) => step(() => onDisk(source, 'all', params)),
    }));
    const files: TileFiles = {
      async write(entries) {
        for (const { tile, image } of entries) {
          if (device.freeBytes <= 0) throw new Error('No space left on device');
          await step(() => setImage(tileKey(tile), image));
        }
      },
      async remove(tiles) {
        for (const tile of tiles) await step(() => setImage(tileKey(tile)));
      },
      keepBallast: (bytes) => step(() => setBallast(bytes)),
      dropBallast: () => step(() => setBallast(0)),
      read: async (tile) => device.images.get(tileKey(tile)) ?? null,
      sizeOf: async (tile) => device.images.get(tileKey(tile))?.length ?? 0,
      freeBytes: async () => device.freeBytes,
      ...options.files,
    };
    const now = () => Date.now() + device.clockOffsetMs;
    const store = new TileStore({ database, files, now, cacheMaxBytes });
    const fetcher = new TileFetcher({
      store,
      fetch: (url, init) => (process.isAlive ? options.fetch(url, init) : new Promise(() => {})),
      now,
      serverUrl: 'http://127.0.0.1:1',
      headersFor: tileHeaders,
      authHeaders: () => ({ Authorization: 'Bearer secret' }),
      firstRestMs: 5,
    });
    let regions: OfflineRegion[] = [];
    const queue = new RegionQueue({
      database,
      store,
      fetcher,
      now,
      layerOf: (id) => layers.find((layer) => layer.id === id),
      holdOf: () => device.hold,
      publish: (published) => (regions = published),
    });
    store.onPinnedLost = () => queue.load();
    await queue.load();
    await store.recover();

    const region = (id: string) => regions.find((other) => other.id === id);
    return {
      process,
      store,
      fetcher,
      queue,
      region,
      view: (tile: TileAddress, layer = layers[0]) =>
        fetcher.obtain(layer, tile, { isUrgent: true, isWanted: () => true }).outcome,
      add(id: string, bounds: Bounds, minZoom: number, maxZoom: number, expectedBytes = 0) {
        const overlay = layers.find((layer) => layer.isOverlay);
        const plan = planRegion({ bounds }, layers[0], overlay, { minZoom, maxZoom });
        return queue.add({ ...plan, id, name: id }, expectedBytes);
      },
      /** The region once it is done or has failed, or undefined if the process died first. */
      async ended(id: string) {
        while (process.isAlive && !['done', 'failed'].includes(region(id)?.state)) {
          await new Promise((resolve) => setTimeout(resolve, 5));
        }
        return process.isAlive ? region(id) : undefined;
      },
    };
  }

  return device;
}

/** Empty if every row has its image, every image its row, and pins and totals are right. */
export function findInconsistencies({ connection, images }: ReturnType<typeof tileDevice>) {
  const rows: any[] = connection
    .prepare(
      `SELECT layer_id AS layerId, z, x, y, bytes, pinned, EXISTS (SELECT 1 FROM region_columns c
         WHERE (c.layer_id, c.z, c.x) = (t.layer_id, t.z, t.x) AND y BETWEEN top AND bottom) AS needed
       FROM tiles t`,
    )
    .all();
  const keys = new Set(rows.map(tileKey));
  const total = (table: string) =>
    connection.prepare(`SELECT total(bytes) FROM ${table} WHERE pinned = 0`).pluck().get();
  return [
    ...rows
      .filter((row) => (images.get(tileKey(row))?.length ?? 0) !== row.bytes)
      .map((row) => `wrong image ${tileKey(row)}`),
    ...rows.filter((row) => row.pinned !== row.needed).map((row) => `wrong pin ${tileKey(row)}`),
    ...[...images.keys()].filter((key) => !keys.has(key)).map((key) => `stray image ${key}`),
    ...(total('tiles') === total('tile_totals') ? [] : ['wrong cache size']),
  ];
}
