import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { intersects } from '@/core/geo/bounds';
import type { Report } from '@/server/regions/importStep';
import type { Bounds } from '@/types/geo';
import { fillVoids } from './fillVoids';
import { cellName, readCell, swapByteOrder, type CellFile } from './hgt';

/** Copies the files that touch a region, unzipped and with voids filled. Returns their number. */
export async function importTerrain(
  files: CellFile[],
  bounds: Bounds,
  folder: string,
  report: Report,
): Promise<number> {
  const sizeByName = new Map<string, number>();
  for (const file of files) {
    const { south, west } = file;
    if (!intersects(bounds, { s: south, w: west, n: south + 1, e: west + 1 })) continue;
    const name = cellName(file);
    const { heights, size } = readCell(file);
    if (size <= (sizeByName.get(name) ?? 0)) continue;
    report(`Preparing terrain ${name}`);
    fillVoids(heights, size);
    const bytes = Buffer.from(heights.buffer, heights.byteOffset, heights.byteLength);
    await writeFile(join(folder, name), swapByteOrder(bytes));
    sizeByName.set(name, size);
  }
  return sizeByName.size;
}
