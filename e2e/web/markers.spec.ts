import { placeLink, shareMessage } from '@/core/coordinates/placeLinks';
import { readPosition } from '@/core/coordinates/readPosition';
import { destination, haversineM } from '@/core/geo/sphere';
import { expect, test } from './rig/webRig';

const SPRING = { lat: 45.832622, lon: 6.865175 };
const at = { ...SPRING, zoom: 14 };

test('Acceptance check 2: a free user saves a marker, and it appears on the map and in Library with its coordinates', async ({
  app,
}) => {
  await app.open('/', { at });
  await app.see('Map scale: 500 m');
  await app.screenshot('map');
  await app.expectAccessible();
  await app.tap('Add');
  await app.screenshot('map-add');
  await app.tap('Marker');
  await app.type('Name', 'Spring');
  await app.tap('Blue');
  await app.tap('Spring icon');
  await app.screenshot('marker-editor');
  await app.expectAccessible();
  await app.tap('Save');

  await expect(app.byLabel('Marker: Spring').locator('path')).toHaveAttribute('fill', '#007AFF');
  await app.see('45°49′57.4″N 6°51′54.6″E');
  await app.screenshot('marker-drawer');
  await app.expectAccessible();
  await app.tap('Library');
  await app.tap(/^Markers/);
  await app.see(/^Spring, .*45\.8326\d*, 6\.865/);
});

test('a right-click gives coordinates, and a marker is dragged, shared and reopened', async ({
  app,
  server,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await app.open('/', { at, account: await server.createAccount({ products: ['premium'] }) });
  const pressed = destination(SPRING, 0, 300);
  await app.map.longPress(pressed);
  await app.tap(/^Copy decimal/);
  expect(haversineM(readPosition(await copied()).place, pressed)).toBeLessThan(10);

  await app.tap('Add marker here');
  await app.type('Name', 'Col <d’Izoard> & lac');
  await app.map.dragPin('Marker position', destination(pressed, 270, 500));
  await app.tap('Save');
  await app.tap('Share');
  await app.see(/^Copied the name, coordinates and link/);
  const { place } = readPosition(await copied());
  expect(place.name).toBe('Col <d’Izoard> & lac');
  expect(place.lon).toBeCloseTo(destination(pressed, 270, 500).lon, 3);

  await app.tap('Close');
  await app.tap('Marker: Col <d’Izoard> & lac');
  await app.see('Edit');
});

test('a guest receives a link and a pasted message while offline', async ({
  app,
  server,
  page,
  context,
}) => {
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url().split('#')[0]));
  await app.open();
  await app.keptForOffline();
  await context.setOffline(true);

  const spring = { ...SPRING, name: 'Font 💧 #1', icon: 'spring', color: '#34C759' } as const;
  await page.goto(placeLink(spring, server.url));
  await app.screenshot('place-preview');
  await app.tap('Save marker');
  await expect(app.byLabel('Marker: Font 💧 #1').locator('path')).toHaveAttribute(
    'fill',
    '#34C759',
  );

  await app.tap('Search');
  await page.keyboard.insertText(shareMessage({ lat: 42.5, lon: 1.5, name: 'Cabana' }, server.url));
  await app.tap(/^Cabana/);
  await app.tap('Save marker');
  await app.see('Marker: Cabana');
  expect(requested.filter((url) => /%F0%9F|Cabana/.test(url))).toEqual([]);
});
