import type { Activity } from '@/config/choices';
import { simplify } from '@/core/geo/simplify';
import type { LatLon, Point } from '@/types/geo';
import type { LegMode, TrailGrade } from '@/types/routeLegs';

export const PLAN_MAX_LEGS = 1000;
/** Enough to drop the points that were added to a straight line only to carry heights. */
const STRAIGHT_WITHIN_M = 0.05;

export interface Course {
  points: Point[];
  grade?: TrailGrade;
}

/** What the user asked for between one waypoint and the next. */
export interface Leg {
  to: LatLon;
  /** A gap joins two segments of an imported route, and counts for nothing. */
  mode: LegMode | 'gap';
  /** Whose trails a trail leg takes. */
  activity: Activity;
  /** The bends of a freehand stroke. */
  via?: LatLon[];
  /** A course that is already settled, as in a saved route. It stands until an end is moved. */
  kept?: Course;
}

/** Never changed in place, so that undo is a list of plans. Waypoint n is where leg n starts. */
export interface Plan {
  activity: Activity;
  start: LatLon | null;
  legs: Leg[];
}

export const positionOf = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

export const emptyPlan = (activity: Activity): Plan => ({ activity, start: null, legs: [] });

/** The leg without its settled course, ready to be worked out again. A stroke keeps its bends. */
export function loosen({ kept, ...leg }: Leg): Leg {
  if (!kept || leg.mode !== 'freehand') return leg;
  // Twice, since each pass keeps the ends of the runs that it works in.
  const bends = simplify(simplify(kept.points, STRAIGHT_WITHIN_M), STRAIGHT_WITHIN_M);
  return { ...leg, via: bends.slice(1, -1).map(positionOf) };
}

/** A leg along a known course. A freehand one without heights is left open to get them. */
export function legAlong(course: Course, mode: Leg['mode'], activity: Activity): Leg {
  const leg = { to: positionOf(course.points.at(-1)!), mode, activity, kept: course };
  const hasHeights = course.points.some(({ ele }, index) => index > 0 && ele != null);
  return mode === 'freehand' && !hasHeights ? loosen(leg) : leg;
}
