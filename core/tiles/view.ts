import { wrapLon } from '@/core/geo/sphere';
import { centerOf } from '@/core/geo/bounds';
import type { MapViewport } from '@/types/geo';
import type { TileAddress, ZoomRange } from '@/types/layers';
import { countRectangle, rectangleColumns, tileBounds, tilesOfColumn } from './grid';

/** More than any screen shows at one level; a larger count means a camera caught mid-flight. */
const LEVEL_MAX_TILES = 400;

/** Centre first, at the levels either side of the camera's, since Google's map may pick either. */
export function visibleTiles({ bounds, center, zoom }: MapViewport, layer: ZoomRange) {
  const levels = {
    minZoom: Math.max(layer.minZoom, Math.min(layer.maxZoom, Math.floor(zoom))),
    maxZoom: Math.min(layer.maxZoom, Math.ceil(zoom)),
  };
  if (countRectangle(bounds, levels) > 2 * LEVEL_MAX_TILES) return [];
  const offCentre = (tile: TileAddress) => {
    const { lat, lon } = centerOf(tileBounds(tile));
    return Math.hypot(lat - center.lat, wrapLon(lon - center.lon));
  };
  return rectangleColumns(bounds, levels)
    .flatMap(tilesOfColumn)
    .map((tile) => ({ tile, distance: offCentre(tile) }))
    .sort((a, b) => a.tile.z - b.tile.z || a.distance - b.distance)
    .map(({ tile }) => tile);
}
