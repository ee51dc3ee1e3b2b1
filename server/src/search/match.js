import sql, { empty, raw } from 'sql-template-tag';
import { buildLimitClause } from '../database/pagination.js';
import { IS_REPLY_PUBLIC } from '../posts/visibility.js';
import { joinTokens, parseTerms } from './tokens.js';

const SAMPLE_ENTRY_COUNT = 1000;
// A term in this many sampled threads fills a page sooner without the index.
const COMMON_TERM_THREAD_COUNT = 30;

/**
 * Builds the statement that selects a page of the threads containing each term
 * of `query.q`. `selectQuestions(condition)` builds the statement for a
 * newest-first page of the questions (alias `q`) that satisfy `condition`.
 */
export async function buildSearchStatement(database, query, selectQuestions) {
  const terms = parseTerms(query.q);
  if (terms.length === 0) {
    return selectQuestions(sql`false`);
  }
  const sampledTerms = await sampleTerms(database, terms, query.cursor);
  const containsTerms = buildContainsTermsCondition(sampledTerms);
  const [rarestTerm] = sampledTerms;
  if (rarestTerm.threadCount >= COMMON_TERM_THREAD_COUNT) {
    return selectQuestions(containsTerms);
  }
  const isCandidate = sql`q.id = ANY(ARRAY(
    SELECT e.question_id FROM search_entries e
    WHERE build_search_vector(e.segment, e.tokens)
      @@ format(${buildQueryFormat(rarestTerm.tokens)}, segments.segment)::tsquery))`;
  return sql`
    SELECT matches.*
    FROM generate_series((${selectNewestEntries(sql`segment`, query.cursor, 1)}), 0, -1)
        WITH ORDINALITY AS segments (segment),
      LATERAL (${selectQuestions(sql`${isCandidate} AND ${containsTerms}`)}) matches
    ORDER BY segments.ordinality ${buildLimitClause(query.limit)}`;
}

function selectNewestEntries(columns, cursor, count) {
  return sql`
    SELECT ${columns} FROM search_entries
    ${cursor ? sql`WHERE question_id < ${cursor}` : empty}
    ORDER BY question_id DESC LIMIT ${raw(String(count))}`;
}

/** Counts each term's threads among the newest entries. Returns the rarest term first. */
async function sampleTerms(database, terms, cursor) {
  const rows = await database.queryRows(sql`
    WITH sample AS MATERIALIZED (
      ${selectNewestEntries(sql`question_id, tokens`, cursor, SAMPLE_ENTRY_COUNT)}
    )
    SELECT ordinality::integer - 1 AS term_index, (
      SELECT count(DISTINCT question_id)::integer FROM sample WHERE strpos(tokens, term) > 0
    ) AS thread_count
    FROM unnest(${terms.map(joinTokens)}::text[]) WITH ORDINALITY AS term
    ORDER BY thread_count, length(term) DESC`);
  return rows.map(row => ({
    tokens: terms[row.term_index],
    threadCount: row.thread_count,
  }));
}

function buildContainsTermsCondition(terms) {
  return sql`NOT EXISTS (
    SELECT FROM unnest(${terms.map(term => joinTokens(term.tokens))}::text[]) AS term
    WHERE (
      SELECT true FROM search_entries e
      LEFT JOIN replies r ON r.id = e.reply_id
      WHERE e.question_id = q.id AND strpos(e.tokens, term) > 0
        AND (e.reply_id IS NULL OR ${IS_REPLY_PUBLIC})
      LIMIT 1
    ) IS NULL)`;
}

/** Returns a tsquery with a format() placeholder for the segment. The last token is a prefix. */
function buildQueryFormat(tokens) {
  // format() escapes % by doubling it, and tsquery does the same with \.
  const lexemes = tokens.map(
    token => `'%1$s/${token.replace(/[%\\]/g, '$&$&')}'`,
  );
  return `${lexemes.join(' & ')}:*`;
}
