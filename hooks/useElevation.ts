import { useEffect, useState } from 'react';
import { fetchElevation } from '@/services/geo/GeoService';
import type { Point } from '@/types/geo';

/** The point's own height, else the terrain's once the server has answered, else null. */
export function useElevation(point: Point | null): number | null {
  const { lat, lon, ele } = point ?? {};
  const [answer, setAnswer] = useState<Point>();
  useEffect(() => {
    if (lat === undefined || lon === undefined || ele != null) return;
    let isCurrent = true;
    void fetchElevation({ lat, lon }).then(
      (found) => isCurrent && setAnswer({ lat, lon, ele: found }),
    );
    return () => {
      isCurrent = false;
    };
  }, [lat, lon, ele]);
  return ele ?? (answer?.lat === lat && answer?.lon === lon ? (answer?.ele ?? null) : null);
}
