import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { CorridorEditor } from '@/components/offline/CorridorEditor';
import { RectangleEditor } from '@/components/offline/RectangleEditor';
import { Page } from '@/components/ui/Page';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { boundsOf, widthDeg } from '@/core/geo/bounds';
import { visibleBounds } from '@/core/geo/camera';
import { lineOf } from '@/core/geo/line';
import { stepsAlong } from '@/core/tiles/corridor';
import { useRecord } from '@/hooks/useLibrary';
import { closeScreen } from '@/services/navigation';
import { startingCamera } from '@/services/places/StartingCamera';
import { type Bounds, boundsSchema } from '@/types/geo';
import type { StackParams } from '@/types/navigation';
import type { LineKind } from '@/types/records';

const FIRST_SIZE = { width: 320, height: 320 };
/** From a closer view, the first rectangle is still a day's walk across. */
const FIRST_MAX_ZOOM = 12;
/** Between two corners, the rectangle runs the short way round the globe. */
const MAX_WIDTH_DEG = 180;

function firstRectangle(params: unknown): Bounds {
  const asked = boundsSchema.safeParse(params).data;
  if (asked && asked.s < asked.n && widthDeg(asked) < MAX_WIDTH_DEG) return asked;
  const { center, zoom } = startingCamera();
  return visibleBounds({ center, zoom: Math.min(zoom, FIRST_MAX_ZOOM), headingDeg: 0 }, FIRST_SIZE);
}

export function RegionEditorScreen({ route }: NativeStackScreenProps<StackParams, 'RegionEditor'>) {
  const { kind, id } = route.params ?? {};
  const [initial] = useState(() => firstRectangle(route.params));
  return id ? (
    <AlongLine kind={kind === 'track' ? 'track' : 'route'} id={id} />
  ) : (
    <RectangleEditor initial={initial} />
  );
}

function AlongLine({ kind, id }: { kind: LineKind; id: string }) {
  const { data: record, isLoading, error, reload } = useRecord(kind, id);
  const line = useMemo(() => record && lineOf(record), [record]);
  const area = useMemo(() => {
    const steps = line && stepsAlong(line)?.map(({ point }) => point);
    return steps && { steps, bounds: boundsOf(steps) };
  }, [line]);
  if (record && line && area) return <CorridorEditor name={record.name} line={line} area={area} />;

  const problem = record
    ? `This ${kind} is too long for one region. Download it in parts, as rectangles.`
    : `This ${kind} is no longer in your library.`;
  return (
    <Page title="Download along the route" onBack={closeScreen}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <StateView
          icon="error-outline"
          message={error ?? problem}
          action={error ? { label: 'Try again', onPress: reload } : undefined}
        />
      )}
    </Page>
  );
}
