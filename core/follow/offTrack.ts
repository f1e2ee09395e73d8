import type { Fix } from '@/types/geo';
import { BACK_ON_TRACK_M, isUsable, OFF_TRACK_FIXES, offTrackLimitM } from './rules';

export interface OffTrackWatch {
  /** Someone still on the way to the line is not off it. */
  status: 'approaching' | 'on' | 'off';
  fixesBeyond: number;
  /** Until this time, drifting just past the limit is not a new departure. */
  quietUntilMs: number;
}

export const APPROACHING: OffTrackWatch = {
  status: 'approaching',
  fixesBeyond: 0,
  quietUntilMs: 0,
};

/** A return that barely counts may be GPS drift, so for a while leaving again takes more than drift. */
const DRIFT_M = 20;
const CLEARLY_BACK_M = 30;
const QUIET_MS = 5 * 60_000;

export function watchOffTrack(
  watch: OffTrackWatch,
  fix: Fix,
  offsetM: number,
): { watch: OffTrackWatch; alert: boolean } {
  let { status, quietUntilMs } = watch;
  const fixesBeyond = offsetM > offTrackLimitM(fix) ? watch.fixesBeyond + 1 : 0;
  if (isUsable(fix) && offsetM <= BACK_ON_TRACK_M) {
    if (status === 'off') quietUntilMs = fix.t + QUIET_MS;
    if (offsetM <= CLEARLY_BACK_M) quietUntilMs = 0;
    status = 'on';
  }
  // The clock may have been set back.
  quietUntilMs = Math.min(quietUntilMs, fix.t + QUIET_MS);
  const isQuiet = fix.t < quietUntilMs && offsetM < offTrackLimitM(fix) + DRIFT_M;
  const alert = status === 'on' && fixesBeyond >= OFF_TRACK_FIXES && !isQuiet;
  return { watch: { status: alert ? 'off' : status, fixesBeyond, quietUntilMs }, alert };
}
