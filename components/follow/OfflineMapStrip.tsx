import { useEffect, useState } from 'react';
import { Strip } from '@/components/ui/Strip';
import { lineOf } from '@/core/geo/line';
import { useUnits } from '@/hooks/useUnits';
import { openScreen } from '@/services/navigation';
import { unmappedLengthM } from '@/services/tiles/CoverageService';
import { useConnectionStore } from '@/stores/connectionStore';
import { useRegionStore } from '@/stores/regionStore';
import type { LineKind, Route, Track } from '@/types/records';
import { distanceText } from '@/utils/display';

interface OfflineMapStripProps {
  kind: LineKind;
  record: Route | Track;
}

/** Says, while there may still be a connection to mend it, where the map would go blank. */
export function OfflineMapStrip({ kind, record }: OfflineMapStripProps) {
  const units = useUnits();
  const finishedRegions = useRegionStore(
    ({ regions }) => regions?.filter(({ state }) => state === 'done').length,
  );
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const [unmappedM, setUnmappedM] = useState<number | null>(null);
  useEffect(() => {
    unmappedLengthM(lineOf(record)).then(setUnmappedM, (error) =>
      console.warn('The offline map was not checked.', error),
    );
  }, [record, finishedRegions]);

  if (unmappedM === null) return null;
  if (unmappedM === 0)
    return <Strip tone="success" message="The map along this line is downloaded." />;
  const part =
    unmappedM > 0.98 * record.distanceM ? 'this line' : `${distanceText(unmappedM, units)} of it`;
  const download = {
    label: 'Download',
    onPress: () => openScreen('RegionEditor', { kind, id: record.id }),
  };
  return (
    <Strip
      tone="warning"
      icon="cloud-off"
      message={`No offline map for ${part}.${isOnline ? '' : ' Guidance works without one.'}`}
      action={isOnline ? download : undefined}
    />
  );
}
