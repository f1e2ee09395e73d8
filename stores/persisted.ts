import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValue } from '@/platform/keyValue';

const loads: Promise<void>[] = [];

/** A store of small settings that survives a restart. */
export function createPersistedStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => keyValue),
      skipHydration: true,
    }),
  );
  loads.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** Resolves once every persisted store holds what was saved. */
export async function persistedStoresLoaded(): Promise<void> {
  await Promise.all(loads);
}
