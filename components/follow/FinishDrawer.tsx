import { Drawer } from '@/components/drawers/Drawer';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import type { Following } from '@/core/follow/session';
import { useUnits } from '@/hooks/useUnits';
import { reverseFollowing, stopFollowing } from '@/services/following/FollowService';
import { useRecordingStore } from '@/stores/recordingStore';
import { clockText, distanceText, durationText } from '@/utils/display';
import { exitFollowing } from './exitFollowing';
import { stopAndOfferSave } from './RecordButton';

interface FinishDrawerProps {
  following: Following;
}

export function FinishDrawer({ following: { course, session } }: FinishDrawerProps) {
  const units = useUnits();
  const isRecording = useRecordingStore(
    ({ recording }) => recording !== null && recording.state !== 'stopped',
  );
  const arrivedAtMs = session.progress.lastFix!.t;
  return (
    <Drawer
      title="You have arrived"
      subtitle={session.name}
      footer={
        <ButtonRow>
          <Button
            label="Follow it back"
            variant="secondary"
            style={grow}
            onPress={reverseFollowing}
          />
          <Button label="Done" style={grow} onPress={exitFollowing} />
        </ButtonRow>
      }
    >
      <FigureRow
        figures={[
          { label: 'Line length', value: distanceText(course.lengthM, units) },
          { label: 'Time taken', value: durationText((arrivedAtMs - session.startedAtMs) / 1000) },
          { label: 'Arrived', value: clockText(arrivedAtMs) },
        ]}
      />
      {isRecording && (
        <Button
          label="Stop recording"
          icon="stop"
          variant="dangerQuiet"
          onPress={() => stopAndOfferSave().then(stopFollowing)}
        />
      )}
    </Drawer>
  );
}
