import { contours } from 'd3-contour';
import type { Position } from '@/server/regions/osm/features';
import { crossingsOf } from '@/server/regions/osm/multipolygon';
import { RIDGES, SHORE, STREAMS, SUMMIT, TARN } from './landform';
import { noise, type Spot } from './sketch';

const CELL_M = 25;
export const REACH_M = 4500;
const SIZE = (2 * REACH_M) / CELL_M + 1;

const spotOf = (cell: number): Spot => [
  (cell % SIZE) * CELL_M - REACH_M,
  Math.floor(cell / SIZE) * CELL_M - REACH_M,
];

/** The island's heights on a square grid, south row first. */
export class Relief {
  private readonly heights = new Float64Array(SIZE * SIZE);

  constructor() {
    const crests = pinsOf(RIDGES.flat());
    const floors = pinsOf([...SHORE, ...STREAMS.flatMap(({ course }) => course)]);
    const shore = SHORE.map(([eastM, northM]): Position => [eastM, northM]);
    for (let start = 0; start < this.heights.length; start += SIZE) {
      const crossings = crossingsOf(shore, spotOf(start)[1]);
      for (let cell = start; cell < start + SIZE; cell++) {
        const spot = spotOf(cell);
        const isAshore = crossings.filter((eastM) => eastM > spot[0]).length % 2 === 1;
        this.heights[cell] = isAshore ? finish(spot, drape(spot, crests, floors)) : 0;
      }
    }
  }

  heightAt([eastM, northM]: Spot): number {
    const x = (eastM + REACH_M) / CELL_M;
    const y = (northM + REACH_M) / CELL_M;
    const cell = Math.floor(y) * SIZE + Math.floor(x);
    const along = (start: number) =>
      (this.heights[start] ?? 0) * (1 - (x % 1)) + (this.heights[start + 1] ?? 0) * (x % 1);
    return along(cell) * (1 - (y % 1)) + along(cell + SIZE) * (y % 1);
  }

  /** The polygons where `score` is positive: an outer ring and its holes. */
  areasWhere(score: (spot: Spot, heightM: number) => number): Spot[][][] {
    const scores = Array.from(this.heights, (height, cell) => score(spotOf(cell), height));
    const toSpot = ([x = 0, y = 0]: number[]): Spot => [
      (x - 0.5) * CELL_M - REACH_M,
      (y - 0.5) * CELL_M - REACH_M,
    ];
    return contours()
      .size([SIZE, SIZE])
      .contour(scores, 0)
      .coordinates.map((rings) => rings.filter((ring) => ring.length > 14))
      .filter((rings) => rings.length > 0)
      .map((rings) => rings.map((ring) => ring.map(toSpot)));
  }
}

const pinsOf = (spots: Spot[]) =>
  Float64Array.from(spots.flatMap(([east, north, height = 0]) => [east, north, height]));

/** The distance to the nearest pins, and their height. Blending them leaves no steps. */
function nearest([eastM, northM]: Spot, pins: Float64Array) {
  let weights = 0;
  let sum = 0;
  for (let index = 0; index < pins.length; index += 3) {
    const squareM2 = (pins[index]! - eastM) ** 2 + (pins[index + 1]! - northM) ** 2 + 100;
    const weight = 1 / (squareM2 * squareM2 * squareM2);
    weights += weight;
    sum += weight * pins[index + 2]!;
  }
  return { distanceM: weights ** (-1 / 6), heightM: sum / weights };
}

/** Hangs the ground from the ridges down to the shore and the streams, and ribs it. */
function drape(spot: Spot, crests: Float64Array, floors: Float64Array): number {
  const crest = nearest(spot, crests);
  const floor = nearest(spot, floors);
  const share = floor.distanceM / (floor.distanceM + crest.distanceM);
  const ribs =
    0.45 - Math.abs(noise(spot[0], spot[1], 1100)) - 0.3 * Math.abs(noise(spot[1], spot[0], 420));
  const reliefM = crest.heightM - floor.heightM;
  return Math.max(1, floor.heightM + reliefM * (share ** 1.15 + 0.7 * share * (1 - share) * ribs));
}

/** Raises the summit to its stated height and levels the tarn. */
function finish([eastM, northM]: Spot, heightM: number): number {
  const cone = (SUMMIT[2] ?? 0) - 0.75 * Math.hypot(eastM - SUMMIT[0], northM - SUMMIT[1]);
  const fromTarn = Math.hypot(eastM - TARN.center[0], northM - TARN.center[1]) / TARN.radiusM;
  const share = Math.min(1, Math.max(0, (fromTarn - 1) / 1.2));
  const eased = share * share * (3 - 2 * share);
  return TARN.heightM + (Math.max(heightM, cone) - TARN.heightM) * eased;
}
