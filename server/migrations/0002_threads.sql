-- Up Migration

CREATE TYPE visibility AS ENUM ('visible', 'hidden', 'deleted');
CREATE TYPE ai_status AS ENUM ('scheduled', 'pending', 'posted', 'skipped', 'failed');

CREATE TABLE questions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  author_id bigint NOT NULL REFERENCES members,
  title text NOT NULL,
  body text NOT NULL,
  subject text NOT NULL,
  familiar_with text[] NOT NULL DEFAULT '{}',
  photo_urls text[] NOT NULL DEFAULT '{}',
  visibility visibility NOT NULL DEFAULT 'visible',
  is_answered boolean NOT NULL DEFAULT false,
  reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
  human_reply_count integer NOT NULL DEFAULT 0 CHECK (human_reply_count >= 0),
  -- Stays true after that reply is hidden or deleted: it ends editing for good.
  has_received_human_reply boolean NOT NULL DEFAULT false,
  ai_status ai_status NOT NULL DEFAULT 'scheduled',
  ai_due_at timestamptz NOT NULL,
  -- When the AI guide next claims the row: the due time, the end of a back-off
  -- or the expiry of a lease. Null once ai_status is final.
  ai_next_at timestamptz,
  ai_attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  edited_at timestamptz
) WITH (fillfactor = 85);
CREATE INDEX questions_feed ON questions (id) WHERE visibility = 'visible';
CREATE INDEX questions_feed_by_subject ON questions (subject, id)
  WHERE visibility = 'visible';
CREATE INDEX questions_unanswered ON questions (id)
  WHERE visibility = 'visible' AND NOT is_answered;
CREATE INDEX questions_unanswered_by_subject ON questions (subject, id)
  WHERE visibility = 'visible' AND NOT is_answered;
CREATE INDEX questions_by_author ON questions (author_id, id);
CREATE INDEX questions_due_for_ai ON questions (ai_next_at)
  WHERE ai_next_at IS NOT NULL AND visibility = 'visible';

CREATE TABLE follows (
  question_id bigint NOT NULL REFERENCES questions,
  member_id bigint NOT NULL REFERENCES members,
  PRIMARY KEY (question_id, member_id)
);
CREATE INDEX follows_by_member ON follows (member_id);

CREATE TABLE replies (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  question_id bigint NOT NULL REFERENCES questions,
  -- Null for the AI guide.
  author_id bigint REFERENCES members,
  reply_to_id bigint REFERENCES replies,
  analogy_lead text,
  body text NOT NULL,
  pairs jsonb NOT NULL DEFAULT '[]',
  analogy_limit text,
  invitation text,
  photo_urls text[] NOT NULL DEFAULT '{}',
  visibility visibility NOT NULL DEFAULT 'visible',
  lamp_count integer NOT NULL DEFAULT 0 CHECK (lamp_count >= 0),
  lamp_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  CHECK (author_id IS NOT NULL OR lamp_count = 0)
) WITH (fillfactor = 85);
CREATE INDEX replies_by_question ON replies (question_id, id);
CREATE INDEX replies_by_author ON replies (author_id, id);
CREATE INDEX replies_with_lead ON replies (question_id, id) WHERE analogy_lead IS NOT NULL;
CREATE INDEX replies_by_parent ON replies (reply_to_id) WHERE reply_to_id IS NOT NULL;
CREATE UNIQUE INDEX replies_one_ai_reply ON replies (question_id) WHERE author_id IS NULL;

CREATE TABLE idempotency_keys (
  member_id bigint NOT NULL REFERENCES members,
  key text NOT NULL,
  content_hash bytea NOT NULL,
  post_id bigint,
  PRIMARY KEY (member_id, key)
);

CREATE TABLE lamps (
  id bigint GENERATED ALWAYS AS IDENTITY,
  reply_id bigint NOT NULL REFERENCES replies,
  giver_id bigint NOT NULL REFERENCES members,
  receiver_id bigint NOT NULL REFERENCES members,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (reply_id, giver_id),
  CHECK (giver_id <> receiver_id)
);
CREATE INDEX lamps_by_giver ON lamps (giver_id, id);

-- Lamps per giver and receiver. members.people_helped changes when a total
-- leaves or reaches zero.
CREATE TABLE lamp_totals (
  receiver_id bigint NOT NULL REFERENCES members,
  giver_id bigint NOT NULL REFERENCES members,
  lamp_count integer NOT NULL,
  PRIMARY KEY (receiver_id, giver_id)
);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id bigint NOT NULL REFERENCES members,
  -- Both are null while unattached. A reply's photo has both set.
  question_id bigint REFERENCES questions,
  reply_id bigint REFERENCES replies,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz NOT NULL
);
-- JPEG data does not compress further.
ALTER TABLE photos
  ALTER image SET STORAGE EXTERNAL,
  ALTER thumbnail SET STORAGE EXTERNAL;
CREATE INDEX photos_by_post ON photos (question_id, reply_id);
CREATE INDEX photos_by_uploader ON photos (uploader_id);

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY,
  member_id bigint NOT NULL REFERENCES members,
  type text NOT NULL CHECK (type IN ('reply', 'lamp', 'title')),
  actor_id bigint REFERENCES members,
  reply_id bigint REFERENCES replies,
  title_id text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (member_id, id)
);
CREATE INDEX notifications_unread ON notifications (member_id) WHERE NOT is_read;
CREATE UNIQUE INDEX notifications_one_per_lamp_giver ON notifications (reply_id, actor_id)
  WHERE type = 'lamp';
