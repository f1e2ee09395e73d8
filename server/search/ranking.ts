import { haversineM } from '@/core/geo/sphere';
import type { LatLon } from '@/types/geo';
import type { FoundPlace } from '@/types/geoApi';
import { typosTo } from './spelling';

export interface Candidate extends FoundPlace {
  words: string;
  importance: number;
}

export const IMPORTANCE_WEIGHT = 0.5;
/** Taken off for each step of the natural logarithm of (1 + distance / NEAR_KM). */
export const DISTANCE_WEIGHT = 0.06;
export const NEAR_KM = 5;
/** A place mapped as both a node and an area, or present in two regions, is listed once. */
const SAME_PLACE_M = 300;

function wordMatch(typed: string, word: string): number {
  if (word.startsWith(typed)) return 0.75 + (0.25 * typed.length) / word.length;
  const lengthGap = Math.abs(word.length - typed.length) / Math.max(word.length, typed.length);
  return Math.max(0, 0.65 - 0.2 * typosTo(typed, word) - 0.2 * lengthGap);
}

/** From 0 to 1: how well each typed word is met, and how much of the name they account for. */
function nameMatch(typedWords: string[], name: string): number {
  const typed = typedWords.join(' ');
  if (name === typed) return 1;
  const words = name.split(' ');
  const matches = typedWords.map((one) => Math.max(...words.map((word) => wordMatch(one, word))));
  const isOneWordSplit = words.includes(typedWords.join(''));
  const quality = isOneWordSplit ? 1 : matches.reduce((sum, match) => sum + match) / matches.length;
  const coverage = Math.min(1, typed.length / name.length);
  return quality * (0.7 + 0.2 * coverage) + (name.startsWith(typed) ? 0.05 : 0);
}

/** Orders by match, importance and nearness, and keeps the first `count` distinct places. */
export function rank(
  candidates: Candidate[],
  typedWords: string[],
  near: LatLon | undefined,
  count: number,
): FoundPlace[] {
  const scoreOf = (candidate: Candidate) =>
    nameMatch(typedWords, candidate.words) +
    IMPORTANCE_WEIGHT * candidate.importance -
    (near ? DISTANCE_WEIGHT * Math.log1p(haversineM(near, candidate) / 1000 / NEAR_KM) : 0);
  const ordered = candidates
    .map((candidate) => ({ candidate, score: scoreOf(candidate) }))
    .sort((a, b) => b.score - a.score || a.candidate.name.localeCompare(b.candidate.name));

  const places: FoundPlace[] = [];
  for (const { candidate } of ordered) {
    const { name, kind, lat, lon, ele } = candidate;
    const isListed = places.some(
      (place) =>
        place.name === name && place.kind === kind && haversineM(place, candidate) < SAME_PLACE_M,
    );
    if (!isListed && places.push({ name, kind, lat, lon, ele }) === count) break;
  }
  return places;
}
