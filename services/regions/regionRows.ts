import { countColumns } from '@/core/tiles/grid';
import {
  asTable,
  columnsHolding,
  tableOf,
  TILE_ADDRESS,
  TILES_OF_REGION,
} from '@/services/tiles/tileRows';
import type { LayerTile, TileColumn } from '@/types/layers';
import type { OfflineRegion } from '@/types/offline';
import type { Sql } from '@/types/sql';

export type LayerColumn = TileColumn & { layerId: string };

export type RegionDraft = Pick<
  OfflineRegion,
  'id' | 'name' | 'layerId' | 'overlayId' | 'bbox' | 'outline' | 'minZoom' | 'maxZoom'
> & { columns: LayerColumn[] };

/** `queued` stands for every download that wants to run, whether or not it can. */
export type RegionRow = Omit<OfflineRegion, 'state' | 'progress' | 'hold'> & {
  state: 'queued' | 'paused' | 'done' | 'failed';
};

const KEYS_OF_REGION = `(layer_id, z, x, y) IN (SELECT t.layer_id, t.z, t.x, t.y FROM ${TILES_OF_REGION})`;

export async function selectRegions(sql: Sql): Promise<RegionRow[]> {
  const rows = await sql.all<
    Omit<RegionRow, 'bbox' | 'outline'> & Record<'bbox' | 'outline', string>
  >(
    `SELECT id, name, layer_id AS layerId, overlay_id AS overlayId, bbox, outline,
       min_zoom AS minZoom, max_zoom AS maxZoom, tile_count AS tileCount, bytes, state, failure,
       settled_count AS settledCount, empty_count AS emptyCount
     FROM regions ORDER BY rowid DESC`,
  );
  return rows.map((row) => ({
    ...row,
    bbox: JSON.parse(row.bbox),
    outline: JSON.parse(row.outline),
  }));
}

/** Pins the tiles that are already in the cache, so they are neither evicted nor fetched again. */
export async function insertRegion(sql: Sql, draft: RegionDraft): Promise<void> {
  const { id, name, layerId, overlayId, bbox, outline, minZoom, maxZoom, columns } = draft;
  const [bboxJson, outlineJson] = [JSON.stringify(bbox), JSON.stringify(outline)];
  await sql.run(
    `INSERT INTO regions (id, name, layer_id, overlay_id, bbox, outline, min_zoom, max_zoom, tile_count)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, layerId, overlayId, bboxJson, outlineJson, minZoom, maxZoom, countColumns(columns)],
  );
  await sql.run(
    `INSERT INTO region_columns SELECT ?, * FROM ${tableOf('layer_id, z, x, top, bottom')}`,
    [id, asTable(columns.map(({ layerId, z, x, top, bottom }) => [layerId, z, x, top, bottom]))],
  );
  await sql.run(`UPDATE tiles SET pinned = 1 WHERE ${KEYS_OF_REGION} AND NOT pinned`, [id]);
  await recountRegion(sql, id);
}

const NO_OTHER_REGION_NEEDS_IT = `NOT EXISTS (SELECT 1 FROM ${columnsHolding('tiles')} AND c.region_id <> ?)`;

/** Tiles that no other region needs are left for `TileStore.dropReleased`. */
export async function deleteRegion(sql: Sql, id: string): Promise<void> {
  await sql.run(
    `UPDATE tiles SET pinned = 0, last_used = 0 WHERE ${KEYS_OF_REGION}
     AND ${NO_OTHER_REGION_NEEDS_IT}`,
    [id, id],
  );
  await sql.run('DELETE FROM region_columns WHERE region_id = ?', [id]);
  await sql.run('DELETE FROM regions WHERE id = ?', [id]);
}

export type RegionCounts = Pick<RegionRow, 'settledCount' | 'emptyCount' | 'bytes'>;

export async function recountRegion(sql: Sql, id: string): Promise<RegionCounts | undefined> {
  const [counts] = await sql.all<RegionCounts>(
    `UPDATE regions SET (settled_count, empty_count, bytes) =
       (SELECT count(*), total(t.bytes = 0), total(t.bytes) FROM ${TILES_OF_REGION})
     WHERE id = ? RETURNING settled_count AS settledCount, empty_count AS emptyCount, bytes`,
    [id, id],
  );
  return counts;
}

export async function requeueUnfinished(sql: Sql): Promise<void> {
  await sql.run(`UPDATE regions SET state = 'queued', failure = NULL WHERE state = 'failed'`);
  const unfinished = await sql.all<{ id: string }>(`SELECT id FROM regions WHERE state <> 'done'`);
  for (const { id } of unfinished) await recountRegion(sql, id);
}

/** Shallow levels first, so that an unfinished download already shows the whole area. */
export function selectColumns(sql: Sql, id: string): Promise<LayerColumn[]> {
  return sql.all(
    `SELECT layer_id AS layerId, z, x, top, bottom FROM region_columns
     WHERE region_id = ? ORDER BY z, x, top`,
    [id],
  );
}

export function selectColumnTiles(sql: Sql, { layerId, z, x, top, bottom }: LayerColumn) {
  return sql.all<{ y: number; bytes: number; freshUntilMs: number }>(
    `SELECT y, bytes, fresh_until AS freshUntilMs FROM tiles
     WHERE layer_id = ? AND z = ? AND x = ? AND y BETWEEN ? AND ?`,
    [layerId, z, x, top, bottom],
  );
}

/** The stored tiles of a column that only this region needs. */
export function selectOwnTiles(sql: Sql, id: string, { layerId, z, x, top, bottom }: LayerColumn) {
  return sql.all<LayerTile>(
    `SELECT ${TILE_ADDRESS} FROM tiles WHERE layer_id = ? AND z = ? AND x = ?
     AND y BETWEEN ? AND ? AND ${NO_OTHER_REGION_NEEDS_IT}`,
    [layerId, z, x, top, bottom, id],
  );
}

/** The next download asks again about the places where the provider had no tile. */
export async function expireEmptyTiles(sql: Sql, id: string): Promise<void> {
  await sql.run(`UPDATE tiles SET fresh_until = 0 WHERE ${KEYS_OF_REGION} AND bytes = 0`, [id]);
}

export async function moveRegion(
  sql: Sql,
  id: string,
  from: RegionRow['state'][],
  to: RegionRow['state'],
  failure: string | null = null,
): Promise<void> {
  await sql.run(
    `UPDATE regions SET state = ?, failure = ?
     WHERE id = ? AND state IN (SELECT value FROM json_each(?))`,
    [to, failure, id, JSON.stringify(from)],
  );
}
