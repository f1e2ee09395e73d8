import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { useUnmappedLength } from '@/hooks/useUnmappedLength';
import { openPaidScreen } from '@/services/account/GateService';
import { showFollowing } from '@/services/following/FollowService';
import { openScreen } from '@/services/navigation';
import { useFollowStore } from '@/stores/followStore';
import type { LineKind, Route, Track } from '@/types/records';

interface LineActionsProps {
  kind: LineKind;
  record: Route | Track;
}

export function LineActions({ kind, record }: LineActionsProps) {
  const { id } = record;
  const hasMap = useUnmappedLength(record) === 0 && record.distanceM > 0;
  const isFollowed = useFollowStore(({ following }) => following?.session.routeId === id);

  return (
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
  );
}
