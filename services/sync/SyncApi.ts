import type { RequestOptions } from '@/services/api/ApiService';
import type { RecordRef } from '@/types/library';
import {
  batchReplySchema,
  changesPageSchema,
  serverTimeSchema,
  storedFileSchema,
  writeReplySchema,
  type ChangesPage,
  type WriteResult,
} from '@/types/sync';

const DEADLINE_MS = 15_000;
/** A large upload gets the time that it needs on a link of 20 kB/s. */
const SLOWEST_BYTES_PER_MS = 20;
const MOST_DEADLINE_DOUBLINGS = 5;

export type Requester = <Reply>(path: string, options: RequestOptions<Reply>) => Promise<Reply>;

/** The server's sync routes, called as one account. */
export class SyncApi {
  private timeoutsInARow = 0;

  /** `device` must be new at each launch: the server never sends a device what it wrote itself. */
  constructor(
    private readonly request: Requester,
    private readonly userId: string,
    private readonly device: string,
  ) {}

  async fetchTimeMs(signal: AbortSignal): Promise<number> {
    return Date.parse((await this.call('/time', { reply: serverTimeSchema, signal })).now);
  }

  /** A page's size is not known beforehand, so one that keeps timing out gets longer each time. */
  async fetchChanges(since: string, wait: number, signal: AbortSignal): Promise<ChangesPage> {
    const doublings = Math.min(this.timeoutsInARow, MOST_DEADLINE_DOUBLINGS);
    try {
      const page = await this.call('/changes', {
        query: { since, wait, device: this.device },
        reply: changesPageSchema,
        deadlineMs: DEADLINE_MS * 2 ** doublings,
        signal,
      });
      this.timeoutsInARow = 0;
      return page;
    } catch (error) {
      if ((error as { code?: string }).code === 'timeout') this.timeoutsInARow++;
      throw error;
    }
  }

  /** One result a record, in their order. */
  async sendRecords(
    records: readonly (RecordRef & { json: string })[],
    signal: AbortSignal,
  ): Promise<WriteResult[]> {
    const carrying = (content: string) => ({
      query: { device: this.device },
      rawBody: { contentType: 'application/json', content },
      deadlineMs: uploadDeadlineMs(content.length),
      signal,
    });
    if (records.length === 1) {
      const { kind, id, json } = records[0]!;
      const put = { ...carrying(json), method: 'PUT', reply: writeReplySchema } as const;
      return [await this.call(`/${kind}s/${id}`, put)];
    }
    const changes = records.map(({ kind, json }) => `{"kind":"${kind}","record":${json}}`);
    const body = carrying(`{"changes":[${changes.join()}]}`);
    return (await this.call('/changes', { ...body, method: 'POST', reply: batchReplySchema }))
      .results;
  }

  async uploadFile(
    { id, name }: { id: string; name: string },
    content: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    await this.call('/files', {
      method: 'POST',
      query: { id, name },
      rawBody: { contentType: 'application/gpx+xml', content },
      reply: storedFileSchema,
      deadlineMs: uploadDeadlineMs(content.length),
      signal,
    });
  }

  private call<Reply>(path: string, options: RequestOptions<Reply>): Promise<Reply> {
    return this.request(path, { ...options, asUserId: this.userId });
  }
}

const uploadDeadlineMs = (bytes: number) => DEADLINE_MS + Math.floor(bytes / SLOWEST_BYTES_PER_MS);
