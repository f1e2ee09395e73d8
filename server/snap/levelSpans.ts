import { roundHeightM } from '@/server/elevation/reportedHeight';
import type { Point } from '@/types/geo';
import type { TracedEdge } from './valhalla';

/** Terrain files are too coarse to see the gap under anything shorter. */
const SHORTEST_SPAN_M = 50;

/**
 * The terrain's height is the mountain above a tunnel and the gorge below a bridge, so along those
 * the heights are replaced by an even slope from one end to the other.
 */
export function levelSpans(points: Point[], distanceAtM: Float64Array, edges: TracedEdge[]): void {
  const metresPerEdgeKm = distanceAtM.at(-1)! / edges.reduce((sum, edge) => sum + edge.length, 0);
  const indexNearest = (targetM: number) => {
    const after = distanceAtM.findIndex((atM) => atM >= targetM);
    if (after <= 0) return after === 0 ? 0 : points.length - 1;
    return distanceAtM[after]! - targetM < targetM - distanceAtM[after - 1]! ? after : after - 1;
  };
  const isSpan = (edge?: TracedEdge) => edge?.tunnel || edge?.bridge;

  let reachedM = 0;
  let spanStartM = 0;
  edges.forEach((edge, index) => {
    reachedM += edge.length * metresPerEdgeKm;
    if (!isSpan(edge)) spanStartM = reachedM;
    else if (!isSpan(edges[index + 1]) && reachedM - spanStartM >= SHORTEST_SPAN_M) {
      slopeEvenly(points, distanceAtM, indexNearest(spanStartM), indexNearest(reachedM));
    }
  });
}

function slopeEvenly(points: Point[], distanceAtM: Float64Array, first: number, last: number) {
  const [firstEle, lastEle] = [points[first]!.ele, points[last]!.ele];
  if (firstEle == null || lastEle == null) return;
  const slope = (lastEle - firstEle) / (distanceAtM[last]! - distanceAtM[first]!);
  for (let index = first + 1; index < last; index++) {
    points[index]!.ele = roundHeightM(
      firstEle + slope * (distanceAtM[index]! - distanceAtM[first]!),
    );
  }
}
