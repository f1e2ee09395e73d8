import type { LegMode } from '@/types/routeLegs';
import { createPersistedStore } from './persisted';

/** The mode last chosen in the route editor. */
export const usePlannerStore = createPersistedStore<{ mode: LegMode }>('planner', {
  mode: 'trail',
});
