import { failureKindOf } from '@/core/sync/retry';
import type { SyncProgress } from '@/types/sync';
import { messageOf } from '@/utils/errors';
import { Replica, type ReplicaEvents, type ReplicaParts } from './Replica';
import { SyncLane } from './SyncLane';

/** Leaves a third of the request's deadline for the answer to travel. */
const WAIT_S = 10;
/** After an empty answer that came early, as from a server that is closing. */
const EMPTY_ANSWER_PAUSE_MS = 1000;

export interface SessionEvents extends Omit<ReplicaEvents, 'onQueue'> {
  /** After the last page of news. */
  onCaughtUp(): void;
  onProgress(progress: SyncProgress): void;
}

export interface SyncConditions {
  /** Online, with a session that the server accepts. */
  canReachServer: boolean;
  /** A change of link leaves requests under way hanging. */
  isMetered: boolean;
  isInFront: boolean;
}

/** Keeps one account in sync for as long as it is signed in on this device. */
export class SyncSession {
  private readonly replica: Replica;
  private readonly pullLane: SyncLane;
  private readonly pushLanes: SyncLane[];
  private conditions: SyncConditions = {
    canReachServer: false,
    isMetered: false,
    isInFront: false,
  };
  private isCaughtUp = false;
  private hasStarted = false;
  private isClosed = false;
  private queue: Pick<SyncProgress, 'waitingCount' | 'refused'> = { waitingCount: 0, refused: [] };
  private syncedMs: number | null = null;

  constructor(private readonly parts: Omit<ReplicaParts, 'events'> & { events: SessionEvents }) {
    this.replica = new Replica({
      ...parts,
      events: {
        onArrivals: (arrivals, source) => {
          if (!this.isClosed && arrivals.length > 0) parts.events.onArrivals(arrivals, source);
        },
        onRefusal: (name, reason) => {
          if (!this.isClosed) parts.events.onRefusal(name, reason);
        },
        onQueue: (records, fileCount) => {
          const refused = records.flatMap(({ kind, id, name, refusal }) =>
            refusal ? [{ kind, id, name, reason: refusal }] : [],
          );
          this.queue = { waitingCount: records.length - refused.length + fileCount, refused };
          this.report();
        },
      },
    });
    const report = () => this.report();
    this.pullLane = new SyncLane((signal) => this.pull(signal), report);
    this.pushLanes = [
      new SyncLane((signal) => this.push(() => this.replica.pushSmall(signal)), report),
      new SyncLane((signal) => this.push(() => this.replica.pushLarge(signal)), report),
    ];
  }

  /** Call at launch too. Uploads go on in the background; listening does not, to spare the battery. */
  setConditions(conditions: SyncConditions): void {
    const before = this.conditions;
    this.conditions = conditions;
    const hasNewLink =
      conditions.canReachServer !== before.canReachServer ||
      conditions.isMetered !== before.isMetered;
    if (hasNewLink) for (const lane of this.pushLanes) lane.halt();
    else if (conditions.isInFront === before.isInFront && this.hasStarted) return;
    this.hasStarted = true;
    this.restart();
  }

  noteEdit(): void {
    for (const lane of this.pushLanes) lane.wake();
  }

  /** Tries everything again at once, the refused records too. */
  syncNow(): void {
    this.replica.forgetRefusals();
    this.restart();
  }

  close(): void {
    this.isClosed = true;
    for (const lane of [this.pullLane, ...this.pushLanes]) lane.halt();
  }

  private restart(): void {
    this.isCaughtUp = false;
    this.pullLane.halt();
    this.pullLane.wake();
    this.noteEdit();
  }

  private async pull(signal: AbortSignal): Promise<number | null> {
    const { deviceNowMs, events } = this.parts;
    this.syncedMs ??= await this.replica.lastSyncedMs();
    if (!this.conditions.canReachServer || !this.conditions.isInFront) return null;
    const isRecovering = this.pullLane.error !== null;
    const waitS = this.isCaughtUp && !isRecovering ? WAIT_S : 0;
    const askedMs = deviceNowMs();
    const { hasNews, hasMore, isRestart } = await this.replica.pull(waitS, signal);
    if (signal.aborted) return null;
    this.isCaughtUp = !hasMore;
    // The server is back, or an edit that was waiting here has been overtaken.
    if (isRecovering || isRestart || (hasNews && this.queue.refused.length > 0)) this.noteEdit();
    if (hasMore) return 0;
    this.syncedMs = deviceNowMs();
    events.onCaughtUp();
    const cameEarly = waitS > 0 && !hasNews && deviceNowMs() - askedMs < EMPTY_ANSWER_PAUSE_MS;
    return cameEarly ? EMPTY_ANSWER_PAUSE_MS : 0;
  }

  private async push(send: () => Promise<boolean>): Promise<number | null> {
    if (this.conditions.canReachServer) return (await send()) ? 0 : null;
    await this.replica.refillQueue();
    return null;
  }

  private report(): void {
    if (this.isClosed) return;
    const error = [...this.pushLanes, this.pullLane].find((lane) => lane.error)?.error;
    this.parts.events.onProgress({
      ...this.queue,
      isCaughtUp: this.isCaughtUp,
      syncedMs: this.syncedMs,
      failure: error ? { kind: failureKindOf(error), message: messageOf(error) } : null,
    });
  }
}
