import { beforeEach, expect, test, vi } from 'vitest';
import { listOutlines, loadRecord } from './LibraryService';
import { SavedShapeCache } from './SavedShapeCache';

vi.mock('./LibraryService', () => ({ listOutlines: vi.fn(), loadRecord: vi.fn() }));

const lineOfLength = (length: number) => ({
  points: Array(length).fill({ lat: 1, lon: 1 }),
  segmentStarts: [],
});
const outline = (day: number) => ({
  kind: 'route',
  id: `${day}`,
  updatedAt: `2024-01-${day}`,
  line: lineOfLength(2),
});
const inLibrary = (outlines) => vi.mocked(listOutlines).mockResolvedValue(outlines);
const lookAt = (cache: SavedShapeCache, zoom: number, isWanted = true) =>
  cache.shapesIn({ zoom } as any, () => isWanted);

beforeEach(() => {
  vi.resetAllMocks();
  vi.mocked(loadRecord).mockResolvedValue(lineOfLength(9) as any);
});

test('outlines from afar, and the full points of the twelve newest lines from close by', async () => {
  inLibrary(Array.from({ length: 14 }, (_, index) => outline(10 + index)));
  const cache = new SavedShapeCache();
  const lengths = async (zoom) => (await lookAt(cache, zoom)).map(({ line }) => line.points.length);
  expect(await lengths(11)).toEqual(Array(14).fill(2));
  expect(await lengths(12)).toEqual([2, 2, ...Array(12).fill(9)]);
});

test('a pan loads nothing again, and an edit loads only its own line', async () => {
  inLibrary([outline(10), outline(11)]);
  const cache = new SavedShapeCache();
  const [first, second] = await Promise.all([lookAt(cache, 14), lookAt(cache, 15)]);
  expect(second).toBe(first);

  inLibrary([outline(10), { ...outline(11), updatedAt: '2025' }]);
  expect(await lookAt(cache, 14, false)).toBe(first);
  expect((await lookAt(cache, 14))[0]).toBe(first[0]);
  expect(vi.mocked(loadRecord).mock.calls.map(([, id]) => id)).toEqual(['10', '11', '11']);
});
