import { contains } from '@/core/geo/bounds';
import { metresPerPixel } from '@/core/geo/mercator';
import { haversineM, interpolate } from '@/core/geo/sphere';
import { edgesOf } from '@/core/polygon/measure';
import { colors, sizes } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import type { MapPin, MapShapes } from '@/types/map';
import type { VertexEditor } from './useVertices';

/** Each handle is a native view, so a large ring shows only those in view. */
const ALL_HANDLES_UP_TO = 60;

function handlesOf(editor: VertexEditor, color: string, viewport: MapViewport | null): MapPin[] {
  const { settled, selected } = editor;
  const corners = settled.map((position, index): MapPin => ({
    id: `vertex-${index}`,
    position,
    label: `Point ${index + 1}`,
    look: { kind: 'handle', color, isSelected: index === selected },
    onPress: () => editor.toggle(index),
    onDrag: (to) => editor.drag(index, to),
    onDragEnd: (to) => editor.move(index, to),
  }));
  if (!viewport) return corners;

  // A midpoint needs room, or it would take the taps meant for the corners beside it.
  const roomM = 2 * sizes.touch * metresPerPixel(viewport.center.lat, viewport.zoom);
  const midpoints = edgesOf(editor.vertices).flatMap(([from, to], index): MapPin[] => {
    if (settled.length < 3 || haversineM(from, to) < roomM) return [];
    const position = interpolate(from, to, 0.5);
    return [
      {
        id: `midpoint-${index}`,
        position,
        label: `Add a point after point ${index + 1}`,
        look: { kind: 'midpoint', color },
        onPress: () => editor.insert(index + 1, position),
      },
    ];
  });
  const pins = [...midpoints, ...corners];
  return settled.length <= ALL_HANDLES_UP_TO
    ? pins
    : pins.filter((pin) => contains(viewport.bounds, pin.position));
}

export function ringShapes(
  editor: VertexEditor,
  color: string,
  crossing: [number, number] | null,
  viewport: MapViewport | null,
): MapShapes {
  const { vertices } = editor;
  const edges = edgesOf(vertices);
  const pins = handlesOf(editor, color, viewport);
  if (!crossing && vertices.length > 2) return { areas: [{ id: 'ring', vertices, color }], pins };

  // There is no inside to fill yet.
  const outline = {
    id: 'outline',
    points: [...vertices, ...vertices.slice(0, 1)],
    color,
    widthPx: 2,
  };
  const faults = (crossing ?? []).map((index) => ({
    id: `crossing-${index}`,
    points: edges[index]!,
    color: colors.redInk,
  }));
  return { lines: vertices.length > 1 ? [outline, ...faults] : [], pins };
}
