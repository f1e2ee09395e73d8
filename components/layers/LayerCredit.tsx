import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useMapLayers } from '@/hooks/useMapLayers';
import { colors, space, text } from '@/style/theme';
import type { MapViewport } from '@/types/geo';

interface LayerCreditProps {
  viewport: MapViewport | null;
}

/** Providers require their credit on the map itself, never behind a button. */
export function LayerCredit({ viewport }: LayerCreditProps) {
  const { base, overlay } = useMapLayers(viewport);
  const credits = new Set([base, overlay].flatMap((layer) => layer?.attribution.split(', ') ?? []));
  if (credits.size === 0) return null;
  return (
    <Text style={styles.credit} maxFontSizeMultiplier={1.15}>
      {[...credits].join(', ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    ...text.caption,
    color: colors.text,
    backgroundColor: colors.veil,
    borderRadius: space.xs,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
});
