import { contours } from 'd3-contour';
import { RIDGES, SHORE, STREAMS, SUMMIT, TARN } from './landform';
import { noise, type Spot } from './sketch';

const CELL_M = 25;
export const REACH_M = 4500;
const SIZE = (2 * REACH_M) / CELL_M + 1;
const EROSION_ROUNDS = 12;
const NEIGHBOURS = [-SIZE - 1, -SIZE, -SIZE + 1, -1, 1, SIZE - 1, SIZE, SIZE + 1];

const spotOf = (cell: number): Spot => [
  (cell % SIZE) * CELL_M - REACH_M,
  Math.floor(cell / SIZE) * CELL_M - REACH_M,
];

/** The island's heights on a square grid, south row first; the sea is below 0. */
export class Relief {
  private readonly heights = new Float64Array(SIZE * SIZE);

  constructor() {
    const frame = [SHORE, ...RIDGES, ...STREAMS.map(({ course }) => course)].flat();
    const pins = Float64Array.from(
      frame.flatMap(([east, north, height = 0]) => [east, north, height]),
    );
    this.heights.forEach((_, cell) => (this.heights[cell] = drape(spotOf(cell), pins)));
    for (let round = 0; round < EROSION_ROUNDS; round++) this.erode();
    this.heights.forEach((height, cell) => (this.heights[cell] = finish(spotOf(cell), height)));
  }

  heightAt([eastM, northM]: Spot): number {
    const x = (eastM + REACH_M) / CELL_M;
    const y = (northM + REACH_M) / CELL_M;
    const cell = Math.floor(y) * SIZE + Math.floor(x);
    const along = (start: number) =>
      (this.heights[start] ?? 0) * (1 - (x % 1)) + (this.heights[start + 1] ?? 0) * (x % 1);
    return along(cell) * (1 - (y % 1)) + along(cell + SIZE) * (y % 1);
  }

  /** The polygons where `score` is positive: an outer ring, anticlockwise, and its holes. */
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
      .map((rings) => rings.map((ring) => ring.map(toSpot).reverse()));
  }

  /** Lets rain run downhill and cut gullies, the deeper the more of it gathers. */
  private erode() {
    const { heights } = this;
    const land = Uint32Array.from(heights.keys()).filter((cell) => heights[cell]! > 0);
    const flow = new Float64Array(heights.length).fill(1);
    for (const cell of land.sort((a, b) => heights[b]! - heights[a]!)) {
      let outlet = cell;
      let steepest = 0;
      for (const step of NEIGHBOURS) {
        const isStraight = Math.abs(step) === 1 || Math.abs(step) === SIZE;
        const fall = (heights[cell]! - heights[cell + step]!) / (isStraight ? 1 : Math.SQRT2);
        if (fall > steepest) [outlet, steepest] = [cell + step, fall];
      }
      flow[outlet]! += flow[cell]!;
      const cut = steepest * Math.min(0.3, 0.035 * Math.sqrt(flow[cell]! - 1));
      const around =
        heights[cell - 1]! + heights[cell + 1]! + heights[cell - SIZE]! + heights[cell + SIZE]!;
      heights[cell] = Math.max(0.1, heights[cell]! * 0.88 + around * 0.03 - cut);
    }
  }
}

function isAshore([eastM, northM]: Spot): boolean {
  return SHORE.reduce((inside, [east, north], index) => {
    const [lastEast, lastNorth] = SHORE.at(index - 1)!;
    if (north > northM === lastNorth > northM) return inside;
    const crossingM = east + ((northM - north) * (lastEast - east)) / (lastNorth - north);
    return crossingM > eastM !== inside;
  }, false);
}

/** Hangs the ground between the points of the shore, ridges and valleys, and roughens it. */
function drape(spot: Spot, pins: Float64Array): number {
  if (!isAshore(spot)) return -8;
  const [eastM, northM] = spot;
  let weights = 0;
  let sum = 0;
  for (let index = 0; index < pins.length; index += 3) {
    const squareM2 = (pins[index]! - eastM) ** 2 + (pins[index + 1]! - northM) ** 2 + 4000;
    const weight = 1 / (squareM2 * Math.sqrt(squareM2));
    weights += weight;
    sum += weight * pins[index + 2]!;
  }
  const heightM = sum / weights;
  return heightM + Math.min(heightM / 8, 26) * noise(eastM, northM, 520);
}

/** Raises the summit to its stated height and levels the tarn. */
function finish([eastM, northM]: Spot, heightM: number): number {
  const cone = (SUMMIT[2] ?? 0) - 0.75 * Math.hypot(eastM - SUMMIT[0], northM - SUMMIT[1]);
  const fromTarn = Math.hypot(eastM - TARN.center[0], northM - TARN.center[1]) / TARN.radiusM;
  const share = Math.min(1, Math.max(0, (fromTarn - 1) / 1.2));
  const eased = share * share * (3 - 2 * share);
  return TARN.heightM + (Math.max(heightM, cone) - TARN.heightM) * eased;
}
