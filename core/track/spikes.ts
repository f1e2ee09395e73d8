import { haversineM } from '@/core/geo/sphere';
import type { Fix } from '@/types/geo';
import type { TrackPoint } from '@/types/recording';

/** A fix is judged by this many that follow it, which is also the longest spike removed. */
const WITNESSES = 10;
const PACE_STEPS = 3;
/** With fewer steps than tell the pace, nothing faster than this is believed. */
const UNWITNESSED_PACE_MPS = 30;
/** A jump both this long and this fast was not travelled, even if the fixes stay there. */
const LEAP_M = 200;
const LEAP_MPS = 50;
/** A height that changes by more than this much, plus this rate, is unknown. */
const HEIGHT_JUMP_M = 30;
const HEIGHT_JUMP_MPS = 15;

export interface SpikeState {
  /** The last fixes kept, which tell the pace where few follow. */
  recent: Fix[];
  lastWithHeight: Fix | null;
  held: Fix[];
}

export const NO_SPIKES: SpikeState = { recent: [], lastWithHeight: null, held: [] };

const secondsBetween = (a: Fix, b: Fix) => (b.t - a.t) / 1000;
const speedMps = (a: Fix, b: Fix) => haversineM(a, b) / secondsBetween(a, b);

/** The usual speed over these fixes, which a few jumps among them do not change. */
function paceMps(fixes: Fix[]): number {
  const speeds = fixes.slice(1).map((fix, index) => speedMps(fixes[index]!, fix));
  const pace = speeds.sort((a, b) => a - b)[Math.floor((speeds.length - 1) / 3)] ?? 0;
  return speeds.length < PACE_STEPS ? Math.min(pace, UNWITNESSED_PACE_MPS) : pace;
}

/** The test for a first fix, which has nothing before it to be compared with. */
function isOutvoted(fix: Fix, after: Fix[], isJump: (a: Fix, b: Fix) => boolean): boolean {
  return after.filter((next) => isJump(fix, next)).length * 2 > after.length;
}

// Speed alone cannot tell a spike, since skiers and pilots are fast too. A change of pace can.
function judge(recent: Fix[], fix: Fix, after: Fix[]): 'keep' | 'drop' | 'leap' {
  const last = recent[recent.length - 1];
  const stepM = last ? haversineM(last, fix) : 0;
  if (last && stepM <= last.acc + fix.acc) return 'keep';

  const limitMps = 3 * paceMps([...recent, fix, ...after]) + 3;
  const isJump = (a: Fix, b: Fix) =>
    haversineM(a, b) > limitMps * secondsBetween(a, b) + a.acc + b.acc;
  if (!last) return isOutvoted(fix, after, isJump) ? 'drop' : 'keep';

  const jumpsOut = isJump(last, fix);
  const comesBack = after.some(
    (next, index) =>
      haversineM(fix, next) > 2 * haversineM(last, next) && isJump(after[index - 1] ?? fix, next),
  );
  const isLeap = jumpsOut && stepM > LEAP_M && speedMps(last, fix) > LEAP_MPS;
  // At the end of a segment there are too few witnesses to vouch for a jump.
  if (comesBack || (jumpsOut && after.length < (isLeap ? WITNESSES : 2))) return 'drop';
  return isLeap ? 'leap' : 'keep';
}

function hasTrueHeight(lastWithHeight: Fix | null, fix: Fix, after: Fix[]): boolean {
  const isJump = (a: Fix, b: Fix) =>
    a.ele != null &&
    b.ele != null &&
    Math.abs(b.ele - a.ele) > HEIGHT_JUMP_M + HEIGHT_JUMP_MPS * secondsBetween(a, b);
  if (!Number.isFinite(fix.ele)) return false;
  return lastWithHeight ? !isJump(lastWithHeight, fix) : !isOutvoted(fix, after, isJump);
}

/** Drops fixes that jump away and back. Where they jump far and stay, a new segment starts. */
export function removeSpikes(state: SpikeState, incoming: Fix[], isEnd: boolean) {
  const fixes = state.held.concat(incoming);
  const judged = isEnd ? fixes.length : Math.max(0, fixes.length - WITNESSES);
  const passed: TrackPoint[] = [];
  let { recent, lastWithHeight } = state;
  for (let index = 0; index < judged; index++) {
    const fix = fixes[index]!;
    const after = fixes.slice(index + 1, index + 1 + WITNESSES);
    const verdict = judge(recent, fix, after);
    if (verdict === 'drop') continue;
    if (verdict === 'leap') lastWithHeight = null;
    if (hasTrueHeight(lastWithHeight, fix, after)) lastWithHeight = fix;
    const kept = lastWithHeight === fix ? fix : { ...fix, ele: null };
    passed.push(verdict === 'leap' ? { ...kept, startsSegment: true } : kept);
    recent = [...recent.slice(1 - PACE_STEPS), fix];
  }
  return {
    state: isEnd ? NO_SPIKES : { recent, lastWithHeight, held: fixes.slice(judged) },
    passed,
  };
}
