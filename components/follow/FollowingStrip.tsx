import { Strip } from '@/components/ui/Strip';
import type { Following } from '@/core/follow/session';
import { useGuidance } from '@/hooks/useGuidance';
import { useUnits } from '@/hooks/useUnits';
import { showFollowing } from '@/services/following/FollowService';
import { useFollowStore } from '@/stores/followStore';
import { distanceText, durationText } from '@/utils/display';

const action = { label: 'Show', accessibilityLabel: 'Show guidance', onPress: showFollowing };

function LiveStrip({ following }: { following: Following }) {
  const { status, remainingM, silentS } = useGuidance(following);
  const units = useUnits();
  if (status === 'arrived')
    return <Strip isFlush tone="success" message="You have arrived" action={action} />;
  if (silentS !== null) {
    const message = `Following: no GPS for ${durationText(silentS)}`;
    return <Strip isFlush tone="warning" icon="gps-off" message={message} action={action} />;
  }
  if (status === 'off')
    return <Strip isFlush tone="alarm" message="Following: off track" action={action} />;
  const message = `Following: ${distanceText(remainingM, units)} left`;
  return <Strip isFlush tone="info" icon="navigation" message={message} action={action} />;
}

/** Lies above the tabs while a Follow is under way. */
export function FollowingStrip() {
  const following = useFollowStore((state) => state.following);
  return following && <LiveStrip following={following} />;
}
