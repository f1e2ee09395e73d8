import PQueue from 'p-queue';
import { defineTrackingTask } from '@/platform/location';
import { followFixes } from '@/services/following/FollowService';
import { recordFixes } from '@/services/recording/RecordingService';
import { persistedStoresLoaded } from '@/stores/persisted';
import { usePositionStore } from '@/stores/positionStore';
import type { Fix } from '@/types/geo';
import { gathering } from './gathering';
import { followTaskClock } from './gpsClock';
import { admitDeviceFixes, showFix } from './PositionService';

// The system does not wait for one batch to be handled before it sends the next.
const guide = gathering(new PQueue({ concurrency: 1 }), followFixes);

/** The one way in for fixes, real or simulated. Resolves once they are on disk. */
export async function deliverFixes(fixes: Fix[]): Promise<void> {
  if (fixes.length === 0) return;
  showFix(fixes.reduce((newest, fix) => (fix.t > newest.t ? fix : newest)));
  // A fault in one job must not starve the other.
  for (const result of await Promise.allSettled([recordFixes(fixes), guide(fixes)])) {
    if (result.status === 'rejected') console.error('Fixes were not handled.', result.reason);
  }
}

defineTrackingTask(async (fixes, isFrontOnly = false) => {
  usePositionStore.setState({ isFrontOnly });
  // The task may have started the app a moment ago, and fixes are dated by a stored clock.
  await persistedStoresLoaded();
  fixes.slice(-1).forEach(followTaskClock);
  await deliverFixes(admitDeviceFixes(fixes));
});
