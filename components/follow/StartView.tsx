import { useMemo, useState } from 'react';
import { PlanEndingStrip } from '@/components/account/PlanEndingStrip';
import { Drawer } from '@/components/drawers/Drawer';
import { MapStage } from '@/components/map/MapStage';
import { TerrainStrip } from '@/components/planner/TerrainStrip';
import { ElevationProfile } from '@/components/profile/ElevationProfile';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { Segments } from '@/components/ui/Segments';
import { Course, reverseLine } from '@/core/follow/Course';
import { lineOf } from '@/core/geo/line';
import { useUnits } from '@/hooks/useUnits';
import { startFollowing } from '@/services/following/FollowService';
import { closeScreen } from '@/services/navigation';
import { startRecording } from '@/services/recording/RecordingService';
import { useRecordingStore } from '@/stores/recordingStore';
import type { LineKind, Route, Track } from '@/types/records';
import { distanceText, durationText, heightText } from '@/utils/display';
import { OfflineMapStrip } from './OfflineMapStrip';
import { useCourseShapes } from './useCourseShapes';

const DIRECTIONS = [
  { value: 'forward', label: 'As saved', icon: 'east' },
  { value: 'reversed', label: 'Reversed', icon: 'west' },
] as const;

interface StartViewProps {
  kind: LineKind;
  record: Route | Track;
}

export function StartView({ kind, record }: StartViewProps) {
  const units = useUnits();
  const [isReversed, setIsReversed] = useState(false);
  const [starting, setStarting] = useState<'following' | 'both' | null>(null);
  const canRecord = useRecordingStore(({ recording }) => recording === null);
  const course = useMemo(() => {
    const line = lineOf(record);
    return new Course(isReversed ? reverseLine(line) : line, record.activity);
  }, [record, isReversed]);
  const { lines, ends, target } = useCourseShapes(course, 0);

  async function start(alsoRecord: boolean) {
    setStarting(alsoRecord ? 'both' : 'following');
    const plan = { kind, routeId: record.id, name: record.name, isReversed };
    if ((await startFollowing(course, plan)) && alsoRecord) await startRecording();
    setStarting(null);
  }

  return (
    <MapStage initialTarget={target} lines={lines} pins={ends} onBack={closeScreen}>
      <Drawer
        title={record.name}
        more={<ElevationProfile line={course.line} />}
        footer={
          <ButtonRow>
            {canRecord && (
              <Button
                label="Start and record"
                variant="secondary"
                isBusy={starting === 'both'}
                isDisabled={starting === 'following'}
                style={grow}
                onPress={() => start(true)}
              />
            )}
            <Button
              label="Start"
              icon="navigation"
              isBusy={starting === 'following'}
              isDisabled={starting === 'both'}
              style={grow}
              onPress={() => start(false)}
            />
          </ButtonRow>
        }
      >
        <FigureRow
          figures={[
            { label: 'Distance', value: distanceText(course.lengthM, units) },
            { label: 'Est. duration', value: durationText(course.plannedS(0)) },
            {
              label: 'Ascent',
              value: heightText(course.hasHeights ? course.stretch(0).ascentM : null, units),
            },
          ]}
        />
        <Segments
          label="Direction"
          options={DIRECTIONS}
          value={isReversed ? 'reversed' : 'forward'}
          onChange={(direction) => setIsReversed(direction === 'reversed')}
        />
        <TerrainStrip route={record} />
        <PlanEndingStrip />
        <OfflineMapStrip kind={kind} record={record} />
      </Drawer>
    </MapStage>
  );
}
