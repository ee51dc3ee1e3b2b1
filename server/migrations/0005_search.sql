-- Up Migration

-- One row per question and per reply, so a write never reindexes its thread.
CREATE TABLE search_entries (
  question_id bigint NOT NULL REFERENCES questions,
  -- Null for the question's own text.
  reply_id bigint REFERENCES replies,
  -- The number of a range of question ids.
  segment bigint NOT NULL GENERATED ALWAYS AS (question_id / 1024) STORED,
  -- Normalized tokens in text order, each preceded by a space.
  tokens text COLLATE "C" NOT NULL,
  UNIQUE NULLS NOT DISTINCT (question_id, reply_id)
);

-- Maps (7, ' red fox') to the lexemes '7/red' and '7/fox'. A GIN scan returns
-- every row with a lexeme, in no order. With the segment in the lexeme, a search
-- reads one segment at a time, newest first, and stops when its page is full.
-- The high cost keeps the planner from choosing a sequential scan per segment.
CREATE FUNCTION build_search_vector(segment bigint, tokens text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 AS $$
BEGIN
  RETURN array_to_tsvector(
    string_to_array(ltrim(replace(tokens, ' ', ' ' || segment || '/')), ' ')
  );
END $$;

-- Without fastupdate, since each segment's scan would read the whole pending list.
CREATE INDEX search_entries_by_token ON search_entries
  USING gin (build_search_vector(segment, tokens)) WITH (fastupdate = off);

CREATE TABLE title_keywords (
  question_id bigint NOT NULL REFERENCES questions,
  keyword text COLLATE "C" NOT NULL,
  PRIMARY KEY (keyword, question_id)
);
CREATE INDEX title_keywords_by_question ON title_keywords (question_id);
