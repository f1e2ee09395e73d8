import {
  BUILT_STYLES,
  GROUND_STYLES,
  WATER_STYLES,
  WATERWAY_STYLES,
  WAY_STYLES,
} from '@/config/outdoorStyle';
import type { Theme } from '@/server/outdoor/mapFiles';
import type { Tags } from '@/server/regions/osm/features';

export interface Drawing {
  theme: Theme;
  kind: string;
  fromZoom: number;
}

type WayKind = keyof typeof WAY_STYLES;

/** From rules such as `{forest: 'natural=wood landuse=forest'}`; the first that matches wins. */
export function tagMatcher<Kind extends string>(rules: Partial<Record<Kind, string>>) {
  const pairs = Object.entries(rules as Record<string, string>).flatMap(([kind, text]) =>
    text.split(' ').map((rule) => {
      const [key = '', values = ''] = rule.split('=');
      return { kind: kind as Kind, key, values: new Set(values.split('|')) };
    }),
  );
  return (tags: Tags) => pairs.find(({ key, values }) => values.has(tags[key]!))?.kind;
}

const groundKind = tagMatcher<keyof typeof GROUND_STYLES>({
  glacier: 'natural=glacier',
  rock: 'natural=bare_rock|rock landuse=quarry',
  scree: 'natural=scree|shingle',
  sand: 'natural=beach|sand',
  wetland: 'natural=wetland',
  forest: 'natural=wood landuse=forest',
  scrub: 'natural=scrub|heath',
  grass: 'natural=grassland|fell landuse=meadow|grass leisure=park|golf_course|pitch',
  farmland: 'landuse=farmland|orchard|vineyard|allotments',
  builtUp: 'landuse=residential|commercial|industrial|retail',
});

export const LAKE_TAGS = 'natural=water landuse=reservoir waterway=riverbank';
const waterKind = tagMatcher({ lake: LAKE_TAGS });

const waterwayKind = tagMatcher<keyof typeof WATERWAY_STYLES>({
  river: 'waterway=river|canal',
  stream: 'waterway=stream',
});

const baseKind = tagMatcher<WayKind>({
  motorway: 'highway=motorway|motorway_link',
  mainRoad: 'highway=trunk|trunk_link|primary|primary_link',
  secondaryRoad: 'highway=secondary|secondary_link|tertiary|tertiary_link',
  street: 'highway=residential|unclassified|living_street|road',
  serviceRoad: 'highway=service|pedestrian',
  track: 'highway=track',
  viaFerrata: 'highway=via_ferrata',
  path: 'highway=path|bridleway',
  footway: 'highway=footway|cycleway|steps',
  railway: 'railway=rail|narrow_gauge|funicular',
  lift: 'aerialway=cable_car|gondola|mixed_lift|chair_lift|drag_lift|t-bar|j-bar|platter|rope_tow',
  cliff: 'natural=cliff',
});

const gradedKind = tagMatcher<WayKind>({
  easyPath: 'sac_scale=strolling|hiking',
  mountainPath: 'sac_scale=mountain_hiking|demanding_mountain_hiking',
  alpinePath: 'sac_scale=alpine_hiking|demanding_alpine_hiking|difficult_alpine_hiking',
});

const downhillKind = tagMatcher<WayKind>({
  novicePiste: 'piste:difficulty=novice',
  easyPiste: 'piste:difficulty=easy',
  intermediatePiste: 'piste:difficulty=intermediate',
  advancedPiste: 'piste:difficulty=advanced|expert|freeride|extreme',
});

const isSet = (value: string | undefined) => value !== undefined && value !== 'no';

function travelKind(tags: Tags): WayKind | undefined {
  const kind = baseKind(tags);
  if (kind === 'path' || kind === 'footway') {
    if (tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;
    return isSet(tags.via_ferrata_scale) ? 'viaFerrata' : (gradedKind(tags) ?? kind);
  }
  if (!kind || tags.tunnel !== 'yes') return kind;
  return kind === 'serviceRoad' ? undefined : 'tunnel';
}

function pisteKind(tags: Tags): WayKind | undefined {
  const type = tags['piste:type'];
  if (type === 'downhill') return downhillKind(tags) ?? 'otherPiste';
  return type === 'nordic' || type === 'skitour' ? 'otherPiste' : undefined;
}

function drawing<Kind extends string>(
  theme: Theme,
  styles: Record<Kind, { fromZoom: number }>,
  kind: Kind | undefined | false,
): Drawing[] {
  return kind ? [{ theme, kind, fromZoom: styles[kind].fromZoom }] : [];
}

/** A way may be several things at once, such as a track that is a piste in winter. */
export function lineDrawings(tags: Tags): Drawing[] {
  if (tags.area === 'yes') return [];
  const waterway = !isSet(tags.tunnel) && waterwayKind(tags);
  const isSeasonal = waterway && isSet(tags.intermittent);
  const isBorder = tags.boundary === 'administrative' && tags.admin_level === '2';
  return [
    ...drawing('waterways', WATERWAY_STYLES, isSeasonal ? 'seasonalStream' : waterway),
    ...drawing('ways', WAY_STYLES, travelKind(tags)),
    ...drawing('ways', WAY_STYLES, pisteKind(tags)),
    ...drawing('ways', WAY_STYLES, isBorder && !isSet(tags.maritime) && 'border'),
  ];
}

export function areaDrawings(tags: Tags): Drawing[] {
  const isCarPark = tags.amenity === 'parking' && tags.parking !== 'underground';
  return [
    ...drawing('ground', GROUND_STYLES, groundKind(tags)),
    ...drawing('water', WATER_STYLES, waterKind(tags)),
    ...drawing(
      'built',
      BUILT_STYLES,
      isSet(tags.building) ? 'building' : isCarPark && 'carParkArea',
    ),
  ];
}
