import { BASE_TILE_RGB } from '@/e2e/support/tileServer';
import { expectColor } from './rig/colors';
import { expect, test } from './rig/webRig';

const ROUTE_RGB = [0, 122, 255];

for (const lon of [6, 179.995]) {
  test(`screens share one map, and each keeps its own view and lines, at ${lon}°`, async ({
    app,
    page,
  }) => {
    const east = (degrees: number) => ({ lat: 45, lon: lon + degrees });
    const expectOnLine = (rgb: number[]) => expectColor(app, east(0.008), rgb, 3);
    async function drawLeg() {
      await app.tap(/^Add/);
      await app.tap(/^Route/);
      await app.tap('Freehand');
      for (const degrees of [-0.015, 0.015]) await app.map.press(east(degrees));
      await expectOnLine(ROUTE_RGB);
    }

    await app.open('/', { at: { ...east(0), zoom: 13 } });
    await app.map.pixelOf(east(0));
    const home = await app.map.camera();
    await drawLeg();
    await app.tap('Undo');
    await expectOnLine(BASE_TILE_RGB);
    await app.tap('Redo');
    await expectOnLine(ROUTE_RGB);
    await app.map.element().hover();
    await page.mouse.wheel(0, 600);
    await expect.poll(async () => (await app.map.camera()).zoom).toBeLessThan(12.9);
    await app.tap('Back');
    await app.tap(/^Keep/);

    await app.see('Library');
    await expectOnLine(BASE_TILE_RGB);
    await app.seeNo('End point');
    const { center, zoom } = await app.map.camera();
    expect([center.lat, center.lon, zoom]).toEqual(
      [home.center.lat, home.center.lon, home.zoom].map((value) => expect.closeTo(value, 5)),
    );
    await expect(page.locator('canvas')).toHaveCount(1);

    await page.setViewportSize({ width: 700, height: 500 });
    await expect.poll(async () => (await page.locator('canvas').boundingBox()).width).toBe(700);
    await expectColor(app, east(0.05), BASE_TILE_RGB);
  });
}

test('a screen carries on while the browser takes WebGL away, and its lines come back', async ({
  app,
  page,
}) => {
  const east = (degrees: number) => ({ lat: 45, lon: 6 + degrees });
  await app.open('/', { at: { ...east(0), zoom: 13 } });
  await app.tap(/^Add/);
  await app.tap(/^Route/);
  await app.tap('Freehand');
  for (const degrees of [-0.015, 0, 0.015]) await app.map.press(east(degrees));
  await expectColor(app, east(0.004), ROUTE_RGB, 3);

  const webgl = await page.evaluateHandle(() =>
    document
      .querySelector<HTMLCanvasElement>('.maplibregl-canvas')
      .getContext('webgl2')
      .getExtension('WEBGL_lose_context'),
  );
  await webgl.evaluate((extension) => extension.loseContext());
  await app.see(/^This browser cannot draw the map/);
  await app.tap('Undo');
  await app.screenshot('webgl-lost');

  await webgl.evaluate((extension) => extension.restoreContext());
  await app.seeNo(/^This browser cannot draw the map/);
  await expectColor(app, east(-0.004), ROUTE_RGB, 3);
  await expectColor(app, east(0.004), BASE_TILE_RGB, 3);
  await app.map.press(east(0.015));
  await expectColor(app, east(0.004), ROUTE_RGB, 3);
});
