import { describe, expect, it } from 'vitest';
import { latAtMercatorY, lonAtMercatorX } from '@/core/geo/mercator';
import { tileAt } from '@/core/tiles/grid';
import { BLOCK_IMAGE_PX as SIDE, GROUND_IMAGE_PX, TILE_IMAGE_PX } from '@/server/outdoor/block';
import { WORLD_M } from '@/server/outdoor/mapFiles';
import { sampleHeights } from './heights';
import { indexLines } from './indexLines';
import { paintRelief } from './relief';

const HOME = { lat: 42.55, lon: 1.55 };
const terrainOf = (heightAt) => ({ heightAt, samplesPerDegree: 1200 });
const hills = terrainOf((lat, lon) => 1500 + 400 * Math.sin(lat * 190) * Math.cos(lon * 150));

function painted(terrain, block) {
  const pixels = Buffer.alloc(SIDE * SIDE * 4);
  const ground = Buffer.alloc(GROUND_IMAGE_PX ** 2 * 4, 255);
  paintRelief(pixels, ground, sampleHeights(terrain, block), block.z);
  return (x, y) => pixels[(y * SIDE + x) * 4 + 2];
}

describe('relief', () => {
  it.each([7, 11, 12, 13, 15, 17])('has no seam between blocks at zoom %i', (z) => {
    const block = tileAt(HOME, z);
    const here = painted(hills, block);
    const next = painted(hills, { z, x: block.x + 3, y: block.y + 3 });
    let worst = 0;
    for (let y = 0; y < TILE_IMAGE_PX; y++) {
      for (let x = 0; x < TILE_IMAGE_PX; x++) {
        worst = Math.max(
          worst,
          Math.abs(next(x, y) - here(x + 3 * TILE_IMAGE_PX, y + 3 * TILE_IMAGE_PX)),
        );
      }
    }
    expect(worst).toBeLessThanOrEqual(2);
  });

  it('draws a contour every 20 m at zoom 15, within a pixel, and every fifth more boldly', () => {
    const block = tileAt(HOME, 15);
    const slope = (lon) => 1000 + (lon - HOME.lon) * 20_000;
    const blueAt = painted(
      terrainOf((_, lon) => slope(lon)),
      block,
    );
    const heightAt = (x) => slope(lonAtMercatorX((block.x + x / TILE_IMAGE_PX) / 2 ** 15));
    const metresPerPixel = heightAt(1) - heightAt(0);
    const ground = Math.max(...Array.from({ length: 20 }, (_, x) => blueAt(x, 100)));
    const inkByLevel = new Map();
    for (let x = 0; x < SIDE; x++) {
      const ink = ground - blueAt(x, 100);
      if (ink < 3) continue;
      const level = Math.round(heightAt(x + 0.5) / 20) * 20;
      expect(Math.abs(heightAt(x + 0.5) - level) / metresPerPixel).toBeLessThan(1.7);
      inkByLevel.set(level, (inkByLevel.get(level) ?? 0) + ink);
    }
    expect(inkByLevel.size).toBeGreaterThanOrEqual(Math.floor((heightAt(SIDE) - heightAt(0)) / 20));
    expect(inkByLevel.get(1100)).toBeGreaterThan(2 * inkByLevel.get(1120));
  });

  it('is lit from the north-west', () => {
    const block = tileAt(HOME, 10);
    const facing = (sign) =>
      painted(
        terrainOf((lat, lon) => sign * 20_000 * (lon - lat)),
        block,
      )(900, 900);
    expect(facing(1)).toBeGreaterThan(facing(-1) + 20);
  });

  it.each([
    ['a plateau at the height of a contour', () => 1000],
    ['the edge of the terrain files', (_, lon) => (lon < HOME.lon + 0.02 ? 1013 : null)],
    ['a void', (lat, lon) => (Math.hypot(lat - 42.54, lon - 1.57) < 0.004 ? null : 1013)],
  ])('leaves no mark at %s', (_, heightAt) => {
    const block = tileAt(HOME, 14);
    const blueAt = painted(terrainOf(heightAt), block);
    const shades = new Set();
    for (let y = 0; y < SIDE; y += 3) for (let x = 0; x < SIDE; x++) shades.add(blueAt(x, y));
    expect(shades.size).toBe(1);
    expect(indexLines(sampleHeights(terrainOf(heightAt), block), block)).toEqual([]);
  });

  it.each([12, 14, 16])('writes each height on the contour of that height at zoom %i', (z) => {
    const block = tileAt(HOME, z);
    const lines = indexLines(sampleHeights(hills, block), block);
    expect(lines.length).toBeGreaterThan(20);
    for (const { geometry, properties } of lines) {
      for (const [east, north] of geometry.coordinates) {
        const heightM = hills.heightAt(
          latAtMercatorY(0.5 - north / WORLD_M),
          lonAtMercatorX(0.5 + east / WORLD_M),
        );
        expect(Math.abs(heightM - Number(properties.name))).toBeLessThan(6);
      }
    }
  });
});
