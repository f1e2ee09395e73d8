import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Shortcut } from '@/hooks/useShortcuts';
import { COMMAND_KEY_NAME, type KeyStroke } from '@/platform/shortcuts';
import { colors, space, text } from '@/style/theme';
import { capitalized } from '@/utils/display';

interface ShortcutListProps {
  shortcuts: Shortcut[];
}

const keysText = ({ key, withCommand, withShift }: KeyStroke) =>
  [withCommand && COMMAND_KEY_NAME, withShift && 'Shift', capitalized(key)]
    .filter(Boolean)
    .join(' + ');

export function ShortcutList({ shortcuts }: ShortcutListProps) {
  if (COMMAND_KEY_NAME === null) return null;
  return (
    <View style={styles.list}>
      <Text style={text.note}>Drag a point to move it, or a small dot to add one.</Text>
      {shortcuts.map(({ label, strokes }) => (
        <View key={label} style={styles.row}>
          <Text style={text.caption}>{label}</Text>
          <Text style={styles.keys}>{keysText(strokes[0]!)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  keys: { ...text.caption, fontWeight: '700', color: colors.text },
});
