import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useSyncStore } from '@/stores/syncStore';
import { countText } from '@/utils/display';
import { useNow } from './useNow';

export type SyncPhase =
  'guest' | 'signIn' | 'paywall' | 'offline' | 'retrying' | 'syncing' | 'refused' | 'synced';

export interface SyncStatus {
  phase: SyncPhase;
  title: string;
  detail: string;
}

const MINUTE_MS = 60_000;

export function useSyncStatus(): SyncStatus {
  const { waitingCount, refused, isCaughtUp, syncedMs, failure } = useSyncStore();
  const { user, needsSignIn } = useAccountStore();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const nowMs = useNow(MINUTE_MS);
  if (!user) {
    const detail = 'Sign in to sync with your other devices.';
    return { phase: 'guest', title: 'Saved on this device only', detail };
  }

  const waiting = waitingCount > 0 ? `${countText(waitingCount, 'change')} waiting · ` : '';
  const detail = waiting + lastSyncText(syncedMs, nowMs);
  if (needsSignIn) return { phase: 'signIn', title: 'Sign in again to sync', detail };
  if (!isOnline) return { phase: 'offline', title: 'Offline', detail };
  if (failure?.kind === 'paywall') return { phase: 'paywall', title: 'Sync needs a plan', detail };
  if (failure) {
    return { phase: 'retrying', title: 'Not synced yet', detail: `${failure.message}\n${detail}` };
  }
  if (waitingCount > 0 || !isCaughtUp) return { phase: 'syncing', title: 'Syncing…', detail };
  if (refused.length === 0) return { phase: 'synced', title: 'Up to date', detail };
  return { phase: 'refused', title: `${countText(refused.length, 'item')} not synced`, detail };
}

function lastSyncText(syncedMs: number | null, nowMs: number): string {
  if (syncedMs === null) return 'Never synced';
  if (nowMs - syncedMs < MINUTE_MS) return 'Last synced just now';
  return `Last synced ${formatDistanceStrict(syncedMs, nowMs)} ago`;
}
