-- Up Migration

-- The sum of the delays between a question's AI attempts, which has a budget.
ALTER TABLE questions ADD ai_backoff_ms integer NOT NULL DEFAULT 0;
