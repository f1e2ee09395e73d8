import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { RouteEditor } from '@/hooks/useRouteEditor';
import { useUnits } from '@/hooks/useUnits';
import { card, colors, space, text } from '@/style/theme';
import { distanceText } from '@/utils/display';
import { waypointName } from './usePlanShapes';

interface WaypointCardProps {
  editor: RouteEditor;
  index: number;
}

/** What can be done to the selected waypoint, and to the leg that leads to it. */
export function WaypointCard({ editor, index }: WaypointCardProps) {
  const { plan, layout } = editor;
  const units = useUnits();
  const leg = plan.legs[index - 1];
  const alongM = layout.distanceAtM[layout.legs[index - 1]?.endIndex ?? 0] ?? 0;
  const refusal = layout.legs[index - 1]?.refusal;
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Text style={styles.title}>
          {waypointName(index, plan.legs.length)}
          {leg && `, at ${distanceText(alongM, units)}`}
        </Text>
        <IconButton
          icon="close"
          label="Deselect point"
          color={colors.textMuted}
          onPress={() => editor.select(null)}
        />
      </View>
      {refusal && <Text style={styles.reason}>{refusal.reason}</Text>}
      <ButtonRow>
        <Button
          label="Delete"
          accessibilityLabel="Delete point"
          variant="dangerQuiet"
          style={grow}
          onPress={editor.remove}
        />
        {!leg ? (
          plan.legs.length > 0 && (
            <Button
              label="Close loop"
              variant="secondary"
              style={grow}
              onPress={editor.returnToStart}
            />
          )
        ) : leg.mode === 'trail' ? (
          <Button
            label="Straighten leg"
            variant="secondary"
            style={grow}
            onPress={() => editor.redraw(index - 1, 'freehand')}
          />
        ) : (
          <Button
            label="Snap leg"
            variant="secondary"
            style={grow}
            isDisabled={!editor.isOnline}
            onPress={() => editor.redraw(index - 1, 'trail')}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, padding: space.m, paddingTop: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
  title: { ...text.label, flex: 1 },
  reason: { ...text.note, marginBottom: space.s },
});
