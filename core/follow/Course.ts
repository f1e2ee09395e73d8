import type { Activity } from '@/config/choices';
import { measureLine, type LineMeasures } from '@/core/geo/line';
import { haversineM, interpolate } from '@/core/geo/sphere';
import type { LatLon, Line } from '@/types/geo';
import { plannedDurationS, type Stretch } from './duration';
import { LineIndex } from './LineIndex';

/** Ground between two segments, or from a loop's end to its start. It has no length on the line. */
export interface Gap {
  alongM: number;
  from: LatLon;
  to: LatLon;
}

/** Ends this close, in metres and as a share of the length, make a loop. */
const LOOP_GAP_M = 300;
const LOOP_GAP_SHARE = 0.15;

export function reverseLine({ points, segmentStarts }: Line): Line {
  return {
    points: [...points].reverse(),
    segmentStarts: segmentStarts.map((start) => points.length - start).reverse(),
  };
}

/** A line made ready to be followed in one direction. Places on it are metres from its start. */
export class Course {
  readonly lengthM: number;
  readonly isLoop: boolean;
  readonly hasHeights: boolean;
  readonly gaps: Gap[];
  private readonly measures: LineMeasures;
  private builtIndex: LineIndex | undefined;

  constructor(
    readonly line: Line,
    readonly activity: Activity,
  ) {
    const { points, segmentStarts } = line;
    this.measures = measureLine(line);
    this.lengthM = this.measures.distanceM;
    if (this.lengthM === 0) throw new Error('This line has no length, so it cannot be followed.');
    this.hasHeights = points.some((point) => point.ele != null);
    this.gaps = segmentStarts
      .filter((start) => start < points.length)
      .map((start) => ({
        alongM: this.measures.distanceAtM[start]!,
        from: points[start - 1]!,
        to: points[start]!,
      }));
    const closing = { alongM: 0, from: points[points.length - 1]!, to: points[0]! };
    this.isLoop =
      haversineM(closing.from, closing.to) <= Math.min(LOOP_GAP_M, this.lengthM * LOOP_GAP_SHARE);
    if (this.isLoop) this.gaps.unshift(closing);
  }

  /** Built for the first fix, since a course that is only looked at needs none. */
  get index(): LineIndex {
    return (this.builtIndex ??= new LineIndex(this.line, this.measures.distanceAtM));
  }

  /** The index of the last point at or before a place, short of the line's final point. */
  indexAt(alongM: number): number {
    const { distanceAtM } = this.measures;
    let low = 0;
    let high = distanceAtM.length - 2;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (distanceAtM[middle]! <= alongM) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  pointAt(alongM: number): LatLon {
    const { index, fraction } = this.locate(alongM);
    return interpolate(this.line.points[index]!, this.line.points[index + 1]!, fraction);
  }

  stretch(fromM: number, toM = this.lengthM): Stretch {
    const from = this.climbAt(fromM);
    const to = this.climbAt(toM);
    return {
      distanceM: toM - fromM,
      ascentM: to.ascentM - from.ascentM,
      descentM: to.descentM - from.descentM,
    };
  }

  plannedS(fromM: number, toM = this.lengthM): number {
    return plannedDurationS(this.stretch(fromM, toM), this.activity);
  }

  private climbAt(alongM: number) {
    const { index, fraction } = this.locate(alongM);
    const at = (totals: Float64Array) =>
      totals[index]! + (totals[index + 1]! - totals[index]!) * fraction;
    return { ascentM: at(this.measures.ascentAtM), descentM: at(this.measures.descentAtM) };
  }

  private locate(alongM: number) {
    const index = this.indexAt(alongM);
    const fromM = this.measures.distanceAtM[index]!;
    const edgeM = this.measures.distanceAtM[index + 1]! - fromM;
    return { index, fraction: edgeM > 0 ? Math.max(0, Math.min(1, (alongM - fromM) / edgeM)) : 0 };
  }
}
