/** A long job cut into small steps. Each yields the fraction done, and the last returns the result. */
export type Steps<Result> = Generator<number, Result, void>;

/** Runs all the steps at once. */
export function finish<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
