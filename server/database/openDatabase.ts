import { Kysely, PostgresDialect } from 'kysely';
import { IN_MEMORY_DATABASE, type Settings } from '@/server/settings';
import { openFolderEngine, openMemoryEngine } from './embeddedEngine';
import { migrate } from './migrations';
import { openPostgresEngine } from './postgresEngine';
import type { Database, Engine, Tables } from './types';

type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;
type Warn = (error: Error) => void;

/** Opens the database and brings its tables up to date. `warn` hears of lost connections. */
export async function openDatabase(
  location: Location,
  warn: Warn = console.warn,
): Promise<Database> {
  const { pool, listen } = await openEngine(location, warn);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db, listen, close: () => db.destroy() };
}

async function openEngine({ databaseUrl, dataDir }: Location, warn: Warn): Promise<Engine> {
  if (databaseUrl === undefined) return openFolderEngine(dataDir);
  if (databaseUrl === IN_MEMORY_DATABASE) return openMemoryEngine();
  return openPostgresEngine(databaseUrl, warn);
}
