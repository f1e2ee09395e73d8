import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { PolygonForm } from '@/components/polygon/PolygonForm';
import { Page } from '@/components/ui/Page';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { useRecord } from '@/hooks/useLibrary';
import { closeScreen } from '@/services/navigation';
import type { StackParams } from '@/types/navigation';

export function PolygonEditorScreen({
  route,
}: NativeStackScreenProps<StackParams, 'PolygonEditor'>) {
  const id = route.params?.id;
  const { data, isLoading, error, reload } = useRecord('polygon', id);
  // Kept, so that a delete arriving from another device does not take the edits with it.
  const [polygon, setPolygon] = useState(data);
  if (data && data !== polygon) setPolygon(data);

  if (!id) return <PolygonForm />;
  if (polygon) return <PolygonForm key={polygon.id} polygon={polygon} />;
  return (
    <Page title="Edit polygon" onBack={closeScreen}>
      {isLoading ? (
        <Skeleton />
      ) : error ? (
        <StateView
          icon="error-outline"
          message={error}
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : (
        <StateView icon="layers-clear" message="This polygon is no longer in your library." />
      )}
    </Page>
  );
}
