import { useState } from 'react';
import { Platform } from 'react-native';
import { LocationWarning } from '@/components/record/RecordingWarnings';
import { Strip } from '@/components/ui/Strip';
import type { Progress } from '@/core/follow/progress';
import type { LiveGuidance } from '@/hooks/useGuidance';
import { useUnits } from '@/hooks/useUnits';
import { reverseFollowing } from '@/services/following/FollowService';
import { useFollowStore } from '@/stores/followStore';
import { distanceText, durationText } from '@/utils/display';

interface GuidanceStripsProps {
  guidance: LiveGuidance;
  progress: Progress;
}

/** Whatever makes the guidance less than it seems. */
export function GuidanceStrips({ guidance, progress }: GuidanceStripsProps) {
  const { silentS, isWeakSignal, isWrongWay } = guidance;
  const units = useUnits();
  const saveError = useFollowStore((state) => state.saveError);
  // A browser gets no fixes behind a locked screen, so it has nothing to notify of there.
  const lacksNotifications = useFollowStore((state) => !state.canNotify) && Platform.OS !== 'web';
  const [knowsOfNotifications, setKnowsOfNotifications] = useState(false);

  return (
    <>
      <LocationWarning />
      {silentS !== null ? (
        <Strip
          isFloating
          tone="warning"
          icon="gps-off"
          message={
            progress.lastUsableFix
              ? `No GPS: your position is ${durationText(silentS)} old.`
              : `No GPS position after ${durationText(silentS)}. Move under open sky.`
          }
        />
      ) : (
        isWeakSignal &&
        progress.lastFix && (
          <Strip
            isFloating
            tone="warning"
            icon="gps-not-fixed"
            message={`Weak signal: within ${distanceText(progress.lastFix.acc, units)}.`}
          />
        )
      )}
      {isWrongWay && (
        <Strip
          isFloating
          tone="info"
          icon="u-turn-left"
          message="You are going the other way."
          action={{ label: 'Reverse', onPress: reverseFollowing }}
        />
      )}
      {saveError && (
        <Strip
          isFloating
          tone="warning"
          message={`Guidance works, but your place is not being saved. ${saveError}`}
        />
      )}
      {lacksNotifications && !knowsOfNotifications && (
        <Strip
          isFloating
          tone="warning"
          icon="notifications-off"
          message="Notifications are off, so you may miss alerts with the screen locked. Allow them in Settings."
          onDismiss={() => setKnowsOfNotifications(true)}
        />
      )}
    </>
  );
}
