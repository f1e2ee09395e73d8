import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureLine } from '@/core/geo/line';
import { METRES_PER_DEGREE } from '@/core/geo/sphere';
import { ticksBetween } from './axis';
import { loneSamples, profileOf } from './profile';
import { spotAlong } from './spotAlong';

type Row = [distanceM: number, ele: number | null];

function profile(rows: Row[], columns = 100) {
  const points = rows.map(([, ele]) => ({ lat: 0, lon: 0, ele }));
  return profileOf(
    points,
    Float64Array.from(rows, ([distanceM]) => distanceM),
    columns,
  );
}
const drawn = (rows: Row[]) =>
  profile(rows).samples.map(({ distanceM, eleM }) => [distanceM, eleM]);

test('heights are placed by distance, not by point number', () => {
  const rows: Row[] = [
    [0, 100],
    [20, 110],
    [1000, 200],
  ];
  expect(drawn(rows)).toEqual(rows);
});

test('a one-point peak and dip survive among 100,000 points', () => {
  const rows = Array.from({ length: 100_000 }, (_, index): Row => [index, 500]);
  rows[31_337][1] = 900;
  rows[31_338][1] = 20;
  expect(drawn(rows)).toEqual(
    expect.arrayContaining([
      [0, 500],
      [31_337, 900],
      [31_338, 20],
      [99_999, 500],
    ]),
  );
  expect(drawn(rows).length).toBeLessThan(210);
});

test('missing heights leave a hole, unless it would be too narrow to see', () => {
  const rows: Row[] = [
    [0, null],
    [100, 5],
    [101, null],
    [102, 6],
    [300, null],
    [500, 7],
    [700, null],
    [1000, 8],
  ];
  expect(drawn(rows)).toEqual([
    [100, 5],
    [102, 6],
    [301, null],
    [500, 7],
    [750, null],
    [1000, 8],
  ]);
  expect(loneSamples(profile(rows).samples).map(({ eleM }) => eleM)).toEqual([7, 8]);
});

test('there is no profile without two heights and some distance', () => {
  expect(profile([])).toBeNull();
  expect(
    profile([
      [0, 5],
      [0, 6],
    ]),
  ).toBeNull();
  expect(
    profile([
      [0, null],
      [9, null],
    ]),
  ).toBeNull();
  expect(
    profile([
      [0, 5],
      [9, null],
    ]),
  ).toBeNull();
});

test('thinning keeps the order, the extremes and a bounded size, and invents no height', () => {
  const step = fc.tuple(fc.nat(50), fc.option(fc.integer({ min: -50, max: 3000 }), { freq: 3 }));
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 400, size: 'max' }), (steps) => {
      let total = 0;
      const rows = steps.map(([stepM, ele]): Row => [(total += stepM), ele]);
      const heights = rows.flatMap(([, ele]) => ele ?? []);
      const { samples, lowestM, highestM } = profile(rows, 10);
      expect([lowestM, highestM]).toEqual([Math.min(...heights), Math.max(...heights)]);
      expect(samples.length).toBeLessThanOrEqual(55);
      expect(samples).toEqual([...samples].sort((a, b) => a.distanceM - b.distanceM));
      for (const { distanceM, eleM } of samples)
        if (eleM !== null) expect(rows).toContainEqual([distanceM, eleM]);
    }),
    { seed: 7 },
  );
});

test('a spot lies on the line, and never between two segments', () => {
  const north = (metres: number, ele?: number) => ({
    lat: metres / METRES_PER_DEGREE,
    lon: 0,
    ele,
  });
  const points = [north(0, 10), north(100, 30), north(5000, 50), north(5100)];
  const { distanceAtM } = measureLine({ points, segmentStarts: [2] });
  const at = (metres: number) => {
    const { lat, ele } = spotAlong(points, distanceAtM, metres);
    return [Math.round(lat * METRES_PER_DEGREE), ele == null ? null : Math.round(ele)];
  };
  expect([-5, 25, 101, 999].map(at)).toEqual([
    [0, 10],
    [25, 15],
    [5001, null],
    [5100, null],
  ]);
});

test('axes have round values', () => {
  expect(ticksBetween(0, 18.2, 5)).toEqual([0, 5, 10, 15]);
  expect(ticksBetween(0, 0.7, 7)).toEqual([0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7]);
  expect(ticksBetween(2040, 2380, 4)).toEqual([2100, 2200, 2300]);
  expect(ticksBetween(-23, 17, 2)).toEqual([-20, 0]);
});
