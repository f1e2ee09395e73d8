import { BUNDLED_LAYERS, OUTDOOR_LAYER_ID, WORLD_LAYER_ID } from '@/config/layers';
import { centerOf, contains, intersects, widthDeg } from '@/core/geo/bounds';
import type { Bounds, MapViewport } from '@/types/geo';
import { type MapLayer, mapLayerSchema } from '@/types/layers';
import type { OfflineRegion } from '@/types/offline';

/** From here in, a view that only touches one of the server's regions is about that region. */
const LOCAL_VIEW_ZOOM = 10;

export const bundledLayers = (): MapLayer[] =>
  BUNDLED_LAYERS.map((layer) => mapLayerSchema.parse(layer));

export const isOwnLayer = (layer: MapLayer) => layer.urlTemplate.startsWith('/');

export function isInRegions({ id }: MapLayer, regions: readonly OfflineRegion[]): boolean {
  return regions.some(({ layerId, overlayId }) => id === layerId || id === overlayId);
}

/** Null for a layer of our own server. */
export function providerOrigin(layer: MapLayer): string | null {
  return /^https?:\/\/[^/]+/.exec(layer.urlTemplate)?.[0] ?? null;
}

/** Whether the layer has anything to show in the box. */
export function reaches({ coverage }: MapLayer, bounds: Bounds): boolean {
  return coverage === null || coverage.some((box) => intersects(box, bounds));
}

/** Smaller is more local, and so most likely more detailed. Infinity off the layer's coverage. */
function extentAt(layer: MapLayer, bounds: Bounds): number {
  if (layer.coverage === null) return Number.MAX_VALUE;
  const boxes = layer.coverage.filter((box) => contains(box, centerOf(bounds)));
  return Math.min(...boxes.map((box) => widthDeg(box) * (box.n - box.s)));
}

/** The base layers that cover the middle of the box, the most local first. */
export function baseLayersAt(layers: readonly MapLayer[], bounds: Bounds): MapLayer[] {
  return layers
    .filter((layer) => !layer.isOverlay && extentAt(layer, bounds) < Infinity)
    .sort((a, b) => extentAt(a, bounds) - extentAt(b, bounds));
}

/** What someone who has not chosen yet sees: our own map where there is one. */
export function defaultBaseLayer(layers: readonly MapLayer[], viewport: MapViewport) {
  const outdoor = layers.find(({ id }) => id === OUTDOOR_LAYER_ID);
  const isOutdoorView =
    outdoor &&
    viewport.zoom >= outdoor.minZoom &&
    (viewport.zoom >= LOCAL_VIEW_ZOOM
      ? reaches(outdoor, viewport.bounds)
      : extentAt(outdoor, viewport.bounds) < Infinity);
  return isOutdoorView ? outdoor : layers.find(({ id }) => id === WORLD_LAYER_ID);
}

/** The picker's groups: those with a map of this view, then the worldwide, then the rest. */
export function groupByRegion(layers: readonly MapLayer[], bounds: Bounds): [string, MapLayer[]][] {
  const groups = new Map<string, MapLayer[]>();
  for (const layer of layers)
    groups.set(layer.region, [...(groups.get(layer.region) ?? []), layer]);
  const rankOf = (layer: MapLayer) => (!layer.coverage ? 1 : reaches(layer, bounds) ? 0 : 2);
  const best = (members: MapLayer[]) => Math.min(...members.map(rankOf));
  return [...groups].sort(([, a], [, b]) => best(a) - best(b));
}
