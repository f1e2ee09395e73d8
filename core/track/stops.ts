import { haversineM, interpolate } from '@/core/geo/sphere';
import type { Fix, LatLon } from '@/types/geo';
import { noiseScale } from './noise';

/** Whoever stays within `radiusM` for `ms` has stopped, until they are that far from the spot. */
export interface StopRule {
  radiusM: number;
  ms: number;
}

/** Wider than a receiver drifts, and longer than the slowest walker takes round a hairpin. */
export const REST: StopRule = { radiusM: 16, ms: 180_000 };
export const HALT: StopRule = { radiusM: 4.5, ms: 40_000 };

/** The walk into and out of a stop is kept for as long as it is faster than drift. */
const DRIFT_MPS = 0.25;

interface Stop {
  /** The mean of the samples, whose errors cancel. */
  spot: LatLon;
  samples: number;
  /** The samples from when the stop was found, which hold the way in. */
  opening: Fix[];
}

export interface StopState {
  /** On the move: samples that have not been left behind yet. At a stop: its latest ones. */
  held: Fix[];
  stop: Stop | null;
}

export const NO_STOP: StopState = { held: [], stop: null };

function addToStop({ spot, samples, opening }: Stop, fix: Fix): Stop {
  return { spot: interpolate(spot, fix, 1 / (samples + 1)), samples: samples + 1, opening };
}

/** The leading samples that close in on the spot, and the one on which that ends. */
function approach(fixes: Fix[], spot: LatLon): Fix[] {
  let end = 1;
  for (; end < fixes.length; end++) {
    const [from, to] = [fixes[end - 1]!, fixes[end]!];
    const gainM = haversineM(from, spot) - haversineM(to, spot);
    if (gainM < (DRIFT_MPS * Math.abs(to.t - from.t)) / 1000) break;
  }
  return fixes.slice(0, end);
}

/** A stop as the track shows it: the way in, an arrival and a departure at the spot, the way out. */
function outline({ spot, opening }: Stop, closing: Fix[]): Fix[] {
  const wayIn = approach(opening, spot);
  const arrival = wayIn.pop()!;
  const wayOut = approach(closing.filter(({ t }) => t > arrival.t).reverse(), spot).reverse();
  const departure = wayOut.shift();
  return [
    ...wayIn,
    { ...arrival, ...spot },
    ...(departure ? [{ ...departure, ...spot }] : []),
    ...wayOut,
  ];
}

/** Collapses the wandering of a receiver that stands still into two points. */
export function collapseStops(rule: StopRule, state: StopState, incoming: Fix[], isEnd: boolean) {
  const passed: Fix[] = [];
  let held = state.held.slice();
  let { stop } = state;
  const isNear = (from: LatLon, fix: Fix) =>
    haversineM(from, fix) <= rule.radiusM * noiseScale(fix);

  for (const fix of incoming) {
    held.push(fix);
    if (stop && isNear(stop.spot, fix)) {
      stop = addToStop(stop, fix);
      while (fix.t - held[0]!.t > rule.ms) held.shift();
    } else if (stop) {
      passed.push(...outline(stop, held.slice(0, -1)));
      stop = null;
      held = [fix];
    } else {
      while (!isNear(held[0]!, fix)) passed.push(held.shift()!);
      if (fix.t - held[0]!.t >= rule.ms) {
        stop = held.reduce(addToStop, { spot: fix, samples: 0, opening: held.slice() });
      }
    }
  }
  if (isEnd) passed.push(...(stop ? outline(stop, held) : held));
  return { state: { held, stop }, passed };
}
