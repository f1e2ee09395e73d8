import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAccess } from '@/types/location';
import { watchInFront } from './lifecycle';

function permissionOf(response: Location.LocationPermissionResponse): LocationAccess['permission'] {
  // Android reports one refusal, and an "only this time" that has lapsed, as open to asking again.
  if (!response.granted) return response.canAskAgain ? 'unasked' : 'denied';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export async function readLocationAccess(): Promise<LocationAccess> {
  const [foreground, background, isSwitchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    permission: permissionOf(foreground),
    isSwitchedOn,
    background: background.granted ? 'always' : 'whileInUse',
  };
}

export async function requestLocationPermission(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

/** Where the system will not prompt again, the app's settings open instead. */
export async function requestBackgroundPermission(): Promise<void> {
  const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
  if (!canAskAgain) return Linking.openSettings();
  // iOS prompts once for good, and the library forgets that. A prompt takes the app from the front.
  let wasPrompted = false;
  const unwatch = watchInFront(() => (wasPrompted = true));
  const { granted } = await Location.requestBackgroundPermissionsAsync().finally(unwatch);
  if (!granted && !wasPrompted) await Linking.openSettings();
}

/** Null where an app cannot open them. Only Android has a way to the device's location switch. */
export const openLocationSettings: ((page: 'app' | 'device') => Promise<void>) | null = (page) =>
  page === 'device' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
