import { latAtMercatorY, lonAtMercatorX, metresPerPixel, TILE_SIZE_PX } from '@/core/geo/mercator';
import { wrapLon } from '@/core/geo/sphere';
import { BLOCK_TILES, type Block } from '@/server/outdoor/block';

export interface HeightSource {
  heightAt(lat: number, lon: number): number | null;
  samplesPerDegree: number;
}

/** Slopes need a node beyond the block on every side. */
export const MARGIN_NODES = 1;

/** Heights at evenly spaced points of a block. Neighbouring blocks agree on the nodes they share. */
export interface HeightGrid {
  /** Metres, north row first; NaN where unknown. */
  heights: Float32Array;
  size: number;
  stepPx: number;
  /** The ground distance between neighbouring nodes, for each row. */
  stepsM: number[];
}

/** Mitchell and Netravali's cubic: it rounds off the facets of coarse terrain and barely overshoots. */
function cubicWeight(distance: number): number {
  const d = Math.abs(distance);
  return d < 1
    ? (7 * d ** 3 - 12 * d ** 2 + 16 / 3) / 6
    : ((-7 / 3) * d ** 3 + 12 * d ** 2 - 20 * d + 32 / 3) / 6;
}

/** Which samples a rising or falling list of coordinates needs, and how each coordinate weighs its four. */
function tapsFor(degrees: number[], samplesPerDegree: number) {
  const positions = degrees.map((value) => value * samplesPerDegree);
  const first = Math.floor(Math.min(...positions)) - 1;
  const count = Math.floor(Math.max(...positions)) + 3 - first;
  return {
    samples: Array.from({ length: count }, (_, index) => (first + index) / samplesPerDegree),
    starts: Int32Array.from(positions, (position) => Math.floor(position) - 1 - first),
    weights: Float32Array.from(
      positions.flatMap((position) =>
        [-1, 0, 1, 2].map((tap) => cubicWeight(Math.floor(position) + tap - position)),
      ),
    ),
  };
}

/** Resamples each row of `source` and turns the result on its side, so that two calls do both axes. */
function resample(source: Float32Array, { samples, starts, weights }: ReturnType<typeof tapsFor>) {
  const rowCount = source.length / samples.length;
  const result = new Float32Array(rowCount * starts.length);
  for (let row = 0; row < rowCount; row++) {
    for (let node = 0; node < starts.length; node++) {
      const start = row * samples.length + starts[node]!;
      let sum = 0;
      for (let tap = 0; tap < 4; tap++) sum += source[start + tap]! * weights[node * 4 + tap]!;
      result[node * rowCount + row] = sum;
    }
  }
  return result;
}

export function sampleHeights(terrain: HeightSource, { z, x, y }: Block): HeightGrid {
  const stepPx = z < 13 ? 2 : 4;
  const size = (BLOCK_TILES * TILE_SIZE_PX) / stepPx + 1 + 2 * MARGIN_NODES;
  const nodesFrom = (tile: number) =>
    Array.from(
      { length: size },
      (_, node) => (tile + ((node - MARGIN_NODES) * stepPx) / TILE_SIZE_PX) / 2 ** z,
    );
  const lats = nodesFrom(y).map(latAtMercatorY);

  // Far out, samples are skipped until they are about as far apart as the nodes.
  const nodesPerDegree = (2 ** z * TILE_SIZE_PX) / stepPx / 360;
  const samplesPerDegree =
    terrain.samplesPerDegree / Math.ceil(terrain.samplesPerDegree / nodesPerDegree / 1.25);
  const across = tapsFor(nodesFrom(x).map(lonAtMercatorX), samplesPerDegree);
  const down = tapsFor(lats, samplesPerDegree);

  const samples = new Float32Array(down.samples.length * across.samples.length);
  let index = 0;
  for (const lat of down.samples) {
    for (const lon of across.samples) samples[index++] = terrain.heightAt(lat, wrapLon(lon)) ?? NaN;
  }
  return {
    heights: resample(resample(samples, across), down),
    size,
    stepPx,
    stepsM: lats.map((lat) => metresPerPixel(lat, z) * stepPx),
  };
}
