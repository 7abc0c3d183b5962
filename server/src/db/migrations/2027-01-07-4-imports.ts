// Parts are compressed already, and EXTERNAL keeps PostgreSQL from trying again.
export const up = `
CREATE TABLE imports (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  deadline timestamptz
);
CREATE INDEX ON imports (user_id);
CREATE INDEX ON imports (deadline) WHERE deadline IS NOT NULL;

CREATE TABLE import_parts (
  import_id text NOT NULL REFERENCES imports ON DELETE CASCADE,
  index integer NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (import_id, index)
);
ALTER TABLE import_parts ALTER data SET STORAGE EXTERNAL;

CREATE TABLE import_covers (
  import_id text PRIMARY KEY REFERENCES imports ON DELETE CASCADE,
  mime_type text NOT NULL,
  data bytea NOT NULL
);

CREATE TABLE worker_heartbeats (
  id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
`;
