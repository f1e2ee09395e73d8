import { addProtocol } from 'maplibre-gl';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import { tileKey } from '@/core/tiles/grid';
import { layerOf } from '@/services/tiles/CatalogueService';
import { loadTile, type TilePicture } from '@/services/tiles/TileViewService';
import type { LayerTile, TileAddress } from '@/types/layers';

const PROTOCOL = 'stored';
/** MapLibre asks again for an expired tile while it is in view, and forgets it once it is not. */
const ASK_AGAIN = 'max-age=15';
const WANTED_MS = 15_000;

export const storedTilesUrl = (layerId: string) => `${PROTOCOL}://${layerId}/{z}/{x}/{y}`;

/** When each stand-in stops waiting for its tile, oldest first. */
const standIns = new Map<string, number>();

export const hasStandIn = (tile: LayerTile) => standIns.has(tileKey(tile));

function noteStandIn(tile: LayerTile): void {
  standIns.delete(tileKey(tile));
  standIns.set(tileKey(tile), Date.now() + WANTED_MS);
  for (const [key, untilMs] of standIns) {
    if (untilMs > Date.now()) break;
    standIns.delete(key);
  }
}

async function draw({ image, source }: TilePicture, tile: TileAddress): Promise<ImageBitmap> {
  if (!image) return createImageBitmap(new ImageData(1, 1));
  const whole = await createImageBitmap(new Blob([image as Uint8Array<ArrayBuffer>]));
  if (source.z === tile.z) return whole;
  // The whole image is drawn enlarged, so that smoothing leaves no seam between its parts.
  const parts = 2 ** (tile.z - source.z);
  const side = TILE_SIZE_PX;
  const canvas = new OffscreenCanvas(side, side);
  const [left, top] = [-(tile.x % parts) * side, -(tile.y % parts) * side];
  canvas.getContext('2d')!.drawImage(whole, left, top, parts * side, parts * side);
  whole.close();
  return canvas.transferToImageBitmap();
}

addProtocol(PROTOCOL, async ({ url }, { signal }) => {
  const [layerId, z, x, y] = url.split('/').slice(2);
  const tile = { layerId: layerId!, z: Number(z), x: Number(x), y: Number(y) };
  const layer = layerOf(tile.layerId);
  // Once answered, a request is never aborted, so it lapses by the time that it is made again.
  const wantedUntilMs = Date.now() + WANTED_MS;
  const picture = layer
    ? await loadTile(layer, tile, () => !signal.aborted && Date.now() < wantedUntilMs)
    : { image: null, source: tile, isProvisional: false };
  if (picture.isProvisional) noteStandIn(tile);
  return {
    data: await draw(picture, tile),
    cacheControl: picture.isProvisional ? ASK_AGAIN : undefined,
  };
});
