import { latAtMercatorY, lonAtMercatorX, mercatorX, mercatorY } from '@/core/geo/mercator';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon } from '@/core/geo/sphere';
import type { LatLon, Line } from '@/types/geo';

/** A place where the line comes closest to a position before drawing away again. */
export interface Pass {
  alongM: number;
  offsetM: number;
}

/** Edges are merged up to this length, so that a search costs the same however dense the line. */
const MERGED_EDGE_M = 5;
/** `nearest` may be this share too far, which spares it every edge of a ring round the position. */
const NEAREST_SLACK = 0.02;

/**
 * Finds the parts of a line near a position. The vertices are halved recursively, and each half
 * knows how far it strays from its own chord, so most of the line is dismissed unseen. It works in
 * Mercator, where edges are as straight as on the map, with longitudes running on past 180°.
 */
export class LineIndex {
  private readonly xs: number[] = [];
  private readonly ys: number[] = [];
  private readonly alongsM: number[] = [];
  private readonly followsGap: boolean[] = [];
  /** Kept at the middle vertex of each half. */
  private readonly strays: Float64Array;
  private readonly middleX: number;
  /** Where along its chord the last `distanceToChord` landed; a field, to allocate nothing. */
  private fraction = 0;

  constructor({ points, segmentStarts }: Line, distanceAtM: Float64Array) {
    const starts = new Set(segmentStarts);
    let keptM = 0;
    let x = mercatorX(points[0]!.lon);
    let west = x;
    let east = x;
    for (let index = 0; index < points.length; index++) {
      const isEnd =
        index === 0 || index === points.length - 1 || starts.has(index) || starts.has(index + 1);
      if (!isEnd && distanceAtM[index + 1]! - keptM <= MERGED_EDGE_M) continue;
      const { lat, lon } = points[index]!;
      const wrappedX = mercatorX(lon);
      x = wrappedX + Math.round(x - wrappedX);
      if (x < west) west = x;
      if (x > east) east = x;
      keptM = distanceAtM[index]!;
      this.xs.push(x);
      this.ys.push(mercatorY(lat));
      this.alongsM.push(keptM);
      this.followsGap.push(starts.has(index));
    }
    this.middleX = (west + east) / 2;
    this.strays = new Float64Array(this.xs.length);
    this.measureStray(0, this.xs.length - 1);
  }

  /** The passes within `radiusM`, in order, on the edges that reach into `fromM`..`toM`. */
  passes(position: LatLon, radiusM: number, fromM = -Infinity, toM = Infinity): Pass[] {
    const { x, y, metresPerUnit } = this.project(position);
    const radius = radiusM / metresPerUnit;
    const { alongsM, strays, followsGap } = this;
    const found: Pass[] = [];
    // The last edge's far end, while it is the closest point so far and the next edge may do better.
    let openVertex = -1;
    let lastVertex = -1;

    const visit = (first: number, last: number) => {
      if (alongsM[last]! < fromM || alongsM[first]! > toM) return;
      const distance = this.distanceToChord(x, y, first, last);
      if (last - first > 1) {
        const middle = (first + last) >> 1;
        if (distance - strays[middle]! > radius) return;
        visit(first, middle);
        visit(middle, last);
        return;
      }
      if (distance > radius || followsGap[last]) return;
      const { fraction } = this;
      if (openVertex === first && fraction > 0) found.pop();
      if (lastVertex !== first || fraction > 0) {
        found.push({ alongM: this.alongAt(first, fraction), offsetM: distance * metresPerUnit });
      }
      openVertex = fraction === 1 ? last : -1;
      lastVertex = last;
    };
    visit(0, alongsM.length - 1);
    return found;
  }

  /** The closest point of the whole line, from any distance. */
  nearest(position: LatLon): LatLon {
    const { x, y } = this.project(position);
    const { xs, ys, strays, followsGap } = this;
    const best = { distance: Infinity, first: 0, fraction: 0 };

    const leastDistance = (first: number, last: number) =>
      this.distanceToChord(x, y, first, last) -
      (last - first > 1 ? strays[(first + last) >> 1]! : 0);
    const visit = (first: number, last: number, least: number) => {
      if (least >= best.distance * (1 - NEAREST_SLACK)) return;
      if (last - first === 1) {
        if (followsGap[last]) return;
        best.distance = this.distanceToChord(x, y, first, last);
        best.first = first;
        best.fraction = this.fraction;
        return;
      }
      const middle = (first + last) >> 1;
      const before = leastDistance(first, middle);
      const after = leastDistance(middle, last);
      if (before <= after) visit(first, middle, before);
      visit(middle, last, after);
      if (before > after) visit(first, middle, before);
    };
    visit(0, xs.length - 1, 0);

    const between = (values: number[]) =>
      values[best.first]! + (values[best.first + 1]! - values[best.first]!) * best.fraction;
    return { lat: latAtMercatorY(between(ys)), lon: wrapLon(lonAtMercatorX(between(xs))) };
  }

  private project({ lat, lon }: LatLon) {
    const wrappedX = mercatorX(lon);
    return {
      x: wrappedX + Math.round(this.middleX - wrappedX),
      y: mercatorY(lat),
      metresPerUnit: 360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE),
    };
  }

  private alongAt(first: number, fraction: number): number {
    const fromM = this.alongsM[first]!;
    const lengthM = this.alongsM[first + 1]! - fromM;
    const fromY = this.ys[first]!;
    const stepY = this.ys[first + 1]! - fromY;
    if (lengthM < 1000 || Math.abs(stepY) < 1e-9) return fromM + lengthM * fraction;
    // Mercator stretches the polar end of a long edge; latitude grows evenly along it.
    const fromLat = latAtMercatorY(fromY);
    const doneDeg = latAtMercatorY(fromY + stepY * fraction) - fromLat;
    return fromM + (lengthM * doneDeg) / (latAtMercatorY(fromY + stepY) - fromLat);
  }

  private measureStray(first: number, last: number): number {
    if (last - first < 2) return 0;
    const middle = (first + last) >> 1;
    const ofHalves = Math.max(this.measureStray(first, middle), this.measureStray(middle, last));
    const stray = ofHalves + this.distanceToChord(this.xs[middle]!, this.ys[middle]!, first, last);
    this.strays[middle] = stray;
    return stray;
  }

  private distanceToChord(x: number, y: number, first: number, last: number): number {
    const { xs, ys } = this;
    const toX = x - xs[first]!;
    const toY = y - ys[first]!;
    const chordX = xs[last]! - xs[first]!;
    const chordY = ys[last]! - ys[first]!;
    const dot = toX * chordX + toY * chordY;
    const square = chordX * chordX + chordY * chordY;
    const fraction = dot <= 0 ? 0 : dot >= square ? 1 : dot / square;
    const offX = toX - chordX * fraction;
    const offY = toY - chordY * fraction;
    this.fraction = fraction;
    return Math.sqrt(offX * offX + offY * offY);
  }
}
