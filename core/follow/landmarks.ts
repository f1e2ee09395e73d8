import type { LatLon } from '@/types/geo';
import type { Course } from './Course';
import { OFF_TRACK_M } from './rules';

export interface Landmark<Place> {
  place: Place;
  alongM: number;
}

/** Passes of one place that are nearer than this along the line are a single visit. */
const SAME_VISIT_M = 150;

/** The places that the line passes, in order. One that is passed twice is listed twice. */
export function landmarksAlong<Place extends LatLon>(
  course: Course,
  places: readonly Place[],
): Landmark<Place>[] {
  return places
    .flatMap((place) => {
      const closestFirst = course.index
        .passes(place, OFF_TRACK_M)
        .sort((a, b) => a.offsetM - b.offsetM);
      const visits: Landmark<Place>[] = [];
      for (const { alongM } of closestFirst) {
        if (visits.every((visit) => Math.abs(visit.alongM - alongM) > SAME_VISIT_M)) {
          visits.push({ place, alongM });
        }
      }
      return visits;
    })
    .sort((a, b) => a.alongM - b.alongM);
}
