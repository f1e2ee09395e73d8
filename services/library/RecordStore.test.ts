import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { openTestDatabase } from '@/e2e/support/nodeSqlite';
import {
  draftOf,
  sampleMarker,
  samplePolygon,
  sampleRoute,
  sampleTrack,
} from '@/e2e/support/sampleRecords';
import { loadDraft, storeDraft } from '@/services/planning/RouteDrafts';
import { RecordStore } from './RecordStore';

const WORLD = { s: -90, w: -180, n: 90, e: 180 };
let opened: ReturnType<typeof openTestDatabase>;
let store: RecordStore;
let nowMs: number;

beforeEach(() => {
  opened = openTestDatabase();
  nowMs = Date.UTC(2026, 0, 1);
  store = new RecordStore(opened.database, () => nowMs);
});

const markerNames = async (from = store) =>
  (await from.listSummaries('marker')).map(({ name }) => name);

test('a long track comes back point for point, and its summary holds no points', async () => {
  const { record } = draftOf('track', sampleTrack({ segmentStarts: [5000] }, 9000));
  await store.save([{ kind: 'track', record }]);
  expect(await store.load('track', record.id)).toMatchObject({
    samples: record.samples,
    segmentStarts: [5000],
    updatedAt: '2026-01-01T00:00:00.000Z',
  });
  const [summary] = await store.listSummaries('track');
  expect(summary).not.toHaveProperty('samples');
  expect(summary.bounds.s).toBeCloseTo(42.55, 2);
});

test('figures are measured, whatever the record claims', async () => {
  await store.save([
    draftOf(
      'route',
      sampleRoute({ distanceM: 5, ascentM: 9999, segmentStarts: [60, 0, 20, 20, 999] }),
    ),
    draftOf('polygon', samplePolygon({ areaM2: 1 })),
  ]);
  const [route] = await store.listSummaries('route');
  expect(route.distanceM).toBeCloseTo(980, 0);
  expect(route.ascentM).toBe(98);
  expect((await store.load('route', route.id)).segmentStarts).toEqual([20, 60]);
  expect((await store.listSummaries('polygon'))[0].areaM2).toBeCloseTo(10_000, 0);
});

test('text loses only what cannot be stored', async () => {
  await store.save([draftOf('marker', sampleMarker({ name: "a\0'); DROP 🏔\ud83d" }))]);
  expect(await markerNames()).toEqual(["a'); DROP 🏔"]);
});

test('a save is all or nothing, the caller’s own statements included', async () => {
  const good = draftOf('marker', sampleMarker());
  await expect(store.save([good, draftOf('marker', sampleMarker({ name: ' ' }))])).rejects.toThrow(
    'Enter a name.',
  );
  await expect(store.save([good], (sql) => sql.exec('NOT SQL'))).rejects.toThrow();
  expect(await markerNames()).toEqual([]);
});

test('a record is renamed, deleted and restored with its points', async () => {
  const route = sampleRoute();
  await store.save([draftOf('route', route)]);
  const mark = await store.changeMark('route', route.id);
  await store.amend('route', route.id, { name: 'Crest', isDeleted: false });
  expect(await store.changeMark('route', route.id)).not.toBe(mark);
  await store.amend('route', route.id, { isDeleted: true });
  expect([await store.load('route', route.id), await store.listOutlines(WORLD, 9)]).toEqual([
    null,
    [],
  ]);
  await store.amend('route', route.id, { isDeleted: false });
  expect(await store.load('route', route.id)).toMatchObject({
    name: 'Crest',
    points: route.points,
  });
});

test('tracks that no screen could show are kept out of the lists', async () => {
  await store.save([
    draftOf('track', sampleTrack({ samples: [] })),
    draftOf('track', sampleTrack({ state: 'discarded' })),
  ]);
  expect(await store.listSummaries('track')).toEqual([]);
});

test('outlines are small, in view only, and found across 180°', async () => {
  const fiji = [
    { lat: -17, lon: 179.9 },
    { lat: -17.1, lon: -179.9 },
  ];
  await store.save([
    draftOf('route', sampleRoute({ name: 'Fiji', points: fiji })),
    draftOf('track', sampleTrack({ name: 'Andorra' }, 20_000)),
  ]);
  const namesIn = async (view) => (await store.listOutlines(view, 9)).map(({ name }) => name);
  expect(await namesIn({ s: -18, w: -179.95, n: -16, e: -179 })).toEqual(['Fiji']);
  expect(await namesIn({ s: -18, w: 0, n: -16, e: 10 })).toEqual([]);
  const [{ line }] = await store.listOutlines({ s: 42, w: 1, n: 43, e: 2 }, 9);
  expect(line.points.length).toBeLessThan(1000);
});

test('the guest’s records go to the first account, and no other account sees them', async () => {
  const [ann, bob] = [randomUUID(), randomUUID()];
  const marker = sampleMarker({ name: 'Ann’s' });
  await store.save([draftOf('marker', marker)]);
  await store.openFor(ann);
  const inEditor = await store.load('marker', marker.id);
  await store.openFor(null);
  await store.save([draftOf('marker', { ...inEditor, name: 'Ann’s, saved late' })]);
  expect(await markerNames()).toEqual([]);
  await store.openFor(bob);
  expect([await markerNames(), await store.load('marker', marker.id)]).toEqual([[], null]);

  await store.openFor(ann);
  const inBackgroundTask = new RecordStore(opened.database, () => nowMs);
  expect(await markerNames(inBackgroundTask)).toEqual(['Ann’s, saved late']);
  await store.erase(ann);
  expect(await markerNames()).toEqual([]);
});

test('an account that cannot be opened for writing still hides the one before', async () => {
  await store.openFor(randomUUID());
  await store.save([draftOf('marker', sampleMarker())]);
  opened.connection.pragma('query_only = ON');
  await expect(store.openFor(randomUUID())).rejects.toThrow();
  expect(await markerNames()).toEqual([]);
});

test('a route’s draft goes with the library: from the guest to one account, and to no other', async () => {
  const [ann, bob] = [randomUUID(), randomUUID()];
  const draft: any = { plan: { start: { lat: 42, lon: 1 } } };
  const draftFor = (userId) => store.openFor(userId).then(() => loadDraft(opened.database));
  await storeDraft(opened.database, draft);
  expect(await draftFor(ann)).toEqual(draft);
  expect([await draftFor(null), await draftFor(bob)]).toEqual([null, null]);
  await storeDraft(opened.database, null);
  expect(await draftFor(ann)).toEqual(draft);
  await store.erase(ann);
  expect(await draftFor(ann)).toBeNull();
});

test('what a guest made after a sign-out that could not be written joins the account', async () => {
  const ann = randomUUID();
  await store.openFor(ann);
  opened.connection.pragma('query_only = ON');
  await expect(store.openFor(null)).rejects.toThrow();
  opened.connection.pragma('query_only = OFF');
  await store.save([draftOf('marker', sampleMarker())]);
  await store.openFor(ann);
  expect(await markerNames()).toEqual(['Spring']);
});
