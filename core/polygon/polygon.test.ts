import { area as turfArea } from '@turf/area';
import { expect, test } from 'vitest';
import { destination, EARTH_RADIUS_M, wrapLon } from '@/core/geo/sphere';
import { seededRandom } from '@/e2e/support/random';
import { offset } from '@/e2e/support/walks';
import { findCrossing } from './crossing';
import { measurePolygon } from './measure';
import { EDGES_CROSS, polygonProblem, TOO_FEW_VERTICES, TOO_MANY_VERTICES } from './rules';

const ring = (...corners: number[][]) => corners.map(([east, north]) => offset(east, north));
const grid = (...corners: number[][]) =>
  corners.map(([x, y]) => ({ lat: y / 1000, lon: x / 1000 }));

/** Concave, and never crossing itself, since each vertex has its own sector. */
function star(seed: number, lon: number, count?: number) {
  const random = seededRandom(seed);
  const center = { lat: random() * 150 - 75, lon };
  const radiusM = 20 * 1000 ** random();
  const length = count ?? 4 + random.int(497);
  return Array.from({ length }, (_, index) =>
    destination(center, ((index + random() * 0.8) * 360) / length, radiusM * (0.3 + random())),
  );
}

test('a square of 100 m has 10,000 m² and 400 m round it', () => {
  const { areaM2, perimeterM } = measurePolygon(ring([0, 0], [100, 0], [100, 100], [0, 100]));
  expect(areaM2).toBeCloseTo(10_000, 0);
  expect(perimeterM).toBeCloseTo(400, 1);
});

test('areas agree with Turf, for either winding and across 180°', () => {
  for (let seed = 0; seed < 100; seed++) {
    const vertices = star(seed, 0);
    const coordinates = [[...vertices, vertices[0]].map(({ lat, lon }) => [lon, lat])];
    const expectedM2 = turfArea({ type: 'Polygon', coordinates });
    const moved = vertices.map(({ lat, lon }) => ({ lat, lon: wrapLon(lon + 180) }));
    for (const shape of [vertices, [...vertices].reverse(), moved]) {
      expect(measurePolygon(shape).areaM2 / expectedM2).toBeCloseTo(1, 2);
      expect(polygonProblem(shape)).toBeNull();
    }
  }
});

test('an octant is an eighth of the globe, and a ring round a pole is its cap', () => {
  const octant = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 90 },
    { lat: 90, lon: 0 },
  ];
  expect(measurePolygon(octant).areaM2 / (4 * Math.PI * EARTH_RADIUS_M ** 2)).toBeCloseTo(1 / 8, 9);
  const cap = Array.from({ length: 360 }, (_, step) => ({ lat: -80, lon: step - 180 }));
  const capM2 = 2 * Math.PI * EARTH_RADIUS_M ** 2 * (1 - Math.cos(Math.PI / 18));
  expect(measurePolygon(cap).areaM2 / capM2).toBeCloseTo(1, 3);
  expect(polygonProblem(cap)).toBeNull();
});

test.each([
  ['a bow tie', grid([0, 0], [1, 1], [1, 0], [0, 1])],
  ['a closing edge that crosses', grid([0, 0], [4, 0], [4, 4], [6, 2])],
  ['a vertex on another edge', grid([0, 0], [4, 0], [4, 4], [2, 0], [0, 4])],
  ['two lobes that share a vertex', grid([0, 0], [2, 2], [4, 4], [4, 0], [2, 2], [0, 4])],
  ['three points in a row', grid([0, 0], [1, 0], [2, 0])],
  [
    'a bow tie across 180°',
    [
      [179.9, 0],
      [-179.9, 1],
      [-179.9, 0],
      [179.9, 1],
    ].map(([lon, lat]) => ({ lat, lon })),
  ],
])('%s is refused', (_, vertices) => {
  expect(polygonProblem(vertices)).toBe(EDGES_CROSS);
  expect(polygonProblem([...vertices].reverse())).toBe(EDGES_CROSS);
});

test('a point on a straight side, a double tap and a closed ring are all fine', () => {
  expect(polygonProblem(grid([0, 0], [1, 0], [2, 0], [2, 2], [2, 2], [0, 2], [0, 0]))).toBeNull();
});

test('it names the two edges that cross', () => {
  expect(findCrossing(grid([0, 0], [1, 1], [1, 0], [0, 1])).sort()).toEqual([0, 2]);
});

test('crossings are those that trying every pair of edges finds', () => {
  const turn = (a, b, c) =>
    Math.sign((b.lon - a.lon) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lon - a.lon));
  for (let seed = 0; seed < 500; seed++) {
    const random = seededRandom(seed);
    const vertices = grid(...Array.from({ length: 4 + random.int(4) }, () => [random(), random()]));
    const edges = vertices.map((vertex, index) => [
      vertex,
      vertices[(index + 1) % vertices.length],
    ]);
    const crosses = edges.some(([a, b]) =>
      edges.some(
        ([c, d]) => turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0,
      ),
    );
    expect(findCrossing(vertices) !== null).toBe(crosses);
  }
});

test('it takes 3 to 500 different points', () => {
  expect(polygonProblem(grid([0, 0], [1, 1], [1, 1]))).toBe(TOO_FEW_VERTICES);
  expect(polygonProblem(star(1, 5, 500))).toBeNull();
  expect(polygonProblem(star(1, 5, 501))).toBe(TOO_MANY_VERTICES);
});
