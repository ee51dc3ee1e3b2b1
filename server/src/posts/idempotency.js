import sql from 'sql-template-tag';
import * as z from 'zod';
import { ApiError } from '../errors.js';
import { computeSha256 } from '../hash.js';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z.string().max(255, 'too_long').optional(),
});

/** True if the viewer has already posted with the request's Idempotency-Key. */
export async function isRepeatedPost({ database }, { viewer, headers }) {
  const { rowCount } = await database.query(sql`
    SELECT FROM idempotency_keys
    WHERE member_id = ${viewer.id} AND key = ${headers['idempotency-key']}`);
  return rowCount > 0;
}

/**
 * Calls `createPost`, unless the member has used `idempotencyKey` before.
 * Returns the id of the new post or of the earlier one.
 */
export async function createPostOnce(
  transaction,
  { memberId, idempotencyKey, content },
  createPost,
) {
  if (!idempotencyKey) {
    return createPost();
  }
  const contentHash = computeSha256(JSON.stringify(content));
  // The no-op update waits for a concurrent request with this key and returns its row.
  const record = await transaction.queryRow(sql`
    INSERT INTO idempotency_keys (member_id, key, content_hash)
    VALUES (${memberId}, ${idempotencyKey}, ${contentHash})
    ON CONFLICT (member_id, key) DO UPDATE SET post_id = idempotency_keys.post_id
    RETURNING content_hash, post_id`);
  if (!record.content_hash.equals(contentHash)) {
    throw new ApiError(
      'already_posted',
      `Idempotency-Key was used for post ${record.post_id} with different content.`,
      { id: record.post_id },
    );
  }
  if (record.post_id !== null) {
    return record.post_id;
  }
  const postId = await createPost();
  await transaction.query(sql`
    UPDATE idempotency_keys SET post_id = ${postId}
    WHERE member_id = ${memberId} AND key = ${idempotencyKey}`);
  return postId;
}
