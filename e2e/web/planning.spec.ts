import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { destination, haversineM } from '@/core/geo/sphere';
import { expect, test } from './rig/webRig';

test.use({ serverEnv: { REGION: 'island' } });

const { carPark, hut, summit } = SAMPLE_ISLAND.spots;
const ALPINE_END = { lat: 44.5247, lon: -32.4887 };
const LONE_PATH = { lat: 44.5108, lon: -32.4653 };
const ISLAND = { lat: 44.492, lon: -32.485, zoom: 12.5 };

const distanceOf = (app) => app.byLabel(/^Distance: /).getAttribute('aria-label');
const kilometres = async (app) => Number(/[\d.]+/.exec(await distanceOf(app))[0]);
const settled = async (app) => {
  await app.seeNo(/^Finding the trail/);
  return distanceOf(app);
};

test('search finds a peak through a typo, goes to coordinates, and works on the library offline', async ({
  app,
  server,
}) => {
  await app.open('/', { at: ISLAND });
  await app.tap('Search');
  await app.see(/^Find a peak/);
  await server.setFault({ match: 'GET /search', status: 503 });
  await app.type('Search places or coordinates', 'tall tael');
  await app.see('The server refused with 503.');
  await server.setFault(null);
  await app.tap('Retry');
  await app.see('Tall Tale Peak');
  await app.expectAccessible();
  await app.screenshot('search');
  await app.tap(/^Tall Tale Peak, Peak, 1,284 m/);
  await app.tap('Save marker');
  await expect(await app.see('Marker: Tall Tale Peak')).toBeInViewport();

  await app.page.context().setOffline(true);
  await app.tap('Search');
  await app.see('Search needs a connection');
  await app.type('Search places or coordinates', 'tale');
  await app.see('Your library');
  await app.screenshot('search-offline');
  await app.type('Search places or coordinates', "44°30'N 32°30'W");
  await app.tap(/^Go to this position/);
  await expect
    .poll(async () => haversineM((await app.map.camera()).center, { lat: 44.5, lon: -32.5 }))
    .toBeLessThan(2000);
});

test('a route is drawn along trails, reshaped, reloaded, saved and edited again', async ({
  app,
  server,
}) => {
  await app.open('/edit/route', { at: ISLAND });
  await app.see(/the map to start$/);
  await app.screenshot('route-empty');
  // The first leg's answer comes last.
  await server.setFault({ match: 'POST /snap', times: 1, delayMs: 2500 });
  for (const spot of [carPark, hut, summit]) await app.map.press(spot);
  await app.see('End point');
  const drawn = await settled(app);
  expect(await kilometres(app)).toBeGreaterThan(
    (haversineM(carPark, hut) + haversineM(hut, summit)) / 900,
  );
  await app.see(/^Ascent: 1,\d{3} m/);
  await app.expectAccessible();
  await app.screenshot('route-drawn');

  await app.map.dragPin('End point', ALPINE_END);
  await app.see(/^Alpine terrain \(T4\)/);
  await app.map.press(LONE_PATH);
  await app.see('Leg 3 is straight. No trail connects these points.');
  await app.screenshot('route-warnings');
  await app.tap('End point');
  await app.screenshot('route-point');
  await app.tap('Delete point');
  await app.seeNo(/is straight/);
  for (const step of ['Undo', 'Undo', 'Undo', 'Undo', 'Redo']) await app.tap(step);
  expect(await settled(app)).toBe(drawn);

  await app.tap('Add a point to leg 1');
  await app.see('Point 3');
  await app.see(/Draft kept$/);
  await app.page.reload();
  await app.see('Your unsaved draft is back.');
  await app.see('Point 3');
  await app.see(drawn);
  await app.screenshot('route-restored');

  await app.tap('Save route');
  await app.type('Name', ' ');
  await app.tap('Save');
  await app.see('Enter a name.');
  await app.type('Name', 'Up the peak');
  await app.screenshot('route-save');
  await app.tap('Save');
  await app.tap('Edit');
  await app.see(drawn);
  await app.see('Point 3');
  await app.page.keyboard.press('r');
  await app.see(/^Descent: 1,\d{3} m/);
  await app.page.keyboard.press('Control+z');
  await app.see(/^Ascent: 1,\d{3} m/);
  await app.page.keyboard.press('Control+Shift+z');
  await app.page.keyboard.press('Control+s');
  await app.tap('Save');
  await app.see('Edit');
  await app.see(/^Descent: 1,\d{3} m/);

  await app.open('/edit/route');
  await app.see(/the map to start$/);
});

test('offline, snapping is off and freehand works; heights come with the connection', async ({
  app,
}) => {
  await app.open('/edit/route', { at: ISLAND });
  await app.see(/the map to start$/);
  await app.page.context().setOffline(true);
  await app.see('Trail snapping needs a connection');
  await expect(app.byLabel('Follow trails')).toBeDisabled();
  await app.map.press(carPark);
  await app.map.press(destination(carPark, 0, 1000));
  await app.see('End point');
  expect(await kilometres(app)).toBeCloseTo(1, 1);

  await app.tap('Draw a stroke');
  const corners = [];
  for (const bearing of [0, 45, 90])
    corners.push(
      await app.map.pixelOf(destination(carPark, bearing, bearing === 45 ? 1414 : 1000)),
    );
  await app.page.mouse.move(corners[0].x, corners[0].y);
  await app.page.mouse.down();
  for (const { x, y } of corners.slice(1)) await app.page.mouse.move(x, y, { steps: 12 });
  await app.page.mouse.up();
  await expect.poll(() => kilometres(app)).toBeCloseTo(3, 0);
  await app.see('Ascent: –');
  await app.screenshot('route-offline');

  await app.page.context().setOffline(false);
  await app.see(/^Ascent: \d{3} m/);
  await app.tap('Back');
  await app.tap('Discard');
  await app.see('Search');
  await app.open('/edit/route');
  await app.see(/the map to start$/);
});
