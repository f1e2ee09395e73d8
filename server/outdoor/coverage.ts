import { RegionList, regionPart, type Region } from '@/server/regions/RegionList';
import type { Bounds } from '@/types/geo';
import { isPrepared } from './mapFiles';
import { hasMapnik } from './mapnik';

export function drawableRegions(regions: Region[]): Region[] {
  return regions.filter((region) => isPrepared(regionPart(region, 'map')) && hasMapnik());
}

/** Where the Outdoor layer has tiles. */
export function outdoorCoverage(dataDir: string): Bounds[] {
  return drawableRegions(new RegionList(dataDir).current()).map(({ bounds }) => bounds);
}
