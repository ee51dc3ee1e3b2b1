import sql from 'sql-template-tag';
import { replacePhotos } from '../photos/attach.js';
import { lockOwnReply } from '../posts/locks.js';
import { assertNotHidden } from '../posts/permissions.js';
import { indexReply } from '../search/indexing.js';
import { getReply } from './read.js';

export function editReply({ database, clock }, viewer, replyId, content) {
  return database.runTransaction(async transaction => {
    const reply = await lockOwnReply(transaction, viewer, replyId);
    assertNotHidden(reply);
    assertNotHidden(reply.question);
    await writeReplyContent(transaction, reply, content, clock.now());
    return getReply(transaction, viewer, replyId);
  });
}

/** Replaces the text and photos of a locked reply. Its parent reply never changes. */
async function writeReplyContent(transaction, reply, content, editedAt) {
  const questionId = reply.question.id;
  await transaction.query(sql`
    UPDATE replies SET
      analogy_lead = ${content.analogyLead}, body = ${content.body},
      pairs = ${JSON.stringify(content.pairs)}, analogy_limit = ${content.analogyLimit},
      photo_urls = ${content.photoUrls}, edited_at = ${editedAt}
    WHERE id = ${reply.id}`);
  await replacePhotos(
    transaction,
    reply.authorId,
    { questionId, replyId: reply.id },
    content.photoUrls,
    editedAt,
  );
  await indexReply(transaction, { questionId, replyId: reply.id }, content);
  transaction.publishAfterCommit({ type: 'thread.changed', questionId });
}
