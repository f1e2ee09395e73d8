import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, radius, shadow, sizes, space, text } from '@/style/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const TONES = {
  danger: { fill: colors.redTint, ink: colors.redInk, icon: 'error-outline' },
  warning: { fill: colors.orangeTint, ink: colors.orangeInk, icon: 'warning-amber' },
  info: { fill: colors.blueTint, ink: colors.blueInk, icon: 'info-outline' },
  success: { fill: colors.greenTint, ink: colors.greenInk, icon: 'check-circle-outline' },
} as const;

/** With less room than this for the words, the action moves beneath them. */
const MESSAGE_MIN_PX = 150;

interface StripProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Adds a shadow, for a strip that lies on the map. */
  isFloating?: boolean;
}

/** A tinted line of warning or status, with at most one thing to do about it. */
export function Strip({ tone, message, icon, action, onDismiss, isFloating }: StripProps) {
  const { fill, ink, icon: toneIcon } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const minWidth = action ? MESSAGE_MIN_PX * Math.min(fontScale, 1.2) : 0;
  return (
    <View style={[styles.strip, { backgroundColor: fill }, isFloating && shadow]}>
      <Icon name={icon ?? toneIcon} size={20} color={ink} />
      <View style={styles.words}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live={tone === 'danger' ? 'assertive' : 'polite'}
          style={[styles.message, { color: ink, minWidth }]}
        >
          {message}
        </Text>
        {action && <Button variant="plain" {...action} style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" color={ink} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.input,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: { ...text.note, fontWeight: '600', flex: 1, paddingVertical: space.s },
  action: { paddingHorizontal: space.s, minHeight: sizes.touch, maxWidth: '100%' },
});
