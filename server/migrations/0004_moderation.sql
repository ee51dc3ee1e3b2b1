-- Up Migration

CREATE TYPE target_type AS ENUM ('question', 'reply', 'user');

CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY,
  target_type target_type NOT NULL,
  target_id bigint NOT NULL,
  reporter_id bigint NOT NULL REFERENCES members,
  reason text NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (target_type, target_id, reporter_id)
);

-- A target is 'open' until a moderator acts, even if its reports have hidden
-- it, and 'hidden' after a moderator's Hide. Dismiss and Restore remove the row.
CREATE TABLE moderation_queue (
  id bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  target_type target_type NOT NULL,
  target_id bigint NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'hidden')),
  PRIMARY KEY (target_type, target_id)
);
CREATE INDEX moderation_queue_by_state ON moderation_queue (state, id);

-- Deleted posts and members keep a blank row, so these triggers do the work of
-- ON DELETE CASCADE. Reports go too, as a reason may quote the text or nickname.
CREATE FUNCTION delete_moderation_rows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  deleted_type target_type := TG_ARGV[0];
BEGIN
  DELETE FROM reports WHERE target_type = deleted_type AND target_id = NEW.id;
  DELETE FROM moderation_queue WHERE target_type = deleted_type AND target_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER questions_delete_moderation_rows AFTER UPDATE OF visibility ON questions
  FOR EACH ROW WHEN (NEW.visibility = 'deleted')
  EXECUTE FUNCTION delete_moderation_rows('question');
CREATE TRIGGER replies_delete_moderation_rows AFTER UPDATE OF visibility ON replies
  FOR EACH ROW WHEN (NEW.visibility = 'deleted')
  EXECUTE FUNCTION delete_moderation_rows('reply');
CREATE TRIGGER members_delete_moderation_rows AFTER UPDATE OF deleted_at ON members
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL)
  EXECUTE FUNCTION delete_moderation_rows('user');
