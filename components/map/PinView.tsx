import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, MARKER_GLYPHS } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { inkOn } from '@/style/inkOn';
import { colors, sizes, text } from '@/style/theme';
import type { PinLook } from '@/types/map';

const USER_PX = 64;

/** A marker stands on its tip; everything else is centred on its position. */
export const standsOnTip = (look: PinLook) => look.kind === 'marker';

/** Google draws a pin as a snapshot of its view, so each has a fixed size and no shadow. */
export function PinView({ look }: { look: PinLook }) {
  switch (look.kind) {
    case 'marker':
      return (
        <View style={styles.marker}>
          <Svg width={44} height={46} viewBox="0 0 44 46">
            <Path
              d="M22 44.5 11.2 31.6a16 16 0 1 1 21.6 0z"
              fill={look.color}
              stroke={look.isSelected ? colors.text : colors.white}
              strokeWidth={look.isSelected ? 3 : 2}
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.markerIcon}>
            <Icon name={MARKER_GLYPHS[look.icon]} size={20} color={inkOn(look.color)} />
          </View>
        </View>
      );
    case 'cluster':
      return (
        <View style={styles.cluster}>
          <Text allowFontScaling={false} style={styles.count}>
            {look.count < 1000 ? look.count : `${Math.floor(look.count / 1000)}k`}
          </Text>
        </View>
      );
    case 'handle':
      return look.isSelected ? (
        <Disc radiusPx={11} fill={look.color} ring={colors.white} boxPx={sizes.touch} />
      ) : (
        <Disc radiusPx={8} fill={colors.white} ring={look.color} boxPx={sizes.touch} />
      );
    case 'midpoint':
      return <Disc radiusPx={5} fill={look.color} ring={colors.white} boxPx={32} />;
    case 'dot':
      return <Disc radiusPx={7} fill={look.color} ring={colors.white} boxPx={24} />;
    case 'user': {
      const fill = look.isStale ? colors.grey : colors.blue;
      return (
        <Svg width={USER_PX} height={USER_PX} viewBox="0 0 64 64">
          {look.shape === 'beam' && (
            <Path d="M32 32 16 5a32 32 0 0 1 32 0z" fill={fill} opacity={0.35} />
          )}
          {look.shape === 'arrow' ? (
            <Path
              d="M32 14 46 47 32 39 18 47z"
              fill={fill}
              stroke={colors.white}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          ) : (
            <Circle cx={32} cy={32} r={9} fill={fill} stroke={colors.white} strokeWidth={3} />
          )}
        </Svg>
      );
    }
  }
}

interface DiscProps {
  radiusPx: number;
  fill: string;
  ring: string;
  boxPx: number;
}

function Disc({ radiusPx, fill, ring, boxPx }: DiscProps) {
  return (
    <Svg width={boxPx} height={boxPx}>
      <Circle
        cx={boxPx / 2}
        cy={boxPx / 2}
        r={radiusPx}
        fill={fill}
        stroke={ring}
        strokeWidth={3}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  marker: { width: 44, height: 46 },
  markerIcon: { position: 'absolute', top: 10, left: 12 },
  cluster: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.blueInk,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { ...text.note, fontWeight: '700', color: colors.white },
});
