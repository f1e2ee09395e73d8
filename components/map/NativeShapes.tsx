import { memo, useEffect, useMemo, useState } from 'react';
import { type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';
import { withOpacity } from '@/style/inkOn';
import { colors } from '@/style/theme';
import type { LatLon } from '@/types/geo';
import type { MapArea, MapLine, MapPin } from '@/types/map';
import { PinView, standsOnTip } from './PinView';
import { AREA_FILL_OPACITY, AREA_OUTLINE_PX, LINE_WIDTH_PX } from './rendererContract';

const DASHES = [12, 10];
const CASING_PX = 3;
// Long enough for the icon font to be drawn before the pin's snapshot is frozen.
const SNAPSHOT_MS = 600;
// Tile layers lie below zero.
const Z_INDEX = { area: 1, casing: 2, line: 3 };

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
export const toLatLon = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});

export const NativeLine = memo(function NativeLine(props: MapLine & { order: number }) {
  const { points, color, widthPx = LINE_WIDTH_PX, isDashed, onPress, order } = props;
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  const shared = { coordinates, tappable: Boolean(onPress), onPress };
  return (
    <>
      <Polyline
        {...shared}
        strokeColor={colors.white}
        strokeWidth={widthPx + CASING_PX}
        zIndex={Z_INDEX.casing}
      />
      <Polyline
        {...shared}
        testID={`map-line:${props.id}`}
        strokeColor={color}
        strokeWidth={widthPx}
        lineDashPattern={isDashed ? DASHES : undefined}
        zIndex={Z_INDEX.line + order}
      />
    </>
  );
});

export const NativeArea = memo(function NativeArea(props: MapArea) {
  const { vertices, color, fillOpacity = AREA_FILL_OPACITY, onPress } = props;
  const coordinates = useMemo(() => vertices.map(toLatLng), [vertices]);
  return (
    <Polygon
      testID={`map-area:${props.id}`}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={AREA_OUTLINE_PX}
      fillColor={withOpacity(color, fillOpacity)}
      tappable={Boolean(onPress)}
      onPress={onPress}
      zIndex={Z_INDEX.area}
    />
  );
});

/** Give it a new key when its look changes: the snapshot is taken once. */
export const NativePin = memo(function NativePin(props: MapPin & { order: number }) {
  const { position, look, label, rotationDeg, onPress, onDrag, onDragEnd, order } = props;
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      testID={`map-pin:${props.id}`}
      accessibilityLabel={label}
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: standsOnTip(look) ? 1 : 0.5 }}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg ?? 0}
      zIndex={order}
      tracksViewChanges={isFresh}
      stopPropagation
      draggable={Boolean(onDragEnd)}
      onPress={onPress && (() => onPress())}
      onDrag={onDrag && (({ nativeEvent }) => onDrag(toLatLon(nativeEvent.coordinate)))}
      onDragEnd={onDragEnd && (({ nativeEvent }) => onDragEnd(toLatLon(nativeEvent.coordinate)))}
    >
      <PinView look={look} />
    </Marker>
  );
});
