import { useDeferredValue, useMemo, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LibraryRow } from '@/components/library/LibraryRow';
import { FoundPlaceRow, showFoundPlace } from '@/components/search/FoundPlaceRow';
import { ResultGroup } from '@/components/search/ResultGroup';
import { SearchField } from '@/components/search/SearchField';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { decimalText } from '@/core/coordinates/positionText';
import { readPosition } from '@/core/coordinates/readPosition';
import { useLibraryMatches } from '@/hooks/useLibraryMatches';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useUnits } from '@/hooks/useUnits';
import { showPlace } from '@/services/places/PlaceService';
import { startingCamera } from '@/services/places/StartingCamera';
import { useConnectionStore } from '@/stores/connectionStore';
import { colors, sizes, space, text } from '@/style/theme';

/** Few enough that places stay in view beneath them, unless there are none. */
const SAVED_BESIDE_PLACES = 4;
const SAVED_ALONE = 50;

export function SearchScreen() {
  const insets = useSafeAreaInsets();
  const units = useUnits();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const [near] = useState(() => startingCamera().center);
  const [query, setQuery] = useState('');
  const reading = useMemo(() => readPosition(query), [query]);
  const position = reading?.place;
  const { places, error, isLoading, retry } = usePlaceSearch(
    isOnline && !position ? query : '',
    near,
  );
  const saved = useLibraryMatches(useDeferredValue(query));
  const isBlank = query.trim() === '';
  const isEmpty = !position && places.length === 0 && saved.length === 0;

  function showBest() {
    if (position) showPlace(position);
    else if (!isLoading && saved.length === 0 && places[0]) showFoundPlace(places[0]);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.column}>
        <SearchField value={query} isBusy={isLoading} onChange={setQuery} onSubmit={showBest} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          {(!isOnline || error || reading?.problem) && (
            <View style={styles.notices}>
              {!isOnline && (
                <Strip tone="info" icon="cloud-off" message="Search needs a connection" />
              )}
              {error && (
                <Strip tone="danger" message={error} action={{ label: 'Retry', onPress: retry }} />
              )}
              {reading?.problem && <Strip tone="warning" message={reading.problem} />}
            </View>
          )}
          <ResultGroup title="Position">
            {position && (
              <ListRow
                icon="pin-drop"
                title={position.name ?? 'Go to this position'}
                subtitle={decimalText(position)}
                onPress={showBest}
              />
            )}
          </ResultGroup>
          <ResultGroup title="Your library" isBare>
            {saved.slice(0, places.length > 0 ? SAVED_BESIDE_PLACES : SAVED_ALONE).map((item) => (
              <LibraryRow key={item.id} item={item} units={units} />
            ))}
          </ResultGroup>
          <ResultGroup title="Places">
            {places.map((place) => (
              <FoundPlaceRow
                key={`${place.kind} ${place.name} ${place.lat} ${place.lon}`}
                place={place}
                near={near}
              />
            ))}
          </ResultGroup>
          {places.length > 0 && <Text style={styles.credit}>© OpenStreetMap contributors</Text>}
          {isEmpty && isLoading && (
            <View style={styles.notices}>
              <Skeleton />
            </View>
          )}
          {isEmpty && !isLoading && !error && !reading && (
            <StateView
              icon={isBlank ? 'search' : 'search-off'}
              message={emptyMessage(isBlank, isOnline)}
            />
          )}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

function emptyMessage(isBlank: boolean, isOnline: boolean): string {
  if (!isOnline) {
    return isBlank
      ? 'You can still find your markers and routes, or go to coordinates.'
      : 'None of your markers or routes has that name.';
  }
  return isBlank
    ? 'Find a peak, pass, hut, lake, spring or village, or paste coordinates.'
    : 'Nothing by that name in the regions that this server covers. Try another spelling.';
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.white },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth },
  notices: { padding: space.m, gap: space.s },
  credit: { ...text.caption, padding: space.l },
});
