import sql from 'sql-template-tag';
import { refreshAnsweredFlags } from '../questions/counters.js';
import { MEMBER_PROGRESS_COLUMNS } from '../rewards/growthTitles.js';

/**
 * Runs `lampStatement`, which inserts (`delta` 1) or deletes (`delta` -1) a lamp on
 * a locked reply, and adjusts every count that includes it. Returns the lamp's
 * time, the updated reply and its author's progress, or null if no lamp changed.
 */
export async function applyLampChange(
  transaction,
  reply,
  lampStatement,
  delta,
) {
  // people_helped changes with a giver's first lamp and with the removal of their last.
  const boundaryTotal = delta > 0 ? 1 : 0;
  const row = await transaction.queryRow(sql`
    WITH lamp AS (
      ${lampStatement} RETURNING *
    ), reply AS (
      UPDATE replies r SET lamp_count = lamp_count + ${delta}, lamp_version = lamp_version + 1
      FROM lamp WHERE r.id = lamp.reply_id
      RETURNING lamp_count, lamp_version
    ), total AS (
      INSERT INTO lamp_totals (receiver_id, giver_id, lamp_count)
      SELECT receiver_id, giver_id, ${delta} FROM lamp
      ON CONFLICT (receiver_id, giver_id)
        DO UPDATE SET lamp_count = lamp_totals.lamp_count + excluded.lamp_count
      RETURNING lamp_count
    )
    UPDATE members m SET
      lamps_received = m.lamps_received + ${delta},
      people_helped = m.people_helped
        + CASE WHEN total.lamp_count = ${boundaryTotal} THEN ${delta} ELSE 0 END
    FROM lamp, reply, total
    WHERE m.id = lamp.receiver_id
    RETURNING lamp.created_at, reply.lamp_count, reply.lamp_version, ${MEMBER_PROGRESS_COLUMNS}`);
  if (!row) {
    return null;
  }
  const {
    created_at: litAt,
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
  if (lampCount === 0 || !reply.question.isAnswered) {
    await refreshAnsweredFlags(transaction, sql`q.id = ${questionId}`);
  }
  const updatedReply = { ...reply, lampCount, lampVersion };
  return { litAt, updatedReply, authorProgress };
}
