import { createStore } from 'zustand';
import type { Activity } from '@/config/choices';
import { settle } from '@/core/route/edits';
import { emptyPlan, type Plan } from '@/core/route/plan';
import { geometryOfPlan, planOfRoute } from '@/core/route/savedRoute';
import { newId } from '@/platform/ids';
import { database } from '@/services/database/database';
import { fetchElevations, fetchTrailLeg } from '@/services/geo/GeoService';
import { loadRecord, saveRecords } from '@/services/library/LibraryService';
import { letScreenDraw } from '@/services/pacing';
import { notify, notifyFailure } from '@/stores/feedbackStore';
import { useSettingsStore } from '@/stores/settingsStore';
import type { Route } from '@/types/records';
import { countText } from '@/utils/display';
import { loadDraft, storeDraft, type RouteDraft } from './RouteDrafts';
import { RoutePlanner, type AskServer, type PlannerState } from './RoutePlanner';

const askServer: AskServer = async (question, signal) => {
  if ('snap' in question) {
    const { points, grade } = await fetchTrailLeg(question.snap, signal);
    return { points, grade };
  }
  const heights = await fetchElevations(question.heightsOf, signal);
  return { points: question.heightsOf.map((point, index) => ({ ...point, ele: heights[index] })) };
};

/** A new or saved route in the editor. Its draft is stored at every change until it is closed. */
export class RouteEditing {
  readonly planner: RoutePlanner;
  /** What there is without the draft. */
  readonly savedPlan: Plan;
  /** The newest plan that a reload would bring back. */
  readonly stored = createStore<{ plan: Plan | null }>(() => ({ plan: null }));
  private writing: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    readonly original: Route | null,
    readonly restored: RouteDraft | null,
  ) {
    this.savedPlan = original
      ? planOfRoute(original)
      : emptyPlan(useSettingsStore.getState().lastActivity);
    this.planner = new RoutePlanner(restored?.plan ?? this.savedPlan, askServer);
    this.stored.setState({ plan: restored?.plan ?? null });
    this.planner.store.subscribe(() => {
      this.writing ??= this.writeDraft().finally(() => (this.writing = null));
    });
  }

  hasChanges({ plan }: PlannerState): boolean {
    return plan !== this.savedPlan && (this.original !== null || plan.start !== null);
  }

  /** Waits for the legs that are still being worked out. Resolves to the route's id. */
  async save(name: string, activity: Activity): Promise<string> {
    const { plan, layout } = await this.planner.settled();
    if (layout.line.points.length < 2) throw new Error('A route needs two different points.');
    const { original } = this;
    // Deleted or signed out meanwhile, the route is saved afresh, so that the work is not lost.
    const current = original && (await loadRecord('route', original.id));
    const savedLegs = this.savedPlan.legs;
    const isUntouched =
      plan.legs.length === savedLegs.length &&
      plan.legs.every((leg, index) => leg.kept && leg === savedLegs[index]);
    const record = {
      ...(current ?? {
        id: newId(),
        source: 'drawn' as const,
        createdAt: new Date().toISOString(),
      }),
      ...geometryOfPlan(plan, layout),
      ...(isUntouched && current),
      name,
      activity,
    };
    await this.close(() =>
      saveRecords([{ kind: 'route', record }], (sql) => storeDraft(sql, null, original?.id)),
    );
    useSettingsStore.setState({ lastActivity: activity });
    const straightCount = layout.legs.filter(({ state }) => state !== 'drawn').length;
    if (straightCount > 0)
      notify(
        `Saved with ${countText(straightCount, 'straight leg')}. Edit the route to snap again.`,
      );
    return record.id;
  }

  discardDraft(): Promise<void> {
    return this.close(() => storeDraft(database, null, this.original?.id));
  }

  private async close(lastWrite: () => Promise<void>): Promise<void> {
    this.isClosed = true;
    try {
      await this.writing;
      await lastWrite();
    } catch (error) {
      this.isClosed = false;
      throw error;
    }
  }

  /** Changes made during a write are gathered into the next. */
  private async writeDraft(): Promise<void> {
    const { store } = this.planner;
    const basedOn = this.restored?.basedOn ?? this.original?.updatedAt;
    try {
      for (let written; !this.isClosed && written !== store.getState();) {
        // A long route takes a while to encode, and the edit should show first.
        await letScreenDraw();
        written = store.getState();
        const draft = this.hasChanges(written)
          ? { plan: settle(written.plan, written.layout), basedOn }
          : null;
        // The plan on disk is about to be replaced, though a redo may bring it back on screen.
        if (written.plan !== this.stored.getState().plan) this.stored.setState({ plan: null });
        await storeDraft(database, draft, this.original?.id);
        this.stored.setState({ plan: written.plan });
      }
    } catch (error) {
      notifyFailure('The draft could not be kept.', error);
    }
  }
}

/** Null if the route is not in the library. */
export async function openRouteEditing(routeId?: string): Promise<RouteEditing | null> {
  const original = routeId ? await loadRecord('route', routeId) : null;
  if (routeId && !original) return null;
  return new RouteEditing(original, await loadDraft(database, routeId));
}
