import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { importRegion } from '@/server/regions/importRegion';
import { RegionList } from '@/server/regions/RegionList';
import { writeSampleIsland } from './writeSampleIsland';

/** Imports the island unless the data folder already has a region. */
export async function ensureSampleIsland({ dataDir }: { dataDir: string }): Promise<void> {
  if (new RegionList(dataDir).current().length > 0) return;
  const folder = await mkdtemp(join(tmpdir(), 'sample-island-'));
  try {
    await importRegion({
      dataDir,
      name: SAMPLE_ISLAND.regionId,
      ...(await writeSampleIsland(folder)),
    });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
