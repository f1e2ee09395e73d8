import { afterEach, expect, test, vi } from 'vitest';
import { letScreenDraw, setScreenShown } from './pacing';

afterEach(() => vi.useRealTimers());

test('work waits for a timer only while the screen is shown', async () => {
  // No timer ever fires, as on a locked Android phone.
  vi.useFakeTimers();
  await letScreenDraw();
  setScreenShown(true);
  const carriedOn = vi.fn();
  const paused = letScreenDraw().then(carriedOn);
  await Promise.resolve().then(() => Promise.resolve());
  expect(carriedOn).not.toHaveBeenCalled();

  setScreenShown(false);
  await paused;
  await letScreenDraw().then(carriedOn);
  expect(carriedOn).toHaveBeenCalledTimes(2);
});
