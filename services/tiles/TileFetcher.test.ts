import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, findInconsistencies, testLayer, tileDevice } from '@/e2e/support/tileDevice';
import {
  BASE_TILE_RGB,
  plainPng,
  startTileServer,
  type TileServer,
} from '@/e2e/support/tileServer';

const IMAGE = plainPng(BASE_TILE_RGB);
const NEW_IMAGE = plainPng([1, 2, 3], 64);
const at = (x: number) => ({ z: 12, x, y: 1500 });
const TILE = { ...at(1), layerId: 'topo' };

let provider: TileServer;
beforeAll(async () => void (provider = await startTileServer()));
afterAll(() => provider.close());
beforeEach(() => {
  provider.intercept(null);
  provider.requests.length = 0;
});

const answer = (status: number, body: Buffer | string = '', headers = {}) =>
  provider.intercept((_, response) => Boolean(response.writeHead(status, headers).end(body)));

async function start(layerFields = {}, cacheMaxBytes?: number) {
  const device = tileDevice({
    layers: [testLayer(provider.url, layerFields)],
    fetch,
    cacheMaxBytes,
  });
  return { device, app: await device.launch() };
}

describe('fetching', () => {
  test('asks once for a tile, as ourselves, and keeps the session token from the provider', async () => {
    const { app } = await start({ requires: 'paid' });
    await Promise.all([app.view(TILE), app.view(TILE), app.view(TILE)]);
    await app.view(TILE);
    expect(provider.requests).toHaveLength(1);
    expect(provider.requests[0].headers['user-agent']).toMatch(/^OutdoorGPS\//);
    expect(provider.requests[0].headers.authorization).toBeUndefined();
    expect(Buffer.from(await app.store.read(TILE))).toEqual(IMAGE);
  });

  test('sends four at a time, the viewed first, and none that left the screen meanwhile', async () => {
    const { app } = await start();
    const layer = testLayer(provider.url);
    let open: () => void;
    const gate = new Promise<void>((resolve) => (open = resolve));
    provider.intercept(() => gate);
    const ask = (x: number, isUrgent: boolean, isWanted = () => true) =>
      app.fetcher.obtain(layer, at(x), { isUrgent, isWanted }).outcome;
    const outcomes = [...Array(16).keys()].map((x) => ask(x, false));
    await expect.poll(() => provider.requests.length).toBe(4);
    let isOnScreen = true;
    outcomes.push(
      ask(98, true, () => isOnScreen),
      ask(99, true),
    );
    await sleep(50);
    isOnScreen = false;
    expect(provider.requests).toHaveLength(4);
    open();
    expect((await Promise.all(outcomes)).at(-2)).toEqual({ kind: 'dropped' });
    const order = provider.requests.map(({ x }) => x);
    expect(order).not.toContain(98);
    expect(order.indexOf(99)).toBeLessThan(order.indexOf(15));
  });

  test.each([
    [
      'an HTML page with status 200',
      () => answer(200, '<html>Please sign in to the hut’s Wi-Fi</html>'),
    ],
    ['half an image', () => answer(200, IMAGE.subarray(0, 300))],
    ['an empty body', () => answer(200)],
    ['an image with status 500', () => answer(500, IMAGE)],
    ['a 304 that nobody asked for', () => answer(304)],
    ['a body larger than any tile', () => answer(200, Buffer.concat([IMAGE, Buffer.alloc(5e6)]))],
    [
      'a connection that breaks off',
      () =>
        provider.intercept((_, response) => {
          response
            .writeHead(200, { 'content-length': 9000 })
            .write(IMAGE, () => response.destroy());
          return true;
        }),
    ],
  ])('stores nothing of %s, and gets the tile later', async (_, misbehave) => {
    const { app, device } = await start();
    misbehave();
    expect((await app.view(TILE)).kind).toBe('failed');
    expect([device.images.size, await app.store.lookUp([TILE])]).toEqual([0, []]);
    provider.intercept(null);
    expect(await app.view(TILE)).toMatchObject({ kind: 'settled', bytes: IMAGE.length });
  });

  test.each([
    [404, {}],
    [204, {}],
    [400, { noTileStatuses: [400] }],
  ])('remembers a %i as "no tile here" for a week', async (status, fields) => {
    const { app, device } = await start(fields);
    answer(status);
    expect(await app.view(TILE)).toMatchObject({ kind: 'settled', bytes: 0 });
    provider.intercept(null);
    expect(await app.view(TILE)).toMatchObject({ kind: 'settled', bytes: 0 });
    device.clockOffsetMs = 8 * DAY_MS;
    expect(await app.view(TILE)).toMatchObject({ kind: 'settled', bytes: IMAGE.length });
    expect(provider.requests).toHaveLength(2);
  });

  test('does not ask outside the layer’s coverage', async () => {
    const { app } = await start({ coverage: [{ s: 0, w: 0, n: 1, e: 1 }] });
    expect(await app.view(TILE)).toMatchObject({ kind: 'settled', bytes: 0 });
    expect(provider.requests).toEqual([]);
  });
});

describe('a stale tile', () => {
  async function withStaleTile() {
    const started = await start();
    answer(200, IMAGE, { 'cache-control': 'max-age=3600', etag: '"one"' });
    await started.app.view(TILE);
    started.device.clockOffsetMs = 3_700_000;
    return started;
  }

  test('is revalidated, and then fresh again', async () => {
    const { app } = await withStaleTile();
    answer(304);
    await app.view(TILE);
    await app.view(TILE);
    expect(provider.requests.map(({ headers }) => headers['if-none-match'])).toEqual([
      undefined,
      '"one"',
    ]);
  });

  test.each([503, 404, 403, 200])(
    'outlives a refresh that ends in %i with no image',
    async (status) => {
      const { app, device } = await withStaleTile();
      answer(status, 'No');
      await app.view(TILE);
      expect(Buffer.from(await app.store.read(TILE))).toEqual(IMAGE);
      expect(findInconsistencies(device)).toEqual([]);
    },
  );

  test('is the old image or the new one, at whichever step the app is killed', async () => {
    for (let steps = 1; steps < 8; steps++) {
      const { app, device } = await withStaleTile();
      answer(200, NEW_IMAGE);
      device.stepsToLive = steps;
      let isOver = false;
      void app.view(TILE).then(() => (isOver = true));
      await expect.poll(() => isOver || !app.process.isAlive, { interval: 5 }).toBe(true);
      const image = await (await device.launch()).store.read(TILE);
      expect([IMAGE, NEW_IMAGE]).toContainEqual(Buffer.from(image));
      expect(findInconsistencies(device)).toEqual([]);
    }
  });
});

describe('the cache', () => {
  test('drops the least recently used tiles, and no more than it must', async () => {
    const { app, device } = await start({}, 3 * IMAGE.length);
    for (const x of [1, 2, 3]) {
      await app.view(at(x));
      device.clockOffsetMs += 120_000;
    }
    await app.store.markUsed(await app.store.find(TILE));
    await app.view(at(4));
    expect([...device.images.keys()].map((key) => key.split('/')[2])).toEqual(['1', '3', '4']);
    expect(await app.store.cacheBytes()).toBe(3 * IMAGE.length);
    expect(findInconsistencies(device)).toEqual([]);
  });

  test.each([
    [4, ['3', '4', '5', '6']],
    [0, ['5', '6']],
  ])('stops growing on a nearly full device, from %i tiles', async (storedBefore, kept) => {
    const { app, device } = await start({}, 50 * IMAGE.length);
    for (let x = 1; x <= 6; x++) {
      if (x > storedBefore) device.freeBytes = 99e6;
      await app.view(at(x));
      device.clockOffsetMs += 120_000;
    }
    expect([...device.images.keys()].map((key) => key.split('/')[2])).toEqual(kept);
  });

  test('takes a screenful of tiles in a few statements, so that the recorder is not kept waiting', async () => {
    const device = tileDevice({
      layers: [testLayer(provider.url)],
      fetch: async () => new Response(IMAGE),
    });
    const app = await device.launch();
    device.stepsToLive = 1000;
    await Promise.all([...Array(40).keys()].map((x) => app.view(at(x))));
    expect(1000 - device.stepsToLive - device.images.size).toBeLessThan(10);
  });

  test('fetches again a tile whose file has vanished', async () => {
    const { app, device } = await start();
    await app.view(TILE);
    device.images.clear();
    await app.view(TILE);
    expect([device.images.size, findInconsistencies(device)]).toEqual([1, []]);
  });

  test('hands over a tile that a full disk cannot take', async () => {
    const { app, device } = await start();
    device.freeBytes = 0;
    const flight = app.fetcher.obtain(testLayer(provider.url), TILE, {
      isUrgent: true,
      isWanted: () => true,
    });
    expect(await flight.image).toEqual(new Uint8Array(IMAGE));
    expect((await flight.outcome).kind).toBe('unsaved');
    expect(await app.store.lookUp([TILE])).toEqual([]);
  });
});
