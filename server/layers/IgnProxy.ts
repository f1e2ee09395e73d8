import { LRUCache } from 'lru-cache';
import { ignQuery } from '@/config/layers';
import { TILE_USER_AGENT } from '@/config/tiles';
import { tileUrl } from '@/core/tiles/grid';
import { requestTile } from '@/core/tiles/requestTile';
import { HttpError } from '@/server/errors';
import type { TileAddress } from '@/types/layers';

/** Our ids, and the agency's names for its restricted layers. */
export const IGN_LAYERS = {
  'ign-maps': 'GEOGRAPHICALGRIDSYSTEMS.MAPS',
  'ign-scan25': 'GEOGRAPHICALGRIDSYSTEMS.MAPS.SCAN25TOUR',
  'ign-oaci': 'GEOGRAPHICALGRIDSYSTEMS.MAPS.SCAN-OACI',
};

const DEFAULT_WMTS_URL = 'https://data.geopf.fr/private/wmts';
const CACHE_BYTES = 64_000_000;
const CACHE_ENTRY_BYTES = 200;

export function ignTileUrl(
  wmtsUrl: string | undefined,
  apiKey: string,
  name: string,
  tile: TileAddress,
) {
  const base = wmtsUrl ?? DEFAULT_WMTS_URL;
  const query = `${tileUrl(ignQuery(name, 'image/jpeg'), tile)}&apikey=${encodeURIComponent(apiKey)}`;
  return `${base}${base.includes('?') ? '&' : '?'}${query}`;
}

export interface IgnTile {
  /** Null where the agency has no tile. */
  image: Uint8Array | null;
  lifeMs: number;
}

/**
 * Asks the agency once for each tile, however many users want it. Nothing of its reply but a whole
 * image is passed on, since its error pages may quote the request, and with it the key.
 */
export class IgnProxy {
  private readonly tiles = new LRUCache<string, IgnTile>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ image }) => CACHE_ENTRY_BYTES + (image?.length ?? 0),
    // A request that is pushed out of a full cache is still answered.
    ignoreFetchAbort: true,
    fetchMethod: async (url, _stale, { options }) => {
      const tile = await this.ask(url);
      options.ttl = tile.lifeMs;
      return tile;
    },
  });

  constructor(
    private readonly wmtsUrl: string | undefined,
    private readonly apiKey: string,
  ) {}

  tile(name: string, address: TileAddress): Promise<IgnTile> {
    return this.tiles.forceFetch(ignTileUrl(this.wmtsUrl, this.apiKey, name, address));
  }

  private async ask(url: string): Promise<IgnTile> {
    const reply = await requestTile(fetch, {
      url,
      headers: { 'User-Agent': TILE_USER_AGENT },
      noTileStatuses: [204, 404],
      nowMs: Date.now(),
    });
    if (reply.kind === 'image') return reply;
    if (reply.kind === 'empty') return { image: null, lifeMs: reply.lifeMs };
    if (reply.kind === 'failed' && reply.cause === 'busy') {
      const headers = { 'retry-after': String(Math.max(1, Math.ceil(reply.retryAfterMs / 1000))) };
      throw new HttpError(429, 'provider_busy', 'IGN is busy. Try again shortly.', headers);
    }
    // Never a 401 or 403, which the app would take for a verdict on its user.
    throw reply.kind === 'failed' && reply.cause === 'refused'
      ? new HttpError(502, 'provider_refused', 'IGN refused this server’s key.')
      : new HttpError(502, 'provider_failed', 'IGN did not send this tile. Try again later.');
  }
}
