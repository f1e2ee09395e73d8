import { setTimeout as sleep } from 'node:timers/promises';
import type { Api, ServerContext } from '@/server/context';
import type { Region, RegionList } from '@/server/regions/RegionList';
import { searchQuerySchema, searchReplySchema } from '@/types/geoApi';
import { fillPlaceIndex, updatePlaceIndex } from './placeIndex';
import { searchPlaces } from './searchPlaces';

/** A small region is indexed within this time. A large one answers with what is in so far. */
const INDEX_PATIENCE_MS = 5000;
const REGION_CHECK_MS = 10_000;

export function searchRoutes(app: Api, regions: RegionList, { db, closing }: ServerContext): void {
  let indexed: Region[] | null = null;
  let updating: Promise<void> | null = null;
  let worthWaitingFor: Promise<unknown> = Promise.resolve();

  async function update(): Promise<void> {
    // A server that starts on this database with other regions takes ours out of the index.
    if (regions.current() === indexed) await fillPlaceIndex(db, indexed, closing);
    for (let wanted; (wanted = regions.current()) !== indexed; indexed = wanted) {
      await updatePlaceIndex(db, wanted, closing);
    }
  }

  function catchUp(): void {
    if (updating || closing.aborted) return;
    updating = update()
      .catch((error: unknown) => {
        if (!closing.aborted) app.log.error(error, 'The search index could not be updated');
      })
      .finally(() => (updating = null));
    worthWaitingFor = Promise.race([updating, sleep(INDEX_PATIENCE_MS, null, { ref: false })]);
  }

  catchUp();
  const check = setInterval(catchUp, REGION_CHECK_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(check);
    await updating;
  });

  app.get(
    '/search',
    {
      schema: {
        summary: 'Find places by name',
        querystring: searchQuerySchema,
        response: { 200: searchReplySchema },
      },
      config: { rateLimit: { max: 3000, timeWindow: '1 minute' } },
    },
    async ({ query }) => {
      if (regions.current() !== indexed) catchUp();
      await worthWaitingFor;
      return { results: await searchPlaces(db, query.q, query.near) };
    },
  );
}
