import { TILE_USER_AGENT } from '@/config/tiles';
import type { TileValidators } from '@/types/layers';

/** OpenStreetMap refuses the default User-Agent, and asks for conditional requests. */
export function tileHeaders(stored: TileValidators | undefined): Record<string, string> {
  return {
    'User-Agent': TILE_USER_AGENT,
    ...(stored?.etag ? { 'If-None-Match': stored.etag } : {}),
    ...(stored?.lastModified ? { 'If-Modified-Since': stored.lastModified } : {}),
  };
}
