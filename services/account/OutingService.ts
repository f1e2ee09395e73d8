import { showFollowing } from '@/services/following/FollowService';
import { openScreen } from '@/services/navigation';
import { confirm } from '@/stores/feedbackStore';
import { useFollowStore } from '@/stores/followStore';
import { useRecordingStore } from '@/stores/recordingStore';

function outingUnderWay() {
  if (useRecordingStore.getState().recording) {
    return {
      title: 'Save or discard your recording first',
      show: () => openScreen('Tabs', { screen: 'Record' }),
    };
  }
  return (
    useFollowStore.getState().following && { title: 'Stop following first', show: showFollowing }
  );
}

/** False, having said why, while a recording or a followed line would pass to the next account. */
export async function ensureNoOuting(): Promise<boolean> {
  const outing = outingUnderWay();
  if (!outing) return true;
  const isWanted = await confirm({
    title: outing.title,
    message: 'Otherwise it would be left to whoever uses this device next.',
    confirmLabel: 'Show it',
  });
  if (isWanted) outing.show();
  return false;
}
