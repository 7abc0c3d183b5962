export const up = `
CREATE TABLE usage_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  time_zone text NOT NULL,
  resets_at timestamptz NOT NULL,
  sentence_translations integer NOT NULL
);

CREATE TABLE sentence_translations (
  key text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  book_id text REFERENCES books ON DELETE CASCADE,
  translated text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sentence_translations (owner_id);
CREATE INDEX ON sentence_translations (book_id);
CREATE INDEX ON sentence_translations (created_at);
`;
