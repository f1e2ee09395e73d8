import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, MARKER_GLYPHS } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MARKER_ICONS, type MarkerIcon } from '@/config/choices';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';
import { capitalized } from '@/utils/display';

interface MarkerIconPickerProps {
  value: MarkerIcon;
  onChange: (icon: MarkerIcon) => void;
}

export function MarkerIconPicker({ value, onChange }: MarkerIconPickerProps) {
  return (
    <View role="radiogroup" aria-label="Icon" style={styles.group}>
      {MARKER_ICONS.map((icon) => {
        const isChosen = icon === value;
        const ink = isChosen ? colors.blueInk : colors.textMuted;
        return (
          <Pressable
            key={icon}
            role="radio"
            aria-label={`${capitalized(icon)} icon`}
            aria-checked={isChosen}
            onPress={() => onChange(icon)}
            style={(state) => [styles.option, isChosen && styles.chosen, state.pressed && pressed]}
          >
            <Icon name={MARKER_GLYPHS[icon]} color={ink} />
            <Text style={[text.caption, { color: ink }]} maxFontSizeMultiplier={1.3}>
              {capitalized(icon)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    minHeight: sizes.button,
    paddingVertical: space.xs,
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.blueTint, borderColor: colors.blue },
});
