-- Up Migration

-- The rate limit's counters, which all instances share. UNLOGGED keeps them out of the write-ahead
-- log, so counting a request waits for no disk write. A crash only resets the counters.
CREATE UNLOGGED TABLE request_counts (
  address_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
