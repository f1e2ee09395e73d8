import { GpxError } from './content';
import { countLines, damagedAt } from './xml';

const CLOSINGS: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };

const MARKUP = /<(?:!--|!\[CDATA\[|\?|!ENTITY|!(?!DOCTYPE))/;
const POINT_TAG = /<(\/?)([\w-]+:|)(trkpt|rtept|wpt)(?=[\s/>])/;
const TAG_WITH_QUOTES = /(<)[^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*){1,100}/;
const TOKEN = new RegExp(`${MARKUP.source}|${POINT_TAG.source}|${TAG_WITH_QUOTES.source}`, 'g');

export interface PointTag {
  start: number;
  isClosing: boolean;
  prefix: string;
  tag: string;
}

/** The next opening or closing tag of a point, outside comments, CDATA sections and quotes. */
export function findPointTag(text: string, from: number): PointTag | undefined {
  TOKEN.lastIndex = from;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const [opening, slash, prefix, tag, otherTag] = match;
    if (tag) return { start: match.index, isClosing: slash === '/', prefix: prefix!, tag };
    if (otherTag) continue;
    if (opening === '<!ENTITY')
      throw new GpxError('This file declares XML entities, which GPX does not use.');
    const closing = CLOSINGS[opening];
    const end = closing ? text.indexOf(closing, TOKEN.lastIndex) : -1;
    if (end === -1) throw damagedAt(countLines(text, match.index));
    TOKEN.lastIndex = end;
  }
  return undefined;
}

/** The position after the point that opens at `start`. */
export function endOfPoint(text: string, start: number): number {
  const openingEnd = text.indexOf('>', start) + 1;
  if (text[openingEnd - 2] === '/') return openingEnd;
  const next = findPointTag(text, start + 1);
  if (!next?.isClosing) throw damagedAt(countLines(text, start));
  return text.indexOf('>', next.start) + 1;
}
