import { expect, test, vi } from 'vitest';
import { addWaypoint } from '@/core/route/edits';
import { openTestDatabase } from '@/e2e/support/nodeSqlite';
import { offset } from '@/e2e/support/walks';
import { openRouteEditing } from './RouteEditingService';

vi.mock('@/platform/ids', () => ({}));
vi.mock('@/services/database/database', () => ({ database: openTestDatabase().database }));
vi.mock('@/services/geo/GeoService', () => ({}));
vi.mock('@/services/library/LibraryService', () => ({}));
vi.mock('@/stores/settingsStore', () => ({
  useSettingsStore: { getState: () => ({ lastActivity: 'hike' }) },
}));

test('a draft that has come back counts as kept before any edit', async () => {
  const first = await openRouteEditing();
  first.planner.apply(addWaypoint(offset(0, 0), 'freehand'));
  await expect.poll(() => first.stored.getState().plan).toBe(first.planner.store.getState().plan);

  const { planner, stored } = await openRouteEditing();
  planner.run(true);
  expect(planner.store.getState().plan.start).not.toBeNull();
  await expect.poll(() => stored.getState().plan).toBe(planner.store.getState().plan);
});
