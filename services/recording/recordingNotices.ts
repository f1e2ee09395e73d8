import { requestNotifications, showNotification, withdrawNotification } from '@/platform/alerts';
import { ask } from '@/stores/feedbackStore';
import { usePositionStore } from '@/stores/positionStore';
import type { ActiveRecording } from '@/stores/recordingStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { dateText, distanceText, durationText } from '@/utils/display';

const WRITE_ALERT = {
  id: 'recording-write',
  title: 'Your recording cannot be stored',
  body: 'It goes on for now. Free some space on this device, then open Outdoor GPS.',
};

// The screen says the same, so a recording goes on without notifications.
const warn = (error: unknown) => console.warn('Notifications are not available.', error);

/** Asked only where a recording runs unseen. Android also needs it to show its service's notice. */
export async function allowNotices(): Promise<void> {
  if (usePositionStore.getState().access?.background === 'unavailable') return;
  await requestNotifications().catch(warn);
}

/** Reaches a user whose screen is locked. */
export function announceWriteError(isFailing: boolean): Promise<void> {
  return (isFailing ? showNotification(WRITE_ALERT) : withdrawNotification(WRITE_ALERT.id)).catch(
    warn,
  );
}

/** Dismissing the question leaves the recording as it is. */
export function askAboutUnfinished({ distanceM, elapsedMs, startedAtMs }: ActiveRecording) {
  const distance = distanceText(distanceM, useSettingsStore.getState().units);
  return ask({
    title: 'Unfinished recording',
    message: `${distance} in ${durationText(elapsedMs / 1000)} is safe. It was started on ${dateText(startedAtMs)}.`,
    choices: [
      { answer: 'save', label: 'Finish and save' },
      { answer: 'resume', label: 'Resume recording' },
    ],
  });
}
