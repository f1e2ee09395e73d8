import { STALE_POSITION_MS } from '@/config/limits';
import type { Guidance } from '@/core/follow/guidance';
import { buzz, showNotification, withdrawNotification } from '@/platform/alerts';
import { isInFront } from '@/platform/lifecycle';
import { persistedStoresLoaded } from '@/stores/persisted';
import { useSettingsStore } from '@/stores/settingsStore';
import type { Alert, Buzz } from '@/types/alerts';
import { compassText, distanceText } from '@/utils/display';

const NEWS_ID = 'follow-news';
const SILENCE: Alert = {
  id: 'follow-silence',
  title: 'Guidance has lost your position',
  body: 'No GPS for over a minute, so you would not be warned off the track. Open the app under open sky.',
};
const POSTPONE_EVERY_MS = 15_000;

let postponedAtMs = -Infinity;

/** Each way of reaching the user is tried whatever becomes of the others. */
async function attempt(...jobs: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(jobs)) {
    if (result.status === 'rejected') console.warn('An alert failed.', result.reason);
  }
}

function announce(kind: Buzz, title: string, body: string): Promise<void> {
  const notifications = isInFront() ? [] : [showNotification({ id: NEWS_ID, title, body })];
  return attempt(buzz(kind), ...notifications);
}

export async function announceOffTrack(way: Guidance['wayToLine']): Promise<void> {
  // The background task may have started the app a moment ago.
  await persistedStoresLoaded();
  const { units } = useSettingsStore.getState();
  const body = way
    ? `The line is ${distanceText(way.distanceM, units)} to the ${compassText(way.bearingDeg)}.`
    : 'Head back to the line.';
  await announce('warning', 'Off track', body);
}

export function announceArrival(name: string): Promise<void> {
  return announce('success', 'You have arrived', `This is the end of ${name}.`);
}

export function withdrawNews(): Promise<void> {
  return attempt(withdrawNotification(NEWS_ID));
}

/**
 * Without fixes no code runs behind a locked screen, timers included. So the warning is left with
 * the system in advance, and put off for as long as fixes come.
 */
export async function postponeSilenceWarning(): Promise<void> {
  if (Math.abs(Date.now() - postponedAtMs) < POSTPONE_EVERY_MS) return;
  postponedAtMs = Date.now();
  const delayS = (STALE_POSITION_MS + POSTPONE_EVERY_MS) / 1000;
  await attempt(withdrawNotification(SILENCE.id));
  await attempt(showNotification(SILENCE, delayS));
}

export function cancelSilenceWarning(): Promise<void> {
  postponedAtMs = -Infinity;
  return attempt(withdrawNotification(SILENCE.id));
}
