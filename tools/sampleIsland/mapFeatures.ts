import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import type { Tags } from '@/server/regions/osm/features';
import { EAST_TOP, NORTH_TOP, SHORE, STREAMS, SUMMIT, TARN, WEST_TOP } from './landform';
import { OsmFile } from './OsmFile';
import type { Relief } from './relief';
import { drawn, meander, named, noise, roughened, rounded, toLatLon, type Spot } from './sketch';

const { spots } = SAMPLE_ISLAND;
const VILLAGE = named('village');
const CAR_PARK = named('carPark');
const SPRING = named('spring');
const HUT = named('hut');
const PASS = named('pass');
const VIEWPOINT = named('viewpoint');
const FARM: Spot = [620, -2080];
const COVE: Spot = [-620, 2900];
const LIGHTHOUSE: Spot = [1680, -3560];
const TARN_FORK: Spot = [-520, 60];
const WEST_END: Spot = [-1250, -2560];

const path = (grade: string, name?: string): Tags => ({
  highway: 'path',
  sac_scale: grade,
  ...(name && { name }),
});
const loop = (grade: string) => path(grade, 'Storybook Loop');

/** Start, the bends on the way, end, tags. */
const TRAILS: [Spot, string, Spot, Tags][] = [
  [CAR_PARK, '-620 -1700, -520 -1520, -850 -1440, -960 -1180', SPRING, loop('hiking')],
  [
    SPRING,
    `-560 -800, -420 -660, -820 -640, -900 -560, -480 -500, -380 -420, -760 -390, -830 -320,
      -470 -270, -380 -200, -660 -150, -700 -80`,
    TARN_FORK,
    loop('mountain_hiking'),
  ],
  [TARN_FORK, '-590 240', HUT, loop('mountain_hiking')],
  [
    HUT,
    '-560 640, -900 740, -600 830, -560 900, -950 960, -1000 1030, -760 1110',
    PASS,
    loop('mountain_hiking'),
  ],
  [PASS, '-620 1330, -300 1450, 0 1390, 200 1480', SUMMIT, loop('demanding_mountain_hiking')],
  [
    SUMMIT,
    '560 1250, 800 1200, 760 1060, 1020 880, 1130 590, 1340 400',
    EAST_TOP,
    loop('demanding_mountain_hiking'),
  ],
  [EAST_TOP, '1530 -100, 1420 -350, 1500 -600, 1340 -850', VIEWPOINT, loop('mountain_hiking')],
  [
    VIEWPOINT,
    '1330 -1400, 1000 -1380, 940 -1450, 1250 -1680, 1200 -1760, 820 -1720, 760 -1900',
    FARM,
    loop('hiking'),
  ],
  [TARN_FORK, '-300 130, -40 170, 90 400, -80 620, -380 620', HUT, path('hiking')],
  [PASS, '-1150 1060, -1400 990', WEST_TOP, path('demanding_mountain_hiking')],
  [SUMMIT, '520 1750, 660 2150, 720 2450', NORTH_TOP, path('alpine_hiking', 'Dragon Ridge')],
  [
    PASS,
    '-1020 1550, -760 1750, -1080 1950, -720 2200, -980 2450, -700 2620',
    COVE,
    path('mountain_hiking'),
  ],
  [FARM, '900 -2350, 1250 -2600, 1400 -3050', LIGHTHOUSE, { highway: 'track' }],
  [
    WEST_END,
    '-1480 -2350, -1300 -2100, -1600 -1750, -1650 -1300',
    [-1790, -900],
    { highway: 'track' },
  ],
  // Joined to nothing, so that there is a leg that cannot be snapped.
  [[2550, 1300], '2750 1200', [2950, 1180], path('hiking')],
];

const STREETS: [Spot, string, Spot, Tags][] = [
  [WEST_END, '-950 -2620, -600 -2460', VILLAGE, { highway: 'tertiary', name: 'Harbour Road' }],
  [VILLAGE, '150 -2420, 420 -2480, 560 -2300', FARM, { highway: 'tertiary', name: 'Harbour Road' }],
  [VILLAGE, '-220 -2250, -400 -2130', CAR_PARK, { highway: 'residential', name: 'Upper Lane' }],
  [VILLAGE, '-230 -2500, -400 -2590', [-600, -2630], { highway: 'residential', name: 'The Quay' }],
];

const POINTS: [Spot, Tags][] = [
  [[-50, -3450], { place: 'island', name: SAMPLE_ISLAND.name }],
  [VILLAGE, { place: 'village', name: spots.village.name }],
  [FARM, { place: 'hamlet', name: 'Moonshine Farm' }],
  [COVE, { tourism: 'camp_site', name: 'Castaway Cove' }],
  [CAR_PARK, { amenity: 'parking', name: spots.carPark.name }],
  [SPRING, { natural: 'spring', name: spots.spring.name }],
  [VIEWPOINT, { tourism: 'viewpoint', name: spots.viewpoint.name }],
  [LIGHTHOUSE, { tourism: 'viewpoint', name: 'Nowhere Head' }],
  [SUMMIT, { natural: 'peak', name: spots.summit.name, ele: String(spots.summit.ele) }],
];

const POINTS_WITH_HEIGHT: [Spot, Tags][] = [
  [HUT, { tourism: 'alpine_hut', name: spots.hut.name }],
  [PASS, { natural: 'saddle', mountain_pass: 'yes', name: spots.pass.name }],
  [WEST_TOP, { natural: 'peak', name: 'Mount Maybe' }],
  [EAST_TOP, { natural: 'peak', name: 'Figment Fell' }],
  [NORTH_TOP, { natural: 'peak', name: 'The Dragon' }],
];

const distanceM = (a: Spot, b: Spot) => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Each is present where its score is positive. */
const GROUND: [Tags, (spot: Spot, heightM: number) => number][] = [
  [
    { natural: 'grassland' },
    (spot, heightM) => Math.min(heightM - 0.5, 860 + 110 * noise(spot[0], spot[1], 700) - heightM),
  ],
  [
    { natural: 'wood' },
    (spot, heightM) => {
      const ragged = noise(spot[0], spot[1], 800);
      const fromVillageM = distanceM(spot, VILLAGE) - 650 + 260 * ragged;
      return Math.min(heightM - 55 - 70 * ragged, 470 - 230 * ragged - heightM, fromVillageM);
    },
  ],
  [{ natural: 'scree' }, (spot, heightM) => heightM - 930 - 90 * noise(spot[0], spot[1], 450)],
  [{ natural: 'bare_rock' }, (spot, heightM) => heightM - 1080 - 70 * noise(spot[0], spot[1], 300)],
  [
    { natural: 'water', water: 'lake', name: 'Mirror Tarn' },
    (spot) =>
      TARN.radiusM * (0.9 + 0.3 * noise(spot[0], spot[1], 330)) -
      Math.hypot(spot[0] - TARN.center[0], 1.35 * (spot[1] - TARN.center[1])),
  ],
];

/** Rows of houses along both sides of a street, as far as the village reaches. */
function housesAlong(street: Spot[]): Spot[][] {
  return street.slice(1).flatMap((to, index) => {
    const from = street[index]!;
    const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
    const isBuiltUp = index % 2 === 1 && distanceM(to, VILLAGE) < 380;
    const sides = isBuiltUp ? [-1, 1].filter((side) => noise(to[0] * side, to[1], 40) > -0.3) : [];
    return sides.map((side) =>
      drawn('-9 14, 9 14, 9 28, -9 28, -9 14').map(([along, across]): Spot => [
        to[0] + along * cos - side * across * sin,
        to[1] + along * sin + side * across * cos,
      ]),
    );
  });
}

export function mapIsland(relief: Relief): OsmFile {
  const file = new OsmFile();
  const addLine = (line: Spot[], tags: Tags) => file.addWay(line.map(toLatLon), tags);

  for (const [spot, tags] of POINTS) file.addNode(toLatLon(spot), tags);
  for (const [spot, tags] of POINTS_WITH_HEIGHT) {
    file.addNode(toLatLon(spot), { ...tags, ele: relief.heightAt(spot).toFixed(0) });
  }
  for (const [from, bends, to, tags] of TRAILS) {
    addLine(rounded(roughened(rounded([from, ...drawn(bends), to], 1)), 1), tags);
  }
  for (const [from, bends, to, tags] of STREETS) {
    const street = meander(rounded([from, ...drawn(bends), to], 2), 1, 22);
    addLine(street, tags);
    for (const house of housesAlong(street)) addLine(house, { building: 'house' });
  }
  for (const { name, course } of STREAMS) {
    addLine(rounded(course, 1), { waterway: 'stream', ...(name && { name }) });
  }
  addLine(rounded(SHORE, 1), { natural: 'coastline' });
  for (const [tags, score] of GROUND) {
    for (const rings of relief.areasWhere(score)) {
      file.addMultipolygon(
        rings.map((ring) => rounded(ring, 1).map(toLatLon)),
        tags,
      );
    }
  }
  return file;
}
