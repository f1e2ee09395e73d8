import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

export const hasPostgres = Boolean(serverUrl);

export type EngineName = 'pglite' | 'postgres';

/** For `describe.each`. Real PostgreSQL joins in where TEST_DATABASE_URL names one. */
export const ENGINES: EngineName[] = hasPostgres ? ['pglite', 'postgres'] : ['pglite'];

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTestDatabase(engine: EngineName): Promise<TestDatabase> {
  if (engine === 'pglite') return { url: 'memory://', drop: async () => {} };
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

async function administer(statement: string): Promise<void> {
  const client = new Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
