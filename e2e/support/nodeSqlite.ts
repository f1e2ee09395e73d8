import Sqlite from 'better-sqlite3';
import { QueuedDatabase } from '@/services/database/QueuedDatabase';

/** The app's own database class on real SQLite, for service tests and benchmarks. */
export function openTestDatabase(path = ':memory:') {
  const connection = new Sqlite(path);
  const database = new QueuedDatabase(async () => ({
    exec: async (source) => void connection.exec(source),
    run: async (source, params = []) => connection.prepare(source).run(params),
    all: async (source, params = []) => connection.prepare(source).all(params),
  }));
  return { database, connection };
}
