import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { useUnmappedLength } from '@/hooks/useUnmappedLength';
import { openPaidScreen } from '@/services/account/GateService';
import { showFollowing } from '@/services/following/FollowService';
import { deliverGpx, type Delivery } from '@/services/gpx/GpxExportService';
import { deleteWithUndo } from '@/services/library/DeletionService';
import { closeScreen, openScreen } from '@/services/navigation';
import { useFollowStore } from '@/stores/followStore';
import { colors } from '@/style/theme';
import type { LineKind, Route, Track } from '@/types/records';
import { ActionTile } from './ActionTile';
import { RenameDialog } from './RenameDialog';

interface LineActionsProps {
  kind: LineKind;
  record: Route | Track;
}

export function LineActions({ kind, record }: LineActionsProps) {
  const { id } = record;
  // One at a time, since Android refuses a second share sheet while one is open.
  const [delivering, setDelivering] = useState<Delivery | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const hasMap = useUnmappedLength(record) === 0 && record.distanceM > 0;
  const isFollowed = useFollowStore(({ following }) => following?.session.routeId === id);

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
      <ButtonRow>
        <Button
          label={hasMap ? 'Downloaded' : 'Download map'}
          accessibilityLabel={
            hasMap ? 'Map downloaded. Download another' : `Download map along this ${kind}`
          }
          variant="secondary"
          icon={hasMap ? 'offline-pin' : 'download-for-offline'}
          style={grow}
          onPress={() => openPaidScreen('offline', () => openScreen('RegionEditor', { kind, id }))}
        />
        {isFollowed ? (
          <Button
            label="Guidance"
            accessibilityLabel="Show guidance"
            icon="navigation"
            style={grow}
            onPress={showFollowing}
          />
        ) : (
          <Button
            label="Follow"
            icon="navigation"
            style={grow}
            onPress={() => openPaidScreen('follow', () => openScreen('Follow', { kind, id }))}
          />
        )}
      </ButtonRow>
      {isRenaming && (
        <RenameDialog kind={kind} record={record} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
