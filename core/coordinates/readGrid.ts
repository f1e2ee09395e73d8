import Mgrs, { Utm } from 'geodesy/mgrs.js';
import type { LatLon } from '@/types/geo';
import { checkedPosition, PositionError } from './PositionError';

const UTM =
  /^(?:utm:? ?)?(?:zone )?(\d{1,2}) ?(north|south|[c-hj-np-x])[ ,]*0?(\d{6}(?:\.\d+)?) ?m? ?e?[ ,;/]+(\d{1,8}(?:\.\d+)?) ?m? ?n?$/;
const MGRS =
  /^(?:mgrs:? ?)?(\d{1,2}) ?([c-hj-np-x]) ?([a-hj-np-z][a-hj-np-v]) ?(\d{2,10}) ?(\d{0,5})$/;
const BANDS = 'cdefghjklmnpqrstuvwx';
const BAND_SLACK_DEG = 0.5;

function converted(convert: () => LatLon): LatLon {
  try {
    const { lat, lon } = convert();
    return checkedPosition(lat, lon);
  } catch {
    throw new PositionError('That zone, easting or northing is outside the UTM grid.');
  }
}

function liesInBand(lat: number, band: string): boolean {
  const southEdge = BANDS.indexOf(band) * 8 - 80;
  return (
    lat >= southEdge - BAND_SLACK_DEG && lat <= southEdge + (band === 'x' ? 12 : 8) + BAND_SLACK_DEG
  );
}

function checkedBand(position: LatLon, band: string): LatLon {
  if (liesInBand(position.lat, band)) return position;
  throw new PositionError(`That northing does not lie in band ${band.toUpperCase()}.`);
}

function readUtm(zone: number, letter: string, eastingM: number, northingM: number): LatLon {
  const inHemisphere = (hemisphere: 'N' | 'S') =>
    converted(() => new Utm(zone, hemisphere, eastingM, northingM).toLatLon());
  if (letter === 'n' || letter === 'north') return inHemisphere('N');
  if (letter === 'south') return inHemisphere('S');
  if (letter !== 's') return checkedBand(inHemisphere(letter > 'n' ? 'N' : 'S'), letter);
  if (northingM < 5e6 && liesInBand(inHemisphere('N').lat, 's')) {
    throw new PositionError(
      `S could be band S, in the north, or the southern hemisphere. Write "${zone} north" or "${zone} south".`,
    );
  }
  return inHemisphere('S');
}

/** Reads UTM or MGRS from tidied lower-case text. */
export function readGrid(text: string): LatLon | null {
  const [, zone, letter, easting, northing] = UTM.exec(text) ?? [];
  if (letter) return readUtm(Number(zone), letter, Number(easting), Number(northing));

  const [, mgrsZone, band, square, first = '', second = ''] = MGRS.exec(text) ?? [];
  if (!band) return null;
  if (second ? first.length !== second.length : first.length % 2 !== 0) {
    throw new PositionError('An MGRS easting and northing have the same number of digits.');
  }
  const reference = `${mgrsZone!.padStart(2, '0')}${band}${square}${first}${second}`.toUpperCase();
  return checkedBand(
    converted(() => Mgrs.parse(reference).toUtm().toLatLon()),
    band,
  );
}
