import { useEffect, useState } from 'react';
import { cacheBytes, clearCache } from '@/services/tiles/CacheService';
import { confirm, notifyFailure } from '@/stores/feedbackStore';
import { useNow } from './useNow';

const REFRESH_MS = 1000;

/** The size of the cache of viewed tiles, null while unknown, and the way to clear it. */
export function useTileCache() {
  const [bytes, setBytes] = useState<number | null>(null);
  const [isClearing, setIsClearing] = useState(false);
  const nowMs = useNow(REFRESH_MS);
  useEffect(() => {
    cacheBytes().then(setBytes, () => setBytes(null));
  }, [nowMs, isClearing]);

  async function clear() {
    const isSure = await confirm({
      title: 'Clear the cache?',
      message: 'Maps that you have only viewed are removed. Downloaded regions stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isSure) return;
    setIsClearing(true);
    await clearCache().catch((error) => notifyFailure('The cache could not be cleared.', error));
    setIsClearing(false);
  }

  return { bytes, isClearing, clear };
}
