import { haversineM, wrapLon } from '@/core/geo/sphere';
import type { Fix } from '@/types/geo';
import { noiseScale } from './noise';

/** How far to each side a window reaches: this much time, or this much ground if that is less. */
const POSITION_REACH = { ms: 20_000, m: 9 };
const HEIGHT_REACH = { ms: 60_000, m: 70 };
/** Long enough to outweigh jitter, and short enough not to reach round a bend. */
const PACE_OVER_M = 20;
/** So much of the distance between two fixes may be error. */
const JITTER_M = 4;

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
  reachMs: number,
  valueOf: (fix: Fix) => number | null | undefined,
): number {
  const centreMs = fixes[index]!.t;
  let first = index;
  while (first > 0 && centreMs - fixes[first - 1]!.t < reachMs) first--;
  let sum = 0;
  let sumX = 0;
  let sumXX = 0;
  let sumY = 0;
  let sumXY = 0;
  for (let at = first; at < fixes.length; at++) {
    const x = (fixes[at]!.t - centreMs) / reachMs;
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

/** The faster of the approach and the departure, so that a hairpin does not look like a stop. */
function paceMPerMs(fixes: Fix[], index: number): number {
  const fix = fixes[index]!;
  const paceTowards = (step: number) => {
    let pace = 0;
    for (let at = index + step; at >= 0 && at < fixes.length; at += step) {
      const apartMs = Math.abs(fixes[at]!.t - fix.t);
      if (apartMs > POSITION_REACH.ms) break;
      const apartM = haversineM(fix, fixes[at]!);
      pace = Math.max(0, apartM - JITTER_M) / apartMs;
      if (apartM > PACE_OVER_M * noiseScale(fix)) break;
    }
    return pace;
  };
  return Math.max(paceTowards(-1), paceTowards(1));
}

function smoothAt(fixes: Fix[], index: number): Fix {
  const fix = fixes[index]!;
  const msPerM = noiseScale(fix) / paceMPerMs(fixes, index);
  const positionMs = Math.min(POSITION_REACH.ms, POSITION_REACH.m * msPerM);
  const heightMs = Math.min(HEIGHT_REACH.ms, HEIGHT_REACH.m * msPerM);
  const eastDeg = fit(fixes, index, positionMs, ({ lon }) => wrapLon(lon - fix.lon));
  return {
    t: fix.t,
    lat: Math.max(-90, Math.min(90, fit(fixes, index, positionMs, LATITUDE))),
    lon: wrapLon(fix.lon + eastDeg),
    ele: fix.ele == null ? null : fit(fixes, index, heightMs, HEIGHT),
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
