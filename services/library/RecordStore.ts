import { intersects } from '@/core/geo/bounds';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import { runPaced } from '@/services/pacing';
import type { Bounds } from '@/types/geo';
import type { KindAndDraft, Outline, SummaryOf } from '@/types/library';
import type { RecordKind, RecordOf } from '@/types/records';
import type { Sql } from '@/types/sql';
import { packHead, packRecords } from './packing';
import {
  findRows,
  GUEST,
  refKey,
  unpackHead,
  unpackRecord,
  withRows,
  writeRows,
  type RecordRow,
  type Stamp,
  type WholeRow,
} from './recordRows';

/** A background task has no account loaded, so the last one opened is kept in the database. */
const OWNER = 'coalesce(?, (SELECT owner FROM library_state))';
const SHOWN = `owner = ${OWNER} AND is_listed AND deleted_ms IS NULL`;
const OWNED_TABLES = ['records', 'file_uploads', 'route_drafts', 'sync_cursors'];

/** The records on this device, as the user whose library is open sees and edits them. */
export class RecordStore {
  /** Holds even if it could not be written, so a full disk never shows another account's data. */
  private owner: string | null = null;

  constructor(
    private readonly database: QueuedDatabase,
    private readonly deviceNowMs: () => number,
  ) {}

  async save(
    drafts: readonly KindAndDraft[],
    alsoInTransaction?: (sql: Sql) => Promise<void>,
  ): Promise<void> {
    const packed = await runPaced(packRecords(drafts));
    return this.database.transaction(async (sql) => {
      const { owner: currentOwner, nowMs } = await this.readState(sql);
      // An editor left open across a sign-out saves to the account that the record came from.
      const refs = drafts.map(({ kind, record }) => ({
        kind,
        id: record.id,
        owner: record.userId ?? currentOwner,
      }));
      const previous = await findRows(sql, refs);
      const entries = refs.map((ref, index) => ({
        packed: packed[index]!,
        stamp: editStamp(ref.owner, nowMs, previous.get(refKey(ref))),
      }));
      await writeRows(sql, entries);
      await alsoInTransaction?.(sql);
    });
  }

  async load<K extends RecordKind>(kind: K, id: string): Promise<RecordOf<K> | null> {
    const [row] = await this.database.all<WholeRow>(
      `SELECT records.*, geometry FROM records LEFT JOIN record_shapes USING (key)
       WHERE ${SHOWN} AND kind = ? AND id = ?`,
      [this.owner, kind, id],
    );
    return row ? runPaced(unpackRecord<RecordOf<K>>(row)) : null;
  }

  /** Differs whenever `load` would give something else. */
  async changeMark(kind: RecordKind, id: string): Promise<string | null> {
    const [row] = await this.database.all(
      `SELECT owner, updated_ms, geometry_chars, head FROM records
       WHERE ${SHOWN} AND kind = ? AND id = ?`,
      [this.owner, kind, id],
    );
    return row ? JSON.stringify(row) : null;
  }

  /** The last edited comes first. */
  async listSummaries<K extends RecordKind>(kind: K): Promise<SummaryOf<K>[]> {
    const rows = await this.database.all<RecordRow & Bounds>(
      `SELECT owner, id, updated_ms, deleted_ms, head, s, w, n, e FROM records
       WHERE ${SHOWN} AND kind = ? ORDER BY updated_ms DESC, id`,
      [this.owner, kind],
    );
    return rows.map((row) => {
      const summary = unpackHead<SummaryOf<K>>(row);
      return kind === 'marker' ? summary : Object.assign(summary, { bounds: boundsOfRow(row) });
    });
  }

  /** The `limit` last edited shapes whose box meets `view`. */
  listOutlines(view: Bounds, limit: number): Promise<Outline[]> {
    return this.database.transaction(async (sql) => {
      const boxes = await sql.all<Bounds & { key: number }>(
        `SELECT key, s, w, n, e FROM records
         WHERE ${SHOWN} AND kind IN ('route', 'track', 'polygon') AND s <= ? AND n >= ?
         ORDER BY updated_ms DESC`,
        [this.owner, view.n, view.s],
      );
      const keys = boxes.filter((box) => intersects(box, view)).slice(0, limit);
      const rows = await withRows<RecordRow & Bounds & { outline: string }>(
        sql,
        keys.map(({ key }) => [key]),
        (values) => `SELECT records.*, outline FROM (VALUES ${values})
          CROSS JOIN records ON records.key = column1 JOIN record_shapes USING (key)`,
      );
      return rows.map((row) => {
        const { kind, id } = row as RecordRow & Pick<Outline, 'kind'>;
        const { name, color, updatedAt } = unpackHead<Outline>(row);
        const line = JSON.parse(row.outline);
        return { kind, id, name, color, updatedAt, bounds: boundsOfRow(row), line };
      });
    });
  }

  /** Changes what needs no geometry: the name, or whether the record is deleted. */
  amend(kind: RecordKind, id: string, change: { name?: string; isDeleted: boolean }) {
    return this.database.transaction(async (sql) => {
      const { owner, nowMs } = await this.readState(sql);
      const [row] = (await findRows(sql, [{ owner, kind, id }])).values();
      if (!row) throw new Error(`This ${kind} is no longer in your library.`);
      const { updated_ms, earliest_ms } = editStamp(owner, nowMs, row);
      const { name, isDeleted } = change;
      const head =
        name === undefined ? row.head : packHead(kind, { ...JSON.parse(row.head), name });
      await sql.run(
        `UPDATE records SET updated_ms = ?, earliest_ms = ?, deleted_ms = ?, head = ?,
           upload = 'unsent' WHERE key = ?`,
        [updated_ms, earliest_ms, isDeleted ? updated_ms : null, head, row.key],
      );
    });
  }

  /** Keeps a file for upload to the account whose library is open. */
  async addFile(id: string, name: string, content: Uint8Array): Promise<void> {
    await this.database.run(`INSERT INTO file_uploads VALUES (?, ${OWNER}, ?, ?, ?)`, [
      id,
      this.owner,
      name,
      content.length,
      content,
    ]);
  }

  /** Opens an account's library, which takes over what the guest made, or the guest's own. */
  openFor(userId: string | null): Promise<void> {
    const owner = (this.owner = userId ?? GUEST);
    return this.database.transaction(async (sql) => {
      await sql.run('UPDATE library_state SET owner = ? WHERE owner != ?', [owner, owner]);
      if (owner === GUEST) return;
      for (const table of OWNED_TABLES) {
        await sql.run(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ?`, [owner, GUEST]);
      }
    });
  }

  erase(userId: string): Promise<void> {
    return this.database.transaction(async (sql) => {
      for (const table of OWNED_TABLES) {
        await sql.run(`DELETE FROM ${table} WHERE owner = ?`, [userId]);
      }
    });
  }

  private async readState(sql: Sql) {
    const [state] = await sql.all<{ owner: string; clock_offset_ms: number | null }>(
      'SELECT * FROM library_state',
    );
    return {
      owner: this.owner ?? state!.owner,
      nowMs: this.deviceNowMs() + (state!.clock_offset_ms ?? 0),
    };
  }
}

const boundsOfRow = ({ s, w, n, e }: Bounds): Bounds => ({ s, w, n, e });

/** An edit is always later than the version it was made on, whatever the clock says. */
function editStamp(owner: string, nowMs: number, previous: RecordRow | undefined): Stamp {
  let earliest_ms = 0;
  if (previous) {
    earliest_ms = previous.upload === 'unsent' ? previous.earliest_ms : previous.updated_ms + 1;
  }
  return {
    owner,
    updated_ms: Math.max(nowMs, earliest_ms),
    earliest_ms,
    deleted_ms: null,
    upload: 'unsent',
    server_version: previous?.server_version ?? 0,
  };
}
