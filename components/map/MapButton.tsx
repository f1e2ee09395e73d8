import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { tapFeedback } from '@/platform/tapFeedback';
import { tooltipRef } from '@/platform/tooltip';
import { colors, pressed, shadow, sizes } from '@/style/theme';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Fills the button, and turns its icon white. */
  fill?: string;
  iconColor?: string;
  iconRotationDeg?: number;
}

export function MapButton({
  icon,
  label,
  onPress,
  fill,
  iconColor,
  iconRotationDeg = 0,
}: MapButtonProps) {
  return (
    <Pressable
      ref={tooltipRef(label)}
      role="button"
      aria-label={label}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={(state) => [
        styles.button,
        { backgroundColor: fill ?? colors.white },
        state.pressed && pressed,
      ]}
    >
      <View style={{ transform: [{ rotate: `${iconRotationDeg}deg` }] }}>
        <Icon name={icon} color={fill ? colors.white : iconColor} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadow,
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: sizes.mapButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
