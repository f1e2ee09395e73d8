import type { Line, Point } from '@/types/geo';
import type { Route, RoutePoint, Track } from '@/types/records';
import { ClimbCounter } from './ClimbCounter';
import { haversineM } from './sphere';

export interface LineMeasures {
  distanceM: number;
  ascentM: number;
  descentM: number;
  /** Running totals at each point, so that what remains is a subtraction. */
  distanceAtM: Float64Array;
  ascentAtM: Float64Array;
  descentAtM: Float64Array;
}

export function lineOf(record: Route | Track): Line<RoutePoint> {
  return {
    points: 'points' in record ? record.points : record.samples,
    segmentStarts: record.segmentStarts,
  };
}

export function segmentsOf<P extends Point>({ points, segmentStarts }: Line<P>): P[][] {
  return [0, ...segmentStarts]
    .map((start, index) => points.slice(start, segmentStarts[index]))
    .filter((segment) => segment.length > 0);
}

export function measureLine({ points, segmentStarts }: Line): LineMeasures {
  const distanceAtM = new Float64Array(points.length);
  const ascentAtM = new Float64Array(points.length);
  const descentAtM = new Float64Array(points.length);
  const climb = new ClimbCounter();
  let distanceM = 0;
  let nextSegment = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    if (index === segmentStarts[nextSegment]) {
      nextSegment++;
      climb.startSegment();
    } else if (index > 0) {
      distanceM += haversineM(points[index - 1]!, point);
    }
    climb.add(point.ele);
    distanceAtM[index] = distanceM;
    ascentAtM[index] = climb.ascentM;
    descentAtM[index] = climb.descentM;
  }
  const { ascentM, descentM } = climb;
  return { distanceM, ascentM, descentM, distanceAtM, ascentAtM, descentAtM };
}
