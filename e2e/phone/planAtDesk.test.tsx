import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { haversineM } from '@/core/geo/sphere';
import { hasRealData } from '@/e2e/support/realData';
import { walk } from '@/e2e/support/walks';
import { gps } from './fakes/location';
import { openDesk, type Desk } from './rig/desk';
import { setUpPhone } from './rig/phoneRig';

const CLIMB = hasRealData
  ? {
      region: 'andorra',
      query: 'comapedrosa',
      name: 'Pic de Comapedrosa',
      trailhead: { lat: 42.5797, lon: 1.4785 },
      summit: { lat: 42.591799, lon: 1.443661 },
      distanceM: 5300,
      ascentM: 1340,
    }
  : {
      region: 'island',
      query: 'tall tale',
      name: SAMPLE_ISLAND.spots.summit.name,
      trailhead: SAMPLE_ISLAND.spots.hut,
      summit: SAMPLE_ISLAND.spots.summit,
      distanceM: 3000,
      ascentM: 600,
    };

const rig = setUpPhone({ env: { REGION: CLIMB.region } });
let desk: Desk;
beforeAll(async () => void (desk = await openDesk(rig.server.url)));
afterAll(() => desk?.close());

test(`${CLIMB.name} is searched for and planned at the desk, and followed on the phone`, async () => {
  const phone = await rig.launchSignedIn();
  await phone.tap('Library');

  await desk.open('/', { account: phone.account });
  await desk.tap('Search');
  await desk.type('Search places or coordinates', CLIMB.query);
  await desk.tap(new RegExp(`^${CLIMB.name}, Peak`));
  await desk.tap('Close');
  await desk.tap('Add');
  await desk.tap('Route');
  await desk.tap('Follow trails');
  await desk.map.press(CLIMB.trailhead);
  await desk.map.press(CLIMB.summit);
  await desk.see(/^Ascent: \d/);
  await desk.screenshot('route-at-desk');
  await desk.tap('Save route');
  await desk.type('Name', 'Summit day');
  await desk.tap('Save');

  await phone.tap(/^Summit day/);
  const { body } = await rig.server.call('GET', '/changes?since=', { token: phone.account.token });
  const { points, distanceM, ascentM } = body.changes[0].record;
  expect(haversineM(points.at(-1), CLIMB.summit)).toBeLessThan(30);
  expect(Math.abs(distanceM / CLIMB.distanceM - 1)).toBeLessThan(0.1);
  expect(Math.abs(ascentM / CLIMB.ascentM - 1)).toBeLessThan(0.1);

  await phone.tap('Follow');
  await phone.tap('Start');
  await phone.see('Progress along the line');
  const fixes = walk(points, { speedMps: 1, intervalS: 10, startMs: Date.now() });
  await gps.deliver(fixes.slice(0, 101));
  const remaining = await phone.see(/^Remaining: [\d.]+ km/);
  await phone.waitFor(() => {
    const shownKm = Number(/[\d.]+/.exec(remaining.props['aria-label'])[0]);
    expect(shownKm).toBeCloseTo((distanceM - 1000) / 1000, 1);
  });
  await gps.deliver(fixes.slice(101));
  await phone.see('You have arrived');
});
