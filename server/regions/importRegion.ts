import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { open, readdir, rm } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { foldText } from '@/core/text';
import { FolderLockedError, lockFolder } from '@/server/database/folderLock';
import { buildRegion } from './buildRegion';
import type { Report } from './importStep';
import { RegionList, type Region } from './RegionList';
import { listCells, type CellFile } from './terrain/hgt';

const REGION_NAME = /^[a-z0-9][a-z0-9-]{0,59}$/;
const REGION_FOLDER = /^[a-z0-9-]+\.[0-9a-f]{12}$/;

export interface ImportOptions {
  dataDir: string;
  pbfFile: string;
  /** Without it the region has no heights. */
  demFolder?: string;
  /** Taken from the file's name if absent. A region of the same name is replaced. */
  name?: string;
  report?: Report;
}

/** "andorra-latest.osm.pbf" and "andorra-250119.osm.pbf" are both "andorra". */
function nameOfFile(pbfFile: string): string {
  return foldText(basename(pbfFile))
    .replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/, '')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

function findTerrainFiles(folder: string): CellFile[] {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`There is no folder ${folder}.`);
  }
  const files = listCells(folder);
  if (files.length === 0)
    throw new Error(`${folder} has no file named like N42E001.hgt or .hgt.zip.`);
  return files;
}

/** Also clears away what an interrupted import left behind. */
async function removeUnlistedFolders(list: RegionList): Promise<void> {
  const listed = list.current().map(({ folder }) => basename(folder));
  for (const name of await readdir(list.folder)) {
    if (REGION_FOLDER.test(name) && !listed.includes(name)) {
      await rm(join(list.folder, name), { recursive: true, force: true, maxRetries: 3 });
    }
  }
}

async function changeRegions<Result>(
  dataDir: string,
  change: (list: RegionList) => Promise<Result>,
) {
  const list = new RegionList(dataDir);
  const unlock = await lockFolder(list.folder).catch((error: unknown) => {
    if (!(error instanceof FolderLockedError)) throw error;
    throw new Error('Another region is being imported or removed. Try again when that is done.');
  });
  try {
    await removeUnlistedFolders(list);
    return await change(list).finally(() => removeUnlistedFolders(list));
  } finally {
    await unlock();
  }
}

/** Otherwise a power cut could leave the list naming files that never reached the disk. */
async function flushFiles(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = await open(join(entry.parentPath, entry.name), 'r+');
    await file.sync().finally(() => file.close());
  }
}

/** Builds the region beside those being served, and lists it only once it is whole. */
export async function importRegion(options: ImportOptions): Promise<Region> {
  const { dataDir, demFolder, name = nameOfFile(options.pbfFile), report = () => {} } = options;
  const pbfFile = resolve(options.pbfFile);
  if (!statSync(pbfFile, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file ${pbfFile}.`);
  }
  if (!REGION_NAME.test(name)) {
    throw new Error('Give the region a name of up to 60 lower-case letters, digits and hyphens.');
  }
  const terrainFiles = demFolder === undefined ? [] : findTerrainFiles(demFolder);

  return changeRegions(dataDir, async (list) => {
    const revision = randomBytes(6).toString('hex');
    const folder = list.folderOf({ name, revision });
    const contents = await buildRegion({ pbfFile, terrainFiles }, folder, report);
    await flushFiles(folder);
    const region = { name, revision, folder, importedAt: new Date().toISOString(), ...contents };
    await list.replace([...list.current().filter((other) => other.name !== name), region]);
    return region;
  });
}

export function removeRegion(dataDir: string, name: string): Promise<void> {
  return changeRegions(dataDir, async (list) => {
    const kept = list.current().filter((region) => region.name !== name);
    if (kept.length === list.current().length) throw new Error(`There is no region "${name}".`);
    await list.replace(kept);
  });
}
