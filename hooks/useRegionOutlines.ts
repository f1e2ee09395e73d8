import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRegionStore } from '@/stores/regionStore';
import { colors } from '@/style/theme';
import type { MapLine } from '@/types/map';

/** The edges of the offline regions. The result does not change as a download progresses. */
export function useRegionOutlines(): MapLine[] {
  const rings = useRegionStore(
    useShallow(({ regions }) => regions?.flatMap(({ outline }) => outline) ?? []),
  );
  return useMemo(
    () =>
      rings.map((points, index) => ({
        id: `region-${index}`,
        points,
        color: colors.greenInk,
        widthPx: 2,
        isDashed: true,
      })),
    [rings],
  );
}
