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
/** Jobs that have not said yet, in this process, that they can do without the task. */
const claimants = new Set<Holder>(['recording', 'following']);
const changes = new PQueue({ concurrency: 1 });
let unwatchFront: Unwatch | undefined;

export function isTrackingHeld(): boolean {
  return holders.size > 0;
}

/** Starts, restarts or stops the task to suit its holders. A failure shows in the position store. */
export function renewTracking(): Promise<void> {
  return changes.add(async () => {
    const isSimulating = useSimulationStore.getState().isOn;
    // The task outlives the process, so it may be running for a job that holds nothing here.
    if (!isTrackingHeld() && claimants.size > 0 && !isSimulating) return;
    const isWanted = isTrackingHeld() && !isSimulating;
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
  claimants.add(holder);
  // A task that the system has stopped still counts as registered, so each return restarts it.
  unwatchFront ??= watchInFront((inFront) => inFront && void renewTracking());
  return renewTracking();
}

/** The task stops once both jobs have released it, whether or not they held it in this process. */
export function releaseTracking(holder: Holder): Promise<void> {
  claimants.delete(holder);
  if (holders.delete(holder) && holders.size === 0) {
    unwatchFront?.();
    unwatchFront = undefined;
    // A simulated walk ends with the last job that it fed.
    useSimulationStore.setState({ isOn: false });
    if (claimants.size === 0) resetGpsClock();
  }
  return claimants.size === 0 ? renewTracking() : Promise.resolve();
}
