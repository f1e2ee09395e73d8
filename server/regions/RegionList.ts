import { readFileSync, statSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { boundsSchema } from '@/types/geo';

const entrySchema = z.object({
  name: z.string(),
  /** New at every import. */
  revision: z.string(),
  bounds: boundsSchema,
  importedAt: z.iso.datetime(),
  placeCount: z.int(),
  terrainFileCount: z.int(),
  hasTrails: z.boolean(),
});
const fileSchema = z.object({ version: z.literal(1), regions: z.array(entrySchema) });

export type RegionEntry = z.infer<typeof entrySchema>;
export type Region = RegionEntry & { folder: string };

export const REGION_PARTS = ['terrain', 'trails', 'places', 'map'] as const;
export type RegionPart = (typeof REGION_PARTS)[number];

export function regionPart(region: Pick<Region, 'folder'>, part: RegionPart): string {
  return join(region.folder, part);
}

/** The regions that are being served. Replacing its one file is what makes an import take effect. */
export class RegionList {
  readonly folder: string;
  private readonly file: string;
  private stamp = '';
  private regions: Region[] = [];

  constructor(dataDir: string) {
    this.folder = resolve(dataDir, 'regions');
    this.file = join(this.folder, 'regions.json');
  }

  /** Sees another process's import at once, and returns the same array until there is one. */
  current(): Region[] {
    const stats = statSync(this.file, { throwIfNoEntry: false });
    const stamp = stats ? `${stats.ino} ${stats.mtimeMs} ${stats.size}` : '';
    if (stamp !== this.stamp) {
      const entries = stats ? fileSchema.parse(JSON.parse(readFileSync(this.file, 'utf8'))) : null;
      this.regions = entries?.regions.map((one) => ({ ...one, folder: this.folderOf(one) })) ?? [];
      this.stamp = stamp;
    }
    return this.regions;
  }

  folderOf({ name, revision }: Pick<RegionEntry, 'name' | 'revision'>): string {
    return join(this.folder, `${name}.${revision}`);
  }

  async replace(regions: RegionEntry[]): Promise<void> {
    const content = JSON.stringify(fileSchema.parse({ version: 1, regions }), null, 2);
    await writeFile(`${this.file}.new`, content, { flush: true });
    await rename(`${this.file}.new`, this.file);
  }

  /** A value that is worked out from the regions, and again whenever they change. */
  derive<Value>(build: (regions: Region[]) => Value): () => Value {
    let derived: { regions: Region[]; value: Value } | undefined;
    return () => {
      const regions = this.current();
      if (derived?.regions !== regions) derived = { regions, value: build(regions) };
      return derived.value;
    };
  }
}
