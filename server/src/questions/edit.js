import { canEditQuestion } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { replacePhotos } from '../photos/attach.js';
import { lockOwnQuestion } from '../posts/locks.js';
import { assertNotHidden } from '../posts/permissions.js';
import { indexQuestion } from '../search/indexing.js';
import { getQuestion } from './read.js';

export function editQuestion({ database, clock }, viewer, questionId, content) {
  return database.runTransaction(async transaction => {
    const question = await lockOwnQuestion(transaction, viewer, questionId);
    assertNotHidden(question);
    const now = clock.now();
    if (!canEditQuestion(question, now)) {
      throw new ApiError(
        'edit_window_closed',
        `Question ${questionId} is past its edit window or has a human reply.`,
      );
    }
    await writeQuestionContent(transaction, question, content, now);
    return getQuestion(transaction, viewer, questionId);
  });
}

/** Replaces the text and photos of a locked question. */
async function writeQuestionContent(transaction, question, content, editedAt) {
  const questionId = question.id;
  await transaction.query(sql`
    UPDATE questions SET
      title = ${content.title}, body = ${content.body}, subject = ${content.subject},
      familiar_with = ${content.familiarWith}, photo_urls = ${content.photoUrls},
      edited_at = ${editedAt}
    WHERE id = ${questionId}`);
  await replacePhotos(
    transaction,
    question.authorId,
    { questionId },
    content.photoUrls,
    editedAt,
  );
  await indexQuestion(transaction, questionId, content);
  transaction.publishAfterCommit({ type: 'thread.changed', questionId });
}
