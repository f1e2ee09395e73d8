import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { parseLineJson, writeLineJson } from './lineJson';
import { finish } from './steps';

const pointsOf = (count: number, t = '2024-07-14T06:00:00Z') =>
  Array.from({ length: count }, (_, index) => ({ lat: index / 7e4, lon: 6.5, ele: null, t }));

const awkwardText = fc.constantFrom(']', '},', '"points":[', '{"lifted list":0}', '\\', '"', 'é😀');
const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(awkwardText, fc.integer(), fc.constant(null), fc.nat(3).map(pointsOf)),
    fc.array(tie('value'), { maxLength: 3 }),
    fc.dictionary(
      fc.constantFrom('points', 'samples', 'via', 'name', 'a"points', 'points":['),
      tie('value'),
      { noNullPrototype: true },
    ),
  ),
}));

afterEach(() => vi.restoreAllMocks());

test('any value is written and read as JSON itself does it', () => {
  fc.assert(
    fc.property(value, fc.constantFrom(0, 2), (member, indent) => {
      const whole = { points: member, rest: member };
      expect(finish(writeLineJson(whole))).toBe(JSON.stringify(whole));
      const text = JSON.stringify(whole, null, indent).replaceAll('": [', '":[');
      expect(finish(parseLineJson(text))).toEqual(JSON.parse(text));
    }),
    { seed: 3, numRuns: 3000 },
  );
});

test('a long list whose texts look like cuts is read whole', () => {
  const track = { samples: pointsOf(3000, '},'.repeat(100)) };
  expect(finish(parseLineJson(JSON.stringify(track)))).toEqual(track);
});

test('text that is cut short is refused', () => {
  const text = JSON.stringify({ changes: [{ points: pointsOf(2) }, { points: pointsOf(1) }] });
  for (let length = 0; length < text.length; length++) {
    expect(() => finish(parseLineJson(text.slice(0, length)))).toThrow(SyntaxError);
  }
});

test.each([
  ['one long line', { name: 'Haute route', samples: pointsOf(100_000) }],
  ['many legs', { legs: Array.from({ length: 500 }, () => ({ kept: { points: pointsOf(200) } })) }],
])('%s is never handled in one piece', (_, record) => {
  const text = JSON.stringify(record);
  const [parse, stringify] = [vi.spyOn(JSON, 'parse'), vi.spyOn(JSON, 'stringify')];
  const [read, written] = [finish(parseLineJson(text)), finish(writeLineJson(record))];
  const pieces = [
    ...parse.mock.calls.map(([piece]) => piece),
    ...stringify.mock.results.map(({ value: piece }) => piece),
  ];
  vi.restoreAllMocks();
  expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThan(text.length / 20);
  expect(written === text).toBe(true);
  expect(JSON.stringify(read) === text).toBe(true);
});
