import { expect, test } from 'vitest';
import { andBack, courseOf, follow, lineThrough } from '@/e2e/support/courses';
import { inTurn, offset, stand, walk, withNoise } from '@/e2e/support/walks';
import { Course } from './Course';
import { plannedDurationS } from './duration';
import { landmarksAlong } from './landmarks';

const HOUR_S = 3600;
const level = lineThrough([
  [0, 0],
  [9000, 0],
]);
const climb = lineThrough([
  [0, 0, 0],
  [4000, 0, 1000],
]);
const ratio = (actual: number, expected: number) => Math.abs(actual / expected - 1);

test.each([
  ['hike', 4],
  ['bike', 15],
  ['ski', 10],
  ['run', 9],
  ['other', 4],
] as const)('the first ETA for %s is at %i km/h', (activity, kmH) => {
  const course = new Course({ points: level, segmentStarts: [] }, activity);
  const [step] = follow(course, stand(level[0], 0));
  expect(step.timeLeftS).toBeCloseTo((9 / kmH) * HOUR_S, 0);
});

test('the ETA goes by the last ten minutes alone', () => {
  const fast = walk([offset(0, 0), offset(3000, 0)], { speedMps: 3 });
  const slow = walk([offset(3000, 0), offset(3660, 0)], { speedMps: 1 });
  const steps = follow(courseOf(level), withNoise(inTurn(fast, slow), 1));
  expect(ratio(steps[999].timeLeftS, 6000 / 3)).toBeLessThan(0.03);
  expect(ratio(steps.at(-1).timeLeftS, 5340)).toBeLessThan(0.03);
});

test('the ETA is hidden during a rest, whatever the GPS drift, and comes back', () => {
  const fixes = inTurn(walk(level.slice(0, 13)), stand(level[12], 900), walk(level.slice(12, 19)));
  for (let seed = 0; seed < 10; seed++) {
    const steps = follow(courseOf(level), withNoise(fixes, seed, { horizontalM: 4.5 }));
    expect(steps.slice(1500, 1900).every((step) => step.timeLeftS === null)).toBe(true);
    expect(steps.at(-1).timeLeftS).not.toBeNull();
  }
});

test('the drive to the trailhead does not count as pace', () => {
  const drive = walk([offset(0, 5000), offset(0, 0)], { speedMps: 20 });
  const steps = follow(courseOf(level), inTurn(drive, walk(level.slice(0, 6))));
  expect(ratio(steps.at(-1).timeLeftS, 8500 / 1.2)).toBeLessThan(0.1);
});

test('4 km rising 1,000 m on foot takes between 2 h 40 and 3 h 50', () => {
  const [step] = follow(courseOf(climb), stand(climb[0], 0));
  expect(step.timeLeftS).toBeCloseTo(HOUR_S, -1);
  expect(step.timeLeftWithClimbsS).toBeGreaterThan((2 + 40 / 60) * HOUR_S);
  expect(step.timeLeftWithClimbsS).toBeLessThan((3 + 50 / 60) * HOUR_S);
  expect(step.timeLeftWithClimbsS).toBeCloseTo(
    plannedDurationS({ distanceM: 4000, ascentM: 1000, descentM: 0 }, 'hike'),
    -1,
  );
});

test.each([0.25, 0.6])(
  'the estimate learns a pace of %d m/s uphill, and ignores lunch',
  (speedMps) => {
    const pace = { speedMps, intervalS: 5 };
    const fixes = inTurn(
      walk(climb.slice(0, 11), pace),
      stand(climb[10], HOUR_S, pace),
      walk(climb.slice(10, 21), pace),
    );
    const last = follow(courseOf(climb), withNoise(fixes, 2)).at(-1);
    expect(ratio(last.remainingAscentM, 500)).toBeLessThan(0.01);
    expect(ratio(last.timeLeftWithClimbsS, 2000 / speedMps)).toBeLessThan(0.1);
  },
);

test('missing heights are unknown, not sea level', () => {
  const bare = climb.map(({ lat, lon }) => ({ lat, lon }));
  expect(follow(courseOf(bare), stand(climb[0], 0))[0]).toMatchObject({
    remainingAscentM: null,
    timeLeftWithClimbsS: null,
  });
  const holed = climb.map((point, index) => (index % 4 ? bare[index] : point));
  expect(follow(courseOf(holed), stand(climb[0], 0))[0].remainingAscentM).toBeCloseTo(1000);
});

test('markers beside the line are listed in order, once for each visit', () => {
  const course = courseOf(
    lineThrough(
      andBack([
        [0, 0],
        [1000, 0],
      ]),
      2,
    ),
  );
  const named = (name: string, east: number, north: number) => ({ name, ...offset(east, north) });
  const places = [named('summit', 1010, 0), named('spring', 300, 30), named('far', 500, 80)];
  expect(
    landmarksAlong(course, places).map(({ place, alongM }) => [
      place.name,
      Math.round(alongM / 10) * 10,
    ]),
  ).toEqual([
    ['spring', 300],
    ['summit', 1000],
    ['spring', 1700],
  ]);
});
