import sql from 'sql-template-tag';
import { assertCanReadQuestion } from './access.js';

export async function followQuestion({ database }, viewer, questionId) {
  await assertCanReadQuestion(database, viewer, questionId);
  await database.query(sql`
    INSERT INTO follows (question_id, member_id) VALUES (${questionId}, ${viewer.id})
    ON CONFLICT DO NOTHING`);
}

export async function unfollowQuestion({ database }, viewer, questionId) {
  await assertCanReadQuestion(database, viewer, questionId);
  await database.query(sql`
    DELETE FROM follows WHERE question_id = ${questionId} AND member_id = ${viewer.id}`);
}
