import { sql, type Kysely } from 'kysely';
import type { RecordKind } from '@/types/records';

export interface SyncTables {
  /** One row an account. Each write locks it, so versions are committed in their own order. */
  feeds: {
    user_id: string;
    version: number;
    /** Never goes back, whatever the clocks of the instances say. */
    written_ms: number;
    record_bytes: number;
  };
  records: {
    user_id: string;
    kind: RecordKind;
    id: string;
    version: number;
    written_ms: number;
    /** The device that holds this very version already. */
    written_by: string | null;
    updated_ms: number;
    is_deleted: boolean;
    digest: string;
    /** JSON. */
    corrections: string;
    bytes: number;
    /** The record as JSON, sent on as it is. Null once purged. */
    body: string | null;
  };
  files: {
    user_id: string;
    id: string;
    name: string;
    created_at: Date;
    size: number;
    content: Uint8Array;
  };
}

export async function createSyncTables(db: Kysely<unknown>): Promise<void> {
  const statements = [
    sql`create table feeds (
      user_id uuid primary key references users on delete cascade,
      version bigint not null,
      written_ms bigint not null,
      record_bytes bigint not null
    )`,
    sql`create table records (
      user_id uuid not null references feeds on delete cascade,
      kind text not null,
      id uuid not null,
      version bigint not null,
      written_ms bigint not null,
      written_by uuid,
      updated_ms bigint not null,
      is_deleted boolean not null,
      digest text not null,
      corrections text not null,
      bytes integer not null,
      body text,
      primary key (user_id, id, kind)
    )`,
    sql`create unique index records_in_order on records (user_id, version)`,
    sql`create index records_to_purge on records (written_ms) where is_deleted and body is not null`,
    sql`create table files (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      name text not null,
      created_at timestamptz not null,
      size integer not null,
      content bytea not null,
      primary key (user_id, id)
    )`,
  ];
  for (const statement of statements) await statement.execute(db);
}
