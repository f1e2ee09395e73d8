import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, space, text } from '@/style/theme';
import { Text } from './Text';

interface FieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function Field({ label, error, hint, value, onChangeText, ...input }: FieldProps) {
  // Through a Portal the new value comes a render late, and meanwhile a phone would put the old
  // text back and move the cursor. So what was typed shows until the value changes.
  const [shown, setShown] = useState({ value, text: value });
  if (shown.value !== value) setShown({ value, text: value });
  return (
    <View style={styles.field}>
      <Text style={text.note} aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        accessibilityLabel={label}
        error={Boolean(error)}
        {...input}
        value={shown.text}
        onChangeText={(typed) => {
          setShown({ value, text: typed });
          onChangeText?.(typed);
        }}
        style={[styles.input, input.style]}
      />
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text style={text.caption}>{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { minHeight: 48, justifyContent: 'center' },
  error: { ...text.note, color: colors.redInk },
});
