import { randomUUID } from 'node:crypto';
import { RecordStore } from '@/services/library/RecordStore';
import { Replica } from '@/services/sync/Replica';
import { SyncApi, type Requester } from '@/services/sync/SyncApi';
import { SyncSession } from '@/services/sync/SyncSession';
import type { SyncProgress } from '@/types/sync';
import { openTestDatabase } from './nodeSqlite';
import type { TestAccount } from './standInTypes';

export const NEVER = new AbortController().signal;

export function memoryStorage(items = new Map<string, string>()) {
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

export const toSend = ({ kind, record }) => ({ kind, id: record.id, json: JSON.stringify(record) });

export function pathWithQuery(path: string, query = {}) {
  return `${path}?${new URLSearchParams(query)}`;
}

/** The app's own `request` needs a phone or a browser. This one fails in the same shape. */
export function requesterFor(urlOf: () => string, token: string): Requester {
  return async (path, { method, query, rawBody, reply, signal }) => {
    const response = await fetch(urlOf() + pathWithQuery(path, query), {
      method,
      signal: AbortSignal.any([signal]),
      headers: {
        authorization: `Bearer ${token}`,
        ...(rawBody && { 'content-type': rawBody.contentType }),
      },
      body: rawBody?.content,
    });
    const json = await response.json();
    if (!response.ok)
      throw Object.assign(new Error(json.error.message), { status: response.status });
    return reply.parse(json);
  };
}

/** The app's library and sync code without its screens, talking HTTP to `server`. */
export function openSyncDevice(server: { url: string }, { path = ':memory:', skewMs = 0 } = {}) {
  const { database, connection } = openTestDatabase(path);
  const clock = { skewMs };
  const deviceNowMs = () => Date.now() + clock.skewMs;
  const storage = memoryStorage();
  const store = new RecordStore(database, deviceNowMs);
  const refusals: string[] = [];
  const partsFor = ({ user, token }: TestAccount) => ({
    owner: user.id,
    database,
    storage,
    deviceNowMs,
    api: new SyncApi(
      requesterFor(() => server.url, token),
      user.id,
      randomUUID(),
    ),
  });
  const onRefusal = (name: string, reason: string) => void refusals.push(`${name}: ${reason}`);

  const device = {
    database,
    connection,
    clock,
    storage,
    store,
    refusals,
    replica: undefined as Replica,
    progress: undefined as SyncProgress,

    /** Also stands for a new launch. */
    async signIn(account: TestAccount) {
      await store.openFor(account.user.id);
      const events = { onArrivals() {}, onQueue() {}, onRefusal };
      device.replica = new Replica({ ...partsFor(account), events });
      return device;
    },

    /** One whole exchange, step by step. */
    async sync() {
      const { replica } = device;
      while ((await replica.pull(0, NEVER)).hasMore);
      while (await replica.pushSmall(NEVER));
      while (await replica.pushLarge(NEVER));
    },

    /** Syncs by itself from now on, as the open app does. */
    async run(account: TestAccount, onArrivals = (_arrivals) => {}) {
      await store.openFor(account.user.id);
      const onProgress = (progress) => void (device.progress = progress);
      const events = { onArrivals, onRefusal, onProgress, onCaughtUp() {} };
      const session = new SyncSession({ ...partsFor(account), events });
      session.setConditions({ canReachServer: true, isMetered: false, isInFront: true });
      return session;
    },

    async names(kind: 'route' | 'track' | 'marker' | 'polygon' = 'marker') {
      return (await store.listSummaries(kind)).map(({ name }) => name).sort();
    },
  };
  return device;
}
