import { REGION_MAX_ZOOM } from '@/config/tiles';
import { boundsOf, contains } from '@/core/geo/bounds';
import type { Bounds, LatLon } from '@/types/geo';
import type { MapLayer, TileColumn, ZoomRange } from '@/types/layers';
import { corridorColumns } from './corridor';
import { countColumns, countRectangle, rectangleColumns } from './grid';
import { baseLayersAt, reaches } from './layerChoice';
import { columnsOutline, rectangleOutline } from './outline';

const ASSUMED_BYTES = { base: 30_000, overlay: 5_000 };
/** The assumed size weighs as much as this many stored tiles, so that a few do not mislead. */
const ASSUMED_WEIGHT = 20;

/** A rectangle, or with `steps` the corridor along a line that has these bounds. */
export interface RegionArea {
  bounds: Bounds;
  steps?: LatLon[];
}

export interface LayerTotal {
  layerId: string;
  images: number;
  bytes: number;
}

export function zoomLimitsOf({ minZoom, maxZoom }: MapLayer): ZoomRange {
  return {
    minZoom: Math.min(minZoom, REGION_MAX_ZOOM),
    maxZoom: Math.min(maxZoom, REGION_MAX_ZOOM),
  };
}

/** The nearest range that the layer has. */
export function fitZooms(wanted: ZoomRange, layer: MapLayer): ZoomRange {
  const { minZoom, maxZoom } = zoomLimitsOf(layer);
  const fit = (zoom: number) => Math.max(minZoom, Math.min(maxZoom, zoom));
  return { minZoom: fit(wanted.minZoom), maxZoom: fit(wanted.maxZoom) };
}

function columnsOf({ bounds, steps }: RegionArea, zooms: ZoomRange): TileColumn[] {
  return steps ? corridorColumns(steps, zooms) : rectangleColumns(bounds, zooms);
}

export function estimateRegion(
  area: RegionArea,
  layers: readonly MapLayer[],
  wanted: ZoomRange,
  totals: readonly LayerTotal[],
) {
  const estimate = { tileCount: 0, bytes: 0 };
  for (const layer of layers) {
    const zooms = fitZooms(wanted, layer);
    const count = area.steps
      ? countColumns(columnsOf(area, zooms))
      : countRectangle(area.bounds, zooms);
    const { images = 0, bytes = 0 } = totals.find(({ layerId }) => layerId === layer.id) ?? {};
    const assumedBytes = ASSUMED_BYTES[layer.isOverlay ? 'overlay' : 'base'] * ASSUMED_WEIGHT;
    estimate.tileCount += count;
    estimate.bytes += Math.round((count * (bytes + assumedBytes)) / (images + ASSUMED_WEIGHT));
  }
  return estimate;
}

export function outlineOf(area: RegionArea, maxZoom: number): LatLon[][] {
  return area.steps
    ? columnsOutline(columnsOf(area, { minZoom: maxZoom, maxZoom }))
    : [rectangleOutline(area.bounds)];
}

/** Lists every tile, so check the estimate against the cap first. */
export function planRegion(
  area: RegionArea,
  base: MapLayer,
  overlay: MapLayer | undefined,
  wanted: ZoomRange,
) {
  const zooms = fitZooms(wanted, base);
  const outline = outlineOf(area, zooms.maxZoom);
  return {
    ...zooms,
    layerId: base.id,
    overlayId: overlay?.id ?? null,
    outline,
    bbox: area.steps ? boundsOf(outline.flat()) : area.bounds,
    columns: (overlay ? [base, overlay] : [base]).flatMap((layer) =>
      columnsOf(area, fitZooms(zooms, layer)).map((column) => ({ ...column, layerId: layer.id })),
    ),
  };
}

export function coversAllOf({ coverage }: MapLayer, { bounds, steps }: RegionArea): boolean {
  const points = steps ?? rectangleOutline(bounds);
  return !coverage || points.every((point) => coverage.some((box) => contains(box, point)));
}

/** The layer in use if it can be downloaded here, else the most local one that can. */
export function layerToDownload(
  layers: readonly MapLayer[],
  inUse: MapLayer | undefined,
  bounds: Bounds,
  isLocked: (layer: MapLayer) => boolean,
): MapLayer | undefined {
  return [...(inUse ? [inUse] : []), ...baseLayersAt(layers, bounds), ...layers].find(
    (layer) =>
      !layer.isOverlay &&
      layer.offlineAllowed &&
      layer.minZoom <= REGION_MAX_ZOOM &&
      !isLocked(layer) &&
      reaches(layer, bounds),
  );
}
