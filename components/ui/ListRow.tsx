import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextSize';
import { colors, pressed, space, text } from '@/style/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Lies outside the pressable part, so it may hold buttons of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, iconColor = colors.blue, leading, trailing, onPress } = props;
  const isLargeText = useIsLargeText();
  const main = [styles.main, isLargeText && styles.wide];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.words}>
        <Text style={text.label} numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? <Text style={text.note}>{subtitle}</Text> : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, isLargeText && styles.wrapping]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={props.accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
          onPress={() => onPress()}
          style={(state) => [main, state.pressed && pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  // With large text, a wide trailing button moves beneath the words.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wide: { minWidth: '50%' },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  words: { flex: 1, gap: 2 },
});
