import type { JournalEntry, TrackPoint } from '@/types/recording';
import type { Track } from '@/types/records';
import { condition, NOT_STARTED } from './conditioner';
import { isRealFix } from './fixes';
import { TrackTotals } from './TrackTotals';

/** The parts of a saved track that follow from its points. */
export function finishTrack(points: readonly TrackPoint[]) {
  const segmentStarts: number[] = [];
  const samples = points.map(({ lat, lon, ele, t, acc, startsSegment }, index) => {
    if (startsSegment && index > 0) segmentStarts.push(index);
    return { lat, lon, ele, t: new Date(t).toISOString(), acc };
  });
  return {
    samples,
    segmentStarts,
    ...new TrackTotals().figuresWith(points),
  } satisfies Partial<Track>;
}

/** A log has no Start, so its first line stands for it, allowing for lines out of order. */
const DISORDER_MS = 60_000;

/** The track that would be saved from a log of fixes, pauses and resumes. */
export function replayLog(log: readonly JournalEntry[]) {
  const real = log.filter((entry) => 'event' in entry || isRealFix(entry));
  const earliestMs = (real[0]?.t ?? 0) - DISORDER_MS;
  const entries = real.filter(({ t }) => t >= earliestMs).sort((a, b) => a.t - b.t);
  const { state, points } = condition(NOT_STARTED, [
    { t: entries[0]?.t ?? 0, event: 'resume' },
    ...entries,
    { t: entries[entries.length - 1]?.t ?? 0, event: 'pause' },
  ]);
  return { ...finishTrack(points), elapsedS: Math.round(state.earlierMs / 1000) };
}
