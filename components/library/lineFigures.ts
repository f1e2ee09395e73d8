import type { Figure } from '@/components/ui/FigureRow';
import type { Units } from '@/config/choices';
import { plannedDurationS } from '@/core/follow/duration';
import { lineOf } from '@/core/geo/line';
import type { Route, Track } from '@/types/records';
import {
  clockText,
  dateText,
  distanceText,
  durationText,
  heightText,
  numberText,
  speedText,
} from '@/utils/display';

function secondsBetween(
  start: string | null | undefined,
  end: string | null | undefined,
): number | null {
  const seconds = start && end ? (Date.parse(end) - Date.parse(start)) / 1000 : 0;
  return seconds > 0 ? seconds : null;
}

function elapsedSOf({ elapsedS, startedAt, endedAt, samples }: Track): number {
  return elapsedS ?? secondsBetween(startedAt, endedAt ?? samples.at(-1)?.t) ?? 0;
}

function durationOf(record: Route | Track): Figure {
  if ('source' in record) {
    return {
      label: 'Est. duration',
      value: durationText(plannedDurationS(record, record.activity)),
    };
  }
  return { label: 'Duration', value: durationText(elapsedSOf(record)) };
}

/** A line without heights has an unknown climb, not a climb of 0. */
export function mainFigures(record: Route | Track, units: Units): Figure[] {
  const hasHeights = lineOf(record).points.some(({ ele }) => ele != null);
  return [
    { label: 'Distance', value: distanceText(record.distanceM, units) },
    durationOf(record),
    { label: 'Ascent', value: heightText(hasHeights ? record.ascentM : null, units) },
    { label: 'Descent', value: heightText(hasHeights ? record.descentM : null, units) },
  ];
}

function timeFigures(record: Route | Track, units: Units): Figure[] {
  if ('source' in record) {
    const startedAt = record.points[0]?.t;
    const seconds = secondsBetween(startedAt, record.points.at(-1)?.t);
    if (!startedAt || seconds === null) return [];
    return [
      { label: 'Recorded on', value: dateText(startedAt) },
      { label: 'Time taken', value: durationText(seconds) },
    ];
  }
  const { startedAt, movingTimeS, distanceM } = record;
  const elapsedS = elapsedSOf(record);
  return [
    { label: 'Started', value: clockText(startedAt) },
    { label: 'Moving time', value: durationText(movingTimeS) },
    // Not over the moving time, which leaves out the slow climbs that the distance includes.
    { label: 'Average speed', value: speedText(elapsedS > 0 ? distanceM / elapsedS : null, units) },
  ];
}

export function otherFigures(record: Route | Track, units: Units): Figure[] {
  const { points, segmentStarts } = lineOf(record);
  return [
    ...timeFigures(record, units),
    { label: 'Points', value: numberText(points.length) },
    { label: 'Segments', value: numberText(segmentStarts.length + 1) },
  ];
}
