import { readFile } from 'node:fs/promises';
import { readGpx } from '@/core/gpx/readGpx';
import { gpxDocument, longHikeGpx, ONE_TRACK_TWO_WAYPOINTS } from '@/e2e/support/gpxFiles';
import { importGpx } from './rig/files';
import { expect, test } from './rig/webRig';

const EMPTY = 'Nothing saved yet — draw a route or drop a marker.';

test('Acceptance check 1: on a fresh install, a free user opens Library and sees the empty-state message and no items', async ({
  app,
}) => {
  await app.open();
  await app.tap('Library');
  for (const [segment, firstStep] of [
    ['Polygons', 'Draw a polygon'],
    ['Markers', 'Drop a marker'],
    ['Tracks', 'Record a track'],
    ['Routes', 'Draw a route'],
  ]) {
    await app.tap(segment);
    await app.see(firstStep);
    await app.see(EMPTY);
    await app.seeNo(/ · /);
  }
  await app.screenshot('library-empty');
  await app.expectAccessible();
});

test('Acceptance check 5: a Premium user imports a GPX file with 1 trk and 2 wpt, and 1 route and 2 markers are created', async ({
  app,
  page,
  server,
}) => {
  await app.open('/', { account: await server.createAccount({ products: ['premium'] }) });
  await app.tap('Library');
  await importGpx(app, { 'download.bin': ONE_TRACK_TWO_WAYPOINTS });
  await app.see('Imported 1 route and 2 markers.');
  for (const figure of ['Distance: 2.22 km', 'Ascent: 300 m', 'Descent: 100 m'])
    await app.see(figure);

  const { line } = readGpx(Buffer.from(ONE_TRACK_TWO_WAYPOINTS));
  for (const action of ['Export GPX', 'Share']) {
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap(action)]);
    expect(download.suggestedFilename()).toBe("Col d'Izoard & lac.gpx");
    expect(readGpx(await readFile(await download.path())).line).toEqual({
      ...line,
      activity: 'hike',
    });
  }

  await app.tap('Back');
  await app.see('1 route');
  await app.see("Col <d'Izoard> & lac");
  await app.tap('Markers');
  await app.see('2 markers');
  await app.screenshot('library-markers');
  await app.type('Search markers', 'echaillon');
  await app.see('1 of 2 markers');
  await app.tap(/^Lac de l'Échaillon, 44\.835/);
  await app.see("Marker: Lac de l'Échaillon");
});

test('a dropped file opens with a profile that moves a dot, and is then found on the map', async ({
  app,
  page,
}) => {
  const text = longHikeGpx(5000).replace(/<ele>20[0-9.]+<\/ele>/g, '');
  const { points } = readGpx(Buffer.from(text)).line;
  await app.open('/', { at: { ...points[2500], zoom: 15 } });
  await app.see('Library');
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'hike.txt'));
    return transfer;
  }, text);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await app.see('Drop to import');
  await app.screenshot('import-drop');
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await app.see('Distance: 15.00 km');

  const chart = app.byLabel(/^Elevation profile/);
  await chart.hover({ position: { x: 10, y: 30 } });
  await app.see(/^1,90\d m at 0 m$/);
  const start = await app.byLabel('Start of the line').boundingBox();
  await expect.poll(() => app.byLabel('Place on the profile').boundingBox()).toEqual(start);
  await chart.hover({ position: { x: 200, y: 30 } });
  await expect.poll(() => app.byLabel('Place on the profile').boundingBox()).not.toEqual(start);
  await app.screenshot('line-detail');
  await app.expectAccessible();

  await app.tap('Back');
  await expect(async () => {
    await app.map.press(points[2500]);
    await expect(app.byLabel('Distance: 15.00 km')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await page.reload();
  await app.see('Distance: 15.00 km');
});

test('several files at once, then sorting, renaming, deleting and undoing', async ({
  app,
  page,
}) => {
  const names = [
    'Day 10',
    'Écrins, a very long name that has to wrap onto a second line of the list',
    'Day 2',
  ];
  await app.open();
  await app.tap('Library');
  await importGpx(app, {
    ...Object.fromEntries(
      names.map((name, index) => [`${index}.gpx`, longHikeGpx(900 * (index + 1), { name })]),
    ),
    'empty.gpx': gpxDocument('<trk/>'),
  });
  await app.see('Imported 3 routes');
  await app.see(/empty\.gpx\sThis file has no points/);
  await app.screenshot('import-report');
  await app.tap('OK');

  const rows = page.getByRole('button', { name: / km · / });
  await expect(rows).toContainText(['Day 2', 'Écrins', 'Day 10']);
  await app.tap(/Sort by name/);
  await expect(rows).toContainText(['Day 2', 'Day 10', 'Écrins']);
  await app.screenshot('library');
  await app.expectAccessible();

  await app.tap(/^Écrins/);
  await app.tap('Rename');
  await app.type('Name', 'Aiguille');
  await app.screenshot('line-rename');
  await app.tap('Save');
  await app.see('Aiguille');
  await app.tap('Delete');
  await app.see('2 routes');
  await app.tap('Undo');
  await expect(rows).toContainText(['Aiguille', 'Day 2', 'Day 10']);
});
