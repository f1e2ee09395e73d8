import type { Fix } from '@/types/geo';
import { BACK_ON_TRACK_M, isUsable, OFF_TRACK_FIXES, offTrackLimitM } from './rules';

export interface OffTrackWatch {
  /** Someone still on the way to the line is not off it. */
  status: 'approaching' | 'on' | 'off';
  fixesBeyond: number;
  /** How far past the limit the next alert is due. Null once it has sounded for this departure. */
  marginM: number | null;
}

export const APPROACHING: OffTrackWatch = { status: 'approaching', fixesBeyond: 0, marginM: 0 };

/** A return that barely counts may be GPS drift, so a new alert then takes more than drift. */
const DRIFT_M = 20;
const CLEARLY_BACK_M = 30;

export function watchOffTrack(
  watch: OffTrackWatch,
  fix: Fix,
  offsetM: number,
): { watch: OffTrackWatch; alert: boolean } {
  let { status, marginM } = watch;
  const beyondM = offsetM - offTrackLimitM(fix);
  const fixesBeyond = beyondM > 0 ? watch.fixesBeyond + 1 : 0;
  if (isUsable(fix) && offsetM <= BACK_ON_TRACK_M) {
    status = 'on';
    marginM = offsetM <= CLEARLY_BACK_M ? 0 : (marginM ?? DRIFT_M);
  }
  const isOff = status !== 'approaching' && fixesBeyond >= OFF_TRACK_FIXES;
  const alert = isOff && marginM !== null && beyondM > marginM;
  return {
    watch: { status: isOff ? 'off' : status, fixesBeyond, marginM: alert ? null : marginM },
    alert,
  };
}
