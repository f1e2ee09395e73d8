import { parseArgs } from 'node:util';
import { importRegion, removeRegion } from '@/server/regions/importRegion';
import { RegionList, type Region } from '@/server/regions/RegionList';

const USAGE = `Usage:
  region import FILE.osm.pbf [--dem DIR] [--name NAME]
  region list
  region remove NAME`;

function describe({ name, bounds, importedAt, placeCount, terrainFileCount, hasTrails }: Region) {
  const box = [bounds.s, bounds.w, bounds.n, bounds.e].map((degrees) => degrees.toFixed(3));
  return [
    `${name}: ${box[0]}, ${box[1]} to ${box[2]}, ${box[3]}`,
    `${placeCount} ${placeCount === 1 ? 'place' : 'places'}`,
    hasTrails ? 'trails' : 'no trails',
    terrainFileCount > 0 ? 'heights' : 'no heights',
    `imported ${importedAt.slice(0, 10)}`,
  ].join('; ');
}

/** Runs `import`, `list` or `remove`. Throws an error whose message is for the operator. */
export async function runRegionCommand(
  args: string[],
  dataDir: string,
  print: (line: string) => void = console.log,
): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { dem: { type: 'string' }, name: { type: 'string' }, help: { type: 'boolean' } },
  });
  const [command, subject] = positionals;
  if (values.help) {
    print(USAGE);
  } else if (command === 'import' && subject && positionals.length === 2) {
    const options = { dataDir, pbfFile: subject, demFolder: values.dem, name: values.name };
    print(describe(await importRegion({ ...options, report: print })));
  } else if (command === 'remove' && subject && positionals.length === 2) {
    await removeRegion(dataDir, subject);
    print(`Removed ${subject}.`);
  } else if (command === 'list' && positionals.length === 1) {
    print(new RegionList(dataDir).current().map(describe).join('\n') || 'No regions yet.');
  } else {
    throw new Error(USAGE);
  }
}
