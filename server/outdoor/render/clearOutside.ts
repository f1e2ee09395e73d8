import { mercatorX, mercatorY } from '@/core/geo/mercator';
import { BLOCK_IMAGE_PX, TILE_IMAGE_PX, type Block } from '@/server/outdoor/block';
import { splitAt180 } from '@/server/outdoor/splitAt180';
import type { Bounds } from '@/types/geo';

/** Terrain files reach beyond a region, and ground with no paths on it would pass for a map. */
export function clearOutside(pixels: Buffer, { z, x, y }: Block, regions: Bounds[]) {
  const pixelAt = (unit: number, tile: number) =>
    Math.max(0, Math.min(BLOCK_IMAGE_PX, Math.round((unit * 2 ** z - tile) * TILE_IMAGE_PX)));
  const boxes = regions
    .flatMap(splitAt180)
    .map(({ s, w, n, e }) => ({
      left: pixelAt(mercatorX(w), x),
      right: pixelAt(mercatorX(e), x),
      top: pixelAt(mercatorY(n), y),
      bottom: pixelAt(mercatorY(s), y),
    }))
    .sort((a, b) => a.left - b.left);

  for (let row = 0; row < BLOCK_IMAGE_PX; row++) {
    const byteAt = (column: number) => (row * BLOCK_IMAGE_PX + column) * 4;
    let covered = 0;
    for (const { left, right, top, bottom } of boxes) {
      if (row < top || row >= bottom) continue;
      if (left > covered) pixels.fill(0, byteAt(covered), byteAt(left));
      covered = Math.max(covered, right);
    }
    pixels.fill(0, byteAt(covered), byteAt(BLOCK_IMAGE_PX));
  }
}
