import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { POSITION_TEXT_MAX_CHARS } from '@/core/coordinates/readPosition';
import { closeScreen } from '@/services/navigation';
import { colors, radius, sizes, space, text, textGrowth } from '@/style/theme';

interface SearchFieldProps {
  value: string;
  isBusy: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function SearchField({ value, isBusy, onChange, onSubmit }: SearchFieldProps) {
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label="Back" onPress={closeScreen} />
      <View style={styles.field}>
        <TextInput
          aria-label="Search places or coordinates"
          placeholder="Search places or coordinates"
          placeholderTextColor={colors.textMuted}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          maxLength={POSITION_TEXT_MAX_CHARS}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && closeScreen()}
          maxFontSizeMultiplier={textGrowth.pinned}
          style={styles.input}
        />
        <View style={styles.trailing}>
          {isBusy && <ActivityIndicator color={colors.textMuted} aria-label="Searching" />}
          {value !== '' && (
            <IconButton
              icon="close"
              label="Clear search"
              color={colors.textMuted}
              onPress={() => onChange('')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.m,
    paddingLeft: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  field: { flex: 1, justifyContent: 'center' },
  input: {
    ...text.body,
    minHeight: sizes.button,
    paddingLeft: space.m,
    paddingRight: sizes.touch + space.xl,
    borderRadius: radius.input,
    backgroundColor: colors.fillStrong,
  },
  trailing: { position: 'absolute', right: 0, flexDirection: 'row', alignItems: 'center' },
});
