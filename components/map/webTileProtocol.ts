import { addProtocol } from 'maplibre-gl';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import { layerOf } from '@/services/tiles/CatalogueService';
import { loadTile, type TilePicture } from '@/services/tiles/TileViewService';
import { GRID_TILE_BASE64 } from '@/style/gridTile';
import type { TileAddress } from '@/types/layers';

const PROTOCOL = 'stored';
const WANTED_MS = 10_000;
const GRID_IMAGE = Uint8Array.from(atob(GRID_TILE_BASE64), (char) => char.charCodeAt(0));

export const storedTilesUrl = (layerId: string) => `${PROTOCOL}://${layerId}/{z}/{x}/{y}`;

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
  // Once answered, a request is never aborted, so it lapses unless it is made again.
  const wantedUntilMs = Date.now() + WANTED_MS;
  const picture: TilePicture = layer
    ? await loadTile(layer, tile, () => !signal.aborted && Date.now() < wantedUntilMs)
    : { image: null, source: tile };
  // The grid comes as a tile, since a layer of its own would be painted under the whole map.
  const isGrid = !picture.image && !layer?.isOverlay;
  return {
    data: await draw(isGrid ? { image: GRID_IMAGE, source: tile } : picture, tile),
    // MapLibre asks again for an expired tile while it is in view, and forgets it once it is not.
    cacheControl: picture.askAgainInS ? `max-age=${picture.askAgainInS}` : undefined,
  };
});
