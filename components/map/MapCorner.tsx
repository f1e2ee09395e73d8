import { StyleSheet, View } from 'react-native';
import { LayerCredit } from '@/components/layers/LayerCredit';
import { space } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import { ScaleBar } from './ScaleBar';

const HEIGHT_PX = 110;

interface MapCornerProps {
  viewport: MapViewport;
  hasScale: boolean;
  /** The desktop's panel, and the room beneath it, into which the corner moves if it fits. */
  panelWidthPx: number;
  belowPanelPx: number;
}

export function MapCorner({ viewport, hasScale, panelWidthPx, belowPanelPx }: MapCornerProps) {
  return (
    <View style={[styles.corner, { marginLeft: belowPanelPx > HEIGHT_PX ? -panelWidthPx : 0 }]}>
      {hasScale && <ScaleBar camera={viewport} />}
      <LayerCredit viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { alignItems: 'flex-start', gap: space.xs, pointerEvents: 'none' },
});
