import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { writeTinyRegion } from '@/e2e/support/tinyRegion';
import { runRegionCommand } from '@/tools/regionCommand';
import { importRegion } from './importRegion';

const scratch = mkdtempSync(join(tmpdir(), 'regions-'));
const dataDir = join(scratch, 'data');
let server: StandIn;
beforeAll(async () => void (server = await startStandIn({ DATA_DIR: dataDir })));
afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true, maxRetries: 5 });
});

/** A flat square with one named peak and one path. */
const sourcesAt = (lat: number, peak: string, heightM: number) =>
  writeTinyRegion(
    scratch,
    { s: lat, w: 10.1, n: lat + 0.02, e: 10.12 },
    (osm) => {
      osm.addNode({ lat, lon: 10.11 }, { natural: 'peak', name: peak });
      osm.addWay(
        [
          { lat, lon: 10.1 },
          { lat, lon: 10.12 },
        ],
        { highway: 'path' },
      );
    },
    () => heightM,
  );

async function region(...args: string[]) {
  const lines = [];
  await runRegionCommand(args, dataDir, (line) => lines.push(line));
  return lines.join('\n');
}
const found = async () =>
  (await server.call('GET', '/search?q=mount')).body.results.map(({ name }) => name);
const heightAt = async (lat) =>
  (await server.call('GET', `/elevation?lat=${lat}&lon=10.11`)).body.ele;
const folders = () =>
  readdirSync(join(dataDir, 'regions')).filter((name) => /\.[0-9a-f]{12}$/.test(name));

test('a live server with no regions knows nothing', async () => {
  expect(await region('list')).toBe('No regions yet.');
  expect([await found(), await heightAt(46.1)]).toEqual([[], null]);
});

test('it serves each region as soon as it is imported', async () => {
  const { pbfFile, demFolder } = sourcesAt(46.1, 'Mount First', 500);
  expect(await region('import', pbfFile, '--dem', demFolder)).toMatch(
    /Reading the extract: 100%[^]*tiny: .*1 place;/,
  );
  await importRegion({ dataDir, name: 'north', ...sourcesAt(47.1, 'Mount North', 900) });
  expect(await found()).toEqual(['Mount First', 'Mount North']);
  const points = [46.1, 47.1, 48.1].map((lat) => ({ lat, lon: 10.11 }));
  expect((await server.call('POST', '/elevation', { body: { points } })).body).toEqual({
    ele: [500, 900, null],
  });
});

test('a failed import leaves the previous data serving, and no litter', async () => {
  const broken = sourcesAt(46.1, 'Mount Broken', 1);
  const elsewhere = sourcesAt(20.1, 'Mount Elsewhere', 1).demFolder;
  await expect(importRegion({ dataDir, ...broken, demFolder: elsewhere })).rejects.toThrow(
    'None of the terrain',
  );
  await expect(importRegion({ dataDir, ...broken, name: '../up' })).rejects.toThrow(
    'lower-case letters',
  );
  truncateSync(broken.pbfFile, 120);
  await expect(importRegion({ dataDir, ...broken })).rejects.toThrow('cut short');
  await expect(region('import', 'absent.osm.pbf')).rejects.toThrow('There is no file');
  expect([await found(), await heightAt(46.1)]).toEqual([['Mount First', 'Mount North'], 500]);
  expect(folders()).toHaveLength(2);
});

test('a second import is refused while one runs, and a killed one changes nothing', async () => {
  const sources = sourcesAt(46.1, 'Mount Second', 700);
  // The child holds still at its first report after reading, with the lock taken.
  const script = `require('./server/regions/importRegion').importRegion({
    ...${JSON.stringify({ dataDir, ...sources })},
    report(line) { if (line.includes('terrain')) { console.log(line); require('node:fs').readSync(0, Buffer.alloc(1)); } } })`;
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', script], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child.stdout, 'data');
  await expect(importRegion({ dataDir, ...sources })).rejects.toThrow(
    'Another region is being imported',
  );
  child.kill('SIGKILL');
  await once(child, 'exit');
  expect([await found(), await heightAt(46.1), folders().length]).toEqual([
    ['Mount First', 'Mount North'],
    500,
    3,
  ]);

  await importRegion({ dataDir, ...sources });
  expect([await found(), await heightAt(46.1), folders().length]).toEqual([
    ['Mount North', 'Mount Second'],
    700,
    2,
  ]);
});

test('a removed region stops answering', async () => {
  await region('remove', 'tiny');
  expect([await found(), await heightAt(46.1)]).toEqual([['Mount North'], null]);
  expect(await region('list')).toMatch(/^north: [^\n]*$/);
  await expect(region('remove', 'tiny')).rejects.toThrow('There is no region "tiny".');
  await expect(region('frobnicate')).rejects.toThrow('Usage');
});

test.each([
  '/elevation?lat=&lon=1',
  '/elevation?lat=91&lon=1',
  '/elevation?lat=x&lon=1',
  '/search',
  '/search?q=a&near=1',
  `/search?q=${'a'.repeat(101)}`,
])('GET %s is invalid', async (path) => expect((await server.call('GET', path)).status).toBe(400));

test('more points than the limit are refused', async () => {
  const points = Array(5001).fill({ lat: 1, lon: 1 });
  expect((await server.call('POST', '/elevation', { body: { points } })).status).toBe(400);
});
