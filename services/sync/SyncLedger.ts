import { DELETED_KEPT_MS } from '@/config/sync';
import { correctedEditMs } from '@/core/sync/clock';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import { packRecords, type PackedRecord } from '@/services/library/packing';
import {
  findRows,
  GUEST,
  recordJson,
  refKey,
  withRows,
  writeRows,
  type RecordRow,
  type Stamp,
  type WholeRow,
} from '@/services/library/recordRows';
import { runPaced } from '@/services/pacing';
import type { RecordRef } from '@/types/library';
import type { Sql } from '@/types/sql';
import type { Change, ChangesPage, WriteReply } from '@/types/sync';

/** Smaller differences are the network's delay, not the clock's error. */
const CLOCK_NOISE_MS = 500;

export interface WaitingRecord extends RecordRef {
  name: string;
  updatedMs: number;
  chars: number;
}

export interface OfferedRecord extends RecordRef {
  updatedMs: number;
  json: string;
}

export interface Arrival extends RecordRef {
  /** Null for a record that is not shown, such as a deleted one. */
  name: string | null;
  isNew: boolean;
}

export interface WaitingFile {
  id: string;
  name: string;
  size: number;
}

interface Incoming {
  packed: PackedRecord;
  stamp: Stamp;
}

/** What the device has told the server about one account's records, and what it has heard back. */
export class SyncLedger {
  constructor(
    private readonly database: QueuedDatabase,
    private readonly owner: string,
  ) {}

  async readProgress(): Promise<{ cursor: string; syncedMs: number | null }> {
    const [row] = await this.database.all<{ cursor: string; syncedMs: number }>(
      'SELECT cursor, synced_ms AS syncedMs FROM sync_cursors WHERE owner = ?',
      [this.owner],
    );
    return row ?? { cursor: '', syncedMs: null };
  }

  listWaiting(): Promise<WaitingRecord[]> {
    return this.database.all(
      `SELECT kind, id, head ->> 'name' AS name, updated_ms AS updatedMs,
         length(head) + geometry_chars AS chars
       FROM records INDEXED BY records_waiting WHERE owner = ? AND upload != 'done'`,
      [this.owner],
    );
  }

  listWaitingFiles(): Promise<WaitingFile[]> {
    return this.database.all('SELECT id, name, size FROM file_uploads WHERE owner = ?', [
      this.owner,
    ]);
  }

  async readFile(id: string): Promise<Uint8Array | undefined> {
    const [row] = await this.database.all<{ content: Uint8Array }>(
      'SELECT content FROM file_uploads WHERE id = ?',
      [id],
    );
    return row?.content;
  }

  async forgetFile(id: string): Promise<void> {
    await this.database.run('DELETE FROM file_uploads WHERE id = ?', [id]);
  }

  /** Reads records to send and fixes their times, so that sending one again changes nothing. */
  async offer(refs: readonly RecordRef[]): Promise<OfferedRecord[]> {
    const rows = await this.database.transaction(async (sql) => {
      const found = [...(await this.find(sql, refs)).values()];
      const keys = found.filter((row) => row.upload !== 'done').map((row) => [row.key]);
      await withRows(
        sql,
        keys,
        (values) => `UPDATE records SET upload = 'offered' WHERE key IN (VALUES ${values})
          RETURNING key`,
      );
      return withRows<WholeRow>(
        sql,
        keys,
        (values) => `SELECT records.*, geometry FROM records LEFT JOIN record_shapes USING (key)
          WHERE key IN (VALUES ${values})`,
      );
    });
    return rows.map((row) => ({
      kind: row.kind,
      id: row.id,
      updatedMs: row.updated_ms,
      json: recordJson(row),
    }));
  }

  /** Takes the server's answers. A record edited again in the meantime keeps waiting. */
  async settle(answers: readonly { sent: OfferedRecord; reply: WriteReply }[]): Promise<Arrival[]> {
    const winners = await this.pack(
      answers.flatMap(({ sent, reply }) => (reply.record ? { kind: sent.kind, ...reply } : [])),
    );
    const refs = answers.map(({ sent }) => sent);
    return this.database.transaction(async (sql) => {
      const rows = await this.find(sql, refs);
      const settled = new Set<string>();
      const versions = answers.flatMap(({ sent, reply }) => {
        const row = rows.get(refKey(sent));
        if (row?.upload !== 'offered' || row.updated_ms !== sent.updatedMs) {
          return [];
        }
        settled.add(refKey(row));
        return [[row.key, reply.version]];
      });
      await withRows(
        sql,
        versions,
        (values) => `UPDATE records SET upload = 'done', server_version = column2
          FROM (VALUES ${values}) WHERE key = column1 RETURNING key`,
      );
      const adopted = winners.filter(({ packed }) => settled.has(refKey(packed)));
      return this.adopt(sql, adopted, rows);
    });
  }

  /** The records and the cursor are written together, so a crash skips nothing. */
  async applyPage(page: ChangesPage, nowMs: number): Promise<Arrival[]> {
    const incoming = await this.pack(page.changes);
    return this.database.transaction(async (sql) => {
      if (page.restart) {
        await sql.run(
          `UPDATE records SET server_version = 0, upload = iif(upload = 'done', 'offered', upload)
           WHERE owner = ?`,
          [this.owner],
        );
      }
      const rows = await this.find(sql, [...incoming.map(({ packed }) => packed), ...page.purged]);
      const newer = incoming.filter(({ packed, stamp }) =>
        isSuperseded(rows.get(refKey(packed)), stamp.updated_ms, stamp.server_version),
      );
      const gone = page.purged.flatMap((purged) => {
        const row = rows.get(refKey(purged));
        return row && isSuperseded(row, Date.parse(purged.updatedAt), purged.version) ? [row] : [];
      });
      await withRows(
        sql,
        gone.map(({ key }) => [key]),
        (values) => `DELETE FROM records WHERE key IN (VALUES ${values}) RETURNING key`,
      );
      await sql.run('INSERT OR REPLACE INTO sync_cursors VALUES (?, ?, ?)', [
        this.owner,
        page.cursor,
        nowMs,
      ]);
      return [
        ...(await this.adopt(sql, newer, rows)),
        ...gone.map(({ kind, id }) => ({ kind, id, name: null, isNew: false })),
      ];
    });
  }

  /** Notes how far the device's clock is behind, and corrects the edits that have not left yet. */
  setClockOffset(offsetMs: number, serverNowMs: number): Promise<void> {
    return this.database.transaction(async (sql) => {
      const [state] = await sql.all<{ known: number | null }>(
        'SELECT clock_offset_ms AS known FROM library_state',
      );
      const wasMeasured = state!.known !== null;
      const shiftMs = offsetMs - (state!.known ?? 0);
      if (wasMeasured && Math.abs(shiftMs) < CLOCK_NOISE_MS) return;
      await sql.run('UPDATE library_state SET clock_offset_ms = ?', [offsetMs]);
      const rows = await sql.all<RecordRow>(
        `SELECT key, updated_ms, earliest_ms FROM records WHERE upload = 'unsent'`,
      );
      await withRows(
        sql,
        rows.map(({ key, updated_ms: stampedMs, earliest_ms }) => [
          key,
          Math.max(earliest_ms, correctedEditMs({ stampedMs, shiftMs, wasMeasured, serverNowMs })),
        ]),
        (values) => `UPDATE records
          SET updated_ms = column2, deleted_ms = iif(deleted_ms IS NULL, NULL, column2)
          FROM (VALUES ${values}) WHERE key = column1 RETURNING key`,
      );
    });
  }

  private find(sql: Sql, refs: readonly RecordRef[]) {
    return findRows(
      sql,
      refs.map(({ kind, id }) => ({ owner: this.owner, kind, id })),
    );
  }

  private async pack(changes: readonly object[]): Promise<Incoming[]> {
    const packed = await runPaced(packRecords(changes as Change[]));
    return (changes as Change[]).map((change, index) => {
      const { updatedAt, deletedAt } = change.record;
      const stamp: Stamp = {
        owner: this.owner,
        updated_ms: Date.parse(updatedAt),
        earliest_ms: 0,
        deleted_ms: deletedAt ? Date.parse(deletedAt) : null,
        upload: 'done',
        server_version: change.version,
      };
      return { packed: packed[index]!, stamp };
    });
  }

  private async adopt(sql: Sql, incoming: Incoming[], previous: Map<string, RecordRow>) {
    await writeRows(sql, incoming);
    return incoming.map(({ packed: { kind, id, name, isListed }, stamp }): Arrival => ({
      kind,
      id,
      name: isListed && stamp.deleted_ms === null ? name : null,
      isNew: !previous.has(refKey({ kind, id })),
    }));
  }
}

/** Ties are left to the server, whose answer to the upload names the winner. */
function isSuperseded(row: RecordRow | undefined, updatedMs: number, version: number): boolean {
  if (!row || updatedMs > row.updated_ms) return true;
  return row.upload === 'done' && version > row.server_version;
}

/** A deletion that an account's other devices have not heard of is kept until they have. */
export async function purgeDeleted(sql: Sql, nowMs: number): Promise<void> {
  await sql.run(`DELETE FROM records WHERE deleted_ms < ? AND (upload = 'done' OR owner = ?)`, [
    nowMs - DELETED_KEPT_MS,
    GUEST,
  ]);
}
