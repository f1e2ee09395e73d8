import { execFile } from 'node:child_process';
import { appendFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Geometry } from 'geojson';
import { loadMapnik } from '@/server/outdoor/mapnik';

const PENDING_CHARACTERS = 256 * 1024;

/** GeoJSON files that grow a feature at a time, so that none is ever held in memory. */
export class FeatureFiles {
  private readonly pending = new Map<string, string>();

  constructor(private readonly folder: string) {}

  add(name: string, geometry: Geometry, properties: Record<string, string | number>) {
    const earlier = this.pending.get(name);
    const lead =
      earlier === undefined ? '{"type":"FeatureCollection","features":[\n' : `${earlier},\n`;
    const text = lead + JSON.stringify({ type: 'Feature', properties, geometry });
    const isFull = text.length > PENDING_CHARACTERS;
    if (isFull) appendFileSync(join(this.folder, name), text);
    this.pending.set(name, isFull ? '' : text);
  }

  /** Ends each file begun so far, and builds its spatial index beside it. */
  async close(): Promise<void> {
    const indexer = loadMapnik().settings.paths.mapnik_index;
    for (const [name, text] of this.pending) {
      const file = join(this.folder, name);
      appendFileSync(file, `${text}\n]}\n`);
      const { stderr } = await promisify(execFile)(indexer, [file]);
      if (!existsSync(`${file}.index`)) throw new Error(`Cannot index ${name}: ${stderr}`);
    }
    this.pending.clear();
  }
}
