import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon } from '@/core/geo/sphere';
import type { Fix } from '@/types/geo';
import { noiseScale } from './noise';

/** How far to each side a window reaches: `ms` of time, or `m` of ground if that is less. */
interface Reach {
  ms: number;
  m: number;
  /** The pace is taken over this: enough to outweigh jitter, but not to reach round a bend. */
  paceOverM: number;
}

const POSITION_REACH: Reach = { ms: 18_000, m: 11, paceOverM: 20 };
const HEIGHT_REACH: Reach = { ms: 60_000, m: 70, paceOverM: 70 };

export interface SmoothingState {
  /** Raw samples that a window can still reach. */
  held: Fix[];
  /** How many of them have been passed on already. */
  done: number;
}

export const NO_SMOOTHING: SmoothingState = { held: [], done: 0 };

const HEIGHT = (fix: Fix) => fix.ele;
const LATITUDE = (fix: Fix) => fix.lat;

/**
 * The value at `index` of a straight line fitted to its neighbours, the nearer weighing more.
 * Unlike an average, a line does not pull the ends of a segment, or the edges of a gap, inwards.
 */
function fit(
  fixes: Fix[],
  index: number,
  windowMs: number,
  valueOf: (fix: Fix) => number | null | undefined,
): number {
  const centreMs = fixes[index]!.t;
  let first = index;
  while (first > 0 && centreMs - fixes[first - 1]!.t < windowMs) first--;
  let sum = 0;
  let sumX = 0;
  let sumXX = 0;
  let sumY = 0;
  let sumXY = 0;
  for (let at = first; at < fixes.length; at++) {
    const x = (fixes[at]!.t - centreMs) / windowMs;
    if (x >= 1) break;
    const y = valueOf(fixes[at]!);
    if (y == null) continue;
    const weight = x < 0 ? 1 + x : 1 - x;
    sum += weight;
    sumX += weight * x;
    sumXX += weight * x * x;
    sumY += weight * y;
    sumXY += weight * x * y;
  }
  const spread = sum * sumXX - sumX * sumX;
  return spread > 1e-9 ? (sumY * sumXX - sumX * sumXY) / spread : sumY / sum;
}

/** The window at the faster of the approach and the departure, so that a hairpin is not a stop. */
function reachMs(fixes: Fix[], index: number, reach: Reach): number {
  const fix = fixes[index]!;
  const scale = noiseScale(fix);
  // On a plane, as this runs for every neighbour of every sample.
  const eastScale = Math.cos(fix.lat * RADIANS_PER_DEGREE);
  const paceOverDeg = (reach.paceOverM * scale) / METRES_PER_DEGREE;
  let fastestDegPerMs = 0;
  for (let step = -1; step <= 1; step += 2) {
    let apartDeg = 0;
    let apartMs = 1;
    for (
      let at = index + step;
      at >= 0 && at < fixes.length && apartDeg < paceOverDeg;
      at += step
    ) {
      const other = fixes[at]!;
      if ((other.t - fix.t) * step > reach.ms) break;
      const east = wrapLon(other.lon - fix.lon) * eastScale;
      const north = other.lat - fix.lat;
      apartDeg = Math.sqrt(east * east + north * north);
      apartMs = (other.t - fix.t) * step;
    }
    fastestDegPerMs = Math.max(fastestDegPerMs, apartDeg / apartMs);
  }
  return Math.min(reach.ms, (reach.m * scale) / (fastestDegPerMs * METRES_PER_DEGREE));
}

function smoothAt(fixes: Fix[], index: number): Fix {
  const fix = fixes[index]!;
  const positionMs = reachMs(fixes, index, POSITION_REACH);
  const eastDeg = fit(fixes, index, positionMs, ({ lon }) => wrapLon(lon - fix.lon));
  return {
    t: fix.t,
    lat: Math.max(-90, Math.min(90, fit(fixes, index, positionMs, LATITUDE))),
    lon: wrapLon(fix.lon + eastDeg),
    ele: fix.ele == null ? null : fit(fixes, index, reachMs(fixes, index, HEIGHT_REACH), HEIGHT),
    acc: fix.acc,
  };
}

/** Evens out jitter: widely at a slow pace, where it adds most, and hardly at all at speed. */
export function smooth(state: SmoothingState, incoming: Fix[], isEnd: boolean) {
  const fixes = state.held.concat(incoming);
  const passed: Fix[] = [];
  const readyUntilMs = isEnd ? Infinity : (fixes[fixes.length - 1]?.t ?? 0) - HEIGHT_REACH.ms;
  let next = state.done;
  while (next < fixes.length && fixes[next]!.t <= readyUntilMs)
    passed.push(smoothAt(fixes, next++));
  let first = 0;
  while (first < next && fixes[first]!.t < readyUntilMs - HEIGHT_REACH.ms) first++;
  return { state: { held: fixes.slice(first), done: next - first }, passed };
}
