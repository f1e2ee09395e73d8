import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { GPX_MAX_BYTES } from '@/config/limits';
import { ACCOUNT_MAX_RECORD_BYTES, RECORD_MAX_BYTES } from '@/config/sync';
import {
  sampleMarker,
  samplePoints,
  samplePolygon,
  sampleRoute,
  sampleTrack,
} from '@/e2e/support/sampleRecords';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import type { TestAccount } from '@/e2e/support/standInTypes';
import { ENGINES } from '@/e2e/support/testDatabase';

const HOUR_MS = 3600_000;
const DAY_MS = 24 * HOUR_MS;

describe.each(ENGINES)('the sync API on %s', (engine) => {
  let server: StandIn;
  let account: TestAccount;
  beforeAll(async () => void (server = await startStandIn({}, engine)));
  afterAll(() => server.stop());
  beforeEach(async () => void (account = await server.createAccount()));

  const call = (method: string, path: string, body?: unknown, token = account.token) =>
    server.call(method, path, { token, body });
  const put = (kind: string, record: any, query = '') =>
    call('PUT', `/${kind}s/${record.id}${query}`, record);
  const changes = async (since = '', query = '') =>
    (await call('GET', `/changes?since=${since}${query}`)).body;
  const namesIn = (page: any) => page.changes.map(({ record }) => record.name);
  const inMs = (ms: number) => new Date(server.context.now().getTime() + ms).toISOString();

  test.each([
    ['route', sampleRoute],
    ['track', sampleTrack],
    ['marker', sampleMarker],
    ['polygon', samplePolygon],
  ])('takes a %s with only the specification’s fields from a free user', async (kind, sample) => {
    const record = sample();
    const { status, body } = await put(kind, { ...record, userId: randomUUID() });
    expect(status).toBe(200);
    expect(body.record).toMatchObject({ ...record, userId: account.user.id });
    expect(await changes()).toMatchObject({
      changes: [{ kind, record: body.record }],
      more: false,
    });
  });

  test.each([
    ['route', sampleRoute({ legs: null, segmentStarts: null }), { segmentStarts: [] }],
    ['track', sampleTrack({ endedAt: null, elapsedS: null, descentM: null }), { endedAt: null }],
    ['marker', sampleMarker({ ele: null, description: null }), { ele: null, description: '' }],
    ['polygon', samplePolygon({ note: null, createdAt: null }), { note: null }],
  ])('takes null for what a %s may leave out', async (kind, record, stored) => {
    const { body } = await put(kind, { ...record, deletedAt: null });
    expect(body.record).toMatchObject({ ...stored, deletedAt: null });
  });

  test('a track without updatedAt, as the data model has it, counts from its arrival', async () => {
    const track = sampleTrack({ updatedAt: undefined });
    const before = inMs(0);
    expect((await put('track', track)).body.record.updatedAt >= before).toBe(true);
    await server.advanceClock(1000);
    await put('track', { ...track, name: 'Renamed' });
    expect(namesIn(await changes())).toEqual(['Renamed']);
  });

  test('reads other spellings of ids, colours and times', async () => {
    const { id, ...rest } = samplePolygon({
      color: '#f00',
      updatedAt: '2025-01-01T12:00:00+02:00',
    });
    const { body } = await call('PUT', `/polygons/${id.toUpperCase()}`, rest);
    expect(body.record).toMatchObject({ id, color: '#ff0000' });
    const later = { ...rest, id, name: 'Later', updatedAt: '2025-01-01T10:00:01Z' };
    expect((await put('polygon', later)).body.record.name).toBe('Later');
  });

  const crossed = [0, 2, 1, 3].map((index) => samplePolygon().vertices[index]);
  test.each([
    ['marker', sampleMarker({ name: 'a\0b' }), 'name'],
    ['marker', sampleMarker({ description: '\ud83d' }), 'description'],
    ['marker', sampleMarker({ name: 'x'.repeat(61) }), 'name'],
    ['marker', sampleMarker({ lat: 91 }), 'lat'],
    ['marker', sampleMarker({ color: 'url(x)' }), 'color'],
    ['marker', sampleMarker({ updatedAt: 'yesterday' }), 'updatedAt'],
    ['marker', sampleMarker({ updatedAt: '0000-01-01T00:00:00+12:00' }), 'updatedAt'],
    ['marker', sampleMarker({ deletedAt: '0001-01-01T00:00:00Z' }), 'deletedAt'],
    ['marker', sampleMarker({ name: null }), 'name'],
    ['route', sampleRoute({ segmentStarts: [50, 20] }), 'segmentStarts'],
    ['route', sampleRoute({ segmentStarts: [20, 20] }), 'segmentStarts'],
    ['route', sampleRoute({ segmentStarts: [101] }), 'segmentStarts'],
    ['route', sampleRoute({ legs: [{ endIndex: 500, mode: 'trail' }] }), 'legs'],
    ['route', sampleRoute({ points: [] }), 'points'],
    ['route', sampleRoute({ points: [{ lat: 0, lon: 0, ele: 1e308 }] }), 'points.0.ele'],
    ['route', sampleRoute({ points: [...samplePoints(6000), { lat: 0 }] }), 'points.6000.lon'],
    ['route', sampleRoute({ points: Array(500_001).fill(0) }), 'points: Use at most 500000'],
    ['track', sampleTrack({ startedAt: '9999-12-31T23:59:59-12:00' }), 'startedAt'],
    ['polygon', samplePolygon({ vertices: crossed }), 'Edges cross'],
    ['polygon', samplePolygon({ vertices: samplePoints(6000) }), 'vertices'],
  ])('refuses a %s that would break a device (case %#)', async (kind, record, named) => {
    const { status, body } = await put(kind, record);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(named)]);
    expect((await changes()).changes).toEqual([]);
  });

  test('refuses bad requests and strangers', async () => {
    const marker = sampleMarker();
    const statuses = await Promise.all([
      call('PUT', `/markers/${randomUUID()}`, marker),
      call('PUT', '/markers/7', marker),
      call('PUT', `/markers/${marker.id}`, [marker]),
      call('GET', '/changes?since=2025-01-01'),
      call('GET', '/changes?wait=-1'),
      call('POST', '/changes', { changes: Array(501).fill({ kind: 'marker', record: marker }) }),
      call('GET', '/changes', undefined, 'unknown'),
      call('PUT', `/markers/${marker.id}`, marker, 'unknown'),
    ]);
    expect(statuses.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400, 400, 401, 401]);
  });

  test('keeps accounts apart, even under one id', async () => {
    const marker = sampleMarker({ name: 'Mine' });
    await put('marker', marker);
    const { token } = await server.createAccount();
    expect((await call('GET', '/changes', undefined, token)).body.changes).toEqual([]);
    await call(
      'PUT',
      `/markers/${marker.id}`,
      { ...marker, name: 'Theirs', updatedAt: inMs(50) },
      token,
    );
    expect(namesIn(await changes())).toEqual(['Mine']);
  });

  test('the last updatedAt wins, and a repeated request changes nothing', async () => {
    const marker = sampleMarker({ name: 'New' });
    await put('marker', marker);
    const { cursor } = await changes();
    const stale = await put('marker', { ...marker, name: 'Old', updatedAt: inMs(-HOUR_MS) });
    expect(stale.body.record.name).toBe('New');
    expect((await put('marker', marker)).body.record.name).toBe('New');
    expect(await changes(cursor)).toMatchObject({ changes: [], cursor });
  });

  test('a tie ends the same in either order', async () => {
    const marker = sampleMarker();
    const winners = [];
    for (const names of ['AB', 'BA']) {
      await server.context.db.deleteFrom('feeds').where('user_id', '=', account.user.id).execute();
      for (const name of names) await put('marker', { ...marker, name });
      winners.push(namesIn(await changes()));
    }
    expect(winners[0]).toEqual(winners[1]);
  });

  test('a time from the future blocks no later edit, even when it is sent again', async () => {
    const early = sampleMarker({
      name: 'Fast clock',
      updatedAt: inMs(HOUR_MS),
      createdAt: '9999-01-01T00:00:00Z',
    });
    const { record } = (await put('marker', early)).body;
    expect(Date.parse(record.updatedAt)).toBeLessThan(Date.parse(inMs(1000)));
    expect(record.createdAt).toBe(record.updatedAt);

    await put('marker', { ...record, name: 'Later', updatedAt: inMs(1000) });
    for (const waitMs of [5000, 2 * HOUR_MS]) {
      await server.advanceClock(waitMs);
      expect((await put('marker', early)).body.record.name).toBe('Later');
    }
  });

  test('pages by count and by bytes, and misses nothing', async () => {
    for (let batch = 0; batch < 3; batch++) {
      const markers = Array.from({ length: 400 }, () => ({
        kind: 'marker',
        record: sampleMarker(),
      }));
      await call('POST', '/changes', { changes: markers });
    }
    for (const count of [15_000, 15_000, 30_000]) await put('route', sampleRoute({}, count));
    const sizes = [];
    for (let page = { cursor: '', more: true } as any; page.more; sizes.push(page.changes.length)) {
      page = await changes(page.cursor);
    }
    expect(sizes).toEqual([1000, 201, 1, 1]);
  });

  test('a cursor skips nothing while many writes race', async () => {
    const markers = Array.from({ length: 60 }, (_, index) => sampleMarker({ name: `M${index}` }));
    const writes = Promise.all(markers.map((marker) => put('marker', marker)));
    const seen = [];
    for (let cursor = ''; seen.length < markers.length;) {
      const page = await changes(cursor, '&wait=12');
      expect(page.changes).not.toEqual([]);
      seen.push(...namesIn(page));
      cursor = page.cursor;
    }
    await writes;
    expect(seen.sort()).toEqual(markers.map(({ name }) => name).sort());
  });

  test('a held request outlasts the device’s own write and ends at another’s', async () => {
    const device = randomUUID();
    const held = changes('', `&wait=12&device=${device}`);
    const own = await put('marker', sampleMarker({ name: 'Own' }), `?device=${device}`);
    expect(own.body).toEqual({ version: 1 });
    await put('marker', sampleMarker({ name: 'Other' }));
    expect(namesIn(await held)).toEqual(['Other']);
    expect(await changes((await held).cursor, '&wait=0.05')).toMatchObject({ changes: [] });
  });

  test('one bad record of a batch leaves the others stored', async () => {
    const records = [
      sampleMarker({ name: 'A' }),
      sampleMarker({ lat: 99 }),
      sampleMarker({ name: 'C' }),
    ];
    const { body } = await call('POST', '/changes', {
      changes: records.map((record) => ({ kind: 'marker', record })),
    });
    expect(body.results).toMatchObject([
      { version: 1 },
      { error: { code: 'invalid_input' } },
      { version: 2 },
    ]);
    expect(namesIn(await changes())).toEqual(['A', 'C']);
  });

  test('a deletion is soft, loses its content after 30 days, and still beats an old copy', async () => {
    const marker = sampleMarker({ name: 'Secret spring', updatedAt: inMs(-1000) });
    await put('marker', { ...marker, updatedAt: inMs(0), deletedAt: inMs(0) });
    await server.advanceClock(29 * DAY_MS);
    expect((await changes()).changes[0].record.deletedAt).toBeTruthy();

    await server.advanceClock(2 * DAY_MS);
    expect(await changes()).toMatchObject({
      changes: [],
      purged: [{ kind: 'marker', id: marker.id }],
    });
    const left = await sql`select from records where body like '%Secret%'`.execute(
      server.context.db,
    );
    expect(left.rows).toEqual([]);
    expect((await put('marker', marker)).body.record.deletedAt).toBeTruthy();
    expect((await changes()).changes).toEqual([]);
  });

  test('a full account refuses more, and still renames and deletes', async () => {
    const route = sampleRoute();
    await put('route', route);
    await server.context.db
      .updateTable('feeds')
      .set({ record_bytes: ACCOUNT_MAX_RECORD_BYTES })
      .where('user_id', '=', account.user.id)
      .execute();
    expect(await put('marker', sampleMarker())).toMatchObject({
      status: 413,
      body: { error: { code: 'account_full' } },
    });
    const deleted = { ...route, name: 'A longer name', updatedAt: inMs(10), deletedAt: inMs(10) };
    expect((await put('route', deleted)).body.record).toMatchObject(deleted);
  });

  test('takes the route of the densest 10 MB GPX file', async () => {
    const pointCount = Math.floor((10 * 1024 * 1024) / '<rtept lat="1" lon="1"/>'.length);
    const route = sampleRoute({ points: Array(pointCount).fill({ lat: 1, lon: 1 }) });
    expect(JSON.stringify(route).length).toBeLessThan(RECORD_MAX_BYTES);
    expect((await put('route', route, `?device=${randomUUID()}`)).status).toBe(200);
  });

  test('deleting the account deletes its records', async () => {
    await put('marker', sampleMarker());
    await call('DELETE', '/me');
    const { db } = server.context;
    expect(
      await db.selectFrom('records').select('id').where('user_id', '=', account.user.id).execute(),
    ).toEqual([]);
  });

  describe('files', () => {
    const bytes = Buffer.from('\ufeff<gpx>é</gpx>', 'utf16le');
    const send = (path: string, init: RequestInit = {}, token = account.token) =>
      fetch(server.url + path, {
        ...init,
        headers: { authorization: `Bearer ${token}`, ...init.headers },
      });
    const upload = (query: Record<string, string>, body = bytes, type = 'application/gpx+xml') =>
      send(`/files?${new URLSearchParams(query)}`, {
        method: 'POST',
        body,
        headers: { 'content-type': type },
      });

    test('come back byte for byte, as a download, to their owner only', async () => {
      const file = await (await upload({ name: 'Col "d’Izoard"\r\nx: y\0.gpx' })).json();
      const reply = await send(`/files/${file.id}`);
      expect(Buffer.from(await reply.arrayBuffer())).toEqual(bytes);
      expect(reply.headers.get('content-disposition')).toMatch(/^attachment;.*Izoard/);
      expect(reply.headers.has('x')).toBe(false);

      const other = await server.createAccount();
      await send(`/files/${file.id}`, { method: 'DELETE' }, other.token);
      expect((await send(`/files/${file.id}`, {}, other.token)).status).toBe(404);
      expect((await send(`/files/${file.id}`, {}, 'unknown')).status).toBe(401);
      expect((await send(`/files/${file.id}`)).status).toBe(200);
    });

    test('are stored once however often they are sent, until deleted', async () => {
      const id = randomUUID();
      await Promise.all([upload({ id }), upload({ id })]);
      expect((await call('GET', '/files')).body.files).toMatchObject([{ id, size: bytes.length }]);
      await call('DELETE', `/files/${id}`);
      expect((await call('GET', '/files')).body.files).toEqual([]);
    });

    const postBody = (body) => send('/files', { method: 'POST', body });
    const formOf = (...contents) => {
      const form = new FormData();
      form.append('note', 'Not a file');
      for (const content of contents) form.append('file', new Blob([content]), 'Crête.gpx');
      return form;
    };

    test.each([
      ['no type', () => postBody(bytes), 'track.gpx'],
      ['curl’s type', () => upload({}, bytes, 'application/x-www-form-urlencoded'), 'track.gpx'],
      ['the type of JSON', () => upload({ name: 'a.gpx' }, bytes, 'application/json'), 'a.gpx'],
      ['a multipart form', () => postBody(formOf(bytes)), 'Crête.gpx'],
    ])('are taken with %s', async (_how, post, name) => {
      const file = await (await post()).json();
      expect(file).toMatchObject({ name, size: bytes.length });
      expect(Buffer.from(await (await send(`/files/${file.id}`)).arrayBuffer())).toEqual(bytes);
    });

    test.each([
      ['This file is empty', () => postBody(undefined)],
      ['a web page', () => upload({}, Buffer.from('<html></html>'))],
      ['a JSON', () => postBody(JSON.stringify({ content: '<gpx/>' }))],
      ['a KML file', () => postBody(formOf('<kml></kml>'))],
      ['Send one GPX file', () => postBody(formOf(bytes, bytes))],
      ['The form cannot be read', () => upload({}, bytes, 'multipart/form-data; boundary=x')],
    ])('are refused with “%s”', async (cause, post) => {
      const reply = await post();
      expect([reply.status, (await reply.json()).error.message]).toEqual([
        400,
        expect.stringContaining(cause),
      ]);
      expect((await call('GET', '/files')).body.files).toEqual([]);
    });

    test('may be larger than an import, as a long recording’s export is', async () => {
      const large = Buffer.from(`<gpx>${' '.repeat(GPX_MAX_BYTES)}</gpx>`);
      expect((await upload({}, large)).status).toBe(201);
    });
  });
});
