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

/** What full shadow takes from red, green and blue: it is cool, as it is outdoors. */
const SHADOW_RED = 0.46;
const SHADOW_GREEN = 0.43;
const SHADOW_BLUE = 0.34;
const {
  r: CONTOUR_RED,
  g: CONTOUR_GREEN,
  b: CONTOUR_BLUE,
} = tinycolor(OUTDOOR_COLORS.contour).toRgb();

const HALF_WIDTH_PX = 0.27 * PIXEL_RATIO;
const INDEX_HALF_WIDTH_PX = 0.48 * PIXEL_RATIO;
/** On cliffs, ordinary contours fade before they would merge, and leave the index lines. */
const CROWDED_PX = 1.2 * PIXEL_RATIO;
const ROOMY_PX = 4 * PIXEL_RATIO;

/** 0 on the flat and where the height is unknown, 1 in full shadow, and just below 0 in full light. */
function shadows({ heights, size, stepsM }: HeightGrid, zoom: number): Float32Array {
  // Slopes measured over long steps come out too gentle.
  const exaggeration = 1.25 ** Math.max(0, 11 - zoom);
  const strength = zoom < 15 ? 1 : 0.8;
  const result = new Float32Array(heights.length);
  for (let row = 1; row < size - 1; row++) {
    const scale = exaggeration / (2 * stepsM[row]!);
    for (let node = row * size + 1; node < (row + 1) * size - 1; node++) {
      const eastward = (heights[node + 1]! - heights[node - 1]!) * scale;
      const southward = (heights[node + size]! - heights[node - size]!) * scale;
      const upright = 1 / Math.sqrt(1 + eastward * eastward + southward * southward);
      const towardsLight = (0.75 * eastward + 0.66 * southward) * upright;
      const turnedAway = towardsLight < 0 ? -towardsLight * 0.7 : -towardsLight * 0.3;
      result[node] = Math.max(-0.04, strength * (turnedAway + 0.55 * (1 - upright))) || 0;
    }
  }
  return result;
}

/**
 * Shades a block's RGBA pixels and draws its contours. A pixel's distance from a contour is its
 * height above it over the slope, which gives smooth lines at a fraction of the cost of tracing them.
 */
export function paintRelief(pixels: Uint8ClampedArray, grid: HeightGrid, zoom: number) {
  const { heights, size } = grid;
  const shade = shadows(grid, zoom);
  const cellPx = grid.stepPx * PIXEL_RATIO;
  const perMetre = 1 / (contourIntervalM(zoom) ?? Infinity);
  const contourOpacity = zoom < 13 ? 0.45 : 0.62;

  for (let y = 0; y < BLOCK_IMAGE_PX; y++) {
    const down = ((y % cellPx) + 0.5) / cellPx;
    let node = (Math.floor(y / cellPx) + MARGIN_NODES) * size + MARGIN_NODES;
    for (let at = y * BLOCK_IMAGE_PX * 4; at < (y + 1) * BLOCK_IMAGE_PX * 4; node++) {
      const westShade = shade[node]! + (shade[node + size]! - shade[node]!) * down;
      const eastShade = shade[node + 1]! + (shade[node + size + 1]! - shade[node + 1]!) * down;
      // Heights are counted in contour intervals from here on.
      const westRise = (heights[node + size]! - heights[node]!) * perMetre;
      const eastRise = (heights[node + size + 1]! - heights[node + 1]!) * perMetre;
      const westLevel = (heights[node]! - CONTOUR_LIFT_M) * perMetre + westRise * down;
      const eastLevel = (heights[node + 1]! - CONTOUR_LIFT_M) * perMetre + eastRise * down;
      const spacingPx =
        cellPx / Math.sqrt((eastLevel - westLevel) ** 2 + ((westRise + eastRise) / 2) ** 2);
      const room = Math.max(0, Math.min(1, (spacingPx - CROWDED_PX) / (ROOMY_PX - CROWDED_PX)));

      for (let across = 0.5 / cellPx; across < 1; across += 1 / cellPx, at += 4) {
        const shadow = westShade + (eastShade - westShade) * across;
        let red = pixels[at]!;
        let green = pixels[at + 1]!;
        let blue = pixels[at + 2]!;
        const level = westLevel + (eastLevel - westLevel) * across;
        const nearest = Math.floor(level + 0.5);
        const distancePx = Math.abs(level - nearest) * spacingPx;
        if (distancePx < INDEX_HALF_WIDTH_PX + 0.5 && nearest !== 0) {
          const isIndex = (nearest | 0) % INDEX_EVERY === 0;
          const cover = (isIndex ? INDEX_HALF_WIDTH_PX : HALF_WIDTH_PX) + 0.5 - distancePx;
          const ink = Math.max(0, Math.min(1, cover)) * contourOpacity * (isIndex ? 1.15 : room);
          red += (CONTOUR_RED - red) * ink;
          green += (CONTOUR_GREEN - green) * ink;
          blue += (CONTOUR_BLUE - blue) * ink;
        }
        pixels[at] = red * (1 - shadow * SHADOW_RED);
        pixels[at + 1] = green * (1 - shadow * SHADOW_GREEN);
        pixels[at + 2] = blue * (1 - shadow * SHADOW_BLUE);
      }
    }
  }
}
