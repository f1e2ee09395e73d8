import { createNoise2D } from 'simplex-noise';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/core/geo/sphere';
import type { LatLon } from '@/types/geo';

/** Metres east and north of the island's centre and, where it matters, above the sea. */
export type Spot = [eastM: number, northM: number, heightM?: number];

const { center, spots } = SAMPLE_ISLAND;
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);

export function toSpot({ lat, lon }: LatLon): Spot {
  return [(lon - center.lon) * METRES_PER_DEGREE_EAST, (lat - center.lat) * METRES_PER_DEGREE];
}

export function toLatLon([eastM, northM]: Spot): LatLon {
  return {
    lat: center.lat + northM / METRES_PER_DEGREE,
    lon: center.lon + eastM / METRES_PER_DEGREE_EAST,
  };
}

export function named(key: keyof typeof spots, heightM?: number): Spot {
  const [eastM, northM] = toSpot(spots[key]);
  return [eastM, northM, heightM];
}

/** Reads "east north height, east north height, …", which keeps a drawn line on one row. */
export function drawn(text: string): Spot[] {
  return text.split(',').map((spot) => spot.trim().split(/\s+/).map(Number) as Spot);
}

let seed = 1284;
const simplex = createNoise2D(() => (seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff);

/** Repeatable, in about -1..1, with bumps of `sizeM` and finer ones on top. */
export function noise(eastM: number, northM: number, sizeM: number): number {
  const x = eastM / sizeM + sizeM;
  const y = northM / sizeM;
  return 0.66 * simplex(x, y) + 0.3 * simplex(2.1 * x, 2.1 * y) + 0.12 * simplex(4.3 * x, 4.3 * y);
}

function between(from: Spot, to: Spot, share: number): Spot {
  const mix = (axis: number) => (from[axis] ?? 0) * (1 - share) + (to[axis] ?? 0) * share;
  return [mix(0), mix(1), mix(2)];
}

/** Passes through every corner, and wanders up to `swayM` between them. */
export function meander(corners: Spot[], swayM: number, stepM: number): Spot[] {
  return corners.flatMap((to, index): Spot[] => {
    const from = corners[index - 1];
    if (!from) return [to];
    const steps = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / stepM);
    const inner = Array.from({ length: steps - 1 }, (_, step): Spot => {
      const share = (step + 1) / steps;
      const [east, north, height] = between(from, to, share);
      const sway = swayM * Math.sin(share * Math.PI);
      const sizeM = swayM * 9;
      return [
        east + sway * noise(east, north, sizeM),
        north + sway * noise(north, east, sizeM),
        height,
      ];
    });
    return [...inner, to];
  });
}

/** Gives a line the small bends of a trodden path, and leaves both ends where they are. */
export function roughened(corners: Spot[]): Spot[] {
  const line = meander(corners, 1, 22);
  return line.map(([east, north], index) => {
    const swayM = 2.5 * Math.min(5, index, line.length - 1 - index);
    return [east + swayM * noise(east, north, 150), north + swayM * noise(north, east, 150)];
  });
}

/** Rounds the corners off and leaves both ends where they are. */
export function rounded(corners: Spot[], passes = 3): Spot[] {
  if (passes === 0) return corners;
  const cut = corners.flatMap((corner, index) => {
    const [before, after] = [corners[index - 1], corners[index + 1]];
    return before && after
      ? [between(corner, before, 0.25), between(corner, after, 0.25)]
      : [corner];
  });
  return rounded(cut, passes - 1);
}
