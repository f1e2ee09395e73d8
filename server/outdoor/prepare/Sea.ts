import { clipPolyline, type BoundingBox } from 'lineclip';
import { splitAt180 } from '@/server/outdoor/splitAt180';
import { isSamePosition, type Position } from '@/server/regions/osm/features';
import type { Bounds } from '@/types/geo';

/** The sea is worked out in small cells, so that a broken coastline spoils only its own. */
const CELLS_PER_DEGREE = 10;
/** Cells overlap by this much, since edges that only touch leave a pale seam. */
const OVERLAP_DEG = 0.01;

const cellIndex = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);

function cellsUnder([west, south, east, north]: BoundingBox): [key: string, box: BoundingBox][] {
  const cells: [string, BoundingBox][] = [];
  for (let x = cellIndex(west); x <= cellIndex(east); x++) {
    for (let y = cellIndex(south); y <= cellIndex(north); y++) {
      const box = [x, y, x + 1, y + 1].map((index) => index / CELLS_PER_DEGREE);
      cells.push([`${x} ${y}`, grown(box as BoundingBox)]);
    }
  }
  return cells;
}

function grown([west, south, east, north]: BoundingBox): BoundingBox {
  return [west - OVERLAP_DEG, south - OVERLAP_DEG, east + OVERLAP_DEG, north + OVERLAP_DEG];
}

/** Joins each line to the one that starts where it ends. Coastlines may not be reversed. */
function joined(lines: Position[][]): Position[][] {
  const byStart = new Map(lines.map((line) => [String(line[0]), line]));
  const ends = new Set(lines.map((line) => String(line.at(-1))));
  const chains = [];
  for (const first of [...lines.filter((line) => !ends.has(String(line[0]))), ...lines]) {
    const parts = [];
    let line: Position[] | undefined = first;
    while (line && byStart.delete(String(line[0]))) {
      parts.push(parts.length ? line.slice(1) : line);
      line = byStart.get(String(line.at(-1)));
    }
    if (parts.length) chains.push(parts.flat());
  }
  return chains;
}

/** The nearest place on the box's edge, and how far round it lies: 0 to 4, clockwise from north-west. */
function onEdge([lon, lat]: Position, [west, south, east, north]: BoundingBox) {
  const across = (lon - west) / (east - west);
  const up = (lat - south) / (north - south);
  const sides: { gap: number; round: number; position: Position }[] = [
    { gap: 1 - up, round: across, position: [lon, north] },
    { gap: 1 - across, round: 2 - up, position: [east, lat] },
    { gap: up, round: 3 - across, position: [lon, south] },
    { gap: across, round: 3 + up, position: [west, lat] },
  ];
  return sides.reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
}

/** The rings of the sea in a box, to be filled even-odd. The sea lies to a coastline's right. */
export function seaRings(coastlines: Position[][], box: BoundingBox): Position[][] {
  const [west, south, east, north] = box;
  const corners: Position[] = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const chains = joined(coastlines);
  const isClosed = (chain: Position[]) => isSamePosition(chain[0]!, chain.at(-1)!);
  const open = chains
    .filter((chain) => !isClosed(chain))
    .map((chain) => ({ chain, start: onEdge(chain[0]!, box), end: onEdge(chain.at(-1)!, box) }));

  const outers = open.length ? [] : [corners];
  const unused = new Set(open);
  for (let piece of unused) {
    let ring: Position[] = [];
    while (unused.delete(piece)) {
      const { chain, start, end } = piece;
      const ahead = (other: typeof piece) => (other.start.round - end.round + 4) % 4;
      piece = open.reduce((nearest, other) => (ahead(other) < ahead(nearest) ? other : nearest));
      ring = ring.concat([start.position], chain, [end.position]);
      for (let corner = Math.ceil(end.round); corner < end.round + ahead(piece); corner++) {
        ring.push(corners[corner % 4]!);
      }
    }
    outers.push(ring);
  }
  return [...outers.map((ring) => [...ring, ring[0]!]), ...chains.filter(isClosed)];
}

function clipped(lines: Position[][], box: BoundingBox): Position[][] {
  return lines.flatMap((line) => clipPolyline(line, box));
}

/** Turns OpenStreetMap's coastlines, which are lines, into areas of sea. */
export class Sea {
  private readonly coastlines = new Map<string, Position[][]>();
  private readonly inhabited = new Set<string>();

  addCoastline(line: Position[]) {
    const extent = line.reduce<BoundingBox>(
      ([w, s, e, n], [lon, lat]) => [
        Math.min(w, lon),
        Math.min(s, lat),
        Math.max(e, lon),
        Math.max(n, lat),
      ],
      [Infinity, Infinity, -Infinity, -Infinity],
    );
    for (const [key, box] of cellsUnder(grown(extent))) {
      const pieces = this.coastlines.get(key) ?? [];
      this.coastlines.set(key, pieces);
      pieces.push(...clipPolyline(line, box));
    }
  }

  addLand([lon, lat]: Position) {
    this.inhabited.add(`${cellIndex(lon)} ${cellIndex(lat)}`);
  }

  /** A cell with no coast in it is sea if nothing is mapped there and `isAtSeaLevel` all over. */
  *areas(bounds: Bounds, isAtSeaLevel: (lat: number, lon: number) => boolean) {
    if (this.coastlines.size === 0) return;
    for (const { w, s, e, n } of splitAt180(bounds)) {
      for (const [key, cell] of cellsUnder([w, s, e, n])) {
        const box: BoundingBox = [
          Math.max(cell[0], w),
          Math.max(cell[1], s),
          Math.min(cell[2], e),
          Math.min(cell[3], n),
        ];
        const coast = clipped(this.coastlines.get(key) ?? [], box);
        const shares = [0.1, 0.5, 0.9];
        const isFlat = shares.every((across) =>
          shares.every((up) =>
            isAtSeaLevel(box[1] + (box[3] - box[1]) * up, box[0] + (box[2] - box[0]) * across),
          ),
        );
        if (coast.length > 0 || (isFlat && !this.inhabited.has(key))) yield seaRings(coast, box);
      }
    }
  }
}
