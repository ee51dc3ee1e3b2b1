import sql from 'sql-template-tag';
import { IS_ANSWER } from '../posts/visibility.js';
import { MEMBER_PROGRESS_COLUMNS } from '../rewards/growthTitles.js';

/**
 * Adds (`sign` 1) or subtracts (`sign` -1) one author's visible replies from every
 * count that includes them. `replyCondition` selects them from `replies r`.
 * Returns the author's progress if any of them is an answer.
 */
export function adjustReplyCounts(transaction, replyCondition, sign) {
  return transaction.queryRow(sql`
    WITH thread_totals AS (
      SELECT r.question_id, r.author_id, count(*) AS replies,
        count(r.author_id) AS human_replies, count(*) FILTER (WHERE ${IS_ANSWER}) AS answers
      FROM replies r JOIN questions q ON q.id = r.question_id
      WHERE ${replyCondition} AND r.visibility = 'visible'
      GROUP BY r.question_id, r.author_id
    ), updated_questions AS (
      UPDATE questions SET
        reply_count = reply_count + ${sign} * total.replies,
        human_reply_count = human_reply_count + ${sign} * total.human_replies,
        has_received_human_reply = has_received_human_reply OR total.human_replies > 0
      FROM thread_totals total
      WHERE id = total.question_id
    )
    UPDATE members m SET answer_count = answer_count + ${sign} * total.answers
    FROM (SELECT author_id, sum(answers) AS answers FROM thread_totals GROUP BY author_id) total
    WHERE m.id = total.author_id AND total.answers > 0
    RETURNING ${MEMBER_PROGRESS_COLUMNS}`);
}
