import { CORRIDOR_HALF_WIDTH_M } from '@/config/tiles';
import { segmentsOf } from '@/core/geo/line';
import { mercatorX, mercatorY, metresPerPixel, TILE_SIZE_PX } from '@/core/geo/mercator';
import { haversineM, interpolate } from '@/core/geo/sphere';
import type { LatLon, Line } from '@/types/geo';
import type { TileColumn, ZoomRange } from '@/types/layers';

const STEP_M = 100;
/** 10,000 km. Walking a longer line would freeze the screen, and no region could hold it. */
const MAX_STEPS = 100_000;
const POLAR_LAT = 85;

/** A point every `STEP_M` along each segment, and both its ends. Null for too long a line. */
export function stepsAlong(line: Line): { point: LatLon; lengthM: number }[] | null {
  const steps = [];
  for (const segment of segmentsOf(line)) {
    steps.push({ point: segment[0]!, lengthM: 0 });
    let sinceStepM = 0;
    for (let index = 1; index < segment.length; index++) {
      const [from, to] = [segment[index - 1]!, segment[index]!];
      const legM = haversineM(from, to);
      let atM = STEP_M - sinceStepM;
      for (; atM <= legM; atM += STEP_M) {
        steps.push({ point: interpolate(from, to, atM / legM), lengthM: STEP_M });
      }
      sinceStepM = legM - (atM - STEP_M);
      if (steps.length > MAX_STEPS) return null;
    }
    steps.push({ point: segment.at(-1)!, lengthM: sinceStepM });
  }
  return steps;
}

/** Sorts runs, and joins those that overlap or touch. */
function mergeColumns(columns: TileColumn[]): TileColumn[] {
  const merged: TileColumn[] = [];
  for (const column of columns.sort((a, b) => a.x - b.x || a.top - b.top)) {
    const last = merged.at(-1);
    if (last?.x === column.x && column.top <= last.bottom + 1) {
      last.bottom = Math.max(last.bottom, column.bottom);
    } else merged.push({ ...column });
  }
  return merged;
}

function columnsNear(points: LatLon[], z: number): TileColumn[] {
  const side = 2 ** z;
  const columns: TileColumn[] = [];
  const latestAtX = new Map<number, TileColumn>();
  for (const { lat, lon } of points) {
    const tileM = metresPerPixel(Math.min(POLAR_LAT, Math.abs(lat)), z) * TILE_SIZE_PX;
    // Half a step more, so that the width holds between two steps too.
    const radius = (CORRIDOR_HALF_WIDTH_M + STEP_M / 2) / tileM;
    const [centerX, centerY] = [mercatorX(lon) * side, mercatorY(lat) * side];
    for (let column = Math.floor(centerX - radius); column <= centerX + radius; column++) {
      const gap = Math.max(0, column - centerX, centerX - column - 1);
      const reach = Math.sqrt(Math.max(0, radius * radius - gap * gap));
      const top = Math.max(0, Math.floor(centerY - reach));
      const bottom = Math.min(side - 1, Math.floor(centerY + reach));
      const x = (column + side) % side;
      const latest = latestAtX.get(x);
      if (latest && top <= latest.bottom && bottom >= latest.top) {
        latest.top = Math.min(latest.top, top);
        latest.bottom = Math.max(latest.bottom, bottom);
      } else {
        columns.push({ z, x, top, bottom });
        latestAtX.set(x, columns.at(-1)!);
      }
    }
  }
  return mergeColumns(columns);
}

/** The tiles within `CORRIDOR_HALF_WIDTH_M` of a line, given the points of `stepsAlong`. */
export function corridorColumns(steps: LatLon[], { minZoom, maxZoom }: ZoomRange): TileColumn[] {
  let columns: TileColumn[] = [];
  let level: TileColumn[] = [];
  for (let z = maxZoom; z >= minZoom; z--) {
    level =
      z === maxZoom
        ? columnsNear(steps, z)
        : mergeColumns(
            level.map(({ x, top, bottom }) => ({
              z,
              x: x >> 1,
              top: top >> 1,
              bottom: bottom >> 1,
            })),
          );
    columns = level.concat(columns);
  }
  return columns;
}
