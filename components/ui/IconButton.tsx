import { Pressable, StyleSheet } from 'react-native';
import { tooltipRef } from '@/platform/tooltip';
import { colors, pressed, sizes } from '@/style/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  fill?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  fill,
  isDisabled,
}: IconButtonProps) {
  return (
    <Pressable
      ref={tooltipRef(label)}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={(state) => [
        styles.button,
        { backgroundColor: fill },
        state.pressed && pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: sizes.button / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
