import { canViewLayer } from '@/core/plans/access';
import { defaultBaseLayer } from '@/core/tiles/layerChoice';
import { useAccountStore, useSessionStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useCatalogueStore, useLayerPreviewStore, useLayerStore } from '@/stores/layerStore';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';
import { useNow } from './useNow';

const PLAN_CHECK_MS = 30_000;

/** The layers that a map with this view shows. None until the server was first asked for its own. */
export function useMapLayers(viewport: MapViewport | null) {
  const { layers, wasAsked } = useCatalogueStore();
  const baseId = useLayerStore((state) => state.baseId);
  const overlayId = useLayerStore((state) => state.overlayId);
  const previewId = useLayerPreviewStore((state) => state.baseId);
  if (!wasAsked || !viewport) return { base: undefined, overlay: undefined };
  return {
    base:
      layers.find(({ id }) => id === (previewId ?? baseId)) ?? defaultBaseLayer(layers, viewport),
    overlay: layers.find(({ id }) => id === overlayId),
  };
}

export function useIsLocked(): (layer: MapLayer) => boolean {
  const user = useAccountStore((state) => state.user);
  const nowMs = useNow(PLAN_CHECK_MS);
  return ({ requires }) => !canViewLayer(user, requires, nowMs);
}

/** Whether the layer's missing tiles can be asked for. */
export function useCanFetch(layer: MapLayer | undefined): boolean {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const hasSession = useSessionStore((state) => state.session !== null);
  const isLocked = useIsLocked();
  if (!layer || !isOnline) return false;
  return layer.requires === 'none' || (hasSession && !isLocked(layer));
}
