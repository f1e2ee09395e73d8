import { Pressable, StyleSheet, View } from 'react-native';
import { PRESET_COLORS } from '@/config/choices';
import { inkOn } from '@/style/inkOn';
import { pressed, sizes } from '@/style/theme';
import { capitalized } from '@/utils/display';
import { Icon } from './Icon';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {Object.entries(PRESET_COLORS).map(([name, color]) => {
        const isChosen = color === value.toUpperCase();
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={capitalized(name)}
            aria-checked={isChosen}
            hitSlop={2}
            onPress={() => onChange(color)}
            style={(state) => [styles.option, state.pressed && pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {isChosen && <Icon name="check" size={20} color={inkOn(color)} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  option: { flex: 1, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
