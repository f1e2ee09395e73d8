import { LatLon as GridPoint } from 'geodesy/mgrs.js';
import type { LatLon } from '@/types/geo';

const UTM_LAT_RANGE = [-80, 84] as const;

/** Six decimals are 11 cm. Never "-0" and never an exponent. */
export function degreesText(degrees: number): string {
  return (Math.round(degrees * 1e6) / 1e6 + 0).toFixed(6);
}

export function decimalText({ lat, lon }: LatLon): string {
  return `${degreesText(lat)}, ${degreesText(lon)}`;
}

// The angle is rounded once, to whole steps, and then divided: that is what rules out 17′60″.
function eachAngle(
  { lat, lon }: LatLon,
  stepsPerDegree: number,
  write: (steps: number, letter: string) => string,
) {
  const angle = (degrees: number, letters: string) => {
    const steps = Math.round(Math.abs(degrees) * stepsPerDegree);
    return write(steps, letters[degrees < 0 && steps > 0 ? 1 : 0]!);
  };
  return `${angle(lat, 'NS')} ${angle(lon, 'EW')}`;
}

const padded = (value: number, decimals: number) =>
  (value < 10 ? '0' : '') + value.toFixed(decimals);

export function dmsText(position: LatLon): string {
  return eachAngle(position, 36_000, (tenths, letter) => {
    const [degrees, minutes] = [Math.floor(tenths / 36_000), Math.floor(tenths / 600) % 60];
    return `${degrees}°${padded(minutes, 0)}′${padded((tenths % 600) / 10, 1)}″${letter}`;
  });
}

export function degreesMinutesText(position: LatLon): string {
  return eachAngle(position, 60_000, (thousandths, letter) => {
    return `${letter} ${Math.floor(thousandths / 60_000)}°${padded((thousandths % 60_000) / 1000, 3)}′`;
  });
}

/** Null near the poles, which UTM does not cover. */
export function utmText(position: LatLon): string | null {
  // Rounded, because the library fails within a hair of the equator and of 180°.
  const [lat, lon] = [Number(degreesText(position.lat)), Number(degreesText(position.lon))];
  if (lat < UTM_LAT_RANGE[0] || lat > UTM_LAT_RANGE[1]) return null;
  const utm = new GridPoint(lat, lon === 180 ? -180 : lon).toUtm();
  // Band S (32° to 40° north) would be taken for "south"; N is northern however it is read.
  const band = 'CDEFGHJKLMNPQRNTUVWXX'[Math.floor(lat / 8) + 10];
  return `${utm.zone}${band} ${Math.round(utm.easting)} ${Math.round(utm.northing)}`;
}
