import tinycolor from 'tinycolor2';
import { OUTDOOR_COLORS } from '@/config/outdoorStyle';
import { PIXEL_RATIO } from '@/server/outdoor/block';
import { MARGIN_NODES, type HeightGrid } from './heights';

/** Every fifth contour is an index line. */
export const INDEX_EVERY = 5;

export function contourIntervalM(zoom: number): number | null {
  if (zoom < 11) return null;
  return { 11: 100, 12: 50, 13: 40, 14: 20, 15: 20 }[zoom] ?? 10;
}

/** Terrain is in whole metres, and a plateau at exactly a contour's height would be all line. */
export const CONTOUR_LIFT_M = 0.05;

const DEEPEST_SHADOW = 0.43;
const FLAT_SHADOW = 0.05;
const {
  r: CONTOUR_RED,
  g: CONTOUR_GREEN,
  b: CONTOUR_BLUE,
} = tinycolor(OUTDOOR_COLORS.contour).toRgb();

const HALF_WIDTH_PX = 0.27 * PIXEL_RATIO;
const INDEX_HALF_WIDTH_PX = 0.52 * PIXEL_RATIO;
const INDEX_BOLDNESS = 1.45;
/** On cliffs, ordinary contours fade before they would merge, and leave the index lines. */
const CROWDED_PX = 1.2 * PIXEL_RATIO;
const ROOMY_PX = 4 * PIXEL_RATIO;

/** The share of light lost at each node, times 2²⁴. Ground of unknown height is lit as if flat. */
function shadows({ heights, size, stepsM }: HeightGrid, zoom: number): Int32Array {
  // Slopes measured over long steps come out too gentle.
  const exaggeration = 1.3 ** Math.max(0, 12 - zoom);
  const strength = zoom < 15 ? 1 : 0.8;
  const result = new Int32Array(heights.length);
  for (let row = 1; row < size - 1; row++) {
    const scale = exaggeration / (2 * stepsM[row]!);
    for (let node = row * size + 1; node < (row + 1) * size - 1; node++) {
      const eastward = (heights[node + 1]! - heights[node - 1]!) * scale;
      const southward = (heights[node + size]! - heights[node - size]!) * scale;
      const upright = 1 / Math.sqrt(1 + eastward * eastward + southward * southward);
      const towardsLight = (0.75 * eastward + 0.66 * southward) * upright;
      const turnedAway = towardsLight < 0 ? -towardsLight * 0.7 : -towardsLight * 0.3;
      const shadow = FLAT_SHADOW + (strength * (turnedAway + 0.5 * (1 - upright)) || 0);
      result[node] = Math.max(0.005, shadow) * DEEPEST_SHADOW * 2 ** 24;
    }
  }
  return result;
}

/** Shades the pixels between two nodes of a row. Sixteen bits of fraction keep it in integers. */
function shadeRun(pixels: Int32Array, start: number, end: number, from: number, change: number) {
  for (let at = start, shadow = from + (change >> 1); at < end; at++, shadow += change) {
    const pixel = pixels[at]!;
    // Shadow is cool, as it is outdoors: it takes less from blue than from red and green.
    const warm = 256 - (shadow >> 16);
    const cool = warm + (shadow >> 18);
    pixels[at] =
      (0xff << 24) |
      (Math.imul(pixel & 0xff, warm) >> 8) |
      ((Math.imul(pixel & 0xff00, warm + (shadow >> 20)) >> 8) & 0xff00) |
      ((Math.imul(pixel & 0xff0000, cool) >> 8) & 0xff0000);
  }
}

function shade(pixels: Int32Array, grid: HeightGrid, zoom: number) {
  const { size } = grid;
  const shadow = shadows(grid, zoom);
  const cellPx = (grid.stepPx * PIXEL_RATIO) | 0;
  const sidePx = Math.sqrt(pixels.length) | 0;
  for (let y = 0; y < sidePx; y++) {
    const down = ((y % cellPx) + 0.5) / cellPx;
    let node = (Math.floor(y / cellPx) + MARGIN_NODES) * size + MARGIN_NODES;
    let west = (shadow[node]! + (shadow[node + size]! - shadow[node]!) * down) | 0;
    for (let at = y * sidePx, end = at + sidePx; at < end; at += cellPx) {
      node++;
      const east = (shadow[node]! + (shadow[node + size]! - shadow[node]!) * down) | 0;
      shadeRun(pixels, at, at + cellPx, west, ((east - west) / cellPx) | 0);
      west = east;
    }
  }
}

/**
 * A pixel's distance from a contour is its height above it over the slope. That gives smooth lines
 * at a fraction of the cost of tracing them.
 */
function drawContours(
  bytes: Uint8Array,
  { heights, size, stepPx }: HeightGrid,
  intervalM: number,
  opacity: number,
) {
  // Heights are counted in contour intervals here.
  const levels = heights.map((heightM) => (heightM - CONTOUR_LIFT_M) / intervalM);
  const cellPx = (stepPx * PIXEL_RATIO) | 0;
  const sidePx = Math.sqrt(bytes.length / 4) | 0;
  for (let y = 0; y < sidePx; y++) {
    const down = ((y % cellPx) + 0.5) / cellPx;
    let node = (Math.floor(y / cellPx) + MARGIN_NODES) * size + MARGIN_NODES;
    for (let left = 0; left < sidePx; left += cellPx, node++) {
      const westRise = levels[node + size]! - levels[node]!;
      const eastRise = levels[node + size + 1]! - levels[node + 1]!;
      const west = levels[node]! + westRise * down;
      const change = levels[node + 1]! + eastRise * down - west;
      const rise = (westRise + eastRise) / 2;
      const slope = Math.sqrt(change * change + rise * rise) / cellPx;
      const reach = slope * (INDEX_HALF_WIDTH_PX + 0.5);
      const highest = west + (change > 0 ? change : 0) + reach;
      for (
        let level = Math.ceil(west + (change < 0 ? change : 0) - reach);
        level < highest;
        level++
      ) {
        if (level === 0) continue;
        const isIndex = (level | 0) % INDEX_EVERY === 0;
        const edgePx = (isIndex ? INDEX_HALF_WIDTH_PX : HALF_WIDTH_PX) + 0.5;
        const spacingPx = 1 / slope;
        const room = spacingPx > ROOMY_PX ? 1 : (spacingPx - CROWDED_PX) / (ROOMY_PX - CROWDED_PX);
        const strength = 256 * opacity * (isIndex ? INDEX_BOLDNESS : room);
        if (strength <= 0) continue;
        const stridePx = (change / cellPx) * spacingPx;
        let offsetPx = (west - level) * spacingPx + stridePx / 2;
        const start = (y * sidePx + left) * 4;
        for (let at = start; at < start + cellPx * 4; at += 4, offsetPx += stridePx) {
          const cover = edgePx - Math.abs(offsetPx);
          if (cover <= 0) continue;
          const ink = (cover < 1 ? cover * strength : strength) | 0;
          bytes[at]! += ((CONTOUR_RED - bytes[at]!) * ink) >> 8;
          bytes[at + 1]! += ((CONTOUR_GREEN - bytes[at + 1]!) * ink) >> 8;
          bytes[at + 2]! += ((CONTOUR_BLUE - bytes[at + 2]!) * ink) >> 8;
        }
      }
    }
  }
}

/** Draws contours on a block's opaque RGBA pixels, and shades them. */
export function paintRelief(pixels: Uint8Array, grid: HeightGrid, zoom: number) {
  const intervalM = contourIntervalM(zoom);
  if (intervalM) drawContours(pixels, grid, intervalM, zoom < 13 ? 0.42 : 0.55);
  shade(new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4), grid, zoom);
}
