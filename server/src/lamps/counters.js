import sql from 'sql-template-tag';
import { refreshAnsweredFlag } from '../questions/counters.js';
import { MEMBER_PROGRESS_COLUMNS } from '../rewards/growthTitles.js';

/**
 * Adds `delta` (1 or -1) to every count that includes a giver's lamp on a locked
 * reply. Returns the updated reply and its author's progress.
 */
export async function adjustLampCounts(transaction, reply, giverId, delta) {
  // people_helped changes with a giver's first lamp and with the removal of their last.
  const boundaryTotal = delta > 0 ? 1 : 0;
  const row = await transaction.queryRow(sql`
    WITH reply AS (
      UPDATE replies SET lamp_count = lamp_count + ${delta}, lamp_version = lamp_version + 1
      WHERE id = ${reply.id}
      RETURNING lamp_count, lamp_version
    ), total AS (
      INSERT INTO lamp_totals (receiver_id, giver_id, lamp_count)
      VALUES (${reply.authorId}, ${giverId}, ${delta})
      ON CONFLICT (receiver_id, giver_id)
        DO UPDATE SET lamp_count = lamp_totals.lamp_count + excluded.lamp_count
      RETURNING lamp_count
    )
    UPDATE members m SET
      lamps_received = m.lamps_received + ${delta},
      people_helped = m.people_helped
        + CASE WHEN total.lamp_count = ${boundaryTotal} THEN ${delta} ELSE 0 END
    FROM reply, total
    WHERE m.id = ${reply.authorId}
    RETURNING reply.lamp_count, reply.lamp_version, ${MEMBER_PROGRESS_COLUMNS}`);
  const {
    lamp_count: lampCount,
    lamp_version: lampVersion,
    ...authorProgress
  } = row;

  const questionId = reply.question.id;
  transaction.publishAfterCommit({
    type: 'lamp.changed',
    questionId,
    replyId: reply.id,
    lampCount,
    lampVersion,
  });
  if (reply.lampCount === 0 || lampCount === 0) {
    await refreshAnsweredFlag(transaction, questionId);
  }
  return { updatedReply: { ...reply, lampCount, lampVersion }, authorProgress };
}
