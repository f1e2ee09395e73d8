import { offset, TRAILHEAD, walk } from '@/e2e/support/walks';
import { gps } from './fakes/location';
import { setNetwork } from './fakes/network';
import { openDesk, type Desk } from './rig/desk';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
let desk: Desk;
beforeAll(async () => void (desk = await openDesk(rig.server.url)));
afterAll(() => desk?.close());

test('a route saved in the desktop browser appears on the phone and is followed there offline', async () => {
  const corners = [offset(-500, -500), offset(500, -500), offset(500, 500)];
  const home = await rig.launchSignedIn();
  await home.tap('Library');
  await home.see('Up to date');

  await desk.open('/', { account: home.account, at: { ...TRAILHEAD, zoom: 15 } });
  await desk.tap('Add');
  await desk.tap('Route');
  await desk.tap('Freehand');
  for (const corner of corners) await desk.map.press(corner);
  await desk.tap('Save route');
  await desk.type('Name', 'Round the forest');
  await desk.tap('Save');
  await home.see('Route “Round the forest” arrived from another device.');

  setNetwork('none');
  const field = await rig.launch();
  await field.tap('Library');
  await field.see('Offline');
  await field.tap(/^Round the forest, .*(1\.99|2\.0[01]) km/);
  await field.tap('Follow');
  await field.tap('Start');
  await field.see('Progress along the line');
  const fixes = walk([corners[0], corners[1], offset(500, -200)], {
    intervalS: 10,
    startMs: Date.now(),
  });
  await gps.deliver(fixes);
  await field.see(/^Remaining: (69\d|70\d|710) m$/);
});
