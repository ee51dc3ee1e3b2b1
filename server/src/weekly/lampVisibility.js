import sql from 'sql-template-tag';
import { IS_REPLY_PUBLIC } from '../posts/visibility.js';

/**
 * Recomputes lamps.is_public, which Weekly reads, in locked threads.
 * `replyCondition` selects from `replies r` joined to `questions q`.
 */
export async function refreshLampVisibility(transaction, replyCondition) {
  await transaction.query(sql`
    UPDATE lamps SET is_public = NOT is_public
    FROM replies r JOIN questions q ON q.id = r.question_id
    WHERE ${replyCondition} AND lamps.reply_id = r.id AND is_public <> ${IS_REPLY_PUBLIC}`);
}
