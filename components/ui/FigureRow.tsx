import { Platform, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextSize';
import { colors, space, text } from '@/style/theme';
import { Pinned, Text } from './Text';

export interface Figure {
  label: string;
  /** A unit after the last space, as in "12.40 km", is set smaller than the number. */
  value: string;
  note?: string;
}

interface FigureRowProps {
  figures: Figure[];
  size?: 'figure' | 'figureLarge';
}

/** Figures side by side. Each is one element, labelled "Distance: 12.40 km". */
export function FigureRow({ figures, size }: FigureRowProps) {
  const takesTwoLines = useIsLargeText() && figures.length > 3;
  const lines = takesTwoLines ? [figures.slice(0, 2), figures.slice(2)] : [figures];
  return (
    <View style={styles.lines}>
      <Pinned>
        {lines.map((line, index) => (
          <FigureLine key={index} figures={line} size={size} />
        ))}
      </Pinned>
    </View>
  );
}

function FigureLine({ figures, size = 'figure' }: FigureRowProps) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, note }, index) => {
        const [, amount = value, unit] = /^(.*\d)( [^\d\s]\S*)$/.exec(value) ?? [];
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}${note ? `, ${note}` : ''}`}
            style={[styles.figure, index > 0 && styles.divided]}
          >
            <Text style={text[size]} numberOfLines={1} adjustsFontSizeToFit>
              {amount}
              {unit && <Text style={styles.unit}>{unit}</Text>}
            </Text>
            <Text style={styles.label}>{label}</Text>
            {note && <Text style={styles.label}>{note}</Text>}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.s },
  row: { flexDirection: 'row' },
  figure: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs / 2,
    // Browsers cannot shrink text to fit, so there a long figure takes room from the others.
    minWidth: Platform.select({ web: 'auto' as const }),
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
  unit: { fontSize: text.note.fontSize, fontWeight: '600' },
  label: { ...text.caption, textAlign: 'center' },
});
