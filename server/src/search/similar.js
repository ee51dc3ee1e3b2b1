import sql, { raw } from 'sql-template-tag';
import { IS_QUESTION_PUBLIC } from '../posts/visibility.js';
import {
  presentQuestion,
  QUESTION_LIST_COLUMNS,
} from '../questions/present.js';
import { extractKeywords } from './keywords.js';

const QUESTIONS_PER_KEYWORD = raw('200');
const CANDIDATE_COUNT = raw('50');
const RESULT_COUNT = raw('5');

/**
 * Lists the questions whose titles share the most keywords with `title`. A rarer
 * keyword weighs more, and of equal matches the shorter title is closer.
 * Candidates come from each keyword's newest questions, which bounds the work.
 */
export async function listSimilarQuestions(database, title) {
  const rows = await database.queryRows(sql`
    WITH keywords AS (
      SELECT input.keyword, newest.question_ids,
        1 / ln(10 + cardinality(newest.question_ids)) AS weight
      FROM unnest(${extractKeywords(title)}::text[]) AS input (keyword),
        LATERAL (
          SELECT array_agg(question_id) AS question_ids FROM (
            SELECT question_id FROM title_keywords WHERE keyword = input.keyword
            ORDER BY question_id DESC LIMIT ${QUESTIONS_PER_KEYWORD}
          ) postings
        ) newest
    ), candidates AS (
      SELECT question_id FROM keywords, unnest(question_ids) AS question_id
      GROUP BY question_id
      ORDER BY sum(weight) DESC, question_id DESC LIMIT ${CANDIDATE_COUNT}
    )
    SELECT ${QUESTION_LIST_COLUMNS}, (
      SELECT sum(weight) FROM keywords JOIN title_keywords USING (keyword)
      WHERE question_id = q.id
    ) AS score
    FROM candidates
    JOIN questions q ON q.id = candidates.question_id
    JOIN members m ON m.id = q.author_id
    WHERE ${IS_QUESTION_PUBLIC}
    ORDER BY score DESC, length(q.title), q.id DESC LIMIT ${RESULT_COUNT}`);
  return { items: rows.map(presentQuestion) };
}
