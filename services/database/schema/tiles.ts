const addToTotals = (row: 'NEW' | 'OLD', sign: '+' | '-') => `
  INSERT INTO tile_totals VALUES (${row}.layer_id, ${row}.pinned, ${sign}(${row}.bytes > 0), ${sign}${row}.bytes)
  ON CONFLICT DO UPDATE SET images = images + excluded.images, bytes = bytes + excluded.bytes;`;

const END_FLUX = `
  DELETE FROM tiles_in_flux WHERE layer_id = NEW.layer_id AND z = NEW.z AND x = NEW.x AND y = NEW.y;`;

export const TILE_TABLES = `
  -- A row promises a whole image of that size. Size 0 means that the provider has no tile there.
  CREATE TABLE tiles (
    layer_id TEXT NOT NULL, z INTEGER NOT NULL, x INTEGER NOT NULL, y INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    last_used INTEGER NOT NULL,
    fresh_until INTEGER NOT NULL,
    etag TEXT,
    last_modified TEXT,
    pinned INTEGER NOT NULL,
    PRIMARY KEY (layer_id, z, x, y)
  ) WITHOUT ROWID;
  CREATE INDEX tiles_to_evict ON tiles (last_used) WHERE pinned = 0;

  -- Images being written or removed: after a kill, only these can disagree with their rows.
  CREATE TABLE tiles_in_flux (
    layer_id TEXT NOT NULL, z INTEGER NOT NULL, x INTEGER NOT NULL, y INTEGER NOT NULL,
    PRIMARY KEY (layer_id, z, x, y)
  ) WITHOUT ROWID;

  CREATE TABLE tile_totals (
    layer_id TEXT NOT NULL, pinned INTEGER NOT NULL,
    images INTEGER NOT NULL, bytes INTEGER NOT NULL,
    PRIMARY KEY (layer_id, pinned)
  ) WITHOUT ROWID;
  CREATE TRIGGER tile_added AFTER INSERT ON tiles BEGIN ${addToTotals('NEW', '+')} ${END_FLUX} END;
  CREATE TRIGGER tile_replaced AFTER UPDATE OF bytes ON tiles BEGIN ${END_FLUX} END;
  CREATE TRIGGER tile_removed AFTER DELETE ON tiles BEGIN ${addToTotals('OLD', '-')} END;
  CREATE TRIGGER tile_changed AFTER UPDATE OF bytes, pinned ON tiles
  BEGIN ${addToTotals('OLD', '-')} ${addToTotals('NEW', '+')} END;

  CREATE TABLE regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    layer_id TEXT NOT NULL,
    overlay_id TEXT,
    bbox TEXT NOT NULL,
    outline TEXT NOT NULL,
    min_zoom INTEGER NOT NULL,
    max_zoom INTEGER NOT NULL,
    tile_count INTEGER NOT NULL,
    settled_count INTEGER NOT NULL DEFAULT 0,
    empty_count INTEGER NOT NULL DEFAULT 0,
    bytes INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL DEFAULT 'queued',
    failure TEXT
  );

  -- A tile is pinned while it lies in any of these runs.
  CREATE TABLE region_columns (
    region_id TEXT NOT NULL REFERENCES regions,
    layer_id TEXT NOT NULL, z INTEGER NOT NULL, x INTEGER NOT NULL,
    top INTEGER NOT NULL, bottom INTEGER NOT NULL,
    PRIMARY KEY (region_id, layer_id, z, x, top)
  ) WITHOUT ROWID;
  CREATE INDEX region_columns_by_place ON region_columns (layer_id, z, x, top, bottom)
`;
