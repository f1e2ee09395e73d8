import { type ReactNode, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Pinned, Text } from '@/components/ui/Text';
import { useBackAction } from '@/hooks/useBackAction';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useIsWide } from '@/hooks/useIsWide';
import { useModalFocus } from '@/hooks/useModalFocus';
import { useOverflow } from '@/hooks/useOverflow';
import { useIsLargeText, usePinnedScale } from '@/hooks/useTextSize';
import { card, colors, radius, shadow, shadowAbove, sizes, space, text } from '@/style/theme';
import { DrawerSpace } from './DrawerSpace';

const SWIPE_PX = 40;
/** The title's longest word must fit, or what stands beside it moves to a line of its own. */
const TITLE_MIN_PX = 104;

interface DrawerProps {
  title?: string;
  subtitle?: string;
  /** Shown in the peek; scrolls where it is taller than the room. */
  children?: ReactNode;
  /** Shown once the drawer is pulled up, and always in the desktop's panel. */
  more?: ReactNode;
  /** Stays in view under the scrolling part: the main buttons. */
  footer?: ReactNode;
  headerRight?: ReactNode;
  /** Adds a close button, and lets a swipe down, Back and Escape close the drawer. */
  onClose?: () => void;
  /** Lies over the whole app on a scrim, and needs no map beneath it. */
  isModal?: boolean;
  startsExpanded?: boolean;
}

/** The one drawer: a bottom sheet on phones, a card on the left of a wide window. */
export function Drawer(props: DrawerProps) {
  const { title, subtitle, children, more, footer, headerRight, onClose, isModal } = props;
  const isWide = useIsWide();
  const pinnedScale = usePinnedScale();
  const isLargeText = useIsLargeText();
  const isKeyboardOpen = useIsKeyboardOpen();
  const insets = useSafeAreaInsets();
  const screenBottomInset = useBottomInset();
  const [isExpanded, setIsExpanded] = useState(props.startsExpanded ?? false);
  const { overflows, scrollerProps } = useOverflow();
  const reportHeight = useContext(DrawerSpace);
  const id = useId();
  useEffect(() => () => reportHeight(id, null), [id, reportHeight]);
  useBackAction(onClose);
  const focusRef = useModalFocus();
  // KeyboardAvoidingView knows nothing of a keyboard that was open before it.
  useLayoutEffect(() => {
    if (isModal) Keyboard.dismiss();
  }, [isModal]);

  const slidePx = useSharedValue(isWide ? 0 : SWIPE_PX);
  useEffect(() => slidePx.set(withTiming(0, { duration: 180 })), [slidePx]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: slidePx.get() }] }));
  const pull = Gesture.Pan()
    .enabled(!isWide)
    .runOnJS(true)
    .activeOffsetY([-8, 8])
    .onUpdate(({ translationY }) => slidePx.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY < -SWIPE_PX) setIsExpanded(true);
      else if (translationY > SWIPE_PX && isExpanded) setIsExpanded(false);
      else if (translationY > 2 * SWIPE_PX) onClose?.();
    })
    .onFinalize(() => slidePx.set(withTiming(0)));

  const isTall = isExpanded || isModal || isKeyboardOpen;
  const canExpand = !isWide && (Boolean(more) || (!isModal && (overflows || isExpanded)));
  const hasHeaderButtons = Boolean(canExpand || onClose || headerRight);
  const bottomInset = isKeyboardOpen ? 0 : isModal ? insets.bottom : screenBottomInset;
  const titleLines = isWide || (isExpanded && !headerRight) ? 5 : 2;
  const peek = isLargeText ? ('64%' as const) : ('56%' as const);
  const shape = isWide
    ? isModal
      ? styles.dialog
      : [styles.panel, { marginTop: space.m + insets.top }]
    : [styles.sheet, { maxHeight: isTall ? ('88%' as const) : peek }];

  const drawer = (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, isModal && styles.scrim]}>
      {isModal && (
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      )}
      <View style={[styles.room, isWide && (isModal ? styles.centred : styles.fromTop)]}>
        <Animated.View
          ref={isModal ? focusRef : undefined}
          role={isModal ? 'dialog' : 'region'}
          aria-modal={isModal}
          aria-label={title}
          style={[styles.drawer, shape, { paddingBottom: bottomInset }, slide]}
          onLayout={({ nativeEvent }) => !isModal && reportHeight(id, nativeEvent.layout.height)}
        >
          <GestureDetector gesture={pull}>
            <View collapsable={false}>
              {!isWide && (
                <View style={styles.grip}>
                  <View style={styles.handle} />
                </View>
              )}
              {(title !== undefined || onClose || canExpand) && (
                <View style={[styles.header, !hasHeaderButtons && styles.bareHeader]}>
                  <Pinned>
                    <View style={styles.heading}>
                      <View style={[styles.titles, { minWidth: TITLE_MIN_PX * pinnedScale }]}>
                        {title !== undefined && (
                          <Text role="heading" style={text.title} numberOfLines={titleLines}>
                            {title}
                          </Text>
                        )}
                        {subtitle ? <Text style={text.note}>{subtitle}</Text> : null}
                      </View>
                      {headerRight}
                    </View>
                    {canExpand ? (
                      <IconButton
                        icon={isExpanded ? 'expand-more' : 'expand-less'}
                        label={isExpanded ? 'Show less' : 'Show more'}
                        color={colors.textMuted}
                        onPress={() => setIsExpanded(!isExpanded)}
                      />
                    ) : null}
                    {onClose && (
                      <IconButton
                        icon="close"
                        label="Close"
                        color={colors.textMuted}
                        onPress={onClose}
                      />
                    )}
                  </Pinned>
                </View>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            {...scrollerProps}
            style={[styles.scroller, overflows && styles.cutOff]}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {(isExpanded || isWide) && more}
          </ScrollView>
          {footer ? (
            <View style={styles.footer}>
              <Pinned>{footer}</Pinned>
            </View>
          ) : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
  return isModal ? <Portal>{drawer}</Portal> : drawer;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  fromTop: { justifyContent: 'flex-start' },
  drawer: { backgroundColor: colors.white },
  sheet: {
    ...shadowAbove,
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
  },
  panel: {
    ...card,
    flexShrink: 1,
    width: sizes.panelWidth - space.m,
    margin: space.m,
    paddingTop: space.m,
  },
  dialog: {
    ...shadow,
    width: 440,
    maxHeight: '90%',
    paddingTop: space.s,
    borderRadius: radius.drawer,
  },
  grip: { alignItems: 'center', paddingTop: space.s, paddingBottom: space.xs },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.line },
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  bareHeader: { paddingRight: space.l },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  titles: { flex: 1 },
  scroller: { flexGrow: 0, flexShrink: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  cutOff: { borderColor: colors.line },
  content: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
    gap: space.m,
  },
  footer: {
    paddingHorizontal: space.l,
    paddingBottom: space.m,
    paddingTop: space.xs,
    gap: space.s,
  },
});
