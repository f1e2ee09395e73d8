import PQueue from 'p-queue';
import { isInFront, watchInFront } from '@/platform/lifecycle';
import { startTrackingTask, stopTrackingTask } from '@/platform/location';
import { usePositionStore } from '@/stores/positionStore';
import { useSimulationStore } from '@/stores/simulationStore';
import type { Unwatch } from '@/types/location';
import { messageOf } from '@/utils/errors';
import { resetGpsClock } from './gpsClock';

type Holder = 'recording' | 'following';

const holders = new Set<Holder>();
const changes = new PQueue({ concurrency: 1 });
let unwatchFront: Unwatch | undefined;

export function isTrackingHeld(): boolean {
  return holders.size > 0;
}

/** Starts, restarts or stops the task to suit its holders. A failure shows in the position store. */
export function renewTracking(): Promise<void> {
  return changes.add(async () => {
    const isWanted = isTrackingHeld() && !useSimulationStore.getState().isOn;
    try {
      await (isWanted ? startTrackingTask() : stopTrackingTask());
      usePositionStore.setState({ trackingError: null });
    } catch (error) {
      // Android refuses a start from the background; it is repeated when the app returns.
      if (isInFront()) usePositionStore.setState({ trackingError: messageOf(error) });
    }
  });
}

/** Keeps fixes coming, with the screen locked too, until the holder releases. */
export function holdTracking(holder: Holder): Promise<void> {
  holders.add(holder);
  // A task that the system has stopped still counts as registered, so each return restarts it.
  unwatchFront ??= watchInFront((inFront) => inFront && void renewTracking());
  return renewTracking();
}

export function releaseTracking(holder: Holder): Promise<void> {
  if (holders.delete(holder) && holders.size === 0) {
    unwatchFront?.();
    unwatchFront = undefined;
    // A simulated walk ends with the last job that it fed.
    useSimulationStore.setState({ isOn: false });
    resetGpsClock();
  }
  return holders.size === 0 ? renewTracking() : Promise.resolve();
}
