import { MOVING_SPEED_MPS } from '@/config/limits';
import { haversineM } from '@/core/geo/sphere';
import type { Point } from '@/types/geo';
import type { LiveView, TrackPoint } from '@/types/recording';
import { condition, type ConditionerState } from './conditioner';
import { TrackTotals } from './TrackTotals';

/** A native map converts a whole line on each change, so only a short one may change. */
const CHUNK_POINTS = 500;
const SPEED_OVER_MS = 6000;

/** Adds points to the open chunk, moving it to `frozen` when it is full or its segment ends. */
function extend(frozen: Point[][], open: Point[], points: readonly TrackPoint[]): Point[] {
  for (const point of points) {
    if (point.startsSegment || open.length === CHUNK_POINTS) {
      if (open.length > 1) frozen.push(open);
      open = point.startsSegment ? [] : open.slice(-1);
    }
    open.push(point);
  }
  return open;
}

function latestSpeedMps(tail: readonly TrackPoint[]): number | null {
  const end = tail.length - 1;
  let start = end;
  while (
    start > 0 &&
    !tail[start]!.startsSegment &&
    tail[end]!.t - tail[start]!.t < SPEED_OVER_MS
  ) {
    start--;
  }
  if (start === end) return null;
  let distanceM = 0;
  for (let at = start; at < end; at++) distanceM += haversineM(tail[at]!, tail[at + 1]!);
  const speedMps = (distanceM * 1000) / (tail[end]!.t - tail[start]!.t);
  return speedMps < MOVING_SPEED_MPS ? 0 : speedMps;
}

/** The figures and the line of a recording under way. No step costs more as the track grows. */
export class LiveTrack {
  private readonly totals = new TrackTotals();
  private readonly frozen: Point[][] = [];
  private open: Point[] = [];

  /** Takes the points that have become final. */
  add(points: readonly TrackPoint[]): void {
    for (const point of points) this.totals.add(point);
    this.open = extend(this.frozen, this.open, points);
  }

  /** The track as it would be saved if it were stopped now. */
  view(conditioner: ConditionerState, nowMs: number): LiveView {
    const { state, points: tail } = condition(conditioner, [{ t: nowMs, event: 'pause' }]);
    const chunks = this.frozen.slice();
    const last = extend(chunks, this.open.slice(), tail);
    return {
      ...this.totals.figuresWith(tail),
      elapsedMs: state.earlierMs,
      speedMps: latestSpeedMps(tail),
      chunks: last.length > 1 ? [...chunks, last] : chunks,
    };
  }
}
