import { metresPerPixel } from '@/core/geo/mercator';
import { LABEL_STYLES, type LabelKind } from '@/server/outdoor/labelStyles';
import type { Tags } from '@/server/regions/osm/features';
import { taggedHeightM } from '@/server/search/placeOfFeature';
import type { LatLon } from '@/types/geo';
import { LAKE_TAGS, tagMatcher } from './classify';

export interface Label extends LatLon {
  kind: LabelKind;
  name: string;
  heightM: number | null;
  /** Of an area; 0 for a point. */
  widthM: number;
  fromZoom: number;
  /** Decides between labels of one kind: the greater wins. */
  weight: number;
}

const labelKind = tagMatcher<LabelKind>({
  city: 'place=city',
  town: 'place=town',
  village: 'place=village',
  hamlet: 'place=hamlet|suburb',
  island: 'place=island',
  peak: 'natural=peak|volcano',
  pass: 'natural=saddle mountain_pass=yes',
  hut: 'tourism=alpine_hut',
  shelter: 'tourism=wilderness_hut shelter_type=basic_hut|weather_shelter|lean_to|rock_shelter',
  campsite: 'tourism=camp_site',
  spring: 'natural=spring amenity=drinking_water',
  viewpoint: 'tourism=viewpoint',
  carPark: 'amenity=parking',
  lake: `${LAKE_TAGS} natural=glacier`,
  locality: 'place=locality|isolated_dwelling|neighbourhood',
});

const MAX_NAME_LENGTH = 60;
/** A lake is named from the zoom at which it is about this wide. */
const NAMED_AREA_PX = 14;
const WITHIN_THE_FONT =
  /^[\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{sc=Armn}\p{sc=Geor}\p{M}\p{N}\p{P}\p{S} ]+$/u;

/** The first name that the font can write; empty where there is none. */
export function nameOf(tags: Tags): string {
  const names = [tags.name, tags['piste:name'], tags['name:en'], tags.int_name];
  const name = names.find(
    (one) => one && one.length <= MAX_NAME_LENGTH && WITHIN_THE_FONT.test(one),
  );
  return name?.trim() ?? '';
}

/** `locate` is called only for a feature that gets a label. */
export function labelOf(tags: Tags, locate: () => LatLon & { widthM: number }): Label | null {
  const kind = labelKind(tags);
  if (!kind || tags.access === 'private' || tags.water === 'river') return null;
  const { widthM, ...position } = locate();
  const heightM = LABEL_STYLES[kind].showsHeight ? taggedHeightM(tags) : null;
  let { fromZoom } = LABEL_STYLES[kind];
  if (kind === 'lake') {
    const fittingZoom = Math.log2((NAMED_AREA_PX * metresPerPixel(position.lat, 0)) / widthM);
    fromZoom = Math.min(15, Math.max(fromZoom, Math.ceil(fittingZoom)));
  }
  // Towns are full of both, which would bury the ones that matter on a hill.
  if (tags.amenity === 'drinking_water' || /underground|multi-storey/.test(tags.parking ?? ''))
    fromZoom = 16;
  const name = nameOf(tags);
  if (kind === 'peak' && !name) fromZoom = 13;
  const weight = heightM ?? (Number(tags.population) || widthM);
  return { ...position, kind, name, heightM, widthM, fromZoom, weight };
}
