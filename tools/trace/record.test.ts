import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { writeGpx } from '@/core/gpx/writeGpx';
import { inTurn, MORNING_MS, offset, walk } from '@/e2e/support/walks';
import { traceRecord } from './record';

const folder = mkdtempSync(join(tmpdir(), 'trace-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function trace(name: string, content: string) {
  writeFileSync(join(folder, name), content);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await traceRecord([join(folder, name)]);
  return JSON.parse(log.mock.lastCall[0]);
}

const pace = { speedMps: 1.25 };
const up = walk([offset(0, 0), offset(0, 499, 100)], pace);
const down = inTurn(up, walk([offset(900, 0, 300), offset(900, 499, 250)], pace)).slice(up.length);
const BOTH = {
  distanceM: expect.closeTo(998, -0.5),
  ascentM: expect.closeTo(100, 0),
  descentM: expect.closeTo(50, 0),
  movingTimeS: 800,
  elapsedS: 800,
  samples: 402,
  segments: 2,
};

it('records JSON Lines, with its pauses and without a fix from long before', async () => {
  const stale = { ...up[0], ...offset(500, 0), t: MORNING_MS - 3_600_000 };
  const events = [
    { t: up.at(-1).t, event: 'pause' },
    { t: down[0].t, event: 'resume' },
  ];
  const lines = [...up, stale, ...events, ...down].map((entry) => JSON.stringify(entry));
  expect(await trace('walk.jsonl', `${lines.join('\r\n')}\n`)).toEqual(BOTH);
});

it.each([
  ['a first line dated tomorrow', 0, 86_400_000],
  ['a late line from just before the start', 200, -30_000],
  ['a line dated tomorrow', 200, 86_400_000],
])('is not changed by %s', async (_, index, afterStartMs) => {
  const stray = { ...up[0], ...offset(300, 0), t: up[0].t + afterStartMs };
  const lines = (fixes) => fixes.map((fix) => JSON.stringify(fix)).join('\n\n');
  expect(await trace('stray.jsonl', lines(up.toSpliced(index, 0, stray)))).toEqual(
    await trace('clean.jsonl', lines(up)),
  );
});

it('takes the segments of a GPX file as pauses', async () => {
  const points = [...up, ...down].map((fix) => ({ ...fix, t: new Date(fix.t).toISOString() }));
  expect(
    await trace('walk.gpx', writeGpx({ name: 'Walk', points, segmentStarts: [up.length] })),
  ).toEqual(BOTH);
});

it('says what is wrong with a file', async () => {
  await expect(trace('bad.jsonl', `${JSON.stringify(up[0])}\n{"t":1,"lat":"x"}`)).rejects.toThrow(
    /Line 2.*lat/,
  );
  const route = writeGpx({ name: 'Plan', points: [offset(0, 0), offset(0, 9)], segmentStarts: [] });
  await expect(trace('plan.gpx', route)).rejects.toThrow('no fixes with times');
  const points = up.map((fix) => ({ ...fix, t: '2024-03-05T16:45:35Z' }));
  const stamped = writeGpx({ name: 'Plan', points, segmentStarts: [] });
  await expect(trace('stamped.gpx', stamped)).rejects.toThrow('No time passes');
});
