import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Drawer } from '@/components/drawers/Drawer';
import { LineDrawer } from '@/components/library/LineDrawer';
import { MapStage } from '@/components/map/MapStage';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { boundsOf } from '@/core/geo/bounds';
import { lineOf, segmentsOf } from '@/core/geo/line';
import { useRecord } from '@/hooks/useLibrary';
import { LINE_COLORS } from '@/hooks/useSavedShapes';
import { closeScreen, openScreen } from '@/services/navigation';
import { colors } from '@/style/theme';
import type { LatLon, Line } from '@/types/geo';
import type { MapPin } from '@/types/map';
import type { StackParams } from '@/types/navigation';
import type { LineKind } from '@/types/records';

const dot = (label: string, { lat, lon }: LatLon, color: string): MapPin => ({
  id: label,
  label,
  position: { lat, lon },
  look: { kind: 'dot', color },
});

function previewOf(line: Line, color: string) {
  const [start, end] = [line.points[0], line.points.at(-1)];
  if (!start || !end) return null;
  return {
    lines: segmentsOf(line).map((points, index) => ({ id: `segment-${index}`, points, color })),
    ends: [dot('End of the line', end, colors.text), dot('Start of the line', start, colors.green)],
    target: { bounds: boundsOf(line.points) },
  };
}

function LineDetail({ kind, id }: StackParams['LineDetail']) {
  const { data: record, isLoading, error, reload } = useRecord<LineKind>(kind, id);
  const [scrubbed, setScrubbed] = useState<LatLon | null>(null);
  const preview = useMemo(
    () => record && previewOf(lineOf(record), LINE_COLORS[kind]),
    [record, kind],
  );
  const pins = [
    ...(preview?.ends ?? []),
    ...(scrubbed ? [dot('Place on the profile', scrubbed, colors.orange)] : []),
  ];

  return (
    <MapStage
      lines={preview?.lines}
      pins={pins}
      initialTarget={preview?.target}
      onBack={closeScreen}
    >
      {record ? (
        <LineDrawer kind={kind} record={record} onScrub={setScrubbed} />
      ) : (
        <Drawer>
          {isLoading ? (
            <Skeleton rows={5} />
          ) : error ? (
            <StateView
              icon="error-outline"
              title={`Could not open this ${kind}`}
              message={error}
              action={{ label: 'Try again', onPress: reload }}
            />
          ) : (
            <StateView
              icon="search-off"
              message={`This ${kind} is not in your library. It may have been deleted, or belong to another account.`}
              action={{
                label: 'Open the library',
                onPress: () => openScreen('Tabs', { screen: 'Library' }),
              }}
            />
          )}
        </Drawer>
      )}
    </MapStage>
  );
}

export function LineDetailScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'LineDetail'>) {
  // The key gives another line its own camera when it opens in place of this one.
  return (
    <LineDetail key={params.id} kind={params.kind === 'track' ? 'track' : 'route'} id={params.id} />
  );
}
