import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { destination, haversineM } from '@/core/geo/sphere';
import { colors } from '@/style/theme';
import { setNetwork } from './fakes/network';
import { databaseDisk } from './fakes/sqlite';
import type { PhoneApp } from './rig/driveApp';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone({ env: { REGION: 'island' } });
const { carPark, hut, summit } = SAMPLE_ISLAND.spots;

async function openEditor(app: PhoneApp) {
  await app.tap(/^Add/);
  await app.tap(/^Route/);
  await app.see('Save route');
}
const distanceOf = async (app: PhoneApp) => (await app.byLabel(/^Distance: /)).props['aria-label'];

test('a searched-for summit is reached along trails, and the draft outlives the app', async () => {
  let app = await rig.launchSignedIn([]);
  const { token } = app.account;
  await app.tap('Search');
  await app.type('Search places or coordinates', 'tale pea');
  await app.tap(/^Tall Tale Peak, Peak/);
  await app.waitFor(async () =>
    expect(haversineM((await app.map.camera()).center, summit)).toBeLessThan(2000),
  );
  await app.tap('Close');

  await openEditor(app);
  await rig.server.setFault({ match: 'POST /snap', times: 1, status: 503 });
  await app.map.press(carPark);
  await app.map.press(hut);
  await app.see('Leg 1 is straight. The server refused with 503.');
  await app.tap('Retry');
  await app.seeNo(/is straight/);
  await app.map.dragPin('End point', summit);
  await app.seeNo(/^Finding the trail/);
  await app.see(/^Ascent: 1,\d{3} m/);
  const drawn = await distanceOf(app);
  const { loadDraft } = require('@/services/planning/RouteDrafts');
  const { database } = require('@/services/database/database');
  await app.waitFor(async () => {
    const { legs } = (await loadDraft(database)).plan;
    expect(haversineM(legs[0].kept.points.at(-1), summit)).toBeLessThan(30);
  });

  await rig.kill();
  setNetwork('none');
  app = await rig.launch();
  await openEditor(app);
  await app.see(drawn);
  await app.see('Trail snapping needs a connection');
  await app.map.press(destination(summit, 90, 500));
  await app.see('Some heights are missing, so the climb may be greater.');
  setNetwork('wifi');
  await app.seeNo(/^Some heights/);

  await app.tap('Save route');
  await app.type('Name', 'Up and over');
  databaseDisk.isFull = true;
  await app.tap('Save');
  await app.see(/^Could not save/);
  databaseDisk.isFull = false;
  await app.tap('Save');
  await app.see('Edit');
  const route = await app.waitFor(
    async () => (await rig.server.call('GET', '/changes?since=', { token })).body.changes[0].record,
  );
  expect(route).toMatchObject({
    name: 'Up and over',
    source: 'drawn',
    legs: [{ mode: 'trail' }, { mode: 'freehand' }],
  });
  expect(route.points.filter(({ ele }) => ele == null)).toEqual([]);

  setNetwork('none');
  await app.tap('Back');
  await app.tap('Search');
  await app.see('Search needs a connection');
  await app.type('Search places or coordinates', 'OVER');
  await app.tap(/^Up and over/);
  await app.tap('Edit');
  await app.tap('End point');
  await app.tap('Delete point');
  await app.see(drawn);
});

test('the day before is drawn beneath a new route, and takes no taps', async () => {
  const app = await rig.launchSignedIn([]);
  await openEditor(app);
  await app.map.press(carPark);
  await app.map.press(hut);
  await app.see(/^Ascent: \d{3} m/);
  await app.tap('Save route');
  await app.tap('Save');
  await app.see('Edit');
  await app.tap('Back');
  await app.tap('Search');
  await app.type('Search places or coordinates', `${hut.lat}, ${hut.lon}`);
  await app.tap(/^Go to this position/);
  await app.tap('Close');

  await openEditor(app);
  const dayBefore = await app.byTestId(/^map-line:/);
  expect(dayBefore.props).toMatchObject({ strokeColor: colors.grey, tappable: false });
});
