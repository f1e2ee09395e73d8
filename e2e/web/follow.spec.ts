import { randomUUID } from 'node:crypto';
import { lineThrough } from '@/e2e/support/courses';
import { offset } from '@/e2e/support/walks';
import { expect, test } from './rig/webRig';

const coordinates = (east: number, north: number) => {
  const { lat, lon } = offset(east, north);
  return { latitude: lat, longitude: lon, accuracy: 8 };
};

test.use({ permissions: ['geolocation'], geolocation: coordinates(0, 0) });

test('Acceptance check 6: Premium user following a 5 km route, 2 km done → remaining shows ≈3 km; walk 60 m off the line for 3 fixes → the off-track banner and vibration occur', async ({
  app,
  server,
  context,
  page,
}) => {
  const account = await server.createAccount({ products: ['premium'] });
  const now = new Date().toISOString();
  async function put(kind: string, record: object) {
    const body = { id: randomUUID(), createdAt: now, updatedAt: now, ...record };
    const { status } = await server.call('PUT', `/${kind}/${body.id}`, {
      token: account.token,
      body,
    });
    expect(status).toBe(200);
  }
  const points = lineThrough([
    [0, 0, 0],
    [2300, 0, 300],
    [2300, 700, 620],
    [4300, 700, 500],
  ]);
  await put('routes', {
    name: 'Lac Blanc from Les Praz',
    activity: 'hike',
    source: 'drawn',
    points,
    legs: [{ endIndex: points.length - 1, mode: 'trail', grade: 'alpine_hiking' }],
    distanceM: 5000,
    ascentM: 620,
    descentM: 120,
  });
  await put('markers', { name: 'Spring', color: '#007AFF', icon: 'spring', ...offset(2300, 100) });

  await context.addInitScript(() => {
    const vibrations = ((window as any).vibrations = []);
    navigator.vibrate = (pattern) => Array.isArray(pattern) && vibrations.push(pattern) > 0;
  });
  const vibrations = () => page.evaluate(() => (window as any).vibrations.length);
  async function moveTo(east: number, north: number, remaining: string) {
    await context.setGeolocation(coordinates(east, north));
    await app.see(`Remaining: ${remaining}`);
  }

  await app.open('/library', { account });
  await app.tap(/^Lac Blanc/);
  await app.see(/^Alpine terrain \(T4\): /);
  await app.screenshot('follow-detail');
  await app.tap('Follow');
  await app.see('Est. duration');
  await app.see(/^Alpine terrain \(T4\): /);
  await app.see('No offline map for this line.');
  await app.screenshot('follow-start');
  await app.expectAccessible();
  await app.tap('Start');
  await app.see('Next marker, in 2.40 km');

  await context.setOffline(true);
  await moveTo(1990, 0, '3.01 km');
  await moveTo(2000, 0, '3.00 km');
  await app.screenshot('follow-on');
  await moveTo(2010, 60, '2.99 km');
  await moveTo(2020, 60, '2.98 km');
  await app.seeNo('Off track');
  expect(await vibrations()).toBe(0);
  await moveTo(2030, 60, '2.97 km');
  await app.see('Off track');
  await expect.poll(vibrations).toBe(1);
  await app.screenshot('follow-off');
  await app.expectAccessible();

  await context.setOffline(false);
  await moveTo(2040, 0, '2.96 km');
  await app.seeNo('Off track');
  await app.tap('Back');
  await app.tap('Back');
  await app.see('Following: 2.96 km left');
  await app.screenshot('follow-strip');
  await expect(page).not.toHaveURL(/\/(follow|line)\//);
  await page.reload();
  await app.tap('Carry on');
  await app.see('Remaining: 2.96 km');
  await app.tap('Start recording');
  await app.see('Stop recording');
  if (page.viewportSize().width < 900) {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.screenshot('follow-recording');
    await app.tap('Show more');
  }
  await app.see(/^Elevation profile/);
  await app.screenshot('follow-more');

  await moveTo(4250, 700, '50 m');
  await context.setGeolocation(coordinates(4295, 700));
  await app.see('You have arrived');
  await app.screenshot('follow-arrived');
  await app.expectAccessible();
  await app.tap('Done');
  await app.see('Map layers');
  await app.seeNo(/^Following: /);
});
