import sql, { empty, join, raw } from 'sql-template-tag';
import { buildLimitClause } from '../database/pagination.js';
import { IS_REPLY_PUBLIC } from '../posts/visibility.js';
import { isBigram, joinTokens, parseTerms } from './tokens.js';

const SAMPLE_THREAD_COUNT = 150;
const SAMPLE_ENTRIES_PER_THREAD = raw('5');
// With this many matches in the sample, scanning the Feed fills a page sooner than the index.
const FEED_SCAN_MATCH_COUNT = 25;
const MAX_LOOKUP_TERM_COUNT = 3;
// Reading one thread's text costs about as much as fetching this many index matches.
const THREAD_READ_COST = 8;

/**
 * Builds the statement that selects a page of the threads containing each term
 * of `query.q`. `selectQuestions(condition)` builds the statement for a
 * newest-first page of the questions (alias `q`) that satisfy `condition`.
 *
 * PostgreSQL has no statistics on these terms, so a sample chooses the plan.
 * Both plans return the same rows.
 */
export async function buildSearchStatement(database, query, selectQuestions) {
  const tokenLists = parseTerms(query.q);
  if (tokenLists.length === 0) {
    return selectQuestions(sql`false`);
  }
  const terms = await sampleTerms(database, tokenLists, query.cursor);
  const containsTerms = buildContainsTermsCondition(terms);
  if (countSampleMatches(terms) >= FEED_SCAN_MATCH_COUNT) {
    return selectQuestions(containsTerms);
  }
  const newestSegment = selectNewestEntry(sql`segment`, query.cursor);
  const candidateIds = join(
    chooseLookupTerms(terms).map(selectIdsInSegment),
    ' INTERSECT ',
  );
  const segmentPage = selectQuestions(
    sql`q.id = ANY(ARRAY(${candidateIds})) AND ${containsTerms}`,
  );
  // Ordering by ordinality needs no sort, so the limit ends the loop over segments.
  return sql`
    SELECT matches.*
    FROM generate_series((${newestSegment}), 0, -1) WITH ORDINALITY AS segments (segment),
      LATERAL (${segmentPage}) matches
    ORDER BY segments.ordinality ${buildLimitClause(query.limit)}`;
}

function selectNewestEntry(column, cursor) {
  return sql`
    SELECT ${column} FROM search_entries
    ${cursor ? sql`WHERE question_id < ${cursor}` : empty}
    ORDER BY question_id DESC LIMIT 1`;
}

/** Finds each term in evenly spaced threads before `cursor`. Returns the rarest term first. */
async function sampleTerms(database, tokenLists, cursor) {
  const rows = await database.queryRows(sql`
    WITH sample AS MATERIALIZED (
      SELECT question_id, tokens
      FROM (${selectNewestEntry(sql`question_id`, cursor)}) AS newest (id),
        generate_series(newest.id, 1, -(newest.id / ${SAMPLE_THREAD_COUNT} + 1)) AS sample_id,
        LATERAL (
          SELECT * FROM search_entries WHERE question_id = sample_id
          LIMIT ${SAMPLE_ENTRIES_PER_THREAD}
        ) entries
    )
    SELECT ARRAY(
      SELECT DISTINCT question_id FROM sample WHERE strpos(tokens, term) > 0
    ) AS question_ids
    FROM unnest(${tokenLists.map(joinTokens)}::text[]) WITH ORDINALITY AS term
    ORDER BY ordinality`);
  return rows
    .map((row, index) => ({
      tokens: tokenLists[index],
      sampleIds: row.question_ids,
    }))
    .sort((left, right) => left.sampleIds.length - right.sampleIds.length);
}

function countSampleMatches([rarestTerm, ...otherTerms]) {
  return rarestTerm.sampleIds.filter(id =>
    otherTerms.every(term => term.sampleIds.includes(id)),
  ).length;
}

/** Omits the terms that are cheaper to check in the rarest term's threads. */
function chooseLookupTerms(terms) {
  const maxThreadCount =
    Math.max(terms[0].sampleIds.length, 1) * THREAD_READ_COST;
  return terms
    .filter(term => term.sampleIds.length <= maxThreadCount)
    .slice(0, MAX_LOOKUP_TERM_COUNT);
}

function selectIdsInSegment({ tokens }) {
  return sql`
    SELECT e.question_id FROM search_entries e
    WHERE build_search_vector(e.segment, e.tokens)
      @@ format(${buildQueryFormat(tokens)}, segments.segment)::tsquery`;
}

/** Returns a tsquery with a format() placeholder for the segment. */
function buildQueryFormat(tokens) {
  // format() escapes % by doubling it, and tsquery does the same with \.
  const lexemes = tokens.map(
    token => `'%1$s/${token.replace(/[%\\]/g, '$&$&')}'`,
  );
  const prefixMarker = isBigram(tokens.at(-1)) ? '' : ':*';
  return lexemes.join(' & ') + prefixMarker;
}

// A scalar subquery, because the planner may run EXISTS as a scan of all entries.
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
