import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useOverflow } from '@/hooks/useOverflow';
import { colors, shadow, sizes, space } from '@/style/theme';

interface TopCardsProps {
  children: ReactNode;
  /** The height of the map above the drawer. Cards that need more scroll. */
  roomPx: number;
  onBack?: () => void;
  onHeight: (heightPx: number) => void;
}

/** The back button, cards and strips that float at the top of a map. */
export function TopCards({ children, roomPx, onBack, onHeight }: TopCardsProps) {
  const { overflows, scrollerProps } = useOverflow();
  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="arrow-back" label="Back" onPress={onBack} />
        </View>
      )}
      <ScrollView
        scrollEnabled={overflows}
        {...scrollerProps}
        keyboardShouldPersistTaps="always"
        style={[styles.scroller, { maxHeight: roomPx }, !overflows && styles.porous]}
        contentContainerStyle={[styles.cards, onBack && styles.besideBack, styles.porous]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  back: {
    ...shadow,
    marginTop: space.m,
    marginLeft: space.m,
    marginBottom: space.s,
    backgroundColor: colors.white,
    borderRadius: sizes.button / 2,
  },
  scroller: { flex: 1, maxWidth: 544 },
  // The padding lies inside, since a ScrollView cuts off the cards' shadows.
  cards: { padding: space.m, paddingBottom: space.s, gap: space.s },
  besideBack: { paddingLeft: space.s },
  porous: { pointerEvents: 'box-none' },
});
