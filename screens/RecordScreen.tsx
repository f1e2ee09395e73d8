import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { MapStage } from '@/components/map/MapStage';
import { ReadyDrawer } from '@/components/record/ReadyDrawer';
import { RecordingDrawer } from '@/components/record/RecordingDrawer';
import {
  LocationWarning,
  RecordingAdvice,
  RecordingAlarms,
} from '@/components/record/RecordingWarnings';
import { SaveTrackDrawer } from '@/components/record/SaveTrackDrawer';
import { SimulationBar } from '@/components/simulation/SimulationBar';
import { boundsOf } from '@/core/geo/bounds';
import { useLiveTrackLines } from '@/hooks/useLiveTrack';
import { requireFeature } from '@/services/account/GateService';
import { useRecordingStore } from '@/stores/recordingStore';
import type { MapHandle } from '@/types/map';
import type { TabParams } from '@/types/navigation';

export function RecordScreen({ navigation }: BottomTabScreenProps<TabParams, 'Record'>) {
  const map = useRef<MapHandle>(null);
  const recording = useRecordingStore((status) => status.recording);
  const isLoading = useRecordingStore((status) => status.isLoading);
  const lines = useLiveTrackLines();
  const [typedName, setTypedName] = useState<string | null>(null);
  const isStopped = recording?.state === 'stopped';

  // The tap that first opens the tab comes before this screen exists, so it is answered here too.
  useEffect(() => {
    if (isLoading) return;
    const gate = () => void (useRecordingStore.getState().recording ?? requireFeature('record'));
    gate();
    return navigation.addListener('tabPress', gate);
  }, [navigation, isLoading]);

  const finishedChunks = isStopped ? recording.chunks : undefined;
  useEffect(() => {
    if (finishedChunks?.length) map.current?.show({ bounds: boundsOf(finishedChunks.flat()) });
  }, [finishedChunks]);

  return (
    <MapStage
      ref={map}
      lines={lines}
      tracksUser={!isStopped}
      top={
        <>
          {!isStopped && <SimulationBar />}
          {!isStopped && <LocationWarning />}
          {recording && <RecordingAlarms recording={recording} />}
          {recording && !isStopped && <RecordingAdvice />}
        </>
      }
    >
      {!recording ? (
        <ReadyDrawer />
      ) : isStopped ? (
        <SaveTrackDrawer recording={recording} typedName={typedName} onTypeName={setTypedName} />
      ) : (
        <RecordingDrawer recording={recording} />
      )}
    </MapStage>
  );
}
