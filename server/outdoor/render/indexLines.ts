import type { Feature, LineString } from 'geojson';
import { TILE_SIZE_PX } from '@/core/geo/mercator';
import type { Block } from '@/server/outdoor/block';
import { projectUnit } from '@/server/outdoor/mapFiles';
import { CONTOUR_LIFT_M, contourIntervalM, INDEX_EVERY } from './contours';
import { MARGIN_NODES, type HeightGrid } from './heights';

const LABELS_FROM_ZOOM = 12;
/** The search for a contour to write on starts from points this far apart. */
const SEED_SPACING_PX = 100;
const STRIDE_PX = 6;
const STRIDES = 7;

type Node = [column: number, row: number];

/** The height between nodes, and its rise for each node eastwards and southwards; NaN off the grid. */
function groundAt({ heights, size }: HeightGrid, [column, row]: Node) {
  const isInside = Math.min(column, row) >= 0 && Math.max(column, row) < size - 1;
  const node = isInside ? Math.floor(row) * size + Math.floor(column) : NaN;
  const [nw = NaN, ne = NaN, sw = NaN, se = NaN] = [0, 1, size, size + 1].map(
    (step) => heights[node + step],
  );
  const north = nw + (ne - nw) * (column % 1);
  const southward = sw + (se - sw) * (column % 1) - north;
  const eastward = ne - nw + (se - sw - ne + nw) * (row % 1);
  return { heightM: north + southward * (row % 1) - CONTOUR_LIFT_M, eastward, southward };
}

/** Goes straight up or down the slope to a height. Null where that does not lead there. */
function settle(grid: HeightGrid, [column, row]: Node, targetM: number): Node | null {
  for (let attempt = 0; attempt < 12; attempt++) {
    const { heightM, eastward, southward } = groundAt(grid, [column, row]);
    const slope = Math.hypot(eastward, southward);
    const distance = (targetM - heightM) / slope;
    if (Math.abs(distance) < 0.05) return [column, row];
    const step = Math.max(-4, Math.min(4, distance));
    column += (step * eastward) / slope;
    row += (step * southward) / slope;
  }
  return null;
}

function traceContour(grid: HeightGrid, seed: Node, heightM: number): Node[] | null {
  const stretch: Node[] = [];
  for (let next = settle(grid, seed, heightM); next;) {
    if (stretch.push(next) > STRIDES) return stretch;
    const { eastward, southward } = groundAt(grid, next);
    const scale = STRIDE_PX / grid.stepPx / Math.hypot(eastward, southward);
    next = settle(grid, [next[0] - southward * scale, next[1] + eastward * scale], heightM);
  }
  return null;
}

/** Short stretches of the index contours, spread over a block, for their heights to be written on. */
export function indexLines(grid: HeightGrid, { z, x, y }: Block): Feature<LineString>[] {
  const intervalM = contourIntervalM(z);
  if (!intervalM || z < LABELS_FROM_ZOOM) return [];
  const indexM = intervalM * INDEX_EVERY;
  const spacing = SEED_SPACING_PX / grid.stepPx;
  const unit = (tile: number, node: number) =>
    (tile + ((node - MARGIN_NODES) * grid.stepPx) / TILE_SIZE_PX) / 2 ** z;
  const features: Feature<LineString>[] = [];
  for (let row = spacing / 2; row < grid.size; row += spacing) {
    // Each row is shifted, so that the numbers do not stand in columns.
    for (let column = (row * 1.618) % spacing; column < grid.size; column += spacing) {
      const heightM = Math.round(groundAt(grid, [column, row]).heightM / indexM) * indexM;
      const stretch = heightM ? traceContour(grid, [column, row], heightM) : null;
      if (!stretch) continue;
      const coordinates = stretch.map(([across, down]) =>
        projectUnit(unit(x, across), unit(y, down)),
      );
      features.push({
        type: 'Feature',
        properties: { name: String(heightM) },
        geometry: { type: 'LineString', coordinates },
      });
    }
  }
  return features;
}
