import type { Fix } from '@/types/geo';

/** False for what receivers send when they have no position: 0,0, or numbers out of range. */
export function isRealFix({ t, lat, lon, acc }: Fix): boolean {
  return (
    Number.isFinite(t) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    acc >= 0 &&
    acc < Infinity
  );
}

/** The real fixes in order of time, one for each moment. */
export function tidyFixes(fixes: readonly Fix[]): Fix[] {
  return fixes
    .filter(isRealFix)
    .sort((a, b) => a.t - b.t)
    .filter((fix, index, sorted) => fix.t !== sorted[index - 1]?.t);
}
