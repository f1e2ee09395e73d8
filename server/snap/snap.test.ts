import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { ACTIVITIES } from '@/config/choices';
import { measureLine } from '@/core/geo/line';
import { destination, haversineM } from '@/core/geo/sphere';
import { hasRealData } from '@/e2e/support/realData';
import { installRegion } from '@/e2e/support/regionData';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { writeTinyRegion } from '@/e2e/support/tinyRegion';
import { importRegion } from '@/server/regions/importRegion';
import { snapReplySchema } from '@/types/geoApi';
import { whyValhallaIsMissing } from './valhalla';

vi.mock('./valhalla', { spy: true });

const scratch = mkdtempSync(join(tmpdir(), 'snap-'));
const dataDir = join(scratch, 'data');
const ORIGIN = { lat: 46.5, lon: 10.5 };
const at = (eastM: number, northM: number) =>
  destination(destination(ORIGIN, 90, eastM), 0, northM);
let server: StandIn;

const snap = (from, to, activity = 'hike') =>
  server.call('POST', '/snap', { body: { activity, from, to } });
const refusalOf = ({ status, body }) => [status, body.error?.code, body.error?.message];

beforeAll(async () => {
  if (hasRealData) installRegion('andorra', dataDir);
  // Level ground at 1,000 m, with a 300 m hill over the tunnel.
  const heightAt = (lat, lon) => 1000 + Math.max(0, 300 - haversineM({ lat, lon }, at(-1500, 0)));
  const draw = (osm) => {
    osm.addWay([at(0, 0), at(1000, 0), at(1000, 1000)], { highway: 'track' });
    osm.addWay([at(1000, 1000), at(1000, 2000)], { highway: 'path', sac_scale: 'mountain_hiking' });
    osm.addWay([at(1000, 2000), at(1000, 3000)], {
      highway: 'path',
      sac_scale: 'demanding_alpine_hiking',
    });
    osm.addWay([at(0, 0), at(0, -1000)], { highway: 'footway', bicycle: 'no' });
    osm.addWay([at(0, 0), at(-1000, 0)], { highway: 'track' });
    osm.addWay([at(-1000, 0), at(-2000, 0)], { highway: 'track', tunnel: 'yes' });
    osm.addWay([at(-2000, 0), at(-3000, 0)], { highway: 'track' });
    osm.addWay([at(3000, 0), at(3000, 500)], { highway: 'path' });
  };
  await importRegion({
    dataDir,
    ...writeTinyRegion(scratch, { s: 46.48, w: 10.45, n: 46.54, e: 10.55 }, draw, heightAt),
  });
  server = await startStandIn({ DATA_DIR: dataDir });
});
afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true });
});

test('without Valhalla, snapping says why and the rest runs', async () => {
  const draw = (osm) =>
    osm.addWay(
      [
        { lat: 5, lon: 5 },
        { lat: 5.01, lon: 5.01 },
      ],
      { highway: 'path' },
    );
  const sources = writeTinyRegion(scratch, { s: 5, w: 5, n: 5.01, e: 5.01 }, draw, () => 42);
  vi.mocked(whyValhallaIsMissing).mockReturnValueOnce('No build.').mockReturnValueOnce('No build.');
  expect(await importRegion({ dataDir, name: 'bare', ...sources })).toMatchObject({
    hasTrails: false,
  });
  expect(refusalOf(await snap(at(0, 0), at(9, 9)))).toEqual([
    501,
    'snap_unavailable',
    'This server cannot follow trails. No build.',
  ]);
  expect((await server.call('GET', '/elevation?lat=5&lon=5')).body).toEqual({ ele: 42 });
});

describe.skipIf(whyValhallaIsMissing())('POST /snap', () => {
  test.each(ACTIVITIES)(
    '%s goes round the corner, from trail to trail, with heights',
    async (activity) => {
      const { points, distanceM, grade } = snapReplySchema.parse(
        (await snap(at(200, 40), at(1050, 500), activity)).body,
      );
      expect(distanceM).toBeCloseTo(1300, -1);
      expect(haversineM(points[0], at(200, 0))).toBeLessThan(2);
      expect(new Set(points.map(({ ele }) => ele))).toEqual(new Set([1000]));
      expect(grade).toBeUndefined();
    },
  );

  test('names the hardest grade on the leg, and no harder one beyond it', async () => {
    expect((await snap(at(0, 0), at(1000, 1900))).body.grade).toBe('mountain_hiking');
    expect((await snap(at(1000, 2900), at(0, 0))).body.grade).toBe('demanding_alpine_hiking');
    expect((await snap(at(1000, 2200), at(1000, 2300))).body.grade).toBe('demanding_alpine_hiking');
  });

  test('a tunnel does not climb the hill above it', async () => {
    const { points, distanceM } = (await snap(at(-500, 0), at(-2500, 0), 'bike')).body;
    expect(distanceM).toBeCloseTo(2000, -1);
    expect(measureLine({ points, segmentStarts: [] }).ascentM).toBe(0);
  });

  test('reaches 300 m from a trail and no further, and says which end is off it', async () => {
    expect((await snap(at(0, 0), at(1290, 500))).status).toBe(200);
    expect(refusalOf(await snap(at(0, 0), at(1310, 500)))).toEqual([
      422,
      'off_trail',
      'The end is too far from any trail.',
    ]);
    expect(refusalOf(await snap(at(1310, 500), at(0, 0)))[2]).toMatch(/^The start is/);
    expect(refusalOf(await snap(at(0, 0), at(0, -900), 'bike'))[2]).toMatch(
      /any trail open to bikes/,
    );
  });

  test('refuses trails that do not meet, unknown areas, overlong legs and bad input', async () => {
    expect(refusalOf(await snap(at(0, 0), at(3000, 200)))).toEqual([
      422,
      'not_connected',
      'No trail connects these points.',
    ]);
    expect(refusalOf(await snap({ lat: 1, lon: 1 }, { lat: 1, lon: 1.01 }))[1]).toBe('no_region');
    expect(refusalOf(await snap(at(0, 0), at(101_000, 0)))[1]).toBe('leg_too_long');
    expect((await snap(at(0, 0), at(9, 9), 'swim')).status).toBe(400);
  });

  test('two taps on one spot make a leg of no length', async () => {
    expect((await snap(at(500, 10), at(500, 10))).body).toMatchObject({ distanceM: 0 });
  });

  test('many legs at once each get their own answer', async () => {
    const lengths = Array.from({ length: 40 }, (_, index) => 100 + index * 20);
    const replies = await Promise.all(lengths.map((eastM) => snap(at(0, 0), at(eastM, 0))));
    expect(replies.map(({ body }) => Math.round(body.distanceM))).toEqual(lengths);
  });

  test.skipIf(!hasRealData)('climbs Comapedrosa by its mountain path', async () => {
    const summit = { lat: 42.591799, lon: 1.443661 };
    const { points, distanceM, grade } = (await snap({ lat: 42.5797, lon: 1.4785 }, summit)).body;
    expect(haversineM(points.at(-1), summit)).toBeLessThan(30);
    expect(distanceM).toBeCloseTo(5300, -2);
    expect(measureLine({ points, segmentStarts: [] }).ascentM).toBeCloseTo(1340, -2);
    expect(grade).toBe('demanding_mountain_hiking');
  });
});
