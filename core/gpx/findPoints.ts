import type { Steps } from '@/core/steps';
import { GpxError } from './content';
import { countLines, damagedAt } from './xml';

const STEP_TAGS = 2000;
const CLOSINGS: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };

export const MARKUP = /<(?:!--|!\[CDATA\[|\?|!ENTITY|!(?!DOCTYPE))/;
const POINT_TAG = /<(\/?)([\w-]+:|)(trkpt|rtept|wpt)(?=[\s/>])/;
/** An attribute's value, and what follows it up to the next. */
export const QUOTED = /(?:(?:"[^"]*"|'[^']*')[^<>"']*)/;
const TAG_WITH_QUOTES = new RegExp(`(<)[^<>"']*${QUOTED.source}{1,100}`);
const TOKEN = new RegExp(`${MARKUP.source}|${POINT_TAG.source}|${TAG_WITH_QUOTES.source}`, 'g');

export interface PointTag {
  start: number;
  isClosing: boolean;
  prefix: string;
  tag: string;
}

/** The position after the comment, CDATA section or instruction that `opening` starts. */
export function endOfMarkup(text: string, start: number, opening: string): number {
  if (opening === '<!ENTITY')
    throw new GpxError('This file declares XML entities, which GPX does not use.');
  const closing = CLOSINGS[opening];
  const end = closing ? text.indexOf(closing, start + opening.length) : -1;
  if (end === -1) throw damagedAt(countLines(text, start));
  return end + closing!.length;
}

/** The next opening or closing tag of a point, outside comments, CDATA sections and quotes. */
export function* findPointTag(text: string, from: number): Steps<PointTag | undefined> {
  for (let at = from, count = 1; ; count++) {
    TOKEN.lastIndex = at;
    const match = TOKEN.exec(text);
    if (!match) return undefined;
    const [opening, slash, prefix, tag, otherTag] = match;
    if (tag) return { start: match.index, isClosing: slash === '/', prefix: prefix!, tag };
    at = otherTag ? TOKEN.lastIndex : endOfMarkup(text, match.index, opening);
    if (count % STEP_TAGS === 0) yield from / text.length;
  }
}

/** The position after the point that opens at `start`. */
export function* endOfPoint(text: string, start: number): Steps<number> {
  const openingEnd = text.indexOf('>', start) + 1;
  if (text[openingEnd - 2] === '/') return openingEnd;
  const next = yield* findPointTag(text, start + 1);
  if (!next?.isClosing) throw damagedAt(countLines(text, start));
  return text.indexOf('>', next.start) + 1;
}
