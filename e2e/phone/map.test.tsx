import { destination, haversineM } from '@/core/geo/sphere';
import { setAppState } from './fakes/appState';
import { storage } from './fakes/asyncStorage';
import { links } from './fakes/linking';
import { gps } from './fakes/location';
import { googleMaps } from './fakes/maps';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const HERE = { lat: 46.5, lon: 8 };
const standAt = (position) => gps.deliver([{ ...position, t: Date.now(), acc: 12 }]);

test('locate-me follows the user until the map is panned, and the view is back after a restart', async () => {
  let app = await rig.launch();
  const expectNear = (position) =>
    app.waitFor(async () =>
      expect(haversineM((await app.map.camera()).center, position)).toBeLessThan(5),
    );
  await app.tap('Locate me');
  await app.waitFor(async () => {
    await standAt(HERE);
    expect((await app.map.camera()).zoom).toBe(15);
  });
  await expectNear(HERE);
  expect((await app.byTestId('map-accuracy')).props.radius).toBe(12);
  await app.see('Map scale: 200 m');

  gps.turnTo(90);
  await app.tap('Turn the map with my heading');
  await app.waitFor(async () => expect((await app.map.camera()).headingDeg).toBe(90));
  await app.tap('Turn the map north up');
  await app.waitFor(async () => expect((await app.map.camera()).headingDeg).toBe(0));

  const ahead = destination(HERE, 0, 3000);
  await app.map.moveTo(ahead, 13);
  await app.see('Map scale: 1 km');
  await app.see('Locate me');
  await standAt(destination(HERE, 90, 50));
  await expectNear(ahead);
  await app.waitFor(() => expect(storage.items.get('camera')).toContain('"zoom":13'));

  app = await rig.launch();
  await expectNear(ahead);
  expect((await app.map.camera()).zoom).toBe(13);
});

test('a place chosen on another screen, or opened after the app was swiped away, is shown', async () => {
  const app = await rig.launch();
  const expectAt = (position) =>
    app.waitFor(async () =>
      expect(haversineM((await app.map.camera()).center, position)).toBeLessThan(5000),
    );
  await app.byTestId('map');
  await app.tap('Library');
  require('@/services/places/PlaceService').showPlace(HERE);
  await app.see('Close');
  await expectAt(HERE);

  setAppState('background');
  links.launchUrl = 'geo:45,6';
  setAppState('active');
  await expectAt({ lat: 45, lon: 6 });
});

test("the app says so when Google's map never starts", async () => {
  googleMaps.isKeyChecked = false;
  const app = await rig.launch();
  expect(await app.see(/The map has not started/)).toBeOnTheScreen();
});
