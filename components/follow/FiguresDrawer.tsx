import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { ElevationProfile } from '@/components/profile/ElevationProfile';
import { RecordingStrip } from '@/components/record/RecordingStrip';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { MARKER_GLYPHS } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Landmark } from '@/core/follow/landmarks';
import { averageSpeedMps } from '@/core/follow/pace';
import type { Following } from '@/core/follow/session';
import type { LiveGuidance } from '@/hooks/useGuidance';
import { useUnits } from '@/hooks/useUnits';
import { reverseFollowing } from '@/services/following/FollowService';
import { useRecordingStore } from '@/stores/recordingStore';
import { colors, radius, space } from '@/style/theme';
import type { Marker } from '@/types/records';
import {
  clockText,
  distanceText,
  durationText,
  heightText,
  speedText,
  UNKNOWN,
} from '@/utils/display';
import { exitFollowing } from './exitFollowing';
import { RecordButton } from './RecordButton';

const LISTED_MARKERS = 5;

interface FiguresDrawerProps {
  following: Following;
  guidance: LiveGuidance;
  markersAhead: Landmark<Marker>[];
}

export function FiguresDrawer({ following, guidance, markersAhead }: FiguresDrawerProps) {
  const { course, session } = following;
  const { alongM, remainingM, remainingAscentM, timeLeftS, timeLeftWithClimbsS } = guidance;
  const units = useUnits();
  const hasRecording = useRecordingStore(({ recording }) => recording !== null);
  const clockIn = (seconds: number) => clockText(guidance.nowMs + seconds * 1000);
  const eta = timeLeftS === null ? UNKNOWN : clockIn(timeLeftS);
  const hasWeekday = eta.includes(' ');

  const details = (
    <>
      <FigureRow
        figures={[
          { label: 'Done', value: distanceText(alongM, units) },
          { label: 'Time left', value: timeLeftS === null ? UNKNOWN : durationText(timeLeftS) },
          {
            label: 'Recent speed',
            value: speedText(averageSpeedMps(session.progress.pace), units),
          },
        ]}
      />
      <ElevationProfile line={course.line} positionM={alongM} height={110} />
      <Button
        label="Reverse direction"
        icon="swap-vert"
        variant="secondary"
        onPress={reverseFollowing}
      />
      {markersAhead.slice(0, LISTED_MARKERS).map(({ place, alongM: markerM }) => (
        <ListRow
          key={`${place.id} ${markerM}`}
          icon={MARKER_GLYPHS[place.icon]}
          iconColor={place.color}
          title={place.name}
          subtitle={`In ${distanceText(markerM - alongM, units)}`}
        />
      ))}
    </>
  );

  return (
    <Drawer
      title={session.name}
      subtitle={session.isReversed ? 'Reversed' : undefined}
      headerRight={
        <View style={styles.buttons}>
          <RecordButton />
          <IconButton
            icon="close"
            label="Exit"
            color={colors.white}
            fill={colors.red}
            onPress={exitFollowing}
          />
        </View>
      }
      more={details}
    >
      <FigureRow
        size={hasWeekday ? 'figure' : 'figureLarge'}
        figures={[
          { label: 'Remaining', value: distanceText(remainingM, units) },
          {
            label: 'ETA',
            value: eta,
            note:
              timeLeftWithClimbsS === null
                ? undefined
                : `${clockIn(timeLeftWithClimbsS)} with climbs`,
          },
          { label: 'Ascent left', value: heightText(remainingAscentM, units) },
        ]}
      />
      {hasRecording && (
        <View style={styles.recording}>
          <RecordingStrip />
        </View>
      )}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.s, marginHorizontal: space.xs },
  recording: { borderRadius: radius.input, overflow: 'hidden' },
});
