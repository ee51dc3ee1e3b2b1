import sql from 'sql-template-tag';
import { createFieldError } from '../errors.js';
import { parsePhotoId } from './photoUrl.js';

function buildAttachmentCondition({ questionId, replyId = null }) {
  return sql`(question_id = ${questionId} AND reply_id IS NOT DISTINCT FROM ${replyId})`;
}

/**
 * Attaches photos to `post`, which is `{ questionId, replyId? }`. Each must be
 * the uploader's own, and unattached or already on that post.
 */
export async function attachPhotos(transaction, uploaderId, post, photoUrls) {
  if (photoUrls.length === 0) {
    return;
  }
  const { rowCount } = await transaction.query(sql`
    UPDATE photos SET question_id = ${post.questionId}, reply_id = ${post.replyId}
    WHERE id = ANY(${photoUrls.map(parsePhotoId)}) AND uploader_id = ${uploaderId}
      AND (question_id IS NULL OR ${buildAttachmentCondition(post)})`);
  if (rowCount !== photoUrls.length) {
    throw createFieldError({ photoUrls: 'unavailable' });
  }
}

/** Makes `photoUrls` the only photos of `post` and deletes its others. */
export async function replacePhotos(transaction, uploaderId, post, photoUrls) {
  await attachPhotos(transaction, uploaderId, post, photoUrls);
  await transaction.query(sql`
    DELETE FROM photos
    WHERE ${buildAttachmentCondition(post)} AND id <> ALL(${photoUrls.map(parsePhotoId)})`);
}
