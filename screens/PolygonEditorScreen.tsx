import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { PolygonForm } from '@/components/polygon/PolygonForm';
import { RecordPending } from '@/components/ui/RecordPending';
import { useRecord } from '@/hooks/useLibrary';
import type { StackParams } from '@/types/navigation';

export function PolygonEditorScreen({
  route,
}: NativeStackScreenProps<StackParams, 'PolygonEditor'>) {
  const id = route.params?.id;
  const { data, ...query } = useRecord('polygon', id);
  // Kept, so that a delete arriving from another device does not take the edits with it.
  const [polygon, setPolygon] = useState(data);
  if (data && data !== polygon) setPolygon(data);

  if (!id) return <PolygonForm />;
  if (polygon) return <PolygonForm key={polygon.id} polygon={polygon} />;
  return <RecordPending title="Edit polygon" noun="polygon" query={query} />;
}
