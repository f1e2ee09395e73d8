import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import type { Alert, Buzz } from '@/types/alerts';

const CHANNEL_ID = 'alerts';
// Android reads these as wait, buzz, wait…; iOS as the waits between buzzes of a fixed length.
const PATTERNS_MS: Record<Buzz, number[]> = {
  warning: Platform.OS === 'ios' ? [0, 700, 700] : [0, 500, 200, 500, 200, 500],
  success: Platform.OS === 'ios' ? [0] : [0, 150, 100, 150],
};
const HAPTICS: Record<Buzz, Haptics.NotificationFeedbackType> = {
  warning: Haptics.NotificationFeedbackType.Warning,
  success: Haptics.NotificationFeedbackType.Success,
};

/** Haptics are faint, and silent in the background on iOS, so the motor runs as well. */
export async function buzz(kind: Buzz): Promise<void> {
  try {
    await Haptics.notificationAsync(HAPTICS[kind]);
  } finally {
    // Last, because on Android each vibration cuts off the one before.
    Vibration.vibrate(PATTERNS_MS[kind]);
  }
}

/** Android 13 prompts only once a channel exists, and a notification without one is a quiet one. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: PATTERNS_MS.warning,
  });
}

/** Prompts where the system still allows it. Call it with the app in front. */
export async function requestNotifications(): Promise<boolean> {
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/**
 * The system keeps the delay, so the notification comes while the app is suspended too. With no
 * handler set, it shows nothing while the app is in front.
 */
export async function showNotification({ id, title, body }: Alert, delayS = 0): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, priority: Notifications.AndroidNotificationPriority.HIGH },
    trigger:
      delayS > 0
        ? {
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: delayS,
            channelId: CHANNEL_ID,
          }
        : { channelId: CHANNEL_ID },
  });
}

export async function withdrawNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}
