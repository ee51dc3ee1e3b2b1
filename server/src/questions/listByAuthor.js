import sql from 'sql-template-tag';
import { buildNewestFirstClause, presentPage } from '../database/pagination.js';
import { assertMemberExists } from '../members/profile.js';
import { IS_QUESTION_PUBLIC } from '../posts/visibility.js';
import { presentQuestion, QUESTION_LIST_COLUMNS } from './present.js';

/** Lists a member's questions. Only the author's own list includes hidden ones. */
export async function listQuestionsByAuthor(database, viewer, authorId, page) {
  await assertMemberExists(database, authorId);
  const isListed =
    viewer.id === authorId
      ? sql`q.visibility <> 'deleted'`
      : IS_QUESTION_PUBLIC;
  const rows = await database.queryRows(sql`
    SELECT ${QUESTION_LIST_COLUMNS}
    FROM questions q
    JOIN members m ON m.id = q.author_id
    WHERE q.author_id = ${authorId} AND ${isListed}
    ${buildNewestFirstClause(sql`q.id`, page)}`);
  return presentPage(rows, page.limit, presentQuestion);
}
