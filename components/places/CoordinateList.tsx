import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { decimalText, degreesMinutesText, dmsText, utmText } from '@/core/coordinates/positionText';
import { copyCoordinates } from '@/services/places/PlaceSharingService';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';
import type { LatLon } from '@/types/geo';

const FORMATS = [
  { short: 'Decimal', name: 'decimal degrees', write: decimalText },
  { short: 'DMS', name: 'degrees, minutes and seconds', write: dmsText },
  { short: 'DDM', name: 'degrees and minutes', write: degreesMinutesText },
  { short: 'UTM', name: 'UTM', write: utmText },
];

/** A position in four spellings, each copied with a tap. */
export function CoordinateList({ position }: { position: LatLon }) {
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
              <Text style={styles.format}>{short}</Text>
              <Text style={styles.value}>{value}</Text>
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
  format: { ...text.caption, minWidth: 48 },
  value: {
    ...text.note,
    flex: 1,
    color: colors.text,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
});
