import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { tileAt } from '@/core/tiles/grid';
import { wholeImageType } from '@/core/tiles/images';
import { startStandIn } from '@/e2e/support/standIn';
import { removeRegion } from '@/server/regions/importRegion';
import { RegionList } from '@/server/regions/RegionList';
import { hasMapnik } from './mapnik';
import { RenderPool } from './RenderPool';

const SUMMIT = tileAt(SAMPLE_ISLAND.spots.summit, 15);

describe.skipIf(!hasMapnik())('GET /tiles/outdoor', () => {
  let server;
  beforeAll(
    async () => void (server = await startStandIn({ REGION: 'island', LOG_LEVEL: 'warn' })),
  );
  afterAll(() => server.stop());

  const get = ({ z, x, y }, headers = {}) =>
    fetch(`${server.url}/tiles/outdoor/${z}/${x}/${y}`, { headers });
  const outdoorLayer = async () =>
    (await server.call('GET', '/layers')).body.layers.find(({ id }) => id === 'outdoor');

  it.each([6, 12, 17])('gives a guest an image at zoom %i', async (z) => {
    const reply = await get(tileAt(SAMPLE_ISLAND.center, z));
    expect(reply.status).toBe(200);
    expect(wholeImageType(new Uint8Array(await reply.arrayBuffer()))).toBe(
      reply.headers.get('content-type'),
    );
  });

  it('answers 304 for a tile that the app already has', async () => {
    const { headers } = await get(SUMMIT);
    expect(headers.get('cache-control')).toMatch(/max-age=\d+/);
    expect((await get(SUMMIT, { 'if-none-match': headers.get('etag') })).status).toBe(304);
  });

  it.each([
    [404, tileAt({ lat: 42.5, lon: 1.5 }, 14)],
    [404, tileAt(SAMPLE_ISLAND.center, 5)],
    [404, tileAt(SAMPLE_ISLAND.center, 18)],
    [404, { ...SUMMIT, x: SUMMIT.x + 2 ** 15 }],
    [400, { ...SUMMIT, x: -1 }],
    [400, { ...SUMMIT, z: 14.5 }],
    [400, { ...SUMMIT, y: 'north' }],
  ])('answers %i for %j', async (status, tile) => {
    expect((await get(tile)).status).toBe(status);
  });

  it('is in the catalogue, downloadable, with its coverage and credit', async () => {
    expect(await outdoorLayer()).toMatchObject({
      offlineAllowed: true,
      coverage: [SAMPLE_ISLAND.bounds],
      attribution: expect.stringContaining('OpenStreetMap'),
    });
  });

  it('outlives a renderer that is killed or fails, and refuses a flood', async () => {
    const pool = new RenderPool(vi.fn());
    const job = {
      regions: new RegionList(server.context.settings.dataDir).current(),
      block: SUMMIT,
    };
    const doomed = pool.render(job);
    await vi.waitUntil(() => pool.children.size > 0, { interval: 1 });
    for (const child of pool.children) child.kill('SIGKILL');
    await expect(doomed).rejects.toThrow('The renderer stopped');
    await expect(pool.render({ ...job, regions: [{ folder: '/no/such/region' }] })).rejects.toThrow(
      'ENOENT',
    );
    expect(await pool.render(job)).toHaveLength(16);

    const flood = Array.from({ length: 300 }, () => pool.render(job).catch((error) => error));
    expect(await flood.at(-1)).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
    pool.close();
    await Promise.all(flood);
    await vi.waitUntil(() => pool.children.size === 0, { timeout: 60_000 });
  });

  it('keeps the tile’s address out of the log when the cache fails', async () => {
    const tile = tileAt(SAMPLE_ISLAND.center, 16);
    const cacheFolder = join(server.context.settings.dataDir, 'outdoor-cache');
    await get(tile);
    await vi.waitUntil(
      async () => {
        await rm(cacheFolder, { recursive: true, force: true, maxRetries: 5 });
        expect((await get(tile)).status).toBe(200);
        return server.logs.some((line) => line.includes('ENOENT'));
      },
      { timeout: 60_000, interval: 500 },
    );
    expect(server.logs.join()).not.toContain(`${tile.x}-${tile.y}`);
  });

  it('is gone as soon as its region is removed', async () => {
    await removeRegion(server.context.settings.dataDir, SAMPLE_ISLAND.regionId);
    expect((await get(SUMMIT)).status).toBe(404);
    expect(await outdoorLayer()).toBeUndefined();
  });
});
