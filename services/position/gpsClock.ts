import { MAX_ACCURACY_M } from '@/config/limits';
import { isRealFix } from '@/core/track/fixes';
import { useClockLeadStore } from '@/stores/simulationStore';
import type { Fix } from '@/types/geo';

/** Fixes that are merely old, or were held up, do not keep pace with the device's clock. */
const IN_STEP_WITHIN_MS = 1500;

function aheadOfDeviceMs(): number {
  const { leadMs, skewMs } = useClockLeadStore.getState();
  return leadMs + skewMs;
}

/**
 * The clock that fixes are dated by. It is the receiver's, but runs ahead in a fast simulated walk,
 * and carries on where the device's is set back during a recording.
 */
export function gpsNowMs(): number {
  return Date.now() + aheadOfDeviceMs();
}

/** What the device's own clock reads at that time, which is the one that the user goes by. */
export function onDeviceClock(gpsMs: number): number {
  return gpsMs - aheadOfDeviceMs();
}

/**
 * Android may date fixes by the satellites, whatever its own clock says. Call the result with each
 * fix as it arrives. A fix takes a while to do so, hence a smaller skew than the least is none.
 */
function receiverClockFollower(leastSkewMs: number, inStepForMs: number) {
  let inStep: { skewMs: number; sinceMs: number } | undefined;
  return (fix: Fix): void => {
    // Coarse fixes may go by another clock.
    if (!isRealFix(fix) || fix.acc > MAX_ACCURACY_M) return;
    const nowMs = Date.now();
    const skewMs = fix.t - nowMs;
    if (!inStep || Math.abs(skewMs - inStep.skewMs) > IN_STEP_WITHIN_MS) {
      inStep = { skewMs, sinceMs: nowMs };
    }
    const isNews = Math.abs(skewMs - useClockLeadStore.getState().skewMs) > leastSkewMs;
    if (isNews && nowMs - inStep.sinceMs >= inStepForMs) useClockLeadStore.setState({ skewMs });
  };
}

export const followWatchClock = receiverClockFollower(5000, 3000);
/** The task is less prompt than the watch, but all that there is behind a locked screen. */
export const followTaskClock = receiverClockFollower(30_000, 10_000);

export function advanceGpsClock(byMs: number): void {
  if (byMs > 0) useClockLeadStore.setState(({ leadMs }) => ({ leadMs: leadMs + byMs }));
}

export function resetGpsClock(): void {
  if (useClockLeadStore.getState().leadMs > 0) useClockLeadStore.setState({ leadMs: 0 });
}
