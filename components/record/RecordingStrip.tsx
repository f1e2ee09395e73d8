import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pinned, Text } from '@/components/ui/Text';
import { useRecordingClock } from '@/hooks/useRecordingClock';
import { useUnits } from '@/hooks/useUnits';
import { openScreen } from '@/services/navigation';
import { usePositionStore } from '@/stores/positionStore';
import { type ActiveRecording, useRecordingStore } from '@/stores/recordingStore';
import { useSimulationStore } from '@/stores/simulationStore';
import { colors, pressed, sizes, space, text } from '@/style/theme';
import { clockText, distanceText, stopwatchText } from '@/utils/display';

const CALM = { fill: colors.redTint, ink: colors.redInk };
const IDLE = { fill: colors.orangeTint, ink: colors.orangeInk };
const ALARM = { fill: colors.redInk, ink: colors.white, icon: 'error-outline' } as const;

const LOOKS = {
  recording: { ...CALM, icon: 'fiber-manual-record', label: 'Recording' },
  paused: { ...IDLE, icon: 'pause', label: 'Recording paused' },
  stopped: { ...IDLE, icon: 'save', label: 'Track not saved yet' },
} as const;

/** Shown above the tab bar while there is a recording, and leads back to it. */
export function RecordingStrip() {
  const recording = useRecordingStore((status) => status.recording);
  return recording && <ActiveStrip recording={recording} />;
}

interface ActiveStripProps {
  recording: ActiveRecording;
}

function ActiveStrip({ recording }: ActiveStripProps) {
  const units = useUnits();
  const { elapsedS, signalLostAtMs } = useRecordingClock(recording);
  const hasWriteError = useRecordingStore(({ writeError }) => writeError !== null);
  const hasTrackingError = usePositionStore(({ trackingError }) => trackingError !== null);
  const isSimulating = useSimulationStore(({ isOn }) => isOn);

  const alarm =
    (hasWriteError && 'Recording cannot be stored') ||
    (hasTrackingError && 'The GPS did not start') ||
    (signalLostAtMs !== null && `No GPS since ${clockText(signalLostAtMs)}`);
  const look = alarm ? { ...ALARM, label: alarm } : LOOKS[recording.state];
  const label = isSimulating ? `${look.label} (simulated)` : look.label;
  const figures = `${distanceText(recording.distanceM, units)} · ${stopwatchText(elapsedS)}`;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${figures}`}
      onPress={() => openScreen('Tabs', { screen: 'Record' })}
      style={(state) => [styles.strip, { backgroundColor: look.fill }, state.pressed && pressed]}
    >
      <Icon name={look.icon} size={20} color={look.ink} />
      <View style={styles.words}>
        <Pinned>
          <Text style={[styles.label, { color: look.ink }]}>{label}</Text>
          <Text style={[styles.figures, { color: look.ink }]}>{figures}</Text>
        </Pinned>
      </View>{' '}
      <Icon name="chevron-right" size={20} color={look.ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
    paddingVertical: space.xs,
  },
  label: { ...text.note, flexShrink: 1, fontWeight: '600' },
  figures: { ...text.note, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
