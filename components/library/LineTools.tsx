import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deliverGpx, type Delivery } from '@/services/gpx/GpxExportService';
import { deleteWithUndo } from '@/services/library/DeletionService';
import { closeScreen, openScreen } from '@/services/navigation';
import { colors } from '@/style/theme';
import type { LineKind, Route, Track } from '@/types/records';
import { ActionTile } from './ActionTile';
import { RenameDialog } from './RenameDialog';

interface LineToolsProps {
  kind: LineKind;
  record: Route | Track;
}

export function LineTools({ kind, record }: LineToolsProps) {
  const { id } = record;
  // One at a time, since Android refuses a second share sheet while one is open.
  const [delivering, setDelivering] = useState<Delivery | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);

  async function deliver(delivery: Delivery) {
    setDelivering(delivery);
    await deliverGpx(record, delivery);
    setDelivering(null);
  }

  async function remove() {
    if (await deleteWithUndo(kind, record)) closeScreen();
  }

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon="file-download"
          label="Export GPX"
          isBusy={delivering === 'export'}
          isDisabled={delivering === 'share'}
          onPress={() => deliver('export')}
        />
        <ActionTile
          icon="share"
          label="Share"
          isBusy={delivering === 'share'}
          isDisabled={delivering === 'export'}
          onPress={() => deliver('share')}
        />
        {kind === 'route' && (
          <ActionTile icon="route" label="Edit" onPress={() => openScreen('RouteEditor', { id })} />
        )}
        <ActionTile icon="edit" label="Rename" onPress={() => setIsRenaming(true)} />
        <ActionTile icon="delete-outline" label="Delete" color={colors.redInk} onPress={remove} />
      </View>
      {isRenaming && (
        <RenameDialog kind={kind} record={record} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
