import { TILE_SIZE_PX } from '@/core/geo/mercator';
import type { Region } from '@/server/regions/RegionList';

/** Tiles are drawn in squares of this many a side, which share the cost of reading their data. */
export const BLOCK_TILES = 4;
/** Image pixels to a point: phone screens have two or three. */
export const PIXEL_RATIO = 2;
export const TILE_IMAGE_PX = TILE_SIZE_PX * PIXEL_RATIO;
export const BLOCK_IMAGE_PX = TILE_IMAGE_PX * BLOCK_TILES;
/** Flat colours and shading have no fine detail, so they are worked out for a quarter of the pixels. */
export const GROUND_IMAGE_PX = BLOCK_IMAGE_PX / 2;

/** The zoom and numbers of its north-west tile. */
export interface Block {
  z: number;
  x: number;
  y: number;
}

export interface RenderJob {
  regions: Region[];
  block: Block;
}

/** The block's tiles row by row. */
export type RenderReply = { tiles: Buffer[] } | { error: string };
