import { boundsOf } from '@/core/geo/bounds';
import { lineOf, measureLine } from '@/core/geo/line';
import { joinRuns, writeRuns } from '@/core/lineJson';
import { measurePolygon } from '@/core/polygon/measure';
import type { Steps } from '@/core/steps';
import { outlineOf } from '@/core/sync/outline';
import { orderedSegmentStarts, storableText } from '@/core/sync/recordRules';
import type { Bounds } from '@/types/geo';
import type { KindAndDraft, RecordRef } from '@/types/library';
import {
  markerSchema,
  polygonSchema,
  routeSchema,
  trackSchema,
  type RecordKind,
  type Route,
  type Track,
} from '@/types/records';

/** A record split so that lists, renames and deletes never touch its points. */
export interface PackedRecord extends RecordRef {
  name: string;
  head: string;
  isListed: boolean;
  shape: { bounds: Bounds | null; outline: string; geometry: string } | null;
}

const STAMPED = { id: true, userId: true, updatedAt: true, deletedAt: true } as const;
const HEAD_SCHEMAS = {
  route: routeSchema.omit({ ...STAMPED, points: true, segmentStarts: true, legs: true }),
  track: trackSchema.omit({ ...STAMPED, samples: true, segmentStarts: true }),
  marker: markerSchema.omit(STAMPED),
  polygon: polygonSchema.omit({ ...STAMPED, vertices: true }),
};
const POINTS_FIELDS = { route: 'points', track: 'samples', polygon: 'vertices' } as const;

/** Throws what is wrong with the fields, in words that a form can show. */
export function packHead(kind: RecordKind, fields: object): string {
  const cleaned: Record<string, unknown> = { ...fields };
  for (const field of ['name', 'description', 'note']) {
    if (typeof cleaned[field] === 'string') cleaned[field] = storableText(cleaned[field]);
  }
  const { data, error } = HEAD_SCHEMAS[kind].safeParse(cleaned);
  if (error) throw new Error(error.issues[0]!.message, { cause: error });
  return JSON.stringify(data);
}

/** Figures are measured here from the geometry. Those that a record claims are never trusted. */
export function* packRecords(drafts: readonly KindAndDraft[]): Steps<PackedRecord[]> {
  const packed: PackedRecord[] = [];
  for (const draft of drafts) {
    const { id, name } = draft.record;
    packed.push({ kind: draft.kind, id, name, ...(yield* packContent(draft)) });
    yield packed.length / drafts.length;
  }
  return packed;
}

function* packContent({
  kind,
  record,
}: KindAndDraft): Steps<Pick<PackedRecord, 'head' | 'isListed' | 'shape'>> {
  if (kind === 'marker') return { head: packHead(kind, record), isListed: true, shape: null };
  if (kind === 'polygon') {
    const points = record.vertices;
    const outline = JSON.stringify({ points, segmentStarts: [] });
    return {
      head: packHead(kind, { ...record, ...measurePolygon(points) }),
      isListed: true,
      shape: { bounds: boundsOf(points), outline, geometry: yield* packGeometry({}, points) },
    };
  }

  const { points, segmentStarts: claimedStarts } = lineOf(record as Route | Track);
  const segmentStarts = orderedSegmentStarts(claimedStarts, points.length);
  const { distanceM, ascentM, descentM } = measureLine({ points, segmentStarts });
  const head = packHead(kind, { ...record, distanceM, ascentM, descentM });
  yield 0;
  const bounds = points.length > 0 ? boundsOf(points) : null;
  const outline = JSON.stringify(outlineOf({ points, segmentStarts }, distanceM));
  const legs = kind === 'route' ? record.legs : undefined;
  const geometry = yield* packGeometry({ segmentStarts, legs }, points);
  const isListed = bounds !== null && (kind === 'route' || record.state !== 'discarded');
  return { head, isListed, shape: { bounds, outline, geometry } };
}

/** JSON Lines: the other fields, then runs of points. */
function* packGeometry(fields: object, points: readonly object[]): Steps<string> {
  return [JSON.stringify(fields), ...(yield* writeRuns(points))].join('\n');
}

/** The geometry's fields as they stand inside a JSON object, made without parsing a point. */
export function geometryMembers(kind: RecordKind, geometry: string | null): string[] {
  if (kind === 'marker') return [];
  const [head, ...runs] = geometry!.split('\n');
  const fields = head!.slice(1, -1);
  return [`"${POINTS_FIELDS[kind]}":${joinRuns(runs)}`, ...(fields ? [fields] : [])];
}

export function* unpackGeometry(kind: RecordKind, geometry: string | null): Steps<object> {
  if (kind === 'marker') return {};
  const [fields, ...lines] = geometry!.split('\n');
  const runs: object[][] = [];
  for (const line of lines) {
    yield runs.length / lines.length;
    runs.push(JSON.parse(line));
  }
  return { ...JSON.parse(fields!), [POINTS_FIELDS[kind]]: ([] as object[]).concat(...runs) };
}
