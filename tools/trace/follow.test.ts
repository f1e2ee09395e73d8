import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { writeGpx } from '@/core/gpx/writeGpx';
import { lineThrough } from '@/e2e/support/courses';
import { MORNING_MS, offset, walk } from '@/e2e/support/walks';
import { traceFollow } from './follow';

const folder = mkdtempSync(join(tmpdir(), 'trace-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('it prints a line for each fix of a walk with a detour', async () => {
  const [route, journal] = [join(folder, 'route.gpx'), join(folder, 'fixes.jsonl')];
  const points = lineThrough([
    [0, 0],
    [1000, 0],
  ]);
  const fixes = walk([
    offset(0, 0),
    offset(300, 0),
    offset(400, 100),
    offset(500, 0),
    offset(1000, 0),
  ]);
  writeFileSync(route, writeGpx({ name: 'Ridge', points, segmentStarts: [] }));
  writeFileSync(
    journal,
    [{ t: MORNING_MS, event: 'pause' }, ...fixes].map((entry) => JSON.stringify(entry)).join('\n'),
  );
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});

  await traceFollow([route, journal]);

  const rows = log.mock.calls.map(([line]) => JSON.parse(line));
  expect(rows.map((row) => row.t)).toEqual(fixes.map((fix) => fix.t));
  expect(rows[0]).toMatchObject({
    remainingM: 1000,
    offTrack: false,
    alert: false,
    arrived: false,
  });
  expect(Date.parse(rows[0].etaAt) - MORNING_MS).toBeCloseTo(15 * 60_000, -3);
  expect(rows.filter((row) => row.alert)).toEqual([rows.find((row) => row.offTrack)]);
  expect(rows.at(-1)).toMatchObject({ remainingM: 0, offTrack: false, arrived: true });
});

test('it says how it is used', async () => {
  await expect(traceFollow(['route.gpx'])).rejects.toThrow('follow ROUTE.gpx FIXES');
});
