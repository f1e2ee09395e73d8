import { SERVER_URL } from '@/platform/serverAddress';
import { tileFiles } from '@/platform/tileFiles';
import { tileHeaders } from '@/platform/tileHeaders';
import { authHeaders } from '@/services/api/ApiService';
import { database } from '@/services/database/database';
import { TileFetcher } from './TileFetcher';
import { TileStore } from './TileStore';

const now = () => Date.now();

export const tileStore = new TileStore({ database, files: tileFiles, now });

export const tileFetcher = new TileFetcher({
  store: tileStore,
  fetch: (url, init) => fetch(url, init),
  now,
  serverUrl: SERVER_URL,
  headersFor: tileHeaders,
  authHeaders,
});
