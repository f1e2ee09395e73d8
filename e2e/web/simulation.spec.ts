import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { TRAILHEAD } from '@/e2e/support/walks';
import { expect, test } from './rig/webRig';

test.use({ serverEnv: { DEMO: '1' } });

test('a first launch lands on the sample island, however late the server answers', async ({
  app,
  server,
}) => {
  await server.setFault({ match: 'GET /health', delayMs: 2000 });
  await app.open('/');
  await app.see(/^This island is made up/);
  const { center, zoom } = await app.map.camera();
  expect(center.lon).toBeCloseTo(SAMPLE_ISLAND.center.lon, 2);
  expect(zoom).toBeCloseTo(SAMPLE_ISLAND.zoom);
});

test('a fast simulated walk is labelled, and has true distances and times', async ({
  app,
  server,
}) => {
  await app.open('/record', {
    account: await server.createAccount({ products: ['premium'] }),
    at: { ...TRAILHEAD, zoom: 15 },
  });
  await app.tap('Start');
  await app.screenshot('record-access');
  await app.tap('Simulate a walk');
  await app.see('Not the GPS');
  await app.tap(/^Simulation speed: 10 times/);
  await expect(app.byLabel(/^Distance: 1\.\d\d km$/)).toBeVisible({ timeout: 90_000 });
  await app.see('Speed: 4.3 km/h');
  await app.see(/^Average speed: 4\.[23] km\/h$/);
  await app.screenshot('record-simulated');
  await app.expectAccessible();
  await app.tap('Stop');
  await app.tap('Save');
  await app.see('Simulated walk');
  await app.see(/^Elevation profile/);
});
