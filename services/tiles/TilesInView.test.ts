import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { visibleBounds } from '@/core/geo/camera';
import { tileAt } from '@/core/tiles/grid';
import { testLayer } from '@/e2e/support/tileDevice';
import { TilesInView } from './TilesInView';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const tileAtLon = (lon: number) => ({ ...tileAt({ lat: 42.5, lon }, 14), layerId: 'topo' });

function start(isStored = true) {
  const [storeTile, redraw] = [vi.fn(async (..._: any[]) => isStored), vi.fn()];
  const tiles = new TilesInView(testLayer('http://127.0.0.1:1'), storeTile, redraw);
  function moveTo(lon: number) {
    const camera = { center: { lat: 42.5, lon }, zoom: 14, headingDeg: 0 };
    tiles.show({ ...camera, bounds: visibleBounds(camera, { width: 1, height: 1 }) });
  }
  moveTo(1.5);
  return { tiles, storeTile, redraw, moveTo };
}

test('a tile is asked for once while it stays in view, and is not wanted once it has left', () => {
  const { storeTile, moveTo } = start();
  moveTo(1.5001);
  expect(storeTile).toHaveBeenCalledOnce();
  moveTo(2);
  expect(storeTile.mock.calls.map(([, , isWanted]) => isWanted())).toEqual([false, true]);
});

test('a tile that failed is asked for again every 15 s, until the map is closed', async () => {
  const { storeTile, tiles } = start(false);
  await vi.advanceTimersByTimeAsync(31_000);
  tiles.stop();
  await vi.advanceTimersByTimeAsync(31_000);
  expect(storeTile).toHaveBeenCalledTimes(3);
});

test('the map is redrawn at most once a second', () => {
  const { tiles, redraw } = start();
  for (let tick = 0; tick < 60; tick++) {
    tiles.arrived(tileAtLon(1.5));
    vi.advanceTimersByTime(50);
  }
  expect(redraw).toHaveBeenCalledTimes(3);
});

test('a tile that arrives out of sight redraws the map only once it moves', () => {
  const { tiles, redraw, moveTo } = start();
  tiles.arrived(tileAtLon(2));
  vi.advanceTimersByTime(5000);
  expect(redraw).not.toHaveBeenCalled();
  moveTo(2);
  vi.advanceTimersByTime(5000);
  expect(redraw).toHaveBeenCalledOnce();
});
