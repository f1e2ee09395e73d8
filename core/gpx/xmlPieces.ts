import type { Steps } from '@/core/steps';
import { endOfMarkup, MARKUP, QUOTED } from './findPoints';
import { countLines, damagedAt, parseXml, type XmlElement } from './xml';

const PIECE_CHARS = 16_000;
const TAG = new RegExp(`<(/?)([^\\s<>/!"']+)(?=[\\s/>])[^<>"']*${QUOTED.source}{0,100}>`);
/** Text comes in lengths that part no entity and no line end. */
const TEXT = /[^<&\r]{1,4000}|&[^<&;\r]{0,32};?|\r\n?/;
const DOCTYPE = /<!/;
const TOKEN = new RegExp(`(${MARKUP.source})|${TAG.source}|${TEXT.source}|${DOCTYPE.source}`, 'y');

/** Adds a piece to the document. Its first `depth` elements carry on the document's last ones. */
function graft(whole: XmlElement, piece: XmlElement, depth: number): void {
  let isFirst = true;
  for (const [name, part = ''] of Object.entries(piece)) {
    if (typeof part === 'string') {
      whole[name] = (whole[name] ?? '') + part;
      continue;
    }
    const siblings = (whole[name] ??= []) as XmlElement[];
    if (isFirst && depth > 0) graft(siblings.at(-1)!, part.shift()!, depth - 1);
    isFirst = false;
    siblings.push(...part);
  }
}

/**
 * Gives what `parseXml` gives, a piece at a time. The elements that are open at a cut are closed
 * at the end of one piece and opened again at the start of the next.
 */
export function* parseXmlInPieces(
  xml: string,
  lineInFile: (line: number) => number,
  pieceChars = PIECE_CHARS,
): Steps<XmlElement> {
  const document: XmlElement = {};
  const open: string[] = [];
  let start = 0;
  let reopened: string[] = [];

  function addPiece(end: number, unclosed: string[]): void {
    const before = reopened.map((name) => `<${name}>`).join('');
    const after = unclosed
      .map((name) => `</${name}>`)
      .reverse()
      .join('');
    const piece = parseXml(before + xml.slice(start, end) + after, (line) =>
      lineInFile(countLines(xml, start) + line - 1),
    );
    graft(document, piece, reopened.length);
    [start, reopened] = [end, [...unclosed]];
  }

  for (let at = 0; xml.length - start > pieceChars && at < xml.length;) {
    TOKEN.lastIndex = at;
    const match = TOKEN.exec(xml);
    if (!match) throw damagedAt(lineInFile(countLines(xml, at)));
    const [token, markup, slash, name] = match;
    at = markup ? endOfMarkup(xml, at, markup) : at + token.length;
    if (slash) open.pop();
    else if (name && !token.endsWith('/>')) open.push(name);
    if (at - start >= pieceChars && open.length > 0) {
      addPiece(at, open);
      yield at / xml.length;
    }
  }
  addPiece(xml.length, []);
  return document;
}
