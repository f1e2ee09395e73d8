import { boundsOf } from '@/core/geo/bounds';
import { lineOf } from '@/core/geo/line';
import { outlineOf } from '@/core/sync/outline';
import { figuresOf, orderedSegmentStarts, storableText } from '@/core/sync/recordRules';
import type { Bounds, Line } from '@/types/geo';
import type { KindAndDraft, KindAndRecord, RecordRef } from '@/types/library';
import {
  markerSchema,
  polygonSchema,
  routeSchema,
  trackSchema,
  type RecordKind,
} from '@/types/records';
import type { Sql, SqlValue } from '@/types/sql';

export const GUEST = '';
export const CURRENT_OWNER = '(SELECT owner FROM library_state)';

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
  geometry?: string | null;
}

export type Stamp = Pick<
  RecordRow,
  'owner' | 'updated_ms' | 'earliest_ms' | 'deleted_ms' | 'upload' | 'server_version'
>;

/** A record split so that lists, renames and deletes never touch its points. */
export interface PackedRecord extends RecordRef {
  head: string;
  isListed: boolean;
  shape: { bounds: Bounds | null; outline: string; geometry: string } | null;
}

const STAMPED = { id: true, userId: true, updatedAt: true, deletedAt: true } as const;
export const headSchemas = {
  route: routeSchema.omit({ ...STAMPED, points: true, segmentStarts: true, legs: true }),
  track: trackSchema.omit({ ...STAMPED, samples: true, segmentStarts: true }),
  marker: markerSchema.omit(STAMPED),
  polygon: polygonSchema.omit({ ...STAMPED, vertices: true }),
};

/** Throws what is wrong with the fields in words that a form can show. */
export function packHead(kind: RecordKind, fields: object): string {
  const cleaned = Object.entries(fields).map(([field, value]) => [
    field,
    typeof value === 'string' ? storableText(value) : value,
  ]);
  const { data, error } = headSchemas[kind].safeParse(Object.fromEntries(cleaned));
  if (error) throw new Error(error.issues[0]!.message, { cause: error });
  return JSON.stringify(data);
}

/** Past this many points, each pass over a line takes long enough to hold up a touch. */
const POINTS_PER_TURN = 20_000;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

function geometryOf(entry: KindAndRecord): { line: Line; fields: object } | null {
  if (entry.kind === 'marker') return null;
  if (entry.kind === 'polygon') {
    const { vertices } = entry.record;
    return { line: { points: vertices, segmentStarts: [] }, fields: { vertices } };
  }
  const { points, segmentStarts: claimed } = lineOf(entry.record);
  const segmentStarts = orderedSegmentStarts(claimed, points.length);
  const fields =
    entry.kind === 'route'
      ? { points, segmentStarts, legs: entry.record.legs }
      : { samples: points, segmentStarts };
  return { line: { points, segmentStarts }, fields };
}

export async function packRecord(draft: KindAndDraft): Promise<PackedRecord> {
  const { kind, record } = draft as KindAndRecord;
  const geometry = geometryOf(draft as KindAndRecord);
  if (!geometry)
    return { kind, id: record.id, head: packHead(kind, record), isListed: true, shape: null };

  const { line, fields } = geometry;
  const isLong = line.points.length > POINTS_PER_TURN;
  const hasPoints = line.points.length > 0;
  const figures = figuresOf({ kind, record: { ...record, ...fields } } as KindAndRecord);
  const head = packHead(kind, { ...record, ...figures });
  if (isLong) await nextTurn();
  const bounds = hasPoints ? boundsOf(line.points) : null;
  const outline = JSON.stringify(kind === 'polygon' ? line : outlineOf(line));
  if (isLong) await nextTurn();
  const shape = { bounds, outline, geometry: JSON.stringify(fields) };
  const isDiscarded = 'state' in record && record.state === 'discarded';
  return { kind, id: record.id, head, isListed: hasPoints && !isDiscarded, shape };
}

/** The whole record where the row carries its geometry, else its summary. */
export function unpackRow<Result>(row: RecordRow): Result {
  const record = JSON.parse(row.head);
  record.id = row.id;
  if (row.owner !== GUEST) record.userId = row.owner;
  record.updatedAt = new Date(row.updated_ms).toISOString();
  if (row.deleted_ms !== null) record.deletedAt = new Date(row.deleted_ms).toISOString();
  return row.geometry ? Object.assign(record, JSON.parse(row.geometry)) : record;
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
