import sql from 'sql-template-tag';
import { getVisibleCountDelta } from '../posts/visibility.js';
import { refreshLampVisibility } from '../weekly/lampVisibility.js';
import { adjustQuestionCount, adjustThreadAnswerCounts } from './counters.js';

/** Hides or restores a locked question. */
export async function setQuestionVisibility(transaction, question, visibility) {
  if (visibility !== question.visibility) {
    await setQuestionsVisibility(transaction, [question], visibility);
  }
}

/**
 * Hides, restores or deletes one author's locked questions, none of which has
 * `visibility` yet, and updates the counters they affect.
 */
export async function setQuestionsVisibility(
  transaction,
  questions,
  visibility,
) {
  await transaction.query(sql`
    UPDATE questions SET visibility = ${visibility}
    WHERE id = ANY(${questions.map(question => question.id)})`);
  let countDelta = 0;
  for (const question of questions) {
    countDelta += getVisibleCountDelta(question.visibility, visibility);
    // Only a hidden question hides its replies; those of a deleted one still count.
    if (visibility === 'hidden' || question.visibility === 'hidden') {
      await refreshLampVisibility(transaction, sql`q.id = ${question.id}`);
      const sign = visibility === 'hidden' ? -1 : 1;
      await adjustThreadAnswerCounts(transaction, question, sign);
    }
    transaction.publishAfterCommit({
      type: 'thread.changed',
      questionId: question.id,
    });
  }
  if (countDelta !== 0) {
    await adjustQuestionCount(transaction, questions[0].authorId, countDelta);
  }
}
