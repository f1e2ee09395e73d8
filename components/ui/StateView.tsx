import { StyleSheet, View } from 'react-native';
import { colors, radius, space, text } from '@/style/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateViewProps {
  icon: IconName;
  message: string;
  title?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, offline or error state. The message says what to do next. */
export function StateView({ icon, title, message, action }: StateViewProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} color={colors.grey} />
      {title && <Text style={[text.heading, styles.centred]}>{title}</Text>}
      <Text style={[text.body, styles.centred, styles.message]}>{message}</Text>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

/** Grey bars that hold the place of rows that are loading. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.bar} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.m, padding: space.xl },
  centred: { textAlign: 'center' },
  message: { color: colors.textMuted, maxWidth: 420 },
  skeleton: { gap: space.m, paddingVertical: space.s },
  bar: { height: 44, borderRadius: radius.input, backgroundColor: colors.fillStrong },
});
