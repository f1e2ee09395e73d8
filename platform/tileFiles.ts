import { Directory, File, Paths } from 'expo-file-system';
import type { LayerTile, TileFiles } from '@/types/layers';

// plugins/withTilesOutOfBackup.js names this folder too. A dot keeps our own files apart from layers.
const root = new Directory(Paths.document, 'tiles');
const ballast = () => new File(root, 'ballast.bin');

const fileOf = ({ layerId, z, x, y }: LayerTile) =>
  new File(`${folderUri(layerId)}/${z}/${x}/${y}`);

export function folderUri(layerId: string): string {
  return `${root.uri.replace(/\/$/, '')}/${layerId}`;
}

/** The native map reads these files at any moment, so none may ever be seen half written. */
function writeWhole(target: File, content: Uint8Array | string): void {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  const draft = new File(root, 'incoming.part');
  if (typeof content === 'string') draft.write(content, { encoding: 'base64' });
  else {
    draft.write(content);
    // On a disk that fills up, Android writes the bytes that fit and reports nothing.
    if (draft.size !== content.length) throw new Error('No space left on device');
  }
  draft.moveSync(target, { overwrite: true });
}

/** Puts the placeholder where the native map can read it, and returns its URI. */
export function gridFileUri(base64: string): string | null {
  const file = new File(root, 'grid.png');
  try {
    if (!file.size) writeWhole(file, base64);
    return file.uri;
  } catch {
    // A full disk costs the placeholder, and not the screen that it is on.
    return null;
  }
}

export const tileFiles: TileFiles = {
  async write(images) {
    for (const { tile, image } of images) writeWhole(fileOf(tile), image);
  },
  async read(tile) {
    const file = fileOf(tile);
    return file.exists ? file.bytes() : null;
  },
  // The native side gives null for a missing file, whatever the types say.
  sizeOf: async (tile) => fileOf(tile).size ?? 0,
  async remove(tiles) {
    for (const file of tiles.map(fileOf)) if (file.exists) file.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
  async keepBallast(bytes) {
    if (!ballast().size) writeWhole(ballast(), new Uint8Array(bytes));
  },
  async dropBallast() {
    if (ballast().exists) ballast().delete();
  },
};

/** A phone never clears an app's documents by itself. */
export async function keepTilesForGood(): Promise<void> {}
