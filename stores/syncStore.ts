import { create } from 'zustand';
import type { SyncProgress } from '@/types/sync';

export const NO_PROGRESS: SyncProgress = {
  waitingCount: 0,
  refused: [],
  isCaughtUp: false,
  syncedMs: null,
  failure: null,
};

export const useSyncStore = create<SyncProgress>(() => NO_PROGRESS);
