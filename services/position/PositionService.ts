import PQueue from 'p-queue';
import { isRealFix } from '@/core/track/fixes';
import { watchInFront } from '@/platform/lifecycle';
import { watchHeading, watchPosition } from '@/platform/location';
import { readLocationAccess } from '@/platform/locationAccess';
import { usePositionStore } from '@/stores/positionStore';
import { useClockLeadStore, useSimulationStore } from '@/stores/simulationStore';
import type { Fix } from '@/types/geo';
import type { LocationAccess, Unwatch } from '@/types/location';
import { followWatchClock } from './gpsClock';

/** Android's compass can report every 50 ms. */
const HEADING_INTERVAL_MS = 200;
/** A fix this much older than the one shown means that the clock was set back, and replaces it. */
const LATE_FIX_MAX_MS = 60_000;

const changes = new PQueue({ concurrency: 1 });
let viewers = 0;
let watches: Unwatch[] = [];
let headingAtMs = 0;

export function showFix(fix: Fix): void {
  const lateByMs = (usePositionStore.getState().fix?.t ?? -Infinity) - fix.t;
  if (lateByMs < 0 || lateByMs > LATE_FIX_MAX_MS) usePositionStore.setState({ fix });
}

/** The device's fixes as the app takes them: on the GPS clock, and none during a simulated walk. */
export function admitDeviceFixes(fixes: Fix[]): Fix[] {
  if (useSimulationStore.getState().isOn) return [];
  const { leadMs } = useClockLeadStore.getState();
  return fixes.filter(isRealFix).map((fix) => ({ ...fix, t: fix.t + leadMs }));
}

function showWatchedFix(fix: Fix): void {
  followWatchClock(fix);
  admitDeviceFixes([fix]).forEach(showFix);
}

function showHeading(headingDeg: number): void {
  if (useSimulationStore.getState().isOn) return;
  if (Math.abs(Date.now() - headingAtMs) < HEADING_INTERVAL_MS) return;
  headingAtMs = Date.now();
  const rounded = Math.round(headingDeg) % 360;
  if (rounded !== usePositionStore.getState().headingDeg) {
    usePositionStore.setState({ headingDeg: rounded });
  }
}

async function applyWatches(): Promise<void> {
  const { access } = usePositionStore.getState();
  const mayWatch =
    access?.isSwitchedOn &&
    (access.permission === 'granted' || access.permission === 'approximate');
  if (viewers === 0 || !mayWatch) {
    watches.forEach((unwatch) => unwatch());
    watches = [];
  } else if (watches.length === 0) {
    watches.push(await watchPosition(showWatchedFix));
    watches.push(await watchHeading(showHeading));
  }
}

function updateWatches(): void {
  // Not every device has a compass, and a missing position shows on the screen as such.
  changes.add(applyWatches).catch((error) => console.warn('A location watch failed.', error));
}

export async function refreshLocationAccess(): Promise<LocationAccess> {
  const access = await readLocationAccess();
  usePositionStore.setState({ access });
  updateWatches();
  return access;
}

/** Keeps position and compass fresh until the result is called. It never prompts. */
export function viewPosition(): Unwatch {
  const refresh = () =>
    refreshLocationAccess().catch((error) => console.warn('Location access is unknown.', error));
  viewers++;
  void refresh();
  // The user may come back from the system's settings.
  const unwatchFront = watchInFront((inFront) => inFront && void refresh());
  return () => {
    unwatchFront();
    viewers--;
    updateWatches();
  };
}
