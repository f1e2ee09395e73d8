import { LINE_MAX_POINTS } from '@/config/limits';
import { finish, type Steps } from '@/core/steps';
import type { JournalEntry, TrackFigures, TrackPoint } from '@/types/recording';
import type { Sample, Track } from '@/types/records';
import { condition, NOT_STARTED } from './conditioner';
import { isRealFix } from './fixes';
import { TrackTotals } from './TrackTotals';

type FinishedTrack = TrackFigures & Pick<Track, 'samples' | 'segmentStarts'>;

/** Every other point, and both ends of each segment. */
function halve(points: TrackPoint[]): TrackPoint[] {
  const endsSegment = (index: number) =>
    points[index + 1]?.startsSegment ?? index === points.length - 1;
  return points.filter(
    (point, index) => index % 2 === 0 || point.startsSegment || endsSegment(index),
  );
}

/** The parts of a saved track that follow from its points, worked out a batch at a time. */
export function* finishTrack(batches: Iterable<readonly TrackPoint[]>): Steps<FinishedTrack> {
  const totals = new TrackTotals();
  const all: TrackPoint[] = [];
  const samples: Sample[] = [];
  const segmentStarts: number[] = [];
  for (const points of batches) {
    for (const point of points) {
      const { lat, lon, ele, t, acc, startsSegment } = point;
      if (startsSegment && samples.length > 0) segmentStarts.push(samples.length);
      samples.push({ lat, lon, ele, t: new Date(t).toISOString(), acc });
      totals.add(point);
      all.push(point);
    }
    yield 0;
  }
  // A recording of many days must still be one that can be saved.
  if (all.length > LINE_MAX_POINTS) return yield* finishTrack([halve(all)]);
  return { samples, segmentStarts, ...totals.figuresWith([]) };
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
  return { ...finish(finishTrack([points])), elapsedS: Math.round(state.earlierMs / 1000) };
}
