import sql from 'sql-template-tag';
import { getVisibleCountDelta } from '../posts/visibility.js';
import { refreshThreadLampVisibility } from '../weekly/lampVisibility.js';
import { adjustQuestionCount, adjustThreadAnswerCounts } from './counters.js';

/** Hides, restores or deletes a locked question and updates the counters it affects. */
export async function setQuestionVisibility(transaction, question, visibility) {
  if (visibility === question.visibility) {
    return;
  }
  await transaction.query(sql`
    UPDATE questions SET visibility = ${visibility} WHERE id = ${question.id}`);
  await refreshThreadLampVisibility(transaction, question.id);
  if (visibility === 'hidden') {
    await adjustThreadAnswerCounts(transaction, question, -1);
  }
  if (question.visibility === 'hidden') {
    await adjustThreadAnswerCounts(transaction, question, 1);
  }
  await adjustQuestionCount(
    transaction,
    question.authorId,
    getVisibleCountDelta(question.visibility, visibility),
  );
  transaction.publishAfterCommit({
    type: 'thread.changed',
    questionId: question.id,
  });
}
