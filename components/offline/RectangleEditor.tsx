import { useMemo } from 'react';
import { Platform } from 'react-native';
import { MapStage } from '@/components/map/MapStage';
import { centerOf, widthDeg, wrapBounds } from '@/core/geo/bounds';
import { rectangleOutline } from '@/core/tiles/outline';
import { useRectangle } from '@/hooks/useRectangle';
import { useRegionForm } from '@/hooks/useRegionForm';
import { useRegionOutlines } from '@/hooks/useRegionOutlines';
import { closeScreen } from '@/services/navigation';
import { colors } from '@/style/theme';
import type { Bounds, LatLon } from '@/types/geo';
import { RegionFormDrawer } from './RegionFormDrawer';

const HINT = Platform.select({
  web: 'Drag the corners, or the middle.',
  default: 'Hold a corner to drag it. Tap to move.',
});

const nameAt = ({ lat, lon }: LatLon) =>
  `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;

/** Leaves the corners clear of the map's buttons, and room to drag them outwards. */
function withMargin(bounds: Bounds): Bounds {
  const { s, w, n } = bounds;
  const [width, height] = [widthDeg(bounds), n - s];
  return wrapBounds({ s: s - height / 6, w: w - width / 5, n: n + height / 6, e: w + width * 1.2 });
}

interface RectangleEditorProps {
  initial: Bounds;
}

export function RectangleEditor({ initial }: RectangleEditorProps) {
  const { bounds, pins, moveTo } = useRectangle(initial);
  const area = useMemo(() => ({ bounds }), [bounds]);
  const form = useRegionForm(area);
  const color = form.isTooLarge ? colors.red : colors.blue;
  const areas = useMemo(
    () => [
      { id: 'new-region', vertices: rectangleOutline(bounds).slice(1), color, fillOpacity: 0.1 },
    ],
    [bounds, color],
  );
  return (
    <MapStage
      initialTarget={{ bounds: withMargin(initial) }}
      lines={useRegionOutlines()}
      areas={areas}
      pins={pins}
      onPress={moveTo}
      onBack={closeScreen}
    >
      <RegionFormDrawer
        title="New offline region"
        subtitle={HINT}
        suggestedName={`Around ${nameAt(centerOf(bounds))}`}
        form={form}
        area={area}
      />
    </MapStage>
  );
}
