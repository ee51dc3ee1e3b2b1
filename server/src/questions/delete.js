import sql from 'sql-template-tag';
import { lockOwnQuestion } from '../posts/locks.js';
import { writeQuestionContent } from './edit.js';
import { setQuestionVisibility } from './setVisibility.js';

const EMPTY_CONTENT = { title: '', body: '', familiarWith: [], photoUrls: [] };

export function deleteQuestion({ database }, viewer, questionId) {
  return database.runTransaction(async transaction => {
    await eraseQuestion(
      transaction,
      await lockOwnQuestion(transaction, viewer, questionId),
    );
  });
}

/** Erases a locked question's text and photos. The row stays as its replies' parent. */
export async function eraseQuestion(transaction, question) {
  await writeQuestionContent(transaction, question, EMPTY_CONTENT, null);
  await transaction.query(sql`
    UPDATE questions SET ai_status = 'skipped', ai_next_at = NULL
    WHERE id = ${question.id} AND ai_next_at IS NOT NULL`);
  await setQuestionVisibility(transaction, question, 'deleted');
}
