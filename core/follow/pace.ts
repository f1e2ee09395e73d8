import { haversineM } from '@/core/geo/sphere';
import type { Fix, LatLon } from '@/types/geo';
import type { Course } from './Course';

interface Checkpoint extends LatLon {
  t: number;
  /** Null off the line. */
  alongM: number | null;
}

export interface Pace {
  checkpoint: Checkpoint | null;
  /** The last ten minutes, oldest first. */
  laps: { endMs: number; durationS: number; distanceM: number }[];
  /** Where the stretch now being timed against the plan began. */
  mark: { t: number; alongM: number } | null;
  plannedS: number;
  takenS: number;
}

export const NO_PACE: Pace = { checkpoint: null, laps: [], mark: null, plannedS: 0, takenS: 0 };

const WINDOW_MS = 10 * 60_000;
/** Long enough that GPS drift does not add up to a walk. */
const LAP_MS = 15_000;
const MIN_MEASURED_S = 45;
/** Faster than this is a wrong fix, or a leap in place, and not travel. */
const MAX_SPEED_MPS = 50;
const TIMED_STRETCH_M = 30;
/** A stretch counts for at most this many times the usual, so that lunch is not slowness. */
const MAX_SLOWDOWN = 3;
/** The plan weighs as much as this much walking, so the first minutes cannot swing the estimate. */
const PLAN_WEIGHT_S = 300;

/** Progress along the line knows the bends between two fixes, unless it leapt. */
function travelledM(from: Checkpoint, to: Checkpoint): { distanceM: number; isAlong: boolean } {
  const straightM = haversineM(from, to);
  if (from.alongM === null || to.alongM === null) return { distanceM: straightM, isAlong: false };
  const alongM = Math.abs(to.alongM - from.alongM);
  const isAlong = alongM <= 2 * straightM + 30 && straightM <= 2 * alongM + 30;
  return { distanceM: isAlong ? alongM : straightM, isAlong };
}

export function trackPace(course: Course, pace: Pace, fix: Fix, alongM: number | null): Pace {
  const { t, lat, lon } = fix;
  const checkpoint = { t, lat, lon, alongM };
  const markHere = alongM === null ? null : { t, alongM };
  const last = pace.checkpoint;
  if (!last || t < last.t || t - last.t > WINDOW_MS) {
    return { ...pace, checkpoint, laps: [], mark: markHere };
  }
  if (t - last.t < LAP_MS) return pace;

  const durationS = (t - last.t) / 1000;
  const { distanceM, isAlong } = travelledM(last, checkpoint);
  const isTravel = distanceM <= MAX_SPEED_MPS * durationS;
  const laps = pace.laps.filter((lap) => lap.endMs > t - WINDOW_MS);
  if (isTravel) laps.push({ endMs: t, durationS, distanceM });

  const next = { ...pace, checkpoint, laps };
  const { mark } = pace;
  if (!mark || alongM === null || !isAlong || !isTravel || alongM < mark.alongM - TIMED_STRETCH_M) {
    next.mark = markHere;
  } else if (alongM >= mark.alongM + TIMED_STRETCH_M) {
    const plannedS = course.plannedS(mark.alongM, alongM);
    next.plannedS += plannedS;
    next.takenS += Math.min((t - mark.t) / 1000, MAX_SLOWDOWN * plannedS * paceFactor(pace));
    next.mark = markHere;
  }
  return next;
}

/** Over the last ten minutes, stops included. Null until there is enough to go by. */
export function averageSpeedMps({ laps }: Pace): number | null {
  let durationS = 0;
  let distanceM = 0;
  for (const lap of laps) {
    durationS += lap.durationS;
    distanceM += lap.distanceM;
  }
  return durationS < MIN_MEASURED_S ? null : distanceM / durationS;
}

/** Above 1 for someone slower than the plan. */
export function paceFactor({ plannedS, takenS }: Pace): number {
  return (takenS + PLAN_WEIGHT_S) / (plannedS + PLAN_WEIGHT_S);
}
