export const PLANNING_TABLES = `
  CREATE TABLE route_drafts (
    subject TEXT PRIMARY KEY,
    content TEXT NOT NULL
  )`;
