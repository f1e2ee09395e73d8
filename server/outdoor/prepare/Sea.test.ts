import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/e2e/support/random';
import { crossingsOf } from '@/server/regions/osm/multipolygon';
import { Sea } from './Sea';

const BOUNDS = { s: 10, w: 20, n: 11, e: 21 };

const encloses = (rings, [lon, lat]) =>
  rings.flatMap((ring) => crossingsOf(ring, lat)).filter((crossing) => crossing > lon).length %
    2 ===
  1;

function seaOf(coastlines, isAtSeaLevel, { bounds = BOUNDS, roads = [] } = {}) {
  const sea = new Sea();
  coastlines.forEach((line) => sea.addCoastline(line));
  roads.forEach((position) => sea.addLand(position));
  const areas = [...sea.areas(bounds, isAtSeaLevel)];
  return (position) => areas.some((rings) => encloses(rings, position));
}

describe('the sea', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'lies all round random island %i, whose coast comes in pieces',
    (seed) => {
      const random = seededRandom(seed);
      // Some are smaller than a cell, and some reach out of the region.
      const size = [0.02, 0.15, 0.4, 0.8][seed % 4];
      const corners = Array.from({ length: 60 }, (_, index) => {
        const [angle, radius] = [(index * Math.PI) / 30, size * (0.4 + 0.6 * random())];
        return [20.55 + radius * Math.cos(angle), 10.55 + radius * Math.sin(angle)];
      });
      const coast = [...corners, corners[0]];
      const pieces = [3, 0, 5, 1, 4, 2].map((piece) => coast.slice(piece * 10, piece * 10 + 11));
      const isSea = seaOf(pieces, (lat, lon) => !encloses([coast], [lon, lat]));

      for (let probe = 0; probe < 500; probe++) {
        const near = () => 0.55 + Math.min(0.44, size * 1.5) * (2 * random() - 1);
        const position = [20 + near(), 10 + near()];
        expect(isSea(position), String(position)).toBe(!encloses([coast], position));
      }
    },
  );

  it('is absent from a region with no coast, however low', () => {
    expect(seaOf([], () => true)([20.5, 10.5])).toBe(false);
  });

  it('spares a polder that has roads', () => {
    const northwards = [
      [20.85, 9.9],
      [20.85, 11.1],
    ];
    const isSea = seaOf([northwards], () => true, { roads: [[20.55, 10.55]] });
    expect([isSea([20.55, 10.55]), isSea([20.84, 10.55]), isSea([20.86, 10.55])]).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('keeps the harm of a coast that breaks off to its own cell', () => {
    const isSea = seaOf(
      [
        [
          [20.55, 9.9],
          [20.55, 10.53],
        ],
      ],
      (_, lon) => lon > 20.55,
    );
    expect([isSea([20.3, 10.8]), isSea([20.54, 10.2]), isSea([20.56, 10.2])]).toEqual([
      false,
      false,
      true,
    ]);
  });

  it('reaches across 180°', () => {
    const bounds = { s: 10, w: 179.5, n: 11, e: -179.5 };
    const isSea = seaOf(
      [
        [
          [179.75, 9.9],
          [179.75, 11.1],
        ],
      ],
      (_, lon) => lon < 0 || lon > 179.75,
      { bounds },
    );
    expect([179.7, 179.8, -179.8, 0].map((lon) => isSea([lon, 10.55]))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});
