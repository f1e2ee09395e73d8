import { type Map as MapLibre, Marker } from 'maplibre-gl';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { wrapLon } from '@/core/geo/sphere';
import type { MapPin } from '@/types/map';
import { PinView, standsOnTip } from './PinView';
import { PIN_RANKS } from './rendererContract';

interface WebPinProps extends MapPin {
  map: MapLibre;
}

function Pin({ map, id, position, label, look, rotationDeg, ...handlers }: WebPinProps) {
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        anchor: standsOnTip(look) ? 'bottom' : 'center',
        subpixelPositioning: true,
      }),
  );
  const isDragging = useRef(false);
  // A move that is refused changes no position, and the pin must still go back.
  const [drops, setDrops] = useState(0);
  const isDraggable = Boolean(handlers.onDragEnd);
  const isInteractive = isDraggable || Boolean(handlers.onPress);

  const report = useEffectEvent((handler: 'onDrag' | 'onDragEnd') => {
    const { lat, lng } = marker.getLngLat();
    isDragging.current = handler === 'onDrag';
    handlers[handler]?.({ lat, lon: wrapLon(lng) });
    if (handler === 'onDragEnd') setDrops((count) => count + 1);
  });
  const press = useEffectEvent((event: Event) => {
    // Left to bubble, it would count as a press on the map too.
    event.stopPropagation();
    handlers.onPress?.();
  });

  useEffect(() => {
    if (!isDragging.current) marker.setLngLat([position.lon, position.lat]);
  }, [marker, position, drops]);

  useEffect(() => {
    marker.setDraggable(isDraggable);
    const element = marker.getElement();
    const cursor = isDraggable ? 'grab' : 'pointer';
    element.style.setProperty('cursor', cursor);
    element.style.setProperty('pointer-events', isInteractive ? 'auto' : 'none');
    element.style.setProperty('z-index', String(PIN_RANKS[look.kind]));
    element.setAttribute('role', isInteractive ? 'button' : 'img');
    element.setAttribute('tabindex', isInteractive ? '0' : '-1');
    element.setAttribute('aria-label', label);
    element.setAttribute('data-testid', `map-pin:${id}`);
  }, [marker, id, label, look.kind, isDraggable, isInteractive]);

  useEffect(() => {
    marker
      .setRotationAlignment(rotationDeg === undefined ? 'viewport' : 'map')
      .setRotation(rotationDeg ?? 0);
  }, [marker, rotationDeg]);

  // Last, since each setting above would place a marker anew once it is on the map.
  useEffect(() => {
    const stop = new AbortController();
    const element = marker.addTo(map).getElement();
    const subscriptions = [
      marker.on('drag', () => report('onDrag')),
      marker.on('dragend', () => report('onDragEnd')),
    ];
    element.addEventListener('click', (event) => press(event), stop);
    element.addEventListener('keydown', (event) => event.key === 'Enter' && press(event), stop);
    return () => {
      stop.abort();
      subscriptions.forEach((subscription) => subscription.unsubscribe());
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(
    <div style={{ display: 'flex', pointerEvents: 'none' }}>
      <PinView look={look} />
    </div>,
    marker.getElement(),
  );
}

/** Two components, since React 19.2 never renews the effect events of one that is memoised. */
export const WebPin = memo(function WebPin(props: WebPinProps) {
  return <Pin {...props} />;
});
