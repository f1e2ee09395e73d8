import { readPosition } from '@/core/coordinates/readPosition';
import { destination } from '@/core/geo/sphere';
import { pressBack } from './fakes/backButton';
import { clipboard } from './fakes/clipboard';
import { openLink } from './fakes/linking';
import { gps } from './fakes/location';
import { setNetwork } from './fakes/network';
import { databaseDisk } from './fakes/sqlite';
import { shareSheet } from './fakes/textShare';
import { openDesk } from './rig/desk';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const SPRING = { lat: 45.832622, lon: 6.865175 };

test('Acceptance check 2: a free user saves a marker, and it appears on the map and in Library with its coordinates', async () => {
  const app = await rig.launch();
  await app.map.moveTo(SPRING, 14);
  await app.tap('Add');
  await app.tap('Marker');
  await app.tap('Save');
  await app.see('Enter a name.');
  await app.type('Name', 'Spring');
  await app.tap('Blue');
  await app.tap('Spring icon');
  await app.tap('Save');

  const pin = await app.byLabel('Marker: Spring');
  expect(pin.props.coordinate).toEqual({ latitude: SPRING.lat, longitude: SPRING.lon });
  expect(pin.props.children.props.children.props.look).toMatchObject({
    color: '#007AFF',
    icon: 'spring',
  });
  await app.tap('Library');
  await app.tap(/^Markers/);
  await app.see(/^Spring, .*45\.8326\d*, 6\.865/);
});

test('the editor refuses a bad position, keeps the text through a full disk, and asks before it is left', async () => {
  const app = await rig.launch();
  await app.map.longPress(SPRING);
  await app.see('45°49′57.4″N 6°51′54.6″E');
  await app.tap('Add marker here');
  await app.type('Name', 'Cairn');
  await app.type('Position', '95, 6');
  await app.tap('Save');
  await app.see(/Latitude must be between -90 and 90/);

  await app.map.dragPin('Marker position', { lat: 45.5, lon: 6.5 });
  databaseDisk.isFull = true;
  await app.tap('Save');
  await app.see(/The marker was not saved/);
  pressBack();
  await app.tap('Keep editing');
  databaseDisk.isFull = false;
  await app.tap('Save');
  await app.see('Marker: Cairn');
  await app.see('45.500000, 6.500000');

  await app.tap('Delete marker');
  await app.seeNo('Marker: Cairn');
  await app.tap('Undo');
  await app.see('Marker: Cairn');
});

test('offline, a guest opens a geo link, copies it and their own position, and only sharing is locked', async () => {
  setNetwork('none');
  const app = await rig.launch({ url: 'geo:0,0?q=45.832622,6.865175(Lac%20%28haut%29)' });
  await app.see('Lac (haut)');
  await app.tap('Save marker');
  await app.see('Marker: Lac (haut)');
  await gps.deliver([{ ...destination(SPRING, 270, 1500), t: Date.now(), acc: 8 }]);
  await app.see(/1\.50 km E \(90°\) from you/);
  await app.tap(/^Copy UTM/);
  await app.waitFor(() => expect(clipboard.text).toMatch(/^32T 334\d{3} 5077\d{3}$/));

  await app.tap('Your position');
  await app.see(/Accurate to 8 m/);
  await app.tap('Share');
  await app.see('Upgrade');
  expect(shareSheet.messages).toEqual([]);
});

test('a paid user shares name, coordinates, geo URI and link', async () => {
  const app = await rig.launchSignedIn();
  await app.see('Search');
  openLink('outdoorgps://place#name=Font+%26+pica&icon=spring&color=007AFF&at=42.5%2C1.5&v=1');
  await app.tap('Save marker');
  await app.see('Edit');
  await app.tap('Share');
  await app.waitFor(() => expect(shareSheet.messages).toHaveLength(1));
  const [name, coordinates, geo, link] = shareSheet.messages[0].split('\n');
  expect([name, coordinates]).toEqual(['Font & pica', '42.500000, 1.500000']);
  expect(geo).toMatch(/^geo:42\.500000,1\.500000/);
  expect(link.startsWith(`${rig.server.url}/place#`)).toBe(true);
  expect(readPosition(link).place).toMatchObject({ name, icon: 'spring', color: '#007AFF' });
});

test('a marker shared from the phone is opened and saved by a guest in the browser', async () => {
  const app = await rig.launchSignedIn();
  await app.map.longPress(SPRING);
  await app.tap('Add marker here');
  await app.type('Name', 'Source <l’Arve> & 100%');
  await app.tap('Green');
  await app.tap('Spring icon');
  await app.tap('Save');
  await app.tap('Share');
  await app.waitFor(() => expect(shareSheet.messages).toHaveLength(1));

  const desk = await openDesk(rig.server.url);
  try {
    await desk.open(shareSheet.messages[0].split('\n').at(-1).slice(rig.server.url.length));
    await desk.tap('Save marker');
    await desk.see('Marker: Source <l’Arve> & 100%');
    await desk.see('45.832622, 6.865175');
    await desk.tap('Edit');
    await desk.see('Edit marker');
    expect(await desk.page.isChecked('[aria-label="Green"]')).toBe(true);
    expect(await desk.page.isChecked('[aria-label="Spring icon"]')).toBe(true);
  } finally {
    await desk.close();
  }
});
