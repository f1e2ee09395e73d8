import { useClockLeadStore } from '@/stores/simulationStore';

/** The clock that fixes are dated by: the real time, except that a fast simulated walk runs ahead. */
export function gpsNowMs(): number {
  return Date.now() + useClockLeadStore.getState().leadMs;
}

export function advanceGpsClock(byMs: number): void {
  if (byMs > 0) useClockLeadStore.setState(({ leadMs }) => ({ leadMs: leadMs + byMs }));
}

export function resetGpsClock(): void {
  if (useClockLeadStore.getState().leadMs > 0) useClockLeadStore.setState({ leadMs: 0 });
}
