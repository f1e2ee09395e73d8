import type { LatLon } from '@/types/geo';

/** The text is meant as a position but does not give one. The message names the cause. */
export class PositionError extends Error {}

export function checkedPosition(lat: number, lon: number): LatLon {
  if (!(Math.abs(lat) <= 90)) {
    const hint = Math.abs(lat) <= 180 && Math.abs(lon) <= 90 ? ' Latitude comes first.' : '';
    throw new PositionError(`Latitude must be between -90 and 90.${hint}`);
  }
  if (!(Math.abs(lon) <= 180)) throw new PositionError('Longitude must be between -180 and 180.');
  return { lat: lat + 0, lon: lon + 0 };
}
