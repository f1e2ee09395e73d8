import { create } from 'zustand';
import type { OfflineRegion } from '@/types/offline';
import { createPersistedStore } from './persisted';

interface Regions {
  /** Newest first; null until they have been read. */
  regions: OfflineRegion[] | null;
  error: string | null;
}

export const useRegionStore = create<Regions>(() => ({ regions: null, error: null }));

export const useDownloadSettingsStore = createPersistedStore('downloads', {
  allowsMobileData: false,
});
