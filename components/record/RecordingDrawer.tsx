import { Drawer } from '@/components/drawers/Drawer';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import {
  pauseRecording,
  resumeRecording,
  stopRecording,
} from '@/services/recording/RecordingService';
import type { ActiveRecording } from '@/stores/recordingStore';
import { GpsQuality } from './GpsQuality';
import { RecordingFigures } from './RecordingFigures';

interface RecordingDrawerProps {
  recording: ActiveRecording;
}

export function RecordingDrawer({ recording }: RecordingDrawerProps) {
  const isPaused = recording.state === 'paused';
  return (
    <Drawer
      title={isPaused ? 'Paused' : 'Recording'}
      headerRight={<GpsQuality />}
      footer={
        <ButtonRow>
          {isPaused ? (
            <Button label="Resume" icon="play-arrow" style={grow} onPress={resumeRecording} />
          ) : (
            <Button
              label="Pause"
              icon="pause"
              variant="secondary"
              style={grow}
              onPress={pauseRecording}
            />
          )}
          <Button label="Stop" icon="stop" variant="danger" style={grow} onPress={stopRecording} />
        </ButtonRow>
      }
    >
      <RecordingFigures recording={recording} />
    </Drawer>
  );
}
