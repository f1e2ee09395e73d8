import type { LatLon } from '@/types/geo';

/** The WGS 84 mean radius. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Brings a longitude, or a difference of two, into -180..180. */
export function wrapLon(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function haversineM(a: LatLon, b: LatLon): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const h = sinLat * sinLat + cosines * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(h < 1 ? Math.sqrt(h) : 1);
}

/** Initial bearing, clockwise from north, in 0..360. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonStep = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function destination(from: LatLon, headingDeg: number, distanceM: number): LatLon {
  const arc = distanceM / EARTH_RADIUS_M;
  const heading = headingDeg * RADIANS_PER_DEGREE;
  const lat = from.lat * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading);
  const lonStep = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lon: wrapLon(from.lon + lonStep / RADIANS_PER_DEGREE),
  };
}

/** Linear in degrees, the short way round; meant for neighbouring points of a line. */
export function interpolate(a: LatLon, b: LatLon, fraction: number): LatLon {
  return {
    lat: a.lat + (b.lat - a.lat) * fraction,
    lon: wrapLon(a.lon + wrapLon(b.lon - a.lon) * fraction),
  };
}
