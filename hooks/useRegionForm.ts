import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { OUTDOOR_LAYER_ID, WORLD_LAYER_ID } from '@/config/layers';
import { REGION_MAX_TILES } from '@/config/tiles';
import { reaches } from '@/core/tiles/layerChoice';
import {
  estimateRegion,
  fitZooms,
  layerToDownload,
  type LayerTotal,
  planRegion,
  type RegionArea,
} from '@/core/tiles/regionPlan';
import { addRegion, requireDownload } from '@/services/regions/RegionService';
import { layerTotals } from '@/services/tiles/CacheService';
import { showLayer } from '@/services/tiles/LayerService';
import { useCatalogueStore, useLayerPreviewStore, useLayerStore } from '@/stores/layerStore';
import type { ZoomRange } from '@/types/layers';
import { messageOf } from '@/utils/errors';
import { useIsLocked } from './useMapLayers';

const FIRST_ZOOMS: ZoomRange = { minZoom: 8, maxZoom: 16 };

/** The choices for a new region and what they come to. The map shows its layer meanwhile. */
export function useRegionForm(area: RegionArea) {
  const { layers, wasAsked } = useCatalogueStore();
  const { baseId, overlayId } = useLayerStore();
  const isLocked = useIsLocked();
  const [wantedZooms, setZooms] = useState(FIRST_ZOOMS);
  const [wantsOverlay, setWantsOverlay] = useState(true);
  const [totals, setTotals] = useState<LayerTotal[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const find = (id: string | null) => layers.find((layer) => layer.id === id);
  const outdoor = find(OUTDOOR_LAYER_ID);
  const inUse =
    find(baseId) ?? (outdoor && reaches(outdoor, area.bounds) ? outdoor : find(WORLD_LAYER_ID));
  const base = wasAsked ? layerToDownload(layers, inUse, area.bounds, isLocked) : undefined;
  const shownOverlay = layers.find(
    (layer) => layer.id === overlayId && reaches(layer, area.bounds),
  );
  const mayTakeOverlay = Boolean(shownOverlay?.offlineAllowed && !isLocked(shownOverlay));
  const overlay = mayTakeOverlay && wantsOverlay ? shownOverlay : undefined;

  const zooms = useMemo(
    () => (base ? fitZooms(wantedZooms, base) : wantedZooms),
    [wantedZooms, base],
  );
  const estimate = useMemo(
    () => base && estimateRegion(area, overlay ? [base, overlay] : [base], zooms, totals),
    [area, base, overlay, zooms, totals],
  );
  const isTooLarge = estimate !== undefined && estimate.tileCount > REGION_MAX_TILES;

  useEffect(() => {
    layerTotals().then(setTotals, (cause) => setError(messageOf(cause)));
  }, []);
  const previewId = base?.id ?? null;
  useFocusEffect(
    useCallback(() => {
      useLayerPreviewStore.setState({ baseId: previewId });
      return () => useLayerPreviewStore.setState({ baseId: null });
    }, [previewId]),
  );

  /** True once the region is in the list. */
  async function download(name: string): Promise<boolean> {
    if (!base || !estimate || isTooLarge) return false;
    const plan = planRegion(area, base, overlay, zooms);
    if (!requireDownload(plan)) return false;
    setIsSaving(true);
    setError(null);
    try {
      await addRegion({ ...plan, name }, estimate.bytes);
      // Or the map would be blank just when the region is needed.
      showLayer(base);
      return true;
    } catch (cause) {
      setError(`The region was not added. ${messageOf(cause)}`);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return {
    isReady: wasAsked,
    inUse,
    base,
    shownOverlay,
    mayTakeOverlay,
    overlay,
    setWantsOverlay,
    zooms,
    setZooms,
    estimate,
    isTooLarge,
    isSaving,
    error,
    download,
  };
}

export type RegionForm = ReturnType<typeof useRegionForm>;
