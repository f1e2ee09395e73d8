import { canUse } from '@/core/plans/access';
import { tileAt, tileBounds } from '@/core/tiles/grid';
import { reaches } from '@/core/tiles/layerChoice';
import { useAccountStore, useSessionStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import type { LatLon } from '@/types/geo';
import type { LayerTile, MapLayer, TileAddress } from '@/types/layers';
import { isUnlocked } from './LayerService';
import { tileFetcher, tileStore } from './tileEngine';
import type { TileRow } from './tileRows';

/** How long a browser waits for a tile before it enlarges a stored one meanwhile. */
const PATIENCE_MS = 1500;
const ASK_AGAIN_S = { whileUnderWay: 1, afterFailure: 15 };

function mayFetch(layer: MapLayer, tile: TileAddress, stored: TileRow | undefined): boolean {
  if (!useConnectionStore.getState().isOnline || !reaches(layer, tileBounds(tile))) return false;
  if (layer.requires !== 'none' && !(isUnlocked(layer) && useSessionStore.getState().session)) {
    return false;
  }
  return !stored?.isPinned || canUse(useAccountStore.getState().user, 'offline', Date.now());
}

/** Notes that a tile is on screen, and starts to fetch it if it is missing or stale. */
async function view(layer: MapLayer, tile: LayerTile, isWanted: () => boolean) {
  const flight = tileFetcher.obtain(layer, tile, {
    isUrgent: true,
    isWanted: (stored) => isWanted() && mayFetch(layer, tile, stored),
  });
  const stored = await flight.stored;
  // Only the order of eviction depends on it, which is no reason to trouble the user.
  if (stored) tileStore.markUsed(stored).catch(() => undefined);
  return { ...flight, stored };
}

/** For the phone's map, which reads the files itself. False if the tile is worth another try. */
export async function storeTile(layer: MapLayer, address: TileAddress, isWanted: () => boolean) {
  const { stored, outcome } = await view(layer, { ...address, layerId: layer.id }, isWanted);
  return stored !== undefined || ['settled', 'dropped'].includes((await outcome).kind);
}

/** The level that the phone's map should enlarge when the camera is deeper than what is stored. */
export async function deepestStoredZoom(layer: MapLayer, center: LatLon, zoom: number) {
  const tile = { ...tileAt(center, Math.min(layer.maxZoom, zoom)), layerId: layer.id };
  const [stored] = await tileStore.lookUp([tile]);
  return stored?.bytes ? tile.z : (await tileStore.findStandIn(tile))?.z;
}

export interface TilePicture {
  /** Null where the grid shows. */
  image: Uint8Array | null;
  /** The tile that the image is of: the one asked for, or one above it. */
  source: TileAddress;
  /** Set while the tile itself may still come. */
  askAgainInS?: number;
}

/** For the browser's map: the best that can be shown in a tile's place without a long wait. */
export async function loadTile(
  layer: MapLayer,
  address: TileAddress,
  isWanted: () => boolean,
): Promise<TilePicture> {
  const tile = { ...address, layerId: layer.id };
  const { stored, image: arrival } = await view(layer, tile, isWanted);
  // Undefined while the request is still under way.
  const arrivedWithin = (waitMs: number) =>
    Promise.race([
      arrival,
      new Promise<undefined>((end) => setTimeout(() => end(undefined), waitMs)),
    ]);
  const image = stored?.bytes ? await tileStore.read(tile) : await arrivedWithin(PATIENCE_MS);
  if (image) return { image, source: tile };

  const standIn = await tileStore.findStandIn(tile);
  const lateImage = await arrivedWithin(0);
  if (lateImage) return { image: lateImage, source: tile };
  const mayCome = !stored && reaches(layer, tileBounds(tile));
  const askAgainInS = ASK_AGAIN_S[lateImage === null ? 'afterFailure' : 'whileUnderWay'];
  return {
    image: standIn ? await tileStore.read(standIn) : null,
    source: standIn ?? tile,
    askAgainInS: mayCome ? askAgainInS : undefined,
  };
}

export const watchTileArrivals = (listener: (tile: LayerTile) => void) =>
  tileFetcher.watchArrivals(listener);
