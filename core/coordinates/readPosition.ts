import { foldText } from '@/core/text';
import type { Place } from '@/types/place';
import { readOwnLink } from './placeLinks';
import { PositionError } from './PositionError';
import { readAngles } from './readAngles';
import { readGeoUri, readMapLink } from './readForeignLink';
import { readGrid } from './readGrid';

/** Room for a shared message with the longest name and description, all escaped. */
export const POSITION_TEXT_MAX_CHARS = 12_000;
const COORDINATES_MAX_CHARS = 200;

/** Null means that the text is not meant as a position at all: a place name, say. */
export type PositionReading =
  { place: Place; problem?: undefined } | { place?: undefined; problem: string } | null;

function tidy(text: string): string {
  return foldText(text)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[º˚*]|deg(?:rees?)?\b/g, '°')
    .replace(/[′’‘´`ʼ]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .trim()
    .replace(/^(?:gps|coordinates|coordonnees|position) ?: ?|\.$/g, '');
}

function readCoordinates(text: string): Place | null {
  if (text.length > COORDINATES_MAX_CHARS) return null;
  const tidied = tidy(text);
  return readGrid(tidied) ?? readAngles(tidied);
}

function readAnyLine(text: string): Place | null {
  for (const line of text.split('\n')) {
    const place = readCoordinates(line);
    if (place) return place;
  }
  return null;
}

/** Reads a position as people type or paste one: coordinates, a link or a whole shared message. */
export function readPosition(text: string): PositionReading {
  if (text.length > POSITION_TEXT_MAX_CHARS)
    return { problem: 'That text is too long to be a position.' };
  let problem: string | undefined;
  // A damaged link does not spoil a message whose other lines still give the position.
  for (const read of [readOwnLink, readGeoUri, readMapLink, readCoordinates, readAnyLine]) {
    try {
      const place = read(text.trim());
      if (place) return { place };
    } catch (error) {
      if (!(error instanceof PositionError)) throw error;
      problem ??= error.message;
      if (read === readCoordinates) break;
    }
  }
  return problem ? { problem } : null;
}
