import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { plainPng } from '@/e2e/support/tileServer';
import { GRID_TILE_BASE64 } from '@/style/gridTile';
import { freshLifeMs, retryAfterMs } from './cacheHeaders';
import { wholeImageType } from './images';
import { requestTile } from './requestTile';

// Start, a comment that holds an end marker as a thumbnail would, a scan, and the end.
const JPEG = Buffer.from('ffd8fffe0006ffd8ffd9ffda0008010100003f00d2cf20ff0011223344ffd9', 'hex');
const WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64');

describe('images', () => {
  test.each([
    ['image/png', plainPng([1, 2, 3])],
    ['image/png', Buffer.from(GRID_TILE_BASE64, 'base64')],
    ['image/jpeg', JPEG],
    ['image/webp', WEBP],
  ])('a whole %s is taken, and no part of it', (type, image) => {
    expect(wholeImageType(image)).toBe(type);
    const lengths = [...Array(image.length).keys()];
    expect(lengths.filter((length) => wholeImageType(image.subarray(0, length)))).toEqual([]);
  });

  test.skipIf(!hasRealData)('a real USGS tile is taken', () => {
    const tile = readFileSync(realDataPath('usgs-tiles/usgs-mt-whitney/8/43/100.webp'));
    expect(wholeImageType(tile)).toBe('image/webp');
  });

  test('error pages and noise behind a signature are refused', () => {
    expect(wholeImageType(Buffer.from('<html><body>Access blocked</body></html>'))).toBeNull();
    const signatures = fc.constantFrom('89504e470d0a1a0a', 'ffd8ff', '52494646');
    fc.assert(
      fc.property(
        signatures,
        fc.uint8Array({ maxLength: 200, size: 'max' }),
        (signature, noise) => {
          expect(wholeImageType(Buffer.concat([Buffer.from(signature, 'hex'), noise]))).toBeNull();
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe('cache headers', () => {
  const NOW = Date.parse('2027-01-01T00:00:00Z');
  const MINUTE_MS = 60_000;

  test.each([
    [{}, 7 * 24 * 60],
    [{ 'cache-control': 'public, max-age=3600' }, 60],
    [{ 'cache-control': 's-maxage=60, max-age=3600', age: '600' }, 50],
    [{ 'cache-control': 'max-age=3600', expires: 'Sat, 02 Jan 2027 00:00:00 GMT' }, 60],
    [{ expires: 'Fri, 01 Jan 2027 02:00:00 GMT' }, 120],
    [{ expires: 'Wed, 01 Jan 2020 02:00:00 GMT', date: 'Wed, 01 Jan 2020 00:00:00 GMT' }, 120],
    [{ expires: 'never' }, 5],
    [{ 'cache-control': 'no-cache' }, 5],
    [{ 'cache-control': `max-age=${'9'.repeat(400)}` }, 365 * 24 * 60],
  ])('%j keeps a tile for %i minutes', (headers, minutes) => {
    expect(freshLifeMs(new Headers(headers), NOW)).toBe(minutes * MINUTE_MS);
  });

  test.each([
    ['120', 2],
    ['Fri, 01 Jan 2027 00:03:00 GMT', 3],
    ['soon', 0],
    ['999999', 60],
  ])('Retry-After: %s waits %i minutes', (value, minutes) => {
    expect(retryAfterMs(new Headers({ 'retry-after': value }), NOW)).toBe(minutes * MINUTE_MS);
  });
});

test('a request ends at its deadline even if the read of its body never does, as on Android', async () => {
  vi.useFakeTimers();
  const stalled = {
    status: 200,
    headers: new Headers(),
    arrayBuffer: () => new Promise<never>(() => {}),
  };
  const reply = requestTile(async () => stalled, {
    url: '',
    headers: {},
    noTileStatuses: [],
    nowMs: 0,
  });
  await vi.advanceTimersByTimeAsync(20_000);
  vi.useRealTimers();
  expect(await reply).toMatchObject({ kind: 'failed', detail: 'a reply that broke off' });
});
