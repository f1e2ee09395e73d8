import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, space, text } from '@/style/theme';

interface ResultGroupProps {
  title: string;
  children: ReactNode;
  /** Set for rows that bring their own margins and dividers. */
  isBare?: boolean;
}

/** Draws nothing without rows. */
export function ResultGroup({ title, children, isBare }: ResultGroupProps) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {isBare ? children : Children.map(children, (row) => <View style={styles.row}>{row}</View>)}
    </View>
  );
}

const divider = {
  paddingHorizontal: space.l,
  borderBottomWidth: 1,
  borderBottomColor: colors.line,
};

const styles = StyleSheet.create({
  title: { ...text.note, ...divider, paddingVertical: space.s, backgroundColor: colors.fill },
  row: { ...divider, paddingVertical: space.xs },
});
