// expo-notifications with no handler set: nothing is shown while the app is in front.
import { AppState, Platform } from 'react-native';
import { currentProcess, deviceState, nativeCall } from '../rig/device';

const process = currentProcess();

interface Notification {
  title: string;
  body: string;
  /** On Android, only a high-importance channel interrupts. */
  interrupts: boolean;
}

export const notifications = deviceState('notifications', () => ({
  permission: 'unasked' as 'unasked' | 'granted' | 'denied',
  promptAnswer: 'granted' as 'granted' | 'denied',
  channels: new Map<string, { importance: number }>(),
  waiting: new Map<string, Notification & { delayS: number }>(),
  shown: new Map<string, Notification>(),
}));

function present(id: string, notification: Notification) {
  if (notifications.permission !== 'granted' || AppState.currentState === 'active') return;
  notifications.shown.set(id, notification);
}

/** The system presents what was scheduled, whether or not the app is running. */
export function letTimePass(seconds: number) {
  for (const [id, notification] of notifications.waiting) {
    notification.delayS -= seconds;
    if (notification.delayS > 0) continue;
    notifications.waiting.delete(id);
    present(id, notification);
  }
}

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const AndroidNotificationPriority = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const setNotificationChannelAsync = (id: string, channel) =>
  nativeCall(process, () => void notifications.channels.set(id, channel));

export const getPermissionsAsync = () =>
  nativeCall(process, () => ({ granted: notifications.permission === 'granted' }));

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || notifications.channels.size > 0;
  if (notifications.permission === 'unasked' && canPrompt) {
    notifications.permission = notifications.promptAnswer;
  }
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = ({ identifier, content, trigger }) =>
  nativeCall(process, () => {
    const interrupts =
      Platform.OS === 'ios'
        ? Boolean(content.sound)
        : notifications.channels.get(trigger?.channelId)?.importance >= AndroidImportance.HIGH;
    const notification = { title: content.title, body: content.body, interrupts };
    if (trigger?.type === SchedulableTriggerInputTypes.TIME_INTERVAL) {
      notifications.waiting.set(identifier, { ...notification, delayS: trigger.seconds });
    } else {
      present(identifier, notification);
    }
    return identifier;
  });

export const cancelScheduledNotificationAsync = (id: string) =>
  nativeCall(process, () => void notifications.waiting.delete(id));
export const dismissNotificationAsync = (id: string) =>
  nativeCall(process, () => void notifications.shown.delete(id));
