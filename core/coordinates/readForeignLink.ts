import type { Place } from '@/types/place';
import { markerName } from './placeLinks';
import { checkedPosition, PositionError } from './PositionError';

const NUMBER = String.raw`([+-]?\d+(?:\.\d+)?)`;
const GEO_URI = new RegExp(
  String.raw`\bgeo:${NUMBER}, ?${NUMBER}(?:,${NUMBER})?(;[^\s?]*)?(?:\?(.*))?`,
  'i',
);
const LABELLED_PAIR = new RegExp(
  String.raw`^(?:loc:)? ?${NUMBER}, ?${NUMBER} ?(?:\((.*)\))?(?:\s|$)`,
  's',
);
const pattern = (source: string) => new RegExp(source.replace(/#N/g, NUMBER));

// A pin comes before the centre of the view, which most links carry as well.
const PIN_PATTERNS = ['!3d#N!4d#N', '/(?:place|search|dir/[^/]*)/#N,[+ ]?#N(?:[/?]|$)'].map(
  pattern,
);
const PIN_PARAMETERS = ['q', 'query', 'coordinate', 'destination', 'daddr', 'pt', 'll'];
const VIEW_PATTERNS = ['@#N,#N', String.raw`[#&]map=[\d.]+/#N/#N`, String.raw`#[\d.]+/#N/#N`].map(
  pattern,
);
const LON_FIRST_HOSTS = /^https?:\/\/[^/]*\b(yandex|2gis)\./i;

function readPair(text: string | null): Place | null {
  const [, lat, lon, label] = LABELLED_PAIR.exec(text ?? '') ?? [];
  return lat ? { lat: Number(lat), lon: Number(lon), name: markerName(label) } : null;
}

const checked = (place: Place): Place => ({ ...place, ...checkedPosition(place.lat, place.lon) });

/** RFC 5870, with Android's `?q=lat,lon(Label)`. */
export function readGeoUri(text: string): Place | null {
  const [, lat, lon, ele, parameters = '', query] = GEO_URI.exec(text) ?? [];
  if (!lat) {
    if (/^geo:/i.test(text)) throw new PositionError('A geo link looks like geo:45.8326,6.8652.');
    return null;
  }
  if (/;crs=(?!wgs84\b)/i.test(parameters))
    throw new PositionError('That geo link is not in WGS 84.');
  const search = new URLSearchParams(query).get('q');
  const queried = readPair(search);
  if (queried) return checked(queried);
  if (search && Number(lat) === 0 && Number(lon) === 0) {
    throw new PositionError(
      `That link has no coordinates. Search for "${markerName(search)}" instead.`,
    );
  }
  return checked({
    lat: Number(lat),
    lon: Number(lon),
    ele: ele ? Number(ele) : undefined,
    name: markerName(search),
  });
}

function firstMatch(patterns: RegExp[], url: string): Place | null {
  const [, lat, lon] = patterns.map((each) => each.exec(url)).find(Boolean) ?? [];
  return lat ? { lat: Number(lat), lon: Number(lon) } : null;
}

/** Links of Google, Apple, OpenStreetMap and their like, read without the network. */
export function readMapLink(text: string): Place | null {
  const url = /https?:\/\/\S+/i.exec(text)?.[0].replace(/%2C/gi, ',');
  if (!url) return null;
  const query = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
  const isLonFirst = LON_FIRST_HOSTS.test(url);
  const inParameter = [...PIN_PARAMETERS, ...(isLonFirst ? ['m'] : [])]
    .map((name) => readPair(query.get(name)))
    .find(Boolean);
  const found =
    firstMatch(PIN_PATTERNS, url) ??
    readPair(`${query.get('mlat')},${query.get('mlon')}`) ??
    (inParameter && isLonFirst ? { lat: inParameter.lon, lon: inParameter.lat } : inParameter) ??
    readPair(`${query.get('lat')},${query.get('lon') ?? query.get('lng')}`) ??
    (isLonFirst ? null : firstMatch(VIEW_PATTERNS, url));
  if (!found) {
    throw new PositionError(
      'That link holds no coordinates. Open it, and copy the coordinates or the full address.',
    );
  }
  const title = query.get('name') ?? (readPair(query.get('q')) ? null : query.get('q'));
  return checked({ ...found, name: found.name ?? markerName(title) });
}
