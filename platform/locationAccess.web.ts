import type { LocationAccess } from '@/types/location';

const PERMISSIONS = { prompt: 'unasked', denied: 'denied', granted: 'granted' } as const;

// Safari, and Firefox after a one-time grant, go on reporting "prompt" once the user has agreed.
let hasAgreed = false;

export async function readLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return {
    permission: state === 'prompt' && hasAgreed ? 'granted' : PERMISSIONS[state],
    isSwitchedOn: true,
    background: 'unavailable',
  };
}

export async function requestLocationPermission(): Promise<void> {
  hasAgreed = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      // The answer to the prompt is all that is wanted, so no position is waited for.
      { maximumAge: Infinity, timeout: 1 },
    ),
  );
}

export const requestBackgroundPermission = requestLocationPermission;

export const openLocationSettings = null;
