import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { measureLine } from '@/core/geo/line';
import { haversineM } from '@/core/geo/sphere';
import { readGpx } from '@/core/gpx/readGpx';
import { courseOf, follow, lineThrough, SHAPES, type Corner } from '@/e2e/support/courses';
import { seededRandom } from '@/e2e/support/random';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { walk, withNoise } from '@/e2e/support/walks';
import type { Point } from '@/types/geo';

const SPEED_MPS = 1.2;
const share = (errorsM: number[], limitM: number) =>
  errorsM.filter((errorM) => errorM <= limitM).length / errorsM.length;

function expectFaithful(points: Point[], seed: number, horizontalM: number, correlationS = 60) {
  const course = courseOf(points);
  const steps = follow(course, withNoise(walk(points), seed, { horizontalM, correlationS }));
  const truthM = (second: number) => Math.max(0, course.lengthM - second * SPEED_MPS);
  const errorsM = steps.map((step, second) => Math.abs(step.remainingM - truthM(second)));
  const arrival = steps.findIndex((step) => step.status === 'arrived');

  expect(share(errorsM, 15), `seed ${seed}`).toBeGreaterThanOrEqual(0.95);
  expect(steps.some((step) => step.alert || step.isWrongWay)).toBe(false);
  expect(truthM(arrival), `arrival with seed ${seed}`).toBeLessThan(40);
  expect(steps.slice(arrival).every((step) => step.status === 'arrived')).toBe(true);
}

describe.each([2, 100])('with a point every %i m', (spacingM) => {
  test.each(Object.entries(SHAPES))(
    '%s: remaining is within 15 m for 19 in 20 fixes',
    (name, corners) => {
      const points = lineThrough(corners as Corner[], spacingM);
      const horizontalM = name.startsWith('switchbacks') ? 4.5 : 3;
      for (let seed = 0; seed < 8; seed++)
        expectFaithful(points, 1000 * spacingM + seed, horizontalM);
    },
  );

  test('so it is on random lines that cross and retrace themselves', () => {
    for (let seed = 0; seed < 25; seed++) {
      const random = seededRandom(spacingM + seed);
      const junctions = Array.from({ length: 5 }, (): Corner => [random() * 900, random() * 900]);
      let at = 0;
      const corners = Array.from(
        { length: 6 },
        () => junctions[(at = (at + 1 + random.int(4)) % 5)],
      );
      expectFaithful(lineThrough(corners, spacingM), seed, 3);
    }
  });
});

test.each([
  ['across 180°', { lat: -16.8, lon: 179.997 }],
  ['in Svalbard', { lat: 79, lon: 12 }],
])('a loop %s is followed like any other', (_, origin) => {
  expectFaithful(lineThrough(SHAPES['two laps'], 100, origin), 5, 3);
});

test('drift as wide as the gap between two switchbacks does not turn the user round', () => {
  for (const seed of [5000, 5016, 5180, 5312, 5389])
    expectFaithful(lineThrough(SHAPES.switchbacks), seed, 4.5);
});

test('jitter with no memory does not cost a lap', () => {
  for (let seed = 0; seed < 5; seed++)
    expectFaithful(lineThrough(SHAPES['two laps of a stadium']), seed, 4.5, 0.1);
});

test('repeated points change nothing', () => {
  expectFaithful(
    lineThrough(SHAPES['out-and-back']).flatMap((point) => [point, point, point]),
    5,
    3,
  );
});

test
  .skipIf(!hasRealData)
  .each([
    'coros-coast-walk.gpx',
    'garmin-connect-lozere-hike.gpx',
    'garmin-etrex32x-verdon-hike-1.gpx',
    'garmin-gpsmap64s-alpine-hike.gpx',
    'gpsbabel10-holux-m241-hills.gpx',
    'gpsbabel10-mojstrovka.gpx',
    'gpsprune-hike-1.gpx',
    'mytrails-emparis.gpx',
    'strava-richmond.gpx',
    'wikiloc-cercs-peguera.gpx',
  ])('%s against its own line thinned to 25 m is within 30 m for 9 in 10 fixes', (file) => {
  const { points } = readGpx(readFileSync(realDataPath('gpx', file))).line;
  const thinned = [points[0]];
  const keptBefore = points.map((point, index) => {
    if (haversineM(thinned.at(-1), point) >= 25 || index === points.length - 1) thinned.push(point);
    return thinned.length - 1;
  });
  const { distanceAtM } = measureLine({ points: thinned, segmentStarts: [] });
  const steps = follow(
    courseOf(thinned),
    points.map((point) => ({ ...point, t: Date.parse(point.t), acc: 8 })),
  );
  const errorsM = steps.map(({ alongM }, index) => {
    const kept = keptBefore[index];
    return Math.abs(alongM - distanceAtM[kept] - haversineM(thinned[kept], points[index]));
  });
  expect(share(errorsM, 30)).toBeGreaterThanOrEqual(0.9);
  expect(steps.some((step) => step.alert)).toBe(false);
});
