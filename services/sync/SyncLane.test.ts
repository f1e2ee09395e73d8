import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SyncLane } from './SyncLane';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startLane(step) {
  const spy = vi.fn(step);
  const lane = new SyncLane(spy, () => {});
  lane.wake();
  return { lane, spy };
}

test('a failing step is repeated ever more slowly', async () => {
  const { spy } = startLane(() => Promise.reject({ status: 503 }));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(spy.mock.calls.length).toBeGreaterThanOrEqual(7);
  expect(spy.mock.calls.length).toBeLessThanOrEqual(12);
});

test.each([401, 403])('a %i waits for the user', async (status) => {
  const { lane, spy } = startLane(() => Promise.reject({ status }));
  await vi.advanceTimersByTimeAsync(3600_000);
  expect([spy.mock.calls.length, lane.error]).toEqual([1, { status }]);
});

test('wakes during a step make one more step, after it', async () => {
  const { lane, spy } = startLane(() => new Promise((resolve) => setTimeout(resolve, 100, null)));
  lane.wake();
  lane.wake();
  expect(spy).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(spy).toHaveBeenCalledTimes(2);
});

test('a halted step is no failure, and is not repeated', async () => {
  const { lane, spy } = startLane(
    (signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  lane.halt();
  await vi.advanceTimersByTimeAsync(60_000);
  expect([spy.mock.calls.length, lane.error]).toEqual([1, null]);
});
