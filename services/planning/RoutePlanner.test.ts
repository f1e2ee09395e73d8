import { setImmediate as tick } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { addWaypoint, clear, moveWaypoint, removeWaypoint } from '@/core/route/edits';
import { emptyPlan, PLAN_MAX_LEGS } from '@/core/route/plan';
import { seededRandom } from '@/e2e/support/random';
import { ApiError } from '@/services/api/ApiError';
import { RoutePlanner } from './RoutePlanner';

const at = (step: number) => ({ lat: step / 1000, lon: (step % 3) / 1000 });
const courseFor = (question) => ({
  points: question.snap
    ? [question.snap.from, { lat: question.snap.from.lat, lon: 0.01 }, question.snap.to]
    : question.heightsOf.map((point) => ({ ...point, ele: 7 })),
});

/** A planner whose server answers only when told to, even after a request is called off. */
function setUp(plan = emptyPlan('hike')) {
  const waiting = [];
  const planner = new RoutePlanner(
    plan,
    (question) =>
      new Promise((resolve, reject) =>
        waiting.push({ answer: () => resolve(courseFor(question)), reject }),
      ),
  );
  planner.run(true);
  const answerAll = async () => {
    for (; waiting.length > 0; await tick()) waiting.pop().answer();
  };
  const draw = (...steps) => steps.forEach((step) => planner.apply(addWaypoint(at(step), 'trail')));
  const states = () => planner.store.getState().layout.legs.map(({ state }) => state);
  return { planner, waiting, answerAll, draw, states };
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'fast edits and late replies give the same route as patient ones (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const [hasty, patient] = [setUp(), setUp()];
    for (let step = 0; step < 80; step++) {
      const add = addWaypoint(at(step), random() < 0.7 ? 'trail' : 'freehand');
      const action = [
        add,
        add,
        add,
        add,
        moveWaypoint(random.int(9), at(-step)),
        removeWaypoint(random.int(9)),
        'undo',
        'redo',
      ][random.int(8)];
      for (const { planner } of [hasty, patient]) {
        if (typeof action === 'string') planner[action]();
        else planner.apply(action);
      }
      await patient.answerAll();
      if (random() < 0.4) hasty.waiting.splice(random.int(hasty.waiting.length), 1)[0]?.answer();
      await tick();
    }
    await hasty.answerAll();
    expect(hasty.states().length).toBeGreaterThan(10);
    expect(hasty.planner.store.getState().layout).toEqual(patient.planner.store.getState().layout);
  },
);

test('undo and redo, of a clear too, ask the server nothing again', async () => {
  const { planner, waiting, answerAll, draw, states } = setUp();
  draw(1, 2, 3);
  await answerAll();
  planner.apply(clear);
  planner.undo();
  planner.undo();
  planner.redo();
  expect([states(), waiting]).toEqual([['drawn', 'drawn'], []]);
});

test('a passing failure is tried again on reconnecting, and a refusal is not', async () => {
  const { planner, waiting, answerAll, draw, states } = setUp();
  draw(1, 2, 3);
  waiting.shift().reject(new ApiError(0, 'timeout', 'Too slow.'));
  waiting.shift().reject(new ApiError(422, 'off_trail', 'No trail.'));
  await tick();
  await answerAll();
  expect([states(), planner.store.getState().canRetry]).toEqual([['refused', 'refused'], true]);
  planner.run(false);
  planner.run(true);
  await answerAll();
  expect([states(), planner.store.getState().canRetry]).toEqual([['drawn', 'refused'], false]);
});

test('saving waits for the legs, four of which are asked for at a time', async () => {
  const { planner, waiting, answerAll, draw } = setUp();
  draw(1, 2, 3, 4, 5, 6, 7);
  expect(waiting).toHaveLength(4);
  const settled = planner.settled();
  await answerAll();
  expect((await settled).layout.line.points).toHaveLength(13);
});

test('a server that never answers does not hold a save up', async () => {
  vi.useFakeTimers();
  const { planner, draw } = setUp();
  draw(1, 2);
  const settled = planner.settled();
  vi.runAllTimers();
  vi.useRealTimers();
  expect((await settled).layout.legs).toMatchObject([{ state: 'waiting' }]);
});

test('a leg past the limit is refused', () => {
  const legs = Array.from({ length: PLAN_MAX_LEGS }, (_, step) => ({
    to: at(step + 1),
    mode: 'trail',
    activity: 'hike',
  }));
  const { planner } = setUp({ activity: 'hike', start: at(0), legs });
  expect([planner.apply(addWaypoint(at(-1), 'trail')), planner.apply(removeWaypoint(0))]).toEqual([
    false,
    true,
  ]);
});
