import type { Bounds, LatLon } from '@/types/geo';
import { wrapLon } from './sphere';

export function widthDeg({ w, e }: Bounds): number {
  return e >= w ? e - w : e - w + 360;
}

export function centerOf(bounds: Bounds): LatLon {
  return { lat: (bounds.s + bounds.n) / 2, lon: wrapLon(bounds.w + widthDeg(bounds) / 2) };
}

/** Takes longitudes that may run past ±180°, as a map that has been panned round gives them. */
export function wrapBounds({ s, w, n, e }: Bounds): Bounds {
  return e - w >= 360 ? { s, w: -180, n, e: 180 } : { s, w: wrapLon(w), n, e: wrapLon(e) };
}

/** The box round at least one point, taking the short way from each point to the next. */
export function boundsOf(points: readonly LatLon[]): Bounds {
  let s = Infinity;
  let w = Infinity;
  let n = -Infinity;
  let e = -Infinity;
  let lon = points[0]?.lon ?? 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    lon = point.lon + 360 * Math.round((lon - point.lon) / 360);
    if (point.lat < s) s = point.lat;
    if (point.lat > n) n = point.lat;
    if (lon < w) w = lon;
    if (lon > e) e = lon;
  }
  return wrapBounds({ s, w, n, e });
}

function spansLon({ w, e }: Bounds, lon: number): boolean {
  return w <= e ? lon >= w && lon <= e : lon >= w || lon <= e;
}

export function contains(bounds: Bounds, { lat, lon }: LatLon): boolean {
  return lat >= bounds.s && lat <= bounds.n && spansLon(bounds, lon);
}

export function intersects(a: Bounds, b: Bounds): boolean {
  return a.s <= b.n && b.s <= a.n && (spansLon(a, b.w) || spansLon(b, a.w));
}
