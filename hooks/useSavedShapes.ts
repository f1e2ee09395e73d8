import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { segmentsOf } from '@/core/geo/line';
import { type SavedShape, SavedShapeCache } from '@/services/library/SavedShapeCache';
import { openScreen } from '@/services/navigation';
import { notifyFailure } from '@/stores/feedbackStore';
import { useLibraryStore } from '@/stores/libraryStore';
import { colors } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import type { MapArea, MapLine } from '@/types/map';
import type { LineKind } from '@/types/records';

export const LINE_COLORS: Record<LineKind, string> = { route: colors.blue, track: colors.red };
const SAVED_WIDTH_PX = 3;

// The map caches its work on a line by the array of its points.
const drawnLines = new WeakMap<SavedShape, MapLine[]>();

function linesOf(shape: SavedShape): MapLine[] {
  const { kind, id } = shape;
  if (kind === 'polygon') return [];
  const lines =
    drawnLines.get(shape) ??
    segmentsOf(shape.line).map((points, index) => ({
      id: `${id}-${index}`,
      points,
      color: LINE_COLORS[kind],
      widthPx: SAVED_WIDTH_PX,
      onPress: () => openScreen('LineDetail', { kind, id }),
    }));
  drawnLines.set(shape, lines);
  return lines;
}

function areasOf({ kind, id, line, color = colors.blue }: SavedShape): MapArea[] {
  const onPress = () => openScreen('PolygonEditor', { id });
  return kind === 'polygon' ? [{ id, vertices: line.points, color, onPress }] : [];
}

function useShapesIn(viewport: MapViewport | null): SavedShape[] {
  const revision = useLibraryStore(
    ({ revisions }) => revisions.route + revisions.track + revisions.polygon,
  );
  const isFocused = useIsFocused();
  const [cache] = useState(() => new SavedShapeCache());
  const [shapes, setShapes] = useState<SavedShape[]>([]);

  useEffect(() => {
    if (!viewport || !isFocused) return;
    let isCurrent = true;
    cache
      .shapesIn(viewport, () => isCurrent)
      .then(
        (inView) => isCurrent && setShapes(inView),
        (error) => isCurrent && notifyFailure('Could not show your saved lines.', error),
      );
    return () => {
      isCurrent = false;
    };
  }, [cache, viewport, revision, isFocused]);

  return shapes;
}

/** The other routes and tracks in view, to plan beside. Grey, and a tap goes through them. */
export function useBackgroundLines(viewport: MapViewport | null, exceptId?: string): MapLine[] {
  const shapes = useShapesIn(viewport);
  return useMemo(
    () =>
      shapes
        .filter(({ id }) => id !== exceptId)
        .flatMap(linesOf)
        .map((line) => ({ ...line, color: colors.grey, onPress: undefined })),
    [shapes, exceptId],
  );
}

/** The saved routes, tracks and polygons in view. Each opens on a tap. */
export function useSavedShapes(viewport: MapViewport | null): {
  lines: MapLine[];
  areas: MapArea[];
} {
  const shapes = useShapesIn(viewport);
  return useMemo(
    () => ({ lines: shapes.flatMap(linesOf), areas: shapes.flatMap(areasOf) }),
    [shapes],
  );
}
