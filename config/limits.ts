export const LINE_NAME_MAX_CHARS = 80;
export const MARKER_NAME_MAX_CHARS = 60;
export const DESCRIPTION_MAX_CHARS = 1000;
export const POLYGON_MIN_VERTICES = 3;
export const POLYGON_MAX_VERTICES = 500;
export const GPX_MAX_BYTES = 10 * 1024 * 1024;
/** More points than a GPX file of the largest size can hold. */
export const LINE_MAX_POINTS = 500_000;
/** Fixes less accurate than this are not recorded, and count as a weak signal when following. */
export const MAX_ACCURACY_M = 30;
export const MOVING_SPEED_MPS = 0.5;
export const ASCENT_HYSTERESIS_M = 3;
/** After this long without a usable fix, the position is shown as old. */
export const STALE_POSITION_MS = 60_000;
