import sql from 'sql-template-tag';
import { buildNewestFirstClause, presentPage } from '../database/pagination.js';
import { assertMemberExists } from '../members/profile.js';
import { IS_ANSWER, IS_REPLY_PUBLIC } from '../posts/visibility.js';
import { buildReplyColumns, presentReply } from './present.js';

const QUESTION_TITLE_COLUMN = sql`CASE WHEN q.visibility = 'visible' THEN q.title END AS question_title`;

export async function listAnswersByAuthor(database, viewer, authorId, page) {
  await assertMemberExists(database, authorId);
  const rows = await database.queryRows(sql`
    SELECT ${buildReplyColumns(viewer)}, ${QUESTION_TITLE_COLUMN}
    FROM replies r
    JOIN questions q ON q.id = r.question_id
    JOIN members m ON m.id = r.author_id
    WHERE r.author_id = ${authorId} AND ${IS_ANSWER}
    ${buildNewestFirstClause(sql`r.id`, page)}`);
  return presentPage(rows, page.limit, presentListedReply);
}

/** Lists the replies on which `viewer` lit a lamp, most recently lit first. */
export async function listLitReplies(database, viewer, page) {
  const rows = await database.queryRows(sql`
    SELECT ${buildReplyColumns(viewer)}, ${QUESTION_TITLE_COLUMN}, lamp.id AS cursor
    FROM lamps lamp
    JOIN replies r ON r.id = lamp.reply_id
    JOIN questions q ON q.id = r.question_id
    JOIN members m ON m.id = r.author_id
    WHERE lamp.giver_id = ${viewer.id} AND ${IS_REPLY_PUBLIC}
    ${buildNewestFirstClause(sql`lamp.id`, page)}`);
  return presentPage(rows, page.limit, presentListedReply);
}

function presentListedReply(row) {
  return { ...presentReply(row), questionTitle: row.question_title };
}
