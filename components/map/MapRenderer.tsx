import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/camera';
import { withOpacity } from '@/style/inkOn';
import { colors } from '@/style/theme';
import type { Camera } from '@/types/geo';
import { NativeArea, NativeLine, NativePin, toLatLng, toLatLon } from './NativeShapes';
import { NativeTileLayers } from './NativeTileLayers';
import { ACCURACY_OPACITY, CAMERA_MOVE_MS, type MapRendererProps } from './rendererContract';
import { useOrderRevision } from './useOrderRevision';

// Google's map stays blank, with no error, until its key has once been checked online.
const READY_WITHIN_MS = 8000;
const MOVING_REPORT_MS = 250;

const toNativeCamera = ({ center, zoom, headingDeg }: Camera) => ({
  center: toLatLng(center),
  zoom,
  heading: headingDeg,
  pitch: 0,
});

export function MapRenderer({ ref, ...props }: MapRendererProps) {
  const { viewport, lines, areas, pins, accuracy, logoLiftPx, onCamera, onStatus } = props;
  const map = useRef<MapView>(null);
  // Android starts the map anew each time its screen comes back. The new one has the camera that
  // the screen left with and each shape as it first was, so both are given again.
  const [starts, setStarts] = useState(0);
  const isReady = starts > 0;
  // One that is covered before it is ready takes no layer or shape again, so it starts afresh.
  const isPutOff = !useIsFocused() && !isReady;
  const wantedCamera = useRef<Camera | null>(null);
  const areaOrder = useOrderRevision(areas);
  const lineOrder = useOrderRevision(lines);
  const hasJustReported = useRef(false);

  useImperativeHandle(ref, () => ({
    setCamera(camera, isAnimated) {
      wantedCamera.current = camera;
      if (!isReady) return;
      if (isAnimated)
        map.current?.animateCamera(toNativeCamera(camera), { duration: CAMERA_MOVE_MS });
      else map.current?.setCamera(toNativeCamera(camera));
    },
  }));

  useEffect(() => {
    if (starts > 0) {
      if (wantedCamera.current) map.current?.setCamera(toNativeCamera(wantedCamera.current));
      return onStatus('ready');
    }
    if (isPutOff) return;
    const timer = setTimeout(() => onStatus('unavailable'), READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [starts, isPutOff, onStatus]);

  // Region events carry neither zoom nor heading, so the camera is asked for.
  async function reportCamera(isSettled: boolean) {
    if (!isReady || (!isSettled && hasJustReported.current)) return;
    hasJustReported.current = true;
    setTimeout(() => (hasJustReported.current = false), MOVING_REPORT_MS);
    // It rejects when the view has gone in the meantime.
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    onCamera(
      { center: toLatLon(camera.center), zoom: camera.zoom, headingDeg: camera.heading },
      isSettled,
    );
  }

  if (isPutOff) return null;
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel="Map"
      provider={PROVIDER_GOOGLE}
      // iOS reports ready on drawing its first tile, which it may never do under "none".
      mapType={Platform.OS === 'ios' && !isReady ? 'standard' : 'none'}
      initialCamera={toNativeCamera(props.initialCamera)}
      // Equal above and below, so that the logo moves and the camera's centre does not.
      mapPadding={{ top: logoLiftPx, bottom: logoLiftPx, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      pitchEnabled={false}
      showsCompass={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setStarts((count) => count + 1)}
      onRegionChangeStart={(_, { isGesture }) => {
        if (!isGesture) return;
        wantedCamera.current = null;
        props.onGesture();
      }}
      onRegionChange={() => reportCamera(false)}
      onRegionChangeComplete={() => reportCamera(true)}
      onPress={({ nativeEvent }) => {
        // Android sends the presses of markers and shapes here too, marked with an action.
        if (nativeEvent.action?.endsWith('-press')) return;
        props.onPress?.(toLatLon(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(toLatLon(nativeEvent.coordinate))}
    >
      <Fragment key={starts}>
        <NativeTileLayers viewport={viewport} />
        {accuracy && (
          <Circle
            center={toLatLng(accuracy.center)}
            radius={accuracy.radiusM}
            fillColor={withOpacity(colors.blue, ACCURACY_OPACITY)}
            strokeColor="transparent"
          />
        )}
        {areas.map((area) => (
          <NativeArea key={`${areaOrder} ${area.id}`} {...area} />
        ))}
        {lines.map((line, order) => (
          <NativeLine
            key={`${lineOrder} ${line.id}`}
            {...line}
            order={order}
            zoom={line.isDashed ? Math.round(viewport.zoom) : 0}
          />
        ))}
        {pins.map((pin) => (
          <NativePin
            key={`${pin.id} ${JSON.stringify(pin.look)}`}
            {...pin}
            onGroundPress={(pin.onPress ?? pin.onDragEnd) ? undefined : props.onPress}
          />
        ))}
      </Fragment>
    </MapView>
  );
}
