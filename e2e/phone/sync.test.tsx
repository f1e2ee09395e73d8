import { sampleMarker, sampleRoute } from '@/e2e/support/sampleRecords';
import type { TestAccount } from '@/e2e/support/standInTypes';
import { setAppState } from './fakes/appState';
import { setNetwork } from './fakes/network';
import type { PhoneApp } from './rig/driveApp';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();

const putElsewhere = ({ token }: TestAccount, kind: string, body: any) =>
  rig.server.call('PUT', `/${kind}s/${body.id}`, { token, body });
async function pull({ token }: TestAccount, query = '') {
  const { body } = await rig.server.call('GET', `/changes?${query}`, { token });
  return { cursor: body.cursor, names: body.changes.map(({ record }) => record.name) };
}
const saveMarker = (fields: object) =>
  require('@/services/library/LibraryService').saveRecord('marker', sampleMarker(fields));

async function signIn(app: PhoneApp, { email, password }: TestAccount) {
  await app.type('Email', email);
  await app.type('Password', password);
  await app.tap('Sign in');
}
async function openMarkers(app: PhoneApp) {
  await app.tap('Library');
  await app.tap(/^Markers/);
}

test('Acceptance check 11: Offline, edit a marker name → reconnect → the change appears on a second signed-in device within 30 s', async () => {
  const app = await rig.launchSignedIn([]);
  await putElsewhere(app.account, 'marker', sampleMarker({ name: 'Spring' }));
  const { cursor } = await pull(app.account);
  await openMarkers(app);
  await app.see(/^Spring, /);

  setNetwork('none');
  await app.tap(/^Spring, /);
  await app.tap('Edit');
  await app.type('Name', 'Dry spring');
  await app.tap('Save');
  await app.see('Marker: Dry spring');

  const relaunched = await rig.launch();
  await relaunched.tap('Library');
  await relaunched.see('Offline');
  await relaunched.see(/^1 change waiting · Last synced/);
  expect((await pull(app.account)).names).toEqual(['Spring']);

  const secondDevice = pull(app.account, `since=${cursor}&wait=12`);
  setNetwork('cellular');
  expect((await secondDevice).names).toEqual(['Dry spring']);
  await relaunched.see('Up to date');

  await putElsewhere(app.account, 'marker', sampleMarker({ name: 'Cairn' }));
  await relaunched.tap(/^Markers/);
  await relaunched.see(/^Cairn, /);
});

test('a 5xx is retried, a refusal is explained, a 403 opens the paywall, and a 401 asks to sign in and keeps everything', async () => {
  const app = await rig.launchSignedIn([]);
  await openMarkers(app);
  await app.see('Up to date');

  await rig.server.setFault({ match: 'PUT', status: 503 });
  await saveMarker({ name: 'Hut' });
  await app.see('Not synced yet');
  await rig.server.setFault(null);
  await app.see('Up to date');

  await saveMarker({ name: 'Orbit', ele: 400_000 });
  await app.see(/^“Orbit” could not be synced\./);
  await app.see('1 item not synced');
  await app.tap('Details of the sync problem');
  await app.see(/“Orbit”: ele: It is not a height on Earth\./);
  await app.tap('Close');

  await rig.server.setFault({ match: 'PUT', status: 403 });
  await saveMarker({ name: 'Col' });
  await app.tap('Not now');
  await app.see('Sync needs a plan');

  await rig.server.setFault({ match: 'PUT|POST /changes', status: 401, times: 1 });
  await saveMarker({ name: 'Lake' });
  await app.see('Password');
  await app.tap('Not now');
  await app.see(/^Lake, /);
  await app.see(/^2 changes waiting/);
  await app.tap('Sign in to sync');
  await signIn(app, app.account);
  await app.waitFor(async () =>
    expect((await pull(app.account)).names.sort()).toEqual(['Col', 'Hut', 'Lake']),
  );
});

test('a guest’s work uploads at sign-in, and unsent work waits out another account’s visit', async () => {
  const [ann, bob] = [await rig.server.createAccount(), await rig.server.createAccount()];
  const app = await rig.launch();
  await saveMarker({ name: 'By the guest' });
  await require('@/services/sync/FileUploadService').queueGpxUpload('walk.gpx', '<gpx>é</gpx>');
  async function switchTo(account: TestAccount, { isGuest = false } = {}) {
    await app.tap('Account');
    if (!isGuest) {
      await app.tap('Sign out');
      await app.see('Sign out?');
      await app.tap('Sign out');
    }
    await app.tap('Sign in or create account');
    await signIn(app, account);
    await app.seeNo('Password');
    await openMarkers(app);
  }

  await switchTo(ann, { isGuest: true });
  await app.see('Up to date');
  const { files } = (await rig.server.call('GET', '/files', { token: ann.token })).body;
  expect([(await pull(ann)).names, files]).toMatchObject([
    ['By the guest'],
    [{ name: 'walk.gpx', size: 13 }],
  ]);

  await rig.server.setFault({ match: 'PUT', status: 503 });
  await saveMarker({ name: 'Unsent' });
  await switchTo(bob);
  await rig.server.setFault(null);
  await app.see('Up to date');
  await app.see(/^Nothing saved yet/);
  expect([(await pull(ann)).names, (await pull(bob)).names]).toEqual([['By the guest'], []]);

  await switchTo(ann);
  await app.see(/^Unsent, /);
  await app.see('Up to date');
  expect((await pull(ann)).names).toEqual(['By the guest', 'Unsent']);
});

test('a route planned while the app was in the background is announced on its return, with its true length', async () => {
  const app = await rig.launchSignedIn([]);
  await app.tap('Library');
  await app.see('Up to date');
  setAppState('background');
  await putElsewhere(app.account, 'route', sampleRoute({ distanceM: 42_000 }));
  setAppState('active');
  await app.see('Route “Ridge” arrived from another device.');
  await app.tap('Open');
  await app.see(/^Distance: (1\.00 km|1,000 m)$/);
});
