import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { type LatLng, type MapMarker, Marker, Polygon, Polyline } from 'react-native-maps';
import { measureLine } from '@/core/geo/line';
import { metresPerPixel } from '@/core/geo/mercator';
import { withOpacity } from '@/style/inkOn';
import { colors } from '@/style/theme';
import type { LatLon } from '@/types/geo';
import type { MapArea, MapLine, MapPin } from '@/types/map';
import { PinView, standsOnTip } from './PinView';
import { AREA_FILL_OPACITY, AREA_OUTLINE_PX, LINE_WIDTH_PX, PIN_RANKS } from './rendererContract';

const DASHES_PX = [12, 10];
/** iOS builds each dash of a line, in view or not. */
const LONGEST_DASHED_PX = 40_000;
const CASING_PX = 3;
// Long enough for the icon font to be drawn before the pin's snapshot is frozen.
const SNAPSHOT_MS = 600;
// Fabric sorts the map's children by zIndex, so one that changed would take shapes off the map and
// put them back. That ends a drag, and loses a polygon for good on iOS. Tile layers lie below zero.
const Z_INDEX = { area: 1, casing: 2, line: 3, pin: 1_000_000 };

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
export const toLatLon = ({ latitude, longitude }: LatLng): LatLon => ({
  lat: latitude,
  lon: longitude,
});

/** A shape's press bubbles up to the map, where it would pass for a press on the ground. */
const pressHandler = (onPress?: () => void) => (event: { stopPropagation(): void }) => {
  event.stopPropagation();
  onPress?.();
};

/** Android counts dashes in the screen's own pixels, and iOS in metres. */
function dashPattern(points: readonly LatLon[], zoom: number): number[] {
  if (Platform.OS !== 'ios') return DASHES_PX.map((px) => px * PixelRatio.get());
  const { distanceM } = measureLine({ points: [...points], segmentStarts: [] });
  const pixelM = Math.max(metresPerPixel(points[0]!.lat, zoom), distanceM / LONGEST_DASHED_PX);
  return DASHES_PX.map((px) => px * pixelM);
}

export const NativeLine = memo(function NativeLine(
  props: MapLine & { order: number; zoom: number },
) {
  const { points, color, widthPx = LINE_WIDTH_PX, isDashed, onPress, order, zoom } = props;
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  const dashes = useMemo(
    () => (isDashed ? dashPattern(points, zoom) : undefined),
    [isDashed, points, zoom],
  );
  const shared = { coordinates, tappable: Boolean(onPress), onPress: pressHandler(onPress) };
  return (
    <>
      <Polyline
        {...shared}
        strokeColor={colors.white}
        strokeWidth={widthPx + CASING_PX}
        zIndex={Z_INDEX.casing}
      />
      <Polyline
        // Neither system takes the dashes off a line again.
        key={isDashed ? 'dashed' : 'solid'}
        {...shared}
        testID={`map-line:${props.id}`}
        strokeColor={color}
        strokeWidth={widthPx}
        lineDashPattern={dashes}
        // Android turns the dashes of a round-capped line into dots.
        lineCap={isDashed ? 'butt' : 'round'}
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
      onPress={pressHandler(onPress)}
      zIndex={Z_INDEX.area}
    />
  );
});

interface NativePinProps extends MapPin {
  /** Android ignores `tappable`, so a pin that does nothing has to pass its presses on. */
  onGroundPress?: (position: LatLon) => void;
}

function Pin(props: NativePinProps) {
  const { position, look, label, rotationDeg, onPress, onDrag, onDragEnd, onGroundPress } = props;
  const coordinate = toLatLng(position);
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), SNAPSHOT_MS);
    return () => clearTimeout(timer);
  }, []);

  // The map leaves a pin where it was dropped, and a refused move changes no prop to bring it back.
  const marker = useRef<MapMarker>(null);
  const [drops, setDrops] = useState(0);
  const putInPlace = useEffectEvent(() => marker.current?.setCoordinates(coordinate));
  useEffect(() => {
    if (drops > 0) putInPlace();
  }, [drops]);

  return (
    <Marker
      ref={marker}
      testID={`map-pin:${props.id}`}
      accessibilityLabel={label}
      coordinate={coordinate}
      anchor={{ x: 0.5, y: standsOnTip(look) ? 1 : 0.5 }}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg ?? 0}
      zIndex={Z_INDEX.pin + PIN_RANKS[look.kind]}
      tracksViewChanges={isFresh}
      tappable={Boolean(onPress ?? onDragEnd)}
      draggable={Boolean(onDragEnd)}
      onPress={pressHandler(onPress ?? (() => onGroundPress?.(toLatLon(coordinate))))}
      onDrag={onDrag && (({ nativeEvent }) => onDrag(toLatLon(nativeEvent.coordinate)))}
      onDragEnd={({ nativeEvent }) => {
        onDragEnd?.(toLatLon(nativeEvent.coordinate));
        setDrops((count) => count + 1);
      }}
    >
      {/* Android sizes the snapshot by the first child, which must not be flattened away. */}
      <View collapsable={false}>
        <PinView look={look} />
      </View>
    </Marker>
  );
}

/**
 * Give it a new key when its look changes: the snapshot is taken once. It only wraps `Pin`, since
 * React 19.2 never renews the effect events of a memoised component.
 */
export const NativePin = memo(function NativePin(props: NativePinProps) {
  return <Pin {...props} />;
});
