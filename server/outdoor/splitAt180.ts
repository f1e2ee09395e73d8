import type { Bounds } from '@/types/geo';

/** A box that crosses 180° becomes one on each side. */
export function splitAt180(bounds: Bounds): Bounds[] {
  return bounds.w <= bounds.e
    ? [bounds]
    : [
        { ...bounds, e: 180 },
        { ...bounds, w: -180 },
      ];
}
