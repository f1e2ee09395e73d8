import { z } from 'zod';
import type { KeyValueStorage } from '@/platform/keyValue';
import { refKey } from '@/services/library/recordRows';
import type { RecordRef } from '@/types/library';
import type { WaitingRecord } from './SyncLedger';

const ticketSchema = z.object({
  updatedMs: z.number(),
  failures: z.int(),
  /** The server's reason. A refused record waits for an edit, or for the user to try again. */
  refusal: z.string().optional(),
});
type Ticket = z.infer<typeof ticketSchema>;
const savedQueueSchema = z.array(z.tuple([z.string(), ticketSchema]));

export type QueuedRecord = WaitingRecord & Ticket;

export const uploadQueueKey = (owner: string) => `sync-queue/${owner}`;

/**
 * The ids that wait for upload, with how each has fared. Saving a record marks it as unsent in the
 * same transaction and the queue is refilled from those marks, so losing the queue loses no edit.
 */
export class UploadQueue {
  private tickets = new Map<string, Ticket>();
  private loaded: Promise<void> | undefined;
  private savedText: string | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly owner: string,
  ) {}

  /** Makes the queue hold exactly these records. One that was edited again starts afresh. */
  async refill(waiting: readonly WaitingRecord[]): Promise<QueuedRecord[]> {
    await (this.loaded ??= this.load());
    const previous = this.tickets;
    this.tickets = new Map();
    const queued = waiting.map((record) => {
      const { updatedMs } = record;
      const known = previous.get(refKey(record));
      const ticket = known?.updatedMs === updatedMs ? known : { updatedMs, failures: 0 };
      this.tickets.set(refKey(record), ticket);
      return { ...record, ...ticket };
    });
    await this.save();
    return queued;
  }

  noteFailure(ref: RecordRef): void {
    const ticket = this.tickets.get(refKey(ref));
    if (ticket) ticket.failures++;
  }

  noteRefusal(ref: RecordRef, updatedMs: number, refusal: string): void {
    this.tickets.set(refKey(ref), { updatedMs, failures: 0, refusal });
  }

  forgetRefusals(): void {
    for (const ticket of this.tickets.values()) ticket.refusal = undefined;
  }

  private async load(): Promise<void> {
    try {
      this.savedText = await this.storage.getItem(uploadQueueKey(this.owner));
      this.tickets = new Map(savedQueueSchema.parse(JSON.parse(this.savedText ?? '[]')));
    } catch (error) {
      console.warn('The sync queue could not be read, and is rebuilt from the library.', error);
    }
  }

  private async save(): Promise<void> {
    const text = JSON.stringify([...this.tickets]);
    if (text === (this.savedText ?? '[]')) return;
    this.savedText = text;
    try {
      await this.storage.setItem(uploadQueueKey(this.owner), text);
    } catch (error) {
      console.warn('The sync queue could not be saved. Uploads go on without it.', error);
    }
  }
}
