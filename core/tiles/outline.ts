import { widthDeg } from '@/core/geo/bounds';
import { wrapLon } from '@/core/geo/sphere';
import type { Bounds, LatLon } from '@/types/geo';
import type { TileColumn } from '@/types/layers';
import { cornerOf, tilesOfColumn } from './grid';

/** A closed ring. Maps draw each side the short way round, hence the points halfway along. */
export function rectangleOutline(bounds: Bounds): LatLon[] {
  const lons = [bounds.w, wrapLon(bounds.w + widthDeg(bounds) / 2), bounds.e];
  const north = lons.map((lon) => ({ lat: bounds.n, lon }));
  const south = lons.map((lon) => ({ lat: bounds.s, lon })).reverse();
  return [...north, ...south, north[0]!];
}

/** Closed rings along the outer edges of the tiles, which are all of one level. */
export function columnsOutline(columns: readonly TileColumn[]): LatLon[][] {
  const z = columns[0]?.z ?? 0;
  const stride = 2 ** z + 2;
  const cells = new Set(columns.flatMap(tilesOfColumn).map(({ x, y }) => x * stride + y));

  // Clockwise round each cell, leaving out the sides that it shares. A corner has its cell's number.
  const edgesFrom = new Map<number, number[]>();
  const addEdge = (from: number, to: number) =>
    edgesFrom.set(from, [...(edgesFrom.get(from) ?? []), to]);
  for (const cell of cells) {
    if (!cells.has(cell - 1)) addEdge(cell, cell + stride);
    if (!cells.has(cell + stride)) addEdge(cell + stride, cell + stride + 1);
    if (!cells.has(cell + 1)) addEdge(cell + stride + 1, cell + 1);
    if (!cells.has(cell - stride)) addEdge(cell + 1, cell);
  }

  const rings: LatLon[][] = [];
  for (const [start, exits] of edgesFrom) {
    if (exits.length === 0) continue;
    const ring = [start];
    for (let next = exits.pop(); next !== undefined; next = edgesFrom.get(next)!.pop()) {
      ring.push(next);
    }
    rings.push(
      ring
        .filter((corner, index) => ring[index - 1]! + ring[index + 1]! !== 2 * corner)
        .map((corner) => cornerOf({ z, x: Math.floor(corner / stride), y: corner % stride })),
    );
  }
  return rings;
}
