import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { Pinned, Text } from '@/components/ui/Text';
import { searchItems, sortItems } from '@/core/library/arrange';
import { useSummaries } from '@/hooks/useLibrary';
import { useUnits } from '@/hooks/useUnits';
import { openScreen } from '@/services/navigation';
import { useLibraryViewStore } from '@/stores/libraryViewStore';
import { colors, space, text } from '@/style/theme';
import type { RecordKind } from '@/types/records';
import { countText, numberText } from '@/utils/display';
import { LibraryFilters } from './LibraryFilters';
import { LibraryRow } from './LibraryRow';

const EMPTY_MESSAGE = 'Nothing saved yet — draw a route or drop a marker.';

const FIRST_STEPS: Record<RecordKind, { icon: IconName; label: string; onPress: () => void }> = {
  route: { icon: 'route', label: 'Draw a route', onPress: () => openScreen('RouteEditor') },
  track: {
    icon: 'timeline',
    label: 'Record a track',
    onPress: () => openScreen('Tabs', { screen: 'Record' }),
  },
  marker: { icon: 'place', label: 'Drop a marker', onPress: () => openScreen('MarkerEditor') },
  polygon: {
    icon: 'pentagon',
    label: 'Draw a polygon',
    onPress: () => openScreen('PolygonEditor'),
  },
};

interface LibraryListProps {
  kind: RecordKind;
  /** Scrolls with the rows. */
  header?: ReactNode;
}

export function LibraryList({ kind, header }: LibraryListProps) {
  const { data, isLoading, error, reload } = useSummaries(kind);
  const units = useUnits();
  const order = useLibraryViewStore((view) => view.order);
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const sorted = useMemo(() => sortItems(data, order), [data, order]);
  const items = useMemo(() => searchItems(sorted, settledQuery), [sorted, settledQuery]);

  if (isLoading) {
    return (
      <View style={styles.inset}>
        <Skeleton rows={5} />
      </View>
    );
  }
  if (error) {
    return (
      <StateView
        icon="error-outline"
        title="Could not open your library"
        message={error}
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }

  const { icon, ...firstStep } = FIRST_STEPS[kind];
  const isEmpty = data.length === 0;
  const total = countText(data.length, kind);
  return (
    <>
      {!isEmpty && (
        <View style={[styles.inset, styles.filters]}>
          <Pinned>
            <LibraryFilters kind={kind} query={query} onQuery={setQuery} />
            <Text aria-live="polite" style={text.caption}>
              {items.length < data.length ? `${numberText(items.length)} of ${total}` : total}
            </Text>
          </Pinned>
        </View>
      )}
      <FlatList
        // A new order starts from the top.
        key={order}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LibraryRow item={item} units={units} />}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          isEmpty ? (
            <StateView icon={icon} message={EMPTY_MESSAGE} action={firstStep} />
          ) : (
            <StateView
              icon="search-off"
              message={`No ${kind} matches “${settledQuery.trim()}”. Try fewer letters.`}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.l },
  header: { paddingHorizontal: space.l, paddingVertical: space.s },
  filters: {
    gap: space.s,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});
