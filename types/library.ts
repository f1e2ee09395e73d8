import type { Bounds, Line } from './geo';
import type { Marker, Polygon, RecordKind, RecordOf, Route, Track } from './records';

/** A record as an editor hands it over: the library stamps the rest. */
export type Draft<K extends RecordKind> = K extends RecordKind
  ? Omit<RecordOf<K>, 'updatedAt' | 'deletedAt'>
  : never;

export type KindAndDraft = { [K in RecordKind]: { kind: K; record: Draft<K> } }[RecordKind];
export type KindAndRecord = { [K in RecordKind]: { kind: K; record: RecordOf<K> } }[RecordKind];

export interface RecordRef {
  kind: RecordKind;
  id: string;
}

export type RouteSummary = Omit<Route, 'points' | 'segmentStarts' | 'legs'> & { bounds: Bounds };
export type TrackSummary = Omit<Track, 'samples' | 'segmentStarts'> & { bounds: Bounds };
export type PolygonSummary = Omit<Polygon, 'vertices'> & { bounds: Bounds };

export type SummaryOf<K extends RecordKind> = {
  route: RouteSummary;
  track: TrackSummary;
  marker: Marker;
  polygon: PolygonSummary;
}[K];

/** A shape thinned for an overview. Nothing is measured on it. */
export interface Outline {
  kind: Exclude<RecordKind, 'marker'>;
  id: string;
  name: string;
  updatedAt: string;
  /** Polygons only. */
  color?: string;
  bounds: Bounds;
  /** A polygon's ring is whole, and not closed. */
  line: Line;
}
