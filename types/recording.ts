import type { Fix, Point } from './geo';
import type { TrackState } from './records';

export interface RecordingEvent {
  t: number;
  /** A recording starts with a `resume` and ends with a `pause`. */
  event: 'pause' | 'resume';
}

/** What a recording is made from, in order of arrival. */
export type JournalEntry = Fix | RecordingEvent;

/** A point of the track. Nothing counts between one that starts a segment and the one before. */
export interface TrackPoint extends Fix {
  startsSegment?: true;
}

export interface TrackFigures {
  distanceM: number;
  ascentM: number;
  descentM: number;
  movingTimeS: number;
}

export interface LiveView extends TrackFigures {
  elapsedMs: number;
  speedMps: number | null;
  /** The line in pieces. All but the last few keep their identity from one view to the next. */
  chunks: Point[][];
}

export type RecordingState = Extract<TrackState, 'recording' | 'paused' | 'stopped'>;
