/** The smallest of 1, 2 and 5 times a power of ten that cuts the span into at most so many parts. */
function roundStep(span: number, maxParts: number): number {
  const power = 10 ** Math.floor(Math.log10(span / maxParts));
  return power * [1, 2, 5, 10].find((factor) => factor * power * maxParts >= span * (1 - 1e-9))!;
}

const multiples = (step: number, first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => +((first + index) * step).toPrecision(12));

/** Round values from zero up to the length. */
export function ticksWithin(length: number, maxParts: number): number[] {
  const step = roundStep(length, maxParts);
  return multiples(step, 0, Math.floor(length / step + 1e-9));
}

/** Round values that enclose the range. `minSpan` keeps a flat walk from looking like the Alps. */
export function ticksAround(
  low: number,
  high: number,
  minSpan: number,
  maxParts: number,
): number[] {
  const top = Math.max(high, low + minSpan);
  const step = roundStep(top - low, maxParts);
  return multiples(step, Math.floor(low / step), Math.ceil(top / step));
}
