import { measureLine } from '@/core/geo/line';
import type { LatLon, Line, Point } from '@/types/geo';
import type { SnapRequest } from '@/types/geoApi';
import { densify } from './densify';
import { positionOf, type Course, type Leg, type Plan } from './plan';

export const SNAPPING_OFFLINE = 'Trail snapping needs a connection';
const HEIGHT_STEP_M = 30;
const HEIGHT_STEPS_MAX = 1000;

/** Something that only the server knows. The key names the question, not the leg that asks it. */
export type Question = { key: string } & ({ snap: SnapRequest } | { heightsOf: Point[] });

export interface Refusal {
  reason: string;
  isTemporary: boolean;
}
export type Answer = Course | Refusal;

export interface DrawnLeg extends Course {
  /** `waiting` and `refused` are trail legs that are drawn straight. */
  state: 'drawn' | 'waiting' | 'refused';
  refusal?: Refusal;
  /** False while the server may yet change the course or its heights. */
  isSettled: boolean;
  /** Where the leg ends in the whole line. */
  endIndex: number;
}

export interface Layout {
  /** Where each waypoint is shown: on the trail, once a leg beside it has been snapped. */
  waypoints: LatLon[];
  legs: DrawnLeg[];
  line: Line;
  distanceM: number;
  ascentM: number;
  descentM: number;
  distanceAtM: Float64Array;
  heights: 'all' | 'some' | 'none';
  questions: Question[];
}

const strokeNumbers = new WeakMap<LatLon[], number>();
let strokeCount = 0;

function strokeNumber(via: LatLon[] | undefined): number {
  if (!via?.length) return 0;
  if (!strokeNumbers.has(via)) strokeNumbers.set(via, ++strokeCount);
  return strokeNumbers.get(via)!;
}

const keyOf = (what: string | number, from: LatLon, to: LatLon) =>
  `${what} ${from.lat},${from.lon} ${to.lat},${to.lon}`;
const isAt = (a: LatLon, b: LatLon) => a.lat === b.lat && a.lon === b.lon;

function withHeightSteps(corners: LatLon[]): Point[] {
  const { distanceM } = measureLine({ points: corners, segmentStarts: [] });
  return densify(corners, Math.max(HEIGHT_STEP_M, distanceM / HEIGHT_STEPS_MAX));
}

/**
 * Works out the whole route from the plan and the answers so far. Answers are looked up by their
 * question, so the order in which they came, and edits made meanwhile, cannot mix up the legs.
 */
export function layOut(
  plan: Plan,
  answers: ReadonlyMap<string, Answer>,
  isOnline: boolean,
): Layout {
  const questions = new Map<string, Question>();
  const ask = (question: Question): Answer | undefined => {
    const answer = answers.get(question.key);
    if (answer) return answer;
    if (!isOnline) return { reason: `${SNAPPING_OFFLINE}.`, isTemporary: true };
    questions.set(question.key, question);
  };

  const taps = plan.start ? [plan.start, ...plan.legs.map(({ to }) => to)] : [];
  const outcomes = plan.legs.map(({ kept, mode, activity, to }, index) => {
    const from = taps[index]!;
    if (kept || mode !== 'trail') return kept;
    return ask({ key: keyOf(activity, from, to), snap: { activity, from, to } });
  });
  const courses = outcomes.map((outcome) => (outcome && 'points' in outcome ? outcome : undefined));
  const waypoints = taps.map((tap, index) =>
    positionOf(courses[index - 1]?.points.at(-1) ?? courses[index]?.points[0] ?? tap),
  );

  function drawLeg({ mode, via }: Leg, index: number): Omit<DrawnLeg, 'endIndex'> {
    const course = courses[index];
    if (course) return { ...course, state: 'drawn', isSettled: true };
    const [from, to] = [waypoints[index]!, waypoints[index + 1]!];
    if (mode === 'gap') return { points: [from, to], state: 'drawn', isSettled: false };
    const refusal = outcomes[index] as Refusal | undefined;
    if (mode === 'trail' && !refusal)
      return { points: [from, to], state: 'waiting', isSettled: false };

    const state = refusal ? 'refused' : 'drawn';
    const key = keyOf(strokeNumber(via), from, to);
    const known = answers.get(key);
    if (known && 'points' in known) return { ...known, state, refusal, isSettled: !refusal };
    const points = withHeightSteps([from, ...(via ?? []), to]);
    ask({ key, heightsOf: points });
    return { points, state, refusal, isSettled: false };
  }

  const line: Line = { points: [], segmentStarts: [] };
  const legs = plan.legs.map((leg, index): DrawnLeg => {
    const drawn = drawLeg(leg, index);
    const joint = line.points.at(-1);
    // Two legs can snap their shared waypoint to different trails. The step between them counts.
    const points =
      joint && !isAt(joint, drawn.points[0]!) ? [joint, ...drawn.points] : drawn.points;
    const added = leg.mode === 'gap' ? [points[0]!, points.at(-1)!] : points;
    if (joint && joint.ele == null) line.points[line.points.length - 1] = added[0]!;
    for (let at = joint ? 1 : 0; at < added.length; at++) line.points.push(added[at]!);
    if (leg.mode === 'gap') line.segmentStarts.push(line.points.length - 1);
    return { ...drawn, points, endIndex: line.points.length - 1 };
  });

  const { distanceM, ascentM, descentM, distanceAtM } = measureLine(line);
  const heightCount = line.points.reduce((count, { ele }) => count + Number(ele != null), 0);
  return {
    waypoints,
    legs,
    line,
    distanceM,
    ascentM,
    descentM,
    distanceAtM,
    heights: heightCount === 0 ? 'none' : heightCount === line.points.length ? 'all' : 'some',
    questions: [...questions.values()],
  };
}
