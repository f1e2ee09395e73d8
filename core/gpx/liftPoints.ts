import type { Steps } from '@/core/steps';
import { addPlainPoint, plainPointPattern } from './plainPoint';
import { PointRun } from './PointRun';
import { WaypointRun } from './WaypointRun';
import { childrenOf, countLines, damagedAt, parseXml } from './xml';

const STEP_CHARS = 32_000;
const CLOSINGS: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };

export const RUN_ATTRIBUTE = 'lifted-run';

export interface LiftedDocument {
  /** The document with one empty element, numbered by RUN_ATTRIBUTE, in place of each run. */
  outline: string;
  runs: PointRun[];
  lineInFile: (outlineLine: number) => number;
}

interface PointTag {
  start: number;
  isClosing: boolean;
  prefix: string;
  tag: string;
}

/** The next opening or closing tag of a point that is not inside a comment or CDATA section. */
function findPointTag(text: string, from: number): PointTag | undefined {
  const token = /<!--|<!\[CDATA\[|<\?|<(\/?)([\w-]+:|)(trkpt|rtept|wpt)(?=[\s/>])/g;
  token.lastIndex = from;
  for (let match = token.exec(text); match; match = token.exec(text)) {
    const [opening, slash, prefix, tag] = match;
    if (tag) return { start: match.index, isClosing: slash === '/', prefix: prefix!, tag };
    const end = text.indexOf(CLOSINGS[opening]!, token.lastIndex);
    if (end === -1) throw damagedAt(countLines(text, match.index));
    token.lastIndex = end;
  }
  return undefined;
}

function endOfPoint(text: string, { start }: PointTag): number {
  const openingEnd = text.indexOf('>', start) + 1;
  if (text[openingEnd - 2] === '/') return openingEnd;
  const next = findPointTag(text, start + 1);
  if (!next?.isClosing) throw damagedAt(countLines(text, start));
  return text.indexOf('>', next.start) + 1;
}

/**
 * Takes the runs of points, which are nearly all of a large file, out of the document and reads
 * them in small steps: plain ones by a pattern, the others one at a time by the parser.
 */
export function* liftPoints(text: string): Steps<LiftedDocument> {
  const lifted: { run: PointRun; name: string; start: number; end: number }[] = [];
  const patterns = new Map<string, RegExp>();
  let position = 0;
  let stepEnd = STEP_CHARS;

  for (let found = findPointTag(text, 0); found; found = findPointTag(text, position)) {
    const { start, prefix, tag } = found;
    if (found.isClosing) throw damagedAt(countLines(text, start));
    const name = prefix + tag;
    let last = lifted.at(-1);
    if (last?.name !== name || text.slice(last.end, start).trim()) {
      last = { run: tag === 'wpt' ? new WaypointRun() : new PointRun(), name, start, end: start };
      lifted.push(last);
    }

    position = start;
    if (tag !== 'wpt') {
      if (!patterns.has(name)) patterns.set(name, plainPointPattern(prefix, tag));
      position = readPlainPoints(text, start, stepEnd, patterns.get(name)!, last.run);
    }
    if (position === start) {
      position = endOfPoint(text, found);
      const point = parseXml(
        text.slice(start, position),
        (line) => countLines(text, start) + line - 1,
      );
      childrenOf(point, tag).forEach((element) => last.run.addElement(element));
    }
    last.end = position;

    if (position >= stepEnd) {
      stepEnd = position + STEP_CHARS;
      yield position / text.length;
    }
  }

  const gaps = lifted.map(({ start }, index) => text.slice(lifted[index - 1]?.end ?? 0, start));
  const parts = lifted.map(
    ({ name }, index) => `${gaps[index]}<${name} ${RUN_ATTRIBUTE}="${index}"/>`,
  );
  return {
    outline: parts.join('') + text.slice(position),
    runs: lifted.map(({ run }) => run),
    lineInFile(outlineLine) {
      let line = 1;
      let liftedLines = 0;
      lifted.forEach(({ start, end }, index) => {
        line += countLines(gaps[index]!) - 1;
        if (line <= outlineLine) liftedLines += countLines(text.slice(start, end)) - 1;
      });
      return outlineLine + liftedLines;
    },
  };
}

/** Returns the position after the last point read. */
function readPlainPoints(text: string, start: number, end: number, pattern: RegExp, run: PointRun) {
  let position = start;
  pattern.lastIndex = start;
  do {
    const match = pattern.exec(text);
    if (!match) break;
    addPlainPoint(run, match);
    position = pattern.lastIndex;
  } while (position < end);
  return position;
}
