import { destination } from '@/core/geo/sphere';
import { seededRandom } from './random';

export const gpxDocument = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:tpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">\n${body}\n</gpx>\n`;

/** 2.22 km due north, 300 m up and 100 m down, with two waypoints. */
export const ONE_TRACK_TWO_WAYPOINTS = gpxDocument(`
<wpt lat="44.82" lon="6.735"><ele>2060</ele><name>007</name></wpt>
<wpt lat="44.835" lon="6.735"><name>Lac de l&apos;Échaillon</name><sym>Drinking Water</sym></wpt>
<trk><name>Col &lt;d&apos;Izoard&gt; &amp; lac</name><trkseg>
<trkpt lat="44.82" lon="6.735"><ele>2060</ele><time>2024-07-14T08:00:00Z</time></trkpt>
<trkpt lat="44.835" lon="6.735"><ele>2360</ele><time>2024-07-14T09:00:00Z</time></trkpt>
<trkpt lat="44.84" lon="6.735"><ele>2260</ele><time>2024-07-14T09:20:00Z</time></trkpt>
</trkseg></trk>`);

interface HikeOptions {
  name?: string;
  /** Adds indentation and heart rates, as a sports watch writes them. */
  hasSensors?: boolean;
}

/** A meandering hike of 3 m steps. 100,000 points are 9.9 MB, as are 41,000 with sensors. */
export function longHikeGpx(
  pointCount: number,
  { name = 'Long hike', hasSensors }: HikeOptions = {},
) {
  const random = seededRandom(pointCount);
  let position = { lat: 44.82, lon: 6.735 };
  let headingDeg = 0;
  const points = Array.from({ length: pointCount }, (_, index) => {
    headingDeg += random.gaussian() * 6;
    position = destination(position, headingDeg, 3);
    const along = index / pointCount;
    const ele = 1900 + 600 * Math.sin(along * 11) + 150 * Math.sin(along * 47) + random();
    const time = new Date(Date.UTC(2024, 6, 14, 6) + index * 2000)
      .toISOString()
      .replace('.000', '');
    const open = `<trkpt lat="${position.lat.toFixed(7)}" lon="${position.lon.toFixed(7)}">`;
    const fields = [`<ele>${ele.toFixed(1)}</ele>`, `<time>${time}</time>`];
    if (!hasSensors) return `${open}${fields.join('')}</trkpt>`;
    const heart = `<tpx:TrackPointExtension>\n      <tpx:hr>${100 + random.int(60)}</tpx:hr>\n     </tpx:TrackPointExtension>`;
    return `   ${[open, ...fields, `<extensions>\n     ${heart}\n    </extensions>`].join('\n    ')}\n   </trkpt>`;
  });
  return gpxDocument(`<trk><name>${name}</name><trkseg>\n${points.join('\n')}\n</trkseg></trk>`);
}

/** A short track whose planner kept its own route in extensions, as OsmAnd does. 120,000 are 9.4 MB. */
export function plannerExtensionsGpx(segmentCount: number) {
  const segment = '<osmand:segment id="12345" length="3" segmentTime="1.2" speed="1" types="0"/>\n';
  return longHikeGpx(1000, { name: 'Planned hike' }).replace(
    '</trkseg>',
    `<extensions><osmand:route>${segment.repeat(segmentCount)}</osmand:route></extensions></trkseg>`,
  );
}

export function manyWaypointsGpx(count: number) {
  const random = seededRandom(count);
  const waypoints = Array.from(
    { length: count },
    (_, index) =>
      `<wpt lat="${(44 + random()).toFixed(6)}" lon="${(6 + random()).toFixed(6)}"><ele>${1000 + random.int(2000)}</ele><name>Cîme ${index + 1}</name><sym>Summit</sym></wpt>`,
  );
  return gpxDocument(waypoints.join('\n'));
}
