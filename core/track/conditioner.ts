import { MAX_ACCURACY_M } from '@/config/limits';
import type { Fix } from '@/types/geo';
import type { JournalEntry, TrackPoint } from '@/types/recording';
import { isRealFix } from './fixes';
import { NEW_SEGMENT, shapeSegment, type ShapingState } from './shaping';
import { NO_SPIKES, removeSpikes, type SpikeState } from './spikes';

/** This many fixes wait, so that one that comes late can still take its place. */
const REORDER_FIXES = 8;
/** At a pause, a waiting fix dated this long after both the pause and the fix before it is false. */
const FUTURE_MS = 60_000;

/** Plain data of a bounded size: storing it and reading it back changes nothing. */
export interface ConditionerState {
  /** When the running stretch began. Null while paused. */
  resumedAtMs: number | null;
  /** The time of the stretches that have ended. */
  earlierMs: number;
  /** Nothing dated before this is taken any more. */
  settledAtMs: number;
  waiting: Fix[];
  spikes: SpikeState;
  shaping: ShapingState;
}

export const NOT_STARTED: ConditionerState = {
  resumedAtMs: null,
  earlierMs: 0,
  settledAtMs: 0,
  waiting: [],
  spikes: NO_SPIKES,
  shaping: NEW_SEGMENT,
};

/** Puts a fix in its place among those waiting. Returns the one that need wait no longer. */
function enqueue(state: ConditionerState, fix: Fix): Fix | undefined {
  const isUsable = isRealFix(fix) && fix.acc <= MAX_ACCURACY_M;
  if (!isUsable || state.resumedAtMs === null || fix.t < state.settledAtMs) return;
  const { waiting } = state;
  let place = waiting.length;
  while (place > 0 && waiting[place - 1]!.t > fix.t) place--;
  if (waiting[place - 1]?.t === fix.t) return;
  waiting.splice(place, 0, fix);
  if (waiting.length <= REORDER_FIXES) return;
  state.settledAtMs = waiting[0]!.t + 1;
  return waiting.shift();
}

function filter(state: ConditionerState, fixes: Fix[], isEnd: boolean, points: TrackPoint[]) {
  const shape = (part: Fix[], endsSegment: boolean) => {
    const shaped = shapeSegment(state.shaping, part, endsSegment);
    state.shaping = shaped.state;
    for (const point of shaped.passed) points.push(point);
  };
  const trusted = removeSpikes(state.spikes, fixes, isEnd);
  state.spikes = trusted.state;
  let start = 0;
  trusted.passed.forEach(({ startsSegment }, index) => {
    if (!startsSegment) return;
    shape(trusted.passed.slice(start, index), true);
    start = index;
  });
  shape(trusted.passed.slice(start), isEnd);
}

/** Ends the running stretch, no earlier than its last fix. Returns the fixes that were waiting. */
function pause(state: ConditionerState, resumedAtMs: number, atMs: number): Fix[] {
  let endMs = Math.max(atMs, state.settledAtMs - 1, resumedAtMs);
  const rest = state.waiting.filter(({ t }) => {
    if (t > endMs + FUTURE_MS) return false;
    endMs = Math.max(endMs, t);
    return true;
  });
  state.earlierMs += endMs - resumedAtMs;
  state.resumedAtMs = null;
  state.settledAtMs = endMs;
  state.waiting = [];
  return rest;
}

/**
 * Takes what has arrived and gives the points that are now final. The result does not depend on
 * how entries are split between calls, and the state passed in is left as it was.
 */
export function condition(before: ConditionerState, entries: readonly JournalEntry[]) {
  const state = { ...before, waiting: before.waiting.slice() };
  const points: TrackPoint[] = [];
  let ordered: Fix[] = [];
  for (const entry of entries) {
    if (!('event' in entry)) {
      const fix = enqueue(state, entry);
      if (fix) ordered.push(fix);
    } else if (entry.event === 'resume' && state.resumedAtMs === null) {
      state.resumedAtMs = state.settledAtMs = Math.max(entry.t, state.settledAtMs);
    } else if (entry.event === 'pause' && state.resumedAtMs !== null) {
      filter(state, ordered.concat(pause(state, state.resumedAtMs, entry.t)), true, points);
      ordered = [];
    }
  }
  if (ordered.length > 0) filter(state, ordered, false, points);
  return { state, points };
}
