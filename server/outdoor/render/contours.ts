import tinycolor from 'tinycolor2';
import { OUTDOOR_COLORS } from '@/config/outdoorStyle';
import { BLOCK_IMAGE_PX, PIXEL_RATIO } from '@/server/outdoor/block';
import { MARGIN_NODES, type HeightGrid } from './heights';

/** Every fifth contour is an index line. */
export const INDEX_EVERY = 5;

export function contourIntervalM(zoom: number): number | null {
  if (zoom < 11) return null;
  return { 11: 100, 12: 50, 13: 40, 14: 20, 15: 20 }[zoom] ?? 10;
}

/** Terrain is in whole metres, and a plateau at exactly a contour's height would be all line. */
export const CONTOUR_LIFT_M = 0.05;

/** From a line's middle to where its smoothed edge ends. */
const EDGE_PX = 0.27 * PIXEL_RATIO + 0.5;
const INDEX_EDGE_PX = 0.52 * PIXEL_RATIO + 0.5;
const INDEX_BOLDNESS = 1.45;
/** On cliffs, ordinary contours fade before they would merge, and leave the index lines. */
const CROWDED_PX = 1.2 * PIXEL_RATIO;
const ROOMY_PX = 4 * PIXEL_RATIO;

const CONTOUR = tinycolor(OUTDOOR_COLORS.contour).toRgb();
const RED_TAKEN = 255 - CONTOUR.r;
const GREEN_TAKEN = 255 - CONTOUR.g;
const BLUE_TAKEN = 255 - CONTOUR.b;

/** Takes light away as ink does, so that contours stay as clear in shadow and forest. */
function inked(pixel: number, ink: number): number {
  const red = ((pixel & 0xff) * RED_TAKEN * ink) >> 16;
  const green = (((pixel >> 8) & 0xff) * GREEN_TAKEN * ink) >> 16;
  const blue = (((pixel >> 16) & 0xff) * BLUE_TAKEN * ink) >> 16;
  return (pixel - (red | (green << 8) | (blue << 16))) | 0;
}

/**
 * Draws the contours between four nodes, whose heights are counted in contour intervals. A pixel's
 * distance from a contour is its height above it over the slope. That gives smooth lines at a
 * fraction of the cost of tracing them.
 */
function drawCell(
  pixels: Int32Array,
  start: number,
  cellPx: number,
  levels: Float32Array,
  node: number,
  size: number,
  fullInk: number,
) {
  const nw = levels[node]!;
  const ne = levels[node + 1]!;
  const sw = levels[node + size]!;
  const se = levels[node + size + 1]!;
  const eastward = (ne - nw + se - sw) / 2;
  const southward = (sw - nw + se - ne) / 2;
  // Without the twist, a saddle would count as flat and be all line.
  const twist = nw - ne - sw + se;
  const slope =
    Math.sqrt(eastward * eastward + southward * southward + (twist * twist) / 6) / cellPx;
  const spacingPx = 1 / slope;
  const reach = slope * INDEX_EDGE_PX;
  const highest = Math.max(nw, ne, sw, se) + reach;
  for (let level = Math.ceil(Math.min(nw, ne, sw, se) - reach); level < highest; level++) {
    const isIndex = (level | 0) % INDEX_EVERY === 0;
    const edgePx = isIndex ? INDEX_EDGE_PX : EDGE_PX;
    const room = Math.min(1, (spacingPx - CROWDED_PX) / (ROOMY_PX - CROWDED_PX));
    const ink = fullInk * (isIndex ? INDEX_BOLDNESS : room);
    if (level === 0 || ink <= 0) continue;
    for (let row = 0; row < cellPx; row++) {
      const down = (row + 0.5) / cellPx;
      const westPx = (nw + (sw - nw) * down - level) * spacingPx;
      const eastPx = (ne + (se - ne) * down - level) * spacingPx;
      if ((westPx > edgePx && eastPx > edgePx) || (westPx < -edgePx && eastPx < -edgePx)) continue;
      const stridePx = (eastPx - westPx) / cellPx;
      let offsetPx = westPx + stridePx / 2;
      for (let at = start + row * BLOCK_IMAGE_PX, end = at + cellPx; at < end; at++) {
        const cover = edgePx - Math.abs(offsetPx);
        if (cover > 0) pixels[at] = inked(pixels[at]!, (cover < 1 ? cover * ink : ink) | 0);
        offsetPx += stridePx;
      }
    }
  }
}

export function drawContours(pixels: Int32Array, grid: HeightGrid, zoom: number) {
  const intervalM = contourIntervalM(zoom);
  if (!intervalM) return;
  const { heights, size } = grid;
  const levels = heights.map((heightM) => (heightM - CONTOUR_LIFT_M) / intervalM);
  const cellPx = (grid.stepPx * PIXEL_RATIO) | 0;
  const fullInk = zoom < 13 ? 100 : 130;
  for (let top = 0, row = MARGIN_NODES; top < BLOCK_IMAGE_PX; top += cellPx, row++) {
    for (let left = 0, node = row * size + MARGIN_NODES; left < BLOCK_IMAGE_PX; left += cellPx)
      drawCell(pixels, top * BLOCK_IMAGE_PX + left, cellPx, levels, node++, size, fullInk);
  }
}
