import { useClockLeadStore } from '@/stores/simulationStore';

/**
 * The clock that fixes are dated by. It is the device's, but runs ahead in a fast simulated walk,
 * and carries on where the device's is set back during a recording.
 */
export function gpsNowMs(): number {
  return Date.now() + useClockLeadStore.getState().leadMs;
}

export function advanceGpsClock(byMs: number): void {
  if (byMs > 0) useClockLeadStore.setState(({ leadMs }) => ({ leadMs: leadMs + byMs }));
}

export function resetGpsClock(): void {
  if (useClockLeadStore.getState().leadMs > 0) useClockLeadStore.setState({ leadMs: 0 });
}
