import { haversineM } from '@/core/geo/sphere';
import type { Fix } from '@/types/geo';
import type { TrackPoint } from '@/types/recording';

/** A fix is judged by this many that follow it, which is also the longest spike removed. */
const WITNESSES = 10;
/** With too few steps to tell the pace, nothing faster than this is believed. */
const UNWITNESSED_PACE_MPS = 30;
/** A jump both this long and this fast was not travelled, even if the fixes stay there. */
const LEAP_M = 200;
const LEAP_MPS = 50;
/** A height this far from both of its neighbours, on the same side, is unknown. */
const HEIGHT_SPIKE_M = 30;

export interface SpikeState {
  last: Fix | null;
  held: Fix[];
}

export const NO_SPIKES: SpikeState = { last: null, held: [] };

const secondsBetween = (a: Fix, b: Fix) => (b.t - a.t) / 1000;
const speedMps = (a: Fix, b: Fix) => haversineM(a, b) / secondsBetween(a, b);

/** The usual speed over these fixes, which a few jumps among them do not change. */
function paceMps(fixes: Fix[]): number {
  const speeds = fixes.slice(1).map((fix, index) => speedMps(fixes[index]!, fix));
  const pace = speeds.sort((a, b) => a - b)[Math.floor((speeds.length - 1) / 3)] ?? 0;
  return speeds.length < 3 ? Math.min(pace, UNWITNESSED_PACE_MPS) : pace;
}

// Speed alone cannot tell a spike, since skiers and pilots are fast too. A change of pace can.
function judge(last: Fix | null, fix: Fix, after: Fix[]): 'keep' | 'drop' | 'leap' {
  const stepM = last ? haversineM(last, fix) : 0;
  if (last && stepM <= last.acc + fix.acc) return 'keep';

  const limitMps = 3 * paceMps([...(last ? [last] : []), fix, ...after]) + 3;
  const isJump = (a: Fix, b: Fix) =>
    haversineM(a, b) > limitMps * secondsBetween(a, b) + a.acc + b.acc;
  if (!last) {
    return after.filter((next) => isJump(fix, next)).length * 2 > after.length ? 'drop' : 'keep';
  }

  const jumpsOut = isJump(last, fix);
  const comesBack = after.some(
    (next, index) =>
      haversineM(fix, next) > 2 * haversineM(last, next) && isJump(after[index - 1] ?? fix, next),
  );
  if (comesBack || (jumpsOut && after.length < 2)) return 'drop';
  return jumpsOut && stepM > LEAP_M && speedMps(last, fix) > LEAP_MPS ? 'leap' : 'keep';
}

function hasHeightSpike(last: Fix | null, { ele }: Fix, after: Fix[]): boolean {
  const [a, b] = last ? [last.ele, after[0]?.ele] : [after[0]?.ele, after[1]?.ele];
  if (ele == null || a == null || b == null) return false;
  const beyondM = Math.max(ele - Math.max(a, b), Math.min(a, b) - ele);
  const hasSparseFixes = last !== null && secondsBetween(last, after[0]!) > 60;
  return !hasSparseFixes && beyondM > HEIGHT_SPIKE_M + Math.abs(a - b);
}

/** Drops fixes that jump away and back. Where they jump far and stay, a new segment starts. */
export function removeSpikes(state: SpikeState, incoming: Fix[], isEnd: boolean) {
  const fixes = state.held.concat(incoming);
  const judged = isEnd ? fixes.length : Math.max(0, fixes.length - WITNESSES);
  const passed: TrackPoint[] = [];
  let { last } = state;
  for (let index = 0; index < judged; index++) {
    const fix = fixes[index]!;
    const after = fixes.slice(index + 1, index + 1 + WITNESSES);
    const verdict = judge(last, fix, after);
    if (verdict === 'drop') continue;
    const kept = hasHeightSpike(last, fix, after) ? { ...fix, ele: null } : fix;
    passed.push(verdict === 'leap' ? { ...kept, startsSegment: true } : kept);
    last = fix;
  }
  return { state: isEnd ? NO_SPIKES : { last, held: fixes.slice(judged) }, passed };
}
