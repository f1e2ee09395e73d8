import type { Activity } from '@/config/choices';
import { haversineM, interpolate } from '@/core/geo/sphere';
import type { LatLon, Point } from '@/types/geo';
import type { LegMode } from '@/types/routeLegs';
import type { Layout } from './layout';
import { emptyPlan, legAlong, loosen, positionOf, type Leg, type Plan } from './plan';

/** One undoable step. It returns the same plan where there is nothing to do. */
export type Edit = (plan: Plan, layout: Layout) => Plan;

/** A double click, or a shaky finger, would otherwise leave a leg of no length. */
const SAME_SPOT_M = 0.5;

function replaceLegs(plan: Plan, index: number, count: number, ...legs: Leg[]): Plan {
  return {
    ...plan,
    legs: [...plan.legs.slice(0, index), ...legs, ...plan.legs.slice(index + count)],
  };
}

export const addWaypoint =
  (position: LatLon, mode: LegMode): Edit =>
  (plan) => {
    const to = positionOf(position);
    if (!plan.start) return { ...plan, start: to };
    if (haversineM(plan.legs.at(-1)?.to ?? plan.start, to) < SAME_SPOT_M) return plan;
    return { ...plan, legs: [...plan.legs, { to, mode, activity: plan.activity }] };
  };

export const addStroke =
  (stroke: LatLon[]): Edit =>
  (plan) => {
    if (stroke.length < 2) return plan;
    const points = stroke.map(positionOf);
    const via = points.slice(plan.start ? 0 : 1, -1);
    const leg: Leg = { to: points.at(-1)!, mode: 'freehand', activity: plan.activity, via };
    return { ...plan, start: plan.start ?? points[0]!, legs: [...plan.legs, leg] };
  };

export const returnToStart =
  (mode: LegMode): Edit =>
  (plan, layout) =>
    plan.start ? addWaypoint(plan.start, mode)(plan, layout) : plan;

function withWaypointAt(plan: Plan, index: number, position: LatLon): Plan {
  const to = positionOf(position);
  const legs = plan.legs.map((leg, at) =>
    at === index - 1 ? { ...loosen(leg), to } : at === index ? loosen(leg) : leg,
  );
  return { ...plan, start: index === 0 ? to : plan.start, legs };
}

export const moveWaypoint =
  (index: number, position: LatLon): Edit =>
  (plan) =>
    plan.start && index <= plan.legs.length ? withWaypointAt(plan, index, position) : plan;

export const removeWaypoint =
  (index: number): Edit =>
  (plan) => {
    const [before, after] = [plan.legs[index - 1], plan.legs[index]];
    if (!before && !after) return plan.start && index === 0 ? emptyPlan(plan.activity) : plan;
    if (!before) return { ...plan, start: after!.to, legs: plan.legs.slice(1) };
    if (!after) return replaceLegs(plan, index - 1, 1);
    const joined = loosen(after);
    const via = [...(loosen(before).via ?? []), ...(joined.via ?? [])];
    const mode = before.mode === 'gap' ? 'gap' : joined.mode;
    return replaceLegs(plan, index - 1, 2, {
      ...joined,
      mode,
      via: mode === 'freehand' ? via : undefined,
    });
  };

/** A leg's points, cut half-way along. Both halves hold the middle point. */
export function halvesOf(points: Point[]): [Point[], Point[]] {
  const steps = points.slice(1).map((point, index) => haversineM(points[index]!, point));
  let leftM = steps.reduce((sum, stepM) => sum + stepM, 0) / 2;
  let index = 0;
  while (index < steps.length - 1 && leftM > steps[index]!) leftM -= steps[index++]!;
  const [a, b = a] = [points[index]!, points[index + 1]];
  const fraction = leftM / (steps[index] || 1);
  const ele = a.ele == null || b.ele == null ? null : a.ele + (b.ele - a.ele) * fraction;
  const middle = { ...interpolate(a, b, fraction), ele };
  return [
    [...points.slice(0, index + 1), middle],
    [middle, ...points.slice(index + 1)],
  ];
}

/** Adds a waypoint half-way along a leg, leaving its course alone, or at `position` if given. */
export const insertWaypoint =
  (legIndex: number, position?: LatLon): Edit =>
  (plan, layout) => {
    const [leg, drawn] = [plan.legs[legIndex], layout.legs[legIndex]];
    if (!leg || !drawn) return plan;
    const [first, second] = halvesOf(drawn.points).map((points) => {
      const half = legAlong({ points, grade: drawn.grade }, leg.mode, leg.activity);
      return drawn.isSettled ? half : loosen(half);
    });
    const split = replaceLegs(plan, legIndex, 1, first!, { ...second!, to: leg.to });
    return position ? withWaypointAt(split, legIndex + 1, position) : split;
  };

/** Redraws one leg along trails, or as a straight line. */
export const redrawLeg =
  (legIndex: number, mode: LegMode): Edit =>
  (plan) => {
    const leg = plan.legs[legIndex];
    return leg
      ? replaceLegs(plan, legIndex, 1, { to: leg.to, mode, activity: plan.activity })
      : plan;
  };

/** The same plan with the server's answers written into it, so that it needs no connection. */
export const settle: Edit = (plan, layout) => ({
  ...plan,
  legs: plan.legs.map((leg, index) => {
    const { isSettled, points, grade } = layout.legs[index]!;
    return isSettled && !leg.kept ? { ...leg, via: undefined, kept: { points, grade } } : leg;
  }),
});

/** The same course backwards. Bike legs are snapped again if they can be, for one-way streets. */
export const reverse =
  (canSnap: boolean): Edit =>
  (plan, layout) => {
    const { start, legs } = settle(plan, layout);
    if (!start || legs.length === 0) return plan;
    const reversed = legs.map(({ mode, activity, via, kept }, index): Leg => {
      const isStale = canSnap && mode === 'trail' && activity === 'bike';
      return {
        to: legs[index - 1]?.to ?? start,
        mode,
        activity,
        via: via && [...via].reverse(),
        kept: kept && !isStale ? { ...kept, points: [...kept.points].reverse() } : undefined,
      };
    });
    return { ...plan, start: legs.at(-1)!.to, legs: reversed.reverse() };
  };

/** Without a connection, the legs that are drawn stay as they are. */
export const changeActivity =
  (activity: Activity, canSnap: boolean): Edit =>
  (plan) => {
    if (activity === plan.activity) return plan;
    const redrawn = (leg: Leg) =>
      canSnap && leg.mode === 'trail' ? { ...loosen(leg), activity } : leg;
    return { ...plan, activity, legs: plan.legs.map(redrawn) };
  };

export const clear: Edit = (plan) => (plan.start ? emptyPlan(plan.activity) : plan);
