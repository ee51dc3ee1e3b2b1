import sql from 'sql-template-tag';
import { lockOwnReply } from '../posts/locks.js';
import { setRepliesVisibility } from './setVisibility.js';

export function deleteReply({ database }, viewer, replyId) {
  return database.runTransaction(async transaction => {
    await lockOwnReply(transaction, viewer, replyId);
    await eraseReplies(transaction, sql`r.id = ${replyId}`);
  });
}

/**
 * Erases the text and photos of one author's replies in locked threads. The rows
 * stay, so their lamps stay counted. `replyCondition` selects from `replies r`.
 */
export async function eraseReplies(transaction, replyCondition) {
  await transaction.query(sql`
    UPDATE replies r SET
      analogy_lead = NULL, body = '', pairs = DEFAULT, analogy_limit = NULL,
      photo_urls = DEFAULT, edited_at = NULL
    WHERE ${replyCondition}`);
  for (const table of [sql`photos`, sql`search_entries`]) {
    await transaction.query(sql`
      DELETE FROM ${table} WHERE (question_id, reply_id) IN (
        SELECT r.question_id, r.id FROM replies r WHERE ${replyCondition}
      )`);
  }
  await setRepliesVisibility(transaction, replyCondition, 'deleted');
}
