import { tileStore } from './tileEngine';

export const cacheBytes = () => tileStore.cacheBytes();
export const layerTotals = () => tileStore.layerTotals();
export const clearCache = () => tileStore.clearCache();
