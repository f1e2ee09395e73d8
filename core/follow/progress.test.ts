import { describe, expect, test } from 'vitest';
import {
  andBack,
  courseOf,
  follow,
  lineThrough,
  SHAPES,
  twice,
  type Corner,
} from '@/e2e/support/courses';
import { inTurn, MORNING_MS, offset, stand, walk, withNoise } from '@/e2e/support/walks';
import { Course, reverseLine } from './Course';
import { reverseProgress } from './progress';

const SEEDS = Array.from({ length: 12 }, (_, seed) => seed + 1);
const walked = (corners: Corner[], pace = {}) => walk(lineThrough(corners), pace);
const at = (...spots: [east: number, north: number, acc?: number][]) =>
  spots.map(([east, north, acc = 8], index) => ({
    ...offset(east, north),
    acc,
    t: MORNING_MS + index * 1000,
  }));
const retraced = (fixes) => fixes.toReversed().map((fix, index) => ({ ...fix, t: fixes[index].t }));
const alerts = (steps) => steps.filter((step) => step.alert).length;
const expectNear = (actual: number, expected: number, within = 15) =>
  expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThanOrEqual(within);

describe.each([2, 100])('with a point every %i m', (spacingM) => {
  const along = (corners: Corner[]) => courseOf(lineThrough(corners, spacingM));
  const straight = along([
    [0, 0],
    [5000, 0],
  ]);
  const outAndBack = along(
    andBack([
      [0, 0],
      [3000, 0],
    ]),
  );
  const square: Corner[] = [
    [0, 0],
    [1000, 0],
    [1000, 1000],
    [0, 1000],
    [0, 0],
  ];

  test.each([
    ['a closed loop', square],
    ['a loop that ends 40 m short', [...square.slice(0, -1), [0, 40]]],
    ['two laps', twice(square)],
  ])('a first fix nearer the end of %s than its start leaves all of it', (_, corners: Corner[]) => {
    const course = along(corners);
    for (const seed of SEEDS) {
      const waiting = stand(offset(0, 20 + seed * 6), 120);
      const fixes = inTurn(
        waiting,
        walked([
          [0, 20 + seed * 6],
          [0, 0],
          [300, 0],
        ]),
      );
      const steps = follow(course, withNoise(fixes, seed));
      expectNear(steps[0].remainingM, course.lengthM);
      expectNear(steps.at(-1).remainingM, course.lengthM - 300);
      expect(steps.some((step) => step.alert || step.status === 'arrived')).toBe(false);
    }
  });

  test('starting at km 14 of 26 leaves 12 km', () => {
    const course = along([
      [0, 0],
      [0, 26_000],
    ]);
    for (const seed of SEEDS) {
      const steps = follow(
        course,
        withNoise(
          walked([
            [0, 14_000],
            [0, 14_100],
          ]),
          seed,
        ),
      );
      expectNear(steps[0].remainingM, 12_000);
      expect(alerts(steps)).toBe(0);
    }
  });

  test('starting on an out-and-back, the direction of travel picks the leg within 150 m', () => {
    for (const seed of SEEDS) {
      const fromM = 100 + seed * 220;
      const home = follow(
        outAndBack,
        withNoise(
          walked([
            [fromM, 0],
            [fromM - 150, 0],
          ]),
          seed,
        ),
      );
      expectNear(home.at(-1).remainingM, fromM - 150);
      const out = follow(
        outAndBack,
        withNoise(
          walked([
            [fromM, 0],
            [fromM + 150, 0],
          ]),
          seed,
        ),
      );
      expectNear(out.at(-1).remainingM, 6000 - fromM - 150);
    }
  });

  test('half an hour of rest does not change the leg', () => {
    for (const seed of SEEDS.slice(0, 4)) {
      const fixes = inTurn(
        walked([
          [2000, 0],
          [2900, 0],
        ]),
        stand(offset(2900, 0), 1800),
      );
      const steps = follow(outAndBack, withNoise(fixes, seed));
      for (const step of steps.slice(750)) expectNear(step.remainingM, 3100, 20);
      expect(steps.some((step) => step.isWrongWay)).toBe(false);
    }
  });

  test('turning home early on an out-and-back ends on the homeward leg', () => {
    for (const seed of SEEDS) {
      const steps = follow(
        outAndBack,
        withNoise(
          walked([
            [0, 0],
            [1000, 0],
            [500, 0],
          ]),
          seed,
        ),
      );
      expectNear(steps.at(-1).remainingM, 500);
    }
  });

  test('leaving at km 0.5 and rejoining at km 3.5 gives one alert, and a jump within 3 fixes', () => {
    const course = along(square);
    const fixes = walked([
      [0, 0],
      [500, 0],
      [500, 500],
      [0, 500],
      [0, 300],
    ]);
    const rejoin = Math.round(1500 / 1.2);
    for (const seed of SEEDS) {
      const steps = follow(course, withNoise(fixes, seed));
      expect(alerts(steps)).toBe(1);
      expect(steps[rejoin + 2].status).toBe('on');
      expectNear(steps[rejoin + 2].remainingM, 500);
      expectNear(steps.at(-1).remainingM, 300);
    }
  });

  test('a detour on the second lap comes back to the second lap', () => {
    const detour: Corner[] = [
      [500, 0],
      [500, 300],
      [1000, 300],
      [1000, 400],
    ];
    const steps = follow(
      along(twice(square)),
      withNoise(walked([...square, ...detour], { speedMps: 3 }), 1),
    );
    expectNear(steps.at(-1).remainingM, 2600);
  });

  test.each([
    ['a straight line', straight],
    ['two laps', along(twice(square))],
    ['an out-and-back', outAndBack],
  ])('walking 300 m back on %s adds 300 m, and offers Reverse', (_, course) => {
    for (const seed of SEEDS) {
      const steps = follow(
        course,
        withNoise(
          walked([
            [0, 0],
            [900, 0],
            [600, 0],
          ]),
          seed,
        ),
      );
      expectNear(steps.at(-1).remainingM, course.lengthM - 600);
      expect(alerts(steps)).toBe(0);
      expect(steps[750 + 50].isWrongWay).toBe(false);
      expect(steps.at(-1).isWrongWay).toBe(true);
    }
  });

  test.each(['switchbacks', 'zigzags'])('walking 300 m back down %s adds 300 m', (shape) => {
    const course = along(SHAPES[shape]);
    const way = walked(SHAPES[shape]);
    for (const seed of SEEDS) {
      const up = way.slice(0, 400 + seed * 23);
      const steps = follow(course, withNoise(inTurn(up, retraced(up.slice(-251))), seed));
      expectNear(steps.at(-1).alongM, (up.length - 1) * 1.2 - 300, 20);
      expect(steps.at(-1).isWrongWay).toBe(true);
    }
  });

  test('a rest 50 m short of the turning point keeps the outward leg', () => {
    const way = walked([
      [2500, 0],
      [2950, 0],
    ]);
    for (const seed of SEEDS.slice(0, 4)) {
      const steps = follow(outAndBack, withNoise(inTurn(way, stand(offset(2950, 0), 900)), seed));
      for (const step of steps.slice(way.length)) expectNear(step.remainingM, 3050, 20);
    }
  });

  test('three fixes at 60 m alert on the third, with the way back', () => {
    const steps = follow(straight, at([2000, 0], [2000, 60], [2001, 60], [2002, 60], [2003, 60]));
    expect(steps.map((step) => step.alert)).toEqual([false, false, false, true, false]);
    expect(steps.map((step) => step.status)).toEqual(['on', 'on', 'on', 'off', 'off']);
    expectNear(steps[3].remainingM, 2998, 1);
    expectNear(steps[3].wayToLine.distanceM, 60, 1);
    expectNear(steps[3].wayToLine.bearingDeg, 180, 1);
  });

  test('two fixes at 60 m, or any number at 49 m, do not', () => {
    const spots = [0, 60, 60, 10, 60, 60, 49, 49, 49, 49].map((north) => [100, north]);
    expect(alerts(follow(straight, at(...(spots as any))))).toBe(0);
  });

  test('hovering between 48 and 53 m gives one alert', () => {
    const hover = Array.from({ length: 96 }, (_, index) => [100 + index, index % 8 < 4 ? 53 : 48]);
    const fixes = at([100, 0], ...(hover as any));
    expect(alerts(follow(straight, fixes))).toBe(1);
    for (const seed of SEEDS)
      expect(alerts(follow(straight, withNoise(fixes, seed)))).toBeLessThan(2);
  });

  test('after a return that barely counts, the banner comes at 50 m and the alert at 70 m', () => {
    const norths = [0, 53, 53, 53, 38, 53, 53, 53, 69, 71, 90];
    const fixes = at(...(norths.map((north) => [100, north]) as any));
    const minutesApart = fixes.map((fix, index) => ({ ...fix, t: MORNING_MS + index * 240_000 }));
    for (const steps of [follow(straight, fixes), follow(straight, minutesApart)]) {
      expect(steps.flatMap((step, index) => (step.alert ? norths[index] : []))).toEqual([53, 71]);
      expect([steps[4].status, steps[7].status]).toEqual(['on', 'off']);
    }
  });

  test('each real departure gets its alert', () => {
    const steps = follow(
      straight,
      walked([
        [0, 0],
        [100, 90],
        [200, 0],
        [300, 90],
        [400, 35],
        [500, 90],
      ]),
    );
    expect(alerts(steps)).toBe(3);
  });

  test('a weak fix is off the line only beyond 50 m plus its accuracy', () => {
    const within = follow(
      straight,
      at([100, 0], [100, 85, 40], [101, 85, 40], [102, 85, 40], [103, 85, 40]),
    );
    expect(within.at(-1)).toMatchObject({ status: 'on', isWeakSignal: true });
    const beyond = follow(straight, at([100, 0], [100, 95, 40], [101, 95, 40], [102, 95, 40]));
    expect(beyond.at(-1)).toMatchObject({ alert: true, isWeakSignal: true });
    const masts = follow(straight, at([100, 0], [900, 300, 800], [901, 300, 800], [902, 300, 800]));
    expect(masts.at(-1).status).toBe('on');
    expectNear(masts.at(-1).remainingM, 4900, 1);
    const far = follow(straight, at([100, 0], [100, 900, 800], [101, 900, 800], [102, 900, 800]));
    expect(far.at(-1).alert).toBe(true);
  });

  test('on the way to the line there is a distance and no alarm', () => {
    for (const seed of SEEDS) {
      const steps = follow(
        straight,
        withNoise(
          walked([
            [0, 400],
            [0, 0],
            [50, 0],
          ]),
          seed,
        ),
      );
      expect(steps[0]).toMatchObject({ status: 'approaching', remainingM: straight.lengthM });
      expectNear(steps[0].wayToLine.distanceM, 400);
      expect(alerts(steps)).toBe(0);
    }
  });

  test('a wild fix, even on the finish, costs neither the lap nor an arrival', () => {
    const corners: Corner[] = [...twice(square), [-500, 0]];
    const course = along(corners);
    const fixes = walked(corners, { speedMps: 4 }).slice(0, 1300);
    fixes[1100] = { ...fixes[1100], ...offset(-500, 0) };
    fixes[1150] = { ...fixes[1150], ...offset(30_000, 0) };
    const steps = follow(course, fixes);
    expectNear(steps[1101].alongM, 4404);
    expect(steps.at(-1).status).toBe('on');
    expectNear(steps.at(-1).alongM, 5196);
    expect(alerts(steps)).toBe(0);
  });

  test('after a long silence past the turning point, the homeward leg is found', () => {
    const fixes = walked([
      [2000, 0],
      [3000, 0],
      [2350, 0],
    ]);
    const steps = follow(outAndBack, [...fixes.slice(0, 415), ...fixes.slice(1250)]);
    expectNear(steps.at(-1).remainingM, 2350);
  });
});

describe('segments', () => {
  const first = lineThrough([
    [0, 0, 0],
    [1000, 0, 100],
  ]);
  const second = lineThrough([
    [1000, 2000, 900],
    [2000, 2000, 950],
  ]);
  const course = courseOf([...first, ...second], [first.length]);

  test('a lift between two is neither distance, ascent nor a reason for alarm', () => {
    const steps = follow(course, withNoise(walk([...first, ...second], { speedMps: 4 }), 1));
    expectNear(steps[0].remainingM, 2000);
    expectNear(steps[0].remainingAscentM, 150, 2);
    expect(steps[500].status).toBe('inGap');
    expectNear(steps[500].remainingM, 1000);
    expectNear(steps[500].wayToLine.distanceM, 1000);
    expect(alerts(steps)).toBe(0);
    expect(steps.at(-1).status).toBe('arrived');
  });

  test('walking away from the gap is off track', () => {
    expect(
      alerts(
        follow(
          course,
          walked([
            [800, 0],
            [1000, 0],
            [1000, -700],
          ]),
        ),
      ),
    ).toBe(1);
  });

  test('reversing keeps the gap where it is', () => {
    const reversed = new Course(reverseLine(course.line), 'hike');
    expectNear(reversed.lengthM, course.lengthM, 0.01);
    expect(reversed.gaps[0]).toMatchObject({ from: second[0], to: first.at(-1) });
  });
});

describe('reverse', () => {
  function afterReversing(corners: Corner[], before: Corner[], after: Corner[]) {
    const course = courseOf(lineThrough(corners));
    const fixes = inTurn(walked(before), walked(after));
    const turn = walked(before).length;
    const last = follow(course, fixes.slice(0, turn)).at(-1);
    const reversed = new Course(reverseLine(course.line), 'hike');
    return {
      last,
      steps: follow(reversed, fixes.slice(turn), reverseProgress(course, last.progress)),
    };
  }

  test('turning back on the first of two laps leaves only the way walked', () => {
    const { steps } = afterReversing(
      SHAPES['two laps'],
      [
        [0, 0],
        [400, 0],
      ],
      [
        [400, 0],
        [0, 0],
      ],
    );
    expectNear(steps[0].remainingM, 400);
    expect(steps.at(-1).status).toBe('arrived');
  });

  test('a loop begun the other way round is offered, and keeps its whole length', () => {
    const { last, steps } = afterReversing(
      SHAPES['two laps'],
      [
        [0, 0],
        [0, 300],
      ],
      [
        [0, 300],
        [0, 400],
      ],
    );
    expect(last).toMatchObject({ isWrongWay: true, status: 'on' });
    expectNear(last.remainingM, 4000);
    expectNear(steps.at(-1).remainingM, 3600);
  });

  test('setting out from the far end is not an arrival', () => {
    const { last, steps } = afterReversing(
      [
        [0, 0],
        [900, 0],
      ],
      [
        [900, 0],
        [750, 0],
      ],
      [
        [750, 0],
        [700, 0],
      ],
    );
    expect(last).toMatchObject({ isWrongWay: true, status: 'on' });
    expectNear(steps.at(-1).remainingM, 700);
  });
});

test('progress survives being stored as JSON after any fix', () => {
  const points = lineThrough(SHAPES['switchbacks up and down']);
  const course = courseOf(points);
  const fixes = withNoise(walk(points), 3);
  const steps = follow(course, fixes);
  for (let cut = 1; cut < fixes.length; cut += 211) {
    const stored = JSON.parse(JSON.stringify(steps[cut - 1].progress));
    expect(follow(course, fixes.slice(cut), stored).at(-1)).toEqual(steps.at(-1));
  }
});

test('a repeated fix does not count towards the alert, and a clock set back does not freeze it', () => {
  const course = courseOf(
    lineThrough([
      [0, 0],
      [5000, 0],
    ]),
  );
  const [on, off] = at([100, 0], [100, 60]);
  expect(alerts(follow(course, [on, off, off, off, on]))).toBe(0);
  const anHourEarlier = walked(
    [
      [100, 0],
      [200, 0],
    ],
    { startMs: MORNING_MS - 3_600_000 },
  );
  expectNear(follow(course, [on, ...anHourEarlier]).at(-1).remainingM, 4800, 1);
});

test('a line with no length is refused', () => {
  expect(() => courseOf([offset(0, 0), offset(0, 0)])).toThrow('no length');
  expect(() => courseOf([offset(0, 0), offset(900, 0)], [1])).toThrow('no length');
});
