import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase, ENGINES, hasPostgres } from '@/e2e/support/testDatabase';
import { FolderLockedError, lockFolder } from './folderLock';
import { openDatabase } from './openDatabase';

const PATIENCE = { timeout: 30_000 };
const scratch = mkdtempSync(path.join(tmpdir(), 'database-'));
afterAll(() => rmSync(scratch, { recursive: true }));

async function open(engine, instances = 1) {
  const { url, drop } = await createTestDatabase(engine);
  const opened = await Promise.all(
    Array.from({ length: instances }, () =>
      openDatabase({ databaseUrl: url, dataDir: scratch }, () => {}),
    ),
  );
  onTestFinished(async () => {
    await Promise.all(opened.map(({ close }) => close()));
    await drop();
  });
  return opened;
}

describe.each(ENGINES)('on %s', (engine) => {
  test('a transaction keeps to itself, and notifies only if it commits', async () => {
    const [{ db, listen }] = await open(engine);
    const heard: string[] = [];
    await listen('news', { onMessage: (payload) => heard.push(payload), onGap() {} });
    const write = (key: string, fails: boolean) =>
      db.transaction().execute(async (tx) => {
        await tx
          .insertInto('attempts')
          .values({ key, count: 1, resets_at: new Date(0) })
          .execute();
        await sql`select pg_notify('news', ${key})`.execute(tx);
        if (fails) throw new Error('Rolled back');
      });
    await Promise.allSettled([write('lost', true), write('kept', false)]);

    expect(await db.selectFrom('attempts').selectAll().execute()).toEqual([
      { key: 'kept', count: 1, resets_at: new Date(0) },
    ]);
    expect((await sql`select count(*) from attempts`.execute(db)).rows).toEqual([{ count: 1 }]);
    await vi.waitFor(() => expect(heard).toEqual(['kept']), PATIENCE);
  });
});

test.runIf(hasPostgres)(
  'instances migrate together, hear each other, and outlive lost connections',
  async () => {
    const [first, second] = await open('postgres', 3);
    const listener = { onMessage: vi.fn(), onGap: vi.fn() };
    await first.listen('news', listener);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(second.db);
    await vi.waitFor(() => expect(listener.onGap).toHaveBeenCalledOnce(), PATIENCE);

    await sql`select pg_notify('news', 'back')`.execute(second.db);
    await vi.waitFor(() => expect(listener.onMessage).toHaveBeenCalledWith('back'), PATIENCE);
    expect(await first.db.selectFrom('users').selectAll().execute()).toEqual([]);
  },
);

test('the embedded database gives back the room of deleted rows', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [{ db }] = await open('pglite');
  const size = async () =>
    (await sql<any>`select pg_relation_size('attempts') as bytes`.execute(db)).rows[0].bytes;
  await sql`insert into attempts select n, 1, now() from generate_series(1, 5000) n`.execute(db);
  await db.deleteFrom('attempts').execute();
  expect(await size()).toBeGreaterThan(100_000);
  vi.advanceTimersByTime(10 * 60_000);
  await vi.waitFor(async () => expect(await size()).toBe(0), PATIENCE);
});

describe('the embedded database’s folder', () => {
  test('has at most one owner, however long its path', async () => {
    const folder = path.join(scratch, 'long-'.repeat(40));
    const unlock = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow(FolderLockedError);
    await unlock();

    const rivals = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
    const winners = rivals.filter((rival) => rival.status === 'fulfilled');
    expect(winners.length).toBeLessThanOrEqual(1);
    await winners[0]?.value();
    expect(readdirSync(folder)).toEqual([]);
  });

  test('passes from a killed server to the next with every acknowledged account', async () => {
    const DATA_DIR = path.join(scratch, 'served');
    async function serve() {
      const child = spawn(process.execPath, ['--import', 'tsx', 'tools/command.ts', 'server'], {
        env: { PATH: process.env.PATH, DATA_DIR, PORT: '0', LOG_LEVEL: 'silent' },
      });
      onTestFinished(() => void child.kill('SIGKILL'));
      const exit = once(child, 'close');
      const [line] = await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')]);
      return { child, exit, line: String(line), url: /http:\S+/.exec(String(line))?.[0] };
    }
    const post = (url: string) =>
      fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email: 'ada@example.com', password: 'long enough' }),
      });

    const first = await serve();
    const rival = await serve();
    expect(rival.line).toContain('Another process is using the embedded database');
    expect((await rival.exit)[0]).toBe(1);
    expect((await post(`${first.url}/auth/signup`)).status).toBe(200);
    first.child.kill('SIGKILL');
    await first.exit;

    const next = await serve();
    expect((await post(`${next.url}/auth/signin`)).status).toBe(200);
    next.child.kill('SIGTERM');
    expect((await next.exit)[0]).toBe(0);
    expect(readdirSync(DATA_DIR).filter((name) => name.endsWith('.lock'))).toEqual([]);
  });
});
