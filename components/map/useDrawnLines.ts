import { useMemo, useState } from 'react';
import { type Size, visibleBounds } from '@/core/geo/camera';
import {
  latAtMercatorY,
  lonAtMercatorX,
  mercatorX,
  mercatorY,
  metresPerPixel,
} from '@/core/geo/mercator';
import { DrawableLine } from '@/core/geo/simplify';
import type { Camera, LatLon } from '@/types/geo';
import type { MapLine } from '@/types/map';

// Shorter lines cost less to draw whole than to thin.
const WHOLE_UP_TO_POINTS = 300;
const TOLERANCE_PX = 0.4;
const MARGIN_PX = 512;

/** Lines thinned for the view. The view is snapped to a grid, so that small moves change nothing. */
export function useDrawnLines(lines: readonly MapLine[], camera: Camera, size: Size): MapLine[] {
  const [prepared] = useState(() => new WeakMap<readonly LatLon[], DrawableLine>());
  const zoom = Math.floor(camera.zoom);
  const snap = (mercator: number) => Math.round(mercator * 2 ** zoom) / 2 ** zoom;
  const lat = latAtMercatorY(snap(mercatorY(camera.center.lat)));
  const lon = lonAtMercatorX(snap(mercatorX(camera.center.lon)));
  const sidePx = Math.hypot(size.width, size.height) + 2 * MARGIN_PX;

  return useMemo(() => {
    const view = visibleBounds(
      { center: { lat, lon }, zoom, headingDeg: 0 },
      { width: sidePx, height: sidePx },
    );
    const toleranceM = 2 ** Math.floor(Math.log2(metresPerPixel(lat, zoom) * TOLERANCE_PX));
    // iOS keeps drawing the old line when given fewer than two points.
    return lines
      .filter((line) => line.points.length > 1)
      .map((line) => {
        if (line.points.length <= WHOLE_UP_TO_POINTS) return line;
        if (!prepared.has(line.points)) prepared.set(line.points, new DrawableLine(line.points));
        return { ...line, points: prepared.get(line.points)!.pointsIn(view, toleranceM) };
      });
  }, [lines, lat, lon, zoom, sidePx, prepared]);
}
