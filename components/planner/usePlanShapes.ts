import { useMemo } from 'react';
import { contains } from '@/core/geo/bounds';
import { metresPerPixel } from '@/core/geo/mercator';
import { spotAlong } from '@/core/profile/spotAlong';
import type { DrawnLeg } from '@/core/route/layout';
import type { Leg } from '@/core/route/plan';
import type { RouteEditor } from '@/hooks/useRouteEditor';
import { colors } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import type { MapLine, MapPin } from '@/types/map';
import { isAlpine } from './TerrainStrip';

/** More pins than this slow the map down and cannot be told apart. Zooming in shows the rest. */
const HANDLES_MAX = 100;
const SHORTEST_SPLIT_LEG_PX = 90;

function lookOf({ mode }: Leg, { state, grade }: DrawnLeg): Pick<MapLine, 'color' | 'isDashed'> {
  if (mode === 'gap' || state === 'waiting') return { color: colors.grey, isDashed: true };
  if (state === 'refused') return { color: colors.orange, isDashed: true };
  return { color: isAlpine(grade) ? colors.redInk : colors.blue };
}

function waypointPins(editor: RouteEditor): MapPin[] {
  const last = editor.layout.waypoints.length - 1;
  return editor.layout.waypoints.map((position, index) => ({
    id: `waypoint-${index}`,
    position,
    label: waypointName(index, last),
    look: {
      kind: 'handle',
      color: index === 0 ? colors.green : index === last ? colors.red : colors.blue,
      isSelected: index === editor.selected,
    },
    onPress: () => editor.select(index === editor.selected ? null : index),
    onDragEnd: (dropped) => editor.move(index, dropped),
  }));
}

function midpointPins(editor: RouteEditor, shortestM: number): MapPin[] {
  const { legs, line, distanceAtM } = editor.layout;
  return legs.flatMap(({ endIndex }, index): MapPin[] => {
    const [fromM, toM] = [distanceAtM[legs[index - 1]?.endIndex ?? 0]!, distanceAtM[endIndex]!];
    if (toM - fromM < shortestM) return [];
    return [
      {
        id: `midpoint-${index}`,
        position: spotAlong(line.points, distanceAtM, (fromM + toM) / 2),
        label: `Add a point to leg ${index + 1}`,
        look: { kind: 'midpoint', color: colors.blue },
        onPress: () => editor.insert(index),
        onDragEnd: (dropped) => editor.insert(index, dropped),
      },
    ];
  });
}

export function waypointName(index: number, lastIndex: number): string {
  return index === 0 ? 'Start point' : index === lastIndex ? 'End point' : `Point ${index + 1}`;
}

export function usePlanShapes(editor: RouteEditor, viewport: MapViewport | null) {
  const { plan, layout } = editor;
  const lines = useMemo(
    () =>
      layout.legs.map((drawn, index): MapLine => {
        const { points } = drawn;
        return { id: `leg-${index}`, points, ...lookOf(plan.legs[index]!, drawn) };
      }),
    [plan, layout],
  );

  const pixelM = viewport ? metresPerPixel(viewport.center.lat, viewport.zoom) : Infinity;
  const fewEnough = (pins: MapPin[]) => {
    if (pins.length <= HANDLES_MAX) return pins;
    const inView = pins.filter(({ position }) => viewport && contains(viewport.bounds, position));
    const stride = Math.ceil(inView.length / HANDLES_MAX);
    return inView.filter((_, index) => index % stride === 0 || index === inView.length - 1);
  };
  const midpoints = midpointPins(editor, pixelM * SHORTEST_SPLIT_LEG_PX);
  return { lines, pins: [...fewEnough(midpoints), ...fewEnough(waypointPins(editor))] };
}
