import type { Steps } from '@/core/steps';

const SLICE_MS = 25;
/** Short, since the caller may already have held the screen for a while. */
const FIRST_SLICE_MS = 5;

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
  const startMs = performance.now();
  let sliceEndMs = startMs + FIRST_SLICE_MS;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (performance.now() < sliceEndMs) continue;
    onProgress?.(step.value);
    await letScreenDraw();
    sliceEndMs = performance.now() + SLICE_MS;
  }
  // What the caller does with a long job's result is seldom short.
  if (performance.now() - startMs > FIRST_SLICE_MS) await letScreenDraw();
  return step.value;
}
