import { destination } from '@/core/geo/sphere';
import { TRAILHEAD } from '@/e2e/support/walks';
import { importGpx } from './rig/files';
import { layoutFaults, textSizeSetting } from './rig/largeText';
import { receiver } from './rig/receiver';
import { expect, test } from './rig/webRig';

test.use({ viewport: { width: 360, height: 640 }, serviceWorkers: 'block' });
test.skip(({ hasTouch }) => !hasTouch, 'Only phones scale text');

const NAME = 'Two-day tour of the northern valleys, from the car park to the hut by the lakes';
const POINTS = [
  { ...TRAILHEAD, ele: 3100 },
  { ...destination(TRAILHEAD, 0, 24_000), ele: 4650 },
].map(({ lat, lon, ele }) => `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele></trkpt>`);
const GPX = `<gpx><trk><name>${NAME}</name><trkseg>${POINTS.join('')}</trkseg></trk></gpx>`;

test('at twice the text size on a small phone, nothing is cut off or covered', async ({
  app,
  page,
  server,
}) => {
  async function check(control: string | RegExp) {
    await app.see(control);
    await expect.poll(() => layoutFaults(page), { message: String(control) }).toEqual([]);
  }
  const setTextSize = await textSizeSetting(page);
  const moveTo = await receiver(page);
  await moveTo({ ...destination(TRAILHEAD, 90, 200), acc: 5 });
  await app.open('/account', { account: await server.createAccount({ products: ['premium'] }) });
  await setTextSize(2);
  await expect(await app.see('Units and maps')).toHaveCSS('font-size', '34px');
  await app.tap(/^Imperial/);
  await check('Sign out');

  await app.tap('Library');
  await importGpx(app, { 'tour.gpx': GPX });
  await check('Follow');
  await app.tap('Download map along this route');
  await check('Download');
  await app.tap('Back');
  await app.tap('Edit');
  await check('Save route');
  await app.tap('Back');
  await app.tap('Follow');
  await check('Start and record');
  await app.tap('Start and record');
  await check('Stop recording');
  await app.tap('Back');
  await check('Show guidance');

  await app.tap('Back');
  await check('Import GPX');
  await app.tap('Record');
  await check('Pause');
  await app.tap('Stop');
  await check('Discard');
  await app.tap('Discard');
  await check('Discard recording');
});
