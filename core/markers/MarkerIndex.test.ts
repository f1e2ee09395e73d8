import { expect, test } from 'vitest';
import { visibleBounds } from '@/core/geo/camera';
import { contains } from '@/core/geo/bounds';
import { seededRandom } from '@/e2e/support/random';
import { MarkerIndex } from './MarkerIndex';

const random = seededRandom(5);
const markers = Array.from({ length: 5000 }, () => ({ lat: 45 + random(), lon: 6 + random() }));
const viewAt = (zoom: number, center = markers[0]) =>
  visibleBounds({ center, zoom, headingDeg: 0 }, { width: 390, height: 844 });

test('5,000 markers are all counted in a few clusters from afar', () => {
  const groups = new MarkerIndex(markers).groupsIn({ s: 40, w: 0, n: 50, e: 10 }, 8);
  expect(groups.length).toBeLessThan(60);
  expect(groups.reduce((sum, group) => sum + (group.marker ? 1 : group.count), 0)).toBe(5000);
});

test('close up, exactly those in view are drawn', () => {
  const view = viewAt(15);
  const drawn = new MarkerIndex(markers).groupsIn(view, 15).map(({ marker }) => marker);
  expect(new Set(drawn)).toEqual(new Set(markers.filter((marker) => contains(view, marker))));
});

test('thousands on one spot stay one cluster at the deepest zoom', () => {
  const index = new MarkerIndex(Array.from({ length: 5000 }, () => markers[0]));
  expect(index.groupsIn(viewAt(20), 20)).toMatchObject([{ count: 5000 }]);
});
