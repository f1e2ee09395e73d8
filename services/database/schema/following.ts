// One row each. The line is written once, and kept apart from what changes with every fix.
export const FOLLOWING_TABLES = `
  CREATE TABLE follow_line (
    slot INTEGER PRIMARY KEY CHECK (slot = 1),
    line TEXT NOT NULL
  );
  CREATE TABLE follow_session (
    slot INTEGER PRIMARY KEY CHECK (slot = 1),
    session TEXT NOT NULL
  )`;
