import { Migrator, type Migration } from 'kysely';
import { createAccountTables } from '@/server/accounts/accountTables';
import { createRegionTables } from '@/server/regions/regionTables';
import { createSyncTables } from '@/server/sync/syncTables';
import type { Db } from './types';

/** Run in the order of their names. A released one is never edited: add the next. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': { up: createAccountTables },
  '002-sync': { up: createSyncTables },
  '003-regions': { up: createRegionTables },
};

/** Kysely runs them in one transaction under an advisory lock, so instances can start together. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
