import type { Activity } from '@/config/choices';

/** Without this Valhalla refuses mountain paths, and stops short of the goal without a word. */
const ANY_GRADE = { max_hiking_difficulty: 6 };
const ON_LAND = { exclude_ferries: true };

const onFoot = (options: object) => ({
  costing: 'pedestrian',
  costing_options: { pedestrian: { ...ANY_GRADE, ...ON_LAND, ...options } },
});

/** Valhalla's costing for each activity. A factor under 1 makes that kind of way more welcome. */
export const PROFILES = {
  hike: onFoot({ walkway_factor: 0.8, use_tracks: 1, step_penalty: 0 }),
  run: onFoot({ walking_speed: 9, walkway_factor: 0.9, use_tracks: 1, step_penalty: 60 }),
  // Valhalla knows nothing of skis. Forest tracks are what a tour most often climbs by.
  ski: onFoot({ use_tracks: 1, step_penalty: 600 }),
  other: onFoot({}),
  bike: {
    costing: 'bicycle',
    costing_options: {
      bicycle: { ...ON_LAND, bicycle_type: 'mountain', use_roads: 0.25, avoid_bad_surfaces: 0.1 },
    },
  },
} satisfies Record<Activity, object>;
