import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cellName } from '@/server/regions/terrain/hgt';
import { OsmFile } from '@/tools/sampleIsland/OsmFile';
import type { Bounds } from '@/types/geo';

/** An `.hgt` file's content, from a function of position. */
export function hgtBytes(
  south: number,
  west: number,
  heightAt: (lat: number, lon: number) => number,
  size = 1201,
) {
  const bytes = Buffer.alloc(size * size * 2);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const height = heightAt(south + 1 - row / (size - 1), west + column / (size - 1));
      bytes.writeInt16BE(Math.round(height), (row * size + column) * 2);
    }
  }
  return bytes;
}

/** Writes a hand-drawn extract, and terrain for the degree square of its south-west corner. */
export function writeTinyRegion(
  scratch: string,
  bounds: Bounds,
  draw: (osm: OsmFile) => void,
  heightAt?: (lat: number, lon: number) => number,
) {
  const folder = mkdtempSync(join(scratch, 'source-'));
  const osm = new OsmFile();
  draw(osm);
  const pbfFile = join(folder, 'tiny-latest.osm.pbf');
  writeFileSync(pbfFile, osm.encode(bounds));
  if (!heightAt) return { pbfFile };
  const demFolder = join(folder, 'dem');
  const [south, west] = [Math.floor(bounds.s), Math.floor(bounds.w)];
  mkdirSync(demFolder);
  writeFileSync(join(demFolder, cellName({ south, west })), hgtBytes(south, west, heightAt));
  return { pbfFile, demFolder };
}
