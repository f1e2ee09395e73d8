import type { RequestOptions } from '@/services/api/ApiService';
import type { KindAndRecord } from '@/types/library';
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
    changes: KindAndRecord[],
    chars: number,
    signal: AbortSignal,
  ): Promise<WriteResult[]> {
    const common = { query: { device: this.device }, deadlineMs: uploadDeadlineMs(chars), signal };
    if (changes.length === 1) {
      const { kind, record } = changes[0]!;
      const put = { method: 'PUT', body: record, reply: writeReplySchema } as const;
      return [await this.call(`/${kind}s/${record.id}`, { ...common, ...put })];
    }
    const post = { method: 'POST', body: { changes }, reply: batchReplySchema } as const;
    return (await this.call('/changes', { ...common, ...post })).results;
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
