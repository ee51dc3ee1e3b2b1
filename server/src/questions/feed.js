import sql, { empty } from 'sql-template-tag';
import {
  buildLimitClause,
  buildNewestFirstClause,
  presentPage,
} from '../database/pagination.js';
import { IS_QUESTION_PUBLIC } from '../posts/visibility.js';
import { buildSearchStatement } from '../search/match.js';
import { presentQuestion, QUESTION_LIST_COLUMNS } from './present.js';

/** Lists the Feed. `query` is `{ filter, subject?, q?, cursor?, limit }`. */
export async function listFeed(database, viewer, query) {
  const selectQuestions = condition =>
    query.filter === 'subjects'
      ? selectByInterests(viewer, condition, query)
      : selectNewest(condition, query);
  const questions = query.q
    ? await buildSearchStatement(database, query, selectQuestions)
    : selectQuestions(sql`true`);
  const rows = await database.queryRows(sql`
    SELECT ${QUESTION_LIST_COLUMNS}
    FROM (${questions}) q
    JOIN members m ON m.id = q.author_id
    ORDER BY q.id DESC`);
  return presentPage(rows, query.limit, presentQuestion);
}

function selectNewest(condition, query) {
  return sql`
    SELECT q.* FROM questions q
    WHERE ${IS_QUESTION_PUBLIC} AND ${condition}
      ${query.filter === 'unanswered' ? sql`AND NOT q.is_answered` : empty}
      ${query.subject ? sql`AND q.subject = ${query.subject}` : empty}
      ${buildNewestFirstClause(sql`q.id`, query)}`;
}

// Merges one index scan per interest, so a rare subject costs no more than a common one.
function selectByInterests(viewer, condition, query) {
  return sql`
    SELECT newest.*
    FROM members viewer, unnest(viewer.interests) AS interest,
      LATERAL (${selectNewest(sql`q.subject = interest AND ${condition}`, query)}) newest
    WHERE viewer.id = ${viewer.id}
    ORDER BY newest.id DESC ${buildLimitClause(query.limit)}`;
}
