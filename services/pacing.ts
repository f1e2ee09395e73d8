import type { Steps } from '@/core/steps';

const SLICE_MS = 25;

// A background task may be all of the app that runs.
let isScreenShown = false;
const waiting = new Set<() => void>();

/** Android stops the timers of an app that is not shown, and browsers slow them: none is waited for. */
export function setScreenShown(isShown: boolean): void {
  isScreenShown = isShown;
  if (!isShown) waiting.forEach((carryOn) => carryOn());
}

/** Lets the screen draw and touches be handled before carrying on. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => {
    if (!isScreenShown) return resolve();
    const carryOn = () => {
      waiting.delete(carryOn);
      resolve();
    };
    waiting.add(carryOn);
    setTimeout(carryOn, 0);
  });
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
