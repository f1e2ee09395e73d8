import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { boundsOf, contains } from '@/core/geo/bounds';
import { visibleBounds } from '@/core/geo/camera';
import { measureLine } from '@/core/geo/line';
import { destination, interpolate } from '@/core/geo/sphere';
import type { LatLon } from '@/types/geo';
import type { TileAddress, TileColumn } from '@/types/layers';
import { corridorColumns, stepsAlong } from './corridor';
import {
  countColumns,
  countRectangle,
  inDownloadOrder,
  rectangleColumns,
  tileAt,
  tileBounds,
  tilesOfColumn,
} from './grid';
import { columnsOutline } from './outline';
import { visibleTiles } from './view';

const RUNS = { seed: 5, numRuns: 150 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const places = fc.record({
  lat: between(-75, 75),
  lon: fc.oneof(between(-180, 180), between(179.9, 180)),
});
const holds = (columns: TileColumn[], { z, x, y }: TileAddress) =>
  columns.some((run) => run.z === z && run.x === x && y >= run.top && y <= run.bottom);
const hasNoRepeats = (columns: TileColumn[]) =>
  new Set(columns.flatMap(tilesOfColumn).map((tile) => JSON.stringify(tile))).size ===
  countColumns(columns);
const stepsOf = (points: LatLon[], segmentStarts = []) =>
  stepsAlong({ points, segmentStarts }).map(({ point }) => point);

describe('rectangles', () => {
  test('match the published tile set of Mount Whitney', () => {
    const box = { w: -118.31982, s: 36.56109, e: -118.26069, n: 36.59301 };
    expect(countRectangle(box, { minZoom: 8, maxZoom: 15 })).toBe(50);
    expect(rectangleColumns(box, { minZoom: 14, maxZoom: 14 })).toEqual(
      [2807, 2808, 2809].map((x) => ({ z: 14, x, top: 6400, bottom: 6402 })),
    );
  });

  test('are downloaded with one tile of every four first', () => {
    const rows = inDownloadOrder({ z: 9, x: 0, top: 3, bottom: 12 }).map(({ y }) => y);
    expect(rows).toEqual([3, 7, 11, 4, 8, 12, 5, 9, 6, 10]);
  });

  test('count the whole world, poles included, without listing it', () => {
    const world = { s: -90, w: -180, n: 90, e: 180 };
    expect(countRectangle(world, { minZoom: 0, maxZoom: 16 })).toBe((4 ** 17 - 1) / 3);
  });

  test('hold each of their points once, also across 180°', () => {
    fc.assert(
      fc.property(
        places,
        between(0, 360),
        between(1, 30_000),
        between(0, 1),
        (from, heading, sizeM, part) => {
          const to = destination(from, heading, sizeM);
          const [bounds, zooms] = [boundsOf([from, to]), { minZoom: 0, maxZoom: 12 }];
          const columns = rectangleColumns(bounds, zooms);
          expect(countColumns(columns)).toBe(countRectangle(bounds, zooms));
          expect(hasNoRepeats(columns)).toBe(true);
          const inside = interpolate(from, to, 0.01 + 0.98 * part);
          expect(holds(columns, tileAt(inside, 12)) || Math.abs(inside.lon) === 180).toBe(true);
        },
      ),
      RUNS,
    );
  });
});

describe('corridors', () => {
  test('take about 3,300 tiles where the rectangle of a 150 km diagonal takes 83,000', () => {
    const start = { lat: 45, lon: 6 };
    const points = [start, destination(start, 45, 150_000)];
    const zooms = { minZoom: 10, maxZoom: 16 };
    expect(countRectangle(boundsOf(points), zooms) / 83_000).toBeCloseTo(1, 1);
    // A band of 2.1 km plus a tile's diagonal: 2,200 tiles at zoom 16, 680 at 15, 230 at 14...
    expect(countColumns(corridorColumns(stepsOf(points), zooms)) / 3300).toBeCloseTo(1, 1);
  });

  test('hold everything within 1 km of the line at every level, and nothing far from it', () => {
    const legs = fc.array(fc.tuple(between(0, 360), between(0, 4000)), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(places, legs, between(0, 1), between(0, 360), (start, turns, part, heading) => {
        const points = [start];
        for (const [turn, lengthM] of turns) points.push(destination(points.at(-1), turn, lengthM));
        const columns = corridorColumns(stepsOf(points), { minZoom: 9, maxZoom: 16 });
        const near = destination(interpolate(points.at(-2), points.at(-1), part), heading, 999);
        for (const z of [9, 13, 16]) expect(holds(columns, tileAt(near, z))).toBe(true);
        expect(holds(columns, tileAt(destination(start, heading, 19_000), 16))).toBe(false);
        expect(hasNoRepeats(columns)).toBe(true);
      }),
      RUNS,
    );
  });

  test('skip the gap between segments, and their steps add up to the line’s length', () => {
    const points = [0, 0.0123, 0.5, 0.52].map((lon) => ({ lat: 0, lon }));
    const line = { points, segmentStarts: [2] };
    const columns = corridorColumns(stepsOf(points, [2]), { minZoom: 16, maxZoom: 16 });
    expect(holds(columns, tileAt({ lat: 0, lon: 0.25 }, 16))).toBe(false);
    expect(columnsOutline(columns)).toHaveLength(2);
    const totalM = stepsAlong(line).reduce((sum, { lengthM }) => sum + lengthM, 0);
    expect(totalM).toBeCloseTo(measureLine(line).distanceM, 6);
  });

  test('are refused for a line that crosses continents over and over', () => {
    const points = Array.from({ length: 100_000 }, (_, index) => ({
      lat: 0,
      lon: (index % 2) * 90,
    }));
    expect(stepsAlong({ points, segmentStarts: [] })).toBeNull();
  });

  test('have a closed outline with a point at each turn only', () => {
    const [ring] = columnsOutline([
      { z: 10, x: 500, top: 300, bottom: 302 },
      { z: 10, x: 501, top: 302, bottom: 302 },
    ]);
    expect(ring).toHaveLength(7);
    expect(ring.at(-1)).toEqual(ring[0]);
    const [first, last] = [
      tileBounds({ z: 10, x: 500, y: 300 }),
      tileBounds({ z: 10, x: 501, y: 302 }),
    ];
    expect(boundsOf(ring)).toEqual({ w: first.w, n: first.n, e: last.e, s: last.s });
  });
});

describe('the tiles in view', () => {
  const center = { lat: 42.6, lon: 1.5 };
  const viewAt = (zoom: number) => {
    const camera = { center, zoom, headingDeg: 0 };
    return visibleTiles(
      { ...camera, bounds: visibleBounds(camera, { width: 390, height: 844 }) },
      { minZoom: 6, maxZoom: 16 },
    );
  };
  const levelsAt = (zoom: number) => [...new Set(viewAt(zoom).map(({ z }) => z))];

  test('start in the middle, at the levels either side of the camera that the layer has', () => {
    expect(contains(tileBounds(viewAt(13.4)[0]), center)).toBe(true);
    expect([13.4, 14, 19, 5.5, 3].map(levelsAt)).toEqual([[13, 14], [14], [16], [6], []]);
  });
});
