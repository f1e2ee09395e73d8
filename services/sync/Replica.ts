import { BATCH_MAX_CHARS, batchesOf } from '@/core/sync/batches';
import { failureKindOf } from '@/core/sync/retry';
import type { KeyValueStorage } from '@/platform/keyValue';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import { refKey } from '@/services/library/recordRows';
import { messageOf } from '@/utils/errors';
import type { SyncApi } from './SyncApi';
import { SyncLedger, type Arrival } from './SyncLedger';
import { UploadQueue, type QueuedRecord } from './UploadQueue';

/** A reading of the server's clock is trusted for this long, by the device's own. */
const CLOCK_TRUSTED_MS = 60_000;
/** Twice a request's deadline: only an app that was suspended meanwhile waits as long. */
const SLOWEST_CLOCK_READING_MS = 30_000;
const IDLE_PROGRESS_SAVED_EVERY_MS = 60_000;

export interface ReplicaEvents {
  /** `source` tells another device's news from the answer to this device's own upload. */
  onArrivals(arrivals: Arrival[], source: 'pull' | 'push'): void;
  onRefusal(name: string, reason: string): void;
  onQueue(records: QueuedRecord[], fileCount: number): void;
}

export interface ReplicaParts {
  owner: string;
  database: QueuedDatabase;
  storage: KeyValueStorage;
  api: SyncApi;
  deviceNowMs: () => number;
  events: ReplicaEvents;
}

/**
 * The steps that bring one account's records on this device in line with the server's. Each may
 * run beside the others, fail or be killed at any point; SyncSession decides when they run.
 */
export class Replica {
  private readonly ledger: SyncLedger;
  private readonly queue: UploadQueue;
  private clockReadAtMs: number | null = null;

  constructor(private readonly parts: ReplicaParts) {
    this.ledger = new SyncLedger(parts.database, parts.owner);
    this.queue = new UploadQueue(parts.storage, parts.owner);
  }

  async lastSyncedMs(): Promise<number | null> {
    return (await this.ledger.readProgress()).syncedMs;
  }

  /** Fetches one page, which the server holds back for up to `waitS` while it is empty. */
  async pull(waitS: number, signal: AbortSignal) {
    const { api, deviceNowMs, events } = this.parts;
    const { cursor, syncedMs } = await this.ledger.readProgress();
    if (waitS === 0) await this.readClock(signal);
    const page = await api.fetchChanges(cursor, waitS, signal);
    const hasNews = page.cursor !== cursor || page.restart;
    if (hasNews) await this.readClock(signal);
    if (hasNews || Math.abs(deviceNowMs() - (syncedMs ?? 0)) > IDLE_PROGRESS_SAVED_EVERY_MS) {
      events.onArrivals(await this.ledger.applyPage(page, deviceNowMs()), 'pull');
    }
    return { hasNews, hasMore: page.more, isRestart: page.restart };
  }

  /** Sends the records of everyday size. Resolves to whether there was any. */
  pushSmall(signal: AbortSignal): Promise<boolean> {
    return this.push((record) => record.chars <= BATCH_MAX_CHARS, signal);
  }

  /** Sends long lines, then files: they can take minutes, and must not hold up the rest. */
  async pushLarge(signal: AbortSignal): Promise<boolean> {
    const { api, events } = this.parts;
    const hadRecords = await this.push((record) => record.chars > BATCH_MAX_CHARS, signal);
    const files = await this.ledger.listWaitingFiles();
    for (const file of files) {
      const content = await this.ledger.readFile(file.id);
      try {
        if (content) await api.uploadFile(file, content, signal);
      } catch (error) {
        if (failureKindOf(error) !== 'refused') throw error;
        // Only a copy is given up: what the file held is in the library.
        events.onRefusal(file.name, messageOf(error));
      }
      await this.ledger.forgetFile(file.id);
    }
    return hadRecords || files.length > 0;
  }

  async refillQueue(): Promise<QueuedRecord[]> {
    const records = await this.queue.refill(await this.ledger.listWaiting());
    this.parts.events.onQueue(records, (await this.ledger.listWaitingFiles()).length);
    return records;
  }

  forgetRefusals(): void {
    this.queue.forgetRefusals();
  }

  private async push(isOurs: (record: QueuedRecord) => boolean, signal: AbortSignal) {
    const listDue = async () =>
      (await this.refillQueue()).filter((record) => isOurs(record) && !record.refusal);
    let due = await listDue();
    if (due.length === 0) return false;
    if (await this.readClock(signal)) due = await listDue();
    for (const batch of batchesOf(due)) await this.send(batch, signal);
    return true;
  }

  private async send(batch: QueuedRecord[], signal: AbortSignal): Promise<void> {
    const { api, events } = this.parts;
    await this.readClock(signal);
    const offered = await this.ledger.offer(batch);
    if (offered.length === 0) return;
    const results = await api.sendRecords(offered, signal).catch((error: unknown) => {
      const failure = failureKindOf(error);
      if (failure === 'refused' && offered.length === 1) {
        return [{ error: { message: messageOf(error) } }];
      }
      if (!signal.aborted && (failure === 'refused' || failure === 'unreachable')) {
        for (const record of batch) this.queue.noteFailure(record);
      }
      if (failure === 'refused') return [];
      // Asking the time first tells a server that is down from a record that upsets it.
      this.clockReadAtMs = null;
      throw error;
    });
    const answers = results.flatMap((reply, index) => {
      const sent = offered[index]!;
      if (!('error' in reply)) return [{ sent, reply }];
      this.queue.noteRefusal(sent, sent.updatedMs, reply.error.message);
      const { name } = batch.find((record) => refKey(record) === refKey(sent))!;
      events.onRefusal(name, reply.error.message);
      return [];
    });
    events.onArrivals(await this.ledger.settle(answers), 'push');
  }

  /** Resolves to whether it had to ask the server. */
  private async readClock(signal: AbortSignal): Promise<boolean> {
    const { api, deviceNowMs } = this.parts;
    const askedMs = deviceNowMs();
    if (this.clockReadAtMs !== null && Math.abs(askedMs - this.clockReadAtMs) < CLOCK_TRUSTED_MS) {
      return false;
    }
    const serverMs = await api.fetchTimeMs(signal);
    const answeredMs = deviceNowMs();
    if (Math.abs(answeredMs - askedMs) > SLOWEST_CLOCK_READING_MS) return this.readClock(signal);
    const halfTripMs = Math.round((answeredMs - askedMs) / 2);
    await this.ledger.setClockOffset(serverMs + halfTripMs - answeredMs, serverMs + halfTripMs);
    this.clockReadAtMs = answeredMs;
    return true;
  }
}
