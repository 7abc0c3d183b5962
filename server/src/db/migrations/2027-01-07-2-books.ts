export const up = `
CREATE TABLE books (
  id text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  content_version integer NOT NULL,
  analysis_version text NOT NULL,
  has_reference boolean NOT NULL,
  word_count integer NOT NULL,
  sentence_count integer NOT NULL,
  chapter_count integer NOT NULL,
  band_counts integer[] NOT NULL,
  outline json NOT NULL,
  source bytea NOT NULL,
  lookup_keys bytea NOT NULL
);
CREATE INDEX ON books (owner_id);

CREATE TABLE book_chunks (
  book_id text NOT NULL REFERENCES books ON DELETE CASCADE,
  index integer NOT NULL,
  content_version integer NOT NULL,
  chapter integer NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (book_id, index)
);

CREATE TABLE catalog_entries (
  id text PRIMARY KEY REFERENCES books ON DELETE CASCADE,
  title text NOT NULL,
  author text NOT NULL,
  description text NOT NULL,
  kind text NOT NULL,
  edition text NOT NULL,
  first_published integer,
  free_from jsonb NOT NULL,
  position integer NOT NULL,
  fingerprint text
);
`;
