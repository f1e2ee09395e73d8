import douglasPeucker from 'simplify-js';
import type { Bounds, LatLon } from '@/types/geo';
import { boundsOf, intersects } from './bounds';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon } from './sphere';

// Short runs keep Douglas-Peucker from going quadratic on zigzags, and the flat projection true.
const RUN_POINTS = 256;

function runsOf<P>(points: readonly P[]): P[][] {
  const runs = [];
  for (let start = 0; start < points.length - 1; start += RUN_POINTS) {
    runs.push(points.slice(start, start + RUN_POINTS + 1));
  }
  return runs;
}

const joinRuns = <P>(runs: P[][]) => runs.flatMap((run, index) => (index ? run.slice(1) : run));

/** Unless exact, close neighbours are dropped first: several times faster, within twice the tolerance. */
function simplifyRun<P extends LatLon>(run: P[], toleranceM: number, isExact = true): P[] {
  const origin = run[0]!;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const flat = run.map((point) => ({
    x: wrapLon(point.lon - origin.lon) * lonScale,
    y: point.lat,
    point,
  }));
  const kept = douglasPeucker(flat, toleranceM / METRES_PER_DEGREE, isExact) as typeof flat;
  return kept.map(({ point }) => point);
}

/** Leaves out points that lie within the tolerance of the result. Never measure the result. */
export function simplify<P extends LatLon>(points: readonly P[], toleranceM: number): P[] {
  if (points.length < 3) return [...points];
  return joinRuns(runsOf(points).map((run) => simplifyRun(run, toleranceM)));
}

/** A long line prepared for drawing: exact to a pixel in view, and a few chords elsewhere. */
export class DrawableLine {
  private readonly runs: { points: LatLon[]; bounds: Bounds; toleranceM: number; kept: LatLon[] }[];
  private drawn: LatLon[] = [];

  constructor(points: readonly LatLon[]) {
    this.runs = runsOf(points).map((run) => ({
      points: run,
      bounds: boundsOf(run),
      toleranceM: NaN,
      kept: [],
    }));
  }

  /** Gives the same array until the result differs, so that the map is not sent it again. */
  pointsIn(view: Bounds, viewToleranceM: number): LatLon[] {
    let hasChanged = false;
    for (const run of this.runs) {
      const toleranceM = intersects(run.bounds, view) ? viewToleranceM : Infinity;
      if (toleranceM === run.toleranceM) continue;
      run.toleranceM = toleranceM;
      run.kept =
        toleranceM === Infinity
          ? [run.points[0]!, run.points.at(-1)!]
          : simplifyRun(run.points, toleranceM, false);
      hasChanged = true;
    }
    if (hasChanged) this.drawn = joinRuns(this.runs.map((run) => run.kept));
    return this.drawn;
  }
}
