import { LINE_NAME_MAX_CHARS } from '@/config/limits';
import { finish, within, type Steps } from '@/core/steps';
import type { RoutePoint } from '@/types/records';
import { GpxError, type GpxContent, type GpxLosses } from './content';
import { decodeGpx } from './decodeGpx';
import { liftPoints, RUN_ATTRIBUTE } from './liftPoints';
import type { PointRun } from './PointRun';
import { activityOfType } from './vocabulary';
import { WaypointRun } from './WaypointRun';
import { attributeOf, childrenOf, textOf, type XmlElement } from './xml';
import { parseXmlInPieces } from './xmlPieces';
import { nameFrom } from './xmlText';

type RunsOf = (parent: XmlElement, tag: string) => PointRun[];

const ROOT_END = /<\/([\w-]+:)?gpx\s*>|<([\w-]+:)?gpx\b[^<>]*\/>/;
/** Leaves room for comments after the root. */
const TAIL_CHARS = 4096;
/** Of the progress bar. Most files are nearly all points. */
const LIFTING_SHARE = 0.9;

const hasPoints = (runs: PointRun[]) => runs.some((run) => run.points.length > 0);

function joinSegments(segments: PointRun[][]) {
  const points: RoutePoint[] = [];
  const segmentStarts: number[] = [];
  for (const runs of segments.filter(hasPoints)) {
    if (points.length > 0) segmentStarts.push(points.length);
    for (const run of runs) for (const point of run.points) points.push(point);
  }
  return { points, segmentStarts };
}

/** Chooses what to import from a parsed document. */
export function contentOf(document: XmlElement, runsOf: RunsOf): GpxContent {
  const gpx = childrenOf(document, 'gpx')[0] ?? {};
  const tracks = childrenOf(gpx, 'trk').map((element) => ({
    element,
    // Some apps leave out trkseg and put the points straight into the track.
    segments: [element, ...childrenOf(element, 'trkseg')].map((part) => runsOf(part, 'trkpt')),
  }));
  const routes = childrenOf(gpx, 'rte').map((element) => ({
    element,
    segments: [runsOf(element, 'rtept')],
  }));
  const lines = [...tracks, ...routes];
  const chosen = lines.find(({ segments }) => segments.some(hasPoints));
  const countSkipped = (list: typeof lines) =>
    list.filter((line) => line !== chosen && line.segments.some(hasPoints)).length;

  const waypointRuns = runsOf(gpx, 'wpt');
  const waypoints = waypointRuns.flatMap((run) =>
    run instanceof WaypointRun ? run.waypoints : [],
  );
  const linesRead = lines.filter((line) => line === chosen || !line.segments.some(hasPoints));
  const runsRead = [...linesRead.flatMap(({ segments }) => segments.flat()), ...waypointRuns];
  const total = (loss: keyof GpxLosses) => runsRead.reduce((sum, run) => sum + run[loss], 0);

  if (!chosen && waypoints.length === 0) {
    throw new GpxError(
      total('skippedPoints') > 0
        ? 'This file has no points with valid coordinates. Latitude runs from -90 to 90 and longitude from -180 to 180.'
        : 'This file has no points: no track, route or waypoint to import.',
    );
  }

  // GPX 1.1 names the file in its metadata, and GPX 1.0 at the root.
  const name = [chosen?.element, childrenOf(gpx, 'metadata')[0], gpx]
    .map((element) => nameFrom(textOf(element, 'name'), LINE_NAME_MAX_CHARS))
    .find(Boolean);
  return {
    line: chosen
      ? {
          name: name ?? null,
          activity: activityOfType(textOf(chosen.element, 'type')),
          ...joinSegments(chosen.segments),
        }
      : null,
    waypoints,
    skippedTracks: countSkipped(tracks),
    skippedRoutes: countSkipped(routes),
    skippedPoints: total('skippedPoints'),
    skippedHeights: total('skippedHeights'),
    skippedTimes: total('skippedTimes'),
  };
}

/** Cuts off the padding that memory cards and DOS leave after the last tag. */
function untilLastTag(text: string): string {
  const end = text.lastIndexOf('>') + 1;
  if (!ROOT_END.test(text.slice(Math.max(0, end - TAIL_CHARS), end))) {
    throw new GpxError(
      'This file is truncated: it stops before its end. Download or copy it again.',
    );
  }
  return text.slice(0, end);
}

export function* readGpxText(text: string): Steps<GpxContent> {
  const { outline, runs, lineInFile } = yield* within(
    0,
    LIFTING_SHARE,
    liftPoints(untilLastTag(text)),
  );
  const document = yield* within(LIFTING_SHARE, 1, parseXmlInPieces(outline, lineInFile));
  return contentOf(document, (parent, tag) =>
    childrenOf(parent, tag).flatMap(
      (element) => runs[Number(attributeOf(element, RUN_ATTRIBUTE))] ?? [],
    ),
  );
}

/** Throws a GpxError that names the cause where the file cannot be imported. */
export function readGpx(bytes: Uint8Array): GpxContent {
  return finish(readGpxText(decodeGpx(bytes)));
}
