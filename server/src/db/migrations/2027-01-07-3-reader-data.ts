// Entries are json, which unlike jsonb holds any text, NUL and lone surrogates included.
export const up = `
CREATE TABLE reader_revisions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL,
  last_change_at timestamptz NOT NULL
);

CREATE TABLE reader_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection text NOT NULL,
  key text COLLATE "C" NOT NULL,
  revision integer NOT NULL,
  format smallint NOT NULL DEFAULT 1,
  entry json NOT NULL,
  counted_since timestamptz,
  undo_until timestamptz,
  PRIMARY KEY (user_id, collection, key),
  UNIQUE (user_id, revision)
);
CREATE INDEX ON reader_entries (user_id, collection, counted_since, key)
  WHERE counted_since IS NOT NULL;
CREATE INDEX ON reader_entries (undo_until) WHERE undo_until IS NOT NULL;

-- Copies of the rows of reader_entries that failed validation.
CREATE TABLE corrupt_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL,
  entry json NOT NULL,
  PRIMARY KEY (user_id, revision)
);

-- A dump holds this view's query and not its row, so each restore gets an epoch of its own.
CREATE MATERIALIZED VIEW sync_epoch AS SELECT left(md5(random()::text), 12) AS epoch;
`;
