import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import {
  draftOf,
  sampleMarker,
  samplePolygon,
  sampleRoute,
  sampleTrack,
} from '@/e2e/support/sampleRecords';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import type { TestAccount } from '@/e2e/support/standInTypes';
import { NEVER, openSyncDevice } from '@/e2e/support/syncDevice';
import { ENGINES } from '@/e2e/support/testDatabase';
import { purgeDeleted } from './SyncLedger';

const HOUR_MS = 3600_000;
const MONTH_MS = 31 * 24 * HOUR_MS;
const PATIENT = { timeout: 30_000 };

type Device = ReturnType<typeof openSyncDevice>;
let server: StandIn;
let account: TestAccount;
let phone: Device;
let desk: Device;

beforeAll(async () => void (server = await startStandIn({}, ENGINES.at(-1))));
afterAll(() => server.stop());
beforeEach(async () => {
  account = await server.createAccount();
  phone = await openSyncDevice(server).signIn(account);
  desk = await openSyncDevice(server).signIn(account);
});
afterEach(() => server.setFault(null));

async function add(device: Device, name: string, fields = {}) {
  const marker = sampleMarker({ name, ...fields });
  await device.store.save([draftOf('marker', marker)]);
  return marker.id;
}
const rename = (device: Device, id: string, name: string) =>
  device.store.amend('marker', id, { name, isDeleted: false });
const syncAll = async (...devices: Device[]) => {
  for (const device of devices) await device.sync();
};
async function pass(ms: number) {
  await server.advanceClock(ms);
  for (const { clock } of [phone, desk]) clock.skewMs += ms;
}
const namesOnServer = async ({ token } = account) =>
  (await server.call('GET', '/changes', { token })).body.changes
    .map(({ record }) => record.name)
    .sort();

test.each([HOUR_MS, -HOUR_MS])(
  'a clock %i ms off neither blocks nor loses later edits',
  async (skewMs) => {
    phone.clock.skewMs = skewMs;
    const [first, second] = [await add(phone, 'A'), await add(phone, 'B')];
    await syncAll(phone, desk);
    await rename(phone, first, 'A by phone');
    await rename(desk, second, 'B by desk');
    await pass(10_000);
    await rename(desk, first, 'A by desk, later');
    await rename(phone, second, 'B by phone, later');
    await syncAll(phone, desk, phone);
    for (const device of [phone, desk]) {
      expect(await device.names()).toEqual(['A by desk, later', 'B by phone, later']);
    }
  },
);

test('the queue holds ids, and losing or garbling it loses no edit', async () => {
  const id = await add(phone, 'Spring');
  await phone.replica.refillQueue();
  const [[key, saved]] = phone.storage.items;
  expect(saved).toContain(id);
  expect(saved).not.toContain('Spring');

  await add(phone, 'Saved, and killed before it was queued');
  phone.storage.items.set(key, '{"cut');
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  await (await phone.signIn(account)).sync();
  warn.mockRestore();
  expect(await namesOnServer()).toHaveLength(2);
  expect(phone.storage.items.get(key)).toBe('[]');
});

test('a refused record holds up no other, is reported once, and goes when it is mended', async () => {
  const id = await add(phone, 'Orbit', { ele: 400_000 });
  await add(phone, 'Spring');
  await phone.sync();
  await (await phone.signIn(account)).sync();
  expect(await namesOnServer()).toEqual(['Spring']);
  expect(phone.refusals).toEqual(['Orbit: ele: It is not a height on Earth.']);

  await add(phone, 'Summit', { id, ele: 2900 });
  await phone.sync();
  expect(await namesOnServer()).toEqual(['Spring', 'Summit']);
});

test('a record that makes the server fail ends up alone, behind the others', async () => {
  const poison = await add(phone, 'Poison');
  for (let index = 0; index < 20; index++) await add(phone, `Marker ${index}`);
  await server.setFault({ match: `POST /changes|PUT /markers/${poison}`, status: 500 });
  for (let attempt = 0; attempt < 8; attempt++) await expect(phone.sync()).rejects.toThrow('500');
  expect(await namesOnServer()).toHaveLength(20);
});

test('a batch too large for a proxy is split until it passes', async () => {
  for (const name of 'ABC') await add(phone, name);
  await server.setFault({ match: 'POST /changes', status: 413 });
  await phone.sync();
  expect([await namesOnServer(), phone.refusals]).toEqual([['A', 'B', 'C'], []]);
});

test('a device away for 31 days revives nothing and loses none of its own', async () => {
  const ids = [
    await add(desk, 'Deleted'),
    await add(desk, 'Edited, then deleted'),
    await add(desk, 'Wanted'),
  ];
  await syncAll(desk, phone);
  await rename(phone, ids[1], 'Edited offline');
  await add(phone, 'Made offline');
  await pass(HOUR_MS);
  for (const id of ids) await desk.store.amend('marker', id, { isDeleted: true });
  await desk.sync();
  await pass(MONTH_MS);
  await rename(phone, ids[2], 'Edited after the deletion');
  await purgeDeleted(desk.database, Date.now() + desk.clock.skewMs);
  expect(await desk.database.all('SELECT id FROM records')).toEqual([]);

  await syncAll(phone, desk);
  const survivors = ['Edited after the deletion', 'Made offline'];
  expect([await phone.names(), await desk.names(), await namesOnServer()]).toEqual(
    Array(3).fill(survivors),
  );
});

test('a deletion that was never sent outlives the purge', async () => {
  const id = await add(phone, 'Spring');
  await syncAll(phone, desk);
  await phone.store.amend('marker', id, { isDeleted: true });
  await pass(MONTH_MS);
  await purgeDeleted(phone.database, Date.now() + phone.clock.skewMs);
  await syncAll(phone, desk);
  expect(await desk.names()).toEqual([]);
});

test('unsent edits and files wait for their own account, and go to no other', async () => {
  const device = openSyncDevice(server);
  await add(device, 'By the guest');
  await device.store.addFile(crypto.randomUUID(), 'walk.gpx', Buffer.from('<gpx/>'));
  await device.signIn(account);
  await device.store.openFor(null);

  const other = await server.createAccount();
  await (await device.signIn(other)).sync();
  const filesOf = async ({ token }) => (await server.call('GET', '/files', { token })).body.files;
  expect([await device.names(), await namesOnServer(other), await filesOf(other)]).toEqual([
    [],
    [],
    [],
  ]);

  await server.setFault({ match: 'POST /files', drop: 'reply', times: 1 });
  await expect((await device.signIn(account)).sync()).rejects.toThrow();
  await device.sync();
  expect(await namesOnServer()).toEqual(['By the guest']);
  expect(await filesOf(account)).toMatchObject([{ name: 'walk.gpx' }]);
  expect(await device.database.all('SELECT id FROM file_uploads')).toEqual([]);
});

test.each([
  ['route', sampleRoute({ segmentStarts: [7], legs: [{ endIndex: 8000, mode: 'trail' }] }, 8001)],
  ['track', sampleTrack({ elapsedS: 900 })],
  ['polygon', samplePolygon({ note: 'Two\nlines, "quoted"' })],
  ['marker', sampleMarker({ name: '007 🏔', ele: null })],
] as const)('a %s is the same on both devices', async (kind, record) => {
  await phone.store.save([draftOf(kind, record)]);
  await syncAll(phone, desk);
  const arrived = await desk.store.load(kind, record.id);
  expect(arrived).toEqual(await phone.store.load(kind, record.id));
  expect(arrived.name).toBe(record.name);
});

test('a line from another client shows its true distance and descent', async () => {
  const route = sampleRoute({ distanceM: 1 });
  const track = sampleTrack({ distanceM: 99_999 });
  track.samples.forEach((sample) => (sample.ele = 3000 - sample.ele));
  await server.call('PUT', `/routes/${route.id}`, { token: account.token, body: route });
  await server.call('PUT', `/tracks/${track.id}`, { token: account.token, body: track });
  await phone.sync();
  const measured = { distanceM: expect.closeTo(1000, 0) };
  expect(await phone.store.listSummaries('route')).toMatchObject([measured]);
  expect(await phone.store.load('track', track.id)).toMatchObject({ ...measured, descentM: 100 });
});

test.each([0, 3])(
  'devices refill a server restored from a backup, %i writes later',
  async (writes) => {
    await add(phone, 'Before the backup');
    await phone.sync();
    await add(phone, 'After the backup');
    await syncAll(phone, phone);
    const { db } = server.context;
    await sql`delete from records where user_id = ${account.user.id} and version > 1`.execute(db);
    await sql`update feeds set version = 1 where user_id = ${account.user.id}`.execute(db);
    await pass(HOUR_MS);
    for (let index = 0; index < writes; index++) await add(desk, `After the restore ${index}`);

    await syncAll(desk, phone, desk);
    expect(await namesOnServer()).toHaveLength(2 + writes);
    expect([await phone.names(), await desk.names()]).toEqual(Array(2).fill(await namesOnServer()));
  },
);

test('an edit made while its last version is on its way is not taken for sent', async () => {
  const id = await add(phone, 'First');
  await server.setFault({ match: 'PUT', delayMs: 200, times: 1 });
  const pushing = phone.replica.pushSmall(NEVER);
  const offered = () => phone.database.all(`SELECT id FROM records WHERE upload != 'unsent'`);
  await vi.waitFor(async () => expect(await offered()).toHaveLength(1), {
    ...PATIENT,
    interval: 5,
  });
  await rename(phone, id, 'Second');
  await pushing;
  await phone.sync();
  expect(await namesOnServer()).toEqual(['Second']);
});

test('running devices retry by themselves, and a stuck large upload holds up no small one', async () => {
  const sessions = [await phone.run(account), await desk.run(account)];
  await server.setFault({ match: 'PUT /tracks', status: 503 });
  await phone.store.save([draftOf('track', sampleTrack({}, 5000))]);
  await add(phone, 'Spring');
  sessions[0].noteEdit();
  await vi.waitFor(async () => {
    expect(await desk.names()).toEqual(['Spring']);
    expect(phone.progress).toMatchObject({ waitingCount: 1, failure: { kind: 'unreachable' } });
  }, PATIENT);

  await server.setFault(null);
  await vi.waitFor(async () => {
    expect(await desk.names('track')).toEqual(['Morning walk']);
    expect(phone.progress).toMatchObject({ waitingCount: 0, failure: null, isCaughtUp: true });
  }, PATIENT);
  for (const session of sessions) session.close();
});
