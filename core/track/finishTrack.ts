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

/** Lines of a log may be out of order by this much. */
const DISORDER_MS = 60_000;
/** A log has no Start, so the earliest of its first lines stands for it. */
const OPENING_LINES = 10;

/** The app tells a fix from the future by its clock. In a log, only the lines around it can. */
function isPostdated(entry: JournalEntry, index: number, log: JournalEntry[]): boolean {
  const next = log[index + 1];
  const witness = log[index - 1] ?? log[index + 2];
  if ('event' in entry || !next || !witness) return false;
  return entry.t - next.t > DISORDER_MS && Math.abs(next.t - witness.t) <= DISORDER_MS;
}

/** The track that would be saved from a log of fixes, pauses and resumes. */
export function replayLog(log: readonly JournalEntry[]) {
  const real = log
    .filter((entry) => 'event' in entry || isRealFix(entry))
    .filter((entry, index, all) => !isPostdated(entry, index, all));
  const opening = real.slice(0, OPENING_LINES).map(({ t }) => t);
  const startMs = Math.min(...opening.filter((t) => t >= opening[0]! - DISORDER_MS));
  const entries = real.filter(({ t }) => t >= startMs).sort((a, b) => a.t - b.t);
  const { state, points } = condition(NOT_STARTED, [
    { t: entries[0]?.t ?? 0, event: 'resume' },
    ...entries,
    { t: entries[entries.length - 1]?.t ?? 0, event: 'pause' },
  ]);
  return { ...finish(finishTrack([points])), elapsedS: Math.round(state.earlierMs / 1000) };
}
