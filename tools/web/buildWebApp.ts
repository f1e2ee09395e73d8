import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

const SOURCE_FOLDERS =
  'assets components config core hooks platform public screens services stores style tools/web types utils'.split(
    ' ',
  );
const SOURCE_FILES = [
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'package-lock.json',
];

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

function sourceHash(): string {
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesUnder)]) {
    if (existsSync(file) && !file.endsWith('.test.ts'))
      hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function serviceWorkerFor(folder: string, header: string): string {
  const files = filesUnder(folder)
    .map((file) => `/${path.relative(folder, file).split(path.sep).join('/')}`)
    .filter((file) => /\.(html|js|css|wasm|png)$|\/MaterialIcons\./.test(file));
  return `${header}const FILES = ${JSON.stringify(files)};\n${readFileSync('tools/web/serviceWorker.js', 'utf8')}`;
}

/** Builds the web app into `webDir`, unless what is there was built from the same source. */
export function buildWebApp(webDir: string): void {
  const header = `const VERSION = '${sourceHash()}';\n`;
  const built = path.join(webDir, 'sw.js');
  if (existsSync(built) && readFileSync(built, 'utf8').startsWith(header)) return;

  console.log('Building the web app. The first time takes a minute or two.');
  // Metro caches in the temporary folder, where another user's cache could not be written to.
  const TMPDIR = path.join(tmpdir(), `outdoor-gps-${userInfo().username}`);
  mkdirSync(TMPDIR, { recursive: true, mode: 0o700 });
  const draft = `${webDir}.building`;
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', draft],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, TMPDIR, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  writeFileSync(path.join(draft, 'sw.js'), serviceWorkerFor(draft, header));
  rmSync(webDir, { recursive: true, force: true });
  renameSync(draft, webDir);
}
