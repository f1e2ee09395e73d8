import { haversineM } from '@/core/geo/sphere';
import type { Fix, LatLon } from '@/types/geo';
import { keyValue } from './keyValue';
import { loadGeoidModel } from './locationGeoidModel';

interface GeoidHeight extends LatLon {
  heightM: number;
}

const STORAGE_KEY = 'geoid';
/** The geoid rises by decimetres at most over this distance. */
const REUSE_WITHIN_M = 2000;

let nearby: GeoidHeight | null | undefined;

// The last height is stored because Android may start JavaScript afresh for each batch of fixes,
// and decoding the model takes far longer than recording them.
async function geoidHeightM({ lat, lon }: LatLon): Promise<number> {
  if (nearby === undefined) nearby = JSON.parse((await keyValue.getItem(STORAGE_KEY)) ?? 'null');
  if (!nearby || haversineM(nearby, { lat, lon }) > REUSE_WITHIN_M) {
    nearby = { lat, lon, heightM: (await loadGeoidModel()).meanSeaLevel(lat, lon) };
    keyValue
      .setItem(STORAGE_KEY, JSON.stringify(nearby))
      .catch((error) => console.warn('The geoid height was not stored.', error));
  }
  return nearby.heightM;
}

/** Takes a fix whose height is above the WGS 84 ellipsoid. A failure costs the height alone. */
export async function toSeaLevel(fix: Fix): Promise<Fix> {
  if (fix.ele == null) return fix;
  try {
    return { ...fix, ele: fix.ele - (await geoidHeightM(fix)) };
  } catch (error) {
    console.warn('The geoid could not be read.', error);
    return { ...fix, ele: null };
  }
}
