-- Up Migration

-- True while the lamp's reply is public, so that Weekly needs no join per lamp.
ALTER TABLE lamps ADD is_public boolean NOT NULL DEFAULT true;
CREATE INDEX lamps_public_by_time ON lamps (created_at) INCLUDE (id, giver_id, receiver_id)
  WHERE is_public;

CREATE INDEX members_deleted ON members (id) WHERE deleted_at IS NOT NULL;
