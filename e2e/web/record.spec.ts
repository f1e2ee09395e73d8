import { offset, TRAILHEAD, walk, withNoise } from '@/e2e/support/walks';
import { receiver } from './rig/receiver';
import { test } from './rig/webRig';

const AT_TRAILHEAD = { ...TRAILHEAD, zoom: 15 };

test('Acceptance check 3: Free user → tap Record → the paywall sheet names "Track recording"', async ({
  app,
  server,
}) => {
  await app.open('/', { account: await server.createAccount({ products: [] }) });
  await app.tap('Record');
  await app.see(/Track recording/);
  await app.tap('Close');
  await app.seeNo('Simulate a walk');
  await app.tap('Start');
  await app.see(/Track recording/);
});

test('Acceptance check 4: Premium user → Record 1 km walk → Stop → Save → the track detail shows distance within ±5% of 1 km and an elevation chart', async ({
  app,
  page,
  server,
}) => {
  const fixes = withNoise(
    walk([offset(0, 0), offset(0, 600, 80), offset(400, 600, 120)], { intervalS: 20 }),
    4,
  );
  const moveTo = await receiver(page);
  await moveTo(fixes[0]);
  await page.clock.install();
  await app.open('/record', {
    account: await server.createAccount({ products: ['premium'] }),
    at: AT_TRAILHEAD,
  });
  await app.see(/^Good GPS/);
  await app.screenshot('record-ready');
  await app.tap('Start');
  await app.see(/^Keep this page in view/);
  for (const fix of fixes.slice(1)) {
    await page.clock.fastForward(20_000);
    await moveTo(fix);
    await app.see(/^Good GPS/);
  }
  // The browser's heights are above the ellipsoid, which is about 50 m below sea level here.
  await app.see(/^Altitude: 1,0[5-8]\d m$/);
  await app.screenshot('record-running');
  await app.expectAccessible();

  await app.tap('Map');
  await app.screenshot('record-strip');
  await app.tap(/^Recording, /);
  await app.tap('Stop');
  await app.see('Save track');
  await page.reload();
  await app.see('Unfinished recording');
  await app.screenshot('record-unfinished');
  await app.tap('Finish and save');
  await app.type('Name', 'Up the valley');
  await app.screenshot('record-save');
  await app.expectAccessible();
  await app.tap('Save');
  await app.see('Up the valley');
  await app.see(/^Distance: (9[5-9]\d m|1\.0[0-5] km)$/);
  await app.see(/^Elevation profile/);
});
