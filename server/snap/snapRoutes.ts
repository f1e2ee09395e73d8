import PQueue from 'p-queue';
import { contains } from '@/core/geo/bounds';
import { haversineM } from '@/core/geo/sphere';
import type { Api } from '@/server/context';
import { HttpError } from '@/server/errors';
import { regionPart, type Region, type RegionList } from '@/server/regions/RegionList';
import type { Terrain } from '@/server/regions/terrain/Terrain';
import {
  SNAP_MAX_LEG_M,
  snapReplySchema,
  snapRequestSchema,
  type SnapRequest,
} from '@/types/geoApi';
import { snapLeg } from './snapLeg';
import { routerFor, whyValhallaIsMissing } from './valhalla';

/** Valhalla shares Node's four threads with file access and password hashing. */
const LEGS_AT_ONCE = 2;
const WAITING_LEGS_MAX = 500;

function regionsFor(regions: Region[], { from, to }: SnapRequest): Region[] {
  const missing = whyValhallaIsMissing();
  if (missing) {
    throw new HttpError(501, 'snap_unavailable', `This server cannot follow trails. ${missing}`);
  }
  if (haversineM(from, to) > SNAP_MAX_LEG_M) {
    const limit = `${SNAP_MAX_LEG_M / 1000} km`;
    throw new HttpError(
      422,
      'leg_too_long',
      `The points are over ${limit} apart. Add one between.`,
    );
  }
  // An extract's ways run on past its box, so a region that holds one end may reach the other.
  const endsIn = ({ bounds }: Region) =>
    Number(contains(bounds, from)) + Number(contains(bounds, to));
  return regions
    .filter((region) => region.hasTrails && endsIn(region) > 0)
    .sort((a, b) => endsIn(b) - endsIn(a) || b.importedAt.localeCompare(a.importedAt));
}

export function snapRoutes(app: Api, regions: RegionList, currentTerrain: () => Terrain): void {
  const queue = new PQueue({ concurrency: LEGS_AT_ONCE });

  async function snapInAnyRegion(request: SnapRequest) {
    let refusal: HttpError | undefined;
    for (const region of regionsFor(regions.current(), request)) {
      try {
        return await snapLeg(routerFor(regionPart(region, 'trails')), currentTerrain(), request);
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        refusal ??= error;
      }
    }
    throw refusal ?? new HttpError(422, 'no_region', 'The server has no trails for this area.');
  }

  app.post(
    '/snap',
    {
      schema: {
        summary: 'The way between two points along trails; 422 where there is none',
        body: snapRequestSchema,
        response: { 200: snapReplySchema },
      },
      // The reply is our own, and checking its every point would cost as much as finding them.
      serializerCompiler: () => JSON.stringify,
      config: { rateLimit: { max: 3000, timeWindow: '1 minute' } },
    },
    async ({ body }) => {
      if (queue.size >= WAITING_LEGS_MAX) {
        throw new HttpError(503, 'busy', 'The server is busy. Try again in a moment.');
      }
      return queue.add(() => snapInAnyRegion(body));
    },
  );
}
