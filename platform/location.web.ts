import type { Fix } from '@/types/geo';
import type { Unwatch } from '@/types/location';
import { toSeaLevel } from './locationGeoid';

let receiveFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
let stopTracking: Unwatch | undefined;

export async function watchPosition(listener: (fix: Fix) => void): Promise<Unwatch> {
  const id = navigator.geolocation.watchPosition(
    async ({ coords }) => {
      const { latitude: lat, longitude: lon, altitude: ele, accuracy: acc } = coords;
      // A browser dates a position by when it last changed, though it holds now.
      listener(await toSeaLevel({ t: Date.now(), lat, lon, ele, acc }));
    },
    // An error shows as time without a fix, and the watch goes on.
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}

/** Only phone browsers have a compass; elsewhere the event never comes. */
export async function watchHeading(listener: (headingDeg: number) => void): Promise<Unwatch> {
  const report = ({ alpha }: DeviceOrientationEvent) => {
    if (alpha !== null) listener((360 - alpha) % 360);
  };
  window.addEventListener('deviceorientationabsolute', report);
  return () => window.removeEventListener('deviceorientationabsolute', report);
}

export function defineTrackingTask(receive: (fixes: Fix[]) => Promise<void>): void {
  receiveFixes = receive;
}

export async function startTrackingTask(): Promise<void> {
  await stopTrackingTask();
  stopTracking = await watchPosition((fix) => receiveFixes?.([fix]));
}

export async function stopTrackingTask(): Promise<void> {
  stopTracking?.();
  stopTracking = undefined;
}
