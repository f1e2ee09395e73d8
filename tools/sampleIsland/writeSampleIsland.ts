import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { mapIsland } from './mapFeatures';
import { REACH_M, Relief } from './relief';
import { toSpot } from './sketch';

const CELL = { name: 'N44W033.hgt', north: 45, west: -33 };
const SAMPLES_PER_DEGREE = 3600;

function encodeHeights(relief: Relief): Buffer {
  const size = SAMPLES_PER_DEGREE + 1;
  const spotAt = (row: number, column: number) =>
    toSpot({
      lat: CELL.north - row / SAMPLES_PER_DEGREE,
      lon: CELL.west + column / SAMPLES_PER_DEGREE,
    });
  const indexes = Array.from({ length: size }, (_, index) => index);
  const columns = indexes.filter((column) => Math.abs(spotAt(0, column)[0]) < REACH_M);
  const bytes = Buffer.alloc(size * size * 2);
  for (const row of indexes.filter((index) => Math.abs(spotAt(index, 0)[1]) < REACH_M)) {
    for (const column of columns) {
      const heightM = Math.max(0, Math.round(relief.heightAt(spotAt(row, column))));
      bytes.writeInt16BE(heightM, (row * size + column) * 2);
    }
  }
  return bytes;
}

/** Writes the island as the ordinary input of a region import. */
export async function writeSampleIsland(folder: string) {
  const relief = new Relief();
  const pbfFile = join(folder, `${SAMPLE_ISLAND.regionId}.osm.pbf`);
  const demFolder = join(folder, 'dem');
  await mkdir(demFolder, { recursive: true });
  await writeFile(pbfFile, mapIsland(relief).encode(SAMPLE_ISLAND.bounds));
  await writeFile(join(demFolder, CELL.name), encodeHeights(relief));
  return { pbfFile, demFolder };
}
