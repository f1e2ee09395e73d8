import {
  doMainJob,
  DOWNLOADABLE_EVERYWHERE,
  FIX_INTERVAL_S,
  ROUTE_FILES,
} from '@/e2e/support/mainJob';
import { receiver } from './rig/receiver';
import { test } from './rig/webRig';

test.use({ layerOverrides: DOWNLOADABLE_EVERYWHERE });

for (const { title, isPresent, read } of ROUTE_FILES) {
  test(`the main job, on ${title}`, async ({ app, page, context }) => {
    test.skip(!isPresent, 'REAL_DATA_DIR is not set');
    const moveTo = await receiver(page);
    await page.clock.install();
    await app.open();
    await doMainJob(
      {
        app,
        async importFile(buffer) {
          const chooser = page.waitForEvent('filechooser');
          await app.tap('Import GPX');
          await (
            await chooser
          ).setFiles({ name: 'hike.gpx', mimeType: 'application/gpx+xml', buffer });
        },
        async goOffline() {
          await app.keptForOffline();
          await context.setOffline(true);
        },
        async walk(fixes) {
          await page.evaluate(() => {
            navigator.geolocation.watchPosition(
              ({ coords }) => ((window as any).latestLat = coords.latitude),
            );
          });
          for (const fix of fixes) {
            await moveTo(fix);
            await page.waitForFunction((lat) => (window as any).latestLat === lat, fix.lat);
            await page.clock.fastForward(FIX_INTERVAL_S * 1000);
          }
          await app.screenshot('main-job');
        },
        async restart() {
          await app.open();
          return app;
        },
      },
      read(),
    );
  });
}
