import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beats, grantTime } from './arbitration';
import { BATCH_MAX_CHARS, batchesOf } from './batches';
import { correctedEditMs } from './clock';
import { storableText } from './recordRules';
import { failureKindOf, retryDelayMs } from './retry';

const SEEDED = { seed: 6 };

test('the winner does not depend on the order of arrival', () => {
  const contender = fc.record({
    updatedMs: fc.nat(2),
    isDeleted: fc.boolean(),
    digest: fc.constantFrom('a', 'b', 'c'),
  });
  const winnerOf = (all) => all.reduce((holder, next) => (beats(next, holder) ? next : holder));
  fc.assert(
    fc.property(fc.array(contender, { minLength: 1 }), (all) => {
      expect(winnerOf(all)).toEqual(winnerOf(all.toReversed()));
    }),
    SEEDED,
  );
});

test('a time from the future counts from its arrival, and the same ever after', () => {
  expect(grantTime(5000, 1000).updatedMs).toBe(5000);
  const first = grantTime(9_000_000, 1000);
  expect(first.updatedMs).toBe(1000);
  expect(grantTime(9_000_000, 10_000_000, { ...first, updatedMs: 2000 }).updatedMs).toBe(1000);
});

test.each([
  ['a first measurement moves the edit', { stampedMs: 160, shiftMs: -60, wasMeasured: false }, 100],
  ['a clock set back since moves it later', { stampedMs: 40, shiftMs: 60, wasMeasured: true }, 100],
  [
    'a clock set on since leaves a past edit',
    { stampedMs: 100, shiftMs: -60, wasMeasured: true },
    100,
  ],
  ['and brings back one still to come', { stampedMs: 260, shiftMs: -160, wasMeasured: true }, 100],
  ['no edit lies in the future', { stampedMs: 900, shiftMs: 60, wasMeasured: true }, 200],
])('%s', (_title, edit, expectedMs) => {
  expect(correctedEditMs({ ...edit, serverNowMs: 200 })).toBe(expectedMs);
});

test('batches hold everything once, within their limits, and isolate what keeps failing', () => {
  const item = fc.record({ chars: fc.nat((BATCH_MAX_CHARS * 1.2) | 0), failures: fc.nat(4) });
  fc.assert(
    fc.property(fc.array(item), (items) => {
      const batches = batchesOf(items);
      expect(batches.flat()).toEqual(items.toSorted((a, b) => a.failures - b.failures));
      for (const batch of batches.filter(({ length }) => length > 1)) {
        expect(batch.reduce((sum, { chars }) => sum + chars, 0)).toBeLessThanOrEqual(
          BATCH_MAX_CHARS,
        );
        expect(batch[0].failures).toBeLessThan(3);
      }
    }),
    SEEDED,
  );
});

test('retries double from a second to 15 s, and slow to two minutes in a long outage', () => {
  expect([1, 2, 3, 5, 20, 21, 5000].map((failures) => retryDelayMs(failures, 1))).toEqual([
    1000, 2000, 4000, 15_000, 15_000, 120_000, 120_000,
  ]);
  expect(retryDelayMs(2, 0)).toBe(1000);
});

test('only a fault of the record itself is a refusal', () => {
  const kinds = [400, 401, 403, 404, 429, 503, 0].map((status) => failureKindOf({ status }));
  expect(kinds).toEqual(['refused', 'signIn', 'paywall', ...Array(4).fill('unreachable')]);
});

test('storable text can be encoded, and good text is left alone', () => {
  const anyUnits = fc
    .array(fc.constantFrom('\0', '\ud83d', '\udfd4', 'é'))
    .map((units) => units.join(''));
  fc.assert(
    fc.property(anyUnits, (text) => {
      const stored = storableText(text);
      expect(encodeURIComponent(stored)).not.toContain('%00');
      expect(storableText(stored)).toBe(stored);
    }),
    SEEDED,
  );
  expect(storableText('Pic 🏔 d’Anie\n')).toBe('Pic 🏔 d’Anie\n');
});
