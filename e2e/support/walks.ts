import { destination, haversineM, interpolate } from '@/core/geo/sphere';
import type { Fix, Point } from '@/types/geo';
import { seededRandom } from './random';

export const TRAILHEAD = { lat: 45.9, lon: 6.87, ele: 1000 };
export const MORNING_MS = Date.UTC(2026, 6, 1, 8);

/** The point so many metres east, north and up from `origin`. */
export function offset(eastM: number, northM: number, upM = 0, origin: Point = TRAILHEAD): Point {
  const point = destination(destination(origin, 0, northM), 90, eastM);
  return { ...point, ele: origin.ele == null ? null : origin.ele + upM };
}

interface Pace {
  speedMps?: number;
  intervalS?: number;
  startMs?: number;
  acc?: number;
}

/** Exact fixes along a line at a steady speed, from its first point to its last. */
export function walk(points: Point[], pace: Pace = {}): Fix[] {
  const { speedMps = 1.2, intervalS = 1, startMs = MORNING_MS, acc = 8 } = pace;
  const fixes: Fix[] = [];
  const timeMs = () => startMs + Math.round(fixes.length * intervalS * 1000);
  let aheadM = 0;
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const lengthM = haversineM(from, to);
    for (; aheadM < lengthM; aheadM += speedMps * intervalS) {
      const fraction = aheadM / lengthM;
      const ele =
        from.ele == null || to.ele == null ? null : from.ele + (to.ele - from.ele) * fraction;
      fixes.push({ ...interpolate(from, to, fraction), ele, t: timeMs(), acc });
    }
    aheadM -= lengthM;
  }
  const { lat, lon, ele = null } = points.at(-1);
  return [...fixes, { lat, lon, ele, t: timeMs(), acc }];
}

/** Exact fixes at one spot. */
export function stand({ lat, lon, ele }: Point, durationS: number, pace: Pace = {}): Fix[] {
  const { intervalS = 1, startMs = MORNING_MS, acc = 8 } = pace;
  return Array.from({ length: Math.floor(durationS / intervalS) + 1 }, (_, index) => ({
    lat,
    lon,
    ele,
    t: startMs + Math.round(index * intervalS * 1000),
    acc,
  }));
}

/** Joins parts so that each begins a second after the one before it ends. */
export function inTurn(...parts: Fix[][]): Fix[] {
  return parts.reduce((joined, part) => {
    const shiftMs = joined.at(-1).t + 1000 - part[0].t;
    return joined.concat(part.map((fix) => ({ ...fix, t: fix.t + shiftMs })));
  });
}

/** Adds the drifting error of a GPS receiver: a Gauss-Markov process on each axis. */
export function withNoise(
  fixes: Fix[],
  seed: number,
  { horizontalM = 3, verticalM = 4, correlationS = 60 } = {},
): Fix[] {
  const random = seededRandom(seed);
  let errors = [0, 0, 0];
  let lastMs = -Infinity;
  return fixes.map((fix) => {
    const memory = Math.exp((lastMs - fix.t) / 1000 / correlationS);
    lastMs = fix.t;
    errors = errors.map((error) => error * memory + Math.sqrt(1 - memory ** 2) * random.gaussian());
    const [east, north, up] = errors;
    return { ...fix, ...offset(east * horizontalM, north * horizontalM, up * verticalM, fix) };
  });
}
