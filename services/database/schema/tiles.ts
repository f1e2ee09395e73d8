export const TILE_TABLES = ``;
