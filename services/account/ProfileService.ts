import PQueue from 'p-queue';
import type { Units } from '@/config/choices';
import { ApiError, request, type RequestOptions } from '@/services/api/ApiService';
import { currentSession } from '@/services/api/SessionService';
import { useAccountStore } from '@/stores/accountStore';
import { useServerStore } from '@/stores/serverStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { userReplySchema, type AccountChange } from '@/types/account';
import { healthSchema } from '@/types/api';

/** Counts the changes that the server has confirmed, so that an older read cannot undo one. */
let changeCount = 0;
const refreshes = new PQueue({ concurrency: 1 });

async function exchangeUser(path: string, options: RequestOptions<never> = {}): Promise<void> {
  const session = currentSession();
  const changesBefore = changeCount;
  const { user } = await request(path, {
    ...options,
    reply: userReplySchema,
    asUserId: useAccountStore.getState().user?.id,
  });
  const isRead = options.method === undefined;
  if (currentSession() !== session || (isRead && changeCount !== changesBefore)) return;
  if (!isRead) changeCount += 1;
  useAccountStore.setState({ user });
  settleUnits();
}

/** The account's units rule, except while a choice made here has yet to reach it. */
export function settleUnits(): void {
  const { user, hasUnsentUnits } = useAccountStore.getState();
  if (!user) return;
  if (user.units === useSettingsStore.getState().units) {
    useAccountStore.setState({ hasUnsentUnits: false });
  } else if (!hasUnsentUnits) {
    useSettingsStore.setState({ units: user.units });
  }
}

export function changeAccount(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: unknown,
): Promise<void> {
  return exchangeUser(path, { method, body });
}

export function fetchAccount(): Promise<void> {
  return useAccountStore.getState().hasUnsentUnits
    ? changeAccount('PATCH', '/me', { units: useSettingsStore.getState().units })
    : exchangeUser('/me');
}

export async function fetchServerFacts(): Promise<void> {
  useServerStore.setState(await request('/health', { reply: healthSchema, isAnonymous: true }));
}

/** What the device last knew serves until the next try, so a failed request is no news. */
export function keepLastKnown(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

/** Brings the plan and the units up to date, if there is a session and a connection. */
export async function refreshAccount(): Promise<void> {
  if (refreshes.size === 0) {
    void refreshes.add(async () => currentSession() && fetchAccount().catch(keepLastKnown));
  }
  await refreshes.onIdle();
}

export function chooseUnits(units: Units): void {
  useSettingsStore.setState({ units });
  useAccountStore.setState(({ user }) => ({ hasUnsentUnits: user !== null }));
  void refreshAccount();
}

export const setPassword = (change: Pick<AccountChange, 'password' | 'currentPassword'>) =>
  changeAccount('PATCH', '/me', change);

export const invitePartner = (partner: { email: string }) =>
  changeAccount('PUT', '/me/duo-partner', partner);

export const removePartner = () => changeAccount('DELETE', '/me/duo-partner');
