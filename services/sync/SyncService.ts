import { newId } from '@/platform/ids';
import { keyValue } from '@/platform/keyValue';
import { isInFront, watchInFront } from '@/platform/lifecycle';
import { beforeTabHandover } from '@/platform/singleTab';
import { request } from '@/services/api/ApiService';
import { database } from '@/services/database/database';
import { openLibraryFor } from '@/services/library/LibraryService';
import { openScreen } from '@/services/navigation';
import { useAccountStore, useSessionStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { confirm, notify, notifyFailure } from '@/stores/feedbackStore';
import { announceChanged, useLibraryStore } from '@/stores/libraryStore';
import { showPaywall } from '@/stores/paywallStore';
import { NO_PROGRESS, useSyncStore } from '@/stores/syncStore';
import { SyncApi } from './SyncApi';
import { purgeDeleted, type Arrival } from './SyncLedger';
import { SyncSession } from './SyncSession';

const REFUSALS_LISTED = 5;

let session: SyncSession | null = null;
let followed: { userId: string | null } | undefined;

/** Opens the signed-in user's library and keeps it in sync. Resolves without the network. */
export async function startSync(): Promise<void> {
  useAccountStore.subscribe(() => void followAccount());
  useSessionStore.subscribe(reportConditions);
  useConnectionStore.subscribe(reportConditions);
  watchInFront(reportConditions);
  useLibraryStore.subscribe((state, previous) => {
    if (state.localEdits === previous.localEdits) return;
    if (session) session.noteEdit();
    else void followAccount();
  });
  // A job at the back of the database's queue, so that the saves before it are finished.
  beforeTabHandover(() => database.exec('SELECT 1').then(() => true));
  await followAccount();
  purgeDeleted(database, Date.now()).catch((error) => console.warn(error));
}

export function syncNow(): void {
  if (session) session.syncNow();
  else void followAccount();
}

async function followAccount(): Promise<void> {
  const userId = useAccountStore.getState().user?.id ?? null;
  if (followed?.userId === userId) return;
  const turn = (followed = { userId });
  session?.close();
  session = null;
  useSyncStore.setState(NO_PROGRESS);
  try {
    await openLibraryFor(userId);
  } catch (error) {
    if (followed === turn) followed = undefined;
    return notifyFailure('Sync could not start.', error);
  }
  if (followed !== turn || userId === null) return;
  session = openSession(userId);
  reportConditions();
}

function reportConditions(): void {
  const hasToken = useSessionStore.getState().session !== null;
  const { isOnline, isMetered } = useConnectionStore.getState();
  session?.setConditions({
    canReachServer: hasToken && isOnline,
    isMetered,
    isInFront: isInFront(),
  });
}

function openSession(userId: string): SyncSession {
  const arrivedRoutes = new Map<string, Arrival>();
  return new SyncSession({
    owner: userId,
    database,
    storage: keyValue,
    api: new SyncApi(request, userId, newId()),
    deviceNowMs: () => Date.now(),
    events: {
      onArrivals(arrivals, source) {
        announceChanged(arrivals.map(({ kind }) => kind));
        if (source === 'push') return;
        for (const arrival of arrivals) {
          if (arrival.kind !== 'route') continue;
          if (arrival.name === null) arrivedRoutes.delete(arrival.id);
          else arrivedRoutes.set(arrival.id, arrival);
        }
      },
      onCaughtUp() {
        announceRoutes([...arrivedRoutes.values()]);
        arrivedRoutes.clear();
      },
      onRefusal: (name, reason) => notify(`“${name}” could not be synced. ${reason}`),
      onProgress(progress) {
        // Once, and not at each later attempt that meets the same refusal.
        const wasLocked = useSyncStore.getState().failure?.kind === 'paywall';
        if (progress.failure?.kind === 'paywall' && !wasLocked) showSyncPaywall();
        useSyncStore.setState(progress);
      },
    },
  });
}

export async function showRefusals(): Promise<void> {
  const { refused } = useSyncStore.getState();
  const lines = refused.slice(0, REFUSALS_LISTED).map(({ name, reason }) => `“${name}”: ${reason}`);
  if (refused.length > lines.length) lines.push(`And ${refused.length - lines.length} more.`);
  const isRetried = await confirm({
    title: 'Refused by the server',
    message: [...lines, 'Nothing is lost: it all stays on this device.'].join('\n\n'),
    confirmLabel: 'Try again',
    cancelLabel: 'Close',
  });
  if (isRetried) syncNow();
}

export function showSyncPaywall(): void {
  showPaywall({ title: 'Sync', requires: 'paid' });
}

function announceRoutes(routes: Arrival[]): void {
  if (routes.length > 1) {
    notify(`${routes.length} routes arrived from your account.`, {
      label: 'Show',
      onPress: () => openScreen('Tabs', { screen: 'Library', params: { kind: 'route' } }),
    });
  } else if (routes[0]) {
    const { id, name, isNew } = routes[0];
    notify(`Route “${name}” ${isNew ? 'arrived from' : 'was changed on'} another device.`, {
      label: 'Open',
      onPress: () => openScreen('LineDetail', { kind: 'route', id }),
    });
  }
}
