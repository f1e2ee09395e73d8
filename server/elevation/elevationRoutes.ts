import type { Api } from '@/server/context';
import type { Terrain } from '@/server/regions/terrain/Terrain';
import {
  elevationQuerySchema,
  elevationReplySchema,
  elevationsReplySchema,
  elevationsRequestSchema,
} from '@/types/geoApi';
import { reportedHeightM } from './reportedHeight';

export function elevationRoutes(app: Api, currentTerrain: () => Terrain): void {
  app.get(
    '/elevation',
    {
      schema: {
        summary: 'The height of a point, null where unknown',
        querystring: elevationQuerySchema,
        response: { 200: elevationReplySchema },
      },
    },
    async ({ query }) => ({ ele: reportedHeightM(currentTerrain(), query) }),
  );

  app.post(
    '/elevation',
    {
      schema: {
        summary: 'The heights of many points',
        body: elevationsRequestSchema,
        response: { 200: elevationsReplySchema },
      },
      config: { rateLimit: { max: 1200, timeWindow: '1 minute' } },
    },
    async ({ body }) => {
      const terrain = currentTerrain();
      return { ele: body.points.map((point) => reportedHeightM(terrain, point)) };
    },
  );
}
