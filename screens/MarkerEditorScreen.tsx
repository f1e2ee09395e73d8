import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { MarkerForm } from '@/components/places/MarkerForm';
import { RecordPending } from '@/components/ui/RecordPending';
import { useRecord } from '@/hooks/useLibrary';
import { startingCamera } from '@/services/places/StartingCamera';
import { latLonSchema } from '@/types/geo';
import type { StackParams } from '@/types/navigation';

export function MarkerEditorScreen({ route }: NativeStackScreenProps<StackParams, 'MarkerEditor'>) {
  const id = route.params?.id;
  const { data, ...query } = useRecord('marker', id);
  // Kept, so that a delete arriving from another device does not take the typed text with it.
  const [marker, setMarker] = useState(data);
  if (data && data !== marker) setMarker(data);

  if (!id)
    return (
      <MarkerForm start={latLonSchema.safeParse(route.params).data ?? startingCamera().center} />
    );
  if (marker) return <MarkerForm key={marker.id} marker={marker} start={marker} />;
  return <RecordPending title="Edit marker" noun="marker" query={query} />;
}
