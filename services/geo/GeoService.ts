import { request } from '@/services/api/ApiService';
import { useConnectionStore } from '@/stores/connectionStore';
import type { LatLon } from '@/types/geo';
import {
  ELEVATION_MAX_POINTS,
  elevationReplySchema,
  elevationsReplySchema,
  searchReplySchema,
  snapReplySchema,
  type FoundPlace,
  type SnapReply,
  type SnapRequest,
} from '@/types/geoApi';

const bare = ({ lat, lon }: LatLon) => ({ lat, lon });

/** Null where the height is unknown, or cannot be asked for just now. */
export async function fetchElevation(point: LatLon): Promise<number | null> {
  if (!useConnectionStore.getState().isOnline) return null;
  const options = { query: bare(point), reply: elevationReplySchema, isAnonymous: true };
  return request('/elevation', options).then(
    ({ ele }) => ele,
    () => null,
  );
}

export async function fetchElevations(
  points: LatLon[],
  signal?: AbortSignal,
): Promise<(number | null)[]> {
  const heights = [];
  for (let start = 0; start < points.length; start += ELEVATION_MAX_POINTS) {
    const { ele } = await request('/elevation', {
      method: 'POST',
      body: { points: points.slice(start, start + ELEVATION_MAX_POINTS).map(bare) },
      reply: elevationsReplySchema,
      isAnonymous: true,
      signal,
    });
    heights.push(...ele);
  }
  return heights;
}

export function fetchTrailLeg(
  { activity, from, to }: SnapRequest,
  signal?: AbortSignal,
): Promise<SnapReply> {
  const body = { activity, from: bare(from), to: bare(to) };
  return request('/snap', {
    method: 'POST',
    body,
    reply: snapReplySchema,
    isAnonymous: true,
    signal,
  });
}

export async function fetchPlaces(
  text: string,
  near: LatLon | null,
  signal?: AbortSignal,
): Promise<FoundPlace[]> {
  // About a kilometre is enough for ranking, and says less about where the user is.
  const query = {
    q: text,
    near: near ? `${near.lat.toFixed(2)},${near.lon.toFixed(2)}` : undefined,
  };
  const options = { query, reply: searchReplySchema, isAnonymous: true, signal };
  return (await request('/search', options)).results;
}
