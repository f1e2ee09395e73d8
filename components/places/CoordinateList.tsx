import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { decimalText, degreesMinutesText, dmsText, utmText } from '@/core/coordinates/positionText';
import { useIsLargeText } from '@/hooks/useTextSize';
import { copyCoordinates } from '@/services/places/PlaceSharingService';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';
import type { LatLon } from '@/types/geo';

const FORMATS = [
  { short: 'Decimal', name: 'decimal degrees', write: decimalText },
  { short: 'DMS', name: 'degrees, minutes and seconds', write: dmsText },
  { short: 'DDM', name: 'degrees and minutes', write: degreesMinutesText },
  { short: 'UTM', name: 'UTM', write: utmText },
];

/** A line must not end between a hemisphere and its degrees, as in "N 44°29.5' W". */
const unbroken = (value: string) => value.replace(/(^| )([NSEW]) /g, '$1$2\u00a0');

/** A position in four spellings, each copied with a tap. */
export function CoordinateList({ position }: { position: LatLon }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {FORMATS.map(({ short, name, write }, index) => {
        const value = write(position);
        return (
          value && (
            <Pressable
              key={short}
              role="button"
              aria-label={`Copy ${name}: ${value}`}
              onPress={() => copyCoordinates(value)}
              style={(state) => [styles.row, index > 0 && styles.divided, state.pressed && pressed]}
            >
              <View style={[styles.words, !isLargeText && styles.oneLine]}>
                <Text style={styles.format}>{short}</Text>
                <Text style={styles.value}>{unbroken(value)}</Text>
              </View>
              <Icon name="content-copy" size={18} color={colors.blue} />
            </Pressable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.card, backgroundColor: colors.fill, paddingHorizontal: space.m },
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.s },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  words: { flex: 1, paddingVertical: space.xs },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  format: { ...text.caption, minWidth: 48 },
  value: {
    ...text.note,
    flexShrink: 1,
    color: colors.text,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
