import sql from 'sql-template-tag';
import { createFieldError } from '../errors.js';
import { buildAttachableCondition } from './expiry.js';
import { parsePhotoId } from './photoUrl.js';

function buildAttachmentCondition({ questionId, replyId = null }) {
  return sql`(question_id = ${questionId} AND reply_id IS NOT DISTINCT FROM ${replyId})`;
}

/**
 * Attaches photos to `post`, which is `{ questionId, replyId? }`. Each must be
 * the uploader's own, and attachable or already on that post.
 */
export async function attachPhotos(
  transaction,
  uploaderId,
  post,
  photoUrls,
  now,
) {
  if (photoUrls.length === 0) {
    return;
  }
  const { rowCount } = await transaction.query(sql`
    UPDATE photos p SET question_id = ${post.questionId}, reply_id = ${post.replyId}
    WHERE id = ANY(${photoUrls.map(parsePhotoId)}) AND uploader_id = ${uploaderId}
      AND (${buildAttachableCondition(now)} OR ${buildAttachmentCondition(post)})`);
  if (rowCount !== photoUrls.length) {
    throw createFieldError({ photoUrls: 'unavailable' });
  }
}

/** Makes `photoUrls` the only photos of `post` and deletes its others. */
export async function replacePhotos(
  transaction,
  uploaderId,
  post,
  photoUrls,
  now,
) {
  await attachPhotos(transaction, uploaderId, post, photoUrls, now);
  await transaction.query(sql`
    DELETE FROM photos
    WHERE ${buildAttachmentCondition(post)} AND id <> ALL(${photoUrls.map(parsePhotoId)})`);
}
