import { describe, expect, it } from 'vitest';
import { LINE_MAX_POINTS } from '@/config/limits';
import { finish } from '@/core/steps';
import { seededRandom } from '@/e2e/support/random';
import { inTurn, MORNING_MS, offset, stand, walk, withNoise } from '@/e2e/support/walks';
import type { Fix } from '@/types/geo';
import type { JournalEntry, TrackPoint } from '@/types/recording';
import { condition, NOT_STARTED } from './conditioner';
import { finishTrack, replayLog } from './finishTrack';
import { LiveTrack } from './LiveTrack';

const START = { t: MORNING_MS, event: 'resume' } as const;
const KILOMETRE = [offset(0, 0), offset(0, 1000, 100)];
const CLEAN = withNoise(walk(KILOMETRE), 1);
const OUTING = withNoise(
  inTurn(
    walk(KILOMETRE),
    stand(KILOMETRE[1], 400),
    walk([KILOMETRE[1], offset(2500, 1000, 30)], { speedMps: 3 }),
  ),
  2,
);

/** As the app records: in order of arrival, between Start and Stop. */
function record(entries: JournalEntry[], stopMs = CLEAN.at(-1).t) {
  const { state, points } = condition(NOT_STARTED, [
    START,
    ...entries,
    { t: stopMs, event: 'pause' },
  ]);
  return { ...finish(finishTrack([points])), elapsedMs: state.earlierMs };
}

function displaced(fixes: Fix[], first: number, count: number, byM: number): Fix[] {
  return fixes.map((fix, index) =>
    index >= first && index < first + count ? { ...fix, ...offset(byM, 0, 0, fix) } : fix,
  );
}

describe('dirty input gives the track of clean input', () => {
  const withExtra = (extra: Partial<Fix>) =>
    CLEAN.toSpliced(300, 0, { ...CLEAN[300], t: CLEAN[300].t - 500, ...extra });

  it.each<[string, Fix[]]>([
    ['a fix at 0,0', withExtra({ lat: 0, lon: 0 })],
    ['a fix that is not a number', withExtra({ lat: NaN })],
    ['a fix less accurate than 30 m', withExtra({ ...offset(25, 360), acc: 31 })],
    ['a fix of negative accuracy', withExtra({ ...offset(25, 360), acc: -1 })],
    [
      'a fix older than Start',
      [{ ...CLEAN[0], ...offset(90, 0), t: MORNING_MS - 90_000 }, ...CLEAN],
    ],
    ['a fix dated next year', withExtra({ t: MORNING_MS + 365 * 86_400_000 })],
    ['every fix twice', CLEAN.flatMap((fix) => [fix, fix])],
    ['a batch sent again', CLEAN.toSpliced(400, 0, ...CLEAN.slice(380, 400))],
    ['swapped times', CLEAN.map((fix, index) => CLEAN[index ^ 3] ?? fix).concat(CLEAN.slice(-3))],
  ])('%s', (_quirk, fixes) => {
    expect(record(fixes)).toEqual(record(CLEAN));
  });
});

describe('spikes', () => {
  it.each([
    ['the first fix', 0, 1, 30_000],
    ['the first three fixes', 0, 3, 30_000],
    ['the second fix', 1, 1, 30_000],
    ['a fix on the way', 400, 1, 30_000],
    ['eight fixes on the way', 400, 8, 30_000],
    ['the last fix', CLEAN.length - 1, 1, 30_000],
    ['the last three fixes', CLEAN.length - 3, 3, 30_000],
    ['a reflection', 400, 1, 60],
    ['a lasting reflection', 400, 5, 150],
  ])('%s (%i, %i fixes, %i m away) has no effect', (_which, first, count, byM) => {
    expect(record(displaced(CLEAN, first, count, byM))).toEqual(
      record(CLEAN.toSpliced(first, count)),
    );
  });

  it('drops a spike that is the first fix after two hours without any', () => {
    const late = CLEAN.map((fix, index) => (index < 400 ? fix : { ...fix, t: fix.t + 7_200_000 }));
    const stopMs = late.at(-1).t;
    expect(record(displaced(late, 400, 1, 30_000), stopMs)).toEqual(
      record(late.toSpliced(400, 1), stopMs),
    );
  });

  it('starts a segment where the position jumps and stays', () => {
    const track = record(displaced(CLEAN, 400, Infinity, 30_000));
    expect(track.segmentStarts).toHaveLength(1);
    expect(Math.abs(track.distanceM - 1000)).toBeLessThan(25);
  });

  it('keeps the turning point of an out-and-back with sparse fixes', () => {
    const fixes = walk([offset(0, 0), offset(0, 600), offset(0, 0)], {
      speedMps: 5,
      intervalS: 30,
    });
    expect(replayLog(fixes).distanceM).toBeCloseTo(1200, 0);
  });

  it('keeps a fast flight to its last fix', () => {
    const fixes = walk([offset(0, 0), offset(0, 2000)], { speedMps: 200 });
    expect(replayLog(fixes).distanceM).toBeCloseTo(2000, 0);
  });

  it('takes no ascent from one wild height', () => {
    const level = walk([offset(0, 0), offset(0, 1000)]);
    for (const at of [0, 400, level.length - 1]) {
      const track = record(level.with(at, { ...level[at], ele: 3000 }));
      expect([track.ascentM, track.descentM]).toEqual([0, 0]);
    }
  });
});

describe('samples', () => {
  it('are taken every 2 s on foot, and every 5 m at speed', () => {
    expect(replayLog(walk(KILOMETRE)).samples).toHaveLength(418);
    expect(replayLog(walk(KILOMETRE, { speedMps: 6, intervalS: 0.5 })).samples).toHaveLength(168);
  });

  it('have an unknown height where the fix has none, never 0', () => {
    const patchy = walk(KILOMETRE).map((fix, index) =>
      index % 100 < 30 ? { ...fix, ele: null } : fix,
    );
    const { samples, ascentM, descentM } = record(patchy);
    expect(samples.some(({ ele }) => ele === null)).toBe(true);
    expect(samples.every(({ ele }) => ele === null || ele >= 1000)).toBe(true);
    expect(ascentM).toBeGreaterThan(90);
    expect(descentM).toBe(0);
    const none = record(CLEAN.map((fix) => ({ ...fix, ele: null })));
    expect([none.ascentM, none.distanceM]).toEqual([0, record(CLEAN).distanceM]);
  });

  it('are thinned where a recording has more than a track may hold', () => {
    const points = Array.from({ length: LINE_MAX_POINTS + 2 }, (_, index) => ({
      t: MORNING_MS + index * 2000,
      lat: index * 2e-5,
      lon: 7,
      acc: 5,
    }));
    const track = finish(finishTrack([points]));
    expect(track.samples.length).toBeLessThanOrEqual(LINE_MAX_POINTS);
    expect(track.samples.at(-1).lat).toBe(points.at(-1).lat);
  });
});

describe('a recording under way', () => {
  const entries = [
    START,
    ...displaced(OUTING, 100, 2, 5000).slice(0, 1500),
    { t: OUTING[1499].t, event: 'pause' },
    ...OUTING.slice(1500, 1600),
    { t: OUTING[1600].t, event: 'resume' },
    ...OUTING.slice(1600),
  ] as JournalEntry[];

  it.each([1, 2, 3])(
    'shows what Stop would save, however it is batched and stored (seed %i)',
    (seed) => {
      const random = seededRandom(seed);
      const live = new LiveTrack();
      let state = NOT_STARTED;
      for (let end = 0; end < entries.length;) {
        const batch = entries.slice(end, (end += 1 + random.int(40)));
        const step = condition(JSON.parse(JSON.stringify(state)), batch);
        state = step.state;
        live.add(step.points);
        const nowMs = batch.at(-1).t;
        const view = live.view(state, nowMs);
        if (random() > 0.2 && end < entries.length) continue;
        const {
          samples,
          segmentStarts: _starts,
          ...figures
        } = record(entries.slice(1, end), nowMs);
        expect(view).toMatchObject(figures);
        expect(new Set(view.chunks.flat().map((point: TrackPoint) => point.t)).size).toBe(
          samples.length,
        );
      }
    },
  );

  it('holds a bounded state, and redraws only a short tail', () => {
    const live = new LiveTrack();
    const { state, points } = condition(NOT_STARTED, [
      START,
      ...walk([offset(0, 0), offset(0, 20_000)]),
    ]);
    live.add(points);
    const [before, after] = [live.view(state, 0).chunks, live.view(state, 0).chunks];
    expect(JSON.stringify(state).length).toBeLessThan(20_000);
    expect(before.length).toBeGreaterThan(15);
    expect(before.every((chunk) => chunk.length <= 500)).toBe(true);
    expect(before.slice(0, -2).every((chunk, index) => chunk === after[index])).toBe(true);
  });

  it('tells the present speed, and 0 at a rest', () => {
    const speedAt = (index: number) => {
      const { state } = condition(NOT_STARTED, [START, ...OUTING.slice(0, index)]);
      return new LiveTrack().view(state, OUTING[index].t).speedMps;
    };
    expect(speedAt(1)).toBeNull();
    expect(Math.abs(speedAt(500) - 1.2)).toBeLessThan(0.5);
    expect(speedAt(1200)).toBe(0);
    expect(Math.abs(speedAt(1800) - 3)).toBeLessThan(0.6);
  });
});
