import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { isSimulationOffered } from '@/services/position/LocationAccessService';
import { offerSimulatedLine, setSimulatedWalking } from '@/services/position/SimulationService';
import { useServerStore } from '@/stores/serverStore';
import { SIMULATION_SPEEDS, useSimulationStore } from '@/stores/simulationStore';
import { card, colors, radius, space, text } from '@/style/theme';
import type { Line } from '@/types/geo';

interface SimulationBarProps {
  /** Without one, the walk is a loop that starts in the middle of the home map. */
  line?: Line;
}

/** The controls of the simulated walk, for trying the app at a desk. Absent in a release. */
export function SimulationBar({ line }: SimulationBarProps) {
  const isOffered = useServerStore(isSimulationOffered);
  const { isOn, isWalking, isOffLine, speed } = useSimulationStore();
  useEffect(() => line && offerSimulatedLine(line), [line]);

  if (!isOn) {
    return isOffered ? (
      <Button
        label="Simulate a walk"
        icon="science"
        variant="plain"
        style={styles.offer}
        onPress={() => useSimulationStore.setState({ isOn: true })}
      />
    ) : null;
  }

  const nextSpeed = SIMULATION_SPEEDS.find((other) => other > speed) ?? SIMULATION_SPEEDS[0];
  return (
    <View role="group" aria-label="Simulated walk" style={styles.bar}>
      <View style={styles.titles}>
        <Text style={styles.title} numberOfLines={1} adjustsFontSizeToFit>
          Simulated
        </Text>
        <Text style={styles.caption} numberOfLines={1} adjustsFontSizeToFit>
          Not the GPS
        </Text>
      </View>
      <Button
        label={`${speed}×`}
        accessibilityLabel={`Simulation speed: ${speed} times. Change to ${nextSpeed}`}
        variant="plain"
        style={styles.speed}
        onPress={() => useSimulationStore.setState({ speed: nextSpeed })}
      />
      <IconButton
        icon={isWalking ? 'pause' : 'play-arrow'}
        label={isWalking ? 'Stand still' : 'Walk on'}
        color={colors.orangeInk}
        onPress={() => setSimulatedWalking(!isWalking)}
      />
      {line && (
        <IconButton
          icon={isOffLine ? 'merge' : 'alt-route'}
          label={isOffLine ? 'Return to the line' : 'Step off the line'}
          color={colors.orangeInk}
          onPress={() => useSimulationStore.setState({ isOffLine: !isOffLine })}
        />
      )}
      <IconButton
        icon="close"
        label="End the simulation"
        color={colors.orangeInk}
        onPress={() => useSimulationStore.setState({ isOn: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { ...card, alignSelf: 'flex-start', borderRadius: radius.pill },
  bar: {
    ...card,
    backgroundColor: colors.orangeTint,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  title: { ...text.note, fontWeight: '700', color: colors.orangeInk },
  caption: { ...text.caption, color: colors.orangeInk },
  speed: { paddingHorizontal: space.s, minWidth: 44 },
});
