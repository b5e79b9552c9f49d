/** Each runs once, in order. A released entry never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  `
  -- \`body\` is the record as it travels. The other columns derive from it.
  CREATE TABLE records (
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    profile_id TEXT NOT NULL,
    state INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    facet TEXT NOT NULL,
    marks TEXT NOT NULL,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
  );
  -- It holds the search text, so that a search reads this index in order and visits only the rows that match.
  CREATE INDEX records_in_order ON records (kind, state, profile_id, sort_key, id, search_text);
  CREATE INDEX records_by_facet ON records (kind, profile_id, facet, sort_key) WHERE facet <> '';
  CREATE INDEX records_marked ON records (kind, profile_id, sort_key, marks) WHERE marks <> '';

  -- Counts are kept as records change, so that reading one costs the same in a binder of any size.
  CREATE TABLE tallies (
    kind TEXT NOT NULL,
    state INTEGER NOT NULL,
    profile_id TEXT NOT NULL,
    facet TEXT NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (kind, state, profile_id, facet)
  ) WITHOUT ROWID;
  CREATE TRIGGER tally_insert AFTER INSERT ON records BEGIN
    INSERT INTO tallies VALUES (new.kind, new.state, new.profile_id, new.facet, 1)
      ON CONFLICT DO UPDATE SET total = total + 1;
  END;
  CREATE TRIGGER tally_update AFTER UPDATE ON records BEGIN
    UPDATE tallies SET total = total - 1
      WHERE (kind, state, profile_id, facet) = (old.kind, old.state, old.profile_id, old.facet);
    INSERT INTO tallies VALUES (new.kind, new.state, new.profile_id, new.facet, 1)
      ON CONFLICT DO UPDATE SET total = total + 1;
  END;
  CREATE TRIGGER tally_delete AFTER DELETE ON records BEGIN
    UPDATE tallies SET total = total - 1
      WHERE (kind, state, profile_id, facet) = (old.kind, old.state, old.profile_id, old.facet);
  END;

  -- A record is pending while it has a row here. Each edit takes a new \`turn\`, which names the version sent.
  -- \`base\` is the server's version as last heard, which comes back if the edit is discarded.
  CREATE TABLE outbox (
    turn INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    rank INTEGER NOT NULL,
    refusal TEXT,
    base TEXT
  );
  CREATE INDEX outbox_in_order ON outbox (refusal IS NOT NULL, rank);

  CREATE TABLE file_states (id TEXT PRIMARY KEY, state TEXT NOT NULL) WITHOUT ROWID;
  `,
];
