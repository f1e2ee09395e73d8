import { decode } from '@googlemaps/polyline-codec';
import { measureLine } from '@/core/geo/line';
import { haversineM } from '@/core/geo/sphere';
import { densify } from '@/core/route/densify';
import { reportedHeightM } from '@/server/elevation/reportedHeight';
import { HttpError } from '@/server/errors';
import type { Terrain } from '@/server/regions/terrain/Terrain';
import type { LatLon, Point } from '@/types/geo';
import { SNAP_MAX_OFFSET_M, type SnapReply, type SnapRequest } from '@/types/geoApi';
import { TRAIL_GRADES } from '@/types/routeLegs';
import { levelSpans } from './levelSpans';
import { PROFILES } from './profiles';
import type { RoutedLeg, Router } from './valhalla';

const HEIGHT_STEP_M = 60;
const SHAPE_DECIMALS = 6;
/** Valhalla's codes for "no edges near a location" and for "no path". */
const NO_WAY_CODES = [170, 171, 441, 442];
const TRACED = {
  action: 'include',
  attributes: ['edge.length', 'edge.sac_scale', 'edge.tunnel', 'edge.bridge'],
};

const notConnected = ({ activity }: SnapRequest) =>
  new HttpError(
    422,
    'not_connected',
    `No trail ${activity === 'bike' ? 'open to bikes ' : ''}connects these points.`,
  );

function offTrail({ activity }: SnapRequest, isStartOff: boolean, isEndOff: boolean): HttpError {
  const subject = isStartOff ? (isEndOff ? 'Both ends are' : 'The start is') : 'The end is';
  const trail = activity === 'bike' ? 'trail open to bikes' : 'trail';
  return new HttpError(422, 'off_trail', `${subject} too far from any ${trail}.`);
}

const isTooFar = (asked: LatLon, found: LatLon) => haversineM(asked, found) > SNAP_MAX_OFFSET_M;

async function explainRefusal(router: Router, request: SnapRequest): Promise<HttpError> {
  const locations = [request.from, request.to];
  const found = await router.locate({ ...PROFILES[request.activity], locations });
  const [isStartOff = true, isEndOff = true] = found.map(({ edges }, index) =>
    (edges ?? []).every((edge) =>
      isTooFar(locations[index]!, { lat: edge.correlated_lat, lon: edge.correlated_lon }),
    ),
  );
  return isStartOff || isEndOff ? offTrail(request, isStartOff, isEndOff) : notConnected(request);
}

async function findWay(router: Router, request: SnapRequest): Promise<RoutedLeg> {
  try {
    const { trip } = await router.route({
      ...PROFILES[request.activity],
      locations: [request.from, request.to],
      directions_type: 'none',
      filters: { action: 'include', attributes: ['shape'] },
    });
    return trip.legs[0]!;
  } catch (error) {
    if (!NO_WAY_CODES.includes((error as { code: number }).code)) throw error;
    throw await explainRefusal(router, request);
  }
}

function pointsOf(shape: string): Point[] {
  return decode(shape, SHAPE_DECIMALS)
    .filter(([lat, lon], index, all) => lat !== all[index - 1]?.[0] || lon !== all[index - 1]?.[1])
    .map(([lat, lon]) => ({ lat, lon }));
}

/** The way between two points along one region's trails. Refuses with a 422 that says why. */
export async function snapLeg(
  router: Router,
  terrain: Terrain,
  request: SnapRequest,
): Promise<SnapReply> {
  const { shape, summary } = await findWay(router, request);
  const trace = async () => {
    if (summary.length === 0) return { edges: [] };
    return router.traceAttributes({
      ...PROFILES[request.activity],
      encoded_polyline: shape,
      shape_match: 'walk_or_snap',
      directions_type: 'none',
      filters: TRACED,
    });
  };
  // The trace runs on another thread while this one reads the shape and looks up heights.
  const measure = async () => {
    const corners = pointsOf(shape);
    // Valhalla's own cut-off is approximate, and it does not say when it has moved a point.
    if (isTooFar(request.from, corners[0]!) || isTooFar(request.to, corners.at(-1)!)) {
      throw await explainRefusal(router, request);
    }
    const points = densify(corners, HEIGHT_STEP_M);
    for (const point of points) point.ele = reportedHeightM(terrain, point);
    return { points, ...measureLine({ points, segmentStarts: [] }) };
  };
  const [{ edges }, { points, distanceM, distanceAtM }] = await Promise.all([trace(), measure()]);
  levelSpans(points, distanceAtM, edges);
  const hardest = edges.reduce((level, edge) => Math.max(level, edge.sac_scale ?? 0), 0);
  return { points, distanceM, grade: TRAIL_GRADES[hardest - 1] };
}
