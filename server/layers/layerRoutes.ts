import { z } from 'zod';
import { wholeImageType } from '@/core/tiles/images';
import { requireAccess } from '@/server/accounts/sessions';
import type { Api, ServerContext } from '@/server/context';
import { HttpError, notFound } from '@/server/errors';
import { outdoorCoverage } from '@/server/outdoor/coverage';
import { catalogueSchema } from '@/types/layers';
import { configuredLayers, frenchAddonStatus, withOutdoorCoverage } from './catalogue';
import { IGN_LAYERS, IgnProxy, type IgnTile } from './IgnProxy';
import { drawSampleTile } from './sampleTile';

/** Short, so that real maps soon replace the samples once the server has a key. */
const SAMPLE_LIFE_MS = 300_000;

const index = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);
const addressSchema = z
  .object({ z: index, x: index, y: index })
  .refine(({ z, x, y }) => x < 2 ** z && y < 2 ** z, 'There is no such tile at this zoom');

export async function layerRoutes(app: Api, context: ServerContext): Promise<void> {
  const { settings } = context;
  const layers = configuredLayers(settings);
  const frenchAddon = frenchAddonStatus(settings);
  const proxy = settings.ignApiKey ? new IgnProxy(settings.ignWmtsUrl, settings.ignApiKey) : null;
  const sample: IgnTile | null =
    frenchAddon === 'samples' ? { image: drawSampleTile(), lifeMs: SAMPLE_LIFE_MS } : null;

  app.get(
    '/layers',
    { schema: { summary: 'The map layers of this server', response: { 200: catalogueSchema } } },
    async () => ({
      layers: withOutdoorCoverage(layers, outdoorCoverage(settings.dataDir)),
      frenchAddon,
    }),
  );

  for (const [id, name] of Object.entries(IGN_LAYERS)) {
    const { title, minZoom, maxZoom } = layers.find((layer) => layer.id === id)!;
    app.get(
      `/tiles/${id}/:z/:x/:y`,
      {
        schema: { summary: `A tile of ${title}, for holders of the add-on`, params: addressSchema },
        onRequest: (request) => requireAccess(context, request, 'frenchAddon'),
      },
      async ({ params }, reply) => {
        if (params.z < minZoom || params.z > maxZoom) throw notFound('The layer has no such zoom.');
        const tile = (await proxy?.tile(name, params)) ?? sample;
        if (!tile) {
          const message = 'This server has no licence for the French agency maps.';
          throw new HttpError(503, 'addon_unavailable', message);
        }
        if (!tile.image) throw notFound('IGN has no map here.');
        return reply
          .type(wholeImageType(tile.image)!)
          .header('cache-control', `private, max-age=${Math.round(tile.lifeMs / 1000)}`)
          .header('vary', 'Authorization')
          .send(tile.image);
      },
    );
  }
}
