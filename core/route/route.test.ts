import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { measureLine } from '@/core/geo/line';
import { destination, haversineM } from '@/core/geo/sphere';
import { routeSchema } from '@/types/records';
import * as edits from './edits';
import { layOut, type Question } from './layout';
import { emptyPlan, type Plan } from './plan';
import { geometryOfPlan, planOfRoute } from './savedRoute';

const at = (eastM: number, northM: number) =>
  destination(destination({ lat: 0, lon: 0 }, 90, eastM), 0, northM);
/** The ground rises northwards by one in ten. */
const onGround = ({ lat, lon }) => ({ lat, lon, ele: lat * 11_119.5 });

/** Trails run east or west, then north or south. There are none south of the equator. */
function answerTo(question: Question) {
  if ('heightsOf' in question) return { points: question.heightsOf.map(onGround) };
  const { from, to } = question.snap;
  if (from.lat < 0 || to.lat < 0) return { reason: 'No trail.', isTemporary: false };
  return {
    points: [from, { lat: from.lat, lon: to.lon }, to].map(onGround),
    grade: 'alpine_hiking',
  };
}

function solved(plan: Plan) {
  const answers = new Map();
  for (;;) {
    const layout = layOut(plan, answers, true);
    if (layout.questions.length === 0) return layout;
    for (const question of layout.questions) answers.set(question.key, answerTo(question));
  }
}

const after = (plan: Plan, ...steps: edits.Edit[]) =>
  steps.reduce((current, edit) => edit(current, solved(current)), plan);
const offline = (plan: Plan) => layOut(plan, new Map(), false);
const figures = ({ distanceM, ascentM, descentM }) =>
  [distanceM, ascentM, descentM].map(Math.round);
const NOW = '2026-06-01T10:00:00Z';
const routeOf = (geometry) =>
  routeSchema.parse({
    id: crypto.randomUUID(),
    name: 'Loop',
    activity: 'hike',
    source: 'drawn',
    createdAt: NOW,
    updatedAt: NOW,
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    ...geometry,
  });

const mixed = after(
  emptyPlan('hike'),
  edits.addWaypoint(at(0, 0), 'trail'),
  edits.addWaypoint(at(300, 400), 'trail'),
  edits.addWaypoint(at(600, 800), 'freehand'),
);

describe('a plan of one trail leg and one straight leg', () => {
  test('measures both', () => {
    expect(figures(solved(mixed))).toEqual([700 + 500, 80, 0]);
    expect(solved(mixed).heights).toBe('all');
    expect(solved(mixed).legs.map(({ grade }) => grade)).toContain('alpine_hiking');
  });

  test.each([
    ['reversing keeps the course', edits.reverse(true), [1200, 0, 80]],
    ['returning adds a leg', edits.returnToStart('freehand'), [2200, 80, 80]],
    ['moving a point redraws both its legs', edits.moveWaypoint(1, at(600, 0)), [600 + 800, 80, 0]],
    ['deleting the middle point joins its neighbours', edits.removeWaypoint(1), [1000, 80, 0]],
    ['deleting the start drops the first leg', edits.removeWaypoint(0), [500, 40, 0]],
    ['deleting the end drops the last leg', edits.removeWaypoint(2), [700, 40, 0]],
    ['inserting a point changes nothing yet', edits.insertWaypoint(0), [1200, 80, 0]],
    [
      'dragging out a new point bends the leg',
      edits.insertWaypoint(1, at(600, 400)),
      [1400, 80, 0],
    ],
    ['straightening a leg', edits.redrawLeg(0, 'freehand'), [1000, 80, 0]],
    [
      'a stroke keeps its bends',
      edits.addStroke([at(600, 900), at(700, 900), at(700, 800)]),
      [1500, 90, 10],
    ],
    ['clearing', edits.clear, [0, 0, 0]],
  ])('%s', (_, edit, expected) => expect(figures(solved(after(mixed, edit)))).toEqual(expected));

  test('a second tap on the same spot adds nothing', () => {
    expect(after(mixed, edits.addWaypoint(at(600, 800.1), 'trail'))).toBe(mixed);
  });

  test('a leg that cannot be snapped is straight, has its reason and still gets heights', () => {
    const layout = solved(after(mixed, edits.addWaypoint(at(600, -200), 'trail')));
    expect(layout.legs[2]).toMatchObject({ state: 'refused', refusal: { reason: 'No trail.' } });
    expect(figures(layout)).toEqual([2200, 80, 100]);
  });

  test('offline it asks nothing, and once settled it needs nothing', () => {
    expect(offline(mixed)).toMatchObject({ questions: [], heights: 'none' });
    expect(offline(mixed).legs[0].refusal.reason).toBe('Trail snapping needs a connection.');
    expect(offline(after(mixed, edits.settle)).line).toEqual(solved(mixed).line);
  });

  test('another activity snaps trail legs again, but only online', () => {
    const settled = after(mixed, edits.settle);
    const asked = (canSnap) =>
      layOut(after(settled, edits.changeActivity('bike', canSnap)), new Map(), true).questions;
    expect([asked(true), asked(false)]).toMatchObject([[{ snap: { activity: 'bike' } }], []]);
  });
});

test('a straight leg starts where the trail leg before it really ended', () => {
  const [snap] = layOut(mixed, new Map(), true).questions;
  const layout = layOut(mixed, new Map([[snap.key, { points: [at(0, 0), at(300, 300)] }]]), true);
  expect([layout.waypoints[1], layout.legs[1].points[0]]).toEqual([at(300, 300), at(300, 300)]);
});

describe('a route that was not drawn here', () => {
  const points = Array.from({ length: 100 }, (_, index) =>
    onGround(at(index * 10 + (index < 50 ? 0 : 5000), (index % 2) * 10)),
  );
  const route = routeOf({ points, segmentStarts: [50] });

  test('keeps its points, and its gap counts for nothing', () => {
    const plan = planOfRoute(route);
    expect(offline(plan).line).toEqual({ points, segmentStarts: [50] });
    expect(offline(after(plan, edits.reverse(true))).line).toEqual({
      points: points.toReversed(),
      segmentStarts: [50],
    });
  });

  test('keeps its bends when a handle is moved', () => {
    const movedM = solved(after(planOfRoute(route), edits.moveWaypoint(0, at(0, 10)))).distanceM;
    expect(movedM - measureLine(route).distanceM).toBeCloseTo(10 - Math.hypot(10, 10), 1);
  });

  test('legs that do not fit the points are ignored', () => {
    const plan = planOfRoute({
      ...route,
      legs: [{ endIndex: 5000, mode: 'trail' }],
      segmentStarts: [50, 700],
    });
    expect(offline(plan).line).toEqual({ points, segmentStarts: [50] });
  });
});

test('after any edits the legs join up, and the saved route opens again as the same line', () => {
  const position = fc
    .tuple(fc.integer({ min: -2, max: 9 }), fc.integer({ min: -2, max: 9 }))
    .map(([x, y]) => at(x * 100, y * 100));
  const mode = fc.constantFrom('trail', 'freehand');
  const index = fc.nat(6);
  const add = fc.tuple(position, mode).map(([to, how]) => edits.addWaypoint(to, how));
  const edit = fc.oneof(
    { arbitrary: add, weight: 5 },
    fc.array(position, { maxLength: 4 }).map(edits.addStroke),
    fc.tuple(index, position).map(([which, to]) => edits.moveWaypoint(which, to)),
    fc
      .tuple(index, fc.option(position, { nil: undefined }))
      .map(([which, to]) => edits.insertWaypoint(which, to)),
    fc.tuple(index, mode).map(([which, how]) => edits.redrawLeg(which, how)),
    index.map(edits.removeWaypoint),
    fc.constantFrom(
      edits.reverse(true),
      edits.settle,
      edits.returnToStart('trail'),
      edits.changeActivity('bike', true),
    ),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 14, size: 'max' }), (steps) => {
      const plan = after(emptyPlan('hike'), ...steps);
      const layout = solved(plan);
      fc.pre(layout.line.points.length > 1);
      layout.legs.forEach(({ points, endIndex }, at) => {
        expect(haversineM(points[0], layout.waypoints[at])).toBe(0);
        expect(haversineM(points.at(-1), layout.line.points[endIndex])).toBe(0);
      });
      const legsM = layout.legs.map(
        ({ points }) => measureLine({ points, segmentStarts: [] }).distanceM,
      );
      expect(legsM.reduce((sum, legM) => sum + legM)).toBeCloseTo(layout.distanceM, 3);
      const reopened = solved(planOfRoute(routeOf(geometryOfPlan(plan, layout))));
      expect(reopened.distanceM).toBeCloseTo(layout.distanceM, 1);
      expect(reopened.ascentM).toBeCloseTo(layout.ascentM, 1);
    }),
    { seed: 8, numRuns: 300 },
  );
});
