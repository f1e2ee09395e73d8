import type { PointRun } from './PointRun';

const SPACE = '[ \\t\\r\\n]*';
const NUMBER = '([-\\d.]+)';
const HEIGHT = '([-\\d.]*)';
const NAME = '[A-Za-z][\\w.-]*(?::[A-Za-z][\\w.-]*)?';
const ATTRIBUTE = '(?: (?:xmlns:\\w+|href|xmlns)="[^<>"]*")';
const EXTRA_DEPTH = 4;
const CAPTURES_BEFORE_EXTRAS = 7;

/** A well-formed element with one attribute at most. Every repeat is bounded, to spare the regex stack. */
function extraElement(depth: number): string {
  const name = `\\${CAPTURES_BEFORE_EXTRAS + depth}`;
  const children = depth < EXTRA_DEPTH ? `(?:${extraElement(depth + 1)}${SPACE}){0,32}` : '';
  return `<(?!constructor|prototype)(${NAME})${ATTRIBUTE}?(?:>[^<]*${children}</${name}>| ?/>)`;
}

/**
 * Matches a point as devices write nearly all of them: two coordinates, a height, a time, and
 * sensor readings that are checked for form and passed over. Anything else is left to the parser.
 */
export function plainPointPattern(prefix: string, tag: string): RegExp {
  const child = (name: string, value: string) =>
    `(?:<${prefix}${name}>${value}</${prefix}${name}>${SPACE})?`;
  const coordinate = `=["']${NUMBER}["']`;
  const sameQuotes = `(?=(?:[ \\t\\r\\n]+l..=(?:"[^"']*"|'[^"']*')){2})`;
  return new RegExp(
    `${SPACE}<${prefix}${tag}${sameQuotes}${SPACE}` +
      `(?:lat${coordinate}${SPACE}lon${coordinate}|lon${coordinate}${SPACE}lat${coordinate})${SPACE}` +
      `(?:/>|>${SPACE}${child('ele', HEIGHT)}${child('time', '([\\w:.+-]*)')}` +
      // Some apps write the height after the time.
      `${child('ele', HEIGHT)}` +
      `(?:(?!<(?:[\\w.-]+:)?(?:ele|time)\\b)${extraElement(1)}${SPACE}){0,32}</${prefix}${tag}>)`,
    'y',
  );
}

export function addPlainPoint(run: PointRun, match: RegExpExecArray): void {
  const ele = match[5] ?? match[7];
  run.add(+(match[1] ?? match[4]!), +(match[2] ?? match[3]!), ele ? +ele : undefined, match[6]);
}
