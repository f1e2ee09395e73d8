import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { measureLine, segmentsOf } from '@/core/geo/line';
import { checkGpxSize } from '@/core/gpx/decodeGpx';
import { importedName } from '@/core/gpx/fileNames';
import { readGpx } from '@/core/gpx/readGpx';
import { messageOf } from '@/utils/errors';

const toCentimetre = (metres: number) => Math.round(metres * 100) / 100;

async function inspect(file: string) {
  checkGpxSize((await stat(file)).size);
  const { line, waypoints, ...skipped } = readGpx(await readFile(file));
  const geometry = line ?? { points: [], segmentStarts: [] };
  const { distanceM, ascentM, descentM } = measureLine(geometry);
  return {
    name: line && importedName(line, basename(file)),
    points: geometry.points.length,
    segments: segmentsOf(geometry).length,
    distanceM: toCentimetre(distanceM),
    ascentM: toCentimetre(ascentM),
    descentM: toCentimetre(descentM),
    markers: waypoints.length,
    ...skipped,
  };
}

/** Prints what importing each file would save. One bad file does not stop the others. */
export async function traceInspect(files: string[]): Promise<void> {
  if (files.length === 0) throw new Error('Name the GPX files: trace inspect FILE...');
  for (const file of files) {
    const result = await inspect(file).catch((error) => {
      process.exitCode = 1;
      return { error: messageOf(error) };
    });
    console.log(JSON.stringify({ file, ...result }));
  }
}
