export const LIBRARY_TABLES = `
  CREATE TABLE library_state (
    owner TEXT NOT NULL,
    clock_offset_ms INTEGER
  );
  INSERT INTO library_state (owner) VALUES ('');

  CREATE TABLE records (
    key INTEGER PRIMARY KEY,
    owner TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_ms INTEGER NOT NULL,
    earliest_ms INTEGER NOT NULL,
    deleted_ms INTEGER,
    upload TEXT NOT NULL CHECK (upload IN ('unsent', 'offered', 'done')),
    server_version INTEGER NOT NULL,
    geometry_chars INTEGER NOT NULL,
    is_listed INTEGER NOT NULL,
    s REAL, w REAL, n REAL, e REAL,
    head TEXT NOT NULL,
    UNIQUE (owner, kind, id)
  );
  CREATE INDEX records_waiting ON records (owner) WHERE upload != 'done';
  CREATE INDEX records_deleted ON records (deleted_ms) WHERE deleted_ms IS NOT NULL;

  CREATE TABLE record_shapes (
    key INTEGER PRIMARY KEY REFERENCES records ON DELETE CASCADE,
    outline TEXT NOT NULL,
    geometry TEXT NOT NULL
  );

  CREATE TABLE sync_cursors (
    owner TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    synced_ms INTEGER NOT NULL
  );

  CREATE TABLE file_uploads (
    id TEXT PRIMARY KEY,
    owner TEXT NOT NULL,
    name TEXT NOT NULL,
    size INTEGER NOT NULL,
    content BLOB NOT NULL
  )
`;
