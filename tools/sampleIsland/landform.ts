import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { drawn, meander, named, rounded, type Spot } from './sketch';

export const SUMMIT = named('summit', SAMPLE_ISLAND.spots.summit.ele);
export const WEST_TOP: Spot = [-1600, 850, 1012];
export const EAST_TOP: Spot = [1450, 200, 968];
export const NORTH_TOP: Spot = [900, 2750, 706];
export const TARN = { center: [-230, 400] as Spot, radiusM: 230, heightM: 690 };

export const SHORE = meander(
  rounded(
    drawn(`-200 -2680, 350 -2750, 900 -3350, 1750 -3900, 2050 -3300, 1950 -2500, 2500 -1800,
    3150 -1350, 2800 -500, 3000 300, 3400 1150, 2600 1700, 2300 2700, 1700 3700, 950 4200,
    350 3450, -400 3050, -1200 3300, -2000 3000, -2100 2150, -2900 1700, -3350 700, -2750 0,
    -2950 -900, -2450 -1700, -2250 -2700, -1650 -3300, -1050 -2900, -200 -2680`),
    1,
  ),
  75,
  45,
);

// A horseshoe that opens to the south, and its spurs.
export const RIDGES = [
  [
    ...drawn('-1700 -2900 110, -1650 -1900 380, -1800 -900 600, -1550 -100 760'),
    WEST_TOP,
    named('pass', 900),
    ...drawn('-300 1500 1090'),
    SUMMIT,
    ...drawn('950 950 1030, 1150 600 890'),
    EAST_TOP,
    ...drawn('1500 -500 730'),
    named('viewpoint', 610),
    ...drawn('1350 -2000 330, 1500 -2900 160, 1700 -3600 50'),
  ],
  [SUMMIT, ...drawn('650 2200 790'), NORTH_TOP, ...drawn('1000 3800 170')],
  [SUMMIT, ...drawn('1500 1600 800, 2400 1250 420, 3100 1150 100')],
  [EAST_TOP, ...drawn('2100 -500 520, 2850 -1250 110')],
  [WEST_TOP, ...drawn('-2300 900 600, -3050 750 130')],
  [WEST_TOP, ...drawn('-1450 1900 620, -1650 2800 160')],
  drawn('-1550 -100 760, -1000 -20 790, -650 60 730'),
  drawn('950 950 1030, 400 250 760, 350 -350 520'),
].map((ridge) => meander(ridge, 60, 50));

const valley = (course: string) => rounded(meander(drawn(course), 42, 40), 1);

export const STREAMS = [
  {
    name: 'Rumour Brook',
    course: valley(
      '-220 380 690, -130 200 688, -60 -50 610, -130 -650 330, 80 -1250 170, -60 -1850 60, 60 -2780 0',
    ),
  },
  { course: valley('-1300 480 800, -850 330 725, -260 390 690') },
  { name: 'Whisper Burn', course: valley('850 -50 640, 720 -750 350, 80 -1250 170') },
  { course: valley('-1150 -480 520, -600 -1200 235, -60 -1850 60') },
  { name: 'Echo Burn', course: valley('-600 1750 740, -450 2350 300, -400 3200 0') },
  { course: valley('1150 2000 640, 1750 2350 240, 2430 2640 0') },
  { name: 'Hearsay Beck', course: valley('1550 850 680, 2250 450 250, 3140 220 0') },
  { course: valley('-1950 250 590, -2350 100 240, -2950 -40 0') },
  { course: valley('1750 -1000 430, 1900 -1700 160, 2250 -2400 0') },
];
