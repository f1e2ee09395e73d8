import { StyleSheet, View } from 'react-native';
import { FigureRow } from '@/components/ui/FigureRow';
import { useRecordingClock } from '@/hooks/useRecordingClock';
import { useUnits } from '@/hooks/useUnits';
import { usePositionStore } from '@/stores/positionStore';
import type { ActiveRecording } from '@/stores/recordingStore';
import { space } from '@/style/theme';
import { distanceText, heightText, speedText, stopwatchText } from '@/utils/display';

interface RecordingFiguresProps {
  recording: ActiveRecording;
}

export function RecordingFigures({ recording }: RecordingFiguresProps) {
  const units = useUnits();
  const altitudeM = usePositionStore(({ fix }) => fix?.ele);
  const { elapsedS, speedMps, signalLostAtMs } = useRecordingClock(recording);
  const { distanceM, ascentM, movingTimeS, elapsedMs } = recording;
  return (
    <View style={styles.rows}>
      <FigureRow
        size="figureLarge"
        figures={[
          { label: 'Distance', value: distanceText(distanceM, units) },
          { label: 'Elapsed time', value: stopwatchText(elapsedS) },
        ]}
      />
      <FigureRow
        figures={[
          { label: 'Ascent', value: heightText(ascentM, units) },
          {
            label: 'Altitude',
            value: heightText(signalLostAtMs === null ? altitudeM : null, units),
          },
          { label: 'Moving time', value: stopwatchText(movingTimeS) },
        ]}
      />
      <FigureRow
        figures={[
          { label: 'Speed', value: speedText(speedMps, units) },
          {
            label: 'Average speed',
            value: speedText(elapsedMs >= 1000 ? (distanceM * 1000) / elapsedMs : null, units),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.s } });
