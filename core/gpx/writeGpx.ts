import { XMLBuilder } from 'fast-xml-parser';
import type { Activity } from '@/config/choices';
import { segmentsOf } from '@/core/geo/line';
import type { Steps } from '@/core/steps';
import type { Line } from '@/types/geo';
import type { RoutePoint } from '@/types/records';
import { ACTIVITY_TYPES } from './vocabulary';
import { xmlSafe } from './xmlText';

export interface NamedLine extends Line<RoutePoint> {
  name: string;
  activity?: Activity;
}

const STEP_POINTS = 500;
const EMPTY_SEGMENT = '<trkseg></trkseg>';

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

/** The schema allows no exponent, which is how JavaScript prints numbers below a millionth. */
function decimal(value: number, places: number): string {
  const text = value.toFixed(places);
  return Math.abs(+text) < 1e-6 && +text !== 0 ? text : String(+text);
}

const utc = (time: string) =>
  (time.endsWith('Z') && time.length >= 20 ? time : new Date(time).toISOString()).replace(
    '.000Z',
    'Z',
  );

function pointXml({ lat, lon, ele, t }: RoutePoint): string {
  // Seven places are a centimetre. The schema has longitude -180 but not 180.
  const lonText = decimal(lon, 7);
  return (
    `<trkpt lat="${decimal(lat, 7)}" lon="${lonText === '180' ? '-180' : lonText}">` +
    (ele == null ? '' : `<ele>${decimal(ele, 2)}</ele>`) +
    (t ? `<time>${utc(t)}</time>` : '') +
    '</trkpt>\n'
  );
}

/** GPX 1.1. Routes are written as tracks too, since only a track can have segments. */
function* documentParts(line: NamedLine): Generator<string> {
  const name = xmlSafe(line.name);
  const startTime = line.points.find((point) => point.t)?.t;
  const outline: string = builder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Outdoor GPS',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name, time: startTime ? utc(startTime) : undefined },
      trk: { name, type: line.activity && ACTIVITY_TYPES[line.activity], trkseg: '' },
    },
  });
  const [head, tail] = outline.split(EMPTY_SEGMENT);

  yield head!;
  for (const segment of segmentsOf(line)) {
    yield '<trkseg>\n';
    for (let start = 0; start < segment.length; start += STEP_POINTS) {
      yield segment
        .slice(start, start + STEP_POINTS)
        .map(pointXml)
        .join('');
    }
    yield '</trkseg>';
  }
  yield tail!;
}

export function writeGpx(line: NamedLine): string {
  return [...documentParts(line)].join('');
}

/** The same document as UTF-8, encoded part by part: megabytes at once would hold the screen. */
export function* writeGpxBytes(line: NamedLine): Steps<Uint8Array<ArrayBuffer>> {
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  for (const part of documentParts(line)) {
    parts.push(encoder.encode(part));
    yield Math.min(1, (parts.length * STEP_POINTS) / line.points.length);
  }
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
