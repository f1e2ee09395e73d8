import type { LatLon } from '@/types/geo';
import { checkedPosition, PositionError } from './PositionError';

type Axis = 'lat' | 'lon';
/** A compass letter has a sign; a label such as "lat" has none. */
interface Word {
  axis: Axis;
  sign?: 1 | -1;
}
interface Part {
  digits: string;
  signText: string;
  /** 0 for degrees, 1 for minutes, 2 for seconds, -1 where no symbol follows. */
  rank: number;
  wordsBefore: Word[];
  hasSeparatorBefore: boolean;
}

// A lone O is west, as in French and Spanish.
const WORDS: [RegExp, Word][] = [
  [/^(n|north|nord|norte)$/, { axis: 'lat', sign: 1 }],
  [/^(s|south|sud|sur)$/, { axis: 'lat', sign: -1 }],
  [/^(e|east|est|este|ost)$/, { axis: 'lon', sign: 1 }],
  [/^(w|o|west|ouest|oeste)$/, { axis: 'lon', sign: -1 }],
  [/^(lat|latitude|latitud)$/, { axis: 'lat' }],
  [/^(lon|lng|long|longitude|longitud)$/, { axis: 'lon' }],
];
const TOKEN = /([+-]?) ?(\d+(?:\.\d+)?|\.\d+) ?([°'"]?)|([a-z]+)\.?|([,;/|])|[ :=()[\]]|(.)/g;

function withDecimalPoints(text: string): string {
  if (/\d\.\d/.test(text)) return text;
  if (/^[+-]?\d+,\d+$/.test(text) || /^[+-]?\d+,\d+,[+-]?\d+$/.test(text)) {
    throw new PositionError(
      'The comma could be a decimal mark or a separator. Write, for example, 45.83, 6.86 or 45,83 ; 6,86.',
    );
  }
  return text.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Null where the text holds anything but numbers, symbols and compass words. */
function tokenize(text: string): { parts: Part[]; words: Word[] } | null {
  const parts: Part[] = [];
  const words: Word[] = [];
  let pending = { wordsBefore: [] as Word[], hasSeparatorBefore: false };
  for (const [, signText, digits, symbol, letters, separator, other] of text.matchAll(TOKEN)) {
    if (other) return null;
    if (separator) pending.hasSeparatorBefore = true;
    if (letters) {
      const word = WORDS.find(([pattern]) => pattern.test(letters))?.[1];
      if (!word) return null;
      words.push(word);
      pending.wordsBefore.push(word);
    }
    if (digits) {
      parts.push({
        digits,
        signText: signText!,
        rank: symbol ? `°'"`.indexOf(symbol) : -1,
        ...pending,
      });
      pending = { wordsBefore: [], hasSeparatorBefore: false };
    }
  }
  return { parts, words };
}

/** Where the second angle starts, by the strongest clue that occurs exactly once. */
function secondAngleIndex(parts: Part[]): number {
  const clues: ((part: Part) => boolean)[] = [
    (part) => part.wordsBefore.length > 0,
    (part) => part.rank === 0,
    (part) => part.hasSeparatorBefore,
    (part) => part.signText !== '',
  ];
  for (const clue of clues) {
    const found = parts.flatMap((part, index) => (index > 0 && clue(part) ? [index] : []));
    if (found.length === 1) return found[0]!;
  }
  if (parts.length % 2 === 0) return parts.length / 2;
  throw new PositionError('A position is two angles: latitude, then longitude.');
}

function angleOf(parts: Part[], words: Word[]): number {
  if (parts.length > 3)
    throw new PositionError('A position is two angles: latitude, then longitude.');
  let degrees = 0;
  parts.forEach(({ digits, rank, signText }, index) => {
    if ((rank !== -1 && rank !== index) || (index > 0 && signText)) {
      throw new PositionError(
        'Write degrees, then minutes, then seconds, for latitude and for longitude.',
      );
    }
    if (index < parts.length - 1 && digits.includes('.')) {
      throw new PositionError('Only the last number of an angle may have decimals.');
    }
    if (index > 0 && Number(digits) >= 60)
      throw new PositionError('Minutes and seconds must be below 60.');
    degrees += Number(digits) / 60 ** index;
  });
  const letterSign = words.find((word) => word.sign)?.sign;
  const isNegative = parts[0]!.signText === '-';
  if (isNegative && letterSign)
    throw new PositionError('Use a minus sign or a compass letter, not both.');
  return isNegative || letterSign === -1 ? -degrees : degrees;
}

/** Gives each word to its angle. One that stands between them goes with the style of the rest. */
function wordsByAngle(
  words: Word[],
  leading: Word[],
  between: Word[],
  trailing: Word[],
): [Word[], Word[]] {
  const firstAxis =
    leading[0]?.axis ??
    (trailing[0] ? (trailing[0].axis === 'lat' ? 'lon' : 'lat') : between[0]?.axis);
  if (words.length === 1 && between[0]?.axis === 'lon') return [[], between];
  const first = [...leading, ...between.filter((word) => word.axis === firstAxis)];
  const second = [...between.filter((word) => word.axis !== firstAxis), ...trailing];
  const axesOf = (group: Word[]) => [...new Set(group.map((word) => word.axis))];
  const axes = [...axesOf(first), ...axesOf(second)];
  const isDoubled = (group: Word[]) =>
    axesOf(group).length > 1 || group.filter((word) => word.sign).length > 1;
  if (isDoubled(first) || isDoubled(second) || (axes.length === 2 && axes[0] === axes[1])) {
    throw new PositionError('One angle takes N or S, and the other E or W.');
  }
  return [first, second];
}

/** Reads decimal degrees, degrees and minutes, or DMS from tidied lower-case text. */
export function readAngles(text: string): LatLon | null {
  const tokens = tokenize(withDecimalPoints(text));
  if (!tokens || tokens.parts.length < 2) return null;
  const { parts, words } = tokens;
  if (parts.every((part, index) => part.rank === index)) {
    throw new PositionError('That is one angle. A position needs latitude and longitude.');
  }
  const split = secondAngleIndex(parts);
  const [leading, between] = [parts[0]!.wordsBefore, parts[split]!.wordsBefore];
  const trailing = words.slice(parts.flatMap((part) => part.wordsBefore).length);
  if (leading.length + between.length + trailing.length < words.length) {
    throw new PositionError('A position is two angles: latitude, then longitude.');
  }
  const [firstWords, secondWords] = wordsByAngle(words, leading, between, trailing);
  const first = angleOf(parts.slice(0, split), firstWords);
  const second = angleOf(parts.slice(split), secondWords);
  const isLonFirst = firstWords[0]?.axis === 'lon' || secondWords[0]?.axis === 'lat';
  return isLonFirst ? checkedPosition(second, first) : checkedPosition(first, second);
}
