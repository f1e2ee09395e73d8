import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { canUse } from '@/core/plans/access';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { ENGINES } from '@/e2e/support/testDatabase';
import { recordPurchase } from '@/server/billing/subscriptions';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const password = 'col du Tricot 2120';
const newEmail = () => `${randomUUID()}@example.com`;

describe.each(ENGINES)('on %s', (engine) => {
  let server: StandIn;
  beforeAll(async () => void (server = await startStandIn({}, engine)));
  afterAll(() => server.stop());

  const post = (path, body, token?) => server.call('POST', path, { body, token });
  const getMe = (token) => server.call('GET', '/me', { token });
  const userOf = async ({ token }) => (await getMe(token)).body.user;
  const patchMe = (token, body) => server.call('PATCH', '/me', { token, body });
  const buy = ({ token }, receipt) =>
    post('/subscriptions/verify', { provider: 'local', receipt }, token);
  const invite = ({ token }, email) =>
    server.call('PUT', '/me/duo-partner', { token, body: { email } });
  const isPaid = async (account) =>
    canUse(await userOf(account), 'record', server.context.now().getTime());

  async function codeFor(email: string) {
    expect((await post('/auth/magic-link', { email })).status).toBe(202);
    return (await server.linkFor(email)).code;
  }
  const signInByLink = async (email: string, token?: string) =>
    (await post('/auth/magic-link', { code: await codeFor(email) }, token)).body;

  describe('passwords', () => {
    test('a user signs up, signs in on a second device, and signs out of one', async () => {
      const email = newEmail();
      const first = await post('/auth/signup', { email: ` ${email.toUpperCase()} `, password });
      expect(first.body).toMatchObject({
        isNewAccount: true,
        user: { email, plan: 'free', planExpiresAt: null, frenchAddon: false, units: 'metric' },
      });
      const second = await post('/auth/signin', { email, password });
      expect(second.body).toMatchObject({ isNewAccount: false, user: first.body.user });

      expect((await post('/auth/signout', undefined, first.body.token)).status).toBe(204);
      expect((await getMe(first.body.token)).status).toBe(401);
      expect((await getMe(second.body.token)).status).toBe(200);
    });

    test('of two sign-ups with one address at once, one wins', async () => {
      const body = { email: newEmail(), password };
      const replies = await Promise.all([post('/auth/signup', body), post('/auth/signup', body)]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('a wrong password and an unknown address get the same answer', async () => {
      const { email } = await server.createAccount();
      const wrong = await post('/auth/signin', { email, password });
      const unknown = await post('/auth/signin', { email: newEmail(), password });
      expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
    });

    test('accents match however the keyboard composed them', async () => {
      const email = newEmail();
      await post('/auth/signup', { email, password: 'arête du Goûter'.normalize('NFC') });
      const reply = await post('/auth/signin', {
        email,
        password: 'arête du Goûter'.normalize('NFD'),
      });
      expect(reply.status).toBe(200);
    });

    test.each([
      [{}],
      [null],
      [{ email: 'no-at-sign', password }],
      [{ email: 'ada@example', password }],
      [{ email: 'a@example.com, b@example.com', password }],
      [{ email: 'a@example.com\r\nBcc: b@example.com', password }],
      [{ email: 'a\u0000@example.com', password }],
      [{ email: `${'a'.repeat(250)}@example.com`, password }],
      [{ email: 'a@example.com', password: 'short' }],
      [{ email: 'a@example.com', password: 'x'.repeat(257) }],
      [{ email: ['a@example.com'], password }],
    ])('invalid sign-up %# is refused', async (body) => {
      expect(await post('/auth/signup', body)).toMatchObject({
        status: 400,
        body: { error: { code: 'invalid_input' } },
      });
    });

    test.each(['r&d@example.com', 'olga@xn--e1afmkfd.xn--p1ai'])(
      '%s is an address',
      async (email) => {
        expect((await post('/auth/signup', { email, password })).body.user.email).toBe(email);
      },
    );

    test('guesses are limited, even made at once, and the limit lifts', async () => {
      const account = await server.createAccount();
      const guesses = await Promise.all(
        Array.from({ length: 13 }, () => post('/auth/signin', { email: account.email, password })),
      );
      expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
      const limited = await post('/auth/signin', account);
      expect(limited.status).toBe(429);
      expect(Number(limited.headers['retry-after'])).toBeGreaterThan(0);
      expect((await signInByLink(account.email, account.token)).user.id).toBe(account.user.id);

      await server.advanceClock(15 * MINUTE_MS);
      expect((await post('/auth/signin', account)).status).toBe(200);
    });

    test('a change needs the current password and signs other devices out', async () => {
      const account = await server.createAccount();
      const other = (await post('/auth/signin', account)).body;
      for (const currentPassword of [undefined, 'not the one']) {
        const refused = await patchMe(account.token, {
          password,
          currentPassword,
          units: 'imperial',
        });
        expect(refused.body.error.code).toBe('wrong_password');
      }
      const changed = await patchMe(account.token, { password, currentPassword: account.password });
      expect(changed.body.user.units).toBe('metric');
      expect((await getMe(other.token)).status).toBe(401);
      expect((await post('/auth/signin', account)).status).toBe(401);
      expect((await post('/auth/signin', { ...account, password })).status).toBe(200);
    });

    test('no password, token or code is stored as it was sent', async () => {
      const email = newEmail();
      const { token } = (await post('/auth/signup', { email, password })).body;
      const code = await codeFor(email);
      const { rows } = await sql`
        select users::text as row from users
        union all select sessions::text from sessions
        union all select sign_in_links::text from sign_in_links`.execute(server.context.db);
      const stored = JSON.stringify(rows);
      expect(stored).toContain('scrypt$32768$8$3$');
      for (const secret of [password, token, code]) expect(stored).not.toContain(secret);
    });
  });

  describe('sign-in links', () => {
    test('a link creates the account, and works once even when opened twice at once', async () => {
      const email = newEmail();
      const code = await codeFor(email);
      expect(await server.linkFor(email)).toMatchObject({
        webUrl: `${server.url}/sign-in#code=${code}`,
        appUrl: `outdoorgps://sign-in#code=${code}`,
      });
      const replies = await Promise.all([1, 2].map(() => post('/auth/magic-link', { code })));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
      expect(replies.find(({ status }) => status === 200).body).toMatchObject({
        isNewAccount: true,
        user: { email, isEmailProved: true, hasPassword: false },
      });
    });

    test('a link lasts 15 minutes', async () => {
      const [early, late] = [await codeFor(newEmail()), await codeFor(newEmail())];
      await server.advanceClock(13 * MINUTE_MS);
      expect((await post('/auth/magic-link', { code: early })).status).toBe(200);
      await server.advanceClock(2 * MINUTE_MS);
      expect((await post('/auth/magic-link', { code: late })).body.error.code).toBe('link_invalid');
    });

    test('a mailbox gets five links in a quarter of an hour', async () => {
      const email = newEmail();
      for (let sent = 0; sent < 5; sent++) await codeFor(email);
      expect((await post('/auth/magic-link', { email })).status).toBe(429);
      expect(await server.mailsTo(email)).toHaveLength(5);
    });

    test('a link replaces a forgotten password, but only while it is fresh', async () => {
      const account = await server.createAccount();
      const { token } = await signInByLink(account.email, account.token);
      expect((await patchMe(token, { password })).status).toBe(200);
      expect((await post('/auth/signin', { ...account, password })).status).toBe(200);
      await server.advanceClock(15 * MINUTE_MS);
      expect((await patchMe(token, { password: 'another one' })).status).toBe(400);
    });

    test('whoever registered the address keeps nothing once its owner proves it', async () => {
      const squatter = await server.createAccount({ products: ['duo'] });
      const accomplice = await signInByLink(newEmail());
      await invite(squatter, accomplice.user.email);

      const owner = await signInByLink(squatter.email);
      expect(owner.user).toMatchObject({
        hasPassword: false,
        isEmailProved: true,
        duoPartner: null,
      });
      expect((await getMe(squatter.token)).status).toBe(401);
      expect((await post('/auth/signin', squatter)).status).toBe(401);
      expect(await isPaid(accomplice)).toBe(false);
    });

    test('proving an address while signed in keeps the password, as do later links', async () => {
      const account = await server.createAccount();
      await signInByLink(account.email, account.token);
      expect((await signInByLink(account.email)).user.hasPassword).toBe(true);
      expect((await getMe(account.token)).status).toBe(200);
    });
  });

  describe('purchases', () => {
    test('a plan and the add-on each last a year, however often the receipt is sent', async () => {
      const account = await server.createAccount();
      await buy(account, 'premium');
      const { user } = (await buy(account, 'premium')).body;
      const days = (Date.parse(user.planExpiresAt) - server.context.now().getTime()) / DAY_MS;
      expect([365, 366]).toContain(Math.round(days));
      expect(user).toMatchObject({ plan: 'premium', frenchAddon: false });

      await server.advanceClock(100 * DAY_MS);
      await buy(account, 'frenchAddon');
      await server.advanceClock(267 * DAY_MS);
      expect(await isPaid(account)).toBe(false);
      expect((await userOf(account)).frenchAddon).toBe(true);
      await server.advanceClock(100 * DAY_MS);
      expect((await userOf(account)).frenchAddon).toBe(false);
    });

    test('a refused receipt changes nothing, nor can a user grant themselves a plan', async () => {
      const account = await server.createAccount();
      expect((await buy(account, 'gold')).body.error.code).toBe('receipt_refused');
      const foreign = { provider: 'constructor', receipt: 'premium' };
      expect((await post('/subscriptions/verify', foreign, account.token)).status).toBe(400);
      await patchMe(account.token, { plan: 'duo', frenchAddon: true, isEmailProved: true });
      expect(await userOf(account)).toEqual(account.user);
      expect((await buy({ token: undefined }, 'premium')).status).toBe(401);
    });

    test('a store’s subscription serves one account, and an old one does not shorten a newer', async () => {
      const [buyer, other] = [await server.createAccount(), await server.createAccount()];
      const { db, now } = server.context;
      const record = ({ user }, externalId, product, days) =>
        recordPurchase(db, user.id, 'store', {
          product,
          externalId,
          status: 'active',
          periodEnd: new Date(now().getTime() + days * DAY_MS),
        });
      await record(buyer, 'new', 'duo', 300);
      await record(buyer, 'old', 'premium', -5);
      expect((await userOf(buyer)).plan).toBe('duo');
      await expect(record(other, 'new', 'duo', 300)).rejects.toMatchObject({
        code: 'receipt_taken',
      });
      await record(buyer, 'new', 'duo', -1);
      expect(await isPaid(buyer)).toBe(false);
    });
  });

  describe('Duo', () => {
    async function couple() {
      const owner = await server.createAccount({ products: ['duo', 'frenchAddon'] });
      const partner = await signInByLink(newEmail());
      await invite(owner, partner.user.email);
      expect(await isPaid(partner)).toBe(true);
      return { owner, partner };
    }

    test('the partner inherits the plan, not the add-on, once their address is proved', async () => {
      const owner = await server.createAccount({ products: ['duo', 'frenchAddon'] });
      const partner = await server.createAccount();
      const invited = await invite(owner, partner.email);
      expect(invited.body.user.duoPartner).toEqual({ email: partner.email, hasJoined: false });
      expect((await server.mailsTo(partner.email))[0].text).toContain(owner.email);
      expect(await userOf(partner)).toMatchObject({ plan: 'free', hasDuoInvitation: true });

      expect((await signInByLink(partner.email, partner.token)).user).toMatchObject({
        plan: 'duo',
        planExpiresAt: owner.user.planExpiresAt,
        duoOwnerId: owner.user.id,
        frenchAddon: false,
        hasDuoInvitation: false,
      });
      expect((await userOf(owner)).duoPartner.hasJoined).toBe(true);
    });

    test('there is one seat, also for two invitations at once', async () => {
      const owner = await server.createAccount({ products: ['duo'] });
      expect((await invite(owner, owner.email)).status).toBe(400);
      const replies = await Promise.all([invite(owner, newEmail()), invite(owner, newEmail())]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('neither Premium nor a partner can invite', async () => {
      const premium = await server.createAccount({ products: ['premium'] });
      for (const account of [premium, (await couple()).partner]) {
        expect((await invite(account, newEmail())).status).toBe(403);
      }
    });

    test.each([
      ['is removed', ({ token }) => server.call('DELETE', '/me/duo-partner', { token })],
      ['sees the plan expire', () => server.advanceClock(367 * DAY_MS)],
      ['sees the owner change to Premium', (owner) => buy(owner, 'premium')],
      ['sees the owner leave', ({ token }) => server.call('DELETE', '/me', { token })],
    ])('a partner who %s is free again', async (_how, end) => {
      const { owner, partner } = await couple();
      await end(owner);
      expect(await userOf(partner)).toMatchObject({ plan: 'free', duoOwnerId: null });
    });

    test('a removed partner keeps a plan of their own', async () => {
      const { owner, partner } = await couple();
      await buy(partner, 'premium');
      await server.call('DELETE', '/me/duo-partner', { token: owner.token });
      expect((await userOf(partner)).plan).toBe('premium');
    });

    test('a partner who deletes their account frees the seat', async () => {
      const { owner, partner } = await couple();
      await server.call('DELETE', '/me', { token: partner.token });
      expect((await userOf(owner)).duoPartner).toBeNull();
    });
  });

  test('deleting an account leaves no row of it in any table, and frees the address', async () => {
    const account = await server.createAccount({ products: ['duo'] });
    const { token, email, user } = account;
    await invite(account, newEmail());
    await codeFor(email);
    const time = server.context.now().toISOString();
    const marker = { name: 'Spring', color: '#007AFF', icon: 'spring', lat: 45, lon: 6 };
    const id = randomUUID();
    const body = { ...marker, id, createdAt: time, updatedAt: time };
    expect((await server.call('PUT', `/markers/${id}`, { token, body })).status).toBe(200);

    expect((await server.call('DELETE', '/me', { token })).status).toBe(204);
    expect((await getMe(token)).status).toBe(401);
    const { db } = server.context;
    for (const { name } of await db.introspection.getTables()) {
      const { rows } = await sql`select t::text from ${sql.table(name)} t`.execute(db);
      expect(JSON.stringify(rows), name).not.toMatch(new RegExp(`${user.id}|${email}|${id}`));
    }
    expect((await post('/auth/signup', { email, password })).body.user.plan).toBe('free');
  });
});
