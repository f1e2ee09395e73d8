import { Course } from '@/core/follow/Course';
import { guidanceOf } from '@/core/follow/guidance';
import { advance, NO_PROGRESS } from '@/core/follow/progress';
import { haversineM, interpolate } from '@/core/geo/sphere';
import type { Fix, Point } from '@/types/geo';
import { offset, TRAILHEAD } from './walks';

/** Metres east, north and up. */
export type Corner = [number, number, number?];

/** A line through the corners with a point at least every `spacingM`. */
export function lineThrough(corners: Corner[], spacingM = 100, origin: Point = TRAILHEAD): Point[] {
  const ends = corners.map(([east, north, up]) => offset(east, north, up, origin));
  return ends.flatMap((to, index) => {
    if (index === 0) return [to];
    const from = ends[index - 1];
    const steps = Math.max(1, Math.ceil(haversineM(from, to) / spacingM - 0.01));
    return Array.from({ length: steps }, (_, step) => ({
      ...interpolate(from, to, (step + 1) / steps),
      ele: from.ele == null ? null : from.ele + ((to.ele - from.ele) * (step + 1)) / steps,
    }));
  });
}

export const curve = (steps: number, at: (turn: number) => Corner): Corner[] =>
  Array.from({ length: steps + 1 }, (_, step) => at((2 * Math.PI * step) / steps));

export const andBack = (corners: Corner[]) => [...corners, ...corners.slice(0, -1).reverse()];
export const twice = (corners: Corner[]) => [...corners, ...corners.slice(1)];

const square: Corner[] = [
  [0, 0],
  [500, 0],
  [500, 500],
  [0, 500],
  [0, 0],
];
const switchbacks = Array.from({ length: 10 }, (_, leg): Corner[] => [
  [leg % 2 ? 100 : 0, leg * 15],
  [leg % 2 ? 0 : 100, leg * 15],
]).flat();

export const SHAPES = {
  loop: square,
  'two laps': twice(square),
  'two laps of a stadium': twice(
    curve(40, (turn) => [60 * Math.sin(turn), 60 - 60 * Math.cos(turn)]),
  ),
  'out-and-back': andBack([
    [0, 0],
    [600, 0],
    [1000, 300],
  ]),
  'figure of eight': curve(32, (turn) => [400 * Math.sin(turn), 200 * Math.sin(2 * turn)]),
  lollipop: [
    [0, 0],
    [400, 0],
    [600, 150],
    [600, -150],
    [400, 0],
    [0, 0],
  ],
  switchbacks,
  zigzags: Array.from({ length: 11 }, (_, leg) => [leg % 2 ? 100 : 0, leg * 15]),
  'switchbacks up and down': andBack(switchbacks),
} satisfies Record<string, Corner[]>;

export const courseOf = (points: Point[], segmentStarts: number[] = []) =>
  new Course({ points, segmentStarts }, 'hike');

/** The guidance after each fix. */
export function follow(course: Course, fixes: Fix[], from = NO_PROGRESS) {
  let progress = from;
  return fixes.map((fix) => {
    const step = advance(course, progress, fix);
    progress = step.progress;
    return { ...guidanceOf(course, progress), alert: step.alert, progress };
  });
}
