import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { finish } from '@/core/steps';
import { condition, NOT_STARTED } from '@/core/track/conditioner';
import { finishTrack } from '@/core/track/finishTrack';
import { openTestDatabase } from '@/e2e/support/nodeSqlite';
import { seededRandom } from '@/e2e/support/random';
import { MORNING_MS, offset, walk, withNoise } from '@/e2e/support/walks';
import { QueuedDatabase } from '@/services/database/QueuedDatabase';
import type { JournalEntry, RecordingState } from '@/types/recording';
import { Recording } from './Recording';

const FIXES = withNoise(walk([offset(0, 0), offset(0, 60_000, 900)]), 7);

const trackOf = async (recording: Recording) => finish(finishTrack(await recording.readPoints()));
const expectedTrack = (entries: JournalEntry[]) =>
  finish(finishTrack([condition(NOT_STARTED, entries).points]));

/** A process that runs so many statements and no more, not even the rollback. */
function mortalDatabase(connection: Sqlite.Database) {
  const life = { statements: Infinity };
  const alive = () => {
    if (life.statements-- <= 0) throw new Error('killed');
    return connection;
  };
  const database = new QueuedDatabase(async () => ({
    exec: async (source) => void alive().exec(source),
    run: async (source, params = []) => alive().prepare(source).run(params),
    all: async (source, params = []) => alive().prepare(source).all(params),
  }));
  return { database, life };
}

it('loses at most 10 s to each of 1,000 kills at random moments', async () => {
  const random = seededRandom(3);
  const connection = new Sqlite(':memory:');
  await Recording.start(mortalDatabase(connection).database, 'walk', MORNING_MS).write();
  const stored: JournalEntry[] = [{ t: MORNING_MS, event: 'resume' }];
  const killedIn = { recording: 0, paused: 0, stopped: 0, transaction: 0 };
  let storedState: RecordingState = 'recording';
  let next = 0;
  let launch = mortalDatabase(connection);
  let recording = await Recording.reopen(launch.database);

  for (let kill = 0; kill < 1000; kill++) {
    launch.life.statements = 1 + random.int(20);
    let onDiskUntilMs = recording.status.heardAtMs;
    const launchedAtMs = FIXES[next].t;
    for (;;) {
      // Up to the 5 s that a locked phone gathers before it delivers.
      const batch = FIXES.slice(next, (next += 1 + random.int(5)));
      const { state } = recording.status;
      const change = random() < (state === 'recording' ? 0.02 : 0.3);
      const entered = state !== 'recording' ? 'recording' : random() < 0.5 ? 'paused' : 'stopped';
      const t = batch.at(-1).t;
      if (change) recording.enter(entered, t);
      else recording.addFixes(batch);
      if (
        !(await recording.write().then(
          () => true,
          () => false,
        ))
      )
        break;
      stored.push(
        ...(change ? [{ t, event: entered === 'recording' ? 'resume' : 'pause' } as const] : batch),
      );
      storedState = recording.status.state;
      if (change || storedState === 'recording') onDiskUntilMs = t;
    }
    killedIn[storedState]++;
    if (connection.inTransaction) {
      killedIn.transaction++;
      connection.exec('ROLLBACK');
    }

    launch = mortalDatabase(connection);
    recording = await Recording.reopen(launch.database);
    expect(recording.status).toMatchObject({ state: storedState, heardAtMs: onDiskUntilMs });
    if (storedState === 'recording') {
      expect(
        FIXES[next - 1].t - Math.max(launchedAtMs, recording.status.heardAtMs),
      ).toBeLessThanOrEqual(10_000);
    }
  }

  expect(Math.min(...Object.values(killedIn))).toBeGreaterThan(10);
  recording.enter('stopped', FIXES[next].t);
  expect(await trackOf(recording)).toEqual(
    expectedTrack([...stored, { t: FIXES[next].t, event: 'pause' }]),
  );
});

it('goes on through a full disk, and stores everything once there is room', async () => {
  const { database, connection } = openTestDatabase();
  const recording = Recording.start(database, 'walk', MORNING_MS);
  await recording.write();
  connection.pragma(`max_page_count = ${connection.pragma('page_count', { simple: true })}`);

  const fixes = FIXES.slice(0, 900);
  let failure: unknown;
  for (let first = 0; first < fixes.length; first += 4) {
    recording.addFixes(fixes.slice(first, first + 4));
    await recording.write().catch((error) => (failure = error));
  }
  expect(String(failure)).toContain('full');

  connection.pragma('max_page_count = 100000');
  await recording.write();
  const reopened = await Recording.reopen(database);
  const stop = { t: fixes.at(-1).t, event: 'pause' } as const;
  reopened.enter('stopped', stop.t);
  expect(await trackOf(reopened)).toEqual(
    expectedTrack([{ t: MORNING_MS, event: 'resume' }, ...fixes, stop]),
  );
});

it('redates the fixes that follow a clock set back, and no others', () => {
  const recording = Recording.start(openTestDatabase().database, 'walk', MORNING_MS);
  recording.addFixes(FIXES.slice(0, 100));
  const nowMs = FIXES[103].t;
  const earlier = (fixes: typeof FIXES, byMs: number) =>
    fixes.map((fix) => ({ ...fix, t: fix.t - byMs }));

  for (const setBackMs of [20_000, 3_600_000]) {
    const batch = [...earlier(FIXES.slice(102, 104), setBackMs), ...FIXES.slice(100, 102)];
    expect(recording.redate(batch, nowMs - setBackMs)).toEqual({
      fixes: FIXES.slice(100, 104),
      setBackMs,
    });
  }

  const late = FIXES.slice(80, 84);
  expect(recording.redate(late, nowMs)).toEqual({ fixes: late, setBackMs: 0 });
  // Fixes dated by the satellites do not follow the clock.
  const bySatellite = [FIXES[80], ...FIXES.slice(100, 104)];
  expect(recording.redate(bySatellite, nowMs - 3_600_000).setBackMs).toBe(0);
});
