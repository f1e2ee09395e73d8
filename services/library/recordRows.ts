import type { Steps } from '@/core/steps';
import type { RecordRef } from '@/types/library';
import type { Sql, SqlValue } from '@/types/sql';
import { geometryMembers, unpackGeometry, type PackedRecord } from './packing';

export const GUEST = '';

/** `unsent` has never left the device; `offered` may have reached the server. */
export type UploadState = 'unsent' | 'offered' | 'done';

export interface RecordRow extends RecordRef {
  key: number;
  owner: string;
  updated_ms: number;
  /** Just after the version that this one replaced: no clock correction goes below it. */
  earliest_ms: number;
  deleted_ms: number | null;
  upload: UploadState;
  server_version: number;
  head: string;
}

export type WholeRow = RecordRow & { geometry: string | null };

export type Stamp = Pick<
  RecordRow,
  'owner' | 'updated_ms' | 'earliest_ms' | 'deleted_ms' | 'upload' | 'server_version'
>;

/** The record without its geometry. */
export function unpackHead<Result>(row: RecordRow): Result {
  const record = JSON.parse(row.head);
  record.id = row.id;
  if (row.owner !== GUEST) record.userId = row.owner;
  record.updatedAt = new Date(row.updated_ms).toISOString();
  if (row.deleted_ms !== null) record.deletedAt = new Date(row.deleted_ms).toISOString();
  return record;
}

export function* unpackRecord<Result>(row: WholeRow): Steps<Result> {
  return { ...unpackHead<Result>(row), ...(yield* unpackGeometry(row.kind, row.geometry)) };
}

export function recordJson(row: WholeRow): string {
  const head = JSON.stringify(unpackHead(row)).slice(1, -1);
  return `{${[head, ...geometryMembers(row.kind, row.geometry)].join()}}`;
}

export const refKey = ({ kind, id }: RecordRef) => `${kind}/${id}`;

const ROWS_PER_STATEMENT = 200;

/** Many rows a statement, since each statement is three trips to the native side. */
export async function withRows<Row>(
  sql: Sql,
  rows: SqlValue[][],
  statement: (values: string) => string,
  leadingParams: SqlValue[] = [],
): Promise<Row[]> {
  const results: Row[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
    results.push(...(await sql.all<Row>(statement(values), [...leadingParams, ...chunk.flat()])));
  }
  return results;
}

export async function findRows(
  sql: Sql,
  refs: readonly (RecordRef & { owner: string })[],
): Promise<Map<string, RecordRow>> {
  const rows = await withRows<RecordRow>(
    sql,
    refs.map(({ owner, kind, id }) => [owner, kind, id]),
    (values) => `SELECT records.* FROM (VALUES ${values})
      CROSS JOIN records ON owner = column1 AND kind = column2 AND id = column3`,
  );
  return new Map(rows.map((row) => [refKey(row), row]));
}

const REPLACED_COLUMNS = `updated_ms, earliest_ms, deleted_ms, upload, server_version,
  geometry_chars, is_listed, s, w, n, e, head`;

export async function writeRows(
  sql: Sql,
  entries: readonly { packed: PackedRecord; stamp: Stamp }[],
): Promise<void> {
  const written = await withRows<RecordRef & { key: number }>(
    sql,
    entries.map(({ packed: { kind, id, head, isListed, shape }, stamp }) => [
      ...[stamp.owner, kind, id, stamp.updated_ms, stamp.earliest_ms, stamp.deleted_ms],
      ...[stamp.upload, stamp.server_version, shape?.geometry.length ?? 0, Number(isListed)],
      ...(['s', 'w', 'n', 'e'] as const).map((side) => shape?.bounds?.[side] ?? null),
      head,
    ]),
    (values) => `INSERT INTO records (owner, kind, id, ${REPLACED_COLUMNS}) VALUES ${values}
      ON CONFLICT (owner, kind, id) DO UPDATE
        SET (${REPLACED_COLUMNS}) = (${REPLACED_COLUMNS.replace(/\w+/g, 'excluded.$&')})
      RETURNING key, kind, id`,
  );
  const keys = new Map(written.map((row) => [refKey(row), row.key]));
  await withRows(
    sql,
    entries.flatMap(({ packed, packed: { shape } }) =>
      shape ? [[keys.get(refKey(packed))!, shape.outline, shape.geometry]] : [],
    ),
    (values) => `INSERT OR REPLACE INTO record_shapes VALUES ${values} RETURNING key`,
  );
}
