import type { Api, ServerContext } from '@/server/context';
import { elevationRoutes } from '@/server/elevation/elevationRoutes';
import { searchRoutes } from '@/server/search/searchRoutes';
import { snapRoutes } from '@/server/snap/snapRoutes';
import { RegionList, regionPart } from './RegionList';
import { Terrain } from './terrain/Terrain';

/** Everything that answers from imported regions, except the map. All of it is open to guests. */
export async function regionRoutes(app: Api, context: ServerContext): Promise<void> {
  const regions = new RegionList(context.settings.dataDir);
  const terrain = regions.derive(
    (all) => new Terrain(all.map((one) => regionPart(one, 'terrain'))),
  );
  elevationRoutes(app, terrain);
  snapRoutes(app, regions, terrain);
  searchRoutes(app, regions, context);
}
