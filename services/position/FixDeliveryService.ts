import PQueue from 'p-queue';
import { tidyFixes } from '@/core/track/fixes';
import { defineTrackingTask } from '@/platform/location';
import { followFixes } from '@/services/following/FollowService';
import { recordFixes } from '@/services/recording/RecordingService';
import type { Fix } from '@/types/geo';
import { admitDeviceFixes, showFix } from './PositionService';

// The system does not wait for one batch to be handled before it sends the next.
const deliveries = new PQueue({ concurrency: 1 });

/** The one way in for fixes, real or simulated. Resolves once they are on disk. */
export function deliverFixes(batch: Fix[]): Promise<void> {
  return deliveries.add(async () => {
    const fixes = tidyFixes(batch);
    if (fixes.length === 0) return;
    showFix(fixes[fixes.length - 1]!);
    // A fault in one job must not starve the other.
    for (const result of await Promise.allSettled([recordFixes(fixes), followFixes(fixes)])) {
      if (result.status === 'rejected') console.error('Fixes were not handled.', result.reason);
    }
  });
}

defineTrackingTask((fixes) => deliverFixes(admitDeviceFixes(fixes)));
