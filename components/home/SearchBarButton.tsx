import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openScreen } from '@/services/navigation';
import { useConnectionStore } from '@/stores/connectionStore';
import { card, colors, pressed, sizes, space, text } from '@/style/theme';

/** The floating search bar. It opens the search screen, which has the real field. */
export function SearchBarButton() {
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  return (
    <Pressable
      role="button"
      aria-label="Search"
      onPress={() => openScreen('Search')}
      style={(state) => [styles.bar, state.pressed && pressed]}
    >
      <Icon name="search" color={colors.textMuted} />
      <Text style={styles.prompt} numberOfLines={1} adjustsFontSizeToFit>
        {isOnline ? 'Search places or coordinates' : 'Offline: search your library'}
      </Text>
      {!isOnline && <Icon name="cloud-off" size={20} color={colors.textMuted} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...card,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  prompt: { ...text.body, flex: 1, color: colors.textMuted },
});
