import { doMainJob, DOWNLOADABLE_EVERYWHERE, ROUTE_FILES } from '@/e2e/support/mainJob';
import { willPick } from './fakes/documentPicker';
import { gps } from './fakes/location';
import { setNetwork } from './fakes/network';
import { drawnAt } from './fakes/urlTile';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone({ layers: DOWNLOADABLE_EVERYWHERE });

for (const { title, isPresent, read } of ROUTE_FILES) {
  (isPresent ? test : test.skip)(`the main job, on ${title}`, async () => {
    let app = await rig.launch();
    await doMainJob(
      {
        app,
        async importFile(content) {
          willPick('hike.gpx', content);
          await app.tap('Import GPX');
        },
        goOffline: async () => setNetwork('none'),
        async walk(fixes) {
          await app.waitFor(() => expect(gps.device.isTaskRunning).toBe(true));
          const shiftMs = Date.now() - fixes[0].t;
          for (const fix of fixes) await gps.deliver([{ ...fix, t: fix.t + shiftMs }]);
          await app.waitFor(async () => {
            const zoom = Math.round((await app.map.camera()).zoom);
            expect(drawnAt(await app.byTestId('map'), fixes.at(-1), zoom)).toEqual([
              'grid',
              `osm ${zoom}`,
            ]);
          });
        },
        restart: async () => (app = await rig.launch()),
      },
      read(),
    );
  });
}
