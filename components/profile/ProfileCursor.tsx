import { StyleSheet, View } from 'react-native';
import type { Spot } from '@/core/profile/spotAlong';
import { colors } from '@/style/theme';
import type { Plot } from './plot';

const DOT_PX = 12;

interface ProfileCursorProps {
  spot: Spot;
  plot: Plot;
  color: string;
}

/** Plain views over the chart, so that moving them does not draw it again. */
export function ProfileCursor({ spot, plot, color }: ProfileCursorProps) {
  const x = plot.xOf(spot.distanceM);
  const { top, bottom } = plot.padding;
  return (
    <>
      <View style={[styles.rule, { left: x - 1, top, bottom, backgroundColor: color }]} />
      {spot.ele != null && (
        <View
          style={[
            styles.dot,
            { left: x - DOT_PX / 2, top: plot.yOf(spot.ele) - DOT_PX / 2, backgroundColor: color },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', width: 2 },
  dot: {
    position: 'absolute',
    width: DOT_PX,
    height: DOT_PX,
    borderRadius: DOT_PX / 2,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
