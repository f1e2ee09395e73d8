import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import tinycolor from 'tinycolor2';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { GROUND_STYLES, OUTDOOR_COLORS } from '@/config/outdoorStyle';
import { mercatorX, mercatorY } from '@/core/geo/mercator';
import { tileAt } from '@/core/tiles/grid';
import { wholeImageType } from '@/core/tiles/images';
import { seededRandom } from '@/e2e/support/random';
import { hasRealData } from '@/e2e/support/realData';
import { installRegion } from '@/e2e/support/regionData';
import { BLOCK_IMAGE_PX as SIDE, TILE_IMAGE_PX } from '@/server/outdoor/block';
import { hasMapnik } from '@/server/outdoor/mapnik';
import { createOutdoorStep } from '@/server/outdoor/outdoorStep';
import { RegionList, regionPart } from '@/server/regions/RegionList';
import { Terrain } from '@/server/regions/terrain/Terrain';
import { BlockPainter } from './BlockPainter';
import { sampleHeights } from './heights';

// The signs in the folder's name must survive the stylesheet's XML.
const scratch = mkdtempSync(join(tmpdir(), `paint & "<draw>'`));
afterAll(() => rmSync(scratch, { recursive: true }));

const BOUNDS = { s: 42.4, w: 1.4, n: 42.6, e: 1.6 };
const square = (lon, lat, half) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([east, north]) => [lon + east * half, lat + north * half]);

async function regionOf(features, bounds = BOUNDS) {
  const region = { folder: mkdtempSync(join(scratch, 'region')), bounds };
  for (const part of ['map', 'terrain']) mkdirSync(regionPart(region, part));
  const step = createOutdoorStep(regionPart(region, 'map'));
  for (const feature of features) step.add(feature);
  await step.finish({ bounds, terrain: new Terrain([]), report() {} });
  return region;
}

async function colorAt(painter, z, lon, lat) {
  const block = tileAt({ lat, lon }, z);
  const { pixels } = await painter.paint(block);
  const within = (unit, tile) => Math.floor((unit * 2 ** z - tile) * TILE_IMAGE_PX);
  const at = (within(mercatorY(lat), block.y) * SIDE + within(mercatorX(lon), block.x)) * 4;
  return [...pixels.subarray(at, at + 4)];
}

/** Flat ground lies in a trace of shadow. */
function expectColor(actual, expected) {
  const { r, g, b } = tinycolor(expected).toRgb();
  [r, g, b, 255].forEach((channel, index) =>
    expect(Math.abs(actual[index] - channel)).toBeLessThan(8),
  );
}

describe.skipIf(!hasMapnik())('a block', () => {
  const forest = {
    type: 'area',
    tags: { natural: 'wood' },
    polygons: [[square(1.5, 42.5, 0.05), square(1.5, 42.5, 0.01)]],
  };

  it.each([9, 13, 17])(
    'shows a clearing in a forest and an island in the sea at zoom %i',
    async (z) => {
      const coast = {
        type: 'way',
        tags: { natural: 'coastline' },
        positions: square(1.5, 42.5, 0.07),
        isClosed: true,
      };
      const painter = new BlockPainter([await regionOf([forest, coast])], scratch);
      expectColor(await colorAt(painter, z, 1.5, 42.5), OUTDOOR_COLORS.paper);
      expectColor(await colorAt(painter, z, 1.53, 42.5), GROUND_STYLES.forest.color);
      expectColor(await colorAt(painter, z, 1.59, 42.5), OUTDOOR_COLORS.water);
    },
  );

  it('is transparent outside the regions, and no darker where two overlap', async () => {
    const regions = [await regionOf([forest]), await regionOf([forest], { ...BOUNDS, e: 1.7 })];
    const painter = new BlockPainter(regions, scratch);
    expectColor(await colorAt(painter, 12, 1.53, 42.5), GROUND_STYLES.forest.color);
    expectColor(await colorAt(painter, 12, 1.69, 42.5), OUTDOOR_COLORS.paper);
    expect(await colorAt(painter, 12, 1.71, 42.5)).toEqual([0, 0, 0, 0]);
    const tiles = await painter.paintTiles(tileAt({ lat: 42.55, lon: 1.6 }, 12));
    expect(tiles.slice(0, 2).map(wholeImageType)).toEqual(['image/jpeg', 'image/webp']);
  });

  it.each([13, 16])(
    'agrees with its neighbour on labels, dashes and patterns at zoom %i',
    async (z) => {
      const random = seededRandom(z);
      const near = () => [1.5, 42.5].map((degrees) => degrees + ((random() - 0.5) * 700) / 2 ** z);
      const names = [
        'Pic de Comapedrosa',
        'L\'Estany "Negre" \\ <b>&amp;',
        '[name]',
        'W'.repeat(18),
        'Bony',
      ];
      const features = [
        { ...forest, tags: { natural: 'scree' }, polygons: [[square(1.5, 42.5, 0.09)]] },
        ...Array.from({ length: 300 }, (_, index) => ({
          type: 'node',
          tags: {
            natural: index % 2 ? 'peak' : 'spring',
            name: names[index % 5],
            ele: `${2000 + index}`,
          },
          position: near(),
        })),
        ...Array.from({ length: 10 }, () => ({
          type: 'way',
          tags: { highway: 'path' },
          positions: [near(), near(), near()],
        })),
      ];
      const painter = new BlockPainter([await regionOf(features)], scratch);
      const tile = tileAt({ lat: 42.5, lon: 1.5 }, z);
      const asFirst = Buffer.from((await painter.paint(tile)).pixels);
      const { pixels: asLast } = await painter.paint({ z, x: tile.x - 3, y: tile.y - 3 });

      let [inked, different] = [0, 0];
      for (let y = 0; y < TILE_IMAGE_PX; y++) {
        for (let at = y * SIDE * 4; at < (y * SIDE + TILE_IMAGE_PX) * 4; at += 4) {
          if (asFirst[at] < 100) inked++;
          if (Math.abs(asFirst[at] - asLast[at + 3 * TILE_IMAGE_PX * (SIDE + 1) * 4]) > 40)
            different++;
        }
      }
      expect(inked).toBeGreaterThan(3000);
      expect(different).toBe(0);
    },
  );

  describe.skipIf(!hasRealData)('of Andorra', () => {
    let regions;
    beforeAll(() => {
      installRegion('andorra', join(scratch, 'andorra'));
      regions = new RegionList(join(scratch, 'andorra')).current();
    });

    it('has no pits or gaps where the terrain file has voids', () => {
      const terrain = new Terrain([regionPart(regions[0], 'terrain')]);
      const source = { heightAt: (lat, lon) => terrain.heightAt(lat, lon), samplesPerDegree: 1200 };
      const { heights } = sampleHeights(source, tileAt({ lat: 42.66, lon: 1.41 }, 12));
      expect(heights.filter((heightM) => !(heightM > 600 && heightM < 3150))).toHaveLength(0);
    });

    it('is drawn at every zoom, in tiles that average under 40 kB', async () => {
      const painter = new BlockPainter(regions, scratch);
      const tiles = [];
      for (let z = 6; z <= 17; z++)
        tiles.push(...(await painter.paintTiles(tileAt({ lat: 42.58, lon: 1.48 }, z))));
      expect(tiles.every(wholeImageType)).toBe(true);
      const near = tiles.slice(-4 * 16);
      expect(Buffer.concat(near).length / near.length).toBeLessThan(40_000);
    });
  });
});
