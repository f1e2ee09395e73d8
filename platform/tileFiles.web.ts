import { createStore, del, delMany, get, set, setMany } from 'idb-keyval';
import { tileKey } from '@/core/tiles/grid';
import type { LayerTile, TileFiles } from '@/types/layers';

const images = createStore('outdoor-gps-tiles', 'images');
const BALLAST_KEY = 'ballast.bin';

const read = async (tile: LayerTile) => (await get<Uint8Array>(tileKey(tile), images)) ?? null;

export const tileFiles: TileFiles = {
  write: (entries) =>
    setMany(
      entries.map(({ tile, image }) => [tileKey(tile), image]),
      images,
    ),
  read,
  sizeOf: async (tile) => (await read(tile))?.length ?? 0,
  remove: (tiles) => delMany(tiles.map(tileKey), images),
  async freeBytes() {
    // Safari has no estimate before version 17.
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return quota - usage;
  },
  async keepBallast(bytes) {
    if (await get(BALLAST_KEY, images)) return;
    // Noise, since browsers compress what they store.
    const noise = new Uint32Array(bytes / 4).map(() => Math.random() * 2 ** 32);
    await set(BALLAST_KEY, noise, images);
  },
  dropBallast: () => del(BALLAST_KEY, images),
};

/** Asks the browser not to clear our storage when its disk runs low. */
export async function keepTilesForGood(): Promise<void> {
  await navigator.storage.persist();
}
