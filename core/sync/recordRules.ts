import { lineOf, measureLine } from '@/core/geo/line';
import type { KindAndRecord } from '@/types/library';

// A surrogate pair is matched first, so that only half a pair reaches the second branch.
const PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Without NUL, which cuts text short in SQLite, and half pairs, which no encoder accepts. */
export function storableText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, '$1');
}

export function risesWithin(indexes: readonly number[], pointCount: number): boolean {
  return indexes.every((value, at) => value < pointCount && (at === 0 || value > indexes[at - 1]!));
}

export function orderedSegmentStarts(starts: readonly number[], pointCount: number): number[] {
  return [...new Set(starts)]
    .filter((start) => start > 0 && start < pointCount)
    .sort((a, b) => a - b);
}

/** The figures that follow from the geometry. Those that a record claims are never trusted. */
export function figuresOf({ kind, record }: KindAndRecord): Record<string, number> {
  if (kind === 'marker' || kind === 'polygon') return {};
  const { distanceM, ascentM, descentM } = measureLine(lineOf(record));
  return { distanceM, ascentM, descentM };
}
