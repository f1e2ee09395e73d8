import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { seededRandom } from '@/e2e/support/random';
import { hgtBytes } from '@/e2e/support/tinyRegion';
import { fillVoids } from './fillVoids';
import { listCells, VOID } from './hgt';
import { importTerrain } from './importTerrain';
import { Terrain } from './Terrain';

const scratch = mkdtempSync(join(tmpdir(), 'terrain-'));
afterAll(() => rmSync(scratch, { recursive: true }));
const WORLD = { s: -90, w: -180, n: 90, e: 180 };

async function terrainOf(files: Record<string, Uint8Array>) {
  const source = mkdtempSync(join(scratch, 'dem-'));
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(source, name), bytes);
  mkdirSync(`${source}-imported`);
  await importTerrain(listCells(source), WORLD, `${source}-imported`, () => {});
  return new Terrain([`${source}-imported`]);
}

describe('Terrain', () => {
  test.each([1201, 3601])(
    'interpolates a slope of %i samples a side, south and west of zero',
    async (size) => {
      const slope = (lat, lon) => 7200 * (lat + 34) - 3600 * (lon + 71);
      const terrain = await terrainOf({ 'S34W071.hgt': hgtBytes(-34, -71, slope, size) });
      const random = seededRandom(size);
      for (let count = 0; count < 500; count++) {
        const [lat, lon] = [-34 + random(), -71 + random()];
        expect(terrain.heightAt(lat, lon)).toBeCloseTo(slope(lat, lon), 5);
      }
      for (const lat of [-34, -33.5, -33]) {
        for (const lon of [-71, -70.5, -70])
          expect(terrain.heightAt(lat, lon)).toBeCloseTo(slope(lat, lon), 5);
      }
      expect(terrain.heightAt(-32.999999, -70.5)).toBeNull();
      expect(terrain.heightAt(-33.5, -71.000001)).toBeNull();
    },
  );

  test('reads zipped files, and both names of the 180th meridian', async () => {
    const zipped = zipSync({ 'S17E179.hgt': hgtBytes(-17, 179, () => 0) });
    const terrain = await terrainOf({ 's17e179.SRTMGL3.hgt.zip': zipped });
    expect([179.5, 180, -180, -179.99].map((lon) => terrain.heightAt(-16.5, lon))).toEqual([
      0,
      0,
      0,
      null,
    ]);
  });

  test('fills a small void, and leaves the middle of a vast one unknown', async () => {
    const isVoid = (lat, lon) =>
      Math.hypot(lat - 0.2, lon - 0.2) < 0.005 || Math.hypot(lat - 0.7, lon - 0.7) < 0.1;
    const terrain = await terrainOf({
      'N00E000.hgt': hgtBytes(0, 0, (lat, lon) => (isVoid(lat, lon) ? VOID : 6000 * lat)),
    });
    expect(terrain.heightAt(0.202, 0.201)).toBeCloseTo(1212, 0);
    expect(terrain.heightAt(0.7, 0.7)).toBeNull();
  });

  test('names the file that is not terrain', async () => {
    await expect(terrainOf({ 'N01E001.hgt': Buffer.alloc(100) })).rejects.toThrow(
      'N01E001.hgt is not a 1 or 3',
    );
    await expect(terrainOf({ 'N01E001.hgt.zip': Buffer.alloc(100) })).rejects.toThrow(
      'cannot be unzipped',
    );
  });
});

test('filled heights stay within the measured ones, also on the edges, and change none of them', () => {
  const random = seededRandom(5);
  const measured = Int16Array.from({ length: 1201 ** 2 }, () =>
    random() < 0.2 ? VOID : 1000 + random.int(500),
  );
  const filled = measured.slice();
  fillVoids(filled, 1201);
  const isWrong = (height, index) =>
    measured[index] === VOID ? height < 1000 || height >= 1500 : height !== measured[index];
  expect(filled.findIndex(isWrong)).toBe(-1);
});
