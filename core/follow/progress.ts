import { haversineM } from '@/core/geo/sphere';
import type { Fix, LatLon } from '@/types/geo';
import type { Course } from './Course';
import { APPROACHING, watchOffTrack, type OffTrackWatch } from './offTrack';
import { NO_PACE, trackPace, type Pace } from './pace';
import { place, reversePlacing, UNPLACED, type Placing } from './placing';
import {
  ARRIVAL_M,
  BACK_ON_TRACK_M,
  isUsable,
  isWeak,
  OFF_TRACK_FIXES,
  OFF_TRACK_M,
  WRONG_WAY_M,
} from './rules';

/** All that following knows, as plain data that can be stored after any fix. */
export interface Progress {
  placing: Placing;
  watch: OffTrackWatch;
  pace: Pace;
  lastFix: Fix | null;
  lastUsableFix: Fix | null;
  /** The last usable fix was a leap from the one before. */
  hasLeapt: boolean;
  alongM: number;
  /** Where to head for, while the user is away from the line. */
  target: LatLon | null;
  isInGap: boolean;
  isWrongWay: boolean;
  /** Someone who sets out from the end has not arrived there. */
  hasBeenShortOfEnd: boolean;
  hasArrived: boolean;
}

export const NO_PROGRESS: Progress = {
  placing: UNPLACED,
  watch: APPROACHING,
  pace: NO_PACE,
  lastFix: null,
  lastUsableFix: null,
  hasLeapt: false,
  alongM: 0,
  target: null,
  isInGap: false,
  isWrongWay: false,
  hasBeenShortOfEnd: false,
  hasArrived: false,
};

/** A fix a little older than the last is a repeat. One much older means the clock was set back. */
const REPEAT_WITHIN_MS = 60_000;
const LEAP_M = 25;
const LEAP_MPS = 15;

function isRepeat(last: Fix, fix: Fix): boolean {
  if (fix.t === last.t) return fix.lat === last.lat && fix.lon === last.lon;
  return fix.t < last.t && last.t - fix.t < REPEAT_WITHIN_MS;
}

function isLeap(from: Fix | null, to: Fix): boolean {
  return from !== null && haversineM(from, to) > LEAP_M + (LEAP_MPS * (to.t - from.t)) / 1000;
}

/** The far side of the gap that the user is crossing, as on a lift between two segments. */
function endOfGap(course: Course, { guesses: [guess] }: Placing, fix: Fix): LatLon | undefined {
  if (!guess) return undefined;
  return course.gaps.find(({ alongM, from, to }) => {
    if (Math.abs(alongM - guess.alongM) > 2 * OFF_TRACK_M) return false;
    const widthM = haversineM(from, to);
    return widthM > OFF_TRACK_M && haversineM(from, fix) + haversineM(fix, to) < 1.5 * widthM;
  })?.to;
}

/** Takes one raw fix. `alert` is true on the fix that should vibrate. */
export function advance(
  course: Course,
  before: Progress,
  fix: Fix,
): { progress: Progress; alert: boolean } {
  if (before.lastFix && isRepeat(before.lastFix, fix)) return { progress: before, alert: false };

  const progress = { ...before, lastFix: fix };
  const placement = isUsable(fix) ? moveAlong(course, progress, fix) : undefined;
  let offsetM = placement?.offsetM ?? Infinity;
  let target: LatLon | null = null;
  progress.isInGap = false;
  if (offsetM > BACK_ON_TRACK_M) {
    const farSide = endOfGap(course, progress.placing, fix);
    target = farSide ?? course.index.nearest(fix);
    offsetM = Math.min(offsetM, haversineM(fix, target));
    progress.isInGap = farSide !== undefined && before.watch.status !== 'off';
  }
  if (before.hasArrived) return { progress, alert: false };

  const { watch, alert } = watchOffTrack(before.watch, fix, progress.isInGap ? 0 : offsetM);
  progress.watch = watch;
  progress.target = target;

  const mayBeSpike =
    progress.hasLeapt || (watch.fixesBeyond > 0 && watch.fixesBeyond < OFF_TRACK_FIXES);
  if (placement && watch.status !== 'approaching' && !mayBeSpike) {
    const isOnLine = placement.offsetM <= OFF_TRACK_M;
    progress.pace = trackPace(course, before.pace, fix, isOnLine ? progress.alongM : null);
    const remainingM = course.lengthM - progress.alongM;
    const arrivalM = Math.min(ARRIVAL_M, course.lengthM / 4);
    progress.hasBeenShortOfEnd ||= remainingM > 2.5 * arrivalM;
    progress.hasArrived =
      progress.hasBeenShortOfEnd && remainingM <= arrivalM && target === null && !isWeak(fix);
  }
  return { progress, alert };
}

/** A leap is shown at once, but is remembered only when the next fix does not leap back. */
function moveAlong(course: Course, progress: Progress, fix: Fix) {
  const last = progress.lastUsableFix;
  const placement = place(course, progress.placing, fix, last ? fix.t - last.t : 0);
  progress.hasLeapt = !progress.hasLeapt && isLeap(last, fix);
  progress.lastUsableFix = fix;
  if (!progress.hasLeapt) progress.placing = placement.placing;
  if (placement.guess) {
    progress.alongM = Math.max(0, placement.guess.alongM);
    progress.isWrongWay = placement.guess.backedM >= WRONG_WAY_M;
  }
  return placement;
}

/** The same progress, for `course` walked the other way. */
export function reverseProgress(course: Course, progress: Progress): Progress {
  const placing = reversePlacing(course, progress.placing);
  return {
    ...progress,
    placing,
    alongM: Math.max(0, placing.guesses[0]?.alongM ?? 0),
    pace: { ...progress.pace, checkpoint: null, mark: null },
    isWrongWay: false,
    hasBeenShortOfEnd: false,
    hasArrived: false,
  };
}
