import { within, type Steps } from '@/core/steps';
import { endOfPoint, findPointTag, type PointTag } from './findPoints';
import { addPlainPoint, plainPointPattern } from './plainPoint';
import { PointRun } from './PointRun';
import { WaypointRun } from './WaypointRun';
import { childrenOf, countLines, damagedAt } from './xml';
import { parseXmlInPieces } from './xmlPieces';

const PATTERN_STEP_CHARS = 32_000;
const PARSER_STEP_CHARS = 4000;

export const RUN_ATTRIBUTE = 'lifted-run';

export interface LiftedDocument {
  /** The document with one empty element, numbered by RUN_ATTRIBUTE, in place of each run. */
  outline: string;
  runs: PointRun[];
  lineInFile: (outlineLine: number) => number;
}

interface Span {
  name: string;
  start: number;
  end: number;
  run: PointRun;
}

const isBlank = (text: string, start: number, end: number) => !text.slice(start, end).trim();

/** Returns the position after the last point read, which is `start` where the first is not plain. */
function readByPattern(text: string, start: number, pattern: RegExp, run: PointRun): number {
  let end = start;
  pattern.lastIndex = start;
  while (end - start < PATTERN_STEP_CHARS) {
    const match = pattern.exec(text);
    if (!match) break;
    addPlainPoint(run, match);
    end = pattern.lastIndex;
  }
  return end;
}

function* readByParser(
  text: string,
  { start, prefix, tag }: PointTag,
  run: PointRun,
): Steps<number> {
  let end = yield* endOfPoint(text, start);
  while (end - start < PARSER_STEP_CHARS) {
    const next = yield* findPointTag(text, end);
    if (
      next?.tag !== tag ||
      next.prefix !== prefix ||
      next.isClosing ||
      !isBlank(text, end, next.start)
    )
      break;
    end = yield* endOfPoint(text, next.start);
  }
  const parsing = parseXmlInPieces(
    `<run>${text.slice(start, end)}</run>`,
    (line) => countLines(text, start) + line - 1,
  );
  const parsed = yield* within(start / text.length, end / text.length, parsing);
  for (const element of childrenOf(childrenOf(parsed, 'run')[0], tag)) run.addElement(element);
  return end;
}

function documentWithout(text: string, spans: Span[]): LiftedDocument {
  const gaps = spans.map(({ start }, index) => text.slice(spans[index - 1]?.end ?? 0, start));
  const parts = spans.map(
    ({ name }, index) => `${gaps[index]}<${name} ${RUN_ATTRIBUTE}="${index}"/>`,
  );
  return {
    outline: parts.join('') + text.slice(spans.at(-1)?.end),
    runs: spans.map(({ run }) => run),
    lineInFile(outlineLine) {
      let line = 1;
      let liftedLines = 0;
      spans.forEach(({ start, end }, index) => {
        line += countLines(gaps[index]!) - 1;
        if (line <= outlineLine) liftedLines += countLines(text.slice(start, end)) - 1;
      });
      return outlineLine + liftedLines;
    },
  };
}

/**
 * Takes the runs of points, which are nearly all of a large file, out of the document and reads
 * them in small steps: plain ones by a pattern, the others by the parser.
 */
export function* liftPoints(text: string): Steps<LiftedDocument> {
  const spans: Span[] = [];
  const patterns = new Map<string, RegExp>();
  let position = 0;
  for (
    let found = yield* findPointTag(text, 0);
    found;
    found = yield* findPointTag(text, position)
  ) {
    const { start, prefix, tag } = found;
    if (found.isClosing) throw damagedAt(countLines(text, start));
    const name = prefix + tag;
    let span = spans.at(-1);
    if (span?.name !== name || !isBlank(text, span.end, start)) {
      span = { name, start, end: start, run: tag === 'wpt' ? new WaypointRun() : new PointRun() };
      spans.push(span);
    }

    position = start;
    if (tag !== 'wpt') {
      if (!patterns.has(name)) patterns.set(name, plainPointPattern(prefix, tag));
      position = readByPattern(text, start, patterns.get(name)!, span.run);
    }
    if (position === start) position = yield* readByParser(text, found, span.run);
    span.end = position;
    yield position / text.length;
  }
  return documentWithout(text, spans);
}
