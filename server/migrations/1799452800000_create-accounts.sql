-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL
);

CREATE TABLE credentials (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL
);
CREATE INDEX ON credentials (user_id);

CREATE TABLE challenges (
  challenge text PRIMARY KEY,
  ceremony text NOT NULL CHECK (ceremony IN ('registration', 'login')),
  -- The id that a registration will give its user, who has no row until it is verified.
  pending_user_id uuid CHECK ((pending_user_id IS NOT NULL) = (ceremony = 'registration')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON challenges (expires_at);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Tokens that deleted an account. They never expire, because a phone that lost the 204 can wipe
-- its data only after a retry succeeds, however late that is. A row identifies nobody.
CREATE TABLE deletion_tokens (
  token_hash bytea PRIMARY KEY
);
