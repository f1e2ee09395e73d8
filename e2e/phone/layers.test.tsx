import { existsSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { tileAt } from '@/core/tiles/grid';
import { BASE_TILE_RGB, plainPng } from '@/e2e/support/tileServer';
import { disk } from './fakes/fileSystem';
import { setNetwork } from './fakes/network';
import { databaseDisk } from './fakes/sqlite';
import { drawnAt } from './fakes/urlTile';
import { deviceFolder, pause } from './rig/device';
import type { PhoneApp } from './rig/driveApp';
import { setUpPhone } from './rig/phoneRig';

// So that a few screens of map overflow the cache.
jest.mock('@/config/tiles', () => ({
  ...jest.requireActual('@/config/tiles'),
  CACHE_MAX_BYTES: 300_000,
}));

// The operator has a contract that covers downloads of these two.
const rig = setUpPhone({
  layers: { 'ign-scan25': { offlineAllowed: true }, swisstopo: { offlineAllowed: true } },
});
afterEach(() => jest.restoreAllMocks());

const DAY_MS = 86_400_000;
const WHITNEY = { lat: 36.578, lon: -118.292 };
const VERCORS = { lat: 44.95, lon: 5.5 };
const east = ({ lat, lon }, degrees: number) => ({ lat, lon: lon + degrees });

function letDaysPass(days: number) {
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + days * DAY_MS);
}

async function expectDrawn(app: PhoneApp, position, zoom: number, layers: string[]) {
  await app.map.moveTo(position, zoom);
  await app.waitFor(async () =>
    expect(drawnAt(await app.byTestId('map'), position, zoom)).toEqual(layers),
  );
}

async function choose(app: PhoneApp, layer: RegExp) {
  await app.tap('Map layers');
  await app.tap(layer);
  await app.tap('Close');
}

/** From the home map: the view round a position, at zoom 10 to 14. */
async function download(app: PhoneApp, position, name: string, zoom = 14) {
  await app.map.moveTo(position, zoom);
  await app.tap('Map layers');
  await app.tap('Download area');
  for (const step of ['Lower closest zoom', 'Raise widest zoom']) {
    await app.tap(step);
    await app.tap(step);
  }
  await app.type('Name', name);
  await app.tap('Download');
  await app.see(`Delete ${name}`);
}

test('Acceptance check 9: a region at zoom 10–14 renders in airplane mode, with placeholders outside', async () => {
  let app = await rig.launchSignedIn();
  setNetwork('cellular');
  await download(app, WHITNEY, 'Whitney');
  await app.see('USGS Topo · zoom 10–14');
  await app.see('Waiting for Wi-Fi');
  app.fireEvent(await app.byLabel('Allow mobile data'), 'valueChange', true);
  await app.see('Ready offline');
  await app.tap('Clear cache');
  await app.tap('Clear');
  await app.see('0 kB of 300 kB');
  expect(new Set(rig.tiles.requests.map(({ headers }) => headers['user-agent']))).toEqual(
    new Set(['OutdoorGPS/1.0 (topographic map app)']),
  );

  setNetwork('none');
  app = await rig.launch();
  await expectDrawn(app, WHITNEY, 10, ['grid', 'usgs-topo 10']);
  await expectDrawn(app, WHITNEY, 14, ['grid', 'usgs-topo 14']);
  expect(drawnAt(await app.byTestId('map'), WHITNEY, 14, { isPatched: false })).toEqual([
    'grid',
    'usgs-topo 14',
  ]);
  await expectDrawn(app, WHITNEY, 19, ['grid', 'usgs-topo 14']);
  await expectDrawn(app, east(WHITNEY, 0.2), 14, ['grid']);

  await app.map.moveTo(WHITNEY, 14);
  await choose(app, /^OpenStreetMap/);
  await app.tap('Use USGS Topo');
  setNetwork('wifi');
  await expectDrawn(app, east(WHITNEY, 0.2), 14, ['grid', 'usgs-topo 14']);
});

test('Acceptance check 10: a free user who picks a French agency layer finds it locked, with an add-on prompt', async () => {
  const app = await rig.launchSignedIn([]);
  await expectDrawn(app, VERCORS, 14, ['grid', 'osm 14']);
  await app.tap('Map layers');
  await app.tap(/^IGN 1:25,000, locked/);
  await app.see('Needs the French maps add-on');
  await app.see('© OpenStreetMap contributors');

  await app.tap('Get the add-on');
  for (const product of ['Premium', 'French']) {
    await app.tap('Continue');
    await app.see(new RegExp(`^${product}.* for `));
    await app.tap('Confirm purchase');
    await app.seeNo('Confirm purchase');
  }
  await app.see('© IGN');
  await expectDrawn(app, VERCORS, 14, ['grid', 'ign-scan25 14']);
});

test('Acceptance check 12: for an 80,000-tile region, Download is disabled and the limit is shown', async () => {
  const app = await rig.launchSignedIn();
  await app.map.moveTo(WHITNEY, 13);
  await app.tap('Map layers');
  await app.tap('Download area');
  await app.see(/^OpenStreetMap cannot be downloaded. It runs on volunteers/);
  await app.map.dragPin('North-west corner', { lat: 37, lon: -119 });
  await app.map.dragPin('South-east corner', { lat: 36, lon: -117.55 });
  await app.see(/^80,\d{3} tiles, about/);
  await app.see(/^A region can hold up to 50,000 tiles/);
  expect(await app.byLabel('Download')).toBeDisabled();

  await app.tap('Lower closest zoom');
  await app.seeNo(/^A region can hold/);
  expect(await app.byLabel('Download')).toBeEnabled();
});

test('the second of two overlapping regions is still complete after all that can happen', async () => {
  const second = east(WHITNEY, 0.02);
  let app = await rig.launchSignedIn();
  for (const [name, position] of [
    ['First', WHITNEY],
    ['Second', second],
  ] as const) {
    await download(app, position, name);
    await app.see(`Check and repair ${name}`);
    await app.tap('Back');
  }

  const largeTile = Buffer.concat([plainPng(BASE_TILE_RGB)], 10_000);
  const refresh = tileAt(second, 14);
  let hasFailedRefresh = false;
  rig.tiles.intercept(({ x, y }, response) => {
    const isRefresh = x === refresh.x && y === refresh.y;
    hasFailedRefresh ||= isRefresh;
    return Boolean(response.end(isRefresh ? '<html>Out of order</html>' : largeTile));
  });
  letDaysPass(90);
  for (const degrees of [1, 2, 3, 4]) {
    await expectDrawn(app, east(WHITNEY, degrees), 13, ['grid', 'usgs-topo 13']);
  }
  expect(drawnAt(await app.byTestId('map'), east(WHITNEY, 1), 13)).toEqual(['grid']);
  await require('@/services/tiles/CacheService').clearCache();

  await app.map.moveTo(second, 14);
  await app.waitFor(() => expect(hasFailedRefresh).toBe(true));

  rig.tiles.intercept(() => pause(100));
  await download(app, east(WHITNEY, 1), 'Third', 12);
  await app.see(/^\d\d+ of \d+ tiles/);
  await rig.kill();
  rig.tiles.intercept(null);
  app = await rig.launch();
  await app.tap('Map layers');
  await app.tap('Offline regions');
  await app.see('Check and repair Third');
  await app.tap('Delete First');
  await app.tap('Delete');
  await app.seeNo('Delete First');

  setNetwork('none');
  await app.tap('Check and repair Second');
  await app.see('“Second” is complete.');
  await expectDrawn(app, east(WHITNEY, 0.008), 14, ['grid', 'usgs-topo 14']);

  rmSync(join(deviceFolder(), 'My Documents/tiles/usgs-topo/10'), { recursive: true });
  await app.tap('Check and repair Second');
  await app.see('Waiting for a connection');
  setNetwork('wifi');
  await app.seeNo(/^\d+ of \d+ tiles/);
  await expectDrawn(app, second, 10, ['grid', 'usgs-topo 10']);
});

test('a tile that the disk cuts short does not replace the stored one', async () => {
  await rig.launchHeadless();
  const { tileFiles } = require('@/platform/tileFiles');
  const tile = { ...tileAt(WHITNEY, 14), layerId: 'usgs-topo' };
  const image = new Uint8Array(plainPng(BASE_TILE_RGB));
  await tileFiles.write([{ tile, image }]);
  disk.freeBytes = 30;
  await expect(tileFiles.write([{ tile, image }])).rejects.toThrow('No space');
  expect(await tileFiles.read(tile)).toEqual(image);
});

test('a region is deleted on a disk that is full until a file goes', async () => {
  const app = await rig.launchSignedIn();
  await choose(app, /^USGS Topo/);
  await download(app, WHITNEY, 'Whitney');
  await app.see('Check and repair Whitney');
  const ballast = join(deviceFolder(), 'My Documents/tiles/ballast.bin');
  expect(statSync(ballast).size).toBe(4_000_000);

  disk.freeBytes = 0;
  Object.defineProperty(databaseDisk, 'isFull', { get: () => existsSync(ballast) });
  try {
    await app.tap('Delete Whitney');
    await app.tap('Delete');
    await app.seeNo('Delete Whitney');
  } finally {
    Object.defineProperty(databaseDisk, 'isFull', { value: false, writable: true });
  }
  const { x, y } = tileAt(WHITNEY, 14);
  expect(existsSync(join(ballast, `../usgs-topo/14/${x}/${y}`))).toBe(false);
});

test('an add-on region outlives the plan, but is neither refreshed nor repaired', async () => {
  let app = await rig.launchSignedIn(['premium', 'frenchAddon']);
  await choose(app, /^IGN 1:25,000/);
  await download(app, VERCORS, 'Vercors');
  await app.see('IGN 1:25,000 · zoom 10–14');
  await app.see('Ready offline');

  await rig.kill();
  letDaysPass(400);
  app = await rig.launch();
  const requests = jest.spyOn(globalThis, 'fetch');
  await expectDrawn(app, VERCORS, 14, ['grid', 'ign-scan25 14']);
  await app.see(/^IGN 1:25,000 needs a plan and the French add-on/);
  await app.tap('Map layers');
  await app.tap('Offline regions');
  await app.tap('Check and repair Vercors');
  await app.see('Offline maps');
  await app.tap('Not now');
  expect(requests.mock.calls.filter(([url]) => `${url}`.includes('/tiles/'))).toEqual([]);
  await app.tap('Use Plan IGN');
  await expectDrawn(app, VERCORS, 14, ['grid', 'ign-plan 14']);
});

test('a route is downloaded as a corridor with its overlay, and the choice of layers is kept', async () => {
  let app = await rig.launchSignedIn();
  const points = [VERCORS, { lat: 45.03, lon: 5.61 }];
  const line = { points, segmentStarts: [] };
  const id = crypto.randomUUID();
  await require('@/services/library/LibraryService').saveRecord('route', {
    ...line,
    id,
    name: 'Traverse',
    activity: 'hike',
    source: 'drawn',
    createdAt: new Date().toISOString(),
  });
  const unmappedM = () => require('@/services/tiles/CoverageService').unmappedLengthM(line);
  await app.map.moveTo(VERCORS, 13);
  await choose(app, /^swisstopo,/);
  await app.see('swisstopo does not cover this area.');
  await app.tap('Map layers');
  await app.tap('Overlay');
  await app.tap(/^IGN steep slopes/);
  await app.tap('Lower opacity');
  await app.tap('Close');
  expect(await unmappedM()).toBeCloseTo(12_400, -2);

  require('@/services/navigation').openScreen('LineDetail', { kind: 'route', id });
  await app.tap('Download map along this route');
  await app.tap('Lower closest zoom');
  await app.tap('Download');
  await app.see('Plan IGN + IGN steep slopes · zoom 8–15');
  await app.see('Ready offline');
  expect(await unmappedM()).toBe(0);

  setNetwork('none');
  app = await rig.launch();
  await expectDrawn(app, { lat: 44.99, lon: 5.555 }, 15, ['grid', 'ign-plan 15', 'ign-slopes 15']);
  expect(drawnAt(await app.byTestId('map'), { lat: 45.03, lon: 5.5 }, 15)).not.toContain(
    'ign-plan 15',
  );
  expect((await app.byTestId('map-tiles')).props.opacity).toBe(0.5);
});
