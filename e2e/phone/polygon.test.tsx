import { offset, TRAILHEAD } from '@/e2e/support/walks';
import { databaseDisk } from './fakes/sqlite';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const savedPolygons = () => require('@/services/library/LibraryService').listSummaries('polygon');

async function draw(...corners: [number, number][]) {
  const app = await rig.launch();
  await app.tap('Add');
  await app.tap(/^Polygon/);
  await app.see('New polygon');
  await app.map.moveTo(TRAILHEAD, 17);
  for (const [index, [east, north]] of corners.entries()) {
    await app.map.press(offset(east, north));
    await app.see(`Point ${index + 1}`);
  }
  return app;
}

test('Acceptance check 7: Draw a polygon on a 100 m × 100 m square → area shows 10,000 m² ±1% (1.00 ha)', async () => {
  const app = await draw([0, 0], [100, 0], [100, 100], [0, 100]);
  await app.see('Area: 10,000 m², 1.00 ha · 0.0100 km²');
  await app.see('Perimeter: 400 m');
  await app.type('Name', 'Pasture');

  databaseDisk.isFull = true;
  await app.tap('Save');
  await app.see(/^The polygon was not saved/);
  databaseDisk.isFull = false;
  await app.tap('Save');
  await app.seeNo('New polygon');

  await app.tap('Library');
  await app.tap('Polygons');
  await app.tap(/^Pasture.*10,000 m²/);
  await app.map.dragPin('Point 3', offset(100, 200));
  await app.see(/^Area: 15,000 m²/);
  await app.tap('Undo');
  await app.see(/^Area: 10,000 m²/);
  await app.tap('Point 3');
  await app.tap('Remove point');
  await app.see(/^Area: 5,000 m²/);
  await app.tap('Save');
  await app.see(/^Pasture.*5,000 m²/);
  expect(await savedPolygons()).toHaveLength(1);
});

test('Acceptance check 8: Draw a polygon with crossing edges → Save is refused with the crossing message', async () => {
  const app = await draw([0, 0], [100, 100], [100, 0], [0, 100]);
  await app.tap('Save');
  await app.see('Not saved. Edges cross — move a point.');
  await app.see('Edges cross — move a point.');
  expect(await savedPolygons()).toEqual([]);

  await app.map.dragPin('Point 2', offset(50, -100));
  await app.seeNo('Edges cross — move a point.');
  await app.tap('Save');
  await app.waitFor(async () => expect(await savedPolygons()).toHaveLength(1));
});
