import { segmentsOf } from '@/core/geo/line';
import { simplify } from '@/core/geo/simplify';
import type { LatLon, Line } from '@/types/geo';

/** A line is kept to within this share of its length: about a pixel when it fills the screen. */
const TOLERANCE_SHARE = 1 / 1500;
/** Longer lines are thinned evenly first, which bounds the work and the result. */
const MOST_POINTS_LOOKED_AT = 2000;

const toMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

export function outlineOf(line: Line, distanceM: number): Line {
  const step = Math.ceil(line.points.length / MOST_POINTS_LOOKED_AT);
  const segments = segmentsOf(line);
  const segmentStep = Math.ceil(segments.length / MOST_POINTS_LOOKED_AT);
  const points: LatLon[] = [];
  const segmentStarts: number[] = [];
  for (const segment of everyNth(segments, segmentStep)) {
    if (points.length > 0) segmentStarts.push(points.length);
    for (const { lat, lon } of simplify(everyNth(segment, step), distanceM * TOLERANCE_SHARE)) {
      points.push({ lat: toMetre(lat), lon: toMetre(lon) });
    }
  }
  return { points, segmentStarts };
}

/** The last is always kept. */
function everyNth<Item>(items: Item[], step: number): Item[] {
  if (step === 1 || items.length < 3) return items;
  const kept = [];
  for (let index = 0; index < items.length - 1; index += step) kept.push(items[index]!);
  return [...kept, items.at(-1)!];
}
