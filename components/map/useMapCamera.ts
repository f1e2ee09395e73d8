import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import {
  cameraFitting,
  clearOfPadding,
  type Padding,
  positionAtOffset,
  type Size,
  visibleBounds,
} from '@/core/geo/camera';
import type { Camera, MapViewport } from '@/types/geo';
import type { MapTarget } from '@/types/map';
import type { RendererHandle } from './rendererContract';

// Room for the buttons and the scale bar, beyond the margin that every fit has.
const BUTTONS_PX = 36;
const SCALE_PX = 16;

/**
 * Moves the camera to targets and reports where it is. The last target is kept in the clear as
 * drawers and cards come and go, until the user moves or taps the map.
 */
export function useMapCamera(start: Camera, size: Size, padding: Padding, firstTarget?: MapTarget) {
  const renderer = useRef<RendererHandle>(null);
  const resolve = (target: MapTarget, from: Camera): Camera => {
    const { top, right, bottom, left } = padding;
    if ('bounds' in target) {
      const clear = { ...padding, right: right + BUTTONS_PX, bottom: bottom + SCALE_PX };
      return clearOfPadding(cameraFitting(target.bounds, size, clear), clear);
    }
    const center = target.center ?? positionAtOffset(from, (left - right) / 2, (top - bottom) / 2);
    const { zoom = from.zoom, headingDeg = from.headingDeg } = target;
    return clearOfPadding({ center, zoom, headingDeg }, padding);
  };

  const [initialCamera] = useState(() => (firstTarget ? resolve(firstTarget, start) : start));
  const [{ camera, isSettled }, setReported] = useState({ camera: initialCamera, isSettled: true });
  const heldTarget = useRef(firstTarget);
  // Where the camera is going, so that a second move does not freeze the first one half-way.
  const aim = useRef<Camera | null>(null);

  function show(target: MapTarget, isAnimated = true) {
    heldTarget.current = target;
    aim.current = resolve(target, aim.current ?? camera);
    renderer.current?.setCamera(aim.current, isAnimated);
  }

  const showAgain = useEffectEvent(() => heldTarget.current && show(heldTarget.current, false));
  useEffect(() => {
    showAgain();
  }, [padding.top, padding.bottom, padding.left, size.width, size.height]);

  const viewport = useMemo<MapViewport>(
    () => ({ ...camera, bounds: visibleBounds(camera, size) }),
    [camera, size],
  );

  return {
    renderer,
    initialCamera,
    viewport,
    isSettled,
    show,
    onCamera: (next: Camera, hasSettled: boolean) =>
      setReported({ camera: next, isSettled: hasSettled }),
    releaseTarget() {
      heldTarget.current = undefined;
      aim.current = null;
    },
  };
}
