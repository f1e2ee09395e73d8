import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { wholeImageType } from '@/core/tiles/images';

/** A file takes whole blocks of the disk, however small it is. */
const DISK_BLOCK_BYTES = 4096;

const onDisk = (bytes: number) =>
  Math.max(1, Math.ceil(bytes / DISK_BLOCK_BYTES)) * DISK_BLOCK_BYTES;

/** Drawn tiles as files. Past its cap, those unused for longest go. Its faults cost only a redraw. */
export class TileCache {
  private readonly files: LRUCache<string, true>;
  private removals = Promise.resolve();

  constructor(
    private readonly folder: string,
    maxBytes: number,
    private readonly onError: (error: unknown) => void,
  ) {
    this.files = new LRUCache({
      maxSize: maxBytes,
      noDisposeOnSet: true,
      dispose: (_, name) => this.remove(name),
    });
  }

  /** Takes stock of the files of an earlier run. */
  async open(): Promise<void> {
    const names = existsSync(this.folder) ? await readdir(this.folder).catch(this.onError) : [];
    const found = [];
    for (const name of names ?? []) {
      const stats = await stat(join(this.folder, name)).catch(this.onError);
      if (stats) found.push({ name, size: onDisk(stats.size), writtenMs: stats.mtimeMs });
    }
    found.sort((a, b) => a.writtenMs - b.writtenMs);
    for (const { name, size } of found) this.files.set(name, true, { size });
  }

  has(name: string): boolean {
    return this.files.has(name);
  }

  async read(name: string): Promise<Buffer | null> {
    if (!this.files.get(name)) return null;
    const image = await readFile(join(this.folder, name)).catch(this.onError);
    // A power cut can leave a file short.
    return image && wholeImageType(image) ? image : null;
  }

  async write(name: string, image: Buffer): Promise<void> {
    const draft = `${randomUUID()}.draft`;
    try {
      await mkdir(this.folder, { recursive: true });
      await writeFile(join(this.folder, draft), image);
      await rename(join(this.folder, draft), join(this.folder, name));
      this.files.set(name, true, { size: onDisk(image.length) });
    } catch (error) {
      this.onError(error);
      this.remove(draft);
    }
  }

  keepOnly(prefix: string) {
    for (const name of [...this.files.keys()])
      if (!name.startsWith(prefix)) this.files.delete(name);
  }

  /** Resolves once the files dropped so far are gone. */
  settled(): Promise<void> {
    return this.removals;
  }

  // One at a time, so that clearing a large cache takes one libuv thread and not all.
  private remove(name: string) {
    this.removals = this.removals
      .then(() => rm(join(this.folder, name), { force: true }))
      .catch(this.onError);
  }
}
