import { TRAILHEAD } from '@/e2e/support/walks';
import { expect, test } from './rig/webRig';

test.use({ serverEnv: { DEMO: '1' } });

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
  await app.see('Not your position');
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
