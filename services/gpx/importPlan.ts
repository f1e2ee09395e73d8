import { PRESET_COLORS } from '@/config/choices';
import { measureLine } from '@/core/geo/line';
import type { GpxContent } from '@/core/gpx/content';
import { importedName } from '@/core/gpx/fileNames';
import type { LatLon } from '@/types/geo';
import type { Draft, RouteSummary } from '@/types/library';
import type { Marker } from '@/types/records';
import { countText } from '@/utils/display';

export interface ImportPlan {
  route: Draft<'route'> | null;
  /** A saved route of the same name and length. */
  twin: RouteSummary | undefined;
  markers: Draft<'marker'>[];
  /** One sentence for each kind of thing that is left out. */
  omissions: string[];
}

interface Surroundings {
  routes: RouteSummary[];
  markers: Marker[];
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
  if (!line) return { route: null, twin: undefined, markers, omissions };

  const { distanceM, ascentM, descentM } = measureLine(line);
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
    omissions,
  };
}
