import { expect, test } from 'vitest';
import { replayLog } from '@/core/track/finishTrack';
import { offset, walk } from '@/e2e/support/walks';
import { otherFigures } from './lineFigures';

test('a steep climb, which is distance but not moving time, does not inflate the speed', () => {
  const up = walk([offset(0, 0), offset(0, 1200, 500)], { speedMps: 0.4 });
  const ridge = walk([offset(0, 1200, 500), offset(0, 1800, 500)], { speedMps: 1 });
  const shiftMs = up.at(-1).t + 1000 - ridge[0].t;
  const track = replayLog([...up, ...ridge.map((fix) => ({ ...fix, t: fix.t + shiftMs }))]);
  const figures = otherFigures({ ...track, startedAt: track.samples[0].t } as any, 'metric');
  // 1.8 km in an hour, of which the 10 minutes on the ridge count as moving.
  expect(figures).toContainEqual({ label: 'Moving time', value: '10 min' });
  expect(figures).toContainEqual({ label: 'Average speed', value: '1.8 km/h' });
});
