import { mkdir } from 'node:fs/promises';
import { createOutdoorStep } from '@/server/outdoor/outdoorStep';
import { PlacesStep } from '@/server/search/placesFile';
import { buildGraph, whyValhallaIsMissing } from '@/server/snap/valhalla';
import type { Bounds } from '@/types/geo';
import type { ImportStep, Report } from './importStep';
import type { OsmFeature } from './osm/features';
import { readOsm } from './osm/readOsm';
import { REGION_PARTS, regionPart, type RegionEntry, type RegionPart } from './RegionList';
import type { CellFile } from './terrain/hgt';
import { importTerrain } from './terrain/importTerrain';
import { Terrain } from './terrain/Terrain';

export interface RegionSources {
  pbfFile: string;
  terrainFiles: CellFile[];
}

type Contents = Omit<RegionEntry, 'name' | 'revision' | 'importedAt'>;

function extend(box: Bounds, feature: OsmFeature): void {
  if (feature.type === 'area') return;
  for (const [lon, lat] of feature.type === 'node' ? [feature.position] : feature.positions) {
    if (lat < box.s) box.s = lat;
    if (lat > box.n) box.n = lat;
    if (lon < box.w) box.w = lon;
    if (lon > box.e) box.e = lon;
  }
}

async function readExtract(pbfFile: string, folder: string, steps: ImportStep[], report: Report) {
  const extent = { s: Infinity, w: Infinity, n: -Infinity, e: -Infinity };
  let statedBounds: Bounds | undefined;
  let reportedTenths = -1;
  let hasWays = false;
  const features = readOsm(pbfFile, folder, {
    onBounds: (bounds) => (statedBounds = bounds),
    onProgress(fraction) {
      const tenths = Math.floor(fraction * 10);
      if (tenths > reportedTenths) report(`Reading the extract: ${tenths * 10}%`);
      reportedTenths = tenths;
    },
  });
  for await (const feature of features) {
    extend(extent, feature);
    hasWays ||= feature.type === 'way' && 'highway' in feature.tags;
    for (const step of steps) await step.add(feature);
  }
  if (extent.s > extent.n) throw new Error('The extract holds no map data.');
  return { bounds: statedBounds ?? extent, hasWays };
}

/** Fills a new folder with everything that the server needs to serve one region. */
export async function buildRegion(
  { pbfFile, terrainFiles }: RegionSources,
  folder: string,
  report: Report,
): Promise<Contents> {
  const part = (name: RegionPart) => regionPart({ folder }, name);
  await Promise.all(REGION_PARTS.map((name) => mkdir(part(name), { recursive: true })));
  const places = new PlacesStep(part('places'));
  const steps: ImportStep[] = [places, createOutdoorStep(part('map'))];
  try {
    const { bounds, hasWays } = await readExtract(pbfFile, folder, steps, report);

    const terrainFileCount = await importTerrain(terrainFiles, bounds, part('terrain'), report);
    if (terrainFiles.length > 0 && terrainFileCount === 0) {
      throw new Error('None of the terrain files covers the extract.');
    }
    const terrain = new Terrain([part('terrain')]);
    for (const step of steps) await step.finish({ bounds, terrain, report });

    const obstacle = hasWays ? whyValhallaIsMissing() : 'The extract has no paths or roads.';
    report(obstacle ? `Leaving out the trail network. ${obstacle}` : 'Building the trail network');
    const hasTrails = !obstacle && (await buildGraph(pbfFile, part('trails')));
    return { bounds, placeCount: places.count, terrainFileCount, hasTrails };
  } catch (error) {
    await Promise.allSettled(steps.map(async (step) => step.abort?.()));
    throw error;
  }
}
