import { PNG } from 'pngjs';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { destination } from '@/core/geo/sphere';
import { hasMapnik } from '@/server/outdoor/mapnik';
import type { LatLon } from '@/types/geo';
import type { WebApp } from './rig/driveWeb';
import { receiver } from './rig/receiver';
import { expect, test } from './rig/webRig';

test.use({ serverEnv: { REGION: 'island' } });
test.skip(!hasMapnik(), 'Mapnik has no build for this machine');

const { carPark, spring, hut } = SAMPLE_ISLAND.spots;
const FOREST = destination(spring, 130, 130);

/** The share of a small square of the screen that is green. */
async function forestShareAt(app: WebApp, position: LatLon) {
  const { x, y } = await app.map.pixelOf(position);
  const { data } = PNG.sync.read(
    await app.page.screenshot({ clip: { x: x - 10, y: y - 10, width: 20, height: 20 } }),
  );
  const pixels = Array.from({ length: data.length / 4 }, (_, at) =>
    data.subarray(at * 4, at * 4 + 3),
  );
  return (
    pixels.filter(([red, green, blue]) => green > red + 10 && green > blue + 20).length /
    pixels.length
  );
}

test('a corridor of the Outdoor layer is downloaded along a planned route, and followed offline', async ({
  app,
  server,
  page,
  context,
}) => {
  const moveTo = await receiver(page);
  const account = await server.createAccount({ products: ['premium'] });
  await app.open('/', { account, at: { ...SAMPLE_ISLAND.center, zoom: 13 } });
  await app.tap('Map layers');
  await app.tap(/^Outdoor/);
  await app.screenshot('outdoor-picker');
  await app.tap('Show legend');
  await (await app.see('T4–T6 alpine route')).scrollIntoViewIfNeeded();
  await app.expectAccessible();
  await (await app.see('Forest')).scrollIntoViewIfNeeded();
  await app.screenshot('outdoor-legend');

  await app.open('/edit/route');
  await app.see(/the map to start$/);
  for (const spot of [carPark, hut]) await app.map.press(spot);
  await app.see(/^Ascent: \d{3} m/);
  await app.seeNo('Finding the trail…');
  await app.screenshot('outdoor-planned');
  await app.tap('Save route');
  await app.type('Name', 'To the hut');
  await app.tap('Save');

  await app.tap('Follow');
  await app.see('No offline map for this line.');
  await app.tap('Download');
  await app.see('Download along the route');
  await app.screenshot('outdoor-corridor');
  await app.tap('Download');
  await expect(page.getByText('Ready offline')).toBeVisible({ timeout: 120_000 });
  await app.see(/^Outdoor · /);

  // With both caches emptied and the server cut off, only the download is left.
  await app.tap('Clear cache');
  await app.tap('Clear');
  await expect(page.getByRole('button', { name: 'Clear cache' })).toBeDisabled();
  await app.keptForOffline();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await server.setFault({ drop: 'request' });
  await context.setOffline(true);
  await app.open('/library');
  await app.tap(/^To the hut/);
  await app.see(/^Map downloaded/);
  await app.tap('Follow');
  await app.see('Start');
  await app.seeNo('No offline map for this line.');
  await moveTo({ ...carPark, acc: 8 });
  await app.tap('Start');
  // Each reading is a little apart from the last, as a receiver's are.
  let readings = 0;
  async function remainingKmAt(spot: LatLon) {
    await moveTo({ ...destination(spot, 90 * readings++, 3), acc: 8 });
    return parseFloat((await app.labelOf(/^Remaining: /)).split(' ')[1]);
  }
  await expect.poll(() => remainingKmAt(carPark)).toBeCloseTo(4.5, 0);
  await expect.poll(() => remainingKmAt(spring)).toBeLessThan(3.4);
  await expect.poll(() => forestShareAt(app, FOREST)).toBeGreaterThan(0.5);
  await app.screenshot('outdoor-following');
  await app.seeNo('Off track');
});
