import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** An icon over its label, for a row of actions too long for full buttons. */
export function ActionTile({
  icon,
  label,
  onPress,
  color = colors.blueInk,
  isBusy,
  isDisabled,
}: ActionTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={(state) => [styles.tile, (state.pressed || isDisabled) && pressed]}
    >
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
      <Text style={[styles.label, { color }]} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.button,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.input,
  },
  icon: { height: sizes.icon, justifyContent: 'center' },
  label: { ...text.caption, fontWeight: '600' },
});
