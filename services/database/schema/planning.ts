export const PLANNING_TABLES = `
  CREATE TABLE route_drafts (
    owner TEXT NOT NULL,
    subject TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner, subject)
  )`;
