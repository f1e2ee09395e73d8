import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readGpx } from '@/core/gpx/readGpx';
import { gpxDocument } from '@/e2e/support/gpxFiles';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { planImport } from './importPlan';

const library = { routes: [], markers: [], createdAt: '2025-07-01T00:00:00Z', newId: () => 'id' };
const remarksOn = (file: Buffer, units = 'metric') =>
  planImport(readGpx(file), 'walk.gpx', { ...library, units }).remarks;

/** Segments along a meridian, in thousandths of a degree: 111 m each. */
const track = (...segments: number[][]) => {
  const point = (step: number) => `<trkpt lat="${45 + step / 1000}" lon="6"/>`;
  const body = segments.map((steps) => `<trkseg>${steps.map(point).join('')}</trkseg>`);
  return Buffer.from(gpxDocument(`<trk>${body.join('')}</trk>`));
};
const dense = (from: number) => Array.from({ length: 101 }, (_, index) => from + index / 10);

test('a stray point is kept, and its share of the distance is named in the user’s units', () => {
  const file = track([...dense(0), 110, ...dense(10)]);
  expect(remarksOn(file)).toEqual([
    '22.24 km of its 24.46 km are in 2 straight jumps, which may be stray GPS points or a ride.',
  ]);
  expect(remarksOn(file, 'imperial')[0]).toMatch(/^13\.82 mi of its 15\.20 mi /);
});

test.each([
  ['a gap between segments', track(dense(0), dense(200))],
  ['a route of few points', track([0, 0.1, 50, 120])],
  ['a short loss of signal', track([...dense(0), ...dense(15)])],
])('%s is no jump', (_, file) => expect(remarksOn(file)).toEqual([]));

test.skipIf(!hasRealData)('a real hike that ends in two stray points is pointed out', () => {
  const file = readFileSync(realDataPath('gpx/garmin-etrex32x-verdon-hike-1.gpx'));
  expect(remarksOn(file).at(-1)).toMatch(/^28\.48 km of its 43\.37 km are in 2 straight jumps/);
});
