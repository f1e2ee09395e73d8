import { useMemo } from 'react';
import { isUsable } from '@/core/follow/rules';
import { useIsPositionStale } from '@/hooks/useIsPositionStale';
import { useLivePosition } from '@/hooks/usePosition';
import { showOwnPosition } from '@/services/places/PlaceService';
import { usePositionStore } from '@/stores/positionStore';
import type { MapPin } from '@/types/map';

/** The user's dot or arrow, and the circle of its accuracy. */
export function useUserOnMap(isArrow: boolean, isPressable: boolean) {
  useLivePosition();
  const fix = usePositionStore((position) => position.fix);
  const headingDeg = usePositionStore((position) => position.headingDeg);
  const isStale = useIsPositionStale();

  const pin = useMemo<MapPin | undefined>(() => {
    if (!fix) return undefined;
    const shape = headingDeg === null ? 'dot' : isArrow ? 'arrow' : 'beam';
    return {
      id: 'user',
      position: fix,
      label: isStale ? 'Your last known position' : 'Your position',
      look: { kind: 'user', shape, isStale: isStale || !isUsable(fix) },
      rotationDeg: headingDeg ?? 0,
      onPress: isPressable ? showOwnPosition : undefined,
    };
  }, [fix, headingDeg, isArrow, isPressable, isStale]);
  const accuracy = useMemo(() => (fix ? { center: fix, radiusM: fix.acc } : undefined), [fix]);

  return { fix, headingDeg, pin, accuracy };
}
