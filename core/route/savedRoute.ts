import type { Route } from '@/types/records';
import type { RouteLeg } from '@/types/routeLegs';
import type { Layout } from './layout';
import { legAlong, loosen, PLAN_MAX_LEGS, positionOf, type Plan } from './plan';

/** A route that was not drawn here gets about this many handles to take hold of. */
const IMPORTED_LEGS = 20;

/** Any client may have written the record, so its legs are used only if they fit its points. */
function fittingLegs({ legs = [], points }: Route): RouteLeg[] | null {
  const fits =
    legs.length <= PLAN_MAX_LEGS &&
    legs.at(-1)?.endIndex === points.length - 1 &&
    legs.every(({ endIndex }, index) => endIndex >= (legs[index - 1]?.endIndex ?? 0));
  return fits ? legs : null;
}

function evenLegs(pointCount: number): RouteLeg[] {
  const count = Math.min(IMPORTED_LEGS, pointCount - 1);
  return Array.from({ length: count }, (_, index) => ({
    endIndex: Math.round(((index + 1) * (pointCount - 1)) / count),
    mode: 'freehand',
  }));
}

export function planOfRoute(route: Route): Plan {
  const { activity, segmentStarts } = route;
  // Times of day belong to the line as it was recorded, not to an edited one.
  const points = route.points.map(({ lat, lon, ele }) => ({ lat, lon, ele }));
  const savedLegs = fittingLegs(route) ?? evenLegs(points.length);
  const gapEnds = new Set(segmentStarts.filter((index) => index < points.length));
  const ends = new Set([...savedLegs.map((leg) => leg.endIndex), ...gapEnds]);
  for (const index of gapEnds) ends.add(index - 1);
  ends.delete(0);

  const legs = [...ends]
    .sort((a, b) => a - b)
    .map((end, index, all) => {
      const { mode, grade, isUnsnapped } = savedLegs.find(({ endIndex }) => endIndex >= end)!;
      const course = { points: points.slice(all[index - 1] ?? 0, end + 1), grade };
      const leg = legAlong(course, gapEnds.has(end) ? 'gap' : mode, activity);
      return isUnsnapped ? loosen(leg) : leg;
    });
  return { activity, start: positionOf(points[0]!), legs };
}

export function geometryOfPlan(plan: Plan, { line, legs, distanceM, ascentM, descentM }: Layout) {
  const savedLegs = legs.map(({ endIndex, grade, state }, index): RouteLeg => ({
    endIndex,
    mode: plan.legs[index]!.mode === 'trail' ? 'trail' : 'freehand',
    ...(grade && { grade }),
    ...(state !== 'drawn' && { isUnsnapped: true }),
  }));
  return { ...line, legs: savedLegs, distanceM, ascentM, descentM };
}
