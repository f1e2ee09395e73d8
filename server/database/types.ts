import type { Kysely, PostgresPool } from 'kysely';
import type { AccountTables } from '@/server/accounts/accountTables';
import type { RegionTables } from '@/server/regions/regionTables';
import type { SyncTables } from '@/server/sync/syncTables';

export type Tables = AccountTables & SyncTables & RegionTables;

/** A transaction is one too. Inside one, use it alone: the embedded database has one connection. */
export type Db = Kysely<Tables>;

export interface Listener {
  /** Called for each committed `pg_notify(channel, payload)`, whichever instance sent it. */
  onMessage(payload: string): void;
  /** The connection was lost and is back, so messages may have been missed. */
  onGap(): void;
}

/** Listens until the database is closed. */
export type Listen = (channel: string, listener: Listener) => Promise<void>;

/** What the embedded database and a PostgreSQL server both provide. Ending the pool ends all. */
export interface Engine {
  pool: PostgresPool;
  listen: Listen;
}

export interface Database {
  db: Db;
  listen: Listen;
  close(): Promise<void>;
}
