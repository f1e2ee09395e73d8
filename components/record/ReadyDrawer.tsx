import { useState } from 'react';
import { PlanEndingStrip } from '@/components/account/PlanEndingStrip';
import { Drawer } from '@/components/drawers/Drawer';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/StateView';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { canUse } from '@/core/plans/access';
import { useNow } from '@/hooks/useNow';
import { reopenRecording, startRecording } from '@/services/recording/RecordingService';
import { useAccountStore } from '@/stores/accountStore';
import { usePositionStore } from '@/stores/positionStore';
import { useRecordingStore } from '@/stores/recordingStore';
import { text } from '@/style/theme';
import { GpsQuality } from './GpsQuality';

/** The Record tab before Start. */
export function ReadyDrawer() {
  const { isLoading, readError } = useRecordingStore();
  const user = useAccountStore((account) => account.user);
  const isAllowed = canUse(user, 'record', useNow(60_000));
  const isSearching = usePositionStore(
    ({ fix, access }) => fix !== null || access?.permission === 'granted',
  );
  const [isStarting, setIsStarting] = useState(false);

  async function start() {
    setIsStarting(true);
    await startRecording();
    setIsStarting(false);
  }

  return (
    <Drawer
      title="Record a track"
      headerRight={isSearching && <GpsQuality />}
      footer={
        <Button
          label="Start"
          icon={isAllowed ? 'fiber-manual-record' : 'lock'}
          isDisabled={isLoading || readError !== null}
          isBusy={isStarting}
          onPress={start}
        />
      }
    >
      {isLoading ? (
        <Skeleton rows={1} />
      ) : readError !== null ? (
        <Strip
          tone="danger"
          message={`An unfinished recording could not be looked for. ${readError}`}
          action={{ label: 'Retry', onPress: reopenRecording }}
        />
      ) : (
        <Text style={text.note}>
          Draws your way on the map, with distance, time and ascent. It needs no connection.
        </Text>
      )}
      <PlanEndingStrip />
    </Drawer>
  );
}
