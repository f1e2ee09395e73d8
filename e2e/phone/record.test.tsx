import { Platform } from 'react-native';
import { offset, stand, TRAILHEAD, walk, withNoise } from '@/e2e/support/walks';
import type { Fix } from '@/types/geo';
import { setAppState } from './fakes/appState';
import { links } from './fakes/linking';
import { gps } from './fakes/location';
import { notifications } from './fakes/notifications';
import { databaseDisk } from './fakes/sqlite';
import { dataProtection } from './rig/device';
import type { PhoneApp } from './rig/driveApp';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();

const realNow = Date.now;
let skippedMs = 0;
beforeEach(() => {
  skippedMs = 0;
  Date.now = () => realNow() + skippedMs;
});
afterEach(() => void (Date.now = realNow));

/** Lives through the fixes: time passes, and they come in batches, dated `skewMs` off the clock. */
async function travel(fixes: Fix[], batchSize = 100, skewMs = 0) {
  const shiftMs = Date.now() + 1000 - fixes[0].t;
  for (let first = 0; first < fixes.length; first += batchSize) {
    const batch = fixes
      .slice(first, first + batchSize)
      .map((fix) => ({ ...fix, t: fix.t + shiftMs }));
    skippedMs += Math.max(0, batch.at(-1).t - Date.now());
    await gps.deliver(batch.map((fix) => ({ ...fix, t: fix.t + skewMs })));
  }
}
const north = (fromM: number, toM: number) => walk([offset(0, fromM), offset(0, toM)]);

async function start(app: PhoneApp) {
  await app.tap('Record');
  await app.tap('Start');
  await app.see('Pause');
  await app.waitFor(() => expect(gps.device.isTaskRunning).toBe(true));
}

async function savedTrack() {
  const library = require('@/services/library/LibraryService');
  const summaries = await library.listSummaries('track');
  expect(summaries).toHaveLength(1);
  return library.loadRecord('track', summaries[0].id);
}

test('Acceptance check 3: Free user → tap Record → the paywall sheet names "Track recording"', async () => {
  const app = await rig.launchSignedIn([]);
  await app.tap('Record');
  await app.see(/Track recording/);
  await app.tap('Close');
  await app.seeNo(/Track recording/);
  await app.tap('Start');
  await app.see(/Track recording/);
  expect(gps.device.task).toBeNull();
});

test('Acceptance check 4: Premium user → Record 1 km walk → Stop → Save → the track detail shows distance within ±5% of 1 km and an elevation chart', async () => {
  const app = await rig.launchSignedIn();
  await start(app);
  expect(gps.device.task.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
  const fixes = withNoise(walk([offset(0, 0), offset(0, 1000, 120)]), 4);
  await travel(fixes.slice(0, 400));
  await app.see(/^Distance: 4[6-9]\d m$/);
  await app.see(/^Speed: [3-5]\.\d km\/h$/);
  await app.see(/^Good GPS/);
  setAppState('background');
  await travel(fixes.slice(400), 4);
  setAppState('active');
  await app.see(/^Elapsed time: 0:1[34]:\d\d$/);

  await app.tap('Stop');
  await app.type('Name', ' ');
  await app.see('Enter a name.');
  await app.type('Name', 'Up the valley');
  await app.tap('Run');
  await app.tap('Save');
  await app.see(/^Elevation profile/);
  await app.see(/^Distance: (9[5-9]\d m|1\.0[0-5] km)$/);
  const track = await savedTrack();
  expect(track).toMatchObject({ name: 'Up the valley', activity: 'run', state: 'saved' });
  expect(Math.abs(track.ascentM - 120)).toBeLessThan(15);
  expect(gps.device.task).toBeNull();
});

test('heights are above sea level, and a pause, a lost signal and a stopped task are all shown', async () => {
  const app = await rig.launchSignedIn();
  await start(app);
  // The receiver adds the geoid, which is about 50 m here.
  await travel(stand({ ...TRAILHEAD, ele: null }, 5));
  await app.see('Altitude: –');
  await travel(walk([offset(0, 0, 35), offset(0, 300, 35)]));
  await app.see('Altitude: 1,035 m');

  await app.tap('Pause');
  await app.tap('Library');
  await app.see(/^Recording paused, 30\d m/);
  await travel(walk([offset(0, 300, 35), offset(0, 2300, 835)], { speedMps: 5 }));
  await app.tap(/^Recording paused, 30\d m/);
  await app.tap('Resume');
  await app.see('Pause');
  await travel(walk([offset(0, 2300, 835), offset(0, 2500, 835)]));
  await app.see(/^Distance: 50\d m$/);
  await app.see('Ascent: 0 m');

  setAppState('background');
  await gps.loseSignal();
  gps.device.isTaskRunning = false;
  skippedMs += 125_000;
  setAppState('active');
  await app.see(/^No GPS since \d\d:\d\d/);
  await app.waitFor(() => expect(gps.device.isTaskRunning).toBe(true));
  await travel(walk([offset(0, 2650, 835), offset(0, 2700, 835)]));
  await app.seeNo(/^No GPS since/);

  await app.tap('Stop');
  await app.tap('Save');
  await app.see(/^Elevation profile/);
  const track = await savedTrack();
  expect(track.distanceM).toBeCloseTo(700, -1.3);
  expect(track.segmentStarts).toHaveLength(1);
  expect(new Set(track.samples.map(({ ele }) => ele))).toEqual(new Set([null, 1035, 1835]));
});

test('the dot has a height above sea level, and a heading before true north is known', async () => {
  const app = await rig.launch();
  const position = () => require('@/stores/positionStore').usePositionStore.getState();
  await app.waitFor(() => expect(gps.device.process.headingWatchers.size).toBe(1));
  await travel(stand(offset(0, 0, 35), 0));
  gps.turnTo(120, -1);
  expect(position()).toMatchObject({ fix: { ele: expect.closeTo(1035, 1) }, headingDeg: 120 });
  expect(gps.device).toMatchObject({ prompts: 0, task: null });

  // Android adds the declination without bringing the sum back above zero.
  skippedMs += 1000;
  gps.turnTo(5, Platform.OS === 'android' ? -9 : 351);
  expect(position().headingDeg).toBe(351);
});

test('the dot and the compass come back after the system has ended their watches', async () => {
  const app = await rig.launch();
  const position = () => require('@/stores/positionStore').usePositionStore.getState();
  const watching = () => app.waitFor(() => expect(gps.device.process.headingWatchers.size).toBe(1));
  await watching();
  gps.failWatches();
  await watching();
  await travel(stand(offset(0, 0, 35), 0));
  gps.turnTo(120);
  expect(position()).toMatchObject({ fix: { ele: expect.closeTo(1035, 1) }, headingDeg: 120 });
});

test('a launch before the first unlock costs neither the account nor the recording', async () => {
  await start(await rig.launchSignedIn());
  await travel(north(0, 200));
  await rig.kill();

  dataProtection.isLocked = true;
  const app = await rig.launch();
  await app.see('Your data could not be opened');
  dataProtection.isLocked = false;
  await travel(north(200, 400));
  await app.tap('Try again');
  await app.see(/^40\d m in \d+ min is safe/);
  expect(require('@/stores/accountStore').useAccountStore.getState().user.plan).toBe('premium');
});

test.each([
  ['fast', 'before', -3_600_000],
  ['slow', 'before', 3_600_000],
  ['fast', 'after', -3_600_000],
])(
  'a phone whose clock is an hour %s, with its first fix %s Start, records fixes dated by the satellites',
  async (_clock, firstFix, skewMs) => {
    let app = await rig.launchSignedIn();
    await app.waitFor(() => expect(gps.device.process.headingWatchers.size).toBe(1));
    if (firstFix === 'after') await start(app);
    await travel(stand(offset(0, 0), 6), 1, skewMs);
    if (firstFix === 'before') await start(app);
    await travel(north(0, 240), 100, skewMs);
    await rig.launchHeadless();
    await travel(north(240, 480), 4, skewMs);

    app = await rig.launch();
    await app.see(/^48\d m in [78] min is safe/);
  },
);

test.each([
  ['has been put right', 3_600_000, 0],
  ['has gone an hour fast', 0, -3_600_000],
])(
  'a phone whose clock %s records in a pocket, with no fix on the screen first',
  async (_clock, earlierSkewMs, skewMs) => {
    let app = await rig.launchSignedIn();
    await app.waitFor(() => expect(gps.device.process.headingWatchers.size).toBe(1));
    await travel(stand(offset(0, 0), 6), 1, earlierSkewMs);

    app = await rig.launch();
    await start(app);
    setAppState('background');
    await travel(stand(offset(0, 0), 30), 4, skewMs);
    await travel(north(0, 240), 4, skewMs);

    setAppState('active');
    app = await rig.launch();
    await app.see(/^24\d m in [34] min is safe/);
  },
);

test('a recording outlives a kill while recording, while paused and with the save sheet open', async () => {
  let app = await rig.launchSignedIn();
  await start(app);
  await travel(north(0, 200));
  await rig.launchHeadless();
  await travel(north(200, 500), 4);

  app = await rig.launch();
  await app.see(/^50\d m in \d+ min is safe/);
  await app.tap('Resume recording');
  await app.tap('Pause');
  await app.see('Paused');

  app = await rig.launch();
  await app.tap('Resume recording');
  await app.see('Pause');
  await travel(north(500, 600));
  await app.tap('Stop');
  await app.see('Save track');

  app = await rig.launch();
  await app.tap('Finish and save');
  await app.tap('Save');
  await app.see(/^Distance: 60\d m$/);
  await savedTrack();
});

test('resuming a recording after a kill leaves the guidance in front', async () => {
  let app = await rig.launchSignedIn();
  await start(app);
  await travel(north(0, 100));
  const id = crypto.randomUUID();
  await require('@/services/library/LibraryService').saveRecord('route', {
    id,
    name: 'Valley',
    activity: 'hike',
    source: 'drawn',
    points: [offset(0, 0), offset(0, 1000)],
    segmentStarts: [],
    createdAt: new Date().toISOString(),
  });

  app = await rig.launch();
  await app.see('Unfinished recording');
  const { navigationRef, openScreen } = require('@/services/navigation');
  openScreen('Follow', { kind: 'route', id });
  await app.waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Follow'));
  await app.tap('Resume recording');
  await travel(north(100, 200));
  expect(navigationRef.getCurrentRoute().name).toBe('Follow');
});

test('a recording found the next day ends where it was last heard of', async () => {
  let app = await rig.launchSignedIn();
  await start(app);
  await travel(north(0, 360));
  await rig.kill();
  skippedMs += 20 * 3_600_000;

  app = await rig.launch();
  await app.see(/^36\d m in 5 min is safe/);
  await travel(stand(offset(40_000, 0), 30));
  await app.tap('Finish and save');
  await app.tap('Discard');
  await app.tap('Keep');
  await app.see(/^36\d m · 5 min/);
  await app.tap('Discard');
  await app.tap('Discard recording');
  await app.see('Start');
  expect(
    await require('@/services/database/database').database.all('SELECT * FROM recording'),
  ).toEqual([]);
});

test.each([
  ['a quarter of an hour', 0, 0],
  ['a night', 12 * 3_600_000, 1],
])('fixes that the system held back for %s are recorded', async (_wait, offMs, gaps) => {
  await start(await rig.launchSignedIn());
  await travel(north(0, 120));
  await rig.kill();
  const fixes = north(120, 1320);
  const heldBack = fixes.map((fix) => ({ ...fix, t: fix.t - fixes[0].t + Date.now() + 1000 }));
  skippedMs += heldBack.at(-1).t - Date.now() + offMs;
  await rig.launchHeadless();
  // One job after the other, each with its own few fixes.
  await gps.deliver(heldBack.slice(0, 4));
  await gps.deliver(heldBack.slice(4));
  await travel(offMs ? north(9000, 9120) : north(1320, 1440), 4);

  const app = await rig.launch();
  await app.tap('Finish and save');
  await app.tap('Save');
  await app.see(/^Elevation profile/);
  const track = await savedTrack();
  expect(track.distanceM).toBeCloseTo(1440, -1);
  expect(track.segmentStarts).toHaveLength(gaps);
  expect(track.elapsedS).toBeLessThan(1300);
});

test('a clock set back, with the app running or dead, costs neither distance nor time', async () => {
  let app = await rig.launchSignedIn();
  await start(app);
  await travel(north(0, 240));
  skippedMs -= 3_600_000;
  await travel(north(240, 480), 1);
  await app.see(/^Distance: 4[78]\d m$/);
  await (Platform.OS === 'android' ? app.see : app.seeNo)(/^The clock was set back/);
  await rig.launchHeadless();
  await travel(north(480, 600), 4);
  await rig.kill();
  skippedMs -= 86_400_000;
  await rig.launchHeadless();
  await travel(north(600, 720), 4);

  app = await rig.launch();
  await app.tap('Finish and save');
  await app.tap('Save');
  await app.see(/^Elevation profile/);
  const track = await savedTrack();
  expect(track.distanceM).toBeCloseTo(720, -1);
  expect(track.segmentStarts).toEqual([]);
  expect(track.movingTimeS).toBeGreaterThan(590);
  // 600 s of walking, and the real time that the launches take.
  expect(track.elapsedS).toBeLessThan(780);
});

test('a full disk reaches a locked phone as a notification, which goes once there is room', async () => {
  const app = await rig.launchSignedIn();
  await start(app);
  await app.waitFor(() => expect(notifications.permission).toBe('granted'));
  setAppState('background');
  databaseDisk.isFull = true;
  await travel(north(0, 20), 4);
  expect([...notifications.shown.values()]).toMatchObject([
    { title: 'Your recording cannot be stored', interrupts: true },
  ]);
  databaseDisk.isFull = false;
  await travel(north(20, 40), 4);
  expect(notifications.shown.size).toBe(0);
});

test('a full disk, a 401 and an expired plan are shown, and end nothing', async () => {
  const app = await rig.launchSignedIn();
  await start(app);
  databaseDisk.isFull = true;
  await travel(north(0, 300));
  await app.see(/cannot be stored/);
  databaseDisk.isFull = false;
  await travel(north(300, 400));
  await app.seeNo(/cannot be stored/);

  await rig.server.setFault({ match: '/me', status: 401 });
  await expect(require('@/services/api/ApiService').request('/me')).rejects.toThrow();
  require('@/services/navigation').openScreen('Tabs', { screen: 'Record' });
  await app.see(/^Your session has ended/);
  await app.tap('Dismiss');
  const { useAccountStore } = require('@/stores/accountStore');
  useAccountStore.setState(({ user }) => ({
    user: { ...user, planExpiresAt: '2020-01-01T00:00:00Z' },
  }));
  await app.see(/^Your plan has ended/);
  await travel(north(400, 500));

  databaseDisk.isFull = true;
  await app.tap('Stop');
  await app.tap('Save');
  await app.see(/^The track was not saved/);
  databaseDisk.isFull = false;
  await app.tap('Save');
  await app.see(/^Elevation profile/);
  expect((await savedTrack()).distanceM).toBeCloseTo(500, -1);
});

test('each obstacle to location gets its own message, and the prompt is explained first', async () => {
  Object.assign(gps.device, { permission: 'unasked', promptAnswer: 'denied' });
  const app = await rig.launchSignedIn();
  await app.tap('Record');
  await app.tap('Start');
  await app.see(/while the screen is locked or the app is closed/);
  expect(gps.device.prompts).toBe(0);
  await app.tap('Continue');
  await app.see('Location is not allowed');
  await app.tap('Open settings');
  await app.waitFor(() => expect(links.settingsOpened).toBe(1));

  for (const [device, title] of [
    [{ permission: 'approximate' }, 'Precise location is off'],
    [{ permission: 'whileInUse', isSwitchedOn: false }, 'Location is switched off'],
  ] as const) {
    Object.assign(gps.device, device);
    await app.tap('Start');
    await app.see(title);
    await app.tap('Not now');
  }
  expect(gps.device.task).toBeNull();

  Object.assign(gps.device, { isSwitchedOn: true, promptAnswer: 'always' });
  await app.tap('Start');
  await app.see(/only while in use: background recording will stop/);
  await app.tap('Allow always');
  await app.seeNo(/only while in use/);
});

test('"Allow always" opens the settings where the system no longer prompts', async () => {
  Object.assign(gps.device, { permission: 'whileInUse', promptAnswer: 'whileInUse' });
  let app = await rig.launchSignedIn();
  await start(app);
  await app.tap('Allow always');
  await app.waitFor(() => expect(gps.device.prompts).toBe(1));

  app = await rig.launch();
  await app.tap('Resume recording');
  expect(links.settingsOpened).toBe(0);
  await app.tap('Allow always');
  await app.waitFor(() => expect(links.settingsOpened).toBe(1));
});
