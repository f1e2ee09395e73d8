import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { type StandIn, startStandIn } from '@/e2e/support/standIn';
import { DAY_MS } from '@/e2e/support/tileDevice';
import {
  BASE_TILE_RGB,
  plainPng,
  startTileServer,
  type TileServer,
} from '@/e2e/support/tileServer';
import { readSettings } from '@/server/settings';
import { configuredLayers, frenchAddonStatus, tileHosts, withOutdoorCoverage } from './catalogue';
import { ignTileUrl } from './IgnProxy';
import { drawSampleTile } from './sampleTile';

describe('LAYERS_FILE', () => {
  const folder = mkdtempSync(join(tmpdir(), 'layers-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  function settingsWith(content: unknown) {
    writeFileSync(
      join(folder, 'layers.json'),
      typeof content === 'string' ? content : JSON.stringify(content),
    );
    return readSettings({ LAYERS_FILE: join(folder, 'layers.json') });
  }
  const own = {
    id: 'club',
    title: 'Club map',
    region: 'Alps',
    urlTemplate: 'https://maps.example:8443/{z}/{x}/{y}.png',
    minZoom: 5,
    maxZoom: 15,
    attribution: '© The club',
  };

  test('changes only the fields that it names, and adds layers', () => {
    const settings = settingsWith([{ id: 'swisstopo', offlineAllowed: true }, own]);
    const layers = configuredLayers(settings);
    expect(layers.find(({ id }) => id === 'swisstopo')).toMatchObject({
      offlineAllowed: true,
      maxZoom: 18,
      noTileStatuses: [204, 400, 404],
    });
    expect(layers.at(-1)).toMatchObject({ ...own, offlineAllowed: false, requires: 'none' });
    expect(tileHosts(settings)).toEqual(
      expect.arrayContaining(['https://maps.example:8443', 'https://data.geopf.fr']),
    );
  });

  test.each([
    ['{', 'JSON'],
    [{ osm: {} }, 'must be a list'],
    [[{ id: 'osm', offlineAlowed: true }], 'offlineAlowed'],
    [[{ id: 'osm', minZoom: 20 }], 'minZoom is above maxZoom'],
    [[{ id: 'new' }], 'layer "new": title'],
    [[{ ...own, id: '../up' }], 'id must be'],
    [[{ ...own, urlTemplate: 'https://maps.example/tile.png' }], 'must contain {z}'],
    [[{ ...own, urlTemplate: '//maps.example/{z}/{x}/{y}' }], 'must be an http(s) URL'],
    [[{ ...own, urlTemplate: 'https://{s}.maps.example/{z}/{x}/{y}' }], 'must be an http(s) URL'],
  ])('%j is refused by name', (content, message) => {
    expect(() => configuredLayers(settingsWith(content))).toThrow(message);
  });

  test('our own layer is listed only with a region, and covers just that', () => {
    const layers = configuredLayers(readSettings({}));
    const coverage = [{ s: 42, w: 1, n: 43, e: 2 }];
    expect(withOutdoorCoverage(layers, [])[0].id).toBe('osm');
    expect(withOutdoorCoverage(layers, coverage)[0]).toMatchObject({
      id: 'outdoor',
      coverage,
      offlineAllowed: true,
    });
  });
});

test('the add-on is sold with a key, or as samples under local billing, and not otherwise', () => {
  const statuses = [{ IGN_API_KEY: 'key' }, { LOCAL_BILLING: '1' }, {}].map((env) =>
    frenchAddonStatus(readSettings(env)),
  );
  expect(statuses).toEqual(['licensed', 'samples', 'unavailable']);
});

test('the request to the agency is the one that it documents', () => {
  expect(
    ignTileUrl(undefined, 'a&b', 'GEOGRAPHICALGRIDSYSTEMS.MAPS', { z: 12, x: 2130, y: 1445 }),
  ).toBe(
    'https://data.geopf.fr/private/wmts?SERVICE=WMTS&VERSION=1.0.0&REQUEST=GetTile&LAYER=GEOGRAPHICALGRIDSYSTEMS.MAPS&STYLE=normal&FORMAT=image/jpeg&TILEMATRIXSET=PM&TILEMATRIX=12&TILEROW=1445&TILECOL=2130&apikey=a%26b',
  );
});

const getTile = (server: StandIn, path: string, token?: string) =>
  fetch(`${server.url}/tiles/${path}`, {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

describe('with a key', () => {
  const KEY = 'key-that-must-stay-here';
  let agency: TileServer;
  let server: StandIn;
  let token: string;
  beforeAll(async () => {
    agency = await startTileServer();
    server = await startStandIn({ ...agency.env, IGN_API_KEY: KEY, LOG_LEVEL: 'info' });
    ({ token } = await server.createAccount({ products: ['premium', 'frenchAddon'] }));
  });
  afterAll(() => Promise.all([server.stop(), agency.close()]));
  beforeEach(() => {
    agency.intercept(null);
    agency.requests.length = 0;
  });

  test.each([
    ['ign-maps', 'GEOGRAPHICALGRIDSYSTEMS.MAPS'],
    ['ign-scan25', 'GEOGRAPHICALGRIDSYSTEMS.MAPS.SCAN25TOUR'],
    ['ign-oaci', 'GEOGRAPHICALGRIDSYSTEMS.MAPS.SCAN-OACI'],
  ])('%s is fetched once, with the key and without the user’s token', async (id, layerId) => {
    const replies = await Promise.all(
      [1, 2, 3].map(() => getTile(server, `${id}/10/530/364`, token)),
    );
    const cached = await getTile(server, `${id}/10/530/364`, token);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(Buffer.from(await cached.arrayBuffer())).toEqual(plainPng(BASE_TILE_RGB));
    expect(cached.headers.get('cache-control')).toMatch(/^private, max-age=/);
    expect(agency.requests).toMatchObject([{ layerId, z: 10, x: 530, y: 364 }]);
    expect(agency.requests[0].url.searchParams.get('apikey')).toBe(KEY);
    expect(agency.requests[0].headers.authorization).toBeUndefined();
  });

  test.each([
    [404, 404],
    [200, 502],
    [401, 502],
    [403, 502],
    [500, 502],
    [429, 429],
  ])(
    'the agency’s %i, which quotes the key, becomes our %i, which does not',
    async (theirs, ours) => {
      agency.intercept(({ url }, response) =>
        Boolean(
          response
            .writeHead(theirs, { 'x-request': url.href, 'retry-after': '5' })
            .end(`<p>${url}</p>`),
        ),
      );
      const reply = await getTile(server, `ign-maps/12/${theirs}/1`, token);
      expect(reply.status).toBe(ours);
      const catalogue = await server.call('GET', '/layers');
      expect(
        JSON.stringify([await reply.text(), [...reply.headers], server.logs, catalogue]),
      ).not.toContain(KEY);
      agency.intercept(null);
      expect((await getTile(server, `ign-maps/12/${theirs}/1`, token)).status).toBe(
        theirs === 404 ? 404 : 200,
      );
    },
  );

  test.each([
    ['ign-oaci/12/1/1', 404],
    ['ign-maps/3/8/0', 400],
    ['ign-maps/3/-1/0', 400],
    ['ign-maps/3/1/1&x=2', 400],
  ])('%s is a %i that never reaches the agency', async (path, status) => {
    expect((await getTile(server, path, token)).status).toBe(status);
    expect(agency.requests).toEqual([]);
  });

  test('plan and add-on are checked on every request, also for a cached tile', async () => {
    const statusFor = async (holder?: string) =>
      (await getTile(server, 'ign-scan25/14/1/1', holder)).status;
    const free = await server.createAccount();
    const premium = await server.createAccount({ products: ['premium'] });
    expect(await statusFor(token)).toBe(200);
    expect([
      await statusFor(),
      await statusFor(free.token),
      await statusFor(premium.token),
    ]).toEqual([401, 403, 403]);
    await server.advanceClock(400 * DAY_MS);
    expect(await statusFor(token)).toBe(403);
    expect(agency.requests).toHaveLength(1);
  });
});

test.each([
  ['1', 'samples'],
  ['0', 'unavailable'],
])('with no key and LOCAL_BILLING=%s, the add-on is "%s"', async (LOCAL_BILLING, frenchAddon) => {
  const server = await startStandIn({ LOCAL_BILLING, LOG_LEVEL: 'silent' });
  try {
    const { token } = await server.createAccount({ products: ['premium', 'frenchAddon'] });
    expect((await server.call('GET', '/layers')).body.frenchAddon).toBe(frenchAddon);
    expect((await getTile(server, 'ign-scan25/14/1/1')).status).toBe(401);
    const reply = await getTile(server, 'ign-scan25/14/1/1', token);
    if (frenchAddon === 'samples')
      expect(Buffer.from(await reply.arrayBuffer())).toEqual(drawSampleTile());
    else
      expect([reply.status, (await reply.json()).error.code]).toEqual([503, 'addon_unavailable']);
  } finally {
    await server.stop();
  }
});
