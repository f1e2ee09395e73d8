import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { MarkerForm } from '@/components/places/MarkerForm';
import { Page } from '@/components/ui/Page';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { useRecord } from '@/hooks/useLibrary';
import { closeScreen } from '@/services/navigation';
import { startingCamera } from '@/services/places/StartingCamera';
import { latLonSchema } from '@/types/geo';
import type { StackParams } from '@/types/navigation';

export function MarkerEditorScreen({ route }: NativeStackScreenProps<StackParams, 'MarkerEditor'>) {
  const id = route.params?.id;
  const { data, isLoading, error, reload } = useRecord('marker', id);
  // Kept, so that a delete arriving from another device does not take the typed text with it.
  const [marker, setMarker] = useState(data);
  if (data && data !== marker) setMarker(data);

  if (!id)
    return (
      <MarkerForm start={latLonSchema.safeParse(route.params).data ?? startingCamera().center} />
    );
  if (marker) return <MarkerForm key={marker.id} marker={marker} start={marker} />;
  return (
    <Page title="Edit marker" onBack={closeScreen}>
      {isLoading ? (
        <Skeleton />
      ) : error ? (
        <StateView
          icon="error-outline"
          message={error}
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : (
        <StateView icon="location-off" message="This marker is no longer in your library." />
      )}
    </Page>
  );
}
