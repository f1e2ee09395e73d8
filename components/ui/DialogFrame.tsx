import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackAction } from '@/hooks/useBackAction';
import { card, colors, space, text } from '@/style/theme';
import { ButtonRow } from './Button';

interface DialogFrameProps {
  title: string;
  children?: ReactNode;
  buttons?: ReactNode;
  onDismiss?: () => void;
}

/** A dialog that is open for as long as it is mounted. For a plain question, call `ask`. */
export function DialogFrame({ title, children, buttons, onDismiss }: DialogFrameProps) {
  useBackAction(onDismiss);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <Text role="heading" aria-level={2} style={text.title}>
            {title}
          </Text>
          {children ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : null}
          {buttons && <ButtonRow>{buttons}</ButtonRow>}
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
  content: { gap: space.m },
});
