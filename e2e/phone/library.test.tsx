import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { readGpx } from '@/core/gpx/readGpx';
import { gpxDocument, ONE_TRACK_TWO_WAYPOINTS } from '@/e2e/support/gpxFiles';
import { sharedContent } from './fakes/fileSystem';
import { openLink } from './fakes/linking';
import { picker, willPick } from './fakes/documentPicker';
import { fileSheet } from './fakes/sharing';
import { databaseDisk } from './fakes/sqlite';
import { deviceFolder } from './rig/device';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const EMPTY = 'Nothing saved yet — draw a route or drop a marker.';
const NAME = "Col <d'Izoard> & lac";

test('Acceptance check 1: on a fresh install, a free user opens Library and sees the empty-state message and no items', async () => {
  const app = await rig.launch();
  await app.tap('Library');
  for (const [segment, firstStep] of [
    ['Routes', 'Draw a route'],
    ['Tracks', 'Record a track'],
    ['Markers', 'Drop a marker'],
    ['Polygons', 'Draw a polygon'],
  ]) {
    await app.tap(segment);
    await app.see(firstStep);
    await app.see(EMPTY);
    await app.seeNo(/ · /);
  }
});

test('Acceptance check 5: a Premium user imports a GPX file with 1 trk and 2 wpt, and 1 route and 2 markers are created', async () => {
  let app = await rig.launchSignedIn();
  await app.tap('Library');
  willPick('download.bin', ONE_TRACK_TWO_WAYPOINTS);
  await app.tap('Import GPX');
  await app.see('Imported 1 route and 2 markers.');
  for (const figure of ['Distance: 2.22 km', 'Ascent: 300 m', 'Descent: 100 m'])
    await app.see(figure);
  expect(picker.copies.map(existsSync)).toEqual([false]);

  const chart = await app.byLabel('Elevation profile, 2,060 m to 2,360 m');
  app.fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 9999 } });
  await app.see('2,260 m at 2.22 km');
  expect((await app.byLabel('Place on the profile')).props.coordinate).toEqual({
    latitude: 44.84,
    longitude: 6.735,
  });

  await app.tap('Share');
  await app.waitFor(() => expect(fileSheet.files).toHaveLength(1));
  expect(fileSheet.files[0]).toMatchObject({
    name: "Col d'Izoard & lac.gpx",
    mimeType: 'application/gpx+xml',
  });
  const { line } = readGpx(Buffer.from(ONE_TRACK_TWO_WAYPOINTS));
  expect(readGpx(fileSheet.files[0].bytes).line).toEqual({ ...line, activity: 'hike' });

  await rig.kill();
  app = await rig.launch();
  await app.tap('Library');
  await app.see('1 route');
  await app.see(NAME);
  await app.tap('Markers');
  await app.see('2 markers');
  await app.see('007, 44.820000, 6.735000 · 2,060 m');
  await app.type('Search markers', 'echaillon');
  await app.see('1 of 2 markers');
  await app.seeNo('007');
});

test('a file that launches the app opens for a guest, who renames, deletes and restores it but cannot export', async () => {
  const inbox = join(deviceFolder(), 'Documents', 'Inbox');
  const path = join(inbox, 'Tour du lac.gpx');
  mkdirSync(inbox, { recursive: true });
  writeFileSync(
    path,
    gpxDocument('<rte><rtept lat="45" lon="6"/><rtept lat="45.01" lon="6"/></rte>'),
  );
  const app = await rig.launch({ url: pathToFileURL(path).href });
  await app.see('Tour du lac');
  await app.see('Ascent: –');
  await app.see(/^No elevation profile/);
  expect(existsSync(path)).toBe(Platform.OS !== 'ios');

  await app.tap('Rename');
  await app.type('Name', ' ');
  await app.tap('Save');
  await app.see('Enter a name.');
  await app.type('Name', 'Lakeside');
  await app.tap('Bike');
  databaseDisk.isFull = true;
  await app.tap('Save');
  await app.see(/^Could not save/);
  databaseDisk.isFull = false;
  await app.tap('Save');
  await app.see(/^Bike · imported/);

  await app.tap('Delete');
  await app.tap('Library');
  await app.see(EMPTY);
  await app.tap('Undo');
  await app.tap(/^Lakeside, 1\.11 km/);
  await app.tap('Export GPX');
  await app.see('Upgrade');
  expect(fileSheet.files).toEqual([]);
});

test('bad files, a full disk and Cancel save nothing, and a repeated or partial import says so', async () => {
  const app = await rig.launch();
  await app.tap('Library');
  willPick('cut.gpx', ONE_TRACK_TWO_WAYPOINTS.slice(0, -40));
  willPick('earth.gpx', '<kml></kml>');
  willPick('huge.gpx', Buffer.alloc(11e6));
  await app.tap('Import GPX');
  await app.see(/cut\.gpx\s.*truncated[^]*earth\.gpx\s.*KML[^]*huge\.gpx\s.*10 MB/);
  await app.tap('OK');

  databaseDisk.isFull = true;
  willPick('col.gpx', ONE_TRACK_TWO_WAYPOINTS);
  await app.tap('Import GPX');
  await app.see('Nothing was imported');
  await app.see(/disk is full|storage is full/i);
  await app.tap('OK');
  databaseDisk.isFull = false;

  let finishReading;
  const slowRead = new Promise((resolve) => (finishReading = resolve));
  jest.spyOn(require('expo-file-system').File.prototype, 'bytes').mockReturnValueOnce(slowRead);
  willPick('col.gpx', ONE_TRACK_TWO_WAYPOINTS);
  await app.tap('Import GPX');
  await app.see('Import progress');
  await app.tap('Cancel');
  finishReading(new Uint8Array(Buffer.from(ONE_TRACK_TWO_WAYPOINTS)));
  await app.seeNo('Importing GPX');
  await app.see(EMPTY);

  const messy = ONE_TRACK_TWO_WAYPOINTS.replace(
    '</trkseg></trk>',
    '<trkpt lat="" lon=""/></trkseg></trk><trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>',
  );
  willPick('messy.gpx', messy);
  await app.tap('Import GPX');
  await app.see('Imported 1 route and 2 markers');
  await app.see(/Skipped 1 other track[^]*Skipped 1 point: impossible/);
  await app.tap('OK');
  await app.see('Distance: 2.22 km');
  await app.tap('Back');

  const attachment = join(deviceFolder(), 'attachment');
  writeFileSync(attachment, ONE_TRACK_TWO_WAYPOINTS);
  sharedContent.paths.set('content://mail/42', attachment);
  openLink('content://mail/42');
  await app.tap('Import a copy');
  await app.see(/Skipped 2 waypoints: already among your markers/);
  await app.tap('OK');
  await app.tap('Back');
  await app.see('2 routes');
  expect(existsSync(attachment)).toBe(true);
});
