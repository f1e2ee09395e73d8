import { Platform, StyleSheet, Text, View } from 'react-native';
import { colors, space, text } from '@/style/theme';

export interface Figure {
  label: string;
  /** A unit after the last space, as in "12.40 km", is set smaller than the number. */
  value: string;
  note?: string;
}

interface FigureRowProps {
  figures: Figure[];
  size?: 'figure' | 'figureLarge' | 'figureHuge';
}

/** Figures side by side. Each is one element, labelled "Distance: 12.40 km". */
export function FigureRow({ figures, size = 'figure' }: FigureRowProps) {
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
            <Text
              style={text[size]}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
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
  row: { flexDirection: 'row', alignItems: 'flex-start' },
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
