import type { Sql, SqlValue } from '@/types/sql';
import { MIGRATIONS } from './migrations';

async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one to report.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<void> {
  // FULL, because a phone on a mountain loses power without warning.
  await sql.exec(`PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON`);
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(
      'Your data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  for (let next = version; next < MIGRATIONS.length; next++) {
    await inTransaction(sql, () =>
      sql.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`),
    );
  }
}

/**
 * One connection, opened and migrated on first use, with one job at a time: expo-sqlite lets
 * unrelated queries join an open transaction, and a second BEGIN rolls the first one back.
 */
export class QueuedDatabase implements Sql {
  private connection: Sql | undefined;
  private isMigrated = false;
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(private readonly open: () => Promise<Sql>) {}

  exec(source: string) {
    return this.enqueue((sql) => sql.exec(source));
  }

  run(source: string, params?: SqlValue[]) {
    return this.enqueue((sql) => sql.run(source, params));
  }

  all<Row>(source: string, params?: SqlValue[]) {
    return this.enqueue((sql) => sql.all<Row>(source, params));
  }

  /** `work` must query through its argument: the database itself is waiting for it. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.enqueue((sql) => inTransaction(sql, work));
  }

  private enqueue<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
    const result = this.lastJob.then(async () => {
      this.connection ??= await this.open();
      if (!this.isMigrated) await migrate(this.connection);
      this.isMigrated = true;
      return job(this.connection);
    });
    this.lastJob = result.catch(() => undefined);
    return result;
  }
}
