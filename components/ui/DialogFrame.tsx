import { type ReactNode, useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackAction } from '@/hooks/useBackAction';
import { useModalFocus } from '@/hooks/useModalFocus';
import { useOverflow } from '@/hooks/useOverflow';
import { card, colors, space, text } from '@/style/theme';
import { ButtonRow } from './Button';
import { Pinned, Text } from './Text';

interface DialogFrameProps {
  title: string;
  children?: ReactNode;
  buttons?: ReactNode;
  onDismiss?: () => void;
}

/** A dialog that is open for as long as it is mounted. For a plain question, call `ask`. */
export function DialogFrame({ title, children, buttons, onDismiss }: DialogFrameProps) {
  // Back must not close the screen beneath a dialog that cannot be dismissed.
  useBackAction(() => onDismiss?.());
  // KeyboardAvoidingView knows nothing of a keyboard that was open before it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  const focusRef = useModalFocus();
  const { overflows, scrollerProps } = useOverflow();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View ref={focusRef} role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView
            {...scrollerProps}
            style={[styles.scroller, overflows && styles.cutOff]}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" aria-level={2} style={text.title}>
              {title}
            </Text>

            {children}
          </ScrollView>
          {buttons && (
            <Pinned>
              <ButtonRow>{buttons}</ButtonRow>
            </Pinned>
          )}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    ...card,
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    padding: space.l,
    gap: space.l,
  },
  // On a phone, a child that may grow stretches its parent to the maximum height.
  scroller: { flexGrow: 0, borderBottomWidth: 1, borderColor: 'transparent' },
  cutOff: { borderColor: colors.line },
  content: { gap: space.m },
});
