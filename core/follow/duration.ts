import type { Activity } from '@/config/choices';

export interface Stretch {
  distanceM: number;
  ascentM: number;
  descentM: number;
}

/** Level speed, and the metres of climb or descent that each add an hour to it. */
const PACES: Record<Activity, { levelKmH: number; upMPerH: number; downMPerH: number }> = {
  hike: { levelKmH: 4, upMPerH: 450, downMPerH: 1500 },
  ski: { levelKmH: 10, upMPerH: 450, downMPerH: Infinity },
  bike: { levelKmH: 15, upMPerH: 900, downMPerH: Infinity },
  run: { levelKmH: 9, upMPerH: 900, downMPerH: 4000 },
  other: { levelKmH: 4, upMPerH: 450, downMPerH: 1500 },
};

export function defaultSpeedMps(activity: Activity): number {
  return PACES[activity].levelKmH / 3.6;
}

/** Time on the move, allowing for climbs. It is a sum, so the parts of a line add up to the whole. */
export function plannedDurationS(stretch: Stretch, activity: Activity): number {
  const { levelKmH, upMPerH, downMPerH } = PACES[activity];
  const hours =
    stretch.distanceM / 1000 / levelKmH + stretch.ascentM / upMPerH + stretch.descentM / downMPerH;
  return hours * 3600;
}
