import type { MarkerIcon } from '@/config/choices';
import type { Bounds, LatLon } from './geo';

export interface MapLine {
  id: string;
  /** Keep the array the same between renders: work on a line is cached by it. */
  points: readonly LatLon[];
  color: string;
  widthPx?: number;
  isDashed?: boolean;
  onPress?: () => void;
}

export interface MapArea {
  id: string;
  vertices: readonly LatLon[];
  color: string;
  /** 0 draws the outline alone. */
  fillOpacity?: number;
  onPress?: () => void;
}

export type PinLook =
  | { kind: 'marker'; color: string; icon: MarkerIcon; isSelected?: boolean }
  | { kind: 'cluster'; count: number }
  | { kind: 'handle'; color: string; isSelected?: boolean }
  | { kind: 'midpoint'; color: string }
  | { kind: 'dot'; color: string }
  | { kind: 'user'; shape: 'dot' | 'beam' | 'arrow'; isStale: boolean };

export interface MapPin {
  id: string;
  position: LatLon;
  /** Read by screen readers. */
  label: string;
  look: PinLook;
  /** Clockwise from north; such a pin turns with the map. */
  rotationDeg?: number;
  onPress?: () => void;
  onDrag?: (position: LatLon) => void;
  /** Makes the pin draggable. On phones a drag starts with a long press. */
  onDragEnd?: (position: LatLon) => void;
}

/** Later entries are drawn on top. */
export interface MapShapes {
  lines?: readonly MapLine[];
  areas?: readonly MapArea[];
  pins?: readonly MapPin[];
}

/** What the camera should show, in the part of the map that no drawer or card covers. */
export type MapTarget =
  { bounds: Bounds } | { center?: LatLon; zoom?: number; headingDeg?: number };

export interface MapHandle {
  show(target: MapTarget): void;
}
