import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/e2e/support/random';
import { labelOf, nameOf } from './labels';
import { placeLabels } from './placeLabels';
import { passageHeadingDeg } from './surroundings';

const BOUNDS = { s: 42, w: 1, n: 43, e: 2 };
const label = (tags, lat = 42.5, lon = 1.5, widthM = 0) =>
  labelOf(tags, () => ({ lat, lon, widthM }));
const peak = (name, ele, lat?, lon?) => label({ natural: 'peak', name, ele }, lat, lon);
const placedAt = (zoom, labels, ways = []) =>
  [...placeLabels(labels, BOUNDS, () => ways)].filter((placed) => placed.zoom === zoom);

describe('labels', () => {
  it('never overlap, at any zoom', () => {
    const random = seededRandom(9);
    const kinds = [
      { natural: 'peak', ele: '2000' },
      { place: 'village' },
      { natural: 'spring' },
      { natural: 'water' },
    ];
    const labels = Array.from({ length: 300 }, () => {
      const tags = {
        ...kinds[random.int(4)],
        name: 'Pic de la Serra '.repeat(3).slice(0, 3 + random.int(40)),
      };
      return label(tags, 42.5 + random() * 0.1, 1.5 + random() * 0.1, random() * 400);
    });
    const placed = [...placeLabels(labels, BOUNDS, () => [])];
    for (let zoom = 9; zoom <= 17; zoom++) {
      const boxes = placed.filter((one) => one.zoom === zoom).flatMap((one) => one.boxes);
      const overlapping = boxes.filter((a) =>
        boxes.some((b) => a !== b && a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3]),
      );
      expect(boxes.length).toBeGreaterThan(0);
      expect(overlapping).toEqual([]);
    }
  });

  it('name the higher of two neighbours from afar, and both from near', () => {
    const peaks = [peak('Low', '2800', 42.5, 1.51), peak('High', '2943')];
    expect(placedAt(11, peaks).map(({ text }) => text)).toEqual(['High\n2943']);
    expect(placedAt(15, peaks).map(({ text }) => text)).toEqual(['High\n2943', 'Low\n2800']);
  });

  it('keep off the path to a summit, and inside the region', () => {
    const fromNorth = Array.from({ length: 40 }, (_, step) => [0, step * 12]);
    const downPx = (...args) => placedAt(15, ...args)[0].offsetPx[1];
    expect(downPx([peak('Top', '900')])).toBeLessThan(0);
    expect(downPx([peak('Top', '900')], fromNorth)).toBeGreaterThan(0);
    expect(downPx([peak('Top', '900', 42.9998)])).toBeGreaterThan(0);
  });

  it('give heights in metres, or none', () => {
    const texts = ['9655 ft', 'about 3000', '2942.6'].map(
      (ele) => placedAt(15, [peak('Top', ele)])[0].text,
    );
    expect(texts).toEqual(['Top\n2943', 'Top', 'Top\n2943']);
  });

  it('name a large lake sooner than a pond', () => {
    const fromZoom = (widthM) =>
      label({ natural: 'water', name: 'Lake' }, 42.5, 1.5, widthM).fromZoom;
    expect([20_000, 400, 10].map(fromZoom)).toEqual([8, 12, 15]);
  });

  it('fall back on a name that the font can write', () => {
    expect(nameOf({ name: '富士山', 'name:en': 'Mount Fuji' })).toBe('Mount Fuji');
    expect(nameOf({ name: 'Эльбрус', 'name:en': 'Elbrus' })).toBe('Эльбрус');
    expect(nameOf({ name: '富士山' })).toBe('');
  });

  it('turn a pass the way that it is crossed', () => {
    const ridgeRunningNorth = {
      heightAt: (lat, lon) => Math.abs(lat - 42.5) - Math.abs(lon - 1.5),
    };
    expect(passageHeadingDeg(ridgeRunningNorth, { lat: 42.5, lon: 1.5 })).toBe(90);
  });
});
