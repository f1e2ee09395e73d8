import { startChoiceKeys } from '@/platform/choiceKeys';
import { isInFront, watchInFront } from '@/platform/lifecycle';
import { watchConnection } from '@/platform/network';
import { keepAppForOffline } from '@/platform/offlineShell';
import { claimTab } from '@/platform/singleTab';
import { useConnectionStore } from '@/stores/connectionStore';
import { notifyFailure } from '@/stores/feedbackStore';
import { persistedStoresLoaded } from '@/stores/persisted';
import { startAccount } from './account/AccountService';
import { database } from './database/database';
import { startFollower } from './following/FollowService';
import { startGpxIntake } from './gpx/GpxImportService';
import { setScreenShown } from './pacing';
import { startPlaceLinks } from './places/PlaceSharingService';
import { startRecorder } from './recording/RecordingService';
import { startSync } from './sync/SyncService';
import { startTiles } from './tiles/TileService';

const JOBS: Record<string, () => unknown> = {
  Recording: startRecorder,
  Following: startFollower,
  Maps: startTiles,
  Sync: startSync,
  'GPX import': startGpxIntake,
  Links: startPlaceLinks,
  'The keyboard': startChoiceKeys,
  'Offline use': keepAppForOffline,
};

async function launch(): Promise<void> {
  await claimTab();
  await Promise.all([persistedStoresLoaded(), database.exec('SELECT 1')]);
  watchConnection((connection) => useConnectionStore.setState(connection));
  setScreenShown(isInFront());
  watchInFront(setScreenShown);
  await startAccount();
  // The screens wait for none of these, and one that fails does not stop the others.
  Object.entries(JOBS).forEach(async ([name, start]) => {
    try {
      await start();
    } catch (error) {
      notifyFailure(`${name} could not start.`, error);
    }
  });
}

let launching: Promise<void> | undefined;

/** Runs once a process: Android mounts the app anew in one that a recording has kept alive. */
export function launchApp(): Promise<void> {
  launching ??= launch().catch((error: unknown) => {
    launching = undefined;
    throw error;
  });
  return launching;
}
