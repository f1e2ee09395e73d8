import { StyleSheet, Text, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, space, text } from '@/style/theme';

interface FieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function Field({ label, error, hint, ...input }: FieldProps) {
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
