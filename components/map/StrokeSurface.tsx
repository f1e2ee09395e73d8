import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors } from '@/style/theme';
import { LINE_WIDTH_PX } from './rendererContract';

export interface Pixel {
  x: number;
  y: number;
}

interface StrokeSurfaceProps {
  onStroke: (pixels: Pixel[]) => void;
}

const pixelOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.locationX,
  y: nativeEvent.locationY,
});

/** Lies over the map and takes a finger's or mouse's stroke in place of panning. */
export function StrokeSurface({ onStroke }: StrokeSurfaceProps) {
  const [pixels, setPixels] = useState<Pixel[]>([]);
  const extend = (event: GestureResponderEvent) => {
    const pixel = pixelOf(event);
    setPixels((before) => [...before, pixel]);
  };
  return (
    <View
      testID="map-stroke"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderTerminate={() => setPixels([])}
      onResponderRelease={() => {
        onStroke(pixels);
        setPixels([]);
      }}
    >
      <Svg width="100%" height="100%">
        <Polyline
          points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.blue}
          strokeWidth={LINE_WIDTH_PX}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-only',
    ...({ touchAction: 'none' } as object),
  },
});
