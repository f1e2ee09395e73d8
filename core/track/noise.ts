import type { Fix } from '@/types/geo';

/** The accuracy that the filters are sized for: a phone under an open sky. */
export const TYPICAL_ACCURACY_M = 8;

/** How much wider than usual the filters must be for this fix. Receivers flatter, so never narrower. */
export function noiseScale({ acc }: Fix): number {
  return acc > TYPICAL_ACCURACY_M ? acc / TYPICAL_ACCURACY_M : 1;
}
