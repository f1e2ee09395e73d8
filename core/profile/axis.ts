/** The smallest of 1, 2 and 5 times a power of ten that cuts the span into at most so many parts. */
function roundStep(span: number, maxParts: number): number {
  const power = 10 ** Math.floor(Math.log10(span / maxParts));
  return power * [1, 2, 5, 10].find((factor) => factor * power * maxParts >= span * (1 - 1e-9))!;
}

/** The round values from `low` to `high`. */
export function ticksBetween(low: number, high: number, maxParts: number): number[] {
  const step = roundStep(high - low, maxParts);
  const first = Math.ceil(low / step);
  const count = Math.floor(high / step + 1e-9) - first + 1;
  return Array.from({ length: count }, (_, index) => +((first + index) * step).toPrecision(12));
}
