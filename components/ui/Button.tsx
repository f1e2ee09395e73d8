import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { ReactNode } from 'react';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: colors.blueInk, ink: colors.white },
  secondary: { fill: colors.fillStrong, ink: colors.blueInk },
  danger: { fill: colors.redInk, ink: colors.white },
  dangerQuiet: { fill: colors.redTint, ink: colors.redInk },
  plainOnDark: { fill: 'transparent', ink: colors.white },
  plain: { fill: 'transparent', ink: colors.blueInk },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy, style } = props;
  const { fill, ink } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={(state) => [
        styles.button,
        { backgroundColor: fill },
        state.pressed && pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text style={[styles.label, { color: ink }]}>{label}</Text>
    </Pressable>
  );
}

/** Buttons side by side that share the width, and wrap when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

/** Give this to each button of a `ButtonRow`. */
export const grow: ViewStyle = { flexGrow: 1 };

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  disabled: { opacity: 0.4 },
  label: { ...text.label, flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
