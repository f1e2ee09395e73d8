import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { colors } from '@/style/theme';
import type { Fix } from '@/types/geo';
import type { Unwatch } from '@/types/location';
import { toSeaLevel } from './locationGeoid';

const TASK_NAME = 'outdoor-gps-tracking';

// "Every 2 s or 5 m" cannot be asked of either system, so every fix is taken and thinned later.
const EVERY_FIX = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

/** The task and the watch get the same fixes within moments of each other. */
const STREAMS_APART_MS = 10_000;

const REVIVE_AFTER_MS = 3000;
const UNKNOWN_HEADING = -1;

let newestTaskFixMs = -Infinity;
let standInForTask: ((fix: Fix) => void) | undefined;

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  // Both systems mark an unknown value with an accuracy of zero or less.
  const isKnown = (accuracy: number | null): accuracy is number => (accuracy ?? 0) > 0;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    ele: isKnown(coords.altitudeAccuracy) ? coords.altitude : null,
    acc: isKnown(coords.accuracy) ? coords.accuracy : Infinity,
  };
}

/** iOS ends a watch for good at an error, such as location switched off or a magnet nearby. */
async function keepWatching(
  start: (onError: () => void) => Promise<Location.LocationSubscription>,
): Promise<Unwatch> {
  let watch: Location.LocationSubscription | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWanted = true;
  async function begin() {
    watch?.remove();
    watch = await start(beginSoon);
    if (!isWanted) watch.remove();
  }
  function beginSoon() {
    clearTimeout(timer);
    if (isWanted) timer = setTimeout(() => begin().catch(beginSoon), REVIVE_AFTER_MS);
  }
  await begin();
  return () => {
    isWanted = false;
    clearTimeout(timer);
    watch?.remove();
  };
}

/** Fixes for the dot on the map. They stop while the app is not in front. */
export async function watchPosition(listener: (fix: Fix) => void): Promise<Unwatch> {
  const read = async (location: Location.LocationObject) => {
    const fix = toFix(location);
    // This is the one stream that iOS gives above sea level already.
    return Platform.OS === 'ios' ? fix : toSeaLevel(fix);
  };
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: 60_000 });
  if (lastKnown) listener(await read(lastKnown));
  const report = async (location: Location.LocationObject) => {
    const fix = await read(location);
    listener(fix);
    if (Platform.OS === 'android' && fix.t < newestTaskFixMs - STREAMS_APART_MS)
      standInForTask?.(fix);
  };
  const options = { ...EVERY_FIX, mayShowUserSettingsDialog: false };
  return keepWatching((onError) => Location.watchPositionAsync(options, report, onError));
}

export function watchHeading(listener: (headingDeg: number) => void): Promise<Unwatch> {
  // Android's true heading falls below zero where the declination is westward.
  const report = ({ trueHeading, magHeading }: Location.LocationHeadingObject) =>
    listener(trueHeading === UNKNOWN_HEADING ? magHeading : (trueHeading + 360) % 360);
  return keepWatching((onError) => Location.watchHeadingAsync(report, onError));
}

/**
 * Call while the entry file loads: the system unregisters a task that it finds undefined.
 *
 * For the life of its process, Android gives the task no fix dated before one that it has given.
 * So once the clock is set back, the watch stands in for it, which works only with the app in front.
 */
export function defineTrackingTask(
  receive: (fixes: Fix[], isFrontOnly?: boolean) => Promise<void>,
): void {
  standInForTask = (fix) => void receive([fix], true);
  TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(
    TASK_NAME,
    async ({ data }) => {
      // iOS reports a lost signal as an error without data. That shows as time without a fix.
      if (!data) return;
      const fixes: Fix[] = [];
      for (const location of data.locations) fixes.push(await toSeaLevel(toFix(location)));
      newestTaskFixMs = fixes.at(-1)?.t ?? newestTaskFixMs;
      await receive(fixes);
    },
  );
}

/** Also restarts a task that is running. Android refuses unless the app is in front. */
export function startTrackingTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...EVERY_FIX,
    deferredUpdatesInterval: 4000,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.Fitness,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Outdoor GPS is using your location',
      notificationBody: 'Recording and guidance go on while the screen is locked.',
      notificationColor: colors.blue,
      killServiceOnDestroy: false,
    },
  });
}

export async function stopTrackingTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
