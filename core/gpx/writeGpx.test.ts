import { spawnSync } from 'node:child_process';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ACTIVITIES } from '@/config/choices';
import { wrapLon } from '@/core/geo/sphere';
import { finish } from '@/core/steps';
import { longHikeGpx } from '@/e2e/support/gpxFiles';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { readGpx } from './readGpx';
import { writeGpx, writeGpxBytes } from './writeGpx';
import { nameFrom } from './xmlText';

const roundTrip = (line) => readGpx(finish(writeGpxBytes(line))).line;

const AWKWARD = {
  name: "Col <d'Izoard> & lac",
  activity: 'bike' as const,
  points: [
    { lat: 1e-7, lon: 179.99999999, ele: -1e-9, t: '2024-07-14T10:00:00+02:00' },
    { lat: -90, lon: 180, ele: null, t: '2024-07-14T08:00:00.250Z' },
    { lat: 44.82, lon: 6.735, ele: 2360.456 },
  ],
  segmentStarts: [2],
};

const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = fc.record(
  {
    lat: within(-90, 90),
    lon: within(-180, 180),
    ele: within(-400, 9000),
    t: fc
      .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
      .map((date) => date.toISOString()),
  },
  { requiredKeys: ['lat', 'lon'] },
);
const nameParts = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom('<trkseg></trkseg>', '&amp;', ']]>', '$&', '007', '"', '\ud800'),
);
const line = fc
  .record({
    name: fc.array(nameParts, { maxLength: 4 }).map((parts) => parts.join('')),
    activity: fc.constantFrom(...ACTIVITIES),
    segments: fc.array(fc.array(point, { minLength: 1 }), { minLength: 1, maxLength: 4 }),
  })
  .map(({ segments, ...rest }) => ({
    ...rest,
    points: segments.flat(),
    segmentStarts: segments.slice(1).map((_, index) => segments.slice(0, index + 1).flat().length),
  }));

test('awkward names and values come back', () => {
  expect(roundTrip(AWKWARD)).toEqual({
    ...AWKWARD,
    points: [
      { lat: 1e-7, lon: -180, ele: 0, t: '2024-07-14T08:00:00Z' },
      { lat: -90, lon: -180, t: '2024-07-14T08:00:00.250Z' },
      { lat: 44.82, lon: 6.735, ele: 2360.46 },
    ],
  });
});

test('any line comes back to the centimetre and the millisecond', () => {
  fc.assert(
    fc.property(line, (written) => {
      const read = roundTrip(written);
      const { activity, segmentStarts } = written;
      expect(read).toMatchObject({ name: nameFrom(written.name, 80), activity, segmentStarts });
      expect(read.points).toHaveLength(written.points.length);
      written.points.forEach(({ lat, lon, ele, t }, index) => {
        const back = read.points[index];
        expect(Math.hypot(back.lat - lat, wrapLon(back.lon - lon))).toBeLessThan(1e-7);
        expect(back.ele).toEqual(ele === undefined ? undefined : expect.closeTo(ele, 1.9));
        expect(Date.parse(back.t)).toBe(Date.parse(t));
      });
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a 100,000-point track is exported small enough to import again', () => {
  const { line: long } = readGpx(Buffer.from(longHikeGpx(100_000)));
  expect(JSON.stringify(roundTrip(long)) === JSON.stringify(long)).toBe(true);
});

const hasXmllint = spawnSync('xmllint', ['--version']).status === 0;

test.runIf(hasRealData && hasXmllint)('exports validate against the GPX 1.1 schema', () => {
  for (const written of [AWKWARD, ...fc.sample(line, { seed: 7, numRuns: 40 })]) {
    const args = ['--noout', '--nonet', '--schema', realDataPath('gpx-1.1.xsd'), '-'];
    const { stderr } = spawnSync('xmllint', args, { input: writeGpx(written), encoding: 'utf8' });
    expect(stderr.trim()).toBe('- validates');
  }
});
