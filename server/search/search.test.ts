import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { ENGINES } from '@/e2e/support/testDatabase';
import { writeTinyRegion } from '@/e2e/support/tinyRegion';
import { importRegion } from '@/server/regions/importRegion';
import { RegionList } from '@/server/regions/RegionList';
import { updatePlaceIndex } from './placeIndex';
import { searchPlaces } from './searchPlaces';
import { oneTypoFrom, typosTo } from './spelling';

const scratch = mkdtempSync(join(tmpdir(), 'search-'));
const dataDir = join(scratch, 'data');
const ring = (corners) =>
  [...corners, corners[0]].map(([north, east]) => ({ lat: 42 + north / 100, lon: 1 + east / 100 }));

beforeAll(async () => {
  const draw = (osm) => {
    let count = 0;
    const add = (name, tags, lat = 42.05) =>
      osm.addNode({ lat, lon: 1 + ++count / 20_000 }, { name, ...tags });
    add('Pic de Comapedrosa', { natural: 'peak', ele: '2943,4 m' });
    add('Refugi de Comapedrosa', { tourism: 'alpine_hut', ele: 'high' });
    add('Sant Julià de Lòria', { place: 'town' });
    add('Ordino', { place: 'village' });
    add("Coll d'Ordino", { mountain_pass: 'yes' });
    add('Großglockner', { natural: 'peak', ele: '12461 ft', 'name:it': 'Campanaro' });
    add('Эльбрус', { natural: 'volcano' });
    add('Bar Ordino', { amenity: 'bar' });
    add('Fontaneda', { place: 'town' });
    for (let index = 0; index < 1200; index++)
      add('Font Freda', { natural: 'spring' }, 42 + index / 250);
    add('Estany Rodó', { natural: 'water' }, 42.005);
    osm.addWay(
      ring([
        [0.4, 6],
        [0.6, 6],
        [0.6, 6.2],
        [0.4, 6.2],
      ]),
      { name: 'Estany Rodó', natural: 'water' },
    );
    osm.addMultipolygon(
      [
        ring([
          [0, 0],
          [0, 4],
          [4, 4],
          [4, 0],
        ]),
        ring([
          [1, 1],
          [1, 3.5],
          [3, 3.5],
          [3, 1],
        ]),
      ],
      { name: 'Llac Anell', natural: 'water' },
    );
  };
  await importRegion({
    dataDir,
    ...writeTinyRegion(scratch, { s: 42, w: 1, n: 42.1, e: 1.1 }, draw),
  });
});
afterAll(() => rmSync(scratch, { recursive: true }));

describe.each(ENGINES)('GET /search on %s', (engine) => {
  let server: StandIn;
  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    server = await startStandIn({ DATA_DIR: dataDir }, engine);
    // Beside the server's own indexing, as a second instance would.
    await updatePlaceIndex(
      server.context.db,
      new RegionList(dataDir).current(),
      new AbortController().signal,
    );
  });
  afterAll(() => server.stop().finally(vi.useRealTimers));

  const search = async (q: string, near?: string) =>
    (await server.call('GET', `/search?${new URLSearchParams({ q, ...(near && { near }) })}`)).body
      .results;

  test.each([
    ['comapedrosa', 'Pic de Comapedrosa'],
    ['comap', 'Pic de Comapedrosa'],
    ['coma pedrosa', 'Pic de Comapedrosa'],
    ['komapedrosa', 'Pic de Comapedrosa'],
    ['comapadrossa', 'Pic de Comapedrosa'],
    ['comapedrosa refug', 'Refugi de Comapedrosa'],
    ['refuge comapedroza', 'Refugi de Comapedrosa'],
    ['SANT JULIA', 'Sant Julià de Lòria'],
    ['lória', 'Sant Julià de Lòria'],
    ['ordnio', 'Ordino'],
    ['coll d’ordino', "Coll d'Ordino"],
    ['grossglockner', 'Großglockner'],
    ['campanaro', 'Großglockner'],
    ['эльбрс', 'Эльбрус'],
    ['font', 'Fontaneda'],
  ])('"%s" finds %s first', async (query, name) => {
    expect((await search(query))[0].name).toBe(name);
  });

  test('gives kinds and mapped heights, and leaves out what is not a place', async () => {
    expect(await search('comapedrosa')).toMatchObject([
      { kind: 'peak', ele: 2943 },
      { kind: 'hut', ele: null },
    ]);
    expect(await search('glockner großglockner')).toEqual([]);
    expect(await search('großglockner')).toMatchObject([{ ele: 3798 }]);
    expect((await search('ordino')).map(({ kind }) => kind)).toEqual(['village', 'pass']);
  });

  test('finds a lake in its water, and once when it is mapped twice', async () => {
    expect(await search('anell')).toMatchObject([{ kind: 'lake', lat: 42.02, lon: 1.005 }]);
    expect(await search('estany rodo')).toHaveLength(1);
  });

  test.each([42.2, 44, 46.6])(
    'of 1,200 springs of one name, the nearest to %f° comes first',
    async (lat) => {
      const results = await search('font freda', `${lat},${1 + ((lat - 42) * 250 + 10) / 20_000}`);
      expect(results).toHaveLength(20);
      expect(results[0].lat).toBeCloseTo(lat, 3);
    },
  );

  test('indexing twice at once adds each name once', async () => {
    const rows = await server.context.db
      .selectFrom('place_terms')
      .select('name')
      .where('term', '=', 'freda')
      .execute();
    expect(rows).toHaveLength(1200);
  });

  test('any text is only text', async () => {
    for (const query of ['', ' ', '%', '_', '.*', '(', "'; --", '\u0000', '\\'])
      expect(await search(query)).toEqual([]);
    const anyText = fc.string({ unit: 'binary', maxLength: 40 });
    const isAnswered = async (query) =>
      Array.isArray(await searchPlaces(server.context.db, `ordino${query}`, { lat: 90, lon: 180 }));
    await fc.assert(fc.asyncProperty(anyText, isAnswered), { seed: 8, numRuns: 40 });
  });

  test('an empty `near` is none, and a wrong one is named', async () => {
    const searchNear = (near) => server.call('GET', `/search?q=ordino&near=${near}`);
    expect((await searchNear('')).body.results[0].name).toBe('Ordino');
    expect((await searchNear('42')).body.error.message).toBe('near: Give it as LAT,LON.');
    expect((await searchNear('91,0')).status).toBe(400);
  });

  test('the places come back after a server with no regions has emptied the index', async () => {
    await updatePlaceIndex(server.context.db, [], new AbortController().signal);
    vi.advanceTimersByTime(10_000);
    expect((await search('ordino'))[0].name).toBe('Ordino');
  });
});

test('every variant of a word is at most one typo from it', () => {
  expect(oneTypoFrom('pic')).toEqual(
    expect.arrayContaining(['ipc', 'pci', 'pi', 'ic', 'pics', 'epic', 'pac']),
  );
  expect(Math.max(...oneTypoFrom('estany').map((variant) => typosTo('estany', variant)))).toBe(1);
  expect([typosTo('coma', 'comapedrosa'), typosTo('kome', 'comapedrosa')]).toEqual([0, 2]);
});
