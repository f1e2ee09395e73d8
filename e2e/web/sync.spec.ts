import { sampleMarker, sampleRoute, sampleTrack } from '@/e2e/support/sampleRecords';
import { offset, walk } from '@/e2e/support/walks';
import { driveWeb, type WebApp } from './rig/driveWeb';
import { receiver } from './rig/receiver';
import { expect, test } from './rig/webRig';

async function openMarkers(app: WebApp) {
  await app.tap('Library');
  await app.tap(/^Markers/);
}

test('Acceptance check 11: Offline, edit a marker name → reconnect → the change appears on a second signed-in device within 30 s', async ({
  app,
  browser,
  context,
  server,
}) => {
  const account = await server.createAccount();
  const put = (kind: string, body: any) =>
    server.call('PUT', `/${kind}s/${body.id}`, { token: account.token, body });
  await put('marker', sampleMarker({ name: 'Spring' }));
  const second = driveWeb(await browser.newPage(), server.url);
  for (const device of [app, second]) {
    await device.open('/library', { account });
    await device.tap(/^Markers/);
    await device.see(/^Spring, /);
  }

  await context.setOffline(true);
  await app.tap(/^Spring, /);
  await app.tap('Edit');
  await app.type('Name', 'Dry spring');
  await app.tap('Save');
  await app.see('Marker: Dry spring');
  await openMarkers(app);
  await app.see(/^1 change waiting · Last synced/);
  await app.screenshot('sync-offline');
  await second.see(/^Spring, /);

  await context.setOffline(false);
  await expect(second.byLabel(/^Dry spring, /)).toBeVisible({ timeout: 30_000 });
  await app.see('Up to date');
  await second.page.close();

  await put('route', sampleRoute({ distanceM: 42_000 }));
  await app.see('Route “Ridge” arrived from another device.');
  await app.screenshot('sync-arrived');
  await app.tap('Open');
  await app.see(/^Distance: (1\.00 km|1,000 m)$/);

  await server.setFault({ status: 503 });
  await app.open('/library');
  await app.see('Not synced yet');
  await app.screenshot('sync-retrying');
  await app.expectAccessible();
});

test('a 100,000-point track arrives whole, and a rename sends it back unharmed', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const { token } = account;
  const track = sampleTrack({}, 100_000);
  await server.call('PUT', `/tracks/${track.id}`, { token, body: track });
  const { cursor } = (await server.call('GET', '/changes', { token })).body;
  await app.open(`/line/track/${track.id}`, { account });
  await app.see(/^Distance: 1,000(\.0)? km$/);
  await app.tap('Rename');
  await app.type('Name', 'The long way');
  await app.tap('Save');
  const news = async () =>
    (await server.call('GET', `/changes?since=${cursor}`, { token })).body.changes;
  await expect.poll(async () => (await news()).length).toBe(1);
  const [{ record }] = await news();
  expect(record.name).toBe('The long way');
  expect(JSON.stringify(record.samples) === JSON.stringify(track.samples)).toBe(true);
});

test('a second tab takes over with the library, but not from unsaved work', async ({
  app,
  context,
  server,
}) => {
  await app.open('/edit/marker?lat=45.9&lon=6.87');
  await app.type('Name', 'Cairn');
  const second = driveWeb(await context.newPage(), server.url);
  await second.open('/library');
  await second.see('Outdoor GPS is busy in another tab');
  await second.screenshot('sync-other-tab');
  await second.expectAccessible();

  await app.tap('Save');
  await app.see('Marker: Cairn');
  await second.tap('Try again');
  await second.tap(/^Markers/);
  await second.see(/^Cairn, /);
  await app.see('Outdoor GPS is open in another tab');

  await app.tap('Use it here');
  await app.see('Marker: Cairn');
  await second.see('Outdoor GPS is open in another tab');
  await app.page.close();
  await second.tap('Use it here');
  await second.see(/^Cairn, /);
});

test('a second tab leaves a recording running, and takes a paused one over whole', async ({
  app,
  context,
  server,
}) => {
  const fixes = walk([offset(0, 0), offset(0, 300)], { intervalS: 20 });
  const moveTo = await receiver(app.page);
  await moveTo(fixes[0]);
  await app.page.clock.install();
  await app.open('/record', { account: await server.createAccount({ products: ['premium'] }) });
  await app.see(/^Good GPS/);
  await app.tap('Start');
  await app.see('Pause');
  const second = driveWeb(await context.newPage(), server.url);
  await second.open('/record');
  await second.see('Outdoor GPS is busy in another tab');

  for (const fix of fixes.slice(1)) {
    await app.page.clock.fastForward(20_000);
    await moveTo(fix);
    await app.see(/^Good GPS/);
  }
  await app.tap('Pause');
  await app.see('Resume');
  const distance = await (await app.see(/^Distance: [23]\d\d m$/)).getAttribute('aria-label');
  await second.tap('Try again');
  await app.see('Outdoor GPS is open in another tab');
  await expect(second.page.getByLabel(distance).first()).toBeAttached();
});
