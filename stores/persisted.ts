import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '@/platform/keyValue';

const loaders: (() => Promise<void>)[] = [];

/** A store of small settings that survives a restart. */
export function createPersistedStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => keyValue),
      skipHydration: true,
    }),
  );
  const read = () => Promise.resolve(store.persist.rehydrate());
  let reading = read();
  // iOS can launch the app for a fix before the first unlock, when nothing can be read yet.
  const readUnlessLoaded = () => (store.persist.hasHydrated() ? undefined : read());
  loaders.push(() => (reading = reading.then(readUnlessLoaded)));
  return store;
}

/** Resolves once every persisted store holds what was saved, or has failed once more to read it. */
export async function persistedStoresLoaded(): Promise<void> {
  await Promise.all(loaders.map((load) => load()));
}
