import {
  mailedLink,
  newEmail,
  putMarker,
  userOnServer,
  YEAR_AND_A_DAY_MS,
} from '@/e2e/support/accountSteps';
import { sampleRoute } from '@/e2e/support/sampleRecords';
import { setAppState } from './fakes/appState';
import { storage } from './fakes/asyncStorage';
import { openLink } from './fakes/linking';
import { setNetwork } from './fakes/network';
import { keychain } from './fakes/secureStore';
import type { PhoneApp } from './rig/driveApp';
import { setUpPhone } from './rig/phoneRig';

const rig = setUpPhone();
const PASSWORD = 'col du Tricot 2120';
afterEach(() => jest.restoreAllMocks());

const savedSession = () => JSON.parse(keychain.items.get('session'));

async function openMarkers(app: PhoneApp) {
  await app.tap('Library');
  await app.tap(/^Markers/);
}

test('a guest stopped by the paywall signs up, upgrades and carries on; a failed or cancelled purchase changes nothing', async () => {
  const app = await rig.launch();
  await app.tap('Account');
  await app.tap('Imperial (mi, ft)');
  await app.tap('Record');
  await app.see('Track recording');
  await app.tap('Upgrade');
  await app.tap('Continue');
  await app.tap('New account');
  await app.type('Email', newEmail());
  await app.type('Password', 'short');
  await app.tap('Create account');
  await app.see('Use at least 8 characters.');
  await app.type('Password', PASSWORD);
  await app.tap('Create account');

  await rig.server.setFault({ match: 'subscriptions', status: 503, times: 1 });
  await app.tap('Confirm purchase');
  await app.see(/^The purchase was not confirmed/);
  await app.tap('Cancel');
  expect((await userOnServer(rig.server, savedSession())).plan).toBe('free');

  await app.tap('Continue');
  await app.tap('Confirm purchase');
  await app.see('Premium is active.');
  await app.see(/^Start/);
  await app.seeNo('Needs Premium or Duo');
  expect(await userOnServer(rig.server, savedSession())).toMatchObject({
    plan: 'premium',
    units: 'imperial',
  });
  expect([...storage.items.values()].join()).not.toContain(savedSession().token);
});

test('a link signs in and replaces a forgotten password; a stranger’s link is questioned', async () => {
  const account = await rig.server.createAccount();
  const strangers = await mailedLink(rig.server, newEmail());
  const app = await rig.launch({ url: strangers.appUrl });
  await app.see('Sign in with this link?');
  await app.tap('Cancel');
  expect(keychain.items.size).toBe(0);

  await app.tap('Account');
  await app.tap('Sign in or create account');
  await app.type('Email', account.email);
  await app.tap('Email me a sign-in link');
  await app.see('Check your mail');
  openLink('outdoorgps://sign-in#code=mistyped');
  await app.see(/^This link has expired/);
  await app.tap('OK');
  openLink((await rig.server.linkFor(account.email)).appUrl);
  await app.tap('Set password');
  await app.type('New password', PASSWORD);
  await app.tap('Save password');
  await app.see('Password saved.');
  const body = { email: account.email, password: PASSWORD };
  expect((await rig.server.call('POST', '/auth/signin', { body })).status).toBe(200);
});

test('a Duo partner joins by confirming their address, and is free again once removed', async () => {
  const partner = await rig.server.createAccount();
  const owner = await rig.launchSignedIn(['duo']);
  await owner.tap('Account');
  await owner.type('Partner’s email', partner.email);
  await owner.tap('Send invitation');
  await owner.see(/^Invited\./);
  await rig.kill();

  rig.remember(partner);
  const app = await rig.launch();
  await app.tap('Account');
  await app.see(/^You are invited to a Duo plan/);
  await app.tap('Send link');
  await app.see('Check your mail');
  await app.type('Or paste the link here', (await rig.server.linkFor(partner.email)).webUrl);
  await app.tap('Use link');
  await app.see(new RegExp(`shared by ${owner.account.email}`));
  await app.see('Change password');

  await rig.server.call('DELETE', '/me/duo-partner', { token: owner.account.token });
  setAppState('background');
  setAppState('active');
  await app.see('Free plan');
});

test('a plan holds offline until it expires there, and what was saved stays', async () => {
  const app = await rig.launchSignedIn();
  await putMarker(rig.server, app.account, 'Spring');
  await openMarkers(app);
  await app.see(/^Spring, /);
  setNetwork('none');
  await app.tap('Account');
  await app.see('Premium plan');
  await app.tap('Imperial (mi, ft)');

  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + YEAR_AND_A_DAY_MS);
  const later = await rig.launch();
  await openMarkers(later);
  await later.see(/^Spring, /);
  await later.tap('Record');
  await later.see(/^Premium ended on/);

  setNetwork('wifi');
  await later.waitFor(async () =>
    expect((await userOnServer(rig.server, app.account)).units).toBe('imperial'),
  );
});

test('a 401 leads to sign-in and keeps local data; deleting the account erases it', async () => {
  const app = await rig.launchSignedIn();
  const { account } = app;
  await putMarker(rig.server, account, 'Spring');
  await openMarkers(app);
  await app.see(/^Spring, /);

  await rig.server.call('POST', '/auth/signout', { token: account.token });
  await app.tap('Account');
  await app.see(/^Your session has ended\. Sign in to sync/);
  await app.tap('Not now');
  await openMarkers(app);
  await app.see(/^Spring, /);

  await app.tap('Sign in to sync');
  await app.type('Password', 'not the password');
  await app.tap('Sign in');
  await app.see('The email or the password is wrong.');
  await app.type('Password', account.password);
  await app.tap('Sign in');
  await app.see(/^Spring, /);

  await app.tap('Account');
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.see('Your account is deleted.');
  await app.see('You are a guest');
  expect(keychain.items.size).toBe(0);
  expect((await rig.server.call('POST', '/auth/signin', { body: account })).status).toBe(401);
  const { database } = require('@/services/database/database');
  for (const { name } of await database.all(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    expect(JSON.stringify(await database.all(`SELECT * FROM ${name}`))).not.toContain('Spring');
  }
});

test('a recording or a followed line is not left behind for the next account', async () => {
  const app = await rig.launchSignedIn();
  const route = sampleRoute();
  await rig.server.call('PUT', `/routes/${route.id}`, { token: app.account.token, body: route });
  await app.tap('Library');
  await app.tap(/^Ridge/);
  await app.tap('Follow');
  await app.tap('Start');
  await app.see('Waiting for GPS');
  require('@/services/navigation').openScreen('Tabs', { screen: 'Account' });
  await app.tap('Delete account');
  await app.see('Stop following first');
  await app.tap('Cancel');

  await app.tap('Record');
  await app.tap('Start');
  await app.see('Pause');
  await app.tap('Account');
  await app.tap('Sign out');
  await app.see('Save or discard your recording first');
  await app.tap('Show it');
  await app.see('Pause');
  expect(savedSession().userId).toBe(app.account.user.id);
});

test('a keychain that cannot be read yet signs nobody out', async () => {
  const account = await rig.server.createAccount();
  rig.remember(account);
  keychain.isLocked = true;
  const app = await rig.launch();
  await putMarker(rig.server, account, 'Spring');
  keychain.isLocked = false;
  setAppState('background');
  setAppState('active');
  await openMarkers(app);
  await app.see(/^Spring, /);
});
