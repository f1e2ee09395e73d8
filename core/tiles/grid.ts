import { latAtMercatorY, lonAtMercatorX, mercatorX, mercatorY } from '@/core/geo/mercator';
import type { Bounds, LatLon } from '@/types/geo';
import type { LayerTile, TileAddress, TileColumn, ZoomRange } from '@/types/layers';

export const tileKey = ({ layerId, z, x, y }: LayerTile) => `${layerId}/${z}/${x}/${y}`;

export function tileUrl(template: string, { z, x, y }: TileAddress): string {
  return template.replaceAll('{z}', `${z}`).replaceAll('{x}', `${x}`).replaceAll('{y}', `${y}`);
}

const indexAt = (fraction: number, z: number) =>
  Math.max(0, Math.min(2 ** z - 1, Math.floor(fraction * 2 ** z)));

export function tileAt({ lat, lon }: LatLon, z: number): TileAddress {
  return { z, x: indexAt(mercatorX(lon), z), y: indexAt(mercatorY(lat), z) };
}

/** The north-west corner. */
export function cornerOf({ z, x, y }: TileAddress): LatLon {
  return { lat: latAtMercatorY(y / 2 ** z), lon: lonAtMercatorX(x / 2 ** z) };
}

export function tileBounds({ z, x, y }: TileAddress): Bounds {
  const { lat: n, lon: w } = cornerOf({ z, x, y });
  const { lat: s, lon: e } = cornerOf({ z, x: x + 1, y: y + 1 });
  return { s, w, n, e };
}

export function ancestorOf({ z, x, y }: TileAddress, ancestorZ: number): TileAddress {
  return { z: ancestorZ, x: x >> (z - ancestorZ), y: y >> (z - ancestorZ) };
}

function spanOf({ s, w, n, e }: Bounds, z: number) {
  const { x: left, y: top } = tileAt({ lat: n, lon: w }, z);
  const { x: right, y: bottom } = tileAt({ lat: s, lon: e }, z);
  const width = Math.min(2 ** z, right - left + 1 + (w > e ? 2 ** z : 0));
  return { left, width, top, bottom };
}

/** By arithmetic, so it costs the same for any size. */
export function countRectangle(bounds: Bounds, { minZoom, maxZoom }: ZoomRange): number {
  let count = 0;
  for (let z = minZoom; z <= maxZoom; z++) {
    const { width, top, bottom } = spanOf(bounds, z);
    count += width * (bottom - top + 1);
  }
  return count;
}

export function rectangleColumns(bounds: Bounds, { minZoom, maxZoom }: ZoomRange): TileColumn[] {
  const columns: TileColumn[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const { left, width, top, bottom } = spanOf(bounds, z);
    for (let step = 0; step < width; step++) {
      columns.push({ z, x: (left + step) % 2 ** z, top, bottom });
    }
  }
  return columns;
}

export function countColumns(columns: readonly TileColumn[]): number {
  return columns.reduce((count, { top, bottom }) => count + bottom - top + 1, 0);
}

/**
 * Servers draw tiles in blocks, four or eight a side. Asking first for one tile of every four has
 * them draw several blocks at once, where neighbours would all wait for the same one.
 */
export function inDownloadOrder(column: TileColumn): TileAddress[] {
  return tilesOfColumn(column).sort((a, b) => ((a.y - column.top) % 4) - ((b.y - column.top) % 4));
}

export function tilesOfColumn({ z, x, top, bottom }: TileColumn): TileAddress[] {
  return Array.from({ length: bottom - top + 1 }, (_, row) => ({ z, x, y: top + row }));
}
