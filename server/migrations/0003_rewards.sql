-- Up Migration

CREATE TABLE owned_titles (
  member_id bigint NOT NULL REFERENCES members,
  title_id text NOT NULL,
  acquired_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, title_id)
);

CREATE TABLE lumen_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  member_id bigint NOT NULL REFERENCES members,
  amount integer NOT NULL,
  reason text NOT NULL CHECK (
    reason IN ('daily_first_answer', 'profile_complete', 'weekly_streak', 'title_purchase')
  ),
  -- Identifies the entry within its reason: a day, a week or a title id.
  entry_key text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, id),
  UNIQUE (member_id, reason, entry_key)
);
CREATE INDEX lumen_entries_by_time ON lumen_entries (member_id, reason, created_at);

-- For the weekly streak.
CREATE INDEX replies_by_author_and_time ON replies (author_id, created_at);
