import { tileBounds, tileKey, tileUrl } from '@/core/tiles/grid';
import { isOwnLayer, providerOrigin, reaches } from '@/core/tiles/layerChoice';
import type { LayerTile, MapLayer, TileAddress, TileValidators } from '@/types/layers';
import {
  failure,
  type Fetch,
  requestTile,
  type TileFailure,
  type TileReply,
} from '@/core/tiles/requestTile';
import { HostQueue } from './HostQueue';
import type { TileRow } from './tileRows';
import type { TileStore } from './TileStore';

export type TileOutcome =
  /** The store now answers for the tile: with an image, or with "no tile here" at 0 bytes. */
  | { kind: 'settled'; bytes: number }
  | { kind: 'unsaved'; error: unknown }
  | { kind: 'dropped' }
  | TileFailure;

const DROPPED: TileOutcome = { kind: 'dropped' };
const settled = (bytes: number): TileOutcome => ({ kind: 'settled', bytes });

export interface TileDemand {
  /** Someone is looking at the tile, so it goes ahead of downloads. */
  isUrgent: boolean;
  /** Asked before the request queues and when its turn comes. If nobody wants it, it is dropped. */
  isWanted: (stored: TileRow | undefined) => boolean;
}

/** The stages of obtaining a tile. Only `stored` can reject. */
export interface TileFlight {
  /** What the store held at the start. */
  stored: Promise<TileRow | undefined>;
  /** The new image, if one comes: before it is saved, and even if it cannot be. */
  image: Promise<Uint8Array | null>;
  outcome: Promise<TileOutcome>;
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
  private readonly inFlight = new Map<string, TileFlight & { demands: TileDemand[] }>();
  private readonly listeners = new Set<(tile: LayerTile) => void>();
  /** Called when our own server has refused a tile, so the account may have changed. */
  onRefused = () => {};

  constructor(private readonly options: TileFetcherOptions) {}

  /** Fetches the tile unless the store holds a fresh one, or it is on its way. */
  obtain(layer: MapLayer, { z, x, y }: TileAddress, demand: TileDemand): TileFlight {
    const tile = { layerId: layer.id, z, x, y };
    const key = tileKey(tile);
    const joined = this.inFlight.get(key);
    if (joined) {
      joined.demands.push(demand);
      return joined;
    }
    const demands = [demand];
    const stored = this.options.store.find(tile);
    const reply = stored.then((row) => this.askIfDue(layer, tile, row, demands));
    const flight = {
      demands,
      stored,
      image: reply.then(
        (answer) => (answer.kind === 'image' ? answer.image : null),
        () => null,
      ),
      outcome: reply
        .then(async (answer) => this.keep(tile, await stored, answer))
        .catch((error): TileOutcome => ({ kind: 'unsaved', error }))
        .finally(() => this.inFlight.delete(key)),
    };
    this.inFlight.set(key, flight);
    return flight;
  }

  /** Calls back for each new image in the store. Returns the way to stop. */
  watchArrivals(listener: (tile: LayerTile) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  wake(): void {
    for (const host of this.hosts.values()) host.wake();
  }

  private async askIfDue(
    layer: MapLayer,
    tile: LayerTile,
    stored: TileRow | undefined,
    demands: TileDemand[],
  ): Promise<TileReply | TileOutcome> {
    if (stored && stored.freshUntilMs > this.options.now()) return settled(stored.bytes);
    const isWanted = () => demands.some((demand) => demand.isWanted(stored));
    if (!isWanted()) return DROPPED;
    if (!reaches(layer, tileBounds(tile))) return { kind: 'empty', lifeMs: 0 };
    const host = this.hostOf(layer);
    return host.run(
      async () => (isWanted() ? this.ask(host, layer, tile, stored) : DROPPED),
      demands.some((demand) => demand.isUrgent),
    );
  }

  private async keep(
    tile: LayerTile,
    stored: TileRow | undefined,
    reply: TileReply | TileOutcome,
  ): Promise<TileOutcome> {
    if (!('lifeMs' in reply)) return reply;
    const { store, now } = this.options;
    const freshUntilMs = now() + reply.lifeMs;
    if (reply.kind === 'image') {
      const { image, etag, lastModified } = reply;
      await store.save({ ...tile, bytes: image.length, freshUntilMs, etag, lastModified }, image);
      for (const listener of this.listeners) listener(tile);
      return settled(image.length);
    }
    // Also when the provider now has nothing here: a map is only ever replaced by a map.
    if (stored) await store.renew(tile, freshUntilMs);
    else
      await store.save({ ...tile, bytes: 0, freshUntilMs, etag: null, lastModified: null }, null);
    return settled(stored?.bytes ?? 0);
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
