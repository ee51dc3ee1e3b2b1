-- Up Migration

-- In any other encoding, left() cuts inside a multi-byte character.
DO $$ BEGIN
  IF getdatabaseencoding() <> 'UTF8' THEN
    RAISE 'The database encoding must be UTF8, but is %.', getdatabaseencoding();
  END IF;
END $$;

CREATE TABLE accounts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL UNIQUE,
  is_email_verified boolean NOT NULL DEFAULT false,
  password_hash text,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  sign_in_method text NOT NULL CHECK (sign_in_method IN ('password', 'code')),
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- Account deletion blanks this row and keeps it, so that the member's posts and
-- lamps stay counted.
CREATE TABLE members (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id bigint REFERENCES accounts,
  nickname text,
  nickname_key text,
  interests text[] NOT NULL DEFAULT '{}',
  timezone text NOT NULL DEFAULT 'UTC',
  language text NOT NULL DEFAULT 'en',
  notify_reply boolean NOT NULL DEFAULT true,
  notify_lamp boolean NOT NULL DEFAULT true,
  notify_title boolean NOT NULL DEFAULT true,
  is_moderator boolean NOT NULL DEFAULT false,
  is_suspended boolean NOT NULL DEFAULT false,
  growth_title_id text NOT NULL,
  displayed_title_id text,
  lamps_received integer NOT NULL DEFAULT 0 CHECK (lamps_received >= 0),
  people_helped integer NOT NULL DEFAULT 0 CHECK (people_helped >= 0),
  question_count integer NOT NULL DEFAULT 0 CHECK (question_count >= 0),
  answer_count integer NOT NULL DEFAULT 0 CHECK (answer_count >= 0),
  lumens integer NOT NULL DEFAULT 0 CHECK (lumens >= 0),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((deleted_at IS NULL) = (account_id IS NOT NULL)),
  CHECK ((deleted_at IS NULL) = (nickname IS NOT NULL))
) WITH (fillfactor = 80);
-- Partial, because updating a column that has a plain unique index locks the row
-- against foreign key checks, which do not follow the lock order.
CREATE UNIQUE INDEX members_by_account ON members (account_id) WHERE account_id IS NOT NULL;
CREATE UNIQUE INDEX members_by_nickname ON members (nickname_key) WHERE nickname_key IS NOT NULL;

CREATE TABLE blocks (
  id bigint GENERATED ALWAYS AS IDENTITY,
  blocker_id bigint NOT NULL REFERENCES members,
  blocked_id bigint NOT NULL REFERENCES members,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocker ON blocks (blocker_id, id);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- The layout that rate-limiter-flexible expects. Unlogged, because a database
-- crash may reset these counters but no request should wait for their fsync.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
