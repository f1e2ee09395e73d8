import { mercatorX, mercatorY } from '@/core/geo/mercator';
import { BLOCK_IMAGE_PX, BLOCK_TILES, TILE_IMAGE_PX, type Block } from '@/server/outdoor/block';
import { splitAt180 } from '@/server/outdoor/splitAt180';
import type { Bounds } from '@/types/geo';

/**
 * Terrain files reach beyond a region, and ground with no paths on it would pass for a map.
 * Returns the tiles that lost pixels, numbered row by row.
 */
export function clearOutside(pixels: Buffer, { z, x, y }: Block, regions: Bounds[]): Set<number> {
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

  const clearedTiles = new Set<number>();
  function clear(row: number, from: number, to: number) {
    if (from >= to) return;
    pixels.fill(0, (row * BLOCK_IMAGE_PX + from) * 4, (row * BLOCK_IMAGE_PX + to) * 4);
    for (let column = Math.floor(from / TILE_IMAGE_PX); column * TILE_IMAGE_PX < to; column++)
      clearedTiles.add(Math.floor(row / TILE_IMAGE_PX) * BLOCK_TILES + column);
  }

  for (let row = 0; row < BLOCK_IMAGE_PX; row++) {
    let covered = 0;
    for (const { left, right, top, bottom } of boxes) {
      if (row < top || row >= bottom) continue;
      clear(row, covered, left);
      covered = Math.max(covered, right);
    }
    clear(row, covered, BLOCK_IMAGE_PX);
  }
  return clearedTiles;
}
