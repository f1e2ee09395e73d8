import { useDeferredValue, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Pinned, Text } from '@/components/ui/Text';
import { measureLine } from '@/core/geo/line';
import { profileOf } from '@/core/profile/profile';
import { type Spot, spotAlong } from '@/core/profile/spotAlong';
import { useUnits } from '@/hooks/useUnits';
import { colors, space, text } from '@/style/theme';
import type { Line } from '@/types/geo';
import { distanceText, heightText } from '@/utils/display';
import { layOutPlot } from './plot';
import { ProfileChart } from './ProfileChart';
import { ProfileCursor } from './ProfileCursor';

const COLUMNS = 160;

interface ElevationProfileProps {
  line: Line;
  /** Marks how far along the line the user is. */
  positionM?: number;
  /** Told the place under the finger or pointer, and null when the pointer leaves. */
  onScrub?: (spot: Spot | null) => void;
  height?: number;
}

export function ElevationProfile({
  line,
  positionM,
  onScrub,
  height = 120,
}: ElevationProfileProps) {
  // Deferred, so that an edit of a long line shows on the map before its chart is worked out.
  const points = useDeferredValue(line.points);
  const segmentStarts = useDeferredValue(line.segmentStarts);
  const units = useUnits();
  const [width, setWidth] = useState(300);
  const [scrubbedM, setScrubbedM] = useState<number | null>(null);
  const { distanceAtM, distanceM } = useMemo(
    () => measureLine({ points, segmentStarts }),
    [points, segmentStarts],
  );
  const profile = useMemo(() => profileOf(points, distanceAtM, COLUMNS), [points, distanceAtM]);
  const plot = useMemo(
    () => profile && layOutPlot(profile, distanceM, width, height, units),
    [profile, distanceM, width, height, units],
  );
  if (!profile || !plot)
    return <Text style={text.note}>No elevation profile: too few heights are known.</Text>;

  const spotAt = (metres: number) => spotAlong(points, distanceAtM, metres);
  const scrubTo = (x: number | null) => {
    const spot = x === null ? null : spotAt(plot.distanceAt(x));
    setScrubbedM(spot && spot.distanceM);
    onScrub?.(spot);
  };
  const followFinger = ({ nativeEvent }: GestureResponderEvent) => scrubTo(nativeEvent.locationX);
  const scrubbed = scrubbedM === null ? null : spotAt(scrubbedM);
  const range = `${heightText(profile.lowestM, units)} to ${heightText(profile.highestM, units)}`;

  return (
    <View>
      <View style={styles.caption}>
        <Pinned>
          <Text style={text.caption}>Elevation</Text>
          <Text style={[text.caption, scrubbed && styles.readout]}>
            {scrubbed
              ? `${heightText(scrubbed.ele, units)} at ${distanceText(scrubbed.distanceM, units)}`
              : range}
          </Text>
        </Pinned>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Elevation profile, ${range}`}
        style={{ height }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
        onPointerMove={({ nativeEvent }) =>
          nativeEvent.pointerType === 'mouse' && scrubTo(nativeEvent.offsetX)
        }
        onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && scrubTo(null)}
      >
        <View style={styles.drawing}>
          <ProfileChart profile={profile} plot={plot} />
          {positionM !== undefined && (
            <ProfileCursor spot={spotAt(positionM)} plot={plot} color={colors.green} />
          )}
          {scrubbed && <ProfileCursor spot={scrubbed} plot={plot} color={colors.orange} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', justifyContent: 'space-between', gap: space.s },
  readout: { color: colors.text, fontWeight: '700' },
  // Touches must land on the frame, so that their x is measured from its edge.
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
