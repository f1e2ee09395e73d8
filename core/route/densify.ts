import { haversineM, interpolate } from '@/core/geo/sphere';
import type { Point } from '@/types/geo';

/** Adds points, without heights, so that no step is longer than `maxStepM`. */
export function densify(points: readonly Point[], maxStepM: number): Point[] {
  const dense: Point[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous) {
      const steps = Math.ceil(haversineM(previous, point) / maxStepM);
      for (let step = 1; step < steps; step++) {
        const { lat, lon } = interpolate(previous, point, step / steps);
        dense.push({ lat: Math.round(lat * 1e7) / 1e7, lon: Math.round(lon * 1e7) / 1e7 });
      }
    }
    dense.push(point);
  });
  return dense;
}
