import { useSyncExternalStore } from 'react';
import { STALE_POSITION_MS } from '@/config/limits';
import { gpsNowMs } from '@/services/position/gpsClock';
import { usePositionStore } from '@/stores/positionStore';

function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, 1000);
  const unsubscribe = usePositionStore.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function isStale(): boolean {
  const { fix } = usePositionStore.getState();
  return !fix || gpsNowMs() - fix.t > STALE_POSITION_MS;
}

export function useIsPositionStale(): boolean {
  return useSyncExternalStore(subscribe, isStale);
}
