import { mercatorX, mercatorY } from '@/core/geo/mercator';
import type { LatLon } from '@/types/geo';

interface Corner {
  x: number;
  y: number;
  index: number;
}

/** About a millimetre in Mercator units: nearer than this to an edge is on it. */
const TOUCH = 2.5e-11;

/** As drawn on the map, with longitudes running on past 180° and repeated vertices left out. */
function cornersOf(vertices: readonly LatLon[]): Corner[] {
  let x = mercatorX(vertices[0]?.lon ?? 0);
  const corners = vertices.map(({ lat, lon }, index) => {
    x = mercatorX(lon) + Math.round(x - mercatorX(lon));
    return { x, y: mercatorY(lat), index };
  });
  return corners.filter((corner, index) => {
    const next = corners[(index + 1) % corners.length]!;
    return Math.hypot(next.x - corner.x, next.y - corner.y) > TOUCH;
  });
}

/** Which side of the line through an edge a point lies on; 0 is on it. */
function sideOf(from: Corner, to: Corner, point: Corner): number {
  const cross = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
  return Math.abs(cross) <= TOUCH * Math.hypot(to.x - from.x, to.y - from.y) ? 0 : Math.sign(cross);
}

function overlap(a: number, b: number, c: number, d: number): boolean {
  return Math.min(a, b) <= Math.max(c, d) + TOUCH && Math.min(c, d) <= Math.max(a, b) + TOUCH;
}

function meet(a: Corner, b: Corner, c: Corner, d: Corner): boolean {
  return (
    overlap(a.x, b.x, c.x, d.x) &&
    overlap(a.y, b.y, c.y, d.y) &&
    sideOf(a, b, c) * sideOf(a, b, d) <= 0 &&
    sideOf(c, d, a) * sideOf(c, d, b) <= 0
  );
}

function foldsBack(a: Corner, b: Corner, c: Corner): boolean {
  return sideOf(a, b, c) === 0 && (a.x - b.x) * (c.x - b.x) + (a.y - b.y) * (c.y - b.y) > 0;
}

/** Two edges that cross, touch or run over each other, each by the index of its first vertex. */
export function findCrossing(vertices: readonly LatLon[]): [number, number] | null {
  const corners = cornersOf(vertices);
  if (corners.length < 3) return null;
  // A ring round a pole closes a whole turn east or west of where it began.
  const turns = Math.round(corners[corners.length - 1]!.x - corners[0]!.x);
  const closed = [
    ...corners,
    ...corners.slice(0, 2).map((corner) => ({ ...corner, x: corner.x + turns })),
  ];
  const at = (order: number) => closed[order]!;
  // Swept from west to east, so that an edge is tried only against those beside it.
  const edges = corners
    .map((from, order) => {
      const to = at(order + 1);
      return {
        from,
        to,
        west: Math.min(from.x, to.x),
        east: Math.max(from.x, to.x) + TOUCH,
        order,
      };
    })
    .sort((a, b) => a.west - b.west);
  for (const [rank, { from, to, east, order }] of edges.entries()) {
    if (foldsBack(from, to, at(order + 2))) return [from.index, to.index];
    for (let next = rank + 1; next < edges.length && edges[next]!.west <= east; next++) {
      const other = edges[next]!;
      if (other.from.index === to.index || other.to.index === from.index) continue;
      if (meet(from, to, other.from, other.to)) return [from.index, other.from.index];
    }
  }
  return null;
}
