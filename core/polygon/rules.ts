import { POLYGON_MAX_VERTICES, POLYGON_MIN_VERTICES } from '@/config/limits';
import type { LatLon } from '@/types/geo';
import { findCrossing } from './crossing';

export const EDGES_CROSS = 'Edges cross — move a point.';
export const TOO_FEW_VERTICES = `Tap the map to place at least ${POLYGON_MIN_VERTICES} points.`;
export const TOO_MANY_VERTICES = `A polygon has at most ${POLYGON_MAX_VERTICES} points.`;

/** Why these vertices cannot be saved, or null. */
export function polygonProblem(vertices: readonly LatLon[]): string | null {
  if (vertices.length > POLYGON_MAX_VERTICES) return TOO_MANY_VERTICES;
  const places = new Set(vertices.map(({ lat, lon }) => `${lat},${lon}`));
  if (places.size < POLYGON_MIN_VERTICES) return TOO_FEW_VERTICES;
  return findCrossing(vertices) ? EDGES_CROSS : null;
}
