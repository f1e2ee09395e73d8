import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { draftOf, sampleMarker, sampleTrack } from '@/e2e/support/sampleRecords';
import { startStandIn } from '@/e2e/support/standIn';
import { NEVER, openSyncDevice, requesterFor, toSend } from '@/e2e/support/syncDevice';
import { createTestDatabase, ENGINES, hasPostgres } from '@/e2e/support/testDatabase';
import { SyncApi } from '@/services/sync/SyncApi';
import { canStartPostgres, spawnServer, startOwnPostgres } from './processes';

const PATIENT = { timeout: 60_000 };

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'outage-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Writes from eight connections through three outages, then looks for all that was acknowledged. */
async function expectNothingLost(address: { url: string }, outage: () => Promise<void>) {
  const signUp = await fetch(`${address.url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'ann@example.com', password: 'granite ridge 2942' }),
  });
  const account = await signUp.json();
  const api = new SyncApi(
    requesterFor(() => address.url, account.token),
    account.user.id,
    crypto.randomUUID(),
  );
  const listener = openSyncDevice(address);
  const session = await listener.run(account);
  onTestFinished(() => session.close());

  const acknowledged: string[] = [];
  let failures = 0;
  let isWriting = true;
  const writers = Array.from({ length: 8 }, async () => {
    while (isWriting) {
      const record = sampleMarker();
      await api.sendRecords([toSend({ kind: 'marker', record })], NEVER).then(
        () => acknowledged.push(record.id),
        () => sleep(20, failures++),
      );
    }
  });
  const moreWrites = async (least = acknowledged.length + 60) =>
    vi.waitFor(() => expect(acknowledged.length).toBeGreaterThan(least), PATIENT);
  try {
    for (let round = 0; round < 3; round++) await moreWrites().then(outage);
    await moreWrites();
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }

  expect(failures).toBeGreaterThan(0);
  const newcomer = await openSyncDevice(address).signIn(account);
  await newcomer.sync();
  for (const { store } of [newcomer, listener]) {
    await vi.waitFor(async () => {
      const ids = new Set((await store.listSummaries('marker')).map(({ id }) => id));
      expect(acknowledged.filter((id) => !ids.has(id))).toEqual([]);
    }, PATIENT);
  }
}

test('nothing acknowledged is lost when the server and its embedded database are killed', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await spawnServer(env);
  onTestFinished(() => server.kill());
  await expectNothingLost(server, async () => {
    await server.kill();
    Object.assign(server, await spawnServer(env));
  });
}, 300_000);

test.runIf(canStartPostgres)(
  'nor when PostgreSQL crashes under a running server',
  async () => {
    const postgres = await startOwnPostgres();
    onTestFinished(() => postgres.remove());
    const server = await spawnServer({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url });
    onTestFinished(() => server.kill());
    await expectNothingLost(server, () => postgres.crash().then(postgres.start));
  },
  300_000,
);

describe.runIf(hasPostgres)('two instances on one PostgreSQL', () => {
  async function holdOnOneInstance() {
    const database = await createTestDatabase('postgres');
    onTestFinished(() => database.drop());
    const env = { DATABASE_URL: database.url };
    const [holder, writer] = await Promise.all([startStandIn(env), startStandIn(env)]);
    onTestFinished(async () => void (await Promise.all([holder.stop(), writer.stop()])));
    const { token } = await writer.createAccount();
    // A request that is never woken ends with the empty page that it first read.
    const held = holder.call('GET', '/changes?wait=12', { token });
    await sleep(500);
    const write = (body = sampleMarker()) =>
      writer.call('PUT', `/markers/${body.id}`, { token, body });
    return { holder, writer, held, write };
  }

  test('wake each other’s held requests', async () => {
    const { held, write } = await holdOnOneInstance();
    await write();
    expect((await held).body.changes).toMatchObject([{ record: { name: 'Spring' } }]);
  });

  test('also with a write made while the listening connection was cut', async () => {
    const { writer, held, write } = await holdOnOneInstance();
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen%'`.execute(writer.context.db);
    await write();
    expect((await held).body.changes).toHaveLength(1);
  });

  test('and one that shuts down answers its held requests first', async () => {
    const { holder, held } = await holdOnOneInstance();
    await holder.stop();
    expect(await held).toMatchObject({ status: 200, body: { changes: [] } });
  });
});

test('a full disk, on a device or on the server, loses nothing and mends once there is room', async () => {
  const server = await startStandIn({ LOG_LEVEL: 'silent' }, ENGINES.at(-1));
  onTestFinished(() => server.stop());
  const account = await server.createAccount();
  const desk = await openSyncDevice(server).signIn(account);
  const phone = await openSyncDevice(server, { path: join(scratchFolder(), 'app.db') }).signIn(
    account,
  );
  await phone.store.save([draftOf('marker', sampleMarker())]);
  await desk.store.save([draftOf('track', sampleTrack({}, 3000))]);

  const { db } = server.context;
  await sql`create function no_room() returns trigger language plpgsql
    as 'begin raise disk_full; end'`.execute(db);
  await sql`create trigger no_room before insert on records execute function no_room()`.execute(db);
  await expect(desk.sync()).rejects.toMatchObject({ status: 500 });
  await sql`drop trigger no_room on records`.execute(db);
  await desk.sync();

  phone.connection.pragma('max_page_count = 1');
  await expect(phone.store.save([draftOf('track', sampleTrack({}, 3000))])).rejects.toThrow('full');
  await expect(phone.sync()).rejects.toThrow('full');
  expect([await phone.names(), await phone.names('track')]).toEqual([['Spring'], []]);

  phone.connection.pragma('max_page_count = 1000000');
  await phone.sync();
  await desk.sync();
  expect([await desk.names(), await phone.names('track')]).toEqual([['Spring'], ['Morning walk']]);
});
