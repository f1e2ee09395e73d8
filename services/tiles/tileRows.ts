import type { LayerTile, TileValidators } from '@/types/layers';
import type { Sql, SqlValue } from '@/types/sql';

export interface TileRow extends LayerTile, TileValidators {
  /** 0 means that the provider has no tile here. */
  bytes: number;
  lastUsedMs: number;
  freshUntilMs: number;
  isPinned: 0 | 1;
  /** It belongs to the deepest level of a region. */
  isRegionDepth: 0 | 1;
}

export const TILE_ADDRESS = 'layer_id AS layerId, z, x, y';

/** The FROM and WHERE of the region columns, as `c`, that hold the tile of the named row. */
export const columnsHolding = (row: string) => `region_columns c WHERE c.layer_id = ${row}.layer_id
  AND c.z = ${row}.z AND c.x = ${row}.x AND ${row}.y BETWEEN c.top AND c.bottom`;

/** The FROM and WHERE of the tiles of the region given as a parameter. */
export const TILES_OF_REGION = `region_columns r CROSS JOIN tiles t ON t.layer_id = r.layer_id
  AND t.z = r.z AND t.x = r.x AND t.y BETWEEN r.top AND r.bottom WHERE r.region_id = ?`;

/** Rows as one parameter, `?`, that a statement reads as a table with these column names. */
export function tableOf(names: string): string {
  const columns = names.split(', ').map((name, index) => `value ->> ${index} AS ${name}`);
  return `(SELECT ${columns.join(', ')} FROM json_each(?))`;
}

export const asTable = (rows: SqlValue[][]): string => JSON.stringify(rows);

const addressOf = ({ layerId, z, x, y }: LayerTile) => [layerId, z, x, y];
const ADDRESSES = tableOf('layer_id, z, x, y');
const AMONG_ADDRESSES = `(layer_id, z, x, y) IN ${ADDRESSES}`;
const asAddresses = (tiles: readonly LayerTile[]) => asTable(tiles.map(addressOf));

export function selectTiles(sql: Sql, tiles: readonly LayerTile[]): Promise<TileRow[]> {
  return sql.all(
    `SELECT ${TILE_ADDRESS}, bytes, etag, last_modified AS lastModified, last_used AS lastUsedMs,
       fresh_until AS freshUntilMs, pinned AS isPinned,
       EXISTS (SELECT 1 FROM ${columnsHolding('tiles')}
         AND c.z = (SELECT max_zoom FROM regions WHERE id = c.region_id)) AS isRegionDepth
     FROM tiles WHERE ${AMONG_ADDRESSES}`,
    [asAddresses(tiles)],
  );
}

export type NewTileRow = Omit<TileRow, 'isPinned' | 'isRegionDepth' | 'lastUsedMs'>;

/** Also takes the tiles out of `tiles_in_flux`, by trigger. */
export async function upsertTiles(sql: Sql, rows: NewTileRow[], nowMs: number): Promise<void> {
  await sql.run(
    `INSERT INTO tiles (layer_id, z, x, y, bytes, fresh_until, etag, last_modified, last_used, pinned)
     SELECT n.*, ?, EXISTS (SELECT 1 FROM ${columnsHolding('n')})
     FROM ${tableOf('layer_id, z, x, y, bytes, fresh_until, etag, last_modified')} n WHERE true
     ON CONFLICT DO UPDATE SET bytes = excluded.bytes, fresh_until = excluded.fresh_until,
       etag = excluded.etag, last_modified = excluded.last_modified, last_used = excluded.last_used`,
    [
      nowMs,
      asTable(
        rows.map((row) => [
          ...addressOf(row),
          row.bytes,
          row.freshUntilMs,
          row.etag,
          row.lastModified,
        ]),
      ),
    ],
  );
}

export type TileTouch = LayerTile & { freshUntilMs: number };

export async function touchTiles(sql: Sql, touches: TileTouch[], nowMs: number): Promise<void> {
  await sql.run(
    `UPDATE tiles SET last_used = ?, fresh_until = max(tiles.fresh_until, n.fresh_until)
     FROM ${tableOf('layer_id, z, x, y, fresh_until')} n
     WHERE (tiles.layer_id, tiles.z, tiles.x, tiles.y) = (n.layer_id, n.z, n.x, n.y)`,
    [nowMs, asTable(touches.map((touch) => [...addressOf(touch), touch.freshUntilMs]))],
  );
}

export async function markInFlux(sql: Sql, tiles: readonly LayerTile[]): Promise<void> {
  await sql.run(`INSERT OR IGNORE INTO tiles_in_flux SELECT * FROM ${ADDRESSES}`, [
    asAddresses(tiles),
  ]);
}

export async function markAllInFlux(sql: Sql): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO tiles_in_flux SELECT layer_id, z, x, y FROM tiles');
}

export function selectInFlux(sql: Sql, limit: number): Promise<LayerTile[]> {
  return sql.all(`SELECT ${TILE_ADDRESS} FROM tiles_in_flux LIMIT ${limit}`);
}

/** The first and the last tile that have an image, which the key finds without a scan. */
export function selectEndImages(sql: Sql): Promise<LayerTile[]> {
  const end = (order: 'ASC' | 'DESC') => `SELECT * FROM (SELECT ${TILE_ADDRESS} FROM tiles
    WHERE bytes > 0 ORDER BY layer_id ${order}, z ${order}, x ${order}, y ${order} LIMIT 1)`;
  return sql.all(`${end('ASC')} UNION ALL ${end('DESC')}`);
}

export async function markSettled(sql: Sql, tiles: readonly LayerTile[]): Promise<void> {
  await sql.run(`DELETE FROM tiles_in_flux WHERE ${AMONG_ADDRESSES}`, [asAddresses(tiles)]);
}

/** A finished region that loses a tile is no longer finished, and goes back into the queue. */
export async function deleteTiles(sql: Sql, tiles: readonly LayerTile[]): Promise<void> {
  const addresses = asAddresses(tiles);
  await sql.run(`DELETE FROM tiles WHERE ${AMONG_ADDRESSES}`, [addresses]);
  await sql.run(
    `UPDATE regions SET state = 'queued' WHERE state = 'done' AND id IN
       (SELECT c.region_id FROM ${ADDRESSES} gone CROSS JOIN ${columnsHolding('gone')})`,
    [addresses],
  );
  await markInFlux(sql, tiles);
}
