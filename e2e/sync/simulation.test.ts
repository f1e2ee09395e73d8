import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestDatabase, ENGINES, type TestDatabase } from '@/e2e/support/testDatabase';
import { openSession } from '@/server/accounts/sessions';
import type { Api } from '@/server/context';
import { readSettings } from '@/server/settings';
import { startServer, type RunningServer } from '@/server/startServer';
import { History, type World } from './history';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 1000);
const PER_TEST = 100;

const clock = { nowMs: Date.UTC(2026, 0, 1) };
const totals: Record<string, number> = {};
const dataDir = mkdtempSync(join(tmpdir(), 'simulation-'));
let database: TestDatabase;
let server: RunningServer;
let api: Api;

beforeAll(async () => {
  database = await createTestDatabase(ENGINES.at(-1));
  server = await startServer(
    readSettings({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database.url, LOG_LEVEL: 'error' }),
    { now: () => new Date(clock.nowMs), beforeRoutes: (app) => void (api = app) },
  );
});
afterAll(async () => {
  await server.stop();
  await database.drop();
  rmSync(dataDir, { recursive: true });
});

async function newWorld(seed: number): Promise<World> {
  const { db, now } = server.context;
  const { id: userId } = await db
    .insertInto('users')
    .values({ email: `${seed}@example.com`, created_at: now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { token } = await openSession(db, userId, 'password', now());
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return {
    userId,
    clock,
    async serve(method: any, url, body: any) {
      const reply = await api.inject({ method, url, headers, body });
      return { status: reply.statusCode, json: reply.json() };
    },
  };
}

const byId = (records: any[]) => Object.fromEntries(records.map((record) => [record.id, record]));

async function check(history: History, where: string) {
  const { json } = await history.world.serve('GET', '/changes', undefined);
  const onServer = byId(json.changes.map(({ record }) => record).filter((r) => !r.deletedAt));

  for (const { app, faults, connection } of history.devices) {
    const shown = [];
    for (const kind of ['marker', 'route'] as const) {
      for (const { id } of await app.store.listSummaries(kind))
        shown.push(await app.store.load(kind, id));
    }
    expect(faults, where).toEqual([]);
    expect(byId(shown), where).toEqual(onServer);
    expect(await app.replica.refillQueue(), where).toEqual([]);
    connection.close();
  }

  for (const [id, edits] of history.edits) {
    const name = onServer[id]?.name ?? null;
    if (!history.hasClockChanges) {
      // However wrong the clocks are, the edit made last in true time is the one that survives.
      expect(name, where).toBe(edits.at(-1).name);
    } else {
      // A clock that is changed offline hides the true order, but never what an edit was made on.
      expect(
        edits.map((edit) => edit.name),
        where,
      ).toContain(name);
      if (name)
        expect(
          edits.map((edit) => edit.nameBefore),
          where,
        ).not.toContain(name);
    }
  }
}

const firstSeeds = Array.from({ length: Math.ceil(HISTORIES / PER_TEST) }, (_, n) => n * PER_TEST);

test.each(firstSeeds)(
  `three devices converge and lose no surviving edit, in ${PER_TEST} histories from seed %i`,
  async (first) => {
    for (let seed = first; seed < first + PER_TEST; seed++) {
      const history = new History(seed, await newWorld(seed));
      await history.play();
      await check(history, `seed ${seed}`);
      for (const [fault, count] of Object.entries(history.counts)) {
        totals[fault] = (totals[fault] ?? 0) + count;
      }
    }
  },
  600_000,
);

test('the histories held every kind of fault', () => {
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(HISTORIES / 10);
});
