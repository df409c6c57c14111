function tally(row: 'new' | 'old', sign: '+' | '-'): string {
  const twin = `EXISTS (SELECT 1 FROM items WHERE identity = ${row}.identity AND id <> ${row}.id)`
  return `INSERT INTO tallies VALUES (${row}.project, ${row}.entity, ${sign}(${row}.deleted IS NULL), ${sign}${twin})
    ON CONFLICT DO UPDATE SET live = live + excluded.live, twins = twins + excluded.twins;`
}

export const LOG_TABLES = `
  CREATE TABLE commits (seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, data TEXT NOT NULL);
  CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE drafts (name TEXT PRIMARY KEY, sealed TEXT NOT NULL);
  CREATE TABLE refetches (id TEXT PRIMARY KEY, done INTEGER NOT NULL DEFAULT 0) WITHOUT ROWID;

  -- The rest is an index over the commits, and can be rebuilt from them.
  CREATE TABLE backlog (first INTEGER PRIMARY KEY, last INTEGER NOT NULL);
  CREATE TABLE held (id TEXT PRIMARY KEY, reason TEXT NOT NULL, stamp TEXT, needs TEXT, format INTEGER) WITHOUT ROWID;
  CREATE INDEX held_by_reason ON held (reason, stamp);
  CREATE INDEX held_by_need ON held (needs) WHERE needs IS NOT NULL;
  CREATE TABLE captions (id TEXT PRIMARY KEY, sealed TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE damage (item TEXT, stamp TEXT, PRIMARY KEY (item, stamp)) WITHOUT ROWID;

  CREATE TABLE versions (
    project TEXT, stamp TEXT, item TEXT, entity TEXT NOT NULL, fields TEXT NOT NULL,
    PRIMARY KEY (project, stamp, item)
  ) WITHOUT ROWID;

  CREATE TABLE items (
    id TEXT NOT NULL UNIQUE, entity TEXT NOT NULL, project TEXT NOT NULL,
    place TEXT NOT NULL, latest TEXT NOT NULL, at INTEGER NOT NULL, edits INTEGER NOT NULL,
    deleted TEXT, flags TEXT, identity TEXT, awaited TEXT, heads TEXT NOT NULL
  );
  CREATE INDEX items_live ON items (entity, project, place) WHERE deleted IS NULL;
  CREATE INDEX items_deleted ON items (deleted, id) WHERE deleted IS NOT NULL;
  CREATE INDEX items_flagged ON items (project) WHERE flags IS NOT NULL;
  CREATE INDEX items_by_identity ON items (identity) WHERE identity IS NOT NULL;

  CREATE TABLE tallies (
    project TEXT, entity TEXT, live INTEGER NOT NULL, twins INTEGER NOT NULL,
    PRIMARY KEY (project, entity)
  ) WITHOUT ROWID;
  CREATE TRIGGER tally_added AFTER INSERT ON items BEGIN ${tally('new', '+')} END;
  CREATE TRIGGER tally_changed AFTER UPDATE OF deleted, identity ON items
  BEGIN ${tally('old', '-')} ${tally('new', '+')} END
`
