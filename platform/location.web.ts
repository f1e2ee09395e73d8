import type { Fix } from '@/types/geo';
import type { Unwatch } from '@/types/location';
import { toSeaLevel } from './locationGeoid';

type Listener = (fix: Fix) => void;

const listeners = new Set<Listener>();
let watchId = 0;
let latest: GeolocationCoordinates | null = null;
let receiveFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
let stopTracking: Unwatch | undefined;

async function report(to: Listener[]): Promise<void> {
  if (!latest) return;
  const { latitude: lat, longitude: lon, altitude: ele, accuracy: acc } = latest;
  // A browser dates a position by when it last changed, though it holds now.
  const fix = await toSeaLevel({ t: Date.now(), lat, lon, ele, acc });
  to.forEach((listener) => listener(fix));
}

/** All listeners share one watch, as Chromium tells a second one nothing until the user moves. */
export async function watchPosition(listener: Listener): Promise<Unwatch> {
  if (listeners.size === 0) {
    latest = null;
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        latest = coords;
        void report([...listeners]);
      },
      // An error shows as time without a fix, and the watch goes on.
      () => (latest = null),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  }
  listeners.add(listener);
  void report([listener]);
  return () => {
    if (listeners.delete(listener) && listeners.size === 0)
      navigator.geolocation.clearWatch(watchId);
  };
}

/** Only phone browsers have a compass; elsewhere the event never comes. */
export async function watchHeading(listener: (headingDeg: number) => void): Promise<Unwatch> {
  const turn = ({ alpha }: DeviceOrientationEvent) => {
    if (alpha !== null) listener((360 - alpha) % 360);
  };
  window.addEventListener('deviceorientationabsolute', turn);
  return () => window.removeEventListener('deviceorientationabsolute', turn);
}

export function defineTrackingTask(receive: (fixes: Fix[]) => Promise<void>): void {
  receiveFixes = receive;
}

export async function startTrackingTask(): Promise<void> {
  stopTracking ??= await watchPosition((fix) => receiveFixes?.([fix]));
}

export async function stopTrackingTask(): Promise<void> {
  stopTracking?.();
  stopTracking = undefined;
}
