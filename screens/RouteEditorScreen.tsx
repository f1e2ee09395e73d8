import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { startTransition, useEffect, useState } from 'react';
import { RouteEditorView } from '@/components/planner/RouteEditorView';
import { Page } from '@/components/ui/Page';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { closeScreen } from '@/services/navigation';
import { openRouteEditing, type RouteEditing } from '@/services/planning/RouteEditingService';
import type { StackParams } from '@/types/navigation';
import { messageOf } from '@/utils/errors';

interface Opened {
  id: string | undefined;
  editing?: RouteEditing | null;
  error?: string;
}

export function RouteEditorScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'RouteEditor'>) {
  const id = route.params?.id;
  const [opened, setOpened] = useState<Opened | null>(null);
  const isLoading = opened === null || opened.id !== id;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    openRouteEditing(id).then(
      (editing) => isCurrent && startTransition(() => setOpened({ id, editing })),
      (error) => isCurrent && setOpened({ id, error: messageOf(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, isLoading]);

  if (!isLoading && opened.editing) {
    const showDetail = (savedId: string) =>
      navigation.popTo('LineDetail', { kind: 'route', id: savedId });
    return <RouteEditorView editing={opened.editing} onSaved={showDetail} />;
  }
  return (
    <Page title={id ? 'Edit route' : 'New route'} onBack={closeScreen}>
      {isLoading ? (
        <Skeleton />
      ) : opened.error ? (
        <StateView
          icon="error-outline"
          message={opened.error}
          action={{ label: 'Try again', onPress: () => setOpened(null) }}
        />
      ) : (
        <StateView icon="route" message="This route is no longer in your library." />
      )}
    </Page>
  );
}
