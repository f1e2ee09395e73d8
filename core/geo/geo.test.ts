import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '@/e2e/support/random';
import { boundsOf, centerOf, contains, intersects } from './bounds';
import { cameraFitting, clearOfPadding, positionAtOffset, visibleBounds } from './camera';
import { measureLine, segmentsOf } from './line';
import { metresPerPixel } from './mercator';
import { DrawableLine, simplify } from './simplify';
import { bearingDeg, destination, haversineM } from './sphere';

const START = { lat: 45, lon: 6 };
const northBy = (metres: number) => destination(START, 0, metres);
const climb = (heights: (number | null)[], segmentStarts: number[] = []) =>
  measureLine({
    points: heights.map((ele, index) => ({ ...northBy(index * 100), ele })),
    segmentStarts,
  });

describe('distance', () => {
  test('a degree of a great circle is 111,195 m, also across 180°', () => {
    expect(haversineM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195.08, 1);
  });

  test('going a distance on a bearing is undone by measuring it', () => {
    const number = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        number(-80, 80),
        number(-180, 180),
        number(1, 359),
        number(1, 500_000),
        (lat, lon, heading, metres) => {
          const to = destination({ lat, lon }, heading, metres);
          expect(haversineM({ lat, lon }, to)).toBeCloseTo(metres, 3);
          expect(bearingDeg({ lat, lon }, to)).toBeCloseTo(heading, 3);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('ascent', () => {
  test('a steady climb in steps under the threshold counts in full', () => {
    expect(climb(Array.from({ length: 601 }, (_, metre) => 1000 + metre))).toMatchObject({
      ascentM: 600,
      descentM: 0,
    });
  });

  test('wobbles of 3 m do not count, and turning points are not cut off', () => {
    expect(climb([100, 103, 100, 103, 100]).ascentM).toBe(0);
    expect(climb([100, 110, 108, 120, 118, 110, 112, 105])).toMatchObject({
      ascentM: 20,
      descentM: 15,
    });
  });

  test('a missing height is not sea level', () => {
    expect(climb([1000, null, 1010])).toMatchObject({ ascentM: 10, descentM: 0 });
  });

  test('nothing counts between segments', () => {
    const measures = climb([100, 110, 900, 905], [2]);
    expect(measures.ascentM).toBe(15);
    expect(measures.distanceM).toBeCloseTo(200, 6);
    expect(
      segmentsOf({ points: [START, START, START], segmentStarts: [2] }).map(({ length }) => length),
    ).toEqual([2, 1]);
  });
});

describe('boxes and the camera', () => {
  test('a box across 180° is the small one', () => {
    const box = boundsOf([
      { lat: -17, lon: 179 },
      { lat: -16, lon: -178 },
    ]);
    expect(box).toEqual({ s: -17, w: 179, n: -16, e: -178 });
    expect(centerOf(box).lon).toBe(-179.5);
    expect([
      contains(box, { lat: -16.5, lon: 180 }),
      contains(box, { lat: -16.5, lon: 0 }),
    ]).toEqual([true, false]);
    expect(intersects(box, { s: -20, w: -179, n: 0, e: -170 })).toBe(true);
  });

  test('with east up, what is above the centre lies to the east', () => {
    const above = positionAtOffset({ center: START, zoom: 15, headingDeg: 90 }, 0, -100);
    expect(bearingDeg(START, above)).toBeCloseTo(90, 1);
    expect(haversineM(START, above)).toBeCloseTo(100 * metresPerPixel(45, 15), 1);
  });

  test('a fitted box lies clear of the drawer', () => {
    const box = { s: 45, w: 6, n: 45.2, e: 6.05 };
    const size = { width: 390, height: 800 };
    const padding = { top: 60, right: 0, bottom: 400, left: 0 };
    const camera = clearOfPadding(cameraFitting(box, size, padding), padding);
    expect(positionAtOffset(camera, 0, -400 + 60 + 36).lat).toBeCloseTo(box.n, 6);
    expect(positionAtOffset(camera, 0, -36).lat).toBeCloseTo(box.s, 6);
    expect(contains(visibleBounds(camera, size), { lat: box.s, lon: box.e })).toBe(true);
  });
});

describe('thinning for drawing', () => {
  test('keeps a corner and drops the straights', () => {
    const corner = northBy(1000);
    const points = [
      START,
      northBy(500),
      corner,
      destination(corner, 90, 500),
      destination(corner, 90, 1000),
    ];
    expect(simplify(points, 1)).toEqual([points[0], corner, points[4]]);
  });

  test('a long line is exact in view and cheap elsewhere', () => {
    const random = seededRandom(3);
    const points = Array.from({ length: 50_000 }, (_, index) =>
      destination(northBy(index * 10), 90, random() * 50),
    );
    const view = boundsOf(points.slice(20_000, 20_200));
    const line = new DrawableLine(points);
    const drawn = line.pointsIn(view, 0.001);
    expect(drawn.length).toBeLessThan(1000);
    expect(points.slice(20_000, 20_200).filter((point) => !drawn.includes(point))).toEqual([]);
    expect(line.pointsIn(view, 0.001)).toBe(drawn);
  });
});
