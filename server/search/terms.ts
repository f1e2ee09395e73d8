import { foldText } from '@/core/text';
import type { LatLon } from '@/types/geo';

const CELLS_PER_DEGREE = 2;
const CELL_COLUMNS = 360 * CELLS_PER_DEGREE;
/** Each tier is searched apart, so that a thousand springs cannot crowd out a town. */
const TIER_FLOORS = [0, 0.3, 0.6];
export const TIERS = TIER_FLOORS.map((_, tier) => tier);

/** Letters and digits only, so a word is safe in any pattern. Catalan's "l·l" is not a break. */
export function wordsOf(text: string): string[] {
  return (
    foldText(text.normalize('NFKC'))
      .replaceAll('·', '')
      .match(/[\p{L}\p{N}\p{M}]+/gu) ?? []
  );
}

export function tierOf(importance: number): number {
  return TIER_FLOORS.findLastIndex((floor) => importance >= floor);
}

export function cellOf({ lat, lon }: LatLon): number {
  const column = Math.floor((lon + 540) * CELLS_PER_DEGREE) % CELL_COLUMNS;
  return Math.floor((lat + 90) * CELLS_PER_DEGREE) * CELL_COLUMNS + column;
}

/** The point's own cell and the eight round it. */
export function cellsAround({ lat, lon }: LatLon): number[] {
  const steps = [-1, 0, 1].map((step) => step / CELLS_PER_DEGREE);
  return steps.flatMap((north) =>
    steps.map((east) => cellOf({ lat: lat + north, lon: lon + east })),
  );
}
