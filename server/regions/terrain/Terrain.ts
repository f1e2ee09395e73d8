import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import { wrapLon } from '@/core/geo/sphere';
import { cellSize, listCells, swapByteOrder, VOID, type CellFile } from './hgt';

/** Files are read in bands of rows, so that a cold look-up never waits for a whole file. */
const BAND_ROWS = 16;
const CACHE_BYTES = 64 * 1024 * 1024;

type SizedCell = CellFile & { size: number };

const cellKey = (south: number, west: number) => (south + 90) * 360 + (((west % 360) + 360) % 360);

/** Heights from the `.hgt` files in some folders. Where files overlap, the finest is used. */
export class Terrain {
  private readonly cells = new Map<number, SizedCell>();
  private readonly bands = new LRUCache<number, Int16Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (band) => band.byteLength,
  });
  private lastBand: { key: number; heights: Int16Array } = { key: -1, heights: new Int16Array() };

  constructor(folders: string[]) {
    for (const file of folders.flatMap(listCells)) {
      const key = cellKey(file.south, file.west);
      const size = cellSize(file.path, statSync(file.path).size);
      if (size > (this.cells.get(key)?.size ?? 0)) this.cells.set(key, { ...file, size });
    }
  }

  /** Metres above sea level, interpolated between the four nearest samples; null where unknown. */
  heightAt(lat: number, lon: number): number | null {
    const cell = this.cellAt(lat, lon);
    if (!cell) return null;
    const { size } = cell;
    const y = (cell.south + 1 - lat) * (size - 1);
    const x = wrapLon(lon - cell.west) * (size - 1);
    const row = Math.min(Math.floor(y), size - 2);
    const column = Math.min(Math.floor(x), size - 2);
    const band = this.bandOf(cell, Math.floor(row / BAND_ROWS));
    const northWest = (row % BAND_ROWS) * size + column;
    let sum = 0;
    let weights = 0;
    for (let down = 0; down < 2; down++) {
      for (let across = 0; across < 2; across++) {
        const height = band[northWest + down * size + across]!;
        if (height === VOID) continue;
        const weight = (down ? y - row : 1 - y + row) * (across ? x - column : 1 - x + column);
        sum += height * weight;
        weights += weight;
      }
    }
    return weights > 0 ? sum / weights : null;
  }

  /** A point on a whole degree lies in the files on both sides, and either may be missing. */
  private cellAt(lat: number, lon: number): SizedCell | undefined {
    const south = Math.floor(lat);
    const west = Math.floor(lon);
    return (
      this.cells.get(cellKey(south, west)) ??
      this.cells.get(cellKey(Math.ceil(lat) - 1, west)) ??
      this.cells.get(cellKey(south, Math.ceil(lon) - 1)) ??
      this.cells.get(cellKey(Math.ceil(lat) - 1, Math.ceil(lon) - 1))
    );
  }

  private bandOf(cell: SizedCell, bandIndex: number): Int16Array {
    const key = cellKey(cell.south, cell.west) * 1000 + bandIndex;
    if (key === this.lastBand.key) return this.lastBand.heights;
    let heights = this.bands.get(key);
    if (!heights) {
      heights = readBand(cell, bandIndex);
      this.bands.set(key, heights);
    }
    this.lastBand = { key, heights };
    return heights;
  }
}

function readBand({ path, size }: SizedCell, bandIndex: number): Int16Array {
  const heights = new Int16Array((BAND_ROWS + 1) * size);
  const bytes = Buffer.from(heights.buffer);
  const descriptor = openSync(path, 'r');
  try {
    readSync(descriptor, bytes, 0, bytes.length, bandIndex * BAND_ROWS * size * 2);
  } finally {
    closeSync(descriptor);
  }
  swapByteOrder(bytes);
  return heights;
}
