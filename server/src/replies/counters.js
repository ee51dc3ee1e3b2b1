import sql from 'sql-template-tag';
import { MEMBER_PROGRESS_COLUMNS } from '../rewards/growthTitles.js';

/**
 * Adds `delta` to every count that includes the visible reply. Returns the
 * author's progress if the reply counts as an answer, otherwise null.
 */
export async function adjustReplyCounts(
  transaction,
  { authorId, question },
  delta,
) {
  const isHuman = authorId !== null;
  await transaction.query(sql`
    UPDATE questions SET
      reply_count = reply_count + ${delta},
      human_reply_count = human_reply_count + ${isHuman ? delta : 0},
      has_received_human_reply = has_received_human_reply OR ${isHuman}
    WHERE id = ${question.id}`);
  const isAnswer =
    isHuman &&
    authorId !== question.authorId &&
    question.visibility !== 'hidden';
  if (!isAnswer) {
    return null;
  }
  return transaction.queryRow(sql`
    UPDATE members m SET answer_count = answer_count + ${delta}
    WHERE id = ${authorId}
    RETURNING ${MEMBER_PROGRESS_COLUMNS}`);
}
