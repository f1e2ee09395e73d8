import type { Units } from '@/config/choices';
import { ticksBetween } from '@/core/profile/axis';
import type { Profile } from '@/core/profile/profile';
import { METRES_PER_FOOT, METRES_PER_MILE, numberText } from '@/utils/display';

const PADDING = { top: 8, right: 16, bottom: 22, left: 44 };
/** Keeps a flat walk from looking like the Alps. */
const MIN_HEIGHT_SPAN_M = 40;
const HEIGHT_MARGIN = 1.15;
const MAX_HEIGHT_PARTS = 7;
const LABEL_WIDTH_PX = 56;
const LABEL_HEIGHT_PX = 14;

export interface Tick {
  metres: number;
  label: string;
}

/** Where the axes and the data fall in a chart of a given size. */
export function layOutPlot(
  profile: Profile,
  lengthM: number,
  width: number,
  height: number,
  units: Units,
) {
  const innerWidth = Math.max(LABEL_WIDTH_PX, width - PADDING.left - PADDING.right);
  const innerHeight = Math.max(3 * LABEL_HEIGHT_PX, height - PADDING.top - PADDING.bottom);
  const [smallM, smallUnit, largeM, largeUnit] =
    units === 'metric' ? [1, 'm', 1000, 'km'] : [METRES_PER_FOOT, 'ft', METRES_PER_MILE, 'mi'];
  const [lengthUnitM, lengthUnit] =
    lengthM < 1000 * smallM ? [smallM, smallUnit] : [largeM, largeUnit];

  const distanceTicks = ticksBetween(0, lengthM / lengthUnitM, innerWidth / LABEL_WIDTH_PX).map(
    (value): Tick => ({
      metres: value * lengthUnitM,
      label: value ? `${value} ${lengthUnit}` : '0',
    }),
  );
  const spanM = Math.max(MIN_HEIGHT_SPAN_M, (profile.highestM - profile.lowestM) * HEIGHT_MARGIN);
  const floorM = (profile.lowestM + profile.highestM - spanM) / 2;
  const ceilingM = floorM + spanM;
  const heightParts = Math.min(MAX_HEIGHT_PARTS, innerHeight / LABEL_HEIGHT_PX);
  const heightTicks = ticksBetween(floorM / smallM, ceilingM / smallM, heightParts).map(
    (value): Tick => ({ metres: value * smallM, label: numberText(value) }),
  );

  return {
    width,
    height,
    padding: PADDING,
    lengthM,
    floorM,
    ceilingM,
    distanceTicks,
    heightTicks,
    xOf: (distanceM: number) => PADDING.left + (distanceM / lengthM) * innerWidth,
    yOf: (eleM: number) => PADDING.top + ((ceilingM - eleM) / (ceilingM - floorM)) * innerHeight,
    distanceAt: (x: number) => ((x - PADDING.left) / innerWidth) * lengthM,
  };
}

export type Plot = ReturnType<typeof layOutPlot>;
