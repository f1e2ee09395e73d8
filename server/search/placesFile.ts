import { appendFileSync, createReadStream, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { ImportStep } from '@/server/regions/importStep';
import { placeOfFeature, type IndexedPlace } from './placeOfFeature';

const LINES_PER_WRITE = 1000;

export const placesFileIn = (folder: string) => join(folder, 'places.jsonl');

/** Writes a region's places to a file, from which each server fills its own search index. */
export class PlacesStep implements ImportStep {
  count = 0;
  private readonly file: string;
  private readonly unwritten: string[] = [];

  constructor(folder: string) {
    this.file = placesFileIn(folder);
    writeFileSync(this.file, '');
  }

  add: ImportStep['add'] = (feature) => {
    const place = placeOfFeature(feature);
    if (!place) return;
    this.count++;
    if (this.unwritten.push(`${JSON.stringify(place)}\n`) === LINES_PER_WRITE) this.write();
  };

  async finish(): Promise<void> {
    this.write();
  }

  private write(): void {
    appendFileSync(this.file, this.unwritten.splice(0).join(''));
  }
}

export async function* readPlaces(
  folder: string,
  batchSize: number,
): AsyncGenerator<IndexedPlace[]> {
  const input = createReadStream(placesFileIn(folder));
  try {
    const batch: IndexedPlace[] = [];
    for await (const line of createInterface({ input })) {
      if (batch.push(JSON.parse(line) as IndexedPlace) === batchSize) yield batch.splice(0);
    }
    if (batch.length > 0) yield batch;
  } finally {
    input.destroy();
  }
}
