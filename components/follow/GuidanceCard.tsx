import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, MARKER_GLYPHS } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Units } from '@/config/choices';
import type { Guidance } from '@/core/follow/guidance';
import type { Landmark } from '@/core/follow/landmarks';
import { useUnits } from '@/hooks/useUnits';
import { card, colors, sizes, space, text } from '@/style/theme';
import type { Marker } from '@/types/records';
import { compassText, distanceText } from '@/utils/display';

interface GuidanceCardProps {
  guidance: Guidance;
  nextMarker?: Landmark<Marker>;
  /** The arrow back to the line points as the map is turned. */
  mapHeadingDeg: number;
}

const AWAY_TITLES: Partial<Record<Guidance['status'], string>> = {
  off: 'Off track',
  approaching: 'Head to the line',
  inGap: 'Head to the next part',
};

function wordsOf(
  { guidance, nextMarker }: GuidanceCardProps,
  units: Units,
): { icon: IconName; title: string; detail: string } {
  const { status, wayToLine, alongM } = guidance;
  if (wayToLine) {
    const { distanceM, bearingDeg } = wayToLine;
    const detail = `The line is ${distanceText(distanceM, units)} to the ${compassText(bearingDeg)}`;
    return { icon: 'north', title: AWAY_TITLES[status]!, detail };
  }
  if (status === 'waiting' || status === 'approaching') {
    return { icon: 'gps-not-fixed', title: 'Waiting for GPS', detail: 'Open sky helps' };
  }
  if (status === 'off')
    return { icon: 'gps-not-fixed', title: 'Off track', detail: 'Waiting for a better fix' };
  if (nextMarker) {
    const { place } = nextMarker;
    const detail = `Next marker, in ${distanceText(nextMarker.alongM - alongM, units)}`;
    return { icon: MARKER_GLYPHS[place.icon], title: place.name, detail };
  }
  return {
    icon: 'check',
    title: 'On track',
    detail: `${distanceText(alongM, units)} along the line`,
  };
}

/** What to head for next. Off the line it is the red banner. */
export function GuidanceCard(props: GuidanceCardProps) {
  const { status, wayToLine } = props.guidance;
  const { icon, title, detail } = wordsOf(props, useUnits());
  const isOff = status === 'off';
  const turnDeg = wayToLine ? wayToLine.bearingDeg - props.mapHeadingDeg : 0;
  return (
    <View style={[styles.card, isOff && styles.alarm]}>
      <View
        style={[
          styles.badge,
          isOff && styles.alarmBadge,
          { transform: [{ rotate: `${turnDeg}deg` }] },
        ]}
      >
        <Icon name={icon} color={isOff ? colors.white : colors.blueInk} />
      </View>
      <View style={styles.words}>
        <Text
          role={isOff ? 'alert' : undefined}
          aria-live={isOff ? 'assertive' : 'polite'}
          numberOfLines={2}
          style={[text.title, isOff && styles.alarmInk]}
        >
          {title}
        </Text>
        <Text style={[text.body, isOff ? styles.alarmInk : styles.detail]}>{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  alarm: { backgroundColor: colors.redTint },
  badge: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.blueTint,
  },
  alarmBadge: { backgroundColor: colors.redInk },
  words: { flex: 1 },
  detail: { color: colors.textMuted },
  alarmInk: { color: colors.redInk },
});
