import { IconButton } from '@/components/ui/IconButton';
import { openScreen } from '@/services/navigation';
import {
  resumeRecording,
  startRecording,
  stopRecording,
} from '@/services/recording/RecordingService';
import { useRecordingStore } from '@/stores/recordingStore';
import { colors } from '@/style/theme';

/** The save sheet is on the Record tab. Following goes on meanwhile. */
export async function stopAndOfferSave(): Promise<void> {
  await stopRecording();
  openScreen('Tabs', { screen: 'Record' });
}

const ACTIONS = {
  idle: { icon: 'fiber-manual-record', label: 'Start recording', onPress: startRecording },
  recording: { icon: 'stop', label: 'Stop recording', onPress: stopAndOfferSave },
  paused: { icon: 'play-arrow', label: 'Resume recording', onPress: resumeRecording },
  stopped: {
    icon: 'save',
    label: 'Save the recording',
    onPress: () => openScreen('Tabs', { screen: 'Record' }),
  },
} as const;

export function RecordButton() {
  const state = useRecordingStore(({ recording }) => recording?.state ?? 'idle');
  return <IconButton {...ACTIONS[state]} color={colors.redInk} fill={colors.redTint} />;
}
