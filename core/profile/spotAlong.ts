import { interpolate } from '@/core/geo/sphere';
import type { Point } from '@/types/geo';

export interface Spot extends Point {
  distanceM: number;
}

/** The place at a distance along a line. It is never in the gap between two segments. */
export function spotAlong(points: Point[], distanceAtM: Float64Array, wantedM: number): Spot {
  const distanceM = Math.max(0, Math.min(wantedM, distanceAtM[points.length - 1]!));
  let after = points.length - 1;
  for (let low = 0; low < after;) {
    const middle = (low + after) >> 1;
    if (distanceAtM[middle]! < distanceM) low = middle + 1;
    else after = middle;
  }
  const to = points[after]!;
  if (distanceAtM[after] === distanceM) return { lat: to.lat, lon: to.lon, ele: to.ele, distanceM };

  const from = points[after - 1]!;
  const fromM = distanceAtM[after - 1]!;
  const fraction = (distanceM - fromM) / (distanceAtM[after]! - fromM);
  const ele = from.ele == null || to.ele == null ? null : from.ele + (to.ele - from.ele) * fraction;
  return { ...interpolate(from, to, fraction), ele, distanceM };
}
