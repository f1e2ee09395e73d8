import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, sizes, text } from '@/style/theme';

interface SteppedSliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The buttons beside the slider serve gloves, keyboards and screen readers. */
export function SteppedSlider(props: SteppedSliderProps) {
  const { label, valueText, value, min, max, step, onChange } = props;
  return (
    <View role="group" aria-label={label}>
      <View style={styles.words}>
        <Text style={text.note}>{label}</Text>
        <Text style={styles.value} aria-live="polite">
          {valueText}
        </Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={`Lower ${label.toLowerCase()}`}
          color={colors.blueInk}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <View aria-hidden style={styles.track}>
          <Slider
            style={styles.slider}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={colors.blue}
            maximumTrackTintColor={colors.line}
            thumbTintColor={colors.blue}
            onValueChange={onChange}
          />
        </View>
        <IconButton
          icon="add"
          label={`Raise ${label.toLowerCase()}`}
          color={colors.blueInk}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  value: { ...text.note, color: colors.text, fontWeight: '600' },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  slider: { height: sizes.touch },
});
