import { shareMessage } from '@/core/coordinates/placeLinks';
import { readPosition } from '@/core/coordinates/readPosition';
import { watchOpenedLinks } from '@/platform/openedLinks';
import { SERVER_URL } from '@/platform/serverAddress';
import { copyText, shareText } from '@/platform/shareText';
import { requireFeature } from '@/services/account/GateService';
import { notify, notifyFailure } from '@/stores/feedbackStore';
import type { Place } from '@/types/place';
import { showPlace } from './PlaceService';

export async function sharePlace(place: Place): Promise<void> {
  if (!requireFeature('share')) return;
  try {
    if ((await shareText(shareMessage(place, SERVER_URL))) === 'copied') {
      notify('Copied the name, coordinates and link. Paste them into a message.');
    }
  } catch (error) {
    notifyFailure('Could not share.', error);
  }
}

export async function copyCoordinates(text: string): Promise<void> {
  try {
    await copyText(text);
    notify(`Copied ${text}`);
  } catch (error) {
    notifyFailure('Could not copy.', error);
  }
}

/** Opens a preview for each geo URI or link of ours that the app is opened with. */
export function startPlaceLinks(): Promise<void> {
  return watchOpenedLinks((url) => {
    if (!/^geo:|\/place\/?#/i.test(url)) return;
    const reading = readPosition(url);
    if (reading?.place) showPlace(reading.place);
    else if (reading) notify(reading.problem);
  });
}
