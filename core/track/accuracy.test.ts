import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { measureLine } from '@/core/geo/line';
import { readGpx } from '@/core/gpx/readGpx';
import { writeGpx } from '@/core/gpx/writeGpx';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { inTurn, MORNING_MS, offset, stand, walk, withNoise } from '@/e2e/support/walks';
import { readFixes } from '@/tools/trace/readFixes';
import type { Fix } from '@/types/geo';
import { replayLog } from './finishTrack';

const SEEDS = Array.from(
  { length: Number(process.env.TRACK_SEEDS ?? 20) },
  (_, index) => 90_000 + index,
);

const recordings = (fixes: Fix[]) => SEEDS.map((seed) => replayLog(withNoise(fixes, seed)));
const north = (fromM: number, toM: number) => [offset(0, fromM), offset(0, toM)];
const lengthM = (points: Fix[]) => measureLine({ points, segmentStarts: [] }).distanceM;

function expectWithin(value: number, low: number, high: number) {
  expect(value).toBeGreaterThanOrEqual(low);
  expect(value).toBeLessThanOrEqual(high);
}

const HILLS = Array.from({ length: 13 }, (_, index) => offset(0, index * 500, (index % 2) * 50));
const ROUND_HILLS = Array.from({ length: 601 }, (_, index) =>
  offset(0, index * 10, 25 - 25 * Math.cos((index / 50) * Math.PI)),
);
const SQUARE_SWITCHBACKS = Array.from({ length: 48 }, (_, index) =>
  offset((((index + 1) >> 1) % 2) * 60, (index >> 1) * 15, (index * 600) / 47),
);
const SHARP_SWITCHBACKS = Array.from({ length: 25 }, (_, index) =>
  offset((index % 2) * 60, index * 15, index * 25),
);

describe.each([1, 5])('with drifting noise and a fix every %i s', (intervalS) => {
  it('reads 1 km within 2.5%', () => {
    for (const track of recordings(walk(north(0, 1000), { intervalS }))) {
      expectWithin(track.distanceM, 975, 1025);
      expectWithin(track.movingTimeS, 800, 835);
    }
  });

  it('adds under 30 m and 1 min in 30 min of standing', () => {
    for (const track of recordings(stand(offset(0, 0), 1800, { intervalS }))) {
      expect(track.distanceM).toBeLessThan(30);
      expect(track.movingTimeS).toBeLessThan(60);
      expect(track.elapsedS).toBe(1800);
    }
  });

  it('leaves a 15 min rest out of the moving time', () => {
    const pace = { intervalS };
    const fixes = inTurn(
      walk(north(0, 1200), pace),
      stand(offset(0, 1200), 900, pace),
      walk(north(1200, 2400), pace),
    );
    for (const track of recordings(fixes)) {
      expectWithin(track.movingTimeS, 1880, 2120);
      expectWithin(track.distanceM, 2340, 2460);
    }
  });

  it.each([
    ['square', SQUARE_SWITCHBACKS],
    ['sharp', SHARP_SWITCHBACKS],
  ])('keeps a slow climb up 24 %s switchbacks', (_shape, points) => {
    const fixes = walk(points, { intervalS, speedMps: 0.39 });
    for (const track of recordings(fixes)) {
      expectWithin(track.distanceM / lengthM(fixes), 0.88, 1.08);
      expectWithin(track.ascentM, 570, 630);
      expect(track.movingTimeS).toBeLessThan(track.elapsedS / 4);
    }
  });

  it('finds under 60 m of ascent in a flat hour', () => {
    for (const track of recordings(walk(north(0, 4320), { intervalS }))) {
      expect(track.ascentM).toBeLessThan(60);
    }
  });

  it.each([
    ['pointed', HILLS],
    ['round', ROUND_HILLS],
  ])('counts six %s hills of 50 m', (_shape, points) => {
    for (const track of recordings(walk(points, { intervalS })))
      expectWithin(track.ascentM, 225, 345);
  });
});

describe('other outings', () => {
  it('keeps the bends and hills of a bike ride', () => {
    const bends = walk(SHARP_SWITCHBACKS, { speedMps: 5 });
    for (const track of recordings(bends))
      expectWithin(track.distanceM / lengthM(bends), 0.9, 1.02);
    for (const track of recordings(walk(HILLS, { speedMps: 6 }))) {
      expectWithin(track.distanceM, 5940, 6060);
      expectWithin(track.ascentM, 225, 345);
    }
  });

  it.each([25, 70])('keeps a run at %i m/s', (speedMps) => {
    const run = walk([offset(0, 0), offset(0, 3000, -600)], { speedMps });
    for (const track of recordings(inTurn(stand(offset(0, 0), 60), run))) {
      expectWithin(track.distanceM, 2970, 3040);
      expectWithin(track.descentM, 570, 630);
      expect(track.ascentM).toBeLessThan(15);
      expect(track.segmentStarts).toEqual([]);
    }
  });

  it('counts slow progress as distance, and not as moving time', () => {
    for (const track of recordings(walk(north(0, 500), { speedMps: 0.3 }))) {
      expectWithin(track.distanceM, 480, 550);
      expect(track.movingTimeS).toBeLessThan(track.elapsedS / 10);
    }
  });

  it('adds little for a minute’s halt every 100 m', () => {
    const parts = Array.from({ length: 10 }, (_, leg) => [
      walk(north(leg * 100, leg * 100 + 100)),
      stand(offset(0, leg * 100 + 100), 60),
    ]);
    for (const track of recordings(inTurn(...parts.flat()))) {
      expectWithin(track.distanceM, 975, 1075);
      expectWithin(track.movingTimeS, 750, 1000);
    }
  });

  it('widens its filters for a poor signal', () => {
    for (const seed of SEEDS) {
      const fixes = withNoise(stand(offset(0, 0), 1800, { acc: 24 }), seed, { horizontalM: 9 });
      expect(replayLog(fixes).distanceM).toBeLessThan(90);
    }
  });

  it('counts nothing of a lift ridden while paused', () => {
    const first = walk(north(0, 1000));
    const lift = walk([offset(0, 1000), offset(0, 3000, 800)], { speedMps: 5 });
    const fixes = inTurn(first, lift, walk([offset(0, 3000, 800), offset(0, 4000, 800)]));
    const resumeAt = first.length + lift.length;
    for (const seed of SEEDS) {
      const noisy = withNoise(fixes, seed);
      const track = replayLog([
        ...noisy.slice(0, first.length),
        { t: first.at(-1).t, event: 'pause' },
        ...noisy.slice(first.length, resumeAt),
        { t: noisy[resumeAt].t, event: 'resume' },
        ...noisy.slice(resumeAt),
      ]);
      expectWithin(track.distanceM, 1950, 2050);
      expect(track.segmentStarts).toHaveLength(1);
      expect(track.ascentM).toBeLessThan(40);
      expectWithin(track.elapsedS, 1666, 1670);
    }
  });

  it('counts 250 s without fixes', () => {
    const fixes = walk(north(0, 1000)).filter(
      ({ t }) => t < MORNING_MS + 300_000 || t > MORNING_MS + 550_000,
    );
    for (const track of recordings(fixes)) {
      expectWithin(track.distanceM, 975, 1025);
      expectWithin(track.movingTimeS, 800, 835);
      expect(track.segmentStarts).toEqual([]);
    }
  });

  it('measures across 180°', () => {
    const origin = { lat: -16.8, lon: 179.996, ele: 20 };
    for (const track of recordings(walk([origin, offset(1000, 0, 0, origin)]))) {
      expectWithin(track.distanceM, 975, 1025);
    }
  });

  it('gives the same figures after export and import', () => {
    const [track] = recordings(walk(HILLS));
    const gpx = writeGpx({
      name: 'Hills',
      points: track.samples,
      segmentStarts: track.segmentStarts,
    });
    const imported = measureLine(readGpx(new TextEncoder().encode(gpx)).line);
    expect(imported.distanceM).toBeCloseTo(track.distanceM, 0);
    expect(imported.ascentM).toBeCloseTo(track.ascentM, 0);
    expect(imported.descentM).toBeCloseTo(track.descentM, 0);
  });
});

describe.skipIf(!hasRealData)('real recordings', () => {
  it.each([
    'coros-coast-walk.gpx',
    'garmin-connect-lozere-hike.gpx',
    'garmin-gpsmap64s-alpine-hike.gpx',
    'gpsbabel10-edge800-eight-segments.gpx',
    'gpsbabel10-holux-m241-hills.gpx',
    'mytrails-emparis.gpx',
  ])('%s keeps 90 to 101 per cent of its raw length', async (name) => {
    const path = realDataPath('gpx', name);
    const raw = measureLine(readGpx(readFileSync(path)).line);
    expectWithin(replayLog(await readFixes(path)).distanceM / raw.distanceM, 0.9, 1.01);
  });

  it('leaves out the 20 km jump at the start of the Verdon hike', async () => {
    const track = replayLog(
      await readFixes(realDataPath('gpx', 'garmin-etrex32x-verdon-hike-1.gpx')),
    );
    expectWithin(track.distanceM, 20_400, 22_900);
  });
});
