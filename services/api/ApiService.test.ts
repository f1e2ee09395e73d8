import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { failureKindOf } from '@/core/sync/retry';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { secrets } from '@/platform/secrets';
import { deleteAccount, signOut } from '@/services/account/SignInService';
import { eraseLibraryOf } from '@/services/library/LibraryService';
import { openScreen } from '@/services/navigation';
import { useAccountStore } from '@/stores/accountStore';
import { hidePaywall, usePaywallStore } from '@/stores/paywallStore';
import { request } from './ApiService';
import { beginSession, currentSession, endSession, loadSession } from './SessionService';

const { address, memory } = vi.hoisted(() => ({
  address: { SERVER_URL: '' },
  memory(items = new Map()) {
    return {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
    };
  },
}));
vi.mock('@/platform/serverAddress', () => address);
vi.mock('@/platform/keyValue', () => ({ keyValue: memory() }));
vi.mock('@/platform/secrets', () => ({ secrets: memory() }));
vi.mock('@/services/library/LibraryService', () => ({ eraseLibraryOf: vi.fn() }));
vi.mock('@/services/navigation', () => ({ openScreen: vi.fn() }));

let server: StandIn;
async function signInAnew() {
  const account = await server.createAccount();
  await beginSession({ ...account, isNewAccount: false });
  return account;
}

beforeAll(async () => {
  server = await startStandIn();
  address.SERVER_URL = server.url;
});
afterAll(() => server.stop());
beforeEach(async () => {
  vi.restoreAllMocks();
  vi.mocked(openScreen).mockClear();
  hidePaywall();
  await server.setFault(null);
  await signInAnew();
});

test.each([
  ['a slow server', { delayMs: 2000 }, { deadlineMs: 20 }, 'timeout'],
  ['a cut connection', { drop: 'request' }, {}, 'unreachable'],
  ['a lost reply', { drop: 'reply' }, {}, 'unreachable'],
  ['a 503', { status: 503 }, {}, 'refused'],
  ['a reply of the wrong shape', null, { reply: z.array(z.never()) }, 'bad_reply'],
  ['a cancelled call', null, { signal: AbortSignal.abort() }, 'cancelled'],
])('%s is temporary and keeps the session', async (_what, fault: any, options, code) => {
  await server.setFault(fault);
  await expect(request('/me', options)).rejects.toMatchObject({ code, isTemporary: true });
  expect(currentSession()).not.toBeNull();
});

test('the deadline ends a reply whose body never settles, as on Android', async () => {
  const stuck: any = { status: 200, text: () => new Promise(() => {}) };
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(stuck);
  await expect(request('/me', { deadlineMs: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a 401 opens sign-in once and keeps the user', async () => {
  await server.setFault({ status: 401 });
  await Promise.allSettled([request('/me'), request('/me')]);
  expect(vi.mocked(openScreen).mock.calls).toEqual([['SignIn']]);
  expect(useAccountStore.getState()).toMatchObject({ user: { plan: 'free' }, needsSignIn: true });
  await loadSession();
  expect(currentSession()).toBeNull();
});

test('a late 401 for an earlier session, or one from a Wi-Fi portal, signs nobody out', async () => {
  const next = await server.createAccount();
  await server.setFault({ status: 401 });
  const late = request('/me');
  await beginSession({ ...next, isNewAccount: false });
  await expect(late).rejects.toMatchObject({ status: 401 });

  vi.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<h1>Log in</h1>', { status: 401 }));
  await expect(request('/me')).rejects.toMatchObject({ isTemporary: true });
  expect(currentSession().userId).toBe(next.user.id);
  expect(openScreen).not.toHaveBeenCalled();
});

test.each([
  [400, 'unreachable'],
  [403, 'unreachable'],
  [422, 'unreachable'],
  [413, 'refused'],
])('to sync, a %i that is not in the server’s words means %s', async (status, kind) => {
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<h1>No</h1>', { status }));
  expect(await request('/me').catch(failureKindOf)).toBe(kind);
});

test('a keychain that cannot forget the token does not keep the session alive', async () => {
  const { token } = currentSession();
  vi.spyOn(secrets, 'removeItem').mockRejectedValue(new Error('Locked'));
  await expect(signOut()).rejects.toThrow('Locked');
  await vi.waitFor(async () => {
    expect((await server.call('GET', '/me', { token })).status).toBe(401);
  }, 30_000);
});

test('nor does it leave a deleted account’s library on the device', async () => {
  const { userId } = currentSession();
  vi.spyOn(secrets, 'removeItem').mockRejectedValue(new Error('Locked'));
  await expect(deleteAccount(userId)).rejects.toThrow('Locked');
  expect(eraseLibraryOf).toHaveBeenCalledWith(userId);
});

test('a 403 on a gated action opens the paywall', async () => {
  const options = { method: 'PUT', body: { email: 'a@example.com' }, paywallTitle: 'Duo' } as const;
  await expect(request('/me/duo-partner', options)).rejects.toMatchObject({ isTemporary: false });
  expect(usePaywallStore.getState().lock).toEqual({ title: 'Duo', requires: 'paid' });
});

test('a request made for one account is never sent as another, or as a guest', async () => {
  const asUserId = currentSession().userId;
  await signInAnew();
  const fetched = vi.spyOn(globalThis, 'fetch');
  await expect(request('/me', { asUserId })).rejects.toMatchObject({ code: 'signed_out' });
  await endSession();
  await expect(request('/me', { asUserId })).rejects.toMatchObject({ code: 'signed_out' });
  expect(fetched).not.toHaveBeenCalled();
});
