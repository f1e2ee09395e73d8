import type { Kysely } from 'kysely';

export type SyncTables = object;

export async function createSyncTables(_db: Kysely<unknown>): Promise<void> {}
