import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { LibraryList } from '@/components/library/LibraryList';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { Pinned } from '@/components/ui/Text';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useIsLargeText } from '@/hooks/useTextSize';
import { pickAndImport } from '@/services/gpx/GpxImportService';
import { space } from '@/style/theme';
import type { TabParams } from '@/types/navigation';

const SEGMENTS = [
  { value: 'route', label: 'Routes' },
  { value: 'track', label: 'Tracks' },
  { value: 'marker', label: 'Markers' },
  { value: 'polygon', label: 'Polygons' },
] as const;

export function LibraryScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Library'>) {
  // On the desktop the kind comes from the URL, and may be anything.
  const kind = SEGMENTS.find(({ value }) => value === route.params?.kind)?.value ?? 'route';
  const isKeyboardOpen = useIsKeyboardOpen();
  // With large text the row scrolls with the list, or it would leave the list no room.
  const isLargeText = useIsLargeText();
  const sync = !isKeyboardOpen && (
    <Pinned>
      <SyncStatusRow />
    </Pinned>
  );
  return (
    <Page
      title="Library"
      hasOwnList
      headerRight={
        <Button variant="plain" icon="file-open" label="Import GPX" onPress={pickAndImport} />
      }
    >
      <View style={styles.head}>
        <Segments
          label="Kind"
          options={SEGMENTS}
          value={kind}
          onChange={(next) => navigation.setParams({ kind: next })}
        />
        {!isLargeText && sync}
      </View>
      <LibraryList key={kind} kind={kind} header={isLargeText && sync} />
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s, gap: space.s },
});
