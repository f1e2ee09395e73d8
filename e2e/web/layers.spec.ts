import { existsSync, readFileSync } from 'node:fs';
import { tileAt, tileBounds } from '@/core/tiles/grid';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { sampleRoute } from '@/e2e/support/sampleRecords';
import { BASE_TILE_RGB, OVERLAY_TILE_RGB, plainPng } from '@/e2e/support/tileServer';
import type { LatLon } from '@/types/geo';
import { colorAt, expectColor } from './rig/colors';
import type { WebApp } from './rig/driveWeb';
import { expect, test } from './rig/webRig';

const WHITNEY = { lat: 36.5786, lon: -118.292 };
const VERCORS = { lat: 44.95, lon: 5.5 };
const GRID_RGB = [242, 242, 247];
const SAMPLE_RGB = [255, 244, 229];
const east = ({ lat, lon }: LatLon, degrees: number) => ({ lat, lon: lon + degrees });
const editorAt = ({ lat, lon }: LatLon, size = 0.02) =>
  `/offline/new?s=${lat - size}&w=${lon - size}&n=${lat + size}&e=${lon + size}`;

/** Starts the app afresh with the home map there. */
async function reopenAt(app: WebApp, center: LatLon, zoom: number) {
  const camera = JSON.stringify({
    state: { lastCamera: { center, zoom, headingDeg: 0 } },
    version: 0,
  });
  await app.page.evaluate((saved) => localStorage.setItem('camera', saved), camera);
  await app.open('/');
}

async function downloadZoom10To14(app: WebApp, name: string) {
  for (const step of ['Lower closest zoom', 'Raise widest zoom']) {
    await app.tap(step);
    await app.tap(step);
  }
  await app.type('Name', name);
  await app.tap('Download');
  await app.see(`Delete ${name}`);
}

test('Acceptance check 9: a region at zoom 10–14 renders in airplane mode, with placeholders outside', async ({
  app,
  server,
  tiles,
  context,
}) => {
  // One tile of its own colour shows that the right part of the right tile is enlarged.
  const marked = tileAt(WHITNEY, 14);
  const MARKED_RGB = [250, 180, 60];
  tiles.intercept(
    ({ x, y }, response) =>
      x === marked.x && y === marked.y && Boolean(response.end(plainPng(MARKED_RGB))),
  );
  await app.open(editorAt(WHITNEY), {
    account: await server.createAccount({ products: ['premium'] }),
  });
  await app.see(/^OpenStreetMap cannot be downloaded/);
  await app.expectAccessible();
  await app.screenshot('region-editor');
  await downloadZoom10To14(app, 'Whitney');
  await app.see('USGS Topo · zoom 10–14');
  await app.see('Ready offline');
  await app.expectAccessible();
  await app.screenshot('offline-regions');
  expect(tiles.requests.at(-1).headers.referer).toBe(`${server.url}/`);

  await app.keptForOffline();
  await context.setOffline(true);
  await reopenAt(app, WHITNEY, 14);
  await expectColor(app, WHITNEY, MARKED_RGB);
  const { n, e } = tileBounds(marked);
  const corner = { lat: n, lon: e };
  await reopenAt(app, corner, 19);
  await expectColor(app, { lat: n - 0.0001, lon: e - 0.0001 }, MARKED_RGB);
  await expectColor(app, { lat: n + 0.0001, lon: e - 0.0001 }, BASE_TILE_RGB);
  const outside = east(WHITNEY, 0.3);
  await reopenAt(app, outside, 14);
  await expectColor(app, outside, GRID_RGB);
  await app.screenshot('grid');

  await context.setOffline(false);
  await expectColor(app, outside, BASE_TILE_RGB);
});

test('Acceptance check 10: a free user who picks a French agency layer finds it locked, with an add-on prompt', async ({
  app,
  server,
}) => {
  await app.open('/', { account: await server.createAccount(), at: { ...VERCORS, zoom: 14 } });
  await app.tap('Map layers');
  await app.expectAccessible();
  await app.screenshot('layers');
  await app.tap(/^IGN 1:25,000, locked/);
  await app.see('Needs the French maps add-on');
  await app.screenshot('addon-prompt');

  await app.tap('Get the add-on');
  for (const product of ['Premium', 'French']) {
    await app.tap('Continue');
    await app.see(new RegExp(`^${product}.* for `));
    await app.tap('Confirm purchase');
    await app.seeNo('Confirm purchase');
  }
  await app.see('© IGN');
  await app.screenshot('samples');
  await app.tap('Close');
  await expectColor(app, VERCORS, SAMPLE_RGB);
});

test('Acceptance check 12: for an 80,000-tile region, Download is disabled and the limit is shown', async ({
  app,
  server,
}) => {
  const account = await server.createAccount({ products: ['premium'] });
  await app.open('/offline/new?s=36&w=-119&n=37&e=-117.55', { account });
  await app.see(/^80,\d{3} tiles, about/);
  await app.see(/^A region can hold up to 50,000 tiles/);
  await expect(app.byLabel('Download')).toBeDisabled();
  await app.screenshot('region-too-large');

  await app.map.dragPin('South-east corner', { lat: 36.6, lon: -118.4 });
  await app.seeNo(/^A region can hold/);
  await expect(app.byLabel('Download')).toBeEnabled();
});

test('an overlay is blended at the chosen opacity, and a view off the layer offers another', async ({
  app,
}) => {
  await app.open('/', { at: { ...WHITNEY, zoom: 13 } });
  await app.tap('Map layers');
  await app.tap(/^swisstopo,/);
  await app.tap('Overlay');
  await app.tap(/^Hiking routes/);
  await app.tap('Lower opacity');
  await app.expectAccessible();
  await app.screenshot('overlay');
  await app.page.reload();
  await app.see('swisstopo does not cover this area.');
  await app.screenshot('uncovered');
  await app.tap('Use USGS Topo');
  await expectColor(
    app,
    WHITNEY,
    BASE_TILE_RGB.map((value, at) => (value + OVERLAY_TILE_RGB[at]) / 2),
  );
  await app.see(/^U.S. Geological Survey.*waymarkedtrails/);
});

test('the second of two overlapping regions is still complete after all that can happen', async ({
  app,
  server,
  tiles,
  page,
  context,
}) => {
  const second = east(WHITNEY, 0.02);
  const account = await server.createAccount({ products: ['premium'] });
  for (const [name, position] of [
    ['First', WHITNEY],
    ['Second', second],
  ] as const) {
    await app.open(editorAt(position), { account });
    await downloadZoom10To14(app, name);
    await app.see(`Check and repair ${name}`);
  }

  await page.addInitScript(() => {
    const realNow = Date.now;
    Date.now = () => realNow() + 90 * 86_400_000;
  });
  let refreshes = 0;
  tiles.intercept((_, response) =>
    Boolean(++refreshes && response.end('<html>Out of order</html>')),
  );
  await reopenAt(app, second, 14);
  await expect.poll(() => refreshes).toBeGreaterThan(0);

  tiles.intercept(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await app.open(editorAt(east(WHITNEY, 1), 0.15));
  await downloadZoom10To14(app, 'Third');
  await app.see(/^\d\d+ of \d+ tiles/);
  await app.tap('Pause Third');
  await app.screenshot('offline-regions-paused');
  await app.tap('Resume Third');
  await app.see('Pause Third');
  await page.reload();
  tiles.intercept(null);
  await app.see('Check and repair Third');
  await app.tap('Clear cache');
  await app.tap('Clear');
  await app.tap('Delete First');
  await app.tap('Delete');
  await app.seeNo('Delete First');

  await app.keptForOffline();
  await context.setOffline(true);
  await app.tap('Check and repair Second');
  await app.see('“Second” is complete.');
  await reopenAt(app, east(WHITNEY, 0.01), 15);
  await expectColor(app, east(WHITNEY, 0.01), BASE_TILE_RGB);
});

test('real USGS tiles are stored, and drawn offline past their deepest level', async ({
  app,
  server,
  tiles,
  context,
}) => {
  test.skip(!hasRealData);
  tiles.intercept(({ z, x, y }, response) => {
    const file = realDataPath(`usgs-tiles/usgs-mt-whitney/${z}/${x}/${y}.webp`);
    return Boolean(
      existsSync(file) ? response.end(readFileSync(file)) : response.writeHead(404).end(),
    );
  });
  const account = await server.createAccount({ products: ['premium'] });
  await app.open('/offline/new?w=-118.31982&s=36.56109&e=-118.26069&n=36.59301', { account });
  await app.tap('Lower closest zoom');
  await app.screenshot('usgs-editor');
  await app.tap('Download');
  await app.see('50 tiles · 2.0 MB');
  await app.screenshot('usgs-regions');
  await app.keptForOffline();
  await context.setOffline(true);
  for (const zoom of [15, 18]) {
    await reopenAt(app, WHITNEY, zoom);
    await expect.poll(() => colorAt(app, WHITNEY)).not.toEqual(GRID_RGB);
    await app.map.longPress(WHITNEY);
    await app.screenshot(`usgs-summit-z${zoom}`);
  }
});

test('on a small phone, a route is downloaded as a corridor of a layer picked in the editor', async ({
  app,
  server,
  page,
}) => {
  test.skip(page.viewportSize().width > 400);
  await page.setViewportSize({ width: 360, height: 640 });
  const account = await server.createAccount({ products: ['premium'] });
  const route = sampleRoute(
    { name: 'From the valley floor to the frontier ridge by the old mule track' },
    900,
  );
  await server.call('PUT', `/routes/${route.id}`, { token: account.token, body: route });
  await app.open('/', { account, at: { ...route.points[0], zoom: 12 } });
  await app.tap('Map layers');
  await app.screenshot('layers');
  await app.tap('Download area');
  await app.screenshot('region-editor');
  await app.tap('Back');
  await app.tap(/^Library/);
  await app.tap(/^From the valley floor/);
  await app.tap('Download map along this route');
  await app.screenshot('corridor');
  await app.tap('Change layer');
  await expect(app.byLabel(/^OpenStreetMap, It runs on volunteers/)).toBeDisabled();
  await app.expectAccessible();
  await app.screenshot('corridor-layers');
  await app.tap(/^IGN España topographic/);
  await app.tap('Download');
  await app.see('IGN España topographic · zoom 8–16');
  await app.see('Ready offline');
  await app.screenshot('corridor-done');
});

test('tiles that come late take the place of the grid, and none is fetched twice', async ({
  app,
  tiles,
}) => {
  let open: () => void;
  const gate = new Promise<void>((resolve) => (open = resolve));
  tiles.intercept(() => gate);
  tiles.requests.length = 0;
  await app.open('/', { at: { ...VERCORS, zoom: 14 } });
  await expect.poll(() => tiles.requests.length).toBe(4);
  await expectColor(app, VERCORS, GRID_RGB);
  await app.page.waitForTimeout(2500);
  open();
  for (const degrees of [0, -0.012, 0.012])
    await expectColor(app, east(VERCORS, degrees), BASE_TILE_RGB);
  const urls = tiles.requests.map(({ url }) => url.href);
  expect(urls).toEqual([...new Set(urls)]);
});
