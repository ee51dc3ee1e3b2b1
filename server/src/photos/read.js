import sql from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';
import {
  buildQuestionAccessCondition,
  buildReplyAccessCondition,
} from '../posts/visibility.js';
import { buildAttachableCondition } from './expiry.js';

const COLUMN_BY_SIZE = { full: sql`p.image`, thumb: sql`p.thumbnail` };

/** Returns a photo's JPEG bytes, or throws a 404 if `viewer` may not see it. */
export async function getPhoto({ database, clock }, viewer, photoId, size) {
  const row = await database.queryRow(sql`
    SELECT ${COLUMN_BY_SIZE[size]} AS jpeg
    FROM photos p
    LEFT JOIN questions q ON q.id = p.question_id
    LEFT JOIN replies r ON r.id = p.reply_id
    WHERE p.id = ${photoId} AND (
      (p.uploader_id = ${viewer.id} AND ${buildAttachableCondition(clock.now())})
      OR (
        ${buildQuestionAccessCondition(viewer)}
        AND (p.reply_id IS NULL OR ${buildReplyAccessCondition(viewer)})
      )
    )`);
  if (!row) {
    throw createNotFoundError('photo', photoId);
  }
  return row.jpeg;
}
