import { sql } from 'kysely';
import type { Db } from '@/server/database/types';
import { regionPart, type Region } from '@/server/regions/RegionList';
import type { IndexedPlace } from './placeOfFeature';
import { readPlaces } from './placesFile';
import { cellOf, tierOf, wordsOf } from './terms';

/** Small, since the embedded database answers nobody else during a batch. */
const BATCH_PLACES = 500;

function termRowsOf({ otherNames, ...place }: IndexedPlace) {
  const spellings = new Set([place.name, ...otherNames].map((name) => wordsOf(name).join(' ')));
  spellings.delete('');
  const shared = { ...place, tier: tierOf(place.importance), cell: cellOf(place) };
  return [...spellings].flatMap((words) =>
    words
      .split(' ')
      .map((_, index, all) => ({ ...shared, words, term: all.slice(index).join(' ') })),
  );
}

/** Does nothing if another server has added the same batch, so any number can index at once. */
async function addBatch(db: Db, setId: number, offset: number, places: IndexedPlace[]) {
  const rows = JSON.stringify(places.flatMap(termRowsOf));
  await sql`
    with claim as (
      update place_sets set indexed_count = ${offset + places.length}
      where id = ${setId} and indexed_count = ${offset} returning id
    ), added as (
      insert into place_terms (set_id, term, words, tier, cell, name, kind, lat, lon, ele, importance)
      select claim.id, term, words, tier, cell, name, kind, lat, lon, ele, importance
      from claim, json_populate_recordset(null::place_terms, ${rows}::text::json)
      returning set_id, term
    )
    insert into place_words (word, set_id, uses)
    select split_part(term, ' ', 1), set_id, count(*) from added group by 1, 2
    on conflict (word, set_id) do update set uses = place_words.uses + excluded.uses
  `.execute(db);
}

async function indexRegion(db: Db, region: Region, signal: AbortSignal): Promise<void> {
  const { revision } = region;
  const set = await db
    .insertInto('place_sets')
    .values({ revision })
    .onConflict((conflict) => conflict.column('revision').doUpdateSet({ revision }))
    .returningAll()
    .executeTakeFirstOrThrow();
  let offset = 0;
  for await (const places of readPlaces(regionPart(region, 'places'), BATCH_PLACES)) {
    signal.throwIfAborted();
    if (offset >= set.indexed_count) await addBatch(db, set.id, offset, places);
    offset += places.length;
  }
  await sql`analyze place_terms, place_words`.execute(db);
}

const listSets = (db: Db) => db.selectFrom('place_sets').selectAll().execute();

/** Adds what the index lacks of these regions, carrying on where it was interrupted. */
export async function fillPlaceIndex(
  db: Db,
  regions: Region[],
  signal: AbortSignal,
): Promise<void> {
  const counts = new Map((await listSets(db)).map((set) => [set.revision, set.indexed_count]));
  for (const region of regions) {
    if (counts.get(region.revision) !== region.placeCount) await indexRegion(db, region, signal);
  }
}

/** Leaves these regions and no others. An old revision keeps answering until the new one is in. */
export async function updatePlaceIndex(
  db: Db,
  regions: Region[],
  signal: AbortSignal,
): Promise<void> {
  await fillPlaceIndex(db, regions, signal);
  for (const { id, revision } of await listSets(db)) {
    if (regions.some((region) => region.revision === revision)) continue;
    await db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('place_sets').where('id', '=', id).execute();
      await transaction.deleteFrom('place_terms').where('set_id', '=', id).execute();
      await transaction.deleteFrom('place_words').where('set_id', '=', id).execute();
    });
  }
}
