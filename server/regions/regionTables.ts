import type { Kysely } from 'kysely';

export type RegionTables = object;

export async function createRegionTables(_db: Kysely<unknown>): Promise<void> {}
