import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { expect, test } from 'vitest';
import { destination, haversineM } from '@/core/geo/sphere';
import { courseOf } from '@/e2e/support/courses';
import { seededRandom } from '@/e2e/support/random';

test('it finds what a search of every edge by Turf finds', () => {
  for (let seed = 0; seed < 40; seed++) {
    const random = seededRandom(seed);
    const points = [{ lat: random() * 140 - 70, lon: seed % 4 ? random() * 360 - 180 : 179.999 }];
    for (let headingDeg = 0; points.length < 150; headingDeg += random.gaussian() * 50) {
      points.push(destination(points.at(-1), headingDeg, 6 + random() * 80));
    }
    const { index } = courseOf(points);
    const line = {
      type: 'LineString' as const,
      coordinates: points.map(({ lat, lon }) => [lon, lat]),
    };
    for (let probe = 0; probe < 20; probe++) {
      const position = destination(points[random.int(150)], random() * 360, random() ** 3 * 2000);
      const { dist } = nearestPointOnLine(line, [position.lon, position.lat], {
        units: 'meters',
      }).properties;
      expect(Math.abs(haversineM(position, index.nearest(position)) - dist)).toBeLessThan(
        0.1 + dist * 0.021,
      );
      const offsetsM = index.passes(position, 50).map((pass) => pass.offsetM);
      if (dist < 49.9) expect(Math.min(...offsetsM)).toBeCloseTo(dist, 1);
      if (dist > 50.1) expect(offsetsM).toEqual([]);
    }
  }
});

test('places on a single edge of 100 km are right to the metre', () => {
  const start = { lat: 60, lon: 10 };
  const { index } = courseOf([start, destination(start, 0, 100_000)]);
  expect(index.passes(destination(start, 0, 40_000), 50)[0].alongM).toBeCloseTo(40_000, 0);
});
