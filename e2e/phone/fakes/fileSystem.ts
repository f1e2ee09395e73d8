// expo-file-system on a real folder. Where iOS and Android differ, it refuses what either refuses.
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { currentProcess, deviceFolder, deviceState, nativeCall } from '../rig/device';

const app = currentProcess();

/** At 0 free bytes, writes fail. With a few, Android writes the bytes that fit and says nothing. */
export const disk = deviceState('disk', () => ({ freeBytes: 20e9 }));

/** What other apps offer under `content:` URIs. */
export const sharedContent = deviceState('sharedContent', () => ({
  paths: new Map<string, string>(),
}));

function change(work: () => void) {
  if (app.isAlive) work();
}

class Entry {
  protected path: string;

  constructor(first: string | Entry, ...rest: string[]) {
    const uri = typeof first === 'string' ? first : first.uri;
    const root = uri.startsWith('content:') ? sharedContent.paths.get(uri) : fileURLToPath(uri);
    this.path = join(root ?? '/no such content', ...rest);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    change(() => fs.rmSync(this.path, { recursive: true }));
  }
}

export class Directory extends Entry {
  override get uri() {
    return `${pathToFileURL(this.path).href.replace(/\/$/, '')}/`;
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Destination already exists: ${this.uri}`);
    change(() => fs.mkdirSync(this.path, { recursive: intermediates }));
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? null;
  }

  write(
    content: string | Uint8Array,
    { encoding = 'utf8' }: { encoding?: 'utf8' | 'base64' } = {},
  ) {
    if (disk.freeBytes <= 0) throw new Error('No space left on device');
    const fitting = typeof content === 'string' ? content : content.subarray(0, disk.freeBytes);
    change(() => fs.writeFileSync(this.path, fitting, { encoding }));
  }

  bytes() {
    return nativeCall(app, () => new Uint8Array(fs.readFileSync(this.path)));
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    change(() => fs.renameSync(this.path, destination.path));
    this.path = destination.path;
  }
}

function container(name: string) {
  const path = join(deviceFolder(), name);
  fs.mkdirSync(path, { recursive: true });
  return new Directory(pathToFileURL(path).href);
}

export const Paths = {
  // With a space, as an iOS path may have, so that a URI taken for a path shows.
  get document() {
    return container('My Documents');
  },
  get cache() {
    return container('Caches');
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
