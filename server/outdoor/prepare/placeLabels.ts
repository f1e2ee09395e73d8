import { SYMBOL_SIZE, SYMBOL_STYLES } from '@/config/outdoorStyle';
import { contains } from '@/core/geo/bounds';
import {
  latAtMercatorY,
  lonAtMercatorX,
  mercatorX,
  mercatorY,
  metresPerPixel,
  TILE_SIZE_PX,
} from '@/core/geo/mercator';
import { LABEL_REACH_PX, LABEL_STYLES, textSize } from '@/server/outdoor/labelStyles';
import { MAX_ZOOM, WORLD_M } from '@/server/outdoor/mapFiles';
import type { Bounds } from '@/types/geo';
import type { Label } from './labels';

export type Box = [left: number, top: number, right: number, bottom: number];
type Offset = [rightPx: number, downPx: number];
/** Projected metres from a label's point. */
type WayPoint = [east: number, north: number];

export interface PlacedLabel {
  label: Label;
  zoom: number;
  /** Broken into lines; empty where only the symbol found room. */
  text: string;
  /** From the point to the middle of the text. */
  offsetPx: Offset;
  boxes: Box[];
}

const KIND_ORDER = Object.keys(LABEL_STYLES);
const LINE_LENGTH = 16;
const LINE_HEIGHT_EM = 1.17;
const NAME_GAP_PX = 3;
const ALL_PEAKS_FROM_ZOOM = 13;
const CELL_PX = 128;
const CELLS_A_SIDE = (TILE_SIZE_PX * 2 ** MAX_ZOOM) / CELL_PX;

class TakenRoom {
  private readonly cells = new Map<number, Box[]>();

  isFree([left, top, right, bottom]: Box, gapPx: number): boolean {
    const box: Box = [left - gapPx, top - gapPx, right + gapPx, bottom + gapPx];
    const overlaps = (other: Box) =>
      other[0] < box[2] && box[0] < other[2] && other[1] < box[3] && box[1] < other[3];
    return !cellsOf(box).some((cell) => this.cells.get(cell)?.some(overlaps));
  }

  take(box: Box) {
    for (const cell of cellsOf(box)) this.cells.set(cell, [...(this.cells.get(cell) ?? []), box]);
  }
}

function cellsOf([left, top, right, bottom]: Box): number[] {
  const cells = [];
  for (let x = Math.floor(left / CELL_PX); x * CELL_PX <= right; x++) {
    for (let y = Math.floor(top / CELL_PX); y * CELL_PX <= bottom; y++)
      cells.push(x * CELLS_A_SIDE + y);
  }
  return cells;
}

/** Into lines of about equal length. */
function wrap(name: string): string[] {
  const target = name.length / Math.ceil(name.length / LINE_LENGTH);
  const lines: string[] = [];
  for (const word of name.split(' ').filter(Boolean)) {
    const last = lines.at(-1);
    if (last && last.length + word.length / 2 < target) lines[lines.length - 1] = `${last} ${word}`;
    else lines.push(word);
  }
  return lines;
}

/** Close to the font's widths, which Mapnik does not tell. */
function widthEm(line: string): number {
  const count = (pattern: RegExp) => line.match(pattern)?.length ?? 0;
  return (
    0.56 * line.length -
    0.26 * count(/[ ijlftr'.,-]/g) +
    0.3 * count(/[mwMW]/g) +
    0.08 * count(/\p{Lu}/gu)
  );
}

function linesOf({ kind, name, heightM }: Label, zoom: number): string[] {
  if (zoom < (LABEL_STYLES[kind].nameFromZoom ?? 0)) return [];
  return heightM === null ? wrap(name) : [...wrap(name), String(heightM)];
}

const boxAround = (x: number, y: number, halfWidth: number, halfHeight = halfWidth): Box => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

/** The room that a label wants between itself and the next of its kind. */
function solitudePx({ kind }: Label, zoom: number): number {
  // Far out, only the highest peak of a neighbourhood is named.
  if (kind === 'peak' && zoom < ALL_PEAKS_FROM_ZOOM) return 34;
  return kind === 'carPark' ? 14 : 0;
}

/** The labels of one zoom, laid on the map one after another. */
class Layout {
  private readonly room = new TakenRoom();
  private readonly roomByKind = new Map<string, TakenRoom>();
  private readonly worldPx: number;

  constructor(
    private readonly zoom: number,
    private readonly bounds: Bounds,
  ) {
    this.worldPx = TILE_SIZE_PX * 2 ** zoom;
  }

  place(label: Label, ways: WayPoint[]): PlacedLabel | null {
    const x = mercatorX(label.lon) * this.worldPx;
    const y = mercatorY(label.lat) * this.worldPx;
    const kin = this.roomByKind.get(label.kind) ?? new TakenRoom();
    this.roomByKind.set(label.kind, kin);
    const hasSymbol = label.kind in SYMBOL_STYLES;
    const symbol = boxAround(x, y, SYMBOL_SIZE / 2);
    if (
      hasSymbol &&
      !(this.room.isFree(symbol, 0) && kin.isFree(symbol, solitudePx(label, this.zoom)))
    )
      return null;

    const name = this.findRoomForName(label, x, y, ways);
    const standsAlone = hasSymbol && (label.kind !== 'peak' || this.zoom >= ALL_PEAKS_FROM_ZOOM);
    if (!name && !standsAlone) return null;
    const boxes = [...(hasSymbol ? [symbol] : []), ...(name ? [name.box] : [])];
    for (const box of boxes) this.room.take(box);
    if (solitudePx(label, this.zoom)) kin.take(symbol);
    return {
      label,
      zoom: this.zoom,
      text: name?.text ?? '',
      offsetPx: name?.offsetPx ?? [0, 0],
      boxes,
    };
  }

  private findRoomForName(label: Label, x: number, y: number, ways: WayPoint[]) {
    const { kind, widthM, lat } = label;
    const lines = linesOf(label, this.zoom);
    if (lines.length === 0) return undefined;
    const size = textSize(kind, this.zoom);
    const halfWidth =
      (Math.max(...lines.map(widthEm)) * size * (LABEL_STYLES[kind].font === 'bold' ? 1.13 : 1)) /
      2;
    const halfHeight = (lines.length * size * LINE_HEIGHT_EM) / 2;

    // A name goes beside a symbol, or beside a lake that it would hide.
    const lakeRadius = kind === 'lake' ? widthM / metresPerPixel(lat, this.zoom) / 2 : Infinity;
    const radius =
      kind in SYMBOL_STYLES ? SYMBOL_SIZE / 2 : lakeRadius < halfWidth ? lakeRadius + 2 : 0;
    const [beside, beyond] = [Math.ceil(halfWidth + radius + 2), Math.ceil(halfHeight + radius)];
    if (beside + halfWidth > LABEL_REACH_PX) return undefined;
    const around: Offset[] = [
      [0, -beyond],
      [0, beyond],
      [beside, 0],
      [-beside, 0],
    ];
    const metresPerPx = WORLD_M / this.worldPx;
    const hiddenWay = ([right, down]: Offset) =>
      ways.filter(
        ([east, north]) =>
          Math.abs(east / metresPerPx - right) < halfWidth &&
          Math.abs(north / metresPerPx + down) < halfHeight,
      ).length;
    // The side that hides the least of the paths to the place comes first.
    const hidden = new Map(around.map((offset) => [offset, hiddenWay(offset)]));
    around.sort((a, b) => hidden.get(a)! - hidden.get(b)!);
    return (radius ? around : [[0, 0] as Offset, ...around])
      .map((offsetPx) => ({
        text: lines.join('\n'),
        offsetPx,
        box: boxAround(x + offsetPx[0], y + offsetPx[1], halfWidth, halfHeight),
      }))
      .find(({ box }) => this.isInRegion(box) && this.room.isFree(box, NAME_GAP_PX));
  }

  private isInRegion([left, top, right, bottom]: Box): boolean {
    const holds = (x: number, y: number) =>
      contains(this.bounds, {
        lat: latAtMercatorY(y / this.worldPx),
        lon: lonAtMercatorX(x / this.worldPx),
      });
    return holds(left, top) && holds(right, bottom);
  }
}

/**
 * Decides for a whole region which labels each zoom shows, and on which side. Mapnik would decide
 * block by block, and two blocks that disagree cut a label in half.
 */
export function* placeLabels(
  labels: Label[],
  bounds: Bounds,
  waysAround: (label: Label) => WayPoint[],
): Generator<PlacedLabel> {
  const layouts = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => new Layout(zoom, bounds));
  const contenders = [...labels].sort(
    (a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || b.weight - a.weight,
  );
  for (const label of contenders) {
    const ways =
      label.kind in SYMBOL_STYLES && label.kind !== 'carPark' && linesOf(label, MAX_ZOOM).length > 0
        ? waysAround(label)
        : [];
    for (const layout of layouts.slice(label.fromZoom)) {
      const placed = layout.place(label, ways);
      if (placed) yield placed;
    }
  }
}
