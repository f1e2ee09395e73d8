import { randomUUID } from 'node:crypto';
import { andBack, lineThrough } from '@/e2e/support/courses';
import { offset, walk } from '@/e2e/support/walks';
import { setAppState } from './fakes/appState';
import { haptics } from './fakes/haptics';
import { wakeLocks } from './fakes/keepAwake';
import { gps } from './fakes/location';
import { setNetwork } from './fakes/network';
import { letTimePass, notifications } from './fakes/notifications';
import { databaseDisk } from './fakes/sqlite';
import { motor } from './fakes/vibration';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const shown = () => [...notifications.shown.values()];

let clockMs: number;
beforeEach(() => (clockMs = 0));

/** Walks through the corners, in metres east and north of the trailhead, with a fix every 10 m. */
async function go(...corners: [number, number][]) {
  const startMs = Math.max(clockMs, Date.now()) + 8000;
  const fixes = walk(
    corners.map(([east, north]) => offset(east, north)),
    { speedMps: 1.25, intervalS: 8, startMs },
  );
  clockMs = fixes.at(-1).t;
  await gps.deliver(fixes);
}

async function openRoute(points, markers = []) {
  const app = await rig.launchSignedIn();
  const { saveRecord } = require('@/services/library/LibraryService');
  const made = () => ({ id: randomUUID(), createdAt: new Date().toISOString() });
  const route = {
    ...made(),
    name: 'Lac Blanc',
    activity: 'hike',
    source: 'drawn',
    points,
    segmentStarts: [],
  };
  await saveRecord('route', { ...route, distanceM: 0, ascentM: 0, descentM: 0 });
  for (const marker of markers)
    await saveRecord('marker', { ...made(), color: '#007AFF', icon: 'spring', ...marker });
  await app.tap('Library');
  await app.tap(/^Lac Blanc/);
  await app.tap('Follow');
  return app;
}

test('Acceptance check 6: Premium user following a 5 km route, 2 km done → remaining shows ≈3 km; walk 60 m off the line for 3 fixes → the off-track banner and vibration occur', async () => {
  const app = await openRoute(
    lineThrough([
      [0, 0, 0],
      [5000, 0, 500],
    ]),
    [{ name: 'Spring', ...offset(2400, 10) }],
  );
  await app.see('No offline map for this line.');
  setNetwork('none');
  await app.tap('Start');
  await app.see('Waiting for GPS');
  await app.waitFor(() => expect(gps.device.isTaskRunning && wakeLocks.tags.size).toBe(1));

  await go([0, 0], [2000, 0]);
  await app.see('Remaining: 3.00 km');
  await app.see('Ascent left: 300 m');
  await app.see('Next marker, in 400 m');
  await app.see(/^ETA: .*\d\d:\d\d, .*\d\d:\d\d with climbs$/);

  await go([2000, 60]);
  await go([2001, 60]);
  await app.seeNo('Off track');
  expect(motor.patterns).toEqual([]);
  await go([2002, 60]);
  await app.see('Off track');
  await app.see('The line is 60 m to the S');
  expect(motor.patterns).toHaveLength(1);
  expect(haptics.played).toContain('warning');
  expect(shown()).toEqual([]);

  await go([2002, 60], [2002, 0], [2500, 0], [2350, 0]);
  await app.seeNo('Off track');
  await app.tap('Reverse');
  await app.see('Remaining: 2.35 km');

  await app.tap('Exit');
  await app.waitFor(() => expect([gps.device.task, wakeLocks.tags.size]).toEqual([null, 0]));
  expect(notifications.waiting.size).toBe(0);
  await app.tap('Undo');
  await app.see('Remaining: 2.35 km');
});

test('with the screen locked and the app killed, it warns, keeps its leg, and finishes after the plan has ended', async () => {
  let app = await openRoute(
    lineThrough(
      andBack([
        [0, 0],
        [1000, 0],
      ]),
    ),
  );
  await app.tap('Start');
  await app.waitFor(() => expect(notifications.permission).toBe('granted'));
  setAppState('background');
  await go([0, 0], [1000, 0], [700, 0]);

  letTimePass(59);
  expect(shown()).toEqual([]);
  letTimePass(16);
  expect(shown()).toMatchObject([{ title: 'Guidance has lost your position', interrupts: true }]);

  await rig.launchHeadless();
  await go([700, 0], [700, 60]);
  expect(shown()).toEqual([]);
  await rig.launchHeadless();
  haptics.hasEngine = false;
  const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await go([700, 70], [700, 80]);
  warning.mockRestore();
  expect(shown()).toMatchObject([
    { title: 'Off track', body: 'The line is 80 m to the S.', interrupts: true },
  ]);
  expect(motor.patterns).toHaveLength(1);
  haptics.hasEngine = true;
  await go([700, 80], [700, 0]);
  expect(shown()).toEqual([]);

  setNetwork('none');
  rig.remember({
    ...app.account,
    user: { ...app.account.user, planExpiresAt: '2020-01-01T00:00:00.000Z' },
  });
  const relaunched = await rig.launch();
  await relaunched.see('Your place on “Lac Blanc” was kept.');
  await relaunched.tap('Carry on');
  await relaunched.see('Remaining: 700 m');

  databaseDisk.isFull = true;
  await go([700, 0], [400, 0]);
  await relaunched.see('Remaining: 400 m');
  await relaunched.see(/your place is not being saved/);
  databaseDisk.isFull = false;
  await go([400, 0], [0, 0]);
  await relaunched.see('You have arrived');
  expect([gps.device.task, notifications.waiting.size]).toEqual([null, 0]);
  await relaunched.tap('Done');
  await relaunched.seeNo('You have arrived');
});

test('a recording starts with the Follow and stops from it, and silence is shown', async () => {
  notifications.promptAnswer = 'denied';
  const app = await openRoute(
    lineThrough([
      [0, 0],
      [3000, 0],
    ]),
  );
  await app.tap('Reversed');
  await app.tap('Start and record');
  await app.see('Stop recording');
  await app.see(/^Notifications are off/);
  await go([3000, 200]);
  await app.see('Head to the line');
  await go([3000, 200], [3000, 0], [2500, 0]);
  await app.see('Remaining: 2.50 km');
  await gps.deliver([{ ...offset(2500, 70), acc: 45, t: (clockMs += 1000) }]);
  await app.see('Weak signal: within 45 m.');

  require('@/services/position/gpsClock').advanceGpsClock(clockMs - Date.now() + 120_000);
  await app.see('No GPS: your position is 2 min old.');
  await app.see('Your last known position');

  await app.tap('Stop recording');
  await app.see('Discard');
  expect(gps.device.isTaskRunning).toBe(true);
  await app.tap('Show guidance');
  await app.see('Remaining: 2.50 km');
});

test.each([
  ['Start and record', 'goes on for the recording', true],
  ['Start', 'stops', false],
])('after %s and a kill, the GPS %s on arrival', async (button, _, isRunning) => {
  const app = await openRoute(
    lineThrough([
      [0, 0],
      [500, 0],
    ]),
  );
  await app.tap(button);
  await app.see(isRunning ? 'Stop recording' : 'Waiting for GPS');
  await app.waitFor(() => expect(notifications.permission).toBe('granted'));
  setAppState('background');
  await go([0, 0], [200, 0]);

  await rig.launchHeadless();
  await go([200, 0], [500, 0]);
  expect(shown()).toMatchObject([{ title: 'You have arrived' }]);
  expect(gps.device.isTaskRunning).toBe(isRunning);
});
