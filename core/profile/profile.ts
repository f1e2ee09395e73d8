import type { Point } from '@/types/geo';

/** A null height is a hole in the chart. */
export interface ProfileSample {
  distanceM: number;
  eleM: number | null;
}

export interface Profile {
  samples: ProfileSample[];
  lowestM: number;
  highestM: number;
}

/**
 * Thins the heights to the lowest and highest of each column, so no peak or col is lost. Missing
 * heights leave a hole where they span a column or more. Null where there is nothing to draw.
 */
export function profileOf(
  points: Point[],
  distanceAtM: Float64Array,
  columns: number,
): Profile | null {
  const columnM = (distanceAtM[points.length - 1] ?? 0) / columns;
  if (columnM === 0) return null;

  const samples: ProfileSample[] = [];
  const heightAt = (index: number) => points[index]!.ele!;
  let kept = -1;
  const keep = (...indexes: number[]) => {
    for (const index of indexes) {
      if (index <= kept) continue;
      samples.push({ distanceM: distanceAtM[index]!, eleM: heightAt(index) });
      kept = index;
    }
  };

  let column = -1;
  let low = -1;
  let high = -1;
  let previous = -1;
  const keepExtremes = () => keep(Math.min(low, high), Math.max(low, high));
  for (let index = 0; index < points.length; index++) {
    const eleM = points[index]!.ele;
    if (eleM == null) continue;
    const distanceM = distanceAtM[index]!;
    const isAfterHole = index > previous + 1 && distanceM - distanceAtM[previous]! >= columnM;
    if (isAfterHole || Math.floor(distanceM / columnM) !== column) {
      keepExtremes();
      if (isAfterHole) {
        keep(previous);
        samples.push({ distanceM: (distanceM + distanceAtM[previous]!) / 2, eleM: null });
      }
      if (isAfterHole || previous === -1) keep(index);
      column = Math.floor(distanceM / columnM);
      low = high = index;
    } else if (eleM < heightAt(low)) low = index;
    else if (eleM > heightAt(high)) high = index;
    previous = index;
  }
  keepExtremes();
  keep(previous);

  const heights = samples.flatMap(({ eleM }) => eleM ?? []);
  if (heights.length < 2) return null;
  return { samples, lowestM: Math.min(...heights), highestM: Math.max(...heights) };
}

/** Heights with no neighbour to draw a line to. */
export function loneSamples(samples: ProfileSample[]): ProfileSample[] {
  return samples.filter(
    ({ eleM }, index) =>
      eleM !== null && samples[index - 1]?.eleM == null && samples[index + 1]?.eleM == null,
  );
}
