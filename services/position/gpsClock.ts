import { useClockLeadStore } from '@/stores/simulationStore';

/** A fix takes a moment to arrive, so a smaller difference between the clocks is not one. */
const LEAST_SKEW_MS = 5000;
/** Fixes that are merely old, or were held up, do not keep pace with the device's clock. */
const IN_STEP = { forMs: 3000, withinMs: 1500 };

let inStep: { skewMs: number; sinceMs: number } | undefined;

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

/** Android may date fixes by the satellites, whatever its own clock says. Call it as one arrives. */
export function followReceiverClock(fixMs: number): void {
  const nowMs = Date.now();
  const skewMs = fixMs - nowMs;
  if (!inStep || Math.abs(skewMs - inStep.skewMs) > IN_STEP.withinMs) {
    inStep = { skewMs, sinceMs: nowMs };
  }
  const isNews = Math.abs(skewMs - useClockLeadStore.getState().skewMs) > LEAST_SKEW_MS;
  if (isNews && nowMs - inStep.sinceMs >= IN_STEP.forMs) useClockLeadStore.setState({ skewMs });
}

export function advanceGpsClock(byMs: number): void {
  if (byMs > 0) useClockLeadStore.setState(({ leadMs }) => ({ leadMs: leadMs + byMs }));
}

export function resetGpsClock(): void {
  if (useClockLeadStore.getState().leadMs > 0) useClockLeadStore.setState({ leadMs: 0 });
}
