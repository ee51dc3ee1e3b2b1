import sql from 'sql-template-tag';
import { getVisibleCountDelta } from '../posts/visibility.js';
import { refreshAnsweredFlag } from '../questions/counters.js';
import { refreshReplyLampVisibility } from '../weekly/lampVisibility.js';
import { adjustReplyCounts } from './counters.js';

/** Hides, restores or deletes a locked reply and updates the counters it affects. */
export async function setReplyVisibility(transaction, reply, visibility) {
  if (visibility === reply.visibility) {
    return;
  }
  const questionId = reply.question.id;
  await transaction.query(sql`
    UPDATE replies SET visibility = ${visibility} WHERE id = ${reply.id}`);
  await refreshReplyLampVisibility(transaction, reply.id);
  await adjustReplyCounts(
    transaction,
    reply,
    getVisibleCountDelta(reply.visibility, visibility),
  );
  await refreshAnsweredFlag(transaction, questionId);
  transaction.publishAfterCommit({ type: 'thread.changed', questionId });
}
