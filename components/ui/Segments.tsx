import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressed, radius, sizes, space, text, textGrowth } from '@/style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SegmentsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. Each option has the radio role. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? colors.blueInk : colors.textMuted;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={(state) => [
              styles.option,
              isChosen && styles.chosen,
              (state.pressed || option.isDisabled) && pressed,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={ink} />}
            <Text
              style={[styles.label, { color: ink }]}
              maxFontSizeMultiplier={options.length > 3 ? textGrowth.largeFrom : textGrowth.pinned}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.fillStrong,
  },
  option: {
    // Sized from its word, so that large text finds room where a short word leaves some.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.white, borderColor: colors.line },
  label: { ...text.note, fontWeight: '600', textAlign: 'center' },
});
