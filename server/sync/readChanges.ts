import { sql } from 'kysely';
import { PAGE_MAX_BYTES, PAGE_MAX_RECORDS } from '@/config/sync';
import type { Db } from '@/server/database/types';
import type { SyncTables } from './syncTables';

/** The last write that a device has heard of. Its time tells one history from another. */
export interface Cursor {
  version: number;
  writtenMs: number;
}

const START: Cursor = { version: 0, writtenMs: 0 };

export const CURSOR_PATTERN = /^(\d{1,15}(-\d{1,15})?)?$/;

export function readCursor(text: string): Cursor {
  const [version = 0, writtenMs = 0] = text.split('-').map(Number);
  return { version, writtenMs };
}

export interface Page {
  cursor: Cursor;
  isEmpty: boolean;
  /** Put together from the stored texts, which are never parsed again. */
  json: string;
}

type PageRow = Pick<
  SyncTables['records'],
  'kind' | 'id' | 'version' | 'written_ms' | 'updated_ms' | 'body'
> & { is_echo: boolean; head: number };

/** What was written after the cursor, but for what `device` wrote itself. */
export async function readPage(
  db: Db,
  userId: string,
  since: Cursor,
  device?: string,
): Promise<Page> {
  const restart = since.version > 0 && (await isFromLostHistory(db, userId, since));
  const from = restart ? START : since;
  const { rows } = await sql<PageRow>`
    with next as (
      select *, coalesce(written_by = ${(!restart && device) || null}::uuid, false) as is_echo
      from records where user_id = ${userId} and version > ${from.version}
      order by version limit ${sql.lit(PAGE_MAX_RECORDS)}
    ), sized as (
      select *, row_number() over in_order as place,
        sum(case when is_echo then 0 else coalesce(octet_length(body), 0) end) over in_order as total
      from next window in_order as (order by version)
    )
    select kind, id, version, written_ms, updated_ms, is_echo,
      case when not is_echo then body end as body,
      (select version from feeds where user_id = ${userId}) as head
    from sized where place = 1 or total <= ${sql.lit(PAGE_MAX_BYTES)} order by version`.execute(db);

  const last = rows.at(-1);
  const cursor = last ? { version: last.version, writtenMs: last.written_ms } : from;
  const more = last !== undefined && last.version < last.head;
  const changes: string[] = [];
  const purged: object[] = [];
  for (const { kind, id, version, updated_ms, body, is_echo } of rows) {
    if (body !== null) changes.push(`{"kind":"${kind}","version":${version},"record":${body}}`);
    else if (!is_echo) purged.push({ kind, id, version, updatedAt: new Date(updated_ms) });
  }
  const rest = { purged, cursor: `${cursor.version}-${cursor.writtenMs}`, more, restart };
  return {
    cursor,
    isEmpty: changes.length + purged.length === 0 && !more && !restart,
    json: `{"changes":[${changes.join()}],${JSON.stringify(rest).slice(1)}`,
  };
}

/** After a restore from backup, the cursor is ahead of the feed or its versions were used again. */
async function isFromLostHistory(db: Db, userId: string, cursor: Cursor): Promise<boolean> {
  const { rows } = await sql<{ head: number | null; written_ms: number | null }>`
    select (select version from feeds where user_id = ${userId}) as head,
      (select written_ms from records where user_id = ${userId} and version <= ${cursor.version}
       order by version desc limit 1) as written_ms`.execute(db);
  const { head, written_ms } = rows[0]!;
  return (head ?? 0) < cursor.version || (written_ms ?? 0) > cursor.writtenMs;
}
