import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useLibraryViewStore } from '@/stores/libraryViewStore';
import { colors, radius, sizes, space, text, textGrowth } from '@/style/theme';
import type { RecordKind } from '@/types/records';
import { capitalized } from '@/utils/display';

interface LibraryFiltersProps {
  kind: RecordKind;
  query: string;
  onQuery: (query: string) => void;
}

export function LibraryFilters({ kind, query, onQuery }: LibraryFiltersProps) {
  const order = useLibraryViewStore((view) => view.order);
  const otherOrder = order === 'date' ? 'name' : 'date';
  return (
    <View style={styles.row}>
      <View style={styles.search}>
        <Icon name="search" size={20} color={colors.textMuted} />
        <TextInput
          aria-label={`Search ${kind}s`}
          placeholder={`Search ${kind}s`}
          placeholderTextColor={colors.textMuted}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onQuery}
          maxFontSizeMultiplier={textGrowth.pinned}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            color={colors.textMuted}
            onPress={() => onQuery('')}
          />
        )}
      </View>
      <Button
        variant="secondary"
        icon="swap-vert"
        label={capitalized(order)}
        accessibilityLabel={`Sorted by ${order}. Sort by ${otherOrder}`}
        onPress={() => useLibraryViewStore.setState({ order: otherOrder })}
        style={styles.order}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    gap: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  input: {
    ...text.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: space.xs,
  },
  order: { minWidth: 100, paddingHorizontal: space.m },
});
