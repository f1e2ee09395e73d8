import { join } from 'node:path';
import { z } from 'zod';
import { wholeImageType } from '@/core/tiles/images';
import type { Api, ServerContext } from '@/server/context';
import { notFound } from '@/server/errors';
import { RegionList } from '@/server/regions/RegionList';
import { OutdoorTiles } from './OutdoorTiles';
import { RenderPool } from './RenderPool';
import { TileCache } from './TileCache';

const CACHE_BYTES = 1024 ** 3;
const FRESH_FOR_S = 24 * 3600;

const tileNumber = z.coerce.number().int().min(0);

export async function outdoorRoutes(app: Api, { settings }: ServerContext): Promise<void> {
  // A file's name tells where someone is looking, so only the error's code is logged.
  const logFault = (error: unknown) =>
    app.log.warn(
      { code: (error as NodeJS.ErrnoException).code },
      'Outdoor cache or renderer fault',
    );
  const cache = new TileCache(join(settings.dataDir, 'outdoor-cache'), CACHE_BYTES, logFault);
  await cache.open();
  const pool = new RenderPool(logFault);
  const tiles = new OutdoorTiles(new RegionList(settings.dataDir), cache, pool);
  app.addHook('onClose', async () => {
    pool.close();
    await tiles.settled();
  });

  app.get(
    '/tiles/outdoor/:z/:x/:y',
    {
      schema: {
        summary: 'A tile of the Outdoor map, 512 pixels square; 404 outside every region',
        params: z.object({ z: tileNumber, x: tileNumber, y: tileNumber }),
      },
    },
    async (request, reply) => {
      const edition = tiles.editionWith(request.params);
      if (!edition) throw notFound('The Outdoor map does not cover this tile.');
      const headers = {
        etag: `"${edition.id}"`,
        'cache-control': `public, max-age=${FRESH_FOR_S}`,
      };
      if (request.headers['if-none-match'] === headers.etag)
        return reply.code(304).headers(headers).send();
      const image = await tiles.image(edition, request.params);
      return reply.type(wholeImageType(image)!).headers(headers).send(image);
    },
  );
}
