import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { createAccountTables } from '@/server/accounts/accountTables';
import { createRegionTables } from '@/server/regions/regionTables';
import { createSyncTables } from '@/server/sync/syncTables';
import type { Db } from './types';

async function createExtensions(db: Kysely<unknown>): Promise<void> {
  await sql`create extension if not exists pg_trgm`.execute(db);
  await sql`create extension if not exists unaccent`.execute(db);
}

/** Run in the order of their names. A released one is never edited: add the next. */
const MIGRATIONS: Record<string, Migration> = {
  '001-extensions': { up: createExtensions },
  '002-accounts': { up: createAccountTables },
  '003-sync': { up: createSyncTables },
  '004-regions': { up: createRegionTables },
};

/** Kysely runs them in one transaction under an advisory lock, so instances can start together. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
