import { MOVING_SPEED_MPS } from '@/config/limits';
import { bearingDeg, haversineM } from '@/core/geo/sphere';
import type { LatLon } from '@/types/geo';
import type { Course } from './Course';
import { defaultSpeedMps } from './duration';
import { averageSpeedMps, paceFactor } from './pace';
import type { Progress } from './progress';
import { isWeak } from './rules';

export interface Guidance {
  /** `inGap` is between two segments, where no line is drawn and so none can be left. */
  status: 'waiting' | 'approaching' | 'on' | 'inGap' | 'off' | 'arrived';
  alongM: number;
  remainingM: number;
  /** Null for a line without heights. */
  remainingAscentM: number | null;
  /** At the recent speed. Null while that is too slow to go by. */
  timeLeftS: number | null;
  /** Allowing for the climbs ahead, at the pace so far. Null for a line without heights. */
  timeLeftWithClimbsS: number | null;
  wayToLine: { to: LatLon; distanceM: number; bearingDeg: number } | null;
  isWeakSignal: boolean;
  isWrongWay: boolean;
}

function statusOf({ lastFix, hasArrived, isInGap, watch }: Progress): Guidance['status'] {
  if (!lastFix) return 'waiting';
  if (hasArrived) return 'arrived';
  return isInGap ? 'inGap' : watch.status;
}

export function guidanceOf(course: Course, progress: Progress): Guidance {
  const { alongM, lastFix, target, pace } = progress;
  const status = statusOf(progress);
  const ahead = course.stretch(alongM);
  const speedMps = averageSpeedMps(pace) ?? defaultSpeedMps(course.activity);
  const isAway = status === 'approaching' || status === 'off' || status === 'inGap';
  return {
    status,
    alongM,
    remainingM: Math.max(0, ahead.distanceM),
    remainingAscentM: course.hasHeights ? ahead.ascentM : null,
    timeLeftS: speedMps < MOVING_SPEED_MPS ? null : ahead.distanceM / speedMps,
    timeLeftWithClimbsS: course.hasHeights ? course.plannedS(alongM) * paceFactor(pace) : null,
    wayToLine:
      isAway && lastFix && target
        ? {
            to: target,
            distanceM: haversineM(lastFix, target),
            bearingDeg: bearingDeg(lastFix, target),
          }
        : null,
    isWeakSignal: lastFix !== null && isWeak(lastFix),
    isWrongWay: status === 'on' && progress.isWrongWay,
  };
}
