import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { mercatorX, mercatorY } from '@/core/geo/mercator';
import type { LatLon } from '@/types/geo';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 17;

/** Each span of zooms has files of its own, with only the features and detail that it shows. */
export const DETAIL_ZOOMS = [8, 10, 12, MAX_ZOOM];

export const PROJECTION = 'epsg:3857';
export const WORLD_M = 40_075_016.686;

export type Theme = 'ground' | 'waterways' | 'sea' | 'water' | 'built' | 'ways';

export function themeFile(theme: Theme, zoom: number): string {
  return `${theme}-${DETAIL_ZOOMS.find((detailZoom) => detailZoom >= zoom)}.geojson`;
}

export const labelFile = (zoom: number) => `labels-${zoom}.geojson`;

/** Written last, and only where Mapnik was there to index the other files. */
export const READY_FILE = 'ready';

export const isPrepared = (mapFolder: string) => existsSync(join(mapFolder, READY_FILE));

/** From the unit square of tile numbers to the projection's metres. */
export function projectUnit(x: number, y: number): [number, number] {
  return [(x - 0.5) * WORLD_M, (0.5 - y) * WORLD_M];
}

export function project({ lat, lon }: LatLon): [number, number] {
  const [east, north] = projectUnit(mercatorX(lon), mercatorY(lat));
  return [Math.round(east * 10) / 10, Math.round(north * 10) / 10];
}
