import type { Bounds, Camera, LatLon } from '@/types/geo';
import { widthDeg, wrapBounds } from './bounds';
import { latAtMercatorY, lonAtMercatorX, mercatorX, mercatorY, TILE_SIZE_PX } from './mercator';
import { RADIANS_PER_DEGREE, wrapLon } from './sphere';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
const FIT_MAX_ZOOM = 16;
const FIT_MARGIN_PX = 36;

export interface Size {
  width: number;
  height: number;
}

/** How much of each edge of the map is covered by drawers and cards, in pixels. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The position that lies this many pixels right of and below the camera's centre. */
export function positionAtOffset(camera: Camera, rightPx: number, downPx: number): LatLon {
  const worldPx = TILE_SIZE_PX * 2 ** camera.zoom;
  const sin = Math.sin(camera.headingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(camera.headingDeg * RADIANS_PER_DEGREE);
  return {
    lat: latAtMercatorY(mercatorY(camera.center.lat) + (rightPx * sin + downPx * cos) / worldPx),
    lon: wrapLon(
      lonAtMercatorX(mercatorX(camera.center.lon) + (rightPx * cos - downPx * sin) / worldPx),
    ),
  };
}

/** The north-up box round everything that the camera shows. */
export function visibleBounds({ center, zoom, headingDeg }: Camera, size: Size): Bounds {
  const worldPx = TILE_SIZE_PX * 2 ** zoom;
  const sin = Math.abs(Math.sin(headingDeg * RADIANS_PER_DEGREE));
  const cos = Math.abs(Math.cos(headingDeg * RADIANS_PER_DEGREE));
  const halfWidth = (size.width * cos + size.height * sin) / 2 / worldPx;
  const halfHeight = (size.width * sin + size.height * cos) / 2 / worldPx;
  const y = mercatorY(center.lat);
  return wrapBounds({
    s: latAtMercatorY(Math.min(1, y + halfHeight)),
    w: center.lon - halfWidth * 360,
    n: latAtMercatorY(Math.max(0, y - halfHeight)),
    e: center.lon + halfWidth * 360,
  });
}

/** Shifts the camera so that its centre shows in the middle of the uncovered part of the map. */
export function clearOfPadding(camera: Camera, { top, right, bottom, left }: Padding): Camera {
  return { ...camera, center: positionAtOffset(camera, (right - left) / 2, (bottom - top) / 2) };
}

/** The north-up camera at which the box fills the uncovered part; pass it to `clearOfPadding`. */
export function cameraFitting(bounds: Bounds, size: Size, padding: Padding): Camera {
  const room = (px: number) => Math.max(px - 2 * FIT_MARGIN_PX, FIT_MARGIN_PX) / TILE_SIZE_PX;
  const [north, south] = [mercatorY(bounds.n), mercatorY(bounds.s)];
  const zoom = Math.log2(
    Math.min(
      room(size.width - padding.left - padding.right) / (widthDeg(bounds) / 360),
      room(size.height - padding.top - padding.bottom) / (south - north),
    ),
  );
  return {
    center: {
      lat: latAtMercatorY((north + south) / 2),
      lon: wrapLon(bounds.w + widthDeg(bounds) / 2),
    },
    zoom: Math.max(MIN_ZOOM, Math.min(FIT_MAX_ZOOM, zoom)),
    headingDeg: 0,
  };
}
