import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { seededRandom } from '@/e2e/support/random';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { writeTinyRegion } from '@/e2e/support/tinyRegion';
import { CoordinateFile } from './CoordinateFile';
import { assemblePolygons } from './multipolygon';
import { readOsm } from './readOsm';

const scratch = mkdtempSync(join(tmpdir(), 'osm-'));
afterAll(() => rmSync(scratch, { recursive: true }));

async function featuresOf(file: string) {
  const features = [];
  for await (const feature of readOsm(file, scratch)) features.push(feature);
  return features;
}

const square = (low: number, high: number) => [
  [low, low],
  [high, low],
  [high, high],
  [low, high],
  [low, low],
];
const asLatLon = (positions) => positions.map(([lon, lat]) => ({ lat, lon }));

describe('readOsm', () => {
  const { pbfFile } = writeTinyRegion(scratch, { s: -9, w: -9, n: 9, e: 9 }, (osm) => {
    osm.addNode({ lat: -1.2345678, lon: 2.5 }, { name: 'Font Çà' });
    osm.addWay(
      asLatLon([
        [7, 7],
        [8, 7.5],
      ]),
      { highway: 'path' },
    );
    osm.addMultipolygon([square(0, 4), square(1, 2)].map(asLatLon), { natural: 'water' });
  });

  test('gives tagged nodes, ways with their positions, and assembled areas', async () => {
    expect(await featuresOf(pbfFile)).toMatchObject([
      { type: 'node', position: [2.5, -1.2345678], tags: { name: 'Font Çà' } },
      {
        type: 'way',
        positions: [
          [7, 7],
          [8, 7.5],
        ],
        isClosed: false,
      },
      { type: 'area', polygons: [[square(0, 4), square(1, 2)]] },
    ]);
    expect(readdirSync(scratch).filter((name) => name.endsWith('.scratch'))).toEqual([]);
  });

  const whole = readFileSync(pbfFile);
  test.each([
    ['nothing', Buffer.alloc(0), 'not an OpenStreetMap'],
    ['XML', Buffer.from('<?xml version="1.0"?><osm/>'), 'not an OpenStreetMap'],
    ['a broken download', whole.subarray(0, -5), 'cut short'],
    ['two extracts end to end', Buffer.concat([whole, whole]), 'not sorted'],
  ])('refuses %s', async (_, bytes, reason) => {
    writeFileSync(join(scratch, 'bad.pbf'), bytes);
    await expect(featuresOf(join(scratch, 'bad.pbf'))).rejects.toThrow(reason);
  });

  test.skipIf(!hasRealData)('finds the ways that Andorra is known to have', async () => {
    const features = await featuresOf(realDataPath('andorra/andorra.osm.pbf'));
    const highways = features.filter(({ type, tags }) => type === 'way' && tags.highway);
    expect(highways).toHaveLength(7763);
    expect(highways.filter(({ tags }) => tags.highway === 'path')).toHaveLength(1738);
  });
});

describe('assemblePolygons', () => {
  test('joins pieces in any order and direction, and nests an island in a hole', () => {
    const [a, b, c, d] = square(0, 10);
    const polygons = assemblePolygons([square(4, 5), [a, b], square(2, 8), [a, d, c], [b, c]]);
    expect(polygons).toEqual([[square(0, 10), square(2, 8)], [square(4, 5)]]);
  });

  test('leaves out a ring that the edge of the extract has cut', () => {
    expect(assemblePolygons([square(0, 10).slice(1), square(20, 21)])).toEqual([[square(20, 21)]]);
  });
});

test('CoordinateFile returns what was added, across many pages, and nothing else', () => {
  const random = seededRandom(1);
  const file = new CoordinateFile(join(scratch, 'coordinates'));
  const added = new Map<number, number[]>();
  for (let id = 2 ** 33; added.size < 3000; id += 2 + random.int(9)) {
    added.set(
      id,
      Array.from({ length: 2 + random.int(6) }, () => random.int(36e8) - 18e8),
    );
    file.add(id, added.get(id));
  }
  for (const [id, units] of added)
    expect([[...file.get(id)], file.get(id - 1)]).toEqual([units, null]);
  file.discard();
});
