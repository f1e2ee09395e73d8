import { expect, test, vi } from 'vitest';
import { addWaypoint } from '@/core/route/edits';
import { openTestDatabase } from '@/e2e/support/nodeSqlite';
import { offset } from '@/e2e/support/walks';
import { database } from '@/services/database/database';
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

test('a plan that is redone while its draft is being replaced does not count as kept yet', async () => {
  const { planner, stored } = await openRouteEditing();
  planner.apply(addWaypoint(offset(0, 500), 'freehand'));
  const { plan } = planner.store.getState();
  await expect.poll(() => stored.getState().plan).toBe(plan);

  let endWrite;
  const slowWrite = new Promise<any>((resolve) => (endWrite = resolve));
  const write = vi.spyOn(database, 'run').mockReturnValueOnce(slowWrite);
  planner.undo();
  await expect.poll(() => write.mock.calls).toHaveLength(1);
  planner.redo();
  expect(stored.getState().plan).not.toBe(plan);

  endWrite();
  await expect.poll(() => stored.getState().plan).toBe(plan);
});
