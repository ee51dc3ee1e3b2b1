-- Up Migration

-- A request can pass its token check just before the account is deleted. These
-- triggers keep it from inserting rows that the deletion would have removed.

-- FOR KEY SHARE waits for a deletion in progress, which holds FOR UPDATE.
CREATE FUNCTION is_member_deleted(member_id bigint) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  RETURN (SELECT deleted_at IS NOT NULL FROM members WHERE id = member_id FOR KEY SHARE);
END $$;

-- For the deleted member's own requests. The server answers this SQLSTATE with a 401.
CREATE FUNCTION reject_deleted_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE 'The account was deleted while the request was in progress.' USING ERRCODE = 'LL401';
END $$;

CREATE TRIGGER reject_deleted_member BEFORE INSERT ON questions
  FOR EACH ROW WHEN (is_member_deleted(NEW.author_id)) EXECUTE FUNCTION reject_deleted_member();
CREATE TRIGGER reject_deleted_member BEFORE INSERT ON replies
  FOR EACH ROW WHEN (is_member_deleted(NEW.author_id)) EXECUTE FUNCTION reject_deleted_member();
CREATE TRIGGER reject_deleted_member BEFORE INSERT ON photos
  FOR EACH ROW WHEN (is_member_deleted(NEW.uploader_id)) EXECUTE FUNCTION reject_deleted_member();
CREATE TRIGGER reject_deleted_member BEFORE INSERT ON follows
  FOR EACH ROW WHEN (is_member_deleted(NEW.member_id)) EXECUTE FUNCTION reject_deleted_member();
CREATE TRIGGER reject_deleted_member BEFORE INSERT ON idempotency_keys
  FOR EACH ROW WHEN (is_member_deleted(NEW.member_id)) EXECUTE FUNCTION reject_deleted_member();
CREATE TRIGGER reject_deleted_member BEFORE INSERT ON blocks
  FOR EACH ROW WHEN (is_member_deleted(NEW.blocker_id)) EXECUTE FUNCTION reject_deleted_member();

-- For other members' requests, which succeed without the row.
CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RETURN NULL;
END $$;

CREATE TRIGGER skip_deleted_member BEFORE INSERT ON blocks
  FOR EACH ROW WHEN (is_member_deleted(NEW.blocked_id)) EXECUTE FUNCTION skip_row();
CREATE TRIGGER skip_deleted_member BEFORE INSERT ON notifications
  FOR EACH ROW WHEN (is_member_deleted(NEW.member_id)) EXECUTE FUNCTION skip_row();
