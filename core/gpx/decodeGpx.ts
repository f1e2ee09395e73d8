import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { GPX_MAX_BYTES } from '@/config/limits';
import { GpxError } from './content';

const HEAD_CHARS = 4096;

/** Formats that get mistaken for GPX, by how their text starts. */
const OTHER_FORMATS: [start: RegExp, name: string][] = [
  [/^[^]{6,8}\.FIT/, 'a FIT file'],
  [/^PK\x03\x04/, 'a ZIP or KMZ archive'],
  [/^\x1f[^]\x08/, 'a compressed (gzip) file'],
  [/^%PDF/, 'a PDF document'],
  [/^\s*[{[]/, 'a JSON or GeoJSON file'],
  [/<(\w+:)?kml[\s>]/, 'a KML file'],
  [/<(\w+:)?TrainingCenterDatabase[\s>]/, 'a TCX file'],
  [/<(!doctype html|html|head|body)[\s>]/i, 'a web page'],
];

export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > GPX_MAX_BYTES) {
    throw new GpxError('This file is larger than the 10 MB limit. Split or simplify the track.');
  }
}

/** The root's name, past the declaration and any comments. A document type gives it too. */
function rootName(text: string): string | undefined {
  const next = /\s*<(?:(\?)|(!--)|(?:!DOCTYPE\s+)?([^\s<>/[]+))/y;
  for (let match = next.exec(text); match; match = next.exec(text)) {
    if (match[3]) return match[3];
    const closing = match[1] ? '?>' : '-->';
    const end = text.indexOf(closing, next.lastIndex);
    if (end === -1) break;
    next.lastIndex = end + closing.length;
  }
  return undefined;
}

/** The text of a GPX file, judged by its content alone. */
export function gpxText(bytes: Uint8Array): string {
  const text = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' })).decode(bytes);
  if (!/\S/.test(text)) throw new GpxError('This file is empty.');
  if (/^([^:]+:)?gpx$/.test(rootName(text) ?? '')) return text;

  const head = text.slice(0, HEAD_CHARS);
  const format = OTHER_FORMATS.find(([start]) => start.test(head))?.[1];
  throw new GpxError(
    format
      ? `This is ${format}, not GPX. Export or download the track as GPX and try again.`
      : 'This is not a GPX file: it does not start with a <gpx> element.',
  );
}

/** The text of a GPX file that is small enough to import. */
export function decodeGpx(bytes: Uint8Array): string {
  checkGpxSize(bytes.length);
  return gpxText(bytes);
}
