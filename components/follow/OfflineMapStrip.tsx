import { Strip } from '@/components/ui/Strip';
import { useUnits } from '@/hooks/useUnits';
import { useUnmappedLength } from '@/hooks/useUnmappedLength';
import { openScreen } from '@/services/navigation';
import { useConnectionStore } from '@/stores/connectionStore';
import type { LineKind, Route, Track } from '@/types/records';
import { distanceText } from '@/utils/display';

interface OfflineMapStripProps {
  kind: LineKind;
  record: Route | Track;
}

/** Says, while there may still be a connection to mend it, where the map would go blank. */
export function OfflineMapStrip({ kind, record }: OfflineMapStripProps) {
  const units = useUnits();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const unmappedM = useUnmappedLength(record);

  if (unmappedM === null) return null;
  if (unmappedM === 0)
    return <Strip tone="success" message="The map along this line is downloaded." />;
  const part = unmappedM > 0.98 * record.distanceM ? '' : `${distanceText(unmappedM, units)} of `;
  const download = {
    label: 'Download',
    onPress: () => openScreen('RegionEditor', { kind, id: record.id }),
  };
  return (
    <Strip
      tone="warning"
      icon="cloud-off"
      message={`No offline map for ${part}this line.${isOnline ? '' : ' Guidance works without one.'}`}
      action={isOnline ? download : undefined}
    />
  );
}
