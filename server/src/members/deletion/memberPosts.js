import sql from 'sql-template-tag';
import { eraseQuestion } from '../../questions/delete.js';
import { eraseReply } from '../../replies/delete.js';

/** Locks each question that the member asked or replied to, and returns their ids. */
export async function lockMemberThreads(transaction, memberId) {
  const rows = await transaction.queryRows(sql`
    SELECT id FROM questions
    WHERE id = ANY(ARRAY(
      SELECT id FROM questions WHERE author_id = ${memberId}
      UNION SELECT question_id FROM replies WHERE author_id = ${memberId}
    ))
    ORDER BY id
    FOR NO KEY UPDATE`);
  return rows.map(row => row.id);
}

/** Erases every post of a member whose threads are locked. */
export async function eraseMemberPosts(transaction, memberId) {
  const replies = await transaction.queryRows(sql`
    SELECT r.id, r.author_id AS "authorId", r.visibility,
      json_build_object(
        'id', q.id::text, 'authorId', q.author_id::text, 'visibility', q.visibility
      ) AS question
    FROM replies r
    JOIN questions q ON q.id = r.question_id
    WHERE r.author_id = ${memberId} AND r.visibility <> 'deleted'`);
  for (const reply of replies) {
    await eraseReply(transaction, reply);
  }
  const questions = await transaction.queryRows(sql`
    SELECT id, author_id AS "authorId", visibility FROM questions
    WHERE author_id = ${memberId} AND visibility <> 'deleted'`);
  for (const question of questions) {
    await eraseQuestion(transaction, question);
  }
}

// Only its uploader can attach a photo, so no other member's post is affected.
export async function removeMemberPhotos(transaction, memberId) {
  await transaction.query(sql`
    UPDATE questions SET photo_urls = '{}' WHERE author_id = ${memberId} AND photo_urls <> '{}'`);
  await transaction.query(sql`
    UPDATE replies SET photo_urls = '{}' WHERE author_id = ${memberId} AND photo_urls <> '{}'`);
  await transaction.query(
    sql`DELETE FROM photos WHERE uploader_id = ${memberId}`,
  );
}
