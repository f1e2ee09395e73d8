import { shorten } from '@/core/text';
import type { OsmFeature, PolygonRings, Position, Tags } from '@/server/regions/osm/features';
import { crossingsOf, ringArea } from '@/server/regions/osm/multipolygon';
import type { FoundPlace, PlaceKind } from '@/types/geoApi';

export interface IndexedPlace extends FoundPlace {
  /** From 0 to 1. */
  importance: number;
  otherNames: string[];
}

const NAME_MAX_CHARS = 120;
const OTHER_NAMES_MAX = 12;
const OTHER_NAME_KEY = /^((alt|loc|short|official|int)_name|name:(en|fr|de|es|it|ca))$/;
const METRES_PER_FOOT = 0.3048;

/** The first tag of these that a feature carries gives its kind. */
const KIND_BY_TAG: [key: string, values: string[], kind: PlaceKind][] = [
  ['place', ['city'], 'city'],
  ['place', ['town'], 'town'],
  ['place', ['village'], 'village'],
  ['natural', ['peak', 'volcano', 'hill'], 'peak'],
  ['natural', ['saddle'], 'pass'],
  ['mountain_pass', ['yes'], 'pass'],
  ['tourism', ['alpine_hut', 'wilderness_hut'], 'hut'],
  ['shelter_type', ['basic_hut'], 'hut'],
  ['natural', ['spring', 'hot_spring'], 'spring'],
  ['place', ['hamlet', 'suburb', 'quarter', 'neighbourhood', 'isolated_dwelling'], 'hamlet'],
  ['place', ['locality', 'farm', 'island', 'islet'], 'locality'],
  ['landuse', ['reservoir'], 'lake'],
];
const STILL_WATER = [undefined, 'lake', 'reservoir', 'pond', 'lagoon', 'oxbow'];

const IMPORTANCE: Record<PlaceKind, number> = {
  city: 0.8,
  town: 0.65,
  village: 0.45,
  peak: 0.35,
  hut: 0.3,
  pass: 0.25,
  lake: 0.25,
  hamlet: 0.2,
  spring: 0.1,
  locality: 0.05,
};

function kindOf(tags: Tags): PlaceKind | undefined {
  if (tags.natural === 'water' && STILL_WATER.includes(tags.water)) return 'lake';
  return KIND_BY_TAG.find(([key, values]) => values.includes(tags[key] ?? ''))?.[2];
}

/** Heights are mapped as "2943", "2943,5 m" or "9655 ft". Anything else counts as unknown. */
export function taggedHeightM({ ele = '' }: Tags): number | null {
  const parts = /^(-?\d{1,5}(?:[.,]\d{1,2}|\.\d+)?)\s*(m|ft|')?$/.exec(ele.trim());
  if (!parts) return null;
  const value = Number(parts[1]!.replace(',', '.'));
  const heightM = parts[2] && parts[2] !== 'm' ? value * METRES_PER_FOOT : value;
  return heightM > -500 && heightM < 9000 ? Math.round(heightM) : null;
}

/** The middle of the widest stretch half-way up, which lies inside even a crescent-shaped lake. */
export function positionInside(rings: PolygonRings): Position {
  const lats = rings[0]!.map(([, lat]) => lat).sort((a, b) => a - b);
  const lat = (lats[0]! + lats.at(-1)!) / 2;
  const lons = rings.flatMap((ring) => crossingsOf(ring, lat)).sort((a, b) => a - b);
  let widest = 0;
  for (let index = 2; index + 1 < lons.length; index += 2) {
    if (lons[index + 1]! - lons[index]! > lons[widest + 1]! - lons[widest]!) widest = index;
  }
  return lons.length > 1 ? [(lons[widest]! + lons[widest + 1]!) / 2, lat] : rings[0]![0]!;
}

function positionOf(feature: OsmFeature): Position | null {
  if (feature.type === 'node') return feature.position;
  if (feature.type === 'way') return feature.isClosed ? positionInside([feature.positions]) : null;
  return positionInside(
    feature.polygons.reduce((a, b) => (ringArea(b[0]!) > ringArea(a[0]!) ? b : a)),
  );
}

export function placeOfFeature(feature: OsmFeature): IndexedPlace | null {
  const { tags } = feature;
  const name = tags.name?.trim();
  const kind = name && kindOf(tags);
  const position = kind && positionOf(feature);
  if (!position) return null;
  const ele = taggedHeightM(tags);
  const fame = tags.wikipedia || tags.wikidata ? 0.1 : 0;
  const stature = kind === 'peak' ? Math.min(Math.max(ele ?? 0, 0) / 20_000, 0.25) : 0;
  const otherNames = Object.entries(tags)
    .filter(([key]) => OTHER_NAME_KEY.test(key))
    .flatMap(([, names]) => names.split(';'));
  const tidy = (text: string) => shorten(text.replace(/\p{Cc}/gu, ' ').trim(), NAME_MAX_CHARS);
  return {
    name: tidy(name),
    kind,
    lat: Number(position[1].toFixed(7)),
    lon: Number(position[0].toFixed(7)),
    ele,
    importance: IMPORTANCE[kind] + fame + stature,
    otherNames: [...new Set(otherNames)].slice(0, OTHER_NAMES_MAX).map(tidy),
  };
}
