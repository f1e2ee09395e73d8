import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './sphere';

export const TILE_SIZE_PX = 256;
export const MERCATOR_MAX_LAT = 85.0511287798;

/** Web Mercator on the unit square: x grows eastwards and y southwards, as tile numbers do. */
export function mercatorX(lon: number): number {
  return (lon + 180) / 360;
}

export function mercatorY(lat: number): number {
  const clamped = Math.max(-MERCATOR_MAX_LAT, Math.min(MERCATOR_MAX_LAT, lat));
  return 0.5 - Math.asinh(Math.tan(clamped * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function lonAtMercatorX(x: number): number {
  return x * 360 - 180;
}

export function latAtMercatorY(y: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

export function metresPerPixel(lat: number, zoom: number): number {
  return (
    (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE_PX * 2 ** zoom)
  );
}
