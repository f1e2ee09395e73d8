import type { Activity, MarkerIcon } from '@/config/choices';
import type { Line, Point } from '@/types/geo';
import type { RoutePoint } from '@/types/records';

export interface GpxLine extends Line<RoutePoint> {
  name: string | null;
  activity: Activity | null;
}

export interface GpxWaypoint extends Point {
  name: string | null;
  description: string;
  icon: MarkerIcon;
}

/** What had to be left out of the points that were read. */
export interface GpxLosses {
  /** Points whose coordinates are missing or impossible. */
  skippedPoints: number;
  skippedHeights: number;
  skippedTimes: number;
}

export interface GpxContent extends GpxLosses {
  /** The first track that has points, else the first such route. */
  line: GpxLine | null;
  waypoints: GpxWaypoint[];
  /** The other tracks and routes that have points. */
  skippedTracks: number;
  skippedRoutes: number;
}

/** A file that cannot be imported. The message names the cause and is fit to show. */
export class GpxError extends Error {}
