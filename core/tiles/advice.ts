import { centerOf, contains, intersects } from '@/core/geo/bounds';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';
import type { OfflineRegion } from '@/types/offline';
import { baseLayersAt, reaches } from './layerChoice';

export interface LayerAdvice {
  problem: 'locked' | 'uncovered' | 'tooFarOut' | 'downloadedElsewhere';
  /** A layer that would do better here. The map never switches by itself. */
  offer?: MapLayer;
}

interface Situation {
  base: MapLayer;
  layers: readonly MapLayer[];
  regions: readonly Pick<OfflineRegion, 'layerId' | 'bbox'>[];
  viewport: MapViewport;
  isOnline: boolean;
  isLocked: (layer: MapLayer) => boolean;
}

/** Why the base layer may show nothing in this view, or null where it should. */
export function adviseOnLayer(situation: Situation): LayerAdvice | null {
  const { base, layers, regions, viewport, isOnline, isLocked } = situation;
  const { bounds, zoom } = viewport;
  const isDownloadedHere = ({ id }: MapLayer) =>
    regions.some(({ layerId, bbox }) => layerId === id && intersects(bbox, bounds));

  if (!isOnline && !isDownloadedHere(base)) {
    const region = regions.find(({ bbox }) => contains(bbox, centerOf(bounds)));
    const offer = layers.find(({ id }) => id === region?.layerId);
    if (offer) return { problem: 'downloadedElsewhere', offer };
  }
  const offer = baseLayersAt(layers, bounds).find(
    (layer) => layer !== base && !isLocked(layer) && layer.minZoom <= zoom,
  );
  // With no network a free layer has nothing to show, and the downloaded one has.
  if (isLocked(base))
    return !isOnline && isDownloadedHere(base) ? null : { problem: 'locked', offer };
  if (!reaches(base, bounds)) return { problem: 'uncovered', offer };
  return Math.round(zoom) < base.minZoom ? { problem: 'tooFarOut', offer } : null;
}
