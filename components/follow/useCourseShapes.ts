import { useMemo } from 'react';
import type { Course } from '@/core/follow/Course';
import { boundsOf } from '@/core/geo/bounds';
import { segmentsOf } from '@/core/geo/line';
import { colors } from '@/style/theme';
import type { Line } from '@/types/geo';
import type { MapLine, MapPin } from '@/types/map';

const WIDTH_PX = 6;
/** Only this many points ahead of the user are drawn anew on each fix. */
const NEAR_POINTS = 200;

function slice({ points, segmentStarts }: Line, from: number, to: number): Line {
  return {
    points: points.slice(from, to + 1),
    segmentStarts: segmentStarts
      .filter((start) => start > from && start <= to)
      .map((start) => start - from),
  };
}

function drawn(id: string, line: Line, color: string): MapLine[] {
  return segmentsOf(line).map((points, index) => ({
    id: `${id}-${index}`,
    points,
    color,
    widthPx: WIDTH_PX,
  }));
}

/** What remains is drawn over what is done, so the way home shows on an out-and-back. */
export function useCourseShapes(course: Course, alongM: number) {
  const { line } = course;
  const lastIndex = line.points.length - 1;
  const index = course.indexAt(alongM);
  const farFrom = Math.min(lastIndex, (Math.floor(index / NEAR_POINTS) + 1) * NEAR_POINTS);

  const done = useMemo(() => drawn('done', slice(line, 0, farFrom), colors.grey), [line, farFrom]);
  const far = useMemo(
    () => drawn('far', slice(line, farFrom, lastIndex), colors.blue),
    [line, farFrom, lastIndex],
  );
  const lines = useMemo(() => {
    const near = slice(line, index, farFrom);
    near.points[0] = course.pointAt(alongM);
    return [...done, ...far, ...drawn('near', near, colors.blue)];
  }, [course, line, alongM, index, farFrom, done, far]);

  const fixed = useMemo(() => {
    const end = (label: string, at: number, color: string): MapPin => ({
      id: label,
      label,
      position: line.points[at]!,
      look: { kind: 'dot', color },
    });
    return {
      ends: [
        end('End of the line', lastIndex, colors.text),
        end('Start of the line', 0, colors.green),
      ],
      target: { bounds: boundsOf(line.points) },
    };
  }, [line, lastIndex]);

  return { lines, ...fixed };
}
