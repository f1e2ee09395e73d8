import { isSamePosition, type PolygonRings, type Position } from './features';

/** Joins ways end to end. What does not close, as at the edge of an extract, is left out. */
function joinRings(ways: Position[][]): Position[][] {
  const unused = new Set(ways);
  const waysAtEnd = new Map<string, Position[][]>();
  for (const way of ways) {
    for (const end of [String(way[0]), String(way.at(-1))]) {
      waysAtEnd.set(end, [...(waysAtEnd.get(end) ?? []), way]);
    }
  }
  const rings = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isSamePosition(ring[0]!, ring.at(-1)!)) {
      const end = ring.at(-1)!;
      const next = waysAtEnd.get(String(end))?.find((way) => unused.has(way));
      if (!next) break;
      unused.delete(next);
      ring.push(...(isSamePosition(next[0]!, end) ? next : [...next].reverse()).slice(1));
    }
    if (ring.length > 3 && isSamePosition(ring[0]!, ring.at(-1)!)) rings.push(ring);
  }
  return rings;
}

/** In square degrees, which is enough to compare neighbours. */
export function ringArea(ring: Position[]): number {
  let doubled = 0;
  for (let index = 1; index < ring.length; index++) {
    const [a, b] = [ring[index - 1]!, ring[index]!];
    doubled += (b[0] - a[0]) * (b[1] + a[1]);
  }
  return Math.abs(doubled) / 2;
}

/** The longitudes at which a ring crosses a parallel. */
export function crossingsOf(ring: Position[], lat: number): number[] {
  const lons = [];
  for (let index = 1; index < ring.length; index++) {
    const a = ring[index - 1]!;
    const b = ring[index]!;
    if (a[1] > lat !== b[1] > lat) lons.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
  }
  return lons;
}

/** A hole may touch its outer ring, so three of its edges vote. */
function encloses(outer: Position[], inner: Position[]): boolean {
  const votes = [0, 1, 2].filter((third) => {
    const index = Math.floor((third * (inner.length - 1)) / 3);
    const [a, b] = [inner[index]!, inner[index + 1]!];
    const crossings = crossingsOf(outer, (a[1] + b[1]) / 2);
    return crossings.filter((lon) => lon > (a[0] + b[0]) / 2).length % 2 === 1;
  });
  return votes.length >= 2;
}

function extentOf(ring: Position[]) {
  const box = { s: Infinity, w: Infinity, n: -Infinity, e: -Infinity };
  for (const [lon, lat] of ring) {
    box.s = Math.min(box.s, lat);
    box.n = Math.max(box.n, lat);
    box.w = Math.min(box.w, lon);
    box.e = Math.max(box.e, lon);
  }
  return box;
}

/** Tells outer rings from holes by nesting, since mappers often leave the roles out. */
export function assemblePolygons(ways: Position[][]): PolygonRings[] {
  const rings = joinRings(ways)
    .map((ring) => ({ ring, area: ringArea(ring), ...extentOf(ring) }))
    .sort((a, b) => b.area - a.area);
  const polygonOfOuter = new Map<Position[], PolygonRings>();
  rings.forEach(({ ring, s, w, n, e }, index) => {
    let parent: Position[] | undefined;
    for (let larger = index - 1; larger >= 0 && !parent; larger--) {
      const other = rings[larger]!;
      const isInBox = other.s <= s && other.w <= w && other.n >= n && other.e >= e;
      if (isInBox && encloses(other.ring, ring)) parent = other.ring;
    }
    const polygon = parent && polygonOfOuter.get(parent);
    if (polygon) polygon.push(ring);
    else polygonOfOuter.set(ring, [ring]);
  });
  return [...polygonOfOuter.values()];
}
