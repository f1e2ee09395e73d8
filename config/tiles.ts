export const CACHE_MAX_BYTES = 500_000_000;
export const TILE_MAX_BYTES = 4_000_000;
export const REQUESTS_PER_HOST = 4;
export const TILE_USER_AGENT = 'OutdoorGPS/1.0 (topographic map app)';
/** How far up a missing tile looks for one to enlarge. Android's map fixes this number. */
export const ENLARGE_MAX_LEVELS = 3;

export const REGION_MAX_TILES = 50_000;
export const REGION_MAX_ZOOM = 16;
export const REGION_NAME_MAX_CHARS = 80;
export const CORRIDOR_HALF_WIDTH_M = 1000;
/** Downloads leave this much free, so that a recording can always be saved. */
export const RESERVED_BYTES = 100_000_000;
