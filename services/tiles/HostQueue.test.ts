import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HostQueue } from './HostQueue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** How long the next request has to wait. */
async function waitS(host: HostQueue) {
  const askedAtMs = Date.now();
  const sent = host.run(async () => Date.now(), true);
  await vi.runAllTimersAsync();
  return ((await sent) - askedAtMs) / 1000;
}

test('rests twice as long after each round of failures, up to 32 s, until a success', async () => {
  const host = new HostQueue(Date.now, 1000);
  const waits = [];
  for (let round = 0; round < 7; round++) {
    for (let request = 0; request < 4; request++) host.failed(Date.now(), 0);
    waits.push(await waitS(host));
  }
  host.succeeded();
  host.failed(Date.now(), 0);
  expect([...waits, await waitS(host)]).toEqual([1, 2, 4, 8, 16, 32, 32, 1]);
});

test('does not hold one tile that keeps failing against the whole host', async () => {
  const host = new HostQueue(Date.now, 1000);
  for (let retry = 0; retry < 5; retry++) {
    host.failed(Date.now(), 0);
    expect(await waitS(host)).toBe(1);
    vi.advanceTimersByTime(15_000);
  }
});

test('a new connection ends our own rest, but not the one that the host asked for', async () => {
  const host = new HostQueue(Date.now, 1000);
  host.failed(Date.now(), 0);
  host.wake();
  expect(await waitS(host)).toBe(0);
  host.failed(Date.now(), 90_000);
  host.wake();
  expect(await waitS(host)).toBe(90);
});
