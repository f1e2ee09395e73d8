import {
  mailedLink,
  newEmail,
  putMarker,
  userOnServer,
  YEAR_AND_A_DAY_MS,
} from '@/e2e/support/accountSteps';
import { spawnStandIn } from '@/e2e/support/standInProcess';
import { driveWeb, type WebApp } from './rig/driveWeb';
import { expect, test } from './rig/webRig';

const PASSWORD = 'col du Tricot 2120';

async function openMarkers(app: WebApp) {
  await app.tap('Library');
  await app.tap(/^Markers/);
}

async function inspect(app: WebApp, name: string) {
  await app.screenshot(`account-${name}`);
  await app.expectAccessible();
}

test('a guest stopped by the paywall signs up, upgrades and carries on, then buys the add-on', async ({
  app,
  page,
}) => {
  await app.open('/account');
  await app.see('You are a guest');
  await inspect(app, 'guest');
  await app.tap('Record');
  await app.see('Needs Premium or Duo');
  await inspect(app, 'paywall');
  await app.tap('Upgrade');
  await app.tap('Duo');
  await inspect(app, 'upgrade');
  await app.tap('Continue');
  await app.tap('New account');
  await app.type('Email', 'not an address');
  await app.tap('Create account');
  await app.see('Enter an address such as name@example.com.');
  await inspect(app, 'sign-up');
  await app.type('Email', newEmail());
  await app.type('Password', PASSWORD);
  await page.keyboard.press('Enter');
  await app.see('Checkout');
  await inspect(app, 'checkout');
  await app.tap('Confirm purchase');
  await app.see('Duo is active.');
  await expect(page).toHaveURL(/\/record$/);
  await app.seeNo('Needs Premium or Duo');

  await app.tap('Account');
  await app.tap('Plans and add-on');
  await app.tap('French maps add-on');
  await app.tap('Continue');
  await app.tap('Confirm purchase');
  await app.see('French maps add-on is active.');
  await expect(page).toHaveURL(/\/account$/);
  await page.reload();
  await expect(page.getByText(/^Active until/)).toHaveCount(2);
  await inspect(app, 'duo');
});

test('a mailed link signs in from a second tab, and leaves no code in the address', async ({
  app,
  context,
  server,
}) => {
  const email = newEmail();
  await app.open('/sign-in');
  await app.type('Email', email);
  await app.tap('Email me a sign-in link');
  await app.see('Check your mail');
  await inspect(app, 'link-sent');

  const tab = driveWeb(await context.newPage(), server.url);
  await tab.page.goto((await server.linkFor(email)).webUrl);
  await tab.see(new RegExp(`^Signed in as ${email}`));
  await expect(tab.page).toHaveURL(`${server.url}/`);
  await tab.tap('Set password');
  await tab.type('New password', PASSWORD);
  await inspect(tab, 'password');
  await tab.tap('Save password');
  await tab.see('Password saved.');

  await tab.tap('Sign out');
  await tab.see('Sign out?');
  await tab.tap('Sign out');
  await tab.tap('Sign in or create account');
  await tab.type('Email', email);
  await tab.type('Password', PASSWORD);
  await tab.tap('Sign in');
  await expect(tab.page).toHaveURL(`${server.url}/`);
});

test('a Duo owner invites a partner, sees them join and removes them', async ({
  app,
  page,
  server,
}) => {
  const email = newEmail();
  await app.open('/account', { account: await server.createAccount({ products: ['duo'] }) });
  await app.type('Partner’s email', email);
  await app.tap('Send invitation');
  await app.see(/^Invited\./);

  const { code } = await mailedLink(server, email);
  const partner = (await server.call('POST', '/auth/magic-link', { body: { code } })).body;
  expect(partner.user.plan).toBe('duo');
  await page.reload();
  await app.see('Shares your plan');
  await app.tap('Remove partner');
  await app.tap('Remove');
  await app.see('Send invitation');
  expect((await userOnServer(server, partner)).plan).toBe('free');
});

test('a plan expires offline, and what was saved stays', async ({ app, page, context, server }) => {
  const account = await server.createAccount({ products: ['premium'] });
  await putMarker(server, account, 'Spring');
  await app.open('/', { account });
  await openMarkers(app);
  await app.see(/^Spring, /);
  await context.setOffline(true);
  await page.clock.setSystemTime(Date.parse(account.user.planExpiresAt) - 3600_000);
  await app.tap('Record');
  await app.see(/^Your plan ends on/);
  await inspect(app, 'plan-ending');
  await page.clock.setSystemTime(Date.now() + YEAR_AND_A_DAY_MS);

  await app.tap('Record');
  await app.see(/^Premium ended on/);
  await app.tap('Upgrade');
  await app.see(/^Prices could not be loaded/);
  await inspect(app, 'upgrade-offline');
  await app.tap('Back');
  await openMarkers(app);
  await app.see(/^Spring, /);
});

test('a 401 leads to sign-in and keeps local data; deleting the account erases it', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await putMarker(server, account, 'Spring');
  await app.open('/', { account });
  await openMarkers(app);
  await app.see(/^Spring, /);

  await app.page.goto('about:blank');
  await server.call('POST', '/auth/signout', { token: account.token });
  await app.open('/library');
  await app.see(/^Your session has ended\. Sign in to sync/);
  await app.tap('Not now');
  await openMarkers(app);
  await app.see(/^Spring, /);
  await app.tap('Sign in to sync');
  await app.type('Password', account.password);
  await app.tap('Sign in');

  await app.tap('Account');
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.see('You are a guest');
  await openMarkers(app);
  await app.see(/^Nothing saved yet/);
  expect((await server.call('POST', '/auth/signin', { body: account })).status).toBe(401);
});

test('a server without billing says that purchases are unavailable', async ({ app, page }) => {
  const server = await spawnStandIn({ LOCAL_BILLING: '0' });
  try {
    await page.goto(`${server.url}/upgrade`);
    await app.see(/^Purchases are unavailable on this server/);
    await app.seeNo('Continue');
  } finally {
    await server.stop();
  }
});
