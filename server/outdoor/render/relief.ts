import { BLOCK_IMAGE_PX, GROUND_IMAGE_PX } from '@/server/outdoor/block';
import { drawContours } from './contours';
import { MARGIN_NODES, type HeightGrid } from './heights';

const DEEPEST_SHADOW = 0.43;
const FLAT_SHADOW = 0.05;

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

/** Shadow is cool, as it is outdoors: it takes less from blue than from red and green. */
function shaded(pixel: number, shadow: number): number {
  const warm = 256 - (shadow >> 16);
  return (
    (0xff << 24) |
    (Math.imul(pixel & 0xff, warm) >> 8) |
    ((Math.imul(pixel & 0xff00, warm + (shadow >> 20)) >> 8) & 0xff00) |
    ((Math.imul(pixel & 0xff0000, warm + (shadow >> 18)) >> 8) & 0xff0000)
  );
}

/** Shades one row of the ground into a row of pixels, at twice its width. */
function shadeRow(
  pixels: Int32Array,
  ground: Int32Array,
  shadow: Int32Array,
  { size, stepPx }: HeightGrid,
  y: number,
) {
  const down = ((y % stepPx) + 0.5) / stepPx;
  let node = (Math.floor(y / stepPx) + MARGIN_NODES) * size + MARGIN_NODES;
  let west = (shadow[node]! + (shadow[node + size]! - shadow[node]!) * down) | 0;
  for (let x = 0; x < ground.length;) {
    node++;
    const east = (shadow[node]! + (shadow[node + size]! - shadow[node]!) * down) | 0;
    const change = ((east - west) / stepPx) | 0;
    for (let end = x + stepPx, here = west + (change >> 1); x < end; x++, here += change) {
      pixels[2 * x] = pixels[2 * x + 1] = shaded(ground[x]!, here);
    }
    west = east;
  }
}

function shade(pixels: Int32Array, ground: Int32Array, grid: HeightGrid, zoom: number) {
  const shadow = shadows(grid, zoom);
  for (let y = 0; y < GROUND_IMAGE_PX; y++) {
    const start = 2 * y * BLOCK_IMAGE_PX;
    const end = start + BLOCK_IMAGE_PX;
    const groundRow = ground.subarray(y * GROUND_IMAGE_PX, (y + 1) * GROUND_IMAGE_PX);
    shadeRow(pixels.subarray(start, end), groundRow, shadow, grid, y);
    pixels.copyWithin(end, start, end);
  }
}

const asWords = (bytes: Uint8Array) =>
  new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);

/** Fills a block's RGBA pixels with its ground, shaded, and draws the contours on them. */
export function paintRelief(
  pixels: Uint8Array,
  ground: Uint8Array,
  grid: HeightGrid,
  zoom: number,
) {
  shade(asWords(pixels), asWords(ground), grid, zoom);
  drawContours(asWords(pixels), grid, zoom);
}
