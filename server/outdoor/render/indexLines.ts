import { contours } from 'd3-contour';
import type { Feature, LineString } from 'geojson';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import type { Block } from '@/server/outdoor/block';
import { projectUnit } from '@/server/outdoor/mapFiles';
import { MARGIN_NODES, type HeightGrid } from './heights';
import { CONTOUR_LIFT_M, contourIntervalM, INDEX_EVERY } from './relief';

const LABELS_FROM_ZOOM = 12;
/** Lines are cut into stretches about this long, and each may carry its height in the middle. */
const STRETCH_PX = 64;
const STRETCHES_PER_LABEL = 3;

/** Stretches of the index contours that are fit to be written on. */
export function indexLines(grid: HeightGrid, { z, x, y }: Block): Feature<LineString>[] {
  const intervalM = contourIntervalM(z);
  if (!intervalM || z < LABELS_FROM_ZOOM) return [];
  const { heights, size, stepPx } = grid;
  let [lowestM, highestM] = [Infinity, -Infinity];
  for (const heightM of heights) {
    if (heightM < lowestM) lowestM = heightM;
    if (heightM > highestM) highestM = heightM;
  }

  const unit = (tile: number, node: number) =>
    (tile + ((node - 0.5 - MARGIN_NODES) * stepPx) / TILE_SIZE_PX) / 2 ** z;
  // Rings also run along the edge of the known terrain, where they are no contours.
  const isOnContour = ([column = 0, row = 0]: number[]) => {
    const node = Math.floor(row) * size + Math.floor(column);
    return !Number.isNaN(heights[node - size - 1]! + heights[node + size + 1]!);
  };
  const tracer = contours().size([size, size]);
  const values = Array.from(heights);
  const stretchNodes = STRETCH_PX / stepPx;
  const indexM = intervalM * INDEX_EVERY;
  const features: Feature<LineString>[] = [];
  for (let heightM = Math.ceil(lowestM / indexM) * indexM; heightM < highestM; heightM += indexM) {
    if (heightM === 0) continue;
    for (const ring of tracer.contour(values, heightM + CONTOUR_LIFT_M).coordinates.flat()) {
      for (
        let start = 0;
        start + stretchNodes < ring.length;
        start += stretchNodes * STRETCHES_PER_LABEL
      ) {
        const stretch = ring.slice(start, start + stretchNodes);
        if (!stretch.every(isOnContour)) continue;
        const coordinates = stretch.map(([column = 0, row = 0]) =>
          projectUnit(unit(x, column), unit(y, row)),
        );
        features.push({
          type: 'Feature',
          properties: { name: String(heightM) },
          geometry: { type: 'LineString', coordinates },
        });
      }
    }
  }
  return features;
}
