import { segmentsOf } from '@/core/geo/line';
import type { LatLon, Line } from '@/types/geo';

const OUTLINE_POINTS = 200;

const toMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

export function outlineOf(line: Line): Line {
  const step = Math.ceil(line.points.length / OUTLINE_POINTS);
  const points: LatLon[] = [];
  const segmentStarts: number[] = [];
  for (const segment of segmentsOf(line)) {
    if (points.length > 0) segmentStarts.push(points.length);
    segment.forEach(({ lat, lon }, index) => {
      if (index % step === 0 || index === segment.length - 1) {
        points.push({ lat: toMetre(lat), lon: toMetre(lon) });
      }
    });
  }
  return { points, segmentStarts };
}
