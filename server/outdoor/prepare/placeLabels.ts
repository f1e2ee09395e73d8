import { SYMBOL_SIZE, SYMBOL_STYLES } from '@/config/outdoorStyle';
import { mercatorX, mercatorY, TILE_SIZE_PX } from '@/core/geo/mercator';
import { LABEL_REACH_PX, LABEL_STYLES } from '@/server/outdoor/labelStyles';
import type { Label } from './labels';

export type Box = [left: number, top: number, right: number, bottom: number];

export interface PlacedLabel {
  label: Label;
  /** Broken into lines; empty where only the symbol found room. */
  text: string;
  /** From the point to the middle of the text, rightwards and downwards. */
  offsetPx: [number, number];
  boxes: Box[];
}

const KIND_ORDER = Object.keys(LABEL_STYLES);
const LINE_LENGTH = 16;
const LINE_HEIGHT_EM = 1.17;
const CELL_PX = 64;

class TakenRoom {
  private readonly cells = new Map<string, Box[]>();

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

function cellsOf([left, top, right, bottom]: Box): string[] {
  const cells = [];
  for (let x = Math.floor(left / CELL_PX); x * CELL_PX <= right; x++) {
    for (let y = Math.floor(top / CELL_PX); y * CELL_PX <= bottom; y++) cells.push(`${x} ${y}`);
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

/** Far out, only the highest peak of a neighbourhood is named. */
function gapFor({ kind }: Label, zoom: number): number {
  return kind === 'peak' && zoom < 13 ? 22 : 3;
}

function place(label: Label, zoom: number, room: TakenRoom): PlacedLabel | null {
  const x = mercatorX(label.lon) * TILE_SIZE_PX * 2 ** zoom;
  const y = mercatorY(label.lat) * TILE_SIZE_PX * 2 ** zoom;
  const boxAt = ([dx, dy]: [number, number], halfWidth: number, halfHeight: number): Box => [
    x + dx - halfWidth,
    y + dy - halfHeight,
    x + dx + halfWidth,
    y + dy + halfHeight,
  ];
  const radius = label.kind in SYMBOL_STYLES ? SYMBOL_SIZE / 2 : 0;
  const symbolBoxes = radius ? [boxAt([0, 0], radius, radius)] : [];
  const gapPx = gapFor(label, zoom);
  if (!symbolBoxes.every((box) => room.isFree(box, label.kind === 'carPark' ? 14 : gapPx - 3)))
    return null;

  const lines = linesOf(label, zoom);
  const { size, font } = LABEL_STYLES[label.kind];
  const halfWidth = (Math.max(0, ...lines.map(widthEm)) * size * (font === 'bold' ? 1.13 : 1)) / 2;
  const halfHeight = (lines.length * size * LINE_HEIGHT_EM) / 2;
  const [beside, beyond] = [halfWidth + radius + 2, halfHeight + radius];
  const around: [number, number][] = [
    [0, -beyond],
    [0, beyond],
    [beside, 0],
    [-beside, 0],
  ];
  const offsets: [number, number][] = radius ? around : [[0, 0], ...around];
  const canBeWritten = lines.length > 0 && beside + halfWidth < LABEL_REACH_PX;
  const offsetPx =
    canBeWritten &&
    offsets.find((offset) => room.isFree(boxAt(offset, halfWidth, halfHeight), gapPx));

  if (offsetPx) {
    const boxes = [...symbolBoxes, boxAt(offsetPx, halfWidth, halfHeight)];
    return { label, text: lines.join('\n'), offsetPx, boxes };
  }
  const standsAlone = radius > 0 && (label.kind !== 'peak' || zoom >= 13);
  return standsAlone ? { label, text: '', offsetPx: [0, 0], boxes: symbolBoxes } : null;
}

/**
 * Decides for a whole region which labels a zoom shows, and on which side. Mapnik would decide
 * block by block, and two blocks that disagree cut a label in half.
 */
export function* placeLabels(labels: Label[], zoom: number): Generator<PlacedLabel> {
  const room = new TakenRoom();
  const contenders = labels
    .filter(({ fromZoom }) => fromZoom <= zoom)
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || b.weight - a.weight);
  for (const label of contenders) {
    const placed = place(label, zoom, room);
    if (!placed) continue;
    placed.boxes.forEach((box) => room.take(box));
    yield placed;
  }
}
