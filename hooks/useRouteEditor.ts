import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Activity } from '@/config/choices';
import { metresPerPixel } from '@/core/geo/mercator';
import { simplify } from '@/core/geo/simplify';
import * as edits from '@/core/route/edits';
import { PLAN_MAX_LEGS } from '@/core/route/plan';
import type { RouteEditing } from '@/services/planning/RouteEditingService';
import { useConnectionStore } from '@/stores/connectionStore';
import { notify } from '@/stores/feedbackStore';
import { usePlannerStore } from '@/stores/plannerStore';
import type { Camera, LatLon } from '@/types/geo';
import type { LegMode } from '@/types/routeLegs';
import { numberText } from '@/utils/display';

/** A finger's tremor is not distance. */
const STROKE_TOLERANCE_PX = 1.5;

/** The state of the route editor, and everything that the user can do to it. */
export function useRouteEditor(editing: RouteEditing) {
  const { planner } = editing;
  const state = useStore(planner.store);
  const storedPlan = useStore(editing.stored, ({ plan }) => plan);
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const chosenMode = usePlannerStore((settings) => settings.mode);
  const [isStroking, setIsStroking] = useState(false);
  // Held with its plan, since any edit may renumber the waypoints.
  const [selection, setSelection] = useState<{ plan: unknown; index: number } | null>(null);
  useEffect(() => planner.run(isOnline), [planner, isOnline]);
  useEffect(() => () => planner.stop(), [planner]);

  const mode: LegMode = isOnline && !isStroking ? chosenMode : 'freehand';
  const selected = selection?.plan === state.plan ? selection.index : null;
  const apply = useCallback(
    (edit: edits.Edit) => {
      setSelection(null);
      if (!planner.apply(edit))
        notify(`A route can have ${numberText(PLAN_MAX_LEGS)} legs at most.`);
    },
    [planner],
  );
  // Stays the same between edits, as every marker's pin holds it.
  const add = useCallback(
    (position: LatLon) => apply(edits.addWaypoint(position, mode)),
    [apply, mode],
  );

  return {
    ...state,
    isOnline,
    mode,
    isStroking,
    selected,
    hasChanges: editing.hasChanges(state),
    isDraftStored: storedPlan === state.plan,
    select: (index: number | null) =>
      setSelection(index === null ? null : { plan: state.plan, index }),
    chooseMode(next: LegMode) {
      setIsStroking(false);
      if (isOnline) usePlannerStore.setState({ mode: next });
    },
    toggleStroking: () => setIsStroking(!isStroking),
    add,
    addStroke(stroke: LatLon[], { center, zoom }: Camera) {
      const toleranceM = metresPerPixel(center.lat, zoom) * STROKE_TOLERANCE_PX;
      apply(edits.addStroke(simplify(stroke, toleranceM)));
    },
    move: (index: number, position: LatLon) => apply(edits.moveWaypoint(index, position)),
    insert: (legIndex: number, position?: LatLon) =>
      apply(edits.insertWaypoint(legIndex, position)),
    /** The selected waypoint, or else the last. */
    remove: () => apply(edits.removeWaypoint(selected ?? state.plan.legs.length)),
    redraw: (legIndex: number, legMode: LegMode) => apply(edits.redrawLeg(legIndex, legMode)),
    reverse: () => apply(edits.reverse(isOnline)),
    returnToStart: () => apply(edits.returnToStart(mode)),
    changeActivity: (activity: Activity) => apply(edits.changeActivity(activity, isOnline)),
    clear: () => apply(edits.clear),
    revert: () => apply(() => editing.savedPlan),
    undo: () => planner.undo(),
    redo: () => planner.redo(),
    retry: () => planner.retry(),
  };
}

export type RouteEditor = ReturnType<typeof useRouteEditor>;
