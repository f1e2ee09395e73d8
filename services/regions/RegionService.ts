import { canUse } from '@/core/plans/access';
import { newId } from '@/platform/ids';
import { keepTilesForGood } from '@/platform/tileFiles';
import { requireFeature, requireLayer } from '@/services/account/GateService';
import { database } from '@/services/database/database';
import { layerOf } from '@/services/tiles/CatalogueService';
import { isUnlocked } from '@/services/tiles/LayerService';
import { tileFetcher, tileStore } from '@/services/tiles/tileEngine';
import { useAccountStore, useSessionStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { notify } from '@/stores/feedbackStore';
import { useCatalogueStore } from '@/stores/layerStore';
import { useDownloadSettingsStore, useRegionStore } from '@/stores/regionStore';
import type { OfflineRegion, RegionHold } from '@/types/offline';
import { messageOf } from '@/utils/errors';
import { RegionQueue } from './RegionQueue';
import type { RegionDraft } from './regionRows';

type RegionLayers = Pick<OfflineRegion, 'layerId' | 'overlayId'>;

const layersOf = ({ layerId, overlayId }: RegionLayers) =>
  (overlayId ? [layerId, overlayId] : [layerId]).map(layerOf);

function holdOf(region: RegionLayers): RegionHold | null {
  if (!canUse(useAccountStore.getState().user, 'offline', Date.now())) return 'plan';
  for (const layer of layersOf(region)) {
    if (!layer?.offlineAllowed) return 'permission';
    if (!isUnlocked(layer)) return 'plan';
    if (layer.requires !== 'none' && !useSessionStore.getState().session) return 'signIn';
  }
  const { isOnline, isMetered } = useConnectionStore.getState();
  if (!isOnline) return 'connection';
  return isMetered && !useDownloadSettingsStore.getState().allowsMobileData ? 'wifi' : null;
}

const queue = new RegionQueue({
  database,
  store: tileStore,
  fetcher: tileFetcher,
  now: () => Date.now(),
  layerOf,
  holdOf,
  publish: (regions) => useRegionStore.setState({ regions, error: null }),
  onDone: ({ name }) => notify(`“${name}” is ready to use offline.`),
});

export async function loadRegions(): Promise<void> {
  try {
    await queue.load();
  } catch (error) {
    useRegionStore.setState({ error: messageOf(error) });
  }
}

export async function startRegions(): Promise<void> {
  const conditions = [
    useAccountStore,
    useSessionStore,
    useCatalogueStore,
    useConnectionStore,
    useDownloadSettingsStore,
  ];
  tileStore.onPinnedLost = loadRegions;
  await loadRegions();
  for (const store of conditions) store.subscribe(() => queue.review());
}

/** False, with the paywall or the add-on prompt open, unless the user may download these layers. */
export function requireDownload(region: RegionLayers): boolean {
  return (
    requireFeature('offline') && layersOf(region).every((layer) => !layer || requireLayer(layer))
  );
}

export async function addRegion(draft: Omit<RegionDraft, 'id'>, expectedBytes: number) {
  await queue.add({ ...draft, id: newId() }, expectedBytes);
  // Firefox answers only once its user has, and a refusal changes nothing.
  void keepTilesForGood();
}

export const pauseRegion = (id: string) => queue.pause(id);
export const resumeRegion = (id: string) => queue.resume(id);
export const removeRegion = (id: string) => queue.remove(id);
export const repairRegion = (id: string, onProgress: (fraction: number) => void) =>
  queue.repair(id, onProgress);
