import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { haversineM } from '@/core/geo/sphere';
import { startStandIn } from '@/e2e/support/standIn';
import { RegionList } from '@/server/regions/RegionList';
import { whyValhallaIsMissing } from '@/server/snap/valhalla';
import { ensureSampleIsland } from './ensureSampleIsland';
import { mapIsland } from './mapFeatures';
import { Relief } from './relief';

const { spots, bounds } = SAMPLE_ISLAND;
const dataDir = mkdtempSync(join(tmpdir(), 'island-test-'));
const listed = () => new RegionList(dataDir).current();

describe('the sample island', () => {
  let server;
  beforeAll(async () => void (server = await startStandIn({ DATA_DIR: dataDir })));
  afterAll(async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });
  const heightAt = async ({ lat, lon }) =>
    (await server.call('GET', `/elevation?lat=${lat}&lon=${lon}`)).body.ele;

  it('is imported when asked for, never by the server alone, and only where there is no region', async () => {
    expect(listed()).toEqual([]);
    await ensureSampleIsland({ dataDir });
    const first = listed();
    expect(first).toMatchObject([{ name: SAMPLE_ISLAND.regionId, bounds, terrainFileCount: 1 }]);
    await ensureSampleIsland({ dataDir });
    expect(listed()).toEqual(first);
  });

  it('is the same every time', () => {
    const encode = () => mapIsland(new Relief()).encode(bounds);
    expect(encode().equals(encode())).toBe(true);
  });

  it('rises from the sea past the spring, the hut and the pass to its summit', async () => {
    const sea = { lat: 44.4, lon: -32.5 };
    const heights = await Promise.all(
      [sea, spots.village, spots.spring, spots.hut, spots.pass, spots.summit].map(heightAt),
    );
    expect(heights[0]).toBe(0);
    expect(heights).toEqual([...heights].sort((a, b) => a - b));
    expect(Math.abs(heights.at(-1) - spots.summit.ele)).toBeLessThan(20);
  });

  it.skipIf(whyValhallaIsMissing())('has a day’s loop through all its named spots', async () => {
    const stops = [...Object.values(spots), spots.village];
    let lengthM = 0;
    for (const [index, to] of stops.slice(1).entries()) {
      const { body } = await server.call('POST', '/snap', {
        body: { activity: 'hike', from: stops[index], to },
      });
      expect(haversineM(body.points.at(-1), to)).toBeLessThan(2);
      lengthM += body.distanceM;
    }
    expect(lengthM).toBeGreaterThan(10_000);
    expect(lengthM).toBeLessThan(16_000);
  });
});
