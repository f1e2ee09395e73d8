import { mkdirSync, mkdtempSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { RegionList, regionPart } from '@/server/regions/RegionList';
import { READY_FILE } from './mapFiles';
import { hasMapnik } from './mapnik';
import { OutdoorTiles } from './OutdoorTiles';
import { TileCache } from './TileCache';

const BOUNDS = { s: 42, w: 1, n: 43, e: 2 };
const TILE = { z: 14, x: 8260, y: 6048 };
/** Its width tells which tile of the block it is. */
const IMAGES = Array.from({ length: 16 }, (_, index) =>
  PNG.sync.write(new PNG({ width: index + 1, height: 1 })),
);

let dataDir;
const cacheFolder = () => join(dataDir, 'cache');

async function listRegion(revision, { bounds = BOUNDS, isReady = true } = {}) {
  const list = new RegionList(dataDir);
  const entry = {
    name: 'hills',
    revision,
    bounds,
    importedAt: new Date().toISOString(),
    placeCount: 0,
    terrainFileCount: 0,
    hasTrails: false,
  };
  const mapFolder = regionPart({ folder: list.folderOf(entry) }, 'map');
  mkdirSync(mapFolder, { recursive: true });
  if (isReady) writeFileSync(join(mapFolder, READY_FILE), '');
  await list.replace([entry]);
}

async function start(maxBytes = 1e6, isFree = () => false) {
  const render = vi.fn(async () => IMAGES);
  const onError = vi.fn();
  const cache = new TileCache(cacheFolder(), maxBytes, onError);
  await cache.open();
  const tiles = new OutdoorTiles(new RegionList(dataDir), cache, { render, isFree });
  const get = async (tile) => {
    const image = await tiles.image(tiles.editionWith(tile), tile);
    await tiles.settled();
    return image;
  };
  return { tiles, render, onError, get };
}

describe.skipIf(!hasMapnik())('outdoor tiles', () => {
  beforeEach(async () => {
    dataDir = mkdtempSync(join(tmpdir(), 'outdoor-tiles-'));
    await listRegion('first');
  });
  afterEach(() => rmSync(dataDir, { recursive: true }));

  it('draws a block once for all its tiles, asked for at once, and keeps them over a restart', async () => {
    const block = IMAGES.map((_, index) => ({
      z: 14,
      x: TILE.x + (index % 4),
      y: TILE.y + (index >> 2),
    }));
    const first = await start();
    expect(await Promise.all([...block, ...block].map(first.get))).toEqual([...IMAGES, ...IMAGES]);
    expect(first.render).toHaveBeenCalledTimes(1);

    const second = await start();
    expect(await Promise.all(block.map(second.get))).toEqual(IMAGES);
    expect(second.render).not.toHaveBeenCalled();
  });

  it('draws ahead of a sweep while a renderer is free, but not past the region', async () => {
    let isFree = true;
    const { get, render } = await start(1e6, () => isFree);
    const drawn = () =>
      render.mock.calls.map(([{ block }]) => [block.x - TILE.x, block.y - TILE.y]);
    await get(TILE);
    expect(drawn()).toEqual([[0, 0]]);
    await get({ ...TILE, y: TILE.y + 4 });
    expect(drawn().slice(1).join(' ')).toBe('0,4 0,8 4,4');

    isFree = false;
    expect(await get({ ...TILE, y: TILE.y + 9 })).toEqual(IMAGES[4]);
    expect(render).toHaveBeenCalledTimes(4);

    isFree = true;
    const lastX = 8280;
    for (const x of [lastX - 4, lastX]) await get({ ...TILE, x });
    expect(drawn().slice(4).join(' ')).toBe('16,0 20,0 20,4');
  });

  it('draws again after a re-import, and clears the old tiles away', async () => {
    const { get, render } = await start();
    await get(TILE);
    const before = readdirSync(cacheFolder());
    await listRegion('second');
    await get(TILE);
    expect(render.mock.calls.map(([job]) => job.regions[0].revision)).toEqual(['first', 'second']);
    expect(readdirSync(cacheFolder())).toHaveLength(16);
    expect(readdirSync(cacheFolder())).not.toContain(before[0]);
  });

  it('gives out no block whose files an import may have deleted while it was drawn', async () => {
    const { get, render } = await start();
    render.mockImplementationOnce(() => listRegion('second').then(() => IMAGES));
    await expect(get(TILE)).rejects.toMatchObject({ statusCode: 503 });
    expect(await get(TILE)).toEqual(IMAGES[0]);
  });

  it('stays under its cap by dropping what has gone unused longest', async () => {
    const { get, render } = await start(33 * 4096);
    for (const step of [0, 4, 0, 8]) await get({ ...TILE, x: TILE.x + step });
    expect(readdirSync(cacheFolder())).toHaveLength(33);
    await get(TILE);
    expect(render).toHaveBeenCalledTimes(3);
    await get({ ...TILE, x: TILE.x + 5, y: TILE.y - 4 });
    await get({ ...TILE, x: TILE.x + 5 });
    expect(render).toHaveBeenCalledTimes(5);
  });

  it.each([
    [
      'cut short',
      () =>
        readdirSync(cacheFolder()).forEach((name) => truncateSync(join(cacheFolder(), name), 30)),
    ],
    ['deleted', () => rmSync(cacheFolder(), { recursive: true })],
  ])('replaces cached files that were %s', async (_, damage) => {
    const { get, render } = await start();
    await get(TILE);
    damage();
    expect([await get(TILE), await get(TILE)]).toEqual([IMAGES[0], IMAGES[0]]);
    expect(render).toHaveBeenCalledTimes(2);
  });

  it('serves tiles when the cache cannot be opened or written', async () => {
    writeFileSync(cacheFolder(), 'not a folder');
    const { get, onError } = await start();
    expect(await get(TILE)).toEqual(IMAGES[0]);
    expect(onError).toHaveBeenCalled();
  });

  it('does not remember a failure', async () => {
    const { get, render, tiles } = await start();
    render.mockRejectedValueOnce(new Error('Crashed'));
    await expect(get(TILE)).rejects.toThrow('Crashed');
    await tiles.settled();
    expect(await get(TILE)).toEqual(IMAGES[0]);
  });

  it('covers both sides of 180°, and no region that was imported without Mapnik', async () => {
    const { tiles } = await start();
    await listRegion('fiji', { bounds: { s: -1, w: 179, n: 1, e: -179 } });
    expect([0, 128, 255].map((x) => Boolean(tiles.editionWith({ z: 8, x, y: 128 })))).toEqual([
      true,
      false,
      true,
    ]);
    await listRegion('bare', { isReady: false });
    expect(tiles.editionWith(TILE)).toBeNull();
  });
});
