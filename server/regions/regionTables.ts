import { sql, type Generated, type Kysely } from 'kysely';
import type { PlaceKind } from '@/types/geoApi';

/** The search index. It is filled from the regions' files, and can be rebuilt from them. */
export interface RegionTables {
  /** One revision of one region, and how many of its places are in the index so far. */
  place_sets: { id: Generated<number>; revision: string; indexed_count: Generated<number> };
  /** A row for each word of each name: `term` is `words` from that word to the end. */
  place_terms: {
    set_id: number;
    term: string;
    words: string;
    tier: number;
    cell: number;
    name: string;
    kind: PlaceKind;
    lat: number;
    lon: number;
    ele: number | null;
    importance: number;
  };
  /** Each distinct word, for mending typos and for starting from a query's rarest word. */
  place_words: { word: string; set_id: number; uses: number };
}

export async function createRegionTables(db: Kysely<unknown>): Promise<void> {
  // The "C" collation orders by code point, which makes a prefix one range of an index.
  const statements = [
    sql`create table place_sets (
      id integer generated always as identity primary key,
      revision text not null unique,
      indexed_count integer not null default 0)`,
    sql`create table place_terms (
      lat double precision not null,
      lon double precision not null,
      importance real not null,
      ele real,
      set_id integer not null,
      cell integer not null,
      tier smallint not null,
      term text collate "C" not null,
      words text collate "C" not null,
      name text not null,
      kind text not null)`,
    sql`create index place_terms_by_tier on place_terms (tier, term)`,
    sql`create index place_terms_by_cell on place_terms (cell, term)`,
    sql`create table place_words (
      word text collate "C" not null,
      set_id integer not null,
      uses integer not null,
      primary key (word, set_id))`,
  ];
  for (const statement of statements) await statement.execute(db);
}
