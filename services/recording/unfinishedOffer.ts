import { ask } from '@/stores/feedbackStore';
import type { ActiveRecording } from '@/stores/recordingStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { clockText, dateText, distanceText, durationText } from '@/utils/display';

/** Dismissing the question leaves the recording as it is. */
export function askAboutUnfinished({ distanceM, elapsedMs, startedAtMs }: ActiveRecording) {
  const distance = distanceText(distanceM, useSettingsStore.getState().units);
  return ask({
    title: 'Unfinished recording',
    message: `${distance} in ${durationText(elapsedMs / 1000)} is safe, started ${clockText(startedAtMs)}, ${dateText(startedAtMs)}.`,
    choices: [
      { answer: 'save', label: 'Finish and save' },
      { answer: 'resume', label: 'Resume recording' },
    ],
  });
}
