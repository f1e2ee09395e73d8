import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { metresPerPixel } from '@/core/geo/mercator';
import { useUnits } from '@/hooks/useUnits';
import { colors, space, text } from '@/style/theme';
import type { Camera } from '@/types/geo';
import { roundScale } from '@/utils/scale';

const MAX_WIDTH_PX = 100;

export function ScaleBar({ camera }: { camera: Camera }) {
  const pixelM = metresPerPixel(camera.center.lat, camera.zoom);
  const { lengthM, label } = roundScale(pixelM * MAX_WIDTH_PX, useUnits());
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.scale}>
      <View style={[styles.bar, { width: lengthM / pixelM }]} />
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: 4,
    backgroundColor: colors.veil,
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
  label: { ...text.caption, color: colors.text },
});
