import { PRESET_COLORS, type Units } from '@/config/choices';
import { findJumps } from '@/core/geo/jumps';
import { measureLine, type LineMeasures } from '@/core/geo/line';
import type { GpxContent } from '@/core/gpx/content';
import { importedName } from '@/core/gpx/fileNames';
import type { LatLon } from '@/types/geo';
import type { Draft, RouteSummary } from '@/types/library';
import type { Marker } from '@/types/records';
import { countText, distanceText } from '@/utils/display';

export interface ImportPlan {
  route: Draft<'route'> | null;
  /** A saved route of the same name and length. */
  twin: RouteSummary | undefined;
  markers: Draft<'marker'>[];
  /** One sentence for each kind of thing that is left out, or that makes the distance doubtful. */
  remarks: string[];
}

interface Surroundings {
  routes: RouteSummary[];
  markers: Marker[];
  units: Units;
  createdAt: string;
  newId: () => string;
}

const placeKey = ({ name, lat, lon }: LatLon & { name: string }) => `${lat} ${lon} ${name}`;

function omissionsOf(content: GpxContent, knownMarkers: number): string[] {
  const sentences: [count: number, noun: string, reason: string][] = [
    [content.skippedTracks, 'other track', 'only the first is imported'],
    [content.skippedRoutes, 'other route', 'only the first track or route is imported'],
    [content.skippedPoints, 'point', 'impossible or missing coordinates'],
    [content.skippedHeights, 'height', 'unreadable or impossible'],
    [content.skippedTimes, 'timestamp', 'unreadable or impossible'],
    [knownMarkers, 'waypoint', 'already among your markers'],
  ];
  return sentences
    .filter(([count]) => count > 0)
    .map(([count, noun, reason]) => `Skipped ${countText(count, noun)}: ${reason}.`);
}

/** A line is measured as it is written, so the user is told where that may mislead. */
function doubtsAbout({ distanceAtM, distanceM }: LineMeasures, units: Units): string[] {
  const { count, lengthM } = findJumps(distanceAtM);
  if (count === 0) return [];
  const share = `${distanceText(lengthM, units)} of its ${distanceText(distanceM, units)}`;
  return [
    `${share} are in ${countText(count, 'straight jump')}, which may be stray GPS points or a ride.`,
  ];
}

/** The records that a file adds to the library as it stands. */
export function planImport(
  content: GpxContent,
  fileName: string,
  library: Surroundings,
): ImportPlan {
  const { createdAt, newId } = library;
  const known = new Set(library.markers.map(placeKey));
  const markers = content.waypoints
    .map((waypoint, index) => ({ ...waypoint, name: waypoint.name ?? `Waypoint ${index + 1}` }))
    .filter((waypoint) => !known.has(placeKey(waypoint)))
    .map((waypoint) => ({ ...waypoint, id: newId(), color: PRESET_COLORS.red, createdAt }));
  const omissions = omissionsOf(content, content.waypoints.length - markers.length);
  const { line } = content;
  if (!line) return { route: null, twin: undefined, markers, remarks: omissions };

  const measures = measureLine(line);
  const { distanceM, ascentM, descentM } = measures;
  const name = importedName(line, fileName);
  const activity = line.activity ?? 'hike';
  return {
    route: {
      ...line,
      id: newId(),
      name,
      activity,
      source: 'imported',
      distanceM,
      ascentM,
      descentM,
      createdAt,
    },
    twin: library.routes.find((route) => route.name === name && route.distanceM === distanceM),
    markers,
    remarks: [...omissions, ...doubtsAbout(measures, library.units)],
  };
}
