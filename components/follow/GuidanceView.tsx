import { useMemo, useState } from 'react';
import { MapStage } from '@/components/map/MapStage';
import { SimulationBar } from '@/components/simulation/SimulationBar';
import type { Following } from '@/core/follow/session';
import { useGuidance, useMarkersAhead } from '@/hooks/useGuidance';
import { useLiveTrackLines } from '@/hooks/useLiveTrack';
import { useMarkerPins } from '@/hooks/useMarkerPins';
import { closeScreen } from '@/services/navigation';
import { colors } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import { FiguresDrawer } from './FiguresDrawer';
import { FinishDrawer } from './FinishDrawer';
import { GuidanceCard } from './GuidanceCard';
import { GuidanceStrips } from './GuidanceStrips';
import { ProgressRail } from './ProgressRail';
import { useCourseShapes } from './useCourseShapes';

interface GuidanceViewProps {
  following: Following;
}

export function GuidanceView({ following }: GuidanceViewProps) {
  const { course, session } = following;
  const { progress } = session;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const guidance = useGuidance(following);
  const markersAhead = useMarkersAhead(course, guidance.alongM);
  const markerPins = useMarkerPins(viewport);
  const recordedLines = useLiveTrackLines();
  const { lines: courseLines, ends, target } = useCourseShapes(course, guidance.alongM);

  const { wayToLine } = guidance;
  const lines = useMemo(() => {
    const points = wayToLine && progress.lastFix ? [progress.lastFix, wayToLine.to] : [];
    const way = { id: 'way-to-line', points, color: colors.redInk, widthPx: 3, isDashed: true };
    return [...courseLines, ...recordedLines, way];
  }, [courseLines, recordedLines, wayToLine, progress.lastFix]);

  return (
    <MapStage
      tracksUser
      isUserArrow
      initialTarget={target}
      lines={lines}
      pins={[...ends, ...markerPins]}
      onBack={closeScreen}
      onViewport={setViewport}
      rail={<ProgressRail fraction={progress.hasArrived ? 1 : guidance.alongM / course.lengthM} />}
      top={
        !progress.hasArrived && (
          <>
            <GuidanceCard
              guidance={guidance}
              nextMarker={markersAhead[0]}
              mapHeadingDeg={viewport?.headingDeg ?? 0}
            />
            <GuidanceStrips guidance={guidance} progress={progress} />
            <SimulationBar line={course.line} />
          </>
        )
      }
    >
      {progress.hasArrived ? (
        <FinishDrawer following={following} />
      ) : (
        <FiguresDrawer following={following} guidance={guidance} markersAhead={markersAhead} />
      )}
    </MapStage>
  );
}
