import type { Fix } from '@/types/geo';
import type { TrackPoint } from '@/types/recording';
import { NO_HEIGHT, steadyHeights } from './heights';
import { NO_SAMPLES, takeSamples } from './sampling';
import { NO_SMOOTHING, smooth } from './smoothing';
import { collapseStops, HALT, NO_STOP, REST } from './stops';

export const NEW_SEGMENT = {
  sampling: NO_SAMPLES,
  smoothing: NO_SMOOTHING,
  rests: NO_STOP,
  halts: NO_STOP,
  heights: NO_HEIGHT,
  hasPoints: false,
};
export type ShapingState = typeof NEW_SEGMENT;

/** To a centimetre across and a decimetre up, which is what a GPX file keeps. */
function round({ t, lat, lon, ele, acc }: Fix): TrackPoint {
  return {
    t,
    lat: Math.round(lat * 1e7) / 1e7,
    lon: Math.round(lon * 1e7) / 1e7,
    ele: ele == null ? null : Math.round(ele * 10) / 10,
    acc: Math.round(acc * 10) / 10,
  };
}

/** Turns the trusted fixes of one segment into its points. Each step holds back what it must. */
export function shapeSegment(state: ShapingState, fixes: Fix[], isEnd: boolean) {
  const sampling = takeSamples(state.sampling, fixes, isEnd);
  const smoothing = smooth(state.smoothing, sampling.passed, isEnd);
  const rests = collapseStops(REST, state.rests, smoothing.passed, isEnd);
  const halts = collapseStops(HALT, state.halts, rests.passed, isEnd);
  const heights = steadyHeights(state.heights, halts.passed);
  const passed = heights.passed.map(round);
  if (passed[0] && !state.hasPoints) passed[0].startsSegment = true;
  const next: ShapingState = {
    sampling: sampling.state,
    smoothing: smoothing.state,
    rests: rests.state,
    halts: halts.state,
    heights: heights.state,
    hasPoints: state.hasPoints || passed.length > 0,
  };
  return { state: isEnd ? NEW_SEGMENT : next, passed };
}
