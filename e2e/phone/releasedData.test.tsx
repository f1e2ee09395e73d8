// What a released version stored must open, whole, in every later one. The fixture never changes.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { storage } from './fakes/asyncStorage';
import { setNetwork } from './fakes/network';
import { drawnAt } from './fakes/urlTile';
import { deviceFolder } from './rig/device';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const FIXTURE = join(__dirname, 'fixtures/release-1.0');
const START = { lat: 42.55, lon: 1.5 };

test('the database, tile folder and settings of release 1.0 open offline', async () => {
  cpSync(join(FIXTURE, 'container'), deviceFolder(), { recursive: true });
  storage.items = new Map(
    Object.entries(JSON.parse(readFileSync(join(FIXTURE, 'settings.json'), 'utf8'))),
  );
  setNetwork('none');
  const app = await rig.launch();

  for (let questions = 0; questions < 2; questions++) await app.tap(/^(Carry on|Finish and save)$/);
  await app.tap('Record');
  await app.type('Name', 'Unfinished walk');
  await app.tap('Save');
  await app.see(/^Distance: (29\d|30\d) m$/);
  await app.tap('Back');
  await app.tap('Show guidance');
  await app.see(/^Remaining: (69\d|70\d) m$/);
  await app.tap('Exit');

  await app.map.moveTo(START, 12);
  await app.waitFor(async () =>
    expect(drawnAt(await app.byTestId('map'), START, 12)).toEqual(['grid', 'osm 12']),
  );
  await app.tap('Library');
  for (const [segment, row] of [
    ['Routes', /^Ridge, .*1\.00 km/],
    ['Tracks', /^Morning walk, .*1\.00 km/],
    ['Markers', /^Spring, .*42\.55/],
    ['Polygons', /^Meadow, .*10,000 m²/],
  ] as const) {
    await app.tap(segment);
    await app.see(row);
  }
  await app.tap('Account');
  await app.tap(/^Offline regions/);
  await app.see('Ready offline');
});
