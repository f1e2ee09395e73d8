import { useEffect, useState } from 'react';
import { lineOf } from '@/core/geo/line';
import { unmappedLengthM } from '@/services/tiles/CoverageService';
import { useRegionStore } from '@/stores/regionStore';
import type { Route, Track } from '@/types/records';

/** The metres of a line that have no downloaded map, or null until that is known. */
export function useUnmappedLength(record: Route | Track): number | null {
  const regionCount = useRegionStore(({ regions }) => regions?.length);
  const finishedCount = useRegionStore(
    ({ regions }) => regions?.filter(({ state }) => state === 'done').length,
  );
  const [checked, setChecked] = useState<{ record: typeof record; unmappedM: number }>();
  useEffect(() => {
    if (!regionCount) return;
    let isCurrent = true;
    unmappedLengthM(lineOf(record)).then(
      (unmappedM) => isCurrent && setChecked({ record, unmappedM }),
      (error) => console.warn('The offline map was not checked.', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [record, regionCount, finishedCount]);

  if (regionCount === 0) return record.distanceM;
  return checked?.record === record ? checked.unmappedM : null;
}
