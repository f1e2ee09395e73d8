import { VOID } from './hgt';

/** About 2 km. Further from any measured height than this, a guess would mislead. */
const REACH_DEG = 0.02;
const SMOOTHING_PASSES = 12;
const DIRECTIONS = [-1, 0, 1]
  .flatMap((rowStep) => [-1, 0, 1].map((columnStep) => [rowStep, columnStep] as const))
  .filter(([rowStep, columnStep]) => rowStep !== 0 || columnStep !== 0);

/**
 * Fills the holes that radar leaves on steep ground, in place: each from the nearest measured
 * height in eight directions, weighted so that an even slope stays even, and then smoothed.
 */
export function fillVoids(heights: Int16Array, size: number): void {
  if (!heights.includes(VOID)) return;
  const reach = Math.round(REACH_DEG * (size - 1));
  const estimates = new Float32Array(heights.length);
  const weights = new Float32Array(heights.length);
  const stepsToKnown = new Uint16Array(heights.length);
  const last = heights.length - 1;

  for (const [rowStep, columnStep] of DIRECTIONS) {
    const stride = rowStep * size + columnStep;
    const stepLength = Math.hypot(rowStep, columnStep);
    // Sweeping against the direction means that the neighbour has been visited already.
    for (let count = 0; count <= last; count++) {
      const index = stride < 0 ? count : last - count;
      if (heights[index] !== VOID) continue;
      const column = (index % size) + columnStep;
      const beyond = column >= 0 && column < size ? stepsToKnown[index + stride] : undefined;
      const steps = (beyond ?? reach) + 1;
      stepsToKnown[index] = steps;
      if (steps > reach) continue;
      const weight = 1 / (steps * stepLength);
      estimates[index]! += heights[index + steps * stride]! * weight;
      weights[index]! += weight;
    }
  }

  const filled: number[] = [];
  for (let index = 0; index <= last; index++) {
    const weight = weights[index]!;
    if (weight > 0) {
      estimates[index]! /= weight;
      filled.push(index);
    } else {
      estimates[index] = heights[index] === VOID ? NaN : heights[index]!;
    }
  }
  smooth(estimates, filled, size);
  for (const index of filled) heights[index] = Math.round(estimates[index]!);
}

function smooth(estimates: Float32Array, indexes: number[], size: number): void {
  const inner = indexes.filter((index) => index % size !== 0 && index % size !== size - 1);
  const at = (index: number) => estimates[index] ?? NaN;
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
    for (const index of inner) {
      const mean = (at(index - 1) + at(index + 1) + at(index - size) + at(index + size)) / 4;
      if (!Number.isNaN(mean)) estimates[index] = mean;
    }
  }
}
