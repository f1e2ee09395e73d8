// The product's main job, told once for both rigs.
import { strict as assert } from 'node:assert';
import { readFileSync } from 'node:fs';
import { measureLine } from '@/core/geo/line';
import { simplify } from '@/core/geo/simplify';
import { readGpx } from '@/core/gpx/readGpx';
import type { Fix } from '@/types/geo';
import { newEmail } from './accountSteps';
import { longHikeGpx } from './gpxFiles';
import { hasRealData, realDataPath } from './realData';
import { walk } from './walks';

const WALKED_M = 1200;
export const FIX_INTERVAL_S = 20;

export const ROUTE_FILES = [
  { title: 'a generated route', isPresent: true, read: () => Buffer.from(longHikeGpx(2000)) },
  {
    title: 'a real alpine hike',
    isPresent: hasRealData,
    read: () => readFileSync(realDataPath('gpx/garmin-gpsmap64s-alpine-hike.gpx')),
  },
];

/** No provider allows downloads in these parts of the Alps, so the loopback one does. */
export const DOWNLOADABLE_EVERYWHERE = { osm: { offlineAllowed: true } };

interface Screen {
  tap(match: string | RegExp): Promise<unknown>;
  type(label: string, text: string): Promise<unknown>;
  see(match: string | RegExp): Promise<unknown>;
  waitFor(check: () => Promise<void>): Promise<unknown>;
  labelOf(match: RegExp): Promise<string>;
}

export interface Outing {
  app: Screen;
  importFile(content: Buffer): Promise<void>;
  goOffline(): Promise<void>;
  /** Delivers the fixes, with the first one's time as now. */
  walk(fixes: Fix[]): Promise<void>;
  restart(): Promise<Screen>;
}

async function expectKm(app: Screen, label: RegExp, metres: number, toleranceM: number) {
  await app.waitFor(async () => {
    const shown = await app.labelOf(label);
    const shownM = Number(/([\d.]+) km/.exec(shown)[1]) * 1000;
    assert(Math.abs(shownM - metres) <= toleranceM, `"${shown}" should be ${Math.round(metres)} m`);
  });
}

export async function doMainJob(outing: Outing, file: Buffer) {
  let { app } = outing;
  await app.tap('Account');
  await app.tap('Sign in or create account');
  await app.tap('New account');
  await app.type('Email', newEmail());
  await app.type('Password', 'a long walk in the hills');
  await app.tap('Create account');
  await app.tap('Record');
  await app.tap('Upgrade');
  await app.tap('Continue');
  await app.tap('Confirm purchase');

  await app.tap('Library');
  await outing.importFile(file);
  await app.tap('Download map along this route');
  await app.tap('Download');
  await app.see('Ready offline');

  await outing.goOffline();
  app = await outing.restart();
  const { line } = readGpx(new Uint8Array(file));
  const { distanceM, distanceAtM } = measureLine(line);
  const endIndex = distanceAtM.findIndex((atM) => atM > WALKED_M);
  const fixes = walk(simplify(line.points.slice(0, endIndex + 1), 3), {
    intervalS: FIX_INTERVAL_S,
  });
  await app.tap('Library');
  await app.tap(new RegExp(`^${line.name}`));
  await app.tap('Follow');
  await app.see('The map along this line is downloaded.');
  await app.tap('Start and record');
  await app.see('Progress along the line');
  await app.see('Stop recording');
  await outing.walk(fixes);
  await expectKm(app, /^Remaining: /, distanceM - distanceAtM[endIndex], 50);
  await app.see(/^ETA: .*\d\d:\d\d/);

  await app.tap('Exit');
  await app.tap('Record');
  await app.tap('Stop');
  await app.type('Name', 'First outing');
  await app.tap('Save');
  await app.see(/^Elevation profile/);

  app = await outing.restart();
  await app.tap('Library');
  await app.tap(/^Tracks/);
  await app.tap(/^First outing/);
  await app.see(/^Elevation profile/);
  const walkedM = measureLine({ points: fixes, segmentStarts: [] }).distanceM;
  await expectKm(app, /^Distance: /, walkedM, walkedM * 0.05);
}
