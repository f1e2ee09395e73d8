import { tileBounds, tileKey, tileUrl } from '@/core/tiles/grid';
import { isOwnLayer, providerOrigin, reaches } from '@/core/tiles/layerChoice';
import type { LayerTile, MapLayer, TileAddress, TileValidators } from '@/types/layers';
import { HostQueue } from './HostQueue';
import {
  failure,
  type Fetch,
  requestTile,
  type TileFailure,
  type TileReply,
} from '@/core/tiles/requestTile';
import type { TileRow } from './tileRows';
import type { TileStore } from './TileStore';

export type TileOutcome =
  /** The store now answers for the tile: with an image, or with "no tile here" at 0 bytes. */
  | { kind: 'settled'; bytes: number; image?: Uint8Array }
  | { kind: 'unsaved'; image?: Uint8Array; error: unknown }
  | { kind: 'dropped' }
  | TileFailure;

export interface TileDemand {
  /** Someone is looking at the tile, so it goes ahead of downloads. */
  isUrgent: boolean;
  /** Asked when the request's turn comes. It is dropped if nobody wants it any more. */
  isWanted: () => boolean;
}

interface TileFetcherOptions {
  store: TileStore;
  fetch: Fetch;
  now: () => number;
  serverUrl: string;
  headersFor: (stored: TileValidators | undefined) => Record<string, string>;
  authHeaders: () => Record<string, string>;
  firstRestMs?: number;
}

/** The one way by which tiles reach the store, for viewing and for regions alike. */
export class TileFetcher {
  private readonly hosts = new Map<string, HostQueue>();
  private readonly inFlight = new Map<
    string,
    { demands: TileDemand[]; done: Promise<TileOutcome> }
  >();
  private readonly listeners = new Set<(tile: LayerTile) => void>();
  /** Called when our own server has refused a tile, so the account may have changed. */
  onRefused = () => {};

  constructor(private readonly options: TileFetcherOptions) {}

  /** Fetches the tile unless the store holds a fresh one, or it is on its way. Never throws. */
  obtain(layer: MapLayer, { z, x, y }: TileAddress, demand: TileDemand): Promise<TileOutcome> {
    const tile = { layerId: layer.id, z, x, y };
    const key = tileKey(tile);
    const flight = this.inFlight.get(key);
    if (flight) {
      flight.demands.push(demand);
      return flight.done;
    }
    const demands = [demand];
    const done = this.bringIn(layer, tile, demands)
      .catch((error): TileOutcome => ({ kind: 'unsaved', error }))
      .finally(() => this.inFlight.delete(key));
    this.inFlight.set(key, { demands, done });
    return done;
  }

  /** Calls back for each new image in the store. Returns the way to stop. */
  watchArrivals(listener: (tile: LayerTile) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  wake(): void {
    for (const host of this.hosts.values()) host.wake();
  }

  private async bringIn(layer: MapLayer, tile: LayerTile, demands: TileDemand[]) {
    const { store, now } = this.options;
    const stored = await store.find(tile);
    if (stored && stored.freshUntilMs > now()) return settled(stored.bytes);

    const isUrgent = () => demands.some((demand) => demand.isUrgent);
    const host = this.hostOf(layer);
    const reply: TileReply | null = reaches(layer, tileBounds(tile))
      ? await host.run(async () => {
          if (!demands.some((demand) => demand.isWanted())) return null;
          return this.ask(host, layer, tile, stored);
        }, isUrgent())
      : { kind: 'empty', lifeMs: 0 };
    if (!reply) return { kind: 'dropped' } as const;
    if (reply.kind === 'failed') return reply;

    const freshUntilMs = now() + reply.lifeMs;
    if (reply.kind !== 'image' && stored) {
      // Also when the provider now has nothing here: a map is only ever replaced by a map.
      await store.renew(tile, freshUntilMs);
      return settled(stored.bytes);
    }
    if (reply.kind !== 'image') {
      const row = { ...tile, bytes: 0, freshUntilMs, etag: null, lastModified: null };
      await store.save(row, null, isUrgent());
      return settled(0);
    }
    const { image, etag, lastModified } = reply;
    try {
      const row = { ...tile, bytes: image.length, freshUntilMs, etag, lastModified };
      await store.save(row, image, isUrgent());
    } catch (error) {
      return { kind: 'unsaved', image, error } as const;
    }
    for (const listener of this.listeners) listener(tile);
    return settled(image.length, image);
  }

  private async ask(host: HostQueue, layer: MapLayer, tile: LayerTile, stored?: TileRow) {
    const { fetch, now, serverUrl, headersFor, authHeaders } = this.options;
    const isOwn = isOwnLayer(layer);
    const nowMs = now();
    let reply = await requestTile(fetch, {
      url: (isOwn ? serverUrl : '') + tileUrl(layer.urlTemplate, tile),
      headers: { ...headersFor(stored), ...(isOwn && layer.requires !== 'none' && authHeaders()) },
      noTileStatuses: layer.noTileStatuses,
      nowMs,
    });
    if (reply.kind === 'unchanged' && !stored) reply = failure('broken', 'error 304');
    if (reply.kind !== 'failed') host.succeeded();
    else {
      host.failed(nowMs, reply.retryAfterMs);
      if (isOwn && reply.cause === 'refused') this.onRefused();
    }
    return reply;
  }

  private hostOf(layer: MapLayer): HostQueue {
    const { now, serverUrl, firstRestMs = 1000 } = this.options;
    const origin = providerOrigin(layer) ?? serverUrl;
    if (!this.hosts.has(origin)) this.hosts.set(origin, new HostQueue(now, firstRestMs));
    return this.hosts.get(origin)!;
  }
}

function settled(bytes: number, image?: Uint8Array): TileOutcome {
  return { kind: 'settled', bytes, image };
}
