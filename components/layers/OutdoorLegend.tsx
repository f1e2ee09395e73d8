import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import {
  BUILT_STYLES,
  GROUND_STYLES,
  OUTDOOR_COLORS,
  PATTERNS,
  SYMBOL_SIZE,
  SYMBOL_STYLES,
  WATER_STYLES,
  WATERWAY_STYLES,
  WAY_STYLES,
  type AreaStyle,
  type LineStyle,
  type SymbolStyle,
} from '@/config/outdoorStyle';
import { useIsLargeText } from '@/hooks/useTextSize';
import { space, text } from '@/style/theme';

const SWATCH_WIDTH = 34;
const SWATCH_HEIGHT = 22;

interface Entry {
  title: string;
  picture: ReactNode;
}

function lineEntry({
  title,
  casing,
  strokes,
}: Pick<LineStyle, 'title' | 'casing' | 'strokes'>): Entry {
  const picture = [...(casing ? [casing] : []), ...strokes].map((stroke, index) => (
    <Path
      key={index}
      d={`M3 ${SWATCH_HEIGHT / 2}H${SWATCH_WIDTH - 3}`}
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeOpacity={stroke.opacity}
      strokeDasharray={stroke.dash}
      strokeLinecap={stroke.isRound ? 'round' : 'butt'}
    />
  ));
  return { title, picture };
}

function areaEntry({ title, color, outline, pattern }: AreaStyle): Entry {
  const texture = pattern && PATTERNS[pattern];
  const picture = (
    <>
      <Rect
        width={SWATCH_WIDTH}
        height={SWATCH_HEIGHT}
        fill={color}
        stroke={outline}
        strokeWidth={2}
      />
      {texture && (
        <Path
          d={texture.d}
          fill="none"
          stroke={texture.color}
          strokeWidth={texture.width}
          strokeLinecap="round"
        />
      )}
    </>
  );
  return { title, picture };
}

function symbolEntry({ title, shapes }: SymbolStyle): Entry {
  const picture = (
    <G
      transform={`translate(${(SWATCH_WIDTH - SYMBOL_SIZE) / 2} ${(SWATCH_HEIGHT - SYMBOL_SIZE) / 2})`}
    >
      {shapes.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} fillRule="evenodd" />
      ))}
    </G>
  );
  return { title, picture };
}

const ways = (...kinds: (keyof typeof WAY_STYLES)[]) =>
  kinds.map((kind) => lineEntry(WAY_STYLES[kind]));

const SECTIONS: Record<string, Entry[]> = {
  Paths: ways('easyPath', 'mountainPath', 'alpinePath', 'viaFerrata', 'path', 'track', 'footway'),
  Places: Object.values(SYMBOL_STYLES).map(symbolEntry),
  Terrain: [
    lineEntry({ title: 'Contour', strokes: [{ color: OUTDOOR_COLORS.contour, width: 1 }] }),
    ...ways('cliff'),
    ...Object.values(WATERWAY_STYLES).map(lineEntry),
    ...Object.values({ ...WATER_STYLES, ...GROUND_STYLES, ...BUILT_STYLES }).map(areaEntry),
  ],
  Winter: ways(
    'novicePiste',
    'easyPiste',
    'intermediatePiste',
    'advancedPiste',
    'otherPiste',
    'lift',
  ),
  Roads: ways(
    'motorway',
    'mainRoad',
    'secondaryRoad',
    'street',
    'serviceRoad',
    'tunnel',
    'railway',
    'border',
  ),
};

export function OutdoorLegend() {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.legend}>
      {Object.entries(SECTIONS).map(([heading, entries]) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" style={text.label}>
            {heading}
          </Text>
          <View style={styles.entries}>
            {entries.map(({ title, picture }) => (
              <View key={title} style={[styles.entry, { width }]}>
                <View aria-hidden style={styles.swatch}>
                  <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
                    {picture}
                  </Svg>
                </View>
                <Text style={styles.title}>{title}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
      <Text style={text.note}>
        Heights on this map are in metres. A path that is not graded may be of any difficulty.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.l },
  section: { gap: space.s },
  entries: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  swatch: { borderRadius: space.xs, overflow: 'hidden', backgroundColor: OUTDOOR_COLORS.paper },
  title: { ...text.caption, flex: 1, paddingRight: space.xs },
});
