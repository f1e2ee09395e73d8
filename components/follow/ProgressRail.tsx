import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors, shadow, space } from '@/style/theme';

const KNOB_PX = 28;
const TRACK_PX = 12;

interface ProgressRailProps {
  /** From 0 at the foot to 1 at the top. */
  fraction: number;
}

export function ProgressRail({ fraction }: ProgressRailProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress along the line"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.rail}
    >
      <View style={styles.track}>
        <View style={[styles.done, { height: `${fraction * 100}%` }]} />
        <View style={[styles.knob, { bottom: `${fraction * 100}%` }]}>
          <Icon name="navigation" size={18} color={colors.blue} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    flex: 1,
    maxHeight: 420,
    width: KNOB_PX,
    alignItems: 'center',
    paddingVertical: KNOB_PX / 2,
    marginBottom: space.s,
  },
  track: {
    ...shadow,
    flex: 1,
    width: TRACK_PX,
    justifyContent: 'flex-end',
    borderRadius: TRACK_PX / 2,
    backgroundColor: colors.white,
  },
  done: { borderRadius: TRACK_PX / 2, backgroundColor: colors.blue },
  knob: {
    ...shadow,
    position: 'absolute',
    left: (TRACK_PX - KNOB_PX) / 2,
    marginBottom: -KNOB_PX / 2,
    width: KNOB_PX,
    height: KNOB_PX,
    borderRadius: KNOB_PX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
});
