import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, useState } from 'react';
import { GuidanceView } from '@/components/follow/GuidanceView';
import { StartView } from '@/components/follow/StartView';
import { Page } from '@/components/ui/Page';
import { RecordPending } from '@/components/ui/RecordPending';
import { Skeleton, StateView } from '@/components/ui/StateView';
import { useRecord } from '@/hooks/useLibrary';
import { closeScreen } from '@/services/navigation';
import { useFollowStore } from '@/stores/followStore';
import type { StackParams } from '@/types/navigation';
import type { LineKind } from '@/types/records';

function BeforeStart({ kind, id }: StackParams['Follow']) {
  const { data: record, ...query } = useRecord<LineKind>(kind, id);
  if (!record) return <RecordPending title="Follow" noun={kind} query={query} />;
  if (record.distanceM > 0) return <StartView kind={kind} record={record} />;
  return (
    <Page title="Follow" onBack={closeScreen}>
      <StateView
        icon="wrong-location"
        message={`This ${kind} has no length, so there is nothing to follow.`}
      />
    </Page>
  );
}

export function FollowScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<StackParams, 'Follow'>) {
  const current = useFollowStore((state) => state.following);
  // Kept, so that the start drawer does not flash up while the screen slides away after Exit.
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const following = current ?? (navigation.isFocused() ? null : last);
  const isUnderWay = following?.session.routeId === params.id;
  // Deferred, so that guidance along a long line is first drawn in slices.
  const showsGuidance = useDeferredValue(isUnderWay, false);
  const [wasOpenedUnderWay] = useState(isUnderWay);

  if (isUnderWay && showsGuidance) return <GuidanceView following={following} />;
  if (isUnderWay && wasOpenedUnderWay) {
    return (
      <Page title="Follow" onBack={closeScreen}>
        <Skeleton />
      </Page>
    );
  }
  return (
    <BeforeStart
      key={params.id}
      kind={params.kind === 'track' ? 'track' : 'route'}
      id={params.id}
    />
  );
}
