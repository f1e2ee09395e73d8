import { STALE_POSITION_MS } from '@/config/limits';
import { haversineM } from '@/core/geo/sphere';
import type { Fix } from '@/types/geo';
import type { Course } from './Course';
import type { Pass } from './LineIndex';
import { isWeak, offTrackLimitM } from './rules';

/**
 * Where a line passes the same ground twice, the nearest point says little. So a few guesses at the
 * user's place are carried from fix to fix, each with the cost of the story that leads to it:
 * straying from the line, skipping part of it and turning round all cost, and a metre walked the
 * way that the story faces earns one unit. The cheapest guess is shown.
 */
export interface Guess {
  /** Negative on a loop that has not been begun: its last metres then lead in to its start. */
  alongM: number;
  cost: number;
  /** How far this story has lately gone backwards. */
  backedM: number;
  /** It faces the line's start. Each place is guessed both ways, or a retreat could never add up. */
  isRetreating: boolean;
}

export interface Placing {
  /** Cheapest first. */
  guesses: Guess[];
  /** The fix that the guesses were made for. */
  anchor: Fix | null;
}

export const UNPLACED: Placing = { guesses: [], anchor: null };

const MAX_GUESSES = 8;
const MAX_COST_BEHIND = 600;
const WINDOW_BEHIND_M = 60;
const WINDOW_AHEAD_M = 300;
/** With nothing this near in the window, the user may be on another part of the line. */
const LOST_OFFSET_M = 25;
/** Beyond the line by more than this, progress stays where it was. */
const ALONGSIDE_M = 200;
/** After a longer step, or this far backwards, the old place is only a hint. */
const LONG_STEP_M = 100;
const LONG_RETREAT_M = 330;
const LEAD_IN_M = 150;
/** Guesses move on only after this much movement, so standing and the fix rate prove nothing. */
const STRIDE_M = 4;
/** One step, however long, is worth no more evidence than this. */
const MAX_EVIDENCE_M = 60;
/** A rival pays this per metre, so a second lap drawn a little closer never wins by patience. */
const RIVAL_COST = 0.3;
/** People often start partway, so the first fix favours the earlier place only half as much. */
const FIRST_DOUBT_SHARE = 0.5;

/** Per metre moved. Lines and fixes are both a few metres out, so that much is free. */
function offsetCost(offsetM: number, fix: Fix): number {
  const errorM = Math.max(6, fix.acc * 0.75);
  return offsetM > errorM ? 1.4 * (offsetM / errorM - 1) ** 2 : 0;
}

/** Always favours the smaller skip, but gently enough for the direction of travel to overrule it. */
const doubtCost = (skippedM: number) => 25 * Math.log1p(skippedM / 50);
const skipCost = (skippedM: number) => Math.min(400, 0.4 * skippedM) + doubtCost(skippedM);

/** Turning round is rarer than GPS drift, which alone would send the user down the switchback below. */
const TURN_COST = { back: 240, forwards: 60 };
/** Per metre moved forwards by a story that faces the start. */
const RELAPSE_COST = 6;
/** For slipping back while facing forwards. It is paid back, so that jitter cannot pile it up. */
const slipCost = (backedM: number) => Math.min(120, Math.max(0, 8 * (backedM - 10)));

function firstGuesses(course: Course, passes: Pass[], fix: Fix): Guess[] {
  const leadInM = course.isLoop ? Math.min(LEAD_IN_M, course.lengthM / 4) : -1;
  return passes.map((pass) => {
    const toEndM = course.lengthM - pass.alongM;
    const alongM = toEndM <= leadInM ? -toEndM : pass.alongM;
    const cost =
      doubtCost(Math.max(0, alongM)) * FIRST_DOUBT_SHARE +
      offsetCost(pass.offsetM, fix) * 2 * STRIDE_M;
    return { alongM, cost, backedM: 0, isRetreating: false };
  });
}

/** How far the fix has moved, and whether the guesses from before that can be trusted. */
interface Move {
  movedM: number;
  isSure: boolean;
}

/** The story of `from`, one step on and facing the given way. */
function stepTo(from: Guess, alongM: number, isRetreating: boolean, move: Move): Guess {
  const { movedM, isSure } = move;
  const gainM = alongM - from.alongM;
  const stepM = isRetreating ? -gainM : gainM;
  const walkedM = Math.max(-movedM, Math.min(movedM, stepM));
  // People skip ahead far more often than back.
  const skippedM = stepM > 0 ? stepM - walkedM : 3 * (walkedM - stepM);
  const earnedM = isRetreating && walkedM < 0 ? RELAPSE_COST * walkedM : walkedM;
  const turns = isSure && isRetreating !== from.isRetreating;
  const isUnbroken =
    Math.abs(stepM) < movedM + WINDOW_BEHIND_M && movedM <= LONG_STEP_M && (isRetreating || !turns);
  const backedM = isUnbroken ? Math.max(0, from.backedM - (gainM > 0 ? 3 * gainM : gainM)) : 0;
  const cost =
    from.cost +
    (isSure ? skipCost(skippedM) : doubtCost(skippedM)) +
    (turns ? TURN_COST[isRetreating ? 'back' : 'forwards'] : 0) +
    (isUnbroken && !isRetreating ? slipCost(backedM) - slipCost(from.backedM) : 0) -
    Math.max(-MAX_EVIDENCE_M, Math.min(MAX_EVIDENCE_M, earnedM));
  return { alongM, cost, backedM, isRetreating };
}

/** The cheapest story that ends at this place, facing the given way. */
function bestStory(guesses: Guess[], alongM: number, isRetreating: boolean, move: Move): Guess {
  const evidenceM = Math.min(move.movedM, MAX_EVIDENCE_M);
  let best = stepTo(guesses[0]!, alongM, isRetreating, move);
  for (let rank = 1; rank < guesses.length; rank++) {
    const from = guesses[rank]!;
    // No step can earn more than this.
    if (from.cost - evidenceM - slipCost(from.backedM) >= best.cost) continue;
    const rival = stepTo(from, alongM, isRetreating, move);
    rival.cost += RIVAL_COST * evidenceM;
    if (rival.cost < best.cost) best = rival;
  }
  return best;
}

function nextGuesses(guesses: Guess[], passes: Pass[], fix: Fix, move: Move): Guess[] {
  const weightM = Math.max(STRIDE_M, Math.min(move.movedM, MAX_EVIDENCE_M));
  const next: Guess[] = [];
  for (const { alongM, offsetM } of passes) {
    for (const isRetreating of move.isSure ? [false, true] : [false]) {
      const guess = bestStory(guesses, alongM, isRetreating, move);
      guess.cost += offsetCost(offsetM, fix) * weightM;
      next.push(guess);
    }
  }
  return next;
}

function cheapest(guesses: Guess[]): Guess[] {
  const ranked = guesses.sort((a, b) => a.cost - b.cost).slice(0, MAX_GUESSES);
  const leastCost = ranked[0]?.cost ?? 0;
  for (const guess of ranked) guess.cost -= leastCost;
  return ranked.filter((guess) => guess.cost <= MAX_COST_BEHIND);
}

function passesInWindows(
  course: Course,
  guesses: Guess[],
  fix: Fix,
  radiusM: number,
  movedM: number,
): Pass[] {
  const passes: Pass[] = [];
  const places = guesses.map((guess) => guess.alongM).sort((a, b) => a - b);
  const behindM = WINDOW_BEHIND_M + movedM;
  const aheadM = WINDOW_AHEAD_M + movedM;
  for (let next = 0; next < places.length;) {
    const fromM = places[next]! - behindM;
    let toM = fromM;
    while (next < places.length && places[next]! - behindM <= toM) toM = places[next++]! + aheadM;
    passes.push(...course.index.passes(fix, radiusM, fromM, toM));
  }
  return passes;
}

/** The end of a loop, seen as the way to its start by someone who has yet to set out. */
function leadInPasses(course: Course, guesses: Guess[], fix: Fix, radiusM: number): Pass[] {
  const fromM = Math.min(...guesses.map((guess) => guess.alongM)) - LEAD_IN_M;
  if (!course.isLoop || fromM >= 0) return [];
  const { lengthM } = course;
  return course.index
    .passes(fix, radiusM, lengthM + fromM, lengthM + fromM + LEAD_IN_M + WINDOW_AHEAD_M)
    .map(({ alongM, offsetM }) => ({ alongM: alongM - lengthM, offsetM }))
    .filter(({ alongM }) => alongM >= fromM);
}

const leastOffsetM = (passes: Pass[]) =>
  passes.reduce((least, pass) => Math.min(least, pass.offsetM), Infinity);

export interface Placement {
  /** What to carry to the next fix. */
  placing: Placing;
  /** The best guess for this fix; absent when it is far from the line. */
  guess?: Guess;
  /** Distance to the line, or Infinity beyond the fix's off-track limit. */
  offsetM: number;
}

/** Looks in the windows ahead first, and at the whole line only when they may have lost the user. */
export function place(course: Course, placing: Placing, fix: Fix, silenceMs: number): Placement {
  const { guesses, anchor } = placing;
  const limitM = offTrackLimitM(fix);
  if (!anchor) {
    const passes = course.index.passes(fix, limitM);
    const first = cheapest(firstGuesses(course, passes, fix));
    const next = first.length > 0 ? { guesses: first, anchor: fix } : placing;
    return { placing: next, guess: first[0], offsetM: leastOffsetM(passes) };
  }

  const movedM = haversineM(anchor, fix);
  const isSure =
    movedM <= LONG_STEP_M &&
    silenceMs <= STALE_POSITION_MS &&
    guesses[0]!.backedM <= LONG_RETREAT_M;
  let passes = isSure ? passesInWindows(course, guesses, fix, limitM, movedM) : [];
  if (leastOffsetM(passes) > LOST_OFFSET_M) passes = course.index.passes(fix, limitM);
  const offsetM = leastOffsetM(passes);
  const isOnLine = passes.length > 0;
  if (isOnLine) passes.push(...leadInPasses(course, guesses, fix, limitM));
  else passes = passesInWindows(course, [guesses[0]!], fix, ALONGSIDE_M, Math.min(movedM, 2000));

  const next = cheapest(nextGuesses(guesses, passes, fix, { movedM, isSure }));
  const hasMoved =
    movedM >= (isWeak(fix) ? 2 * fix.acc : STRIDE_M) || silenceMs > STALE_POSITION_MS;
  return {
    placing: isOnLine && hasMoved ? { guesses: next, anchor: fix } : placing,
    guess: next[0],
    offsetM,
  };
}

/** The same place on the line walked the other way. */
export function reversePlacing(course: Course, { guesses: [guess], anchor }: Placing): Placing {
  if (!guess) return UNPLACED;
  const hasNotSetOut = course.isLoop && guess.alongM < Math.min(LEAD_IN_M, course.lengthM / 4);
  const alongM = (hasNotSetOut ? 0 : course.lengthM) - guess.alongM;
  return { guesses: [{ alongM, cost: 0, backedM: 0, isRetreating: false }], anchor };
}
