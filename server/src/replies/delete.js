import { lockOwnReply } from '../posts/locks.js';
import { writeReplyContent } from './edit.js';
import { setReplyVisibility } from './setVisibility.js';

const EMPTY_CONTENT = {
  analogyLead: null,
  body: '',
  pairs: [],
  analogyLimit: null,
  photoUrls: [],
};

export function deleteReply({ database }, viewer, replyId) {
  return database.runTransaction(async transaction => {
    await eraseReply(
      transaction,
      await lockOwnReply(transaction, viewer, replyId),
    );
  });
}

/** Erases a locked reply's text and photos. The row stays, so its lamps stay counted. */
export async function eraseReply(transaction, reply) {
  await writeReplyContent(transaction, reply, EMPTY_CONTENT, null);
  await setReplyVisibility(transaction, reply, 'deleted');
}
