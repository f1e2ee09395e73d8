import { StyleSheet, View } from 'react-native';
import { usePinnedScale } from '@/hooks/useTextSize';
import { colors, radius, shadow, sizes, space, text } from '@/style/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TONES = {
  alarm: { fill: colors.redInk, ink: colors.white, icon: 'error-outline' },
  danger: { fill: colors.redTint, ink: colors.redInk, icon: 'error-outline' },
  warning: { fill: colors.orangeTint, ink: colors.orangeInk, icon: 'warning-amber' },
  info: { fill: colors.blueTint, ink: colors.blueInk, icon: 'info-outline' },
  success: { fill: colors.greenTint, ink: colors.greenInk, icon: 'check-circle-outline' },
} as const;

/** With less room than this for the words, the action moves beneath them. */
const MESSAGE_MIN_PX = 178;

interface StripProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  onDismiss?: () => void;
  /** Adds a shadow, for a strip that lies on the map. */
  isFloating?: boolean;
  /** Squares the corners, for a strip that spans the screen. */
  isFlush?: boolean;
}

/** A tinted line of warning or status, with at most one thing to do about it. */
export function Strip(props: StripProps) {
  const { tone, message, icon, action, onDismiss, isFloating, isFlush } = props;
  const { fill, ink, icon: toneIcon } = TONES[tone];
  const isUrgent = tone === 'alarm' || tone === 'danger';
  const flexBasis = MESSAGE_MIN_PX * usePinnedScale();
  return (
    <View
      style={[
        styles.strip,
        { backgroundColor: fill },
        isFloating && shadow,
        isFlush && styles.flush,
      ]}
    >
      <View style={styles.lines}>
        <View style={[styles.words, { flexBasis }]}>
          <Icon name={icon ?? toneIcon} size={20} color={ink} />
          <Text
            role={isUrgent ? 'alert' : undefined}
            aria-live={isUrgent ? 'assertive' : 'polite'}
            style={[styles.message, { color: ink }]}
          >
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant={tone === 'alarm' ? 'plainOnDark' : 'plain'}
            {...action}
            style={styles.action}
          />
        )}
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
  flush: { borderRadius: 0 },
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.s },
  message: {
    ...text.note,
    fontWeight: '600',
    flex: 1,
    paddingVertical: space.s,
    paddingRight: space.xs,
  },
  action: { paddingHorizontal: space.s, minHeight: sizes.touch, maxWidth: '100%' },
});
