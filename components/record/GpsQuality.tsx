import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_ACCURACY_M } from '@/config/limits';
import { useGpsNowMs } from '@/hooks/usePosition';
import { FIX_FRESH_FOR_MS } from '@/hooks/useRecordingClock';
import { useUnits } from '@/hooks/useUnits';
import { usePositionStore } from '@/stores/positionStore';
import { colors, radius, space, text } from '@/style/theme';
import { distanceText } from '@/utils/display';

const GOOD_ACCURACY_M = 10;

const LOOKS = {
  good: { label: 'Good GPS', icon: 'gps-fixed', fill: colors.greenTint, ink: colors.greenInk },
  fair: { label: 'Fair GPS', icon: 'gps-fixed', fill: colors.orangeTint, ink: colors.orangeInk },
  weak: { label: 'Weak GPS', icon: 'gps-not-fixed', fill: colors.redTint, ink: colors.redInk },
  none: {
    label: 'Waiting for GPS',
    icon: 'gps-not-fixed',
    fill: colors.fillStrong,
    ink: colors.textMuted,
  },
} as const;

function lookOf(accuracyM: number | undefined) {
  if (accuracyM === undefined) return LOOKS.none;
  if (accuracyM > MAX_ACCURACY_M) return LOOKS.weak;
  return accuracyM > GOOD_ACCURACY_M ? LOOKS.fair : LOOKS.good;
}

export function GpsQuality() {
  const units = useUnits();
  const nowMs = useGpsNowMs();
  const fix = usePositionStore((position) => position.fix);
  const accuracyM = fix && nowMs - fix.t < FIX_FRESH_FOR_MS ? fix.acc : undefined;
  const { label, icon, fill, ink } = lookOf(accuracyM);
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={16} color={ink} />
      <Text style={[styles.label, { color: ink }]}>
        {accuracyM === undefined ? label : `${label} ±${distanceText(accuracyM, units)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { ...text.note, fontWeight: '600' },
});
