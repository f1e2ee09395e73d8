import { TILE_MAX_BYTES } from '@/config/tiles';
import { freshLifeMs, retryAfterMs } from './cacheHeaders';
import { wholeImageType } from './images';
import type { TileValidators } from '@/types/layers';
import { messageOf } from '@/utils/errors';

const DEADLINE_MS = 20_000;

export interface TileFailure {
  kind: 'failed';
  /** `busy` is a 429, `refused` a 401 or 403, and `broken` any other reply that is no tile. */
  cause: 'unreachable' | 'busy' | 'refused' | 'broken';
  detail: string;
  retryAfterMs: number;
}

export type TileReply =
  | ({ kind: 'image'; image: Uint8Array; lifeMs: number } & TileValidators)
  | { kind: 'unchanged' | 'empty'; lifeMs: number }
  | TileFailure;

export const failure = (
  cause: TileFailure['cause'],
  detail: string,
  retryAfterMs = 0,
): TileFailure => ({ kind: 'failed', cause, detail, retryAfterMs });

export type Fetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'arrayBuffer'> & { headers: Pick<Headers, 'get'> }>;

interface TileRequest {
  url: string;
  headers: Record<string, string>;
  noTileStatuses: number[];
  nowMs: number;
}

/** One request for a tile through the given `fetch`, for the app and the proxy alike. Never throws. */
export async function requestTile(fetch: Fetch, request: TileRequest): Promise<TileReply> {
  const { url, noTileStatuses, nowMs } = request;
  const stop = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Aborting is not enough: on Android, Expo never settles the read of a body that broke off.
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new Error('No answer in time.'));
      stop.abort();
    }, DEADLINE_MS);
  });
  let hasAnswered = false;
  try {
    const response = await Promise.race([
      fetch(url, { headers: request.headers, signal: stop.signal }),
      deadline,
    ]);
    const { status, headers } = response;
    hasAnswered = true;
    if (Number(headers.get('content-length')) > TILE_MAX_BYTES) {
      stop.abort();
      return failure('broken', 'a file too large for a tile');
    }
    // Read whatever the status, so that the connection can be used again.
    const image = new Uint8Array(await Promise.race([response.arrayBuffer(), deadline]));
    const lifeMs = freshLifeMs(headers, nowMs);
    if (status === 304) return { kind: 'unchanged', lifeMs };
    if (noTileStatuses.includes(status)) return { kind: 'empty', lifeMs };
    if (status === 401 || status === 403) return failure('refused', `error ${status}`);
    if (status !== 200) {
      const cause = status === 429 ? 'busy' : 'broken';
      return failure(cause, `error ${status}`, retryAfterMs(headers, nowMs));
    }
    if (image.length > TILE_MAX_BYTES || !wholeImageType(image)) {
      return failure('broken', 'something other than a whole map image');
    }
    const [etag, lastModified] = [headers.get('etag'), headers.get('last-modified')];
    return { kind: 'image', image, lifeMs, etag, lastModified };
  } catch (error) {
    return hasAnswered
      ? failure('broken', 'a reply that broke off')
      : failure('unreachable', messageOf(error));
  } finally {
    clearTimeout(timer);
  }
}
