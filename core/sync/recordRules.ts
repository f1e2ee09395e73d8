import { lineOf } from '@/core/geo/line';
import { polygonProblem } from '@/core/polygon/rules';
import type { KindAndRecord } from '@/types/library';
import type { RoutePoint } from '@/types/records';

// A surrogate pair is matched first, so that only half a pair reaches the second branch.
const PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
/** Far above any flight, and far below where sums of heights overflow. */
const MAX_HEIGHT_M = 100_000;
/** Compared as text. It spares the dates that GPS units give after a week-number rollover. */
const FIRST_IMPOSSIBLE_YEAR = '2200';
/** Some languages write "no time" as the year 1, which as `deletedAt` would delete the record. */
const FIRST_EDIT_YEAR = '1900';
const MAX_DURATION_S = 10 * 366 * 24 * 3600;

/** Without NUL, which cuts text short in SQLite, and half pairs, which no encoder accepts. */
export function storableText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, '$1');
}

export function orderedSegmentStarts(starts: readonly number[], pointCount: number): number[] {
  return [...new Set(starts)]
    .filter((start) => start > 0 && start < pointCount)
    .sort((a, b) => a - b);
}

/** What a record of the right shape can still hold that would break a device, or null. */
export function faultOf({ kind, record }: KindAndRecord): string | null {
  for (const [field, value] of Object.entries(record)) {
    if (typeof value === 'string' && storableText(value) !== value) {
      return `${field}: It holds a character that cannot be stored.`;
    }
  }
  for (const field of ['updatedAt', 'deletedAt'] as const) {
    const time = record[field];
    if (time && time < FIRST_EDIT_YEAR) return `${field}: It is too far in the past.`;
  }
  if (kind === 'polygon') return polygonProblem(record.vertices);
  if (kind === 'marker') return faultOfPoint(record);

  const { points, segmentStarts } = lineOf(record);
  if (!risesBelow(segmentStarts, points.length, 1)) {
    return 'segmentStarts: They must rise, and lie within the points.';
  }
  const legEnds = (kind === 'route' && record.legs?.map((leg) => leg.endIndex)) || [];
  if (!risesBelow(legEnds, points.length, 0)) {
    return 'legs: Their ends must rise, and lie within the points.';
  }
  if (kind === 'track') {
    for (const field of ['startedAt', 'endedAt'] as const) {
      if (isFarFuture(record[field])) return `${field}: It is too far in the future.`;
    }
    for (const field of ['movingTimeS', 'elapsedS'] as const) {
      if ((record[field] ?? 0) > MAX_DURATION_S) return `${field}: It is over ten years.`;
    }
  }
  for (let index = 0; index < points.length; index++) {
    const fault = faultOfPoint(points[index]!);
    if (fault) return `${kind === 'route' ? 'points' : 'samples'}.${index}.${fault}`;
  }
  return null;
}

function faultOfPoint({ ele, t }: RoutePoint): string | null {
  if (Math.abs(ele ?? 0) > MAX_HEIGHT_M) return 'ele: It is not a height on Earth.';
  return isFarFuture(t) ? 't: It is too far in the future.' : null;
}

export function isFarFuture(time: string | null | undefined): boolean {
  return (time ?? '') >= FIRST_IMPOSSIBLE_YEAR;
}

function risesBelow(indexes: readonly number[], limit: number, leastStep: number): boolean {
  return indexes.every(
    (value, at) => value < limit && (at === 0 || value >= indexes[at - 1]! + leastStep),
  );
}
