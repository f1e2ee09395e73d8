import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { gpsNowMs } from '@/services/position/gpsClock';
import { viewPosition } from '@/services/position/PositionService';
import { usePositionStore } from '@/stores/positionStore';
import { useClockLeadStore } from '@/stores/simulationStore';

/** Keeps the position and the compass on while mounted. It never prompts for permission. */
export function useLivePosition() {
  useEffect(() => viewPosition(), []);
  return usePositionStore(useShallow(({ fix, headingDeg }) => ({ fix, headingDeg })));
}

/** The time on the clock of the fixes, renewed each second. */
export function useGpsNowMs(): number {
  const [nowMs, setNowMs] = useState(gpsNowMs);
  useEffect(() => {
    const renew = () => setNowMs(gpsNowMs());
    const timer = setInterval(renew, 1000);
    const unsubscribe = useClockLeadStore.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return nowMs;
}
