export const RECORDING_TABLES = `
  CREATE TABLE recording (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    checkpoint TEXT NOT NULL
  );
  CREATE TABLE recording_points (seq INTEGER PRIMARY KEY, points TEXT NOT NULL);
  CREATE TABLE recording_journal (seq INTEGER PRIMARY KEY, fixes TEXT NOT NULL)`;
