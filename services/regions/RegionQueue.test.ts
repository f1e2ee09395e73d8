import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import {
  countRectangle,
  rectangleColumns,
  tileAt,
  tileKey,
  tilesOfColumn,
} from '@/core/tiles/grid';
import { seededRandom } from '@/e2e/support/random';
import { DAY_MS, findInconsistencies, testLayer, tileDevice } from '@/e2e/support/tileDevice';
import { plainPng } from '@/e2e/support/tileServer';
import type { Bounds } from '@/types/geo';

const IMAGE = plainPng([1, 2, 3], 8);
const ORIGIN = 'http://127.0.0.1:1';
const WEST = { s: 42.5, w: 1.4, n: 42.6, e: 1.55 };
const EAST = { s: 42.5, w: 1.5, n: 42.6, e: 1.65 };
const NORTH = { s: 43, w: 1.4, n: 43.2, e: 1.7 };
const PATIENT = { timeout: 60_000, interval: 5 };

const keysOf = (bounds: Bounds, minZoom = 10, maxZoom = 14) =>
  rectangleColumns(bounds, { minZoom, maxZoom })
    .flatMap(tilesOfColumn)
    .map((tile) => tileKey({ ...tile, layerId: 'topo' }));

/** `provider.statusOf` decides each reply; 0 is a network failure. */
async function start({ layers = [testLayer(ORIGIN)], cacheMaxBytes = undefined } = {}) {
  const provider = {
    asked: [] as string[],
    statusOf: (_key: string): number | Promise<number> => 200,
  };
  async function fetch(url: string) {
    const key = url.slice(ORIGIN.length + 1);
    provider.asked.push(key);
    const status = await provider.statusOf(key);
    if (status === 0) throw new TypeError('Network request failed');
    return new Response(status === 200 ? IMAGE : 'No', { status });
  }
  const device = tileDevice({ layers, fetch, cacheMaxBytes });
  return { provider, device, app: await device.launch() };
}

test('the second of two overlapping regions survives all that can happen to the first', async () => {
  const { provider, device, ...first } = await start({ cacheMaxBytes: 20 * IMAGE.length });
  let { app } = first;
  await app.add('west', WEST, 10, 14);
  await app.add('east', EAST, 10, 14);
  await app.ended('east');
  expect(provider.asked.sort()).toEqual([...new Set([...keysOf(WEST), ...keysOf(EAST)])].sort());

  device.clockOffsetMs = 90 * DAY_MS;
  await Promise.all([...Array(60).keys()].map((x) => app.view({ z: 12, x, y: 0 })));
  expect(await app.store.cacheBytes()).toBe(20 * IMAGE.length);
  await app.store.clearCache();
  expect(await app.store.cacheBytes()).toBe(0);
  provider.statusOf = () => 503;
  expect((await app.view(tileAt({ lat: 42.55, lon: 1.52 }, 14))).kind).toBe('failed');
  provider.statusOf = () => 200;

  await app.add('north', NORTH, 10, 14);
  device.stepsToLive = 300;
  expect(await app.ended('north')).toBeUndefined();
  device.hold = 'connection';
  app = await device.launch();
  expect(app.region('north').progress).toBeGreaterThan(0);
  await app.queue.remove('west');
  await app.queue.remove('north');

  expect(app.region('east')).toMatchObject({ state: 'done', progress: 1 });
  expect([...device.images.keys()].sort()).toEqual(keysOf(EAST).sort());
  expect(await app.queue.repair('east')).toBe(0);
  expect(findInconsistencies(device)).toEqual([]);
});

test('a kill at any moment of downloading, evicting or deleting loses no region', async () => {
  const random = seededRandom(5);
  const story = async (stepsToLive: number) => {
    const { device, app } = await start({ cacheMaxBytes: 3 * IMAGE.length });
    await app.add('east', EAST, 10, 12);
    await app.ended('east');
    device.stepsToLive = stepsToLive;
    let isOver = false;
    void (async () => {
      await app.add('west', WEST, 10, 13);
      for (let x = 0; x < 5; x++) await app.view({ z: 12, x, y: 0 });
      await app.ended('west');
      await app.queue.remove('west');
      await app.store.clearCache();
      isOver = true;
    })();
    await expect.poll(() => isOver || !app.process.isAlive, PATIENT).toBe(true);
    const stepsTaken = stepsToLive - device.stepsToLive;
    const next = await device.launch();
    if (next.region('west')) expect((await next.ended('west')).state).toBe('done');
    expect(next.region('east').state).toBe('done');
    expect(keysOf(EAST, 10, 12).filter((key) => !device.images.has(key))).toEqual([]);
    expect(findInconsistencies(device)).toEqual([]);
    return stepsTaken;
  };
  const steps = await story(1e6);
  await Promise.all(Array.from({ length: 60 }, () => story(1 + random.int(steps))));
});

describe('on a full disk', () => {
  async function filled() {
    const started = await start();
    const { device, app } = started;
    await app.add('west', WEST, 10, 14);
    await app.add('east', EAST, 10, 14);
    await app.ended('east');
    await Promise.all([...Array(150).keys()].map((x) => app.view({ z: 12, x, y: 0 })));
    device.freeBytes = 0;
    return started;
  }

  test('the cache can be cleared, also after a restart', async () => {
    const { device } = await filled();
    const app = await device.launch();
    await app.store.clearCache();
    expect(await app.store.cacheBytes()).toBe(0);
    expect([app.region('west').state, app.region('east').state]).toEqual(['done', 'done']);
    expect(findInconsistencies(device)).toEqual([]);
  });

  test('a region can be deleted with a few pages of room, and the other keeps its tiles', async () => {
    const { device, app } = await filled();
    await app.store.clearCache();
    Object.assign(device, { freeBytes: 0, ballastBytes: 16 * 4096 });
    await app.queue.remove('west');
    expect([app.region('west'), app.region('east').state]).toEqual([undefined, 'done']);
    expect([...device.images.keys()].sort()).toEqual(keysOf(EAST).sort());
    expect(findInconsistencies(device)).toEqual([]);
  });

  test('the room for deleting is set aside again as soon as there is some', async () => {
    const { device, app } = await filled();
    await app.store.clearCache();
    expect(device.ballastBytes).toBe(0);
    device.freeBytes = 20e6;
    await app.queue.remove('west');
    device.freeBytes = 0;
    await app.queue.remove('east');
    expect(device.images.size).toBe(0);
  });

  test('a kill at any moment of deleting leaves no region ready without its tiles', async () => {
    const story = async (stepsToLive: number) => {
      const { device, app } = await filled();
      device.stepsToLive = stepsToLive;
      let isOver = false;
      void app.queue.remove('west').then(() => (isOver = true));
      await expect.poll(() => isOver || !app.process.isAlive, PATIENT).toBe(true);
      const stepsTaken = stepsToLive - device.stepsToLive;
      const hasAll = (bounds: Bounds) => keysOf(bounds).every((key) => device.images.has(key));
      expect(app.region('west')?.state !== 'done' || hasAll(WEST)).toBe(true);

      const next = await device.launch();
      expect(next.region('west')?.state !== 'done' || hasAll(WEST)).toBe(true);
      await next.queue.remove('west');
      expect([next.region('east').state, hasAll(EAST)]).toEqual(['done', true]);
      expect(findInconsistencies(device)).toEqual([]);
      return stepsTaken;
    };
    const random = seededRandom(7);
    const steps = await story(1e6);
    const kills = Array.from({ length: 30 }, (_, n) => (n < 15 ? n + 1 : 1 + random.int(steps)));
    await Promise.all(kills.map(story));
  });
});

describe('a download', () => {
  test('takes over cached tiles, includes the overlay, and counts "no tile here" as settled', async () => {
    const layers = [testLayer(ORIGIN), testLayer(ORIGIN, { id: 'slopes', isOverlay: true })];
    const { provider, app } = await start({ layers });
    await app.view(tileAt({ lat: 42.55, lon: 1.45 }, 14));
    provider.statusOf = (key) => (key.startsWith('slopes/14/') ? 404 : 200);
    await app.add('west', WEST, 10, 14);
    const [tileCount, emptyCount] = [2 * keysOf(WEST).length, keysOf(WEST, 14).length];
    expect(await app.ended('west')).toMatchObject({
      state: 'done',
      tileCount,
      emptyCount,
      bytes: (tileCount - emptyCount) * IMAGE.length,
    });
    expect(provider.asked).toHaveLength(tileCount);
    expect(await app.store.cacheBytes()).toBe(0);
  });

  test('stays paused through a restart, and fetches nothing twice when resumed', async () => {
    const { provider, device, app } = await start();
    provider.statusOf = () => sleep(2, 200);
    await app.add('north', NORTH, 10, 14);
    await expect.poll(() => provider.asked.length, PATIENT).toBeGreaterThan(8);
    await app.queue.pause('north');
    await expect
      .poll(
        () => findInconsistencies(device).length + provider.asked.length - device.images.size,
        PATIENT,
      )
      .toBe(0);
    const next = await device.launch();
    expect(next.region('north')).toMatchObject({
      state: 'paused',
      hold: null,
      settledCount: device.images.size,
    });
    await next.queue.resume('north');
    await next.ended('north');
    expect(provider.asked.sort()).toEqual(keysOf(NORTH).sort());
  });

  test('waits while it is held, and goes on by itself', async () => {
    const { provider, device, app } = await start();
    provider.statusOf = () => (provider.asked.length === 20 && (device.hold = 'wifi'), 200);
    await app.add('north', NORTH, 10, 14);
    await expect
      .poll(() => app.region('north'), PATIENT)
      .toMatchObject({ state: 'paused', hold: 'wifi' });
    expect(provider.asked.length).toBeLessThan(25);
    device.hold = null;
    app.queue.review();
    expect((await app.ended('north')).state).toBe('done');
  });

  test.each([
    [0, 'connection'],
    [429, 'provider'],
  ])('outlasts a spell of status %i', async (status, hold) => {
    const { provider, app } = await start();
    provider.statusOf = () => status;
    await app.add('west', WEST, 10, 11);
    await expect
      .poll(() => provider.asked.length, PATIENT)
      .toBeGreaterThan(6 * keysOf(WEST, 10, 11).length);
    await expect
      .poll(() => app.region('west'), PATIENT)
      .toMatchObject({ state: 'downloading', hold });
    provider.statusOf = () => 200;
    expect((await app.ended('west')).state).toBe('done');
  });

  test('is not done while tiles are missing, and gets those behind a broken patch', async () => {
    const { provider, app } = await start();
    const broken = keysOf(NORTH).slice(20, 45);
    provider.statusOf = (key) => (broken.includes(key) ? 500 : 200);
    await app.add('north', NORTH, 10, 14);
    expect(await app.ended('north')).toMatchObject({
      state: 'failed',
      failure: '25 tiles could not be downloaded. The provider sent error 500.',
    });
    provider.statusOf = () => 200;
    provider.asked = [];
    await app.queue.resume('north');
    expect((await app.ended('north')).state).toBe('done');
    expect(provider.asked.sort()).toEqual(broken.sort());
  });

  test('stops at once when the provider refuses it', async () => {
    const { provider, app } = await start();
    provider.statusOf = () => 403;
    await app.add('north', NORTH, 10, 14);
    expect((await app.ended('north')).failure).toMatch('refused');
    expect(provider.asked.length).toBeLessThanOrEqual(4);
  });

  test('of an area with no map fails, and asks again when retried', async () => {
    const { provider, app } = await start();
    provider.statusOf = () => 404;
    await app.add('west', WEST, 10, 12);
    expect((await app.ended('west')).failure).toBe('This layer has no map of that area.');
    provider.statusOf = () => 200;
    await app.queue.resume('west');
    expect(await app.ended('west')).toMatchObject({ state: 'done', emptyCount: 0 });
  });

  test('is refused over 50,000 tiles or over the free space', async () => {
    const { device, app } = await start();
    const large = { s: 42, w: 1, n: 43, e: 2.3 };
    expect(countRectangle(large, { minZoom: 10, maxZoom: 16 })).toBeGreaterThan(75_000);
    await expect(app.add('large', large, 10, 16)).rejects.toThrow('up to 50,000 tiles');
    device.freeBytes = 130e6;
    await expect(app.add('west', WEST, 10, 14, 40e6)).rejects.toThrow(
      'about 40 MB, and this device has 30 MB',
    );
    expect([app.region('large'), app.region('west')]).toEqual([undefined, undefined]);
  });

  test.each([
    [0, 'could not be saved'],
    [50e6, 'nearly full'],
  ])(
    'stops when the free space falls to %i bytes, and keeps what it has',
    async (freeBytes, message) => {
      const { provider, device, app } = await start();
      provider.statusOf = () => (
        provider.asked.length === 150 && (device.freeBytes = freeBytes),
        200
      );
      await app.add('north', NORTH, 10, 14);
      const region = await app.ended('north');
      expect(region.failure).toMatch(message);
      expect(region.settledCount).toBeGreaterThan(0);
      device.freeBytes = 1e9;
      expect((await (await device.launch()).ended('north')).state).toBe('done');
      expect(findInconsistencies(device)).toEqual([]);
    },
  );
});

describe('a finished region', () => {
  async function downloaded() {
    const started = await start();
    await started.app.add('west', WEST, 10, 13);
    await started.app.ended('west');
    started.provider.asked = [];
    return started;
  }

  test('is repaired by fetching only its lost and damaged tiles', async () => {
    const { provider, device, app } = await downloaded();
    const [lost, cut, zeroed] = keysOf(WEST, 13, 13);
    device.images.delete(lost);
    device.images.set(cut, IMAGE.subarray(0, 30));
    device.images.set(zeroed, new Uint8Array(IMAGE.length));
    expect(await app.queue.repair('west')).toBe(3);
    expect((await app.ended('west')).state).toBe('done');
    expect(provider.asked.sort()).toEqual([lost, cut, zeroed].sort());
    expect(findInconsistencies(device)).toEqual([]);
  });

  test('no longer claims to be done once a look at the map finds a tile gone', async () => {
    const { device, app } = await downloaded();
    const tile = { ...tileAt({ lat: 42.55, lon: 1.45 }, 13), layerId: 'topo' };
    device.hold = 'connection';
    device.images.delete(tileKey(tile));
    expect(await app.store.find(tile)).toBeUndefined();
    await expect.poll(() => app.region('west').state, PATIENT).toBe('paused');
  });

  test.each([Infinity, 30])(
    'is downloaded again on a phone restored without its tiles, killed at step %d',
    async (steps) => {
      const { provider, device, app: before } = await downloaded();
      await before.add('north', NORTH, 10, 14);
      await before.ended('north');
      await before.view(tileAt({ lat: 42.55, lon: 1.64 }, 13));
      device.images.clear();
      device.hold = 'connection';
      const launching = device.launch();
      device.stepsToLive = steps;
      await Promise.race([launching, sleep(steps === Infinity ? 30_000 : 100)]);

      const app = await device.launch();
      await expect.poll(() => app.region('west')).toMatchObject({ state: 'paused', progress: 0 });
      expect(app.region('north')).toMatchObject({ state: 'paused', progress: 0 });
      expect(findInconsistencies(device)).toEqual([]);
      provider.asked = [];
      device.hold = null;
      app.queue.review();
      expect((await app.ended('west')).state).toBe('done');
      expect((await app.ended('north')).state).toBe('done');
      expect(new Set(provider.asked)).toEqual(new Set([...keysOf(WEST, 10, 13), ...keysOf(NORTH)]));
    },
  );

  test('is listed when the database takes no more writes', async () => {
    const { provider, device, app: before } = await downloaded();
    provider.statusOf = () => 403;
    await before.add('north', NORTH, 10, 14);
    await before.ended('north');
    device.connection.exec(`CREATE TRIGGER full_disk BEFORE UPDATE ON regions
      BEGIN SELECT raise(ABORT, 'database or disk is full'); END`);
    const app = await device.launch();
    expect([app.region('west').state, app.region('north').state]).toEqual(['done', 'failed']);
  });

  test('is enlarged from its deepest level, and other tiles by three levels at most', async () => {
    const { app } = await downloaded();
    const standInZoom = async (lon: number, z: number) =>
      (await app.store.findStandIn({ ...tileAt({ lat: 42.55, lon }, z), layerId: 'topo' }))?.z;
    expect(await standInZoom(1.45, 19)).toBe(13);
    expect(await standInZoom(1.7, 13)).toBe(10);
    expect(await standInZoom(1.7, 15)).toBeUndefined();
  });
});
