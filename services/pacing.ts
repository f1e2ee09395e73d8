import type { Steps } from '@/core/steps';

const SLICE_MS = 25;

/** Lets the screen draw and touches be handled before carrying on. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs a long job without freezing the screen. `onProgress` may throw to stop it. */
export async function runPaced<Result>(
  steps: Steps<Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (performance.now() >= sliceEnd) {
      onProgress?.(step.value);
      await letScreenDraw();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
}
