import { z } from 'zod';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

/** `ele` is metres above sea level. Absent or null means unknown, never 0. */
export const pointSchema = latLonSchema.extend({ ele: z.number().nullish() });
export type Point = z.infer<typeof pointSchema>;

/** West is greater than east where the box crosses 180°. */
export const boundsSchema = z.object({
  s: latLonSchema.shape.lat,
  w: latLonSchema.shape.lon,
  n: latLonSchema.shape.lat,
  e: latLonSchema.shape.lon,
});
export type Bounds = z.infer<typeof boundsSchema>;

/** One GPS reading: `t` in epoch milliseconds, `acc` the horizontal accuracy in metres. */
export interface Fix extends Point {
  t: number;
  acc: number;
}

/** Nothing counts between a point listed in `segmentStarts` and the one before it. */
export interface Line<P extends Point = Point> {
  points: P[];
  /** Rising indexes into `points`; 0 is implied and not listed. */
  segmentStarts: number[];
}

/** `zoom` is that of 256-pixel tiles on every platform. */
export interface Camera {
  center: LatLon;
  zoom: number;
  headingDeg: number;
}

export interface MapViewport extends Camera {
  bounds: Bounds;
}
