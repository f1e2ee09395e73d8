import { useMemo } from 'react';
import { MapStage } from '@/components/map/MapStage';
import { CORRIDOR_HALF_WIDTH_M } from '@/config/tiles';
import { boundsOf } from '@/core/geo/bounds';
import { segmentsOf } from '@/core/geo/line';
import { outlineOf, type RegionArea } from '@/core/tiles/regionPlan';
import { useRegionForm } from '@/hooks/useRegionForm';
import { useRegionOutlines } from '@/hooks/useRegionOutlines';
import { useUnits } from '@/hooks/useUnits';
import { closeScreen } from '@/services/navigation';
import { colors } from '@/style/theme';
import type { Line } from '@/types/geo';
import { distanceText } from '@/utils/display';
import { RegionFormDrawer } from './RegionFormDrawer';

interface CorridorEditorProps {
  name: string;
  line: Line;
  area: RegionArea;
}

export function CorridorEditor({ name, line, area }: CorridorEditorProps) {
  const form = useRegionForm(area);
  const units = useUnits();
  const regionOutlines = useRegionOutlines();
  const { isTooLarge, zooms } = form;
  const rings = useMemo(
    () => (isTooLarge ? [] : outlineOf(area, zooms.maxZoom)),
    [area, zooms.maxZoom, isTooLarge],
  );
  const segments = useMemo(() => segmentsOf(line), [line]);
  const lines = useMemo(
    () => [
      ...regionOutlines,
      ...rings.map((points, index) => ({
        id: `edge-${index}`,
        points,
        color: colors.blue,
        widthPx: 2,
      })),
      ...segments.map((points, index) => ({ id: `line-${index}`, points, color: colors.blue })),
    ],
    [regionOutlines, rings, segments],
  );
  const bounds = useMemo(() => (rings[0] ? boundsOf(rings.flat()) : area.bounds), [rings, area]);
  return (
    <MapStage initialTarget={{ bounds }} lines={lines} onBack={closeScreen}>
      <RegionFormDrawer
        title="Download along the route"
        subtitle={`${distanceText(CORRIDOR_HALF_WIDTH_M, units)} on each side`}
        suggestedName={name}
        form={form}
        area={area}
      />
    </MapStage>
  );
}
