import { useMemo } from 'react';
import type { MapArea } from '@/types/map';

/** An outline that is still being drawn has no inside until its third vertex. */
export function useDrawnAreas(areas: readonly MapArea[]): MapArea[] {
  return useMemo(() => areas.filter((area) => area.vertices.length > 2), [areas]);
}
