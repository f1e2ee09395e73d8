import { closeSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';

const PAGE_ENTRIES = 256;
const CACHE_BYTES = 32 * 1024 * 1024;

interface Page {
  ids: Float64Array;
  /** Where each entry's coordinates end in `units`. */
  ends: Uint32Array;
  units: Int32Array;
}

/** The index of the last value that is at most `target`, or -1. */
function lastAtMost(values: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle]! <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/**
 * The coordinates of nodes or ways by id, in a scratch file. Only a fixed cache and three numbers
 * a page stay in memory. Ids must be added in rising order, and before the first look-up.
 */
export class CoordinateFile {
  private readonly descriptor: number;
  private readonly firstIds: number[] = [];
  private readonly entryCounts: number[] = [];
  private readonly offsets = [0];
  private readonly pages = new LRUCache<number, Page>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (page) => page.ids.buffer.byteLength,
    memoMethod: (index) => this.readPage(index),
  });
  private unwritten = { ids: [] as number[], ends: [] as number[], units: [] as number[] };

  constructor(private readonly path: string) {
    this.descriptor = openSync(path, 'w+');
  }

  add(id: number, coordinates: readonly number[]): void {
    const { ids, ends, units } = this.unwritten;
    for (const value of coordinates) units.push(value);
    ids.push(id);
    ends.push(units.length);
    if (ids.length === PAGE_ENTRIES) this.writePage();
  }

  get(id: number): Int32Array | null {
    if (this.unwritten.ids.length > 0) this.writePage();
    const pageIndex = lastAtMost(this.firstIds, id);
    if (pageIndex < 0) return null;
    const { ids, ends, units } = this.pages.memo(pageIndex);
    const entry = lastAtMost(ids, id);
    return ids[entry] === id ? units.subarray(ends[entry - 1] ?? 0, ends[entry]) : null;
  }

  discard(): void {
    closeSync(this.descriptor);
    rmSync(this.path, { force: true });
  }

  private writePage(): void {
    const { ids, ends, units } = this.unwritten;
    const parts = [new Float64Array(ids), new Uint32Array(ends), new Int32Array(units)];
    const bytes = Buffer.concat(parts.map((part) => new Uint8Array(part.buffer)));
    writeFileSync(this.descriptor, bytes);
    this.firstIds.push(ids[0]!);
    this.entryCounts.push(ids.length);
    this.offsets.push(this.offsets.at(-1)! + bytes.length);
    this.unwritten = { ids: [], ends: [], units: [] };
  }

  private readPage(index: number): Page {
    const count = this.entryCounts[index]!;
    const offset = this.offsets[index]!;
    const bytes = new Uint8Array(this.offsets[index + 1]! - offset);
    readSync(this.descriptor, bytes, 0, bytes.length, offset);
    const ids = new Float64Array(bytes.buffer, 0, count);
    const ends = new Uint32Array(bytes.buffer, ids.byteLength, count);
    return { ids, ends, units: new Int32Array(bytes.buffer, ids.byteLength + ends.byteLength) };
  }
}
