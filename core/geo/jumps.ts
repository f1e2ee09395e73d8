const LEAST_JUMP_M = 1000;
/** A route of few points has long steps throughout, and none of them is a jump. */
const LEAST_JUMP_STEPS = 50;

const sum = (values: Float64Array) => values.reduce((total, value) => total + value, 0);

/** The steps far longer than a line's usual one: stray fixes, or a ride with the recorder on. */
export function findJumps(distanceAtM: Float64Array): { count: number; lengthM: number } {
  const stepsM = distanceAtM.subarray(1).map((atM, index) => atM - distanceAtM[index]!);
  const short = stepsM.filter((stepM) => stepM < LEAST_JUMP_M);
  if (short.length < LEAST_JUMP_STEPS) return { count: 0, lengthM: 0 };
  const leastM = Math.max(LEAST_JUMP_M, (LEAST_JUMP_STEPS * sum(short)) / short.length);
  const jumpsM = stepsM.filter((stepM) => stepM >= leastM);
  return { count: jumpsM.length, lengthM: sum(jumpsM) };
}
