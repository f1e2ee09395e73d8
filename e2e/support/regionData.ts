import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';

/** `andorra` needs the real data. */
export type TestRegion = 'island' | 'andorra';

const ROOT = join(__dirname, '../..');
const IMPORTS = join(ROOT, 'dist/test-regions');
const SOURCES = [
  'server/regions',
  'server/outdoor',
  'server/search',
  'server/snap',
  'tools/sampleIsland',
];

function sourceHash() {
  const inFolders = SOURCES.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((name) =>
      join(folder, name),
    ),
  );
  const files = [...inFolders, 'config/sampleIsland.ts', 'config/outdoorStyle.ts'];
  const hash = createHash('sha256');
  for (const file of files.filter((name) => /(?<!\.test)\.ts$/.test(name)).sort()) {
    hash.update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Imported once for all test processes, and again when the code that imports it changes. */
function importedFolder(region: TestRegion) {
  const folder = join(IMPORTS, `${region}-${sourceHash()}`);
  if (existsSync(folder)) return folder;
  mkdirSync(IMPORTS, { recursive: true });
  const draft = mkdtempSync(`${folder}-`);
  try {
    const script = join(__dirname, 'importTestRegion.ts');
    execFileSync(process.execPath, ['--import', 'tsx', script, region, draft], { cwd: ROOT });
    renameSync(draft, folder);
  } catch (error) {
    // Another test process may have got there first.
    if (!existsSync(folder)) throw error;
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  return folder;
}

/** Makes a region the only one of a DATA_DIR. */
export function installRegion(region: TestRegion, dataDir: string) {
  cpSync(importedFolder(region), dataDir, { recursive: true });
}
