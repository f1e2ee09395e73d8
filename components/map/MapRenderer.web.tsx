import { type LngLat, Map as MapLibre, type MapMouseEvent } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/camera';
import { wrapLon } from '@/core/geo/sphere';
import type { Camera } from '@/types/geo';
import { CAMERA_MOVE_MS, type MapRendererProps } from './rendererContract';
import { useWebTileLayers } from './useWebTileLayers';
import { WebPin } from './WebPin';
import { addShapeLayers, drawAccuracy, drawAreas, drawLines, pressHandlerAt } from './webShapes';

// MapLibre counts zoom in 512-pixel tiles, everything else here in 256-pixel ones.
const ZOOM_OFFSET = 1;
const MOVING_REPORT_MS = 150;
const LONG_PRESS_MS = 500;
const JUMP_BEYOND_ZOOMS = 4;

const toOptions = ({ center, zoom, headingDeg }: Camera) => ({
  center: [center.lon, center.lat] as [number, number],
  zoom: zoom - ZOOM_OFFSET,
  bearing: headingDeg,
});
const toLatLon = ({ lat, lng }: LngLat) => ({ lat, lon: wrapLon(lng) });

/** Right-click with a mouse; with a finger, a timer, since Safari sends no event for it. */
function onLongPress(map: MapLibre, listener: (at: LngLat) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasFired = false;
  map.on('contextmenu', ({ lngLat }) => listener(lngLat));
  map.on('touchstart', ({ lngLat, points }) => {
    clearTimeout(timer);
    hasFired = false;
    if (points.length > 1) return;
    timer = setTimeout(() => {
      hasFired = true;
      listener(lngLat);
    }, LONG_PRESS_MS);
  });
  map.on('touchend', ({ originalEvent }) => hasFired && originalEvent.preventDefault());
  for (const event of ['touchend', 'touchcancel', 'movestart', 'remove'] as const) {
    map.on(event, () => clearTimeout(timer));
  }
}

export function MapRenderer({ ref, ...props }: MapRendererProps) {
  const { lines, areas, pins, accuracy } = props;
  const container = useRef<HTMLDivElement>(null);
  const instance = useRef<MapLibre | null>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  useWebTileLayers(map, props.viewport);

  useImperativeHandle(ref, () => ({
    setCamera(camera, isAnimated) {
      const view = instance.current;
      const options = toOptions(camera);
      // A long glide would fetch every tile on the way.
      const isNear =
        view?.getBounds().contains(options.center) &&
        Math.abs(view.getZoom() - options.zoom) < JUMP_BEYOND_ZOOMS;
      view?.easeTo({ ...options, duration: isAnimated && isNear ? CAMERA_MOVE_MS : 0 });
    },
  }));

  const current = useEffectEvent(() => props);

  useEffect(() => {
    let view: MapLibre;
    try {
      view = new MapLibre({
        container: container.current!,
        style: { version: 8, sources: {}, layers: [] },
        ...toOptions(current().initialCamera),
        minZoom: MIN_ZOOM - ZOOM_OFFSET,
        maxZoom: MAX_ZOOM - ZOOM_OFFSET,
        maxPitch: 0,
        attributionControl: false,
      });
    } catch {
      // The browser has no WebGL.
      return current().onStatus('unavailable');
    }
    instance.current = view;
    let reportedAtMs = 0;
    const report = (isSettled: boolean) => {
      if (!isSettled && Date.now() - reportedAtMs < MOVING_REPORT_MS) return;
      reportedAtMs = Date.now();
      const [center, zoom] = [toLatLon(view.getCenter()), view.getZoom() + ZOOM_OFFSET];
      current().onCamera({ center, zoom, headingDeg: (view.getBearing() + 360) % 360 }, isSettled);
    };
    const handlerAt = ({ point }: MapMouseEvent) =>
      pressHandlerAt(view, point, [...current().lines, ...current().areas]);

    view.on('move', () => report(false));
    view.on('moveend', () => report(true));
    view.on('movestart', ({ originalEvent }) => originalEvent && current().onGesture());
    view.on('wheel', () => current().onGesture());
    onLongPress(view, (at) => current().onLongPress?.(toLatLon(at)));
    view.once('style.load', () => {
      addShapeLayers(view);
      view.on('click', (event) =>
        (handlerAt(event) ?? current().onPress)?.(toLatLon(event.lngLat)),
      );
      view.on('mousemove', (event) =>
        view.getCanvas().style.setProperty('cursor', handlerAt(event) ? 'pointer' : ''),
      );
      setMap(view);
      current().onStatus('ready');
    });
    return () => {
      instance.current = null;
      view.remove();
    };
  }, []);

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
