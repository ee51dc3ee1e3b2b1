import sql from 'sql-template-tag';
import { eraseQuestions } from '../../questions/delete.js';
import { eraseReplies } from '../../replies/delete.js';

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
  await eraseReplies(transaction, sql`r.author_id = ${memberId}`);
  const questions = await transaction.queryRows(sql`
    SELECT id, author_id AS "authorId", visibility FROM questions
    WHERE author_id = ${memberId} AND visibility <> 'deleted'`);
  await eraseQuestions(transaction, questions);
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
