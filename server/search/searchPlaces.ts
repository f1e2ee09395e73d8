import { sql, type RawBuilder } from 'kysely';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/core/geo/sphere';
import type { Db } from '@/server/database/types';
import type { LatLon } from '@/types/geo';
import type { FoundPlace } from '@/types/geoApi';
import { DISTANCE_WEIGHT, IMPORTANCE_WEIGHT, NEAR_KM, rank, type Candidate } from './ranking';
import { oneTypoFrom, typosAllowed, typosTo } from './spelling';
import { cellsAround, TIERS, wordsOf } from './terms';

const RESULTS_MAX = 20;
const WORDS_MAX = 8;
/** With fewer results than this, typos are considered. */
const ENOUGH_RESULTS = 5;
const CORRECTIONS_MAX = 5;
/** Words that begin alike are examined for the typos that `oneTypoFrom` does not produce. */
const SHARED_START_CHARS = 4;
// These bound the work of one query, however many names there are.
const ROWS_READ_PER_RANGE = 2000;
const MATCHES_PER_RANGE = 250;
const WORDS_PER_RANGE = 200;
const CANDIDATES_PER_RANGE = 30;

/** The beginnings, any of which a name must have at one of its words, and how common they are. */
interface Wanted {
  prefixes: string[];
  uses: number;
}

const startsWith = (column: string, prefix: RawBuilder<unknown>) =>
  sql`${sql.ref(column)} >= ${prefix} and ${sql.ref(column)} < ${prefix} || chr(1114111)`;

function roughScore(near: LatLon | undefined) {
  const standing = sql`${IMPORTANCE_WEIGHT}::float8 * importance - length(words) * 0.005::float8`;
  if (!near) return standing;
  const lonScale = Math.cos(near.lat * RADIANS_PER_DEGREE);
  const lonGap = sql`(180 - abs(180 - abs(lon - ${near.lon}))) * ${lonScale}`;
  const degrees = sql`sqrt((lat - ${near.lat}) ^ 2 + (${lonGap}) ^ 2)`;
  const nearDegrees = (NEAR_KM * 1000) / METRES_PER_DEGREE;
  return sql`${standing} - ${DISTANCE_WEIGHT} * ln(1 + ${degrees} / ${nearDegrees})`;
}

/** The best names with a term that starts with one of `starts`, from each tier and nearby cell. */
async function findCandidates(
  db: Db,
  starts: string[],
  wanted: Wanted[],
  near: LatLon | undefined,
) {
  const patterns = wanted.map(({ prefixes }) => `(^| )(${prefixes.join('|')})`);
  const bestOfEach = (start: string, column: 'tier' | 'cell', values: number[]) => sql`
    select found.* from unnest(${values}::int[]) scope, lateral (
      select name, kind, lat, lon, ele, words, importance from (
        select * from (
          select * from place_terms
          where ${sql.ref(column)} = scope and ${startsWith('term', sql`${start}::text`)}
          order by term limit ${sql.lit(ROWS_READ_PER_RANGE)}
        ) starting where words ~ all (${patterns}::text[]) limit ${sql.lit(MATCHES_PER_RANGE)}
      ) matching order by ${roughScore(near)} desc limit ${sql.lit(CANDIDATES_PER_RANGE)}
    ) found`;
  // One query for them all would look costly enough for PostgreSQL to stop and compile it.
  const replies = starts.map((start) => {
    const nearby = near ? sql`union ${bestOfEach(start, 'cell', cellsAround(near))}` : sql``;
    return sql<Candidate>`${bestOfEach(start, 'tier', TIERS)} ${nearby}`.execute(db);
  });
  return (await Promise.all(replies)).flatMap(({ rows }) => rows);
}

async function countUses(db: Db, typedWords: string[]): Promise<Wanted[]> {
  const { rows } = await sql<{ typed: string; words: number; uses: number }>`
    select typed, count(uses)::int words, coalesce(sum(uses), 0)::int uses
    from unnest(${typedWords}::text[]) typed left join lateral (
      select uses from place_words where ${startsWith('word', sql`typed`)}
      order by word limit ${sql.lit(WORDS_PER_RANGE)}
    ) known on true group by typed`.execute(db);
  return rows.map(({ typed, words, uses }) => ({
    prefixes: [typed],
    uses: words === WORDS_PER_RANGE ? Infinity : uses,
  }));
}

async function withCorrections(db: Db, wanted: Wanted): Promise<Wanted> {
  const typed = wanted.prefixes[0]!;
  const allowed = typosAllowed(typed);
  if (allowed === 0) return wanted;
  const start = [...typed].slice(0, SHARED_START_CHARS).join('');
  const { rows } = await sql<{ word: string; uses: number }>`
    select word, sum(uses)::int uses from (
      select * from place_words where word = any (${oneTypoFrom(typed)}::text[])
      union (
        select * from place_words where ${startsWith('word', sql`${start}::text`)}
        order by word limit ${sql.lit(WORDS_PER_RANGE)})
    ) known group by word`.execute(db);
  const lengthGap = (word: string) => Math.abs(word.length - typed.length);
  const corrections = rows
    .map((row) => ({ ...row, typos: typosTo(typed, row.word) }))
    .filter(({ typos }) => typos > 0 && typos <= allowed)
    .sort(
      (a, b) =>
        a.typos - b.typos ||
        Number(lengthGap(a.word) > 1) - Number(lengthGap(b.word) > 1) ||
        b.uses - a.uses,
    )
    .slice(0, CORRECTIONS_MAX);
  return {
    prefixes: [typed, ...corrections.map(({ word }) => word)],
    uses: corrections.reduce((sum, { uses }) => sum + uses, wanted.uses),
  };
}

/** Starts from the rarest word, so that "lac" or "de" never has to be read through. */
async function findAllWords(db: Db, wanted: Wanted[], near: LatLon | undefined) {
  const rarest = wanted.reduce((a, b) =>
    b.uses < a.uses || (b.uses === a.uses && b.prefixes[0]!.length > a.prefixes[0]!.length) ? b : a,
  );
  return rarest.uses === 0 ? [] : findCandidates(db, rarest.prefixes, wanted, near);
}

export async function searchPlaces(db: Db, query: string, near?: LatLon): Promise<FoundPlace[]> {
  const typedWords = wordsOf(query).slice(0, WORDS_MAX);
  if (typedWords.length === 0) return [];
  // "coma pedrosa" may be mapped as "Comapedrosa".
  const phrases = [...new Set([typedWords.join(' '), typedWords.join('')])];
  const [candidates, wanted] = await Promise.all([
    findCandidates(db, phrases, [], near),
    countUses(db, [...new Set(typedWords)]),
  ]);
  // Where every word is common and the phrase fills the list, other word orders add only cost.
  const isSwamped =
    candidates.length >= RESULTS_MAX && wanted.every(({ uses }) => uses > ROWS_READ_PER_RANGE);
  if (typedWords.length > 1 && !isSwamped)
    candidates.push(...(await findAllWords(db, wanted, near)));

  const places = rank(candidates, typedWords, near, RESULTS_MAX);
  if (places.length >= ENOUGH_RESULTS) return places;
  const corrected = await Promise.all(wanted.map((one) => withCorrections(db, one)));
  if (corrected.every(({ prefixes }) => prefixes.length === 1)) return places;
  candidates.push(...(await findAllWords(db, corrected, near)));
  return rank(candidates, typedWords, near, RESULTS_MAX);
}
