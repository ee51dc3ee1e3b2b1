import sql from 'sql-template-tag';
import { refreshAnsweredFlags } from '../questions/counters.js';
import { refreshLampVisibility } from '../weekly/lampVisibility.js';
import { adjustReplyCounts } from './counters.js';

/** Hides or restores a locked reply. */
export async function setReplyVisibility(transaction, reply, visibility) {
  if (visibility !== reply.visibility) {
    await setRepliesVisibility(
      transaction,
      sql`r.id = ${reply.id}`,
      visibility,
    );
  }
}

/**
 * Hides, restores or deletes one author's replies in locked threads, and updates
 * the counters they affect. `replyCondition` selects them from `replies r`.
 */
export async function setRepliesVisibility(
  transaction,
  replyCondition,
  visibility,
) {
  await adjustReplyCounts(transaction, replyCondition, -1);
  const changedRows = await transaction.queryRows(sql`
    UPDATE replies r SET visibility = ${visibility}
    WHERE ${replyCondition} AND visibility <> ${visibility}
    RETURNING question_id`);
  await adjustReplyCounts(transaction, replyCondition, 1);
  await refreshLampVisibility(transaction, replyCondition);
  await refreshAnsweredFlags(
    transaction,
    sql`q.id IN (SELECT question_id FROM replies r WHERE ${replyCondition})`,
  );
  for (const { question_id: questionId } of changedRows) {
    transaction.publishAfterCommit({ type: 'thread.changed', questionId });
  }
}
