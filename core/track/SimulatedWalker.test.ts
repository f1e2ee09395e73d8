import { expect, it } from 'vitest';
import { haversineM } from '@/core/geo/sphere';
import { offset, TRAILHEAD } from '@/e2e/support/walks';
import { practiceLoop, SimulatedWalker } from './SimulatedWalker';

const line = {
  points: [offset(0, 0), offset(0, 600, 60), offset(0, 600, 60), offset(600, 600, 60)],
  segmentStarts: [],
};

function pass(walker: SimulatedWalker, seconds: number, isOffLine = false) {
  for (let second = 0; second < seconds; second++) walker.step(true, isOffLine);
  return walker.position;
}

it('walks the line at 1.2 m/s, with its heights, and stays at its end', () => {
  const walker = new SimulatedWalker(line, null);
  expect(haversineM(pass(walker, 250), offset(0, 300))).toBeLessThan(0.1);
  expect(walker.position.ele).toBeCloseTo(1030);
  expect(haversineM(pass(walker, 2000), offset(600, 600))).toBeLessThan(0.1);
  expect(walker.hasArrived).toBe(true);
});

it('steps 80 m off the line, and comes back where it left', () => {
  const walker = new SimulatedWalker(line, null);
  const leftAt = pass(walker, 100);
  expect(haversineM(pass(walker, 60, true), offset(80, 120))).toBeLessThan(0.1);
  expect(pass(walker, 20)).toEqual(leftAt);
});

it('joins a line where it passes, and a loop at its start', () => {
  expect(
    haversineM(new SimulatedWalker(line, offset(10, 590)).position, offset(0, 600)),
  ).toBeLessThan(0.1);
  const loop = practiceLoop(TRAILHEAD);
  expect(haversineM(loop.points.at(-1), TRAILHEAD)).toBeLessThan(0.1);
  expect(new SimulatedWalker(loop, loop.points.at(-2)).position).toEqual(loop.points[0]);
});
