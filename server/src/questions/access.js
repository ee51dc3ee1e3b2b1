import sql from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';
import { buildQuestionAccessCondition } from '../posts/visibility.js';

export async function canReadQuestion(database, viewer, questionId) {
  const { rowCount } = await database.query(sql`
    SELECT FROM questions q
    WHERE q.id = ${questionId} AND ${buildQuestionAccessCondition(viewer)}`);
  return rowCount > 0;
}

export async function assertCanReadQuestion(database, viewer, questionId) {
  if (!(await canReadQuestion(database, viewer, questionId))) {
    throw createNotFoundError('question', questionId);
  }
}
