import { MAX_ACCURACY_M } from '@/config/limits';
import type { Fix } from '@/types/geo';

export const OFF_TRACK_M = 50;
export const OFF_TRACK_FIXES = 3;
/** Nearer than `OFF_TRACK_M`, so that hovering at the limit does not flicker. */
export const BACK_ON_TRACK_M = 40;
export const ARRIVAL_M = 20;
export const WRONG_WAY_M = 100;
/** Vaguer fixes come from masts and Wi-Fi, and say nothing of progress. */
const USABLE_ACCURACY_M = 100;

export const isWeak = (fix: Fix) => fix.acc > MAX_ACCURACY_M;
export const isUsable = (fix: Fix) => fix.acc <= USABLE_ACCURACY_M;

/** The distance from the line beyond which this fix is certainly off it. */
export const offTrackLimitM = (fix: Fix) => OFF_TRACK_M + (isWeak(fix) ? fix.acc : 0);
