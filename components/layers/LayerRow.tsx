import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, pressed, radius, sizes, space, text } from '@/style/theme';
import type { MapLayer } from '@/types/layers';

interface LayerRowProps {
  layer: MapLayer;
  note: string;
  isChosen: boolean;
  isLocked?: boolean;
  /** Marks a layer that has a map of the current view. */
  isHere?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A base layer is a radio button, an overlay a check box. */
export function LayerRow(props: LayerRowProps) {
  const { layer, note, isChosen, isLocked, isHere, isDisabled, onPress } = props;
  const [on, off] = layer.isOverlay
    ? (['check-box', 'check-box-outline-blank'] as const)
    : (['radio-button-checked', 'radio-button-unchecked'] as const);
  const label = [layer.title, isLocked && 'locked', isHere && 'covers this view', note];
  return (
    <Pressable
      role={layer.isOverlay ? 'checkbox' : 'radio'}
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={(state) => [styles.row, isChosen && styles.chosen, state.pressed && pressed]}
    >
      <Icon
        name={isDisabled ? 'block' : isChosen ? on : off}
        color={isChosen ? colors.blue : colors.grey}
      />
      <View style={styles.words}>
        <Text style={[text.label, isDisabled && styles.muted]}>{layer.title}</Text>
        {note ? <Text style={text.note}>{note}</Text> : null}
      </View>
      {isHere && <Text style={styles.here}>Here</Text>}
      {isLocked && <Icon name="lock" size={20} color={colors.orangeInk} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.blueTint },
  words: { flex: 1 },
  muted: { color: colors.textMuted },
  here: {
    ...text.caption,
    fontWeight: '700',
    color: colors.greenInk,
    backgroundColor: colors.greenTint,
    borderRadius: radius.pill,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
});
