import sql from 'sql-template-tag';
import { lockOwnQuestion } from '../posts/locks.js';
import { setQuestionsVisibility } from './setVisibility.js';

export function deleteQuestion({ database }, viewer, questionId) {
  return database.runTransaction(async transaction => {
    const question = await lockOwnQuestion(transaction, viewer, questionId);
    await eraseQuestions(transaction, [question]);
  });
}

/**
 * Erases the text and photos of one author's locked questions. The rows stay as
 * their replies' parents.
 */
export async function eraseQuestions(transaction, questions) {
  const questionIds = questions.map(question => question.id);
  await transaction.query(sql`
    UPDATE questions SET
      title = '', body = '', familiar_with = DEFAULT, photo_urls = DEFAULT, edited_at = NULL,
      ai_status = CASE WHEN ai_next_at IS NULL THEN ai_status ELSE 'skipped' END,
      ai_next_at = NULL
    WHERE id = ANY(${questionIds})`);
  for (const table of [sql`photos`, sql`search_entries`]) {
    await transaction.query(sql`
      DELETE FROM ${table} WHERE question_id = ANY(${questionIds}) AND reply_id IS NULL`);
  }
  await transaction.query(
    sql`DELETE FROM title_keywords WHERE question_id = ANY(${questionIds})`,
  );
  await setQuestionsVisibility(transaction, questions, 'deleted');
}
