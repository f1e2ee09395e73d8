import {
  openLocationSettings,
  requestBackgroundPermission,
  requestLocationPermission,
} from '@/platform/locationAccess';
import { ask, notifyFailure } from '@/stores/feedbackStore';
import { useServerStore } from '@/stores/serverStore';
import { useSimulationStore } from '@/stores/simulationStore';
import type { LocationAccess } from '@/types/location';
import { refreshLocationAccess } from './PositionService';

type Purpose = 'locate' | 'record' | 'follow';

export interface LocationObstacle {
  title: string;
  message: string;
  settingsPage: 'app' | 'device';
}

const USES: Record<Purpose, string> = {
  locate: 'show where you are on the map',
  record: 'record your track until you tap Stop',
  follow: 'guide you and warn you off the track until you exit',
};

// Google Play requires the second sentence before the system's prompt.
function explanation(purpose: Purpose, { background }: LocationAccess): string {
  const use = `Outdoor GPS uses your location to ${USES[purpose]}.`;
  const runsUnseen = purpose !== 'locate' && background !== 'unavailable';
  return runsUnseen
    ? `${use} It does so also while the screen is locked or the app is closed.`
    : use;
}

const SWITCHED_OFF: LocationObstacle = {
  title: 'Location is switched off',
  message: 'Switch on location for this device, so that the GPS can find you.',
  settingsPage: 'device',
};
const DENIED: LocationObstacle = {
  title: 'Location is not allowed',
  message: `Allow location for Outdoor GPS in ${openLocationSettings ? 'Settings' : 'your browser’s site settings'} to see your position, record and follow.`,
  settingsPage: 'app',
};
const APPROXIMATE: LocationObstacle = {
  title: 'Precise location is off',
  message:
    'An approximate position can be kilometres out. Turn on precise location for Outdoor GPS in Settings.',
  settingsPage: 'app',
};

/** What only the user can mend before a track can be recorded or followed. */
export function obstacleOf({ permission, isSwitchedOn }: LocationAccess): LocationObstacle | null {
  // First, since iOS also reports the permission as denied while the switch is off.
  if (!isSwitchedOn) return SWITCHED_OFF;
  if (permission === 'denied') return DENIED;
  return permission === 'approximate' ? APPROXIMATE : null;
}

export const canOpenLocationSettings = openLocationSettings !== null;

export async function showLocationSettings({ settingsPage }: LocationObstacle): Promise<void> {
  await openLocationSettings?.(settingsPage).catch((error) =>
    notifyFailure('Settings did not open.', error),
  );
}

export async function allowBackgroundLocation(): Promise<void> {
  try {
    await requestBackgroundPermission();
    await refreshLocationAccess();
  } catch (error) {
    notifyFailure('The permission could not be asked for.', error);
  }
}

export function isSimulationOffered(server: { demo: boolean }): boolean {
  return __DEV__ || server.demo;
}

/** Asks whether to take `action`. At a desk, a simulated walk is offered in its place. */
async function offer(purpose: Purpose, title: string, message: string, action: string | null) {
  const maySimulate = purpose !== 'locate' && isSimulationOffered(useServerStore.getState());
  const answer = await ask({
    title,
    message,
    choices: [
      { answer: 'cancel', label: action ? 'Not now' : 'Close' },
      ...(maySimulate ? [{ answer: 'simulate', label: 'Simulate a walk' }] : []),
      ...(action ? [{ answer: 'act', label: action }] : []),
    ],
  });
  if (answer === 'simulate') useSimulationStore.setState({ isOn: true });
  return answer === 'act';
}

async function obtainAccess(purpose: Purpose): Promise<boolean> {
  let access = await refreshLocationAccess();
  if (access.isSwitchedOn && access.permission === 'unasked') {
    if (!(await offer(purpose, 'Use your location?', explanation(purpose, access), 'Continue'))) {
      return false;
    }
    await requestLocationPermission();
    access = await refreshLocationAccess();
  }
  const obstacle = obstacleOf(access) ?? (access.permission === 'unasked' ? DENIED : null);
  if (!obstacle || (obstacle === APPROXIMATE && purpose === 'locate')) return true;
  if (
    await offer(
      purpose,
      obstacle.title,
      obstacle.message,
      canOpenLocationSettings ? 'Open settings' : null,
    )
  ) {
    await showLocationSettings(obstacle);
  }
  return false;
}

/** Explains, prompts or points to the settings as needed. True when fixes can be had. */
export async function ensureLocationAccess(purpose: Purpose): Promise<boolean> {
  const isSimulating = () => useSimulationStore.getState().isOn;
  try {
    return isSimulating() || (await obtainAccess(purpose)) || isSimulating();
  } catch (error) {
    notifyFailure('Location is not available.', error);
    return false;
  }
}
