import { useState } from 'react';
import { POLYGON_MAX_VERTICES } from '@/config/limits';
import { TOO_MANY_VERTICES } from '@/core/polygon/rules';
import { notify } from '@/stores/feedbackStore';
import type { LatLon } from '@/types/geo';

/** The ring being edited, with its undo history. A drag shows live and counts as one step. */
export function useVertices(initial: LatLon[]) {
  const [history, setHistory] = useState([initial]);
  const [dragged, setDragged] = useState<{ index: number; to: LatLon } | null>(null);
  const [selected, setSelected] = useState<number | null>(null);
  const settled = history[history.length - 1]!;

  function splice(index: number | 'end', removed: number, ...added: LatLon[]) {
    if (settled.length - removed + added.length > POLYGON_MAX_VERTICES)
      return notify(TOO_MANY_VERTICES);
    setHistory((steps) => {
      const next = [...steps[steps.length - 1]!];
      next.splice(index === 'end' ? next.length : index, removed, ...added);
      return [...steps, next];
    });
    setDragged(null);
    setSelected(null);
  }

  return {
    vertices: dragged
      ? settled.map((vertex, index) => (index === dragged.index ? dragged.to : vertex))
      : settled,
    /** As they were before the drag now under way. */
    settled,
    selected,
    isChanged: history.length > 1,
    toggle: (index: number) => setSelected(index === selected ? null : index),
    append: (position: LatLon) => splice('end', 0, position),
    insert: (index: number, position: LatLon) => splice(index, 0, position),
    drag: (index: number, to: LatLon) => setDragged({ index, to }),
    move: (index: number, to: LatLon) => splice(index, 1, to),
    remove: (index: number) => splice(index, 1),
    undo() {
      setHistory((steps) => (steps.length > 1 ? steps.slice(0, -1) : steps));
      setSelected(null);
    },
  };
}

export type VertexEditor = ReturnType<typeof useVertices>;
