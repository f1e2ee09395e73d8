import { useIsFocused } from '@react-navigation/native';
import type { LngLat, Map as MapLibre, MapMouseEvent, Subscription } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { wrapLon } from '@/core/geo/sphere';
import type { Camera } from '@/types/geo';
import { CAMERA_MOVE_MS, type MapRendererProps } from './rendererContract';
import { borrowMap, ZOOM_OFFSET } from './sharedWebMap';
import { useWebTileLayers } from './useWebTileLayers';
import { WebPin } from './WebPin';
import { drawAccuracy, drawAreas, drawLines, pressHandlerAt } from './webShapes';

const MOVING_REPORT_MS = 150;
const LONG_PRESS_MS = 500;
const JUMP_BEYOND_ZOOMS = 4;

const toOptions = ({ center, zoom, headingDeg }: Camera) => ({
  center: [center.lon, center.lat] as [number, number],
  zoom: zoom - ZOOM_OFFSET,
  bearing: headingDeg,
});
const toLatLon = ({ lat, lng }: LngLat) => ({ lat, lon: wrapLon(lng) });
const cameraOf = (map: MapLibre): Camera => ({
  center: toLatLon(map.getCenter()),
  zoom: map.getZoom() + ZOOM_OFFSET,
  headingDeg: (map.getBearing() + 360) % 360,
});

/** Right-click with a mouse; with a finger, a timer, since Safari sends no event for it. */
function onLongPress(map: MapLibre, listener: (at: LngLat) => void): Subscription[] {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasFired = false;
  const cancel = () => clearTimeout(timer);
  return [
    map.on('contextmenu', ({ lngLat }) => listener(lngLat)),
    map.on('touchstart', ({ lngLat, points }) => {
      cancel();
      hasFired = false;
      if (points.length > 1) return;
      timer = setTimeout(() => {
        hasFired = true;
        listener(lngLat);
      }, LONG_PRESS_MS);
    }),
    map.on('touchend', ({ originalEvent }) => hasFired && originalEvent.preventDefault()),
    ...(['touchend', 'touchcancel', 'movestart'] as const).map((event) => map.on(event, cancel)),
    { unsubscribe: cancel },
  ];
}

export function MapRenderer({ ref, ...props }: MapRendererProps) {
  const { lines, areas, pins, accuracy } = props;
  const isFocused = useIsFocused();
  const container = useRef<HTMLDivElement>(null);
  /** Both hold the shared map while this screen has it. */
  const instance = useRef<MapLibre | null>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  /** Where this screen's camera last rested, or is on its way to. */
  const ownCamera = useRef(props.initialCamera);
  useWebTileLayers(map, props.viewport);

  useImperativeHandle(ref, () => ({
    setCamera(camera, isAnimated) {
      const view = instance.current;
      if (view) {
        const options = toOptions(camera);
        // A long glide would fetch every tile on the way.
        const isNear =
          view.getBounds().contains(options.center) &&
          Math.abs(view.getZoom() - options.zoom) < JUMP_BEYOND_ZOOMS;
        view.easeTo({ ...options, duration: isAnimated && isNear ? CAMERA_MOVE_MS : 0 });
      } else props.onCamera(camera, true);
      if (!view || view.isMoving()) ownCamera.current = camera;
    },
  }));

  const current = useEffectEvent(() => props);

  useEffect(() => {
    if (!isFocused) return;
    function takeUp(view: MapLibre) {
      let reportedAtMs = 0;
      const report = (isSettled: boolean) => {
        if (!isSettled && Date.now() - reportedAtMs < MOVING_REPORT_MS) return;
        reportedAtMs = Date.now();
        const camera = cameraOf(view);
        if (isSettled) ownCamera.current = camera;
        current().onCamera(camera, isSettled);
      };
      const handlerAt = ({ point }: MapMouseEvent) =>
        pressHandlerAt(view, point, [...current().lines, ...current().areas]);

      view.jumpTo(toOptions(ownCamera.current));
      const subscriptions = [
        view.on('move', () => report(false)),
        view.on('moveend', () => report(true)),
        view.on('movestart', ({ originalEvent }) => originalEvent && current().onGesture()),
        view.on('wheel', () => current().onGesture()),
        ...onLongPress(view, (at) => current().onLongPress?.(toLatLon(at))),
        view.on('click', (event) =>
          (handlerAt(event) ?? current().onPress)?.(toLatLon(event.lngLat)),
        ),
        view.on('mousemove', (event) =>
          view.getCanvas().style.setProperty('cursor', handlerAt(event) ? 'pointer' : ''),
        ),
      ];
      setMap((instance.current = view));
      current().onStatus('ready');
      return () => {
        subscriptions.forEach((subscription) => subscription.unsubscribe());
        if (view.isMoving()) current().onCamera(ownCamera.current, true);
        view.stop();
        setMap((instance.current = null));
      };
    }
    const onUnavailable = () => current().onStatus('unavailable');
    return borrowMap({ parent: container.current!, takeUp, onUnavailable });
  }, [isFocused]);

  useEffect(() => {
    if (map) drawLines(map, lines);
  }, [map, lines]);
  useEffect(() => {
    if (map) drawAreas(map, areas);
  }, [map, areas]);
  useEffect(() => {
    if (map) drawAccuracy(map, accuracy);
  }, [map, accuracy]);

  // Two quick taps in an editor are two points, not a zoom.
  const takesTaps = Boolean(props.onPress) && !props.onLongPress;
  useEffect(() => map?.doubleClickZoom[takesTaps ? 'disable' : 'enable'](), [map, takesTaps]);

  const { center, zoom, headingDeg } = props.viewport;
  return (
    <div
      ref={container}
      data-testid="map"
      data-camera={map && [center.lat, center.lon, zoom, headingDeg].join()}
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
    >
      {map && pins.map((pin) => <WebPin key={`${pin.id} ${pin.look.kind}`} map={map} {...pin} />)}
    </div>
  );
}
