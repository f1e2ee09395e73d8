import { canViewLayer } from '@/core/plans/access';
import { isInRegions } from '@/core/tiles/layerChoice';
import { requireLayer } from '@/services/account/GateService';
import { useAccountStore } from '@/stores/accountStore';
import { useLayerStore } from '@/stores/layerStore';
import { useRegionStore } from '@/stores/regionStore';
import type { MapLayer } from '@/types/layers';

let stopAwaitingUnlock = () => {};

export function isUnlocked({ requires }: MapLayer): boolean {
  return canViewLayer(useAccountStore.getState().user, requires, Date.now());
}

export function showLayer(layer: MapLayer): void {
  stopAwaitingUnlock();
  useLayerStore.setState(layer.isOverlay ? { overlayId: layer.id } : { baseId: layer.id });
}

/**
 * A locked layer opens its prompt, and appears the moment it is bought. One that has downloaded
 * regions is shown all the same, since those outlive the plan.
 */
export function chooseLayer(layer: MapLayer): void {
  const regions = useRegionStore.getState().regions ?? [];
  if (isInRegions(layer, regions) || requireLayer(layer)) return showLayer(layer);
  stopAwaitingUnlock();
  stopAwaitingUnlock = useAccountStore.subscribe(() => isUnlocked(layer) && showLayer(layer));
}
