import { EARTH_RADIUS_M, haversineM, RADIANS_PER_DEGREE, wrapLon } from '@/core/geo/sphere';
import type { LatLon } from '@/types/geo';

/** The ring is not closed: the last vertex joins the first. */
export function edgesOf<Vertex>(vertices: readonly Vertex[]): [Vertex, Vertex][] {
  if (vertices.length < 2) return [];
  const edges = vertices.map((vertex, index): [Vertex, Vertex] => [
    vertex,
    vertices[(index + 1) % vertices.length]!,
  ]);
  return vertices.length === 2 ? edges.slice(0, 1) : edges;
}

/** Signed spherical excess of the strip between an edge and the equator. */
function excessBelow(from: LatLon, to: LatLon): number {
  const halfTan = (degrees: number) => Math.tan((degrees * RADIANS_PER_DEGREE) / 2);
  const fromTan = halfTan(from.lat);
  const toTan = halfTan(to.lat);
  return (
    2 * Math.atan2(halfTan(wrapLon(to.lon - from.lon)) * (fromTan + toTan), 1 + fromTan * toTan)
  );
}

/** The area is that of the ring's smaller side, so the winding does not matter. */
export function measurePolygon(vertices: readonly LatLon[]): {
  areaM2: number;
  perimeterM: number;
} {
  let excess = 0;
  let turnDeg = 0;
  let perimeterM = 0;
  for (const [from, to] of edgesOf(vertices)) {
    excess += excessBelow(from, to);
    turnDeg += wrapLon(to.lon - from.lon);
    perimeterM += haversineM(from, to);
  }
  if (vertices.length < 3) return { areaM2: 0, perimeterM };
  // Round a pole, the strips cover what lies between the ring and the equator.
  const side = Math.abs(turnDeg) > 180 ? 2 * Math.PI - Math.abs(excess) : Math.abs(excess);
  return { areaM2: Math.min(side, 4 * Math.PI - side) * EARTH_RADIUS_M ** 2, perimeterM };
}
