import { offset } from '@/e2e/support/walks';
import type { WebApp } from './rig/driveWeb';
import { expect, test } from './rig/webRig';

async function draw(app: WebApp, ...corners: [number, number][]) {
  await app.open('/', { at: { ...offset(50, -20), zoom: 18 } });
  await app.tap('Add');
  await app.tap(/^Polygon/);
  await app.see('New polygon');
  await app.screenshot('polygon-empty');
  for (const [index, [east, north]] of corners.entries()) {
    await app.map.press(offset(east, north));
    await app.see(`Point ${index + 1}`);
  }
}

async function areaM2(app: WebApp) {
  const label = await (await app.see(/^Area: /)).getAttribute('aria-label');
  return Number(/([\d,]+) m²/.exec(label)[1].replaceAll(',', ''));
}

test('Acceptance check 7: Draw a polygon on a 100 m × 100 m square → area shows 10,000 m² ±1% (1.00 ha)', async ({
  app,
}) => {
  await draw(app, [0, 0], [100, 0], [100, 100], [0, 100]);
  expect(Math.abs((await areaM2(app)) - 10_000)).toBeLessThanOrEqual(100);
  await app.see(/^Area: .*(0\.99|1\.00|1\.01) ha/);
  await app.screenshot('polygon-square');
  await app.expectAccessible();

  await app.tap('Add a point after point 1');
  await app.map.dragPin('Point 2', offset(50, 40));
  await expect.poll(async () => Math.abs((await areaM2(app)) - 8000)).toBeLessThan(150);
  await app.type('Name', 'Pasture');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.tap('Library');
  await app.tap('Polygons');
  await app.see(/^Pasture.*[78],\d{3} m²/);
});

test('Acceptance check 8: Draw a polygon with crossing edges → Save is refused with the crossing message', async ({
  app,
}) => {
  await draw(app, [0, 0], [100, 100], [100, 0], [0, 100]);
  await app.tap('Save');
  await app.see('Not saved. Edges cross — move a point.');
  await app.see('Edges cross — move a point.');
  await app.screenshot('polygon-crossing');

  await app.tap('Undo');
  await app.seeNo('Edges cross — move a point.');
  await app.see('New polygon');
});
