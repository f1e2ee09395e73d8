import type { Ref } from 'react';
import type { Camera, LatLon, MapViewport } from '@/types/geo';
import type { MapShapes, PinLook } from '@/types/map';

export interface RendererHandle {
  setCamera(camera: Camera, isAnimated: boolean): void;
}

/** What MapRenderer.tsx (Google, on phones) and MapRenderer.web.tsx (MapLibre) both implement. */
export interface MapRendererProps extends Required<MapShapes> {
  ref: Ref<RendererHandle>;
  initialCamera: Camera;
  viewport: MapViewport;
  accuracy?: { center: LatLon; radiusM: number };
  /** Lifts the provider's logo above the drawer. */
  logoLiftPx: number;
  onCamera: (camera: Camera, isSettled: boolean) => void;
  /** The user has begun to move the map. */
  onGesture: () => void;
  onPress?: (position: LatLon) => void;
  onLongPress?: (position: LatLon) => void;
  onStatus: (status: 'ready' | 'unavailable') => void;
}

/** A higher rank lies on top. */
export const PIN_RANKS: Record<PinLook['kind'], number> = {
  cluster: 0,
  marker: 1,
  dot: 2,
  user: 3,
  midpoint: 4,
  handle: 5,
};

export const CAMERA_MOVE_MS = 450;
export const LINE_WIDTH_PX = 4;
export const AREA_OUTLINE_PX = 2;
export const AREA_FILL_OPACITY = 0.2;
export const ACCURACY_OPACITY = 0.15;
