import { PAGE_SIZES } from '@lamplike/rules';
import sql, { empty } from 'sql-template-tag';
import { buildLimitClause, presentPage } from '../database/pagination.js';
import { IS_QUESTION_PUBLIC } from '../posts/visibility.js';
import { buildSearchStatement } from '../search/match.js';
import { presentQuestion, QUESTION_LIST_COLUMNS } from './present.js';

/** Lists the Feed. `query` is `{ filter, subject?, q?, cursor?, limit }`. */
export async function listFeed(database, viewer, query) {
  // Two page sizes serve every limit, which bounds the number of prepared statements.
  const limit =
    query.limit <= PAGE_SIZES.default ? PAGE_SIZES.default : PAGE_SIZES.max;
  const selectQuestions = condition =>
    selectFiltered(viewer, condition, { ...query, limit });
  const questions = query.q
    ? await buildSearchStatement(database, { ...query, limit }, selectQuestions)
    : selectQuestions(sql`true`);
  const rows = await database.queryRows(sql`
    SELECT ${QUESTION_LIST_COLUMNS}
    FROM (${questions}) q
    JOIN members m ON m.id = q.author_id
    ORDER BY q.id DESC`);
  return presentPage(rows, query.limit, presentQuestion);
}

function selectFiltered(viewer, condition, query) {
  switch (query.filter) {
    case 'subjects':
      return selectByInterests(viewer, condition, query);
    case 'unanswered':
      return selectNewest(sql`NOT q.is_answered AND ${condition}`, query);
    default:
      return selectNewest(condition, query);
  }
}

function selectNewest(condition, { subject, cursor, limit }) {
  // With `subject = $1 ORDER BY id`, a generic plan walks the whole Feed for a rare
  // subject. ANY keeps the subject in the sort order, which only its index provides.
  return sql`
    SELECT q.* FROM questions q
    WHERE ${IS_QUESTION_PUBLIC} AND ${condition}
      ${subject ? sql`AND q.subject = ANY(ARRAY[${subject}])` : empty}
      ${cursor ? sql`AND q.id < ${cursor}` : empty}
    ORDER BY ${subject ? sql`q.subject DESC,` : empty} q.id DESC
    ${buildLimitClause(limit)}`;
}

// Merges one index scan per interest, so a rare subject costs no more than a common one.
function selectByInterests(viewer, condition, query) {
  return sql`
    SELECT newest.*
    FROM members viewer, unnest(viewer.interests) AS interest,
      LATERAL (${selectNewest(condition, { ...query, subject: sql`interest` })}) newest
    WHERE viewer.id = ${viewer.id}
      ${query.subject ? sql`AND interest = ${query.subject}` : empty}
    ORDER BY newest.id DESC ${buildLimitClause(query.limit)}`;
}
