// Run by regionData.ts in a process of its own, since Jest cannot load the server's modules.
import { importRegion } from '@/server/regions/importRegion';
import { ensureSampleIsland } from '@/tools/sampleIsland/ensureSampleIsland';
import { realDataPath } from './realData';

const [region, dataDir] = process.argv.slice(2);

if (region === 'island') ensureSampleIsland({ dataDir });
else {
  const pbfFile = realDataPath('andorra', 'andorra.osm.pbf');
  importRegion({ dataDir, pbfFile, demFolder: realDataPath('andorra', 'dem') });
}
