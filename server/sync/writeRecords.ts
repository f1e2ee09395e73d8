import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { ACCOUNT_MAX_RECORD_BYTES, CLOCK_TOLERANCE_MS, RECORD_MAX_BYTES } from '@/config/sync';
import { beats, grantTime } from '@/core/sync/arbitration';
import type { Db } from '@/server/database/types';
import { HttpError } from '@/server/errors';
import type { KindAndRecord } from '@/types/library';
import { CHANGES_CHANNEL } from './ChangeSignals';
import type { SyncTables } from './syncTables';

type Row = SyncTables['records'];
type Holder = Omit<Row, 'body'> & { body?: string | null };

export interface Written {
  version: number;
  /** The JSON of the version that won. */
  body: string;
  isAsSent: boolean;
}

export interface Writer {
  userId: string;
  device?: string;
  nowMs: number;
}

/** A full account can still delete and rename. */
const GROWTH_ALWAYS_ALLOWED_BYTES = 256;

const accountFull = () =>
  new HttpError(
    413,
    'account_full',
    'Your account is full. Deleted items free their room after 30 days.',
  );

/** Stores those of the records that beat what the account holds, in one transaction. */
export function writeRecords(
  db: Db,
  writer: Writer,
  entries: readonly KindAndRecord[],
): Promise<(Written | HttpError)[]> {
  const { userId, nowMs } = writer;
  return db.transaction().execute(async (tx) => {
    const feed = await tx
      .insertInto('feeds')
      .values({ user_id: userId, version: 0, written_ms: nowMs, record_bytes: 0 })
      .onConflict((conflict) =>
        conflict
          .column('user_id')
          .doUpdateSet({ written_ms: sql`greatest(feeds.written_ms, ${nowMs})` }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const holders = await findHolders(tx, userId, entries);
    const winners = new Map<string, Row>();
    const results: (Written | HttpError)[] = [];
    let repliedBytes = 0;

    for (const entry of entries) {
      const key = `${entry.kind}/${entry.record.id}`;
      const holder = holders.get(key);
      const { row, isAsSent } = rowOf(entry, writer, holder);
      if (holder && !beats(contenderOf(row), contenderOf(holder))) {
        // Only what was stored exactly as sent names its writer.
        const isRepeat = isAsSent && holder.written_by !== null && holder.digest === row.digest;
        repliedBytes += isRepeat ? 0 : holder.bytes;
        if (repliedBytes > RECORD_MAX_BYTES && entries.length > 1) {
          throw new HttpError(413, 'reply_too_large', 'Send these records one at a time.');
        }
        const body = isRepeat ? row.body : await bodyOf(tx, holder, entry);
        results.push({ version: holder.version, body, isAsSent: isRepeat });
        continue;
      }
      const growth = row.bytes - (holder?.bytes ?? 0);
      const isSlight = holder !== undefined && growth <= GROWTH_ALWAYS_ALLOWED_BYTES;
      if (!isSlight && feed.record_bytes + growth > ACCOUNT_MAX_RECORD_BYTES) {
        results.push(accountFull());
        continue;
      }
      feed.record_bytes += growth;
      const winner = { ...row, version: ++feed.version, written_ms: feed.written_ms };
      holders.set(key, winner);
      winners.set(key, winner);
      results.push({ version: winner.version, body: row.body, isAsSent });
    }

    if (winners.size > 0) await store(tx, feed, [...winners.values()]);
    return results;
  });
}

const COLUMNS = [
  'version',
  'written_ms',
  'written_by',
  'updated_ms',
  'is_deleted',
  'digest',
  'corrections',
  'bytes',
] as const;

async function findHolders(tx: Db, userId: string, entries: readonly KindAndRecord[]) {
  const ids = entries.map(({ record }) => record.id);
  const rows = await tx
    .selectFrom('records')
    .select(['user_id', 'kind', 'id', ...COLUMNS])
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map<string, Holder>(rows.map((row) => [`${row.kind}/${row.id}`, row]));
}

const contenderOf = (row: Pick<Row, 'updated_ms' | 'is_deleted' | 'digest'>) => ({
  updatedMs: row.updated_ms,
  isDeleted: row.is_deleted,
  digest: row.digest,
});

function rowOf({ kind, record }: KindAndRecord, writer: Writer, holder: Holder | undefined) {
  const { updatedMs, corrections } = grantTime(
    Date.parse(record.updatedAt),
    writer.nowMs,
    holder && { updatedMs: holder.updated_ms, corrections: JSON.parse(holder.corrections) },
  );
  const wrongTimes = Object.entries(record).filter(([field, time]) => {
    if (field === 'updatedAt') return Date.parse(record.updatedAt) !== updatedMs;
    const isEditTime = field === 'createdAt' || field === 'deletedAt';
    return isEditTime && Date.parse(time as string) > writer.nowMs + CLOCK_TOLERANCE_MS;
  });
  const granted = wrongTimes.map(([field]) => [field, new Date(updatedMs).toISOString()]);
  const isAsSent = wrongTimes.length === 0;
  const sent = JSON.stringify(record);
  const body = isAsSent ? sent : JSON.stringify({ ...record, ...Object.fromEntries(granted) });
  const row = {
    user_id: writer.userId,
    kind,
    id: record.id,
    written_by: (isAsSent && writer.device) || null,
    updated_ms: updatedMs,
    is_deleted: Boolean(record.deletedAt),
    digest: createHash('sha256').update(sent).digest('hex'),
    corrections: JSON.stringify(corrections),
    bytes: Buffer.byteLength(body),
    body,
  };
  return { row, isAsSent };
}

/** Of a purged record nothing is left, so the sender gets its own copy back, marked as deleted. */
async function bodyOf(tx: Db, holder: Holder, { record }: KindAndRecord): Promise<string> {
  const { body } = holder.body
    ? holder
    : await tx
        .selectFrom('records')
        .select('body')
        .where((where) => where.and({ user_id: holder.user_id, id: holder.id, kind: holder.kind }))
        .executeTakeFirstOrThrow();
  const deletedAt = new Date(holder.updated_ms).toISOString();
  return body ?? JSON.stringify({ ...record, updatedAt: deletedAt, deletedAt });
}

async function store(tx: Db, feed: SyncTables['feeds'], rows: Row[]): Promise<void> {
  const { user_id, version, record_bytes } = feed;
  const replaced = [...COLUMNS, 'body'].map((column) => [column, sql.ref(`excluded.${column}`)]);
  await tx
    .with('stored', (query) =>
      query
        .insertInto('records')
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(['user_id', 'id', 'kind']).doUpdateSet(Object.fromEntries(replaced)),
        ),
    )
    .updateTable('feeds')
    .set({ version, record_bytes })
    .where('user_id', '=', user_id)
    .returning(sql`pg_notify(${CHANGES_CHANNEL}, ${user_id})`.as('notified'))
    .execute();
}
