export const up = `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_subject text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  country text,
  premium_expires_at timestamptz,
  premium_checked_at timestamptz,
  reminder_time text,
  reminder_updated_at timestamptz
);

-- All that outlives an account: the hash of its random id, by which phones know to erase it.
CREATE TABLE deleted_accounts (id_hash bytea PRIMARY KEY);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE sign_in_attempts (
  key_hash text PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  code_length integer NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  code_challenge text NOT NULL,
  redirect_uri text NOT NULL,
  grant_hash text UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_attempts (expires_at);

-- The columns, and their order, are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
CREATE INDEX ON rate_limits (expire);

CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  proof text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);
`;
