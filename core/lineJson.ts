// JSON whose lists of points are read and written a run at a time, since one call takes too long.
import { within, type Steps } from './steps';

const LIST_KEYS = ['points', 'samples', 'via'];
/** Cannot match inside a string, where the quotes would be escaped. */
const LIST_START = new RegExp(`"(?:${LIST_KEYS.join('|')})":(?=\\[)`, 'g');
/** An object with this one key stands in for the list of that number. */
const STAND_IN = 'lifted list';
const STAND_IN_JSON = new RegExp(`\\{"${STAND_IN}":(\\d+)\\}`);
const RUN_CHARS = 250_000;
const RUN_POINTS = 4000;

/** Null where a cut was not between two items, as then a run does not parse. */
function* parseList(text: string, start: number, end: number): Steps<unknown[] | null> {
  const runs: unknown[][] = [];
  for (let from = start + 1; from < end;) {
    const cut = from + RUN_CHARS < end ? text.indexOf('},', from + RUN_CHARS) + 1 : 0;
    const to = cut > 0 && cut < end ? cut : end;
    try {
      runs.push(JSON.parse(`[${text.slice(from, to)}]`));
    } catch {
      return null;
    }
    from = to + 1;
    yield to / text.length;
  }
  return ([] as unknown[]).concat(...runs);
}

/** Gives what `JSON.parse` gives. */
export function* parseLineJson(text: string): Steps<unknown> {
  const lists: unknown[][] = [];
  let outline = '';
  let copiedTo = 0;
  const listStart = new RegExp(LIST_START);
  while (listStart.test(text)) {
    const start = listStart.lastIndex;
    const end = text.indexOf(']', start);
    if (end === -1) break;
    const list = yield* parseList(text, start, end);
    if (!list) continue;
    outline += `${text.slice(copiedTo, start)}{"${STAND_IN}":${lists.push(list) - 1}}`;
    listStart.lastIndex = copiedTo = end + 1;
  }
  if (lists.length === 0) return JSON.parse(text);
  return JSON.parse(
    outline + text.slice(copiedTo),
    (_, value) => lists[value?.[STAND_IN]] ?? value,
  );
}

/** The points as several JSON lists, each short enough to write or read between frames. */
export function* writeRuns(points: readonly unknown[]): Steps<string[]> {
  const runs = [];
  for (let start = 0; start < points.length; start += RUN_POINTS) {
    yield start / points.length;
    runs.push(JSON.stringify(points.slice(start, start + RUN_POINTS)));
  }
  return runs;
}

/** Joins the lists that `writeRuns` gave into one, without parsing a point. */
export const joinRuns = (runs: string[]) => `[${runs.map((run) => run.slice(1, -1)).join()}]`;

/** Gives what `JSON.stringify` gives. */
export function* writeLineJson(value: object): Steps<string> {
  const lists: unknown[][] = [];
  const parts = JSON.stringify(value, (key, member) =>
    LIST_KEYS.includes(key) && Array.isArray(member)
      ? { [STAND_IN]: lists.push(member) - 1 }
      : member,
  ).split(STAND_IN_JSON);
  for (const [index, list] of lists.entries()) {
    const runs = yield* within(index / lists.length, (index + 1) / lists.length, writeRuns(list));
    parts[2 * index + 1] = joinRuns(runs);
  }
  return parts.join('');
}
