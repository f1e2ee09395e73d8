import { boundsOf, intersects } from '@/core/geo/bounds';
import { measureLine } from '@/core/geo/line';
import { stepsAlong } from '@/core/tiles/corridor';
import { tileAt, tileKey } from '@/core/tiles/grid';
import { useRegionStore } from '@/stores/regionStore';
import type { Line } from '@/types/geo';
import type { LayerTile } from '@/types/layers';
import { layerOf } from './CatalogueService';
import { tileStore } from './tileEngine';

/** A region that stops short of this shows no paths, and is no map to walk by. */
const WALKING_MIN_ZOOM = 12;

/** How much of the line lies on no downloaded tile, to the nearest 100 m or so. */
export async function unmappedLengthM(line: Line): Promise<number> {
  let unmapped = stepsAlong(line);
  if (!unmapped) return measureLine(line).distanceM;

  const bounds = boundsOf(line.points);
  for (const { layerId, maxZoom, bbox } of useRegionStore.getState().regions ?? []) {
    const isDetailed = maxZoom >= Math.min(WALKING_MIN_ZOOM, layerOf(layerId)?.maxZoom ?? 0);
    if (!isDetailed || !intersects(bbox, bounds)) continue;
    const tiles: LayerTile[] = unmapped.map(({ point }) => ({
      ...tileAt(point, maxZoom),
      layerId,
    }));
    const keys = tiles.map(tileKey);
    const rows = await tileStore.lookUp(
      tiles.filter((_, index) => keys[index] !== keys[index - 1]),
    );
    const mapped = new Set(rows.filter((row) => row.isPinned && row.bytes > 0).map(tileKey));
    unmapped = unmapped.filter((_, index) => !mapped.has(keys[index]!));
  }
  return unmapped.reduce((totalM, { lengthM }) => totalM + lengthM, 0);
}
