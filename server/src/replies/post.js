import sql from 'sql-template-tag';
import { ApiError, createFieldError } from '../errors.js';
import { notifyAboutReply } from '../notifications/create.js';
import { attachPhotos } from '../photos/attach.js';
import { createPostOnce } from '../posts/idempotency.js';
import { lockQuestion } from '../posts/locks.js';
import { awardAnswerRewards } from '../rewards/answerRewards.js';
import { awardGrowthTitles } from '../rewards/growthTitles.js';
import { indexReply } from '../search/indexing.js';
import { adjustReplyCounts } from './counters.js';
import { getReply } from './read.js';

export async function postReply(
  { database, clock },
  viewer,
  questionId,
  content,
  idempotencyKey,
) {
  const request = {
    memberId: viewer.id,
    idempotencyKey,
    content: { questionId, ...content },
  };
  const replyId = await database.runTransaction(transaction =>
    createPostOnce(transaction, request, async () => {
      const question = await lockQuestion(transaction, viewer, questionId);
      assertAcceptsReplies(question);
      if (content.replyToId) {
        await assertParentIsVisible(transaction, questionId, content.replyToId);
      }
      return insertReply(transaction, {
        question,
        authorId: viewer.id,
        content,
        now: clock.now(),
      });
    }),
  );
  // Read after the commit, so that the question's lock is released sooner.
  return getReply(database, viewer, replyId);
}

/** Adds a reply to a locked question and returns its id. The AI's `authorId` is null. */
export async function insertReply(
  transaction,
  { question, authorId, content, now },
) {
  const questionId = question.id;
  const { id: replyId } = await transaction.queryRow(sql`
    INSERT INTO replies (
      question_id, author_id, reply_to_id, analogy_lead, body, pairs,
      analogy_limit, invitation, photo_urls, created_at
    ) VALUES (
      ${questionId}, ${authorId}, ${content.replyToId}, ${content.analogyLead},
      ${content.body}, ${JSON.stringify(content.pairs)}, ${content.analogyLimit},
      ${content.invitation}, ${content.photoUrls}, ${now}
    )
    RETURNING id`);
  transaction.publishAfterCommit({
    type: 'reply.created',
    questionId,
    replyId,
  });
  await attachPhotos(
    transaction,
    authorId,
    { questionId, replyId },
    content.photoUrls,
    now,
  );
  await indexReply(transaction, { questionId, replyId }, content);

  const reply = {
    id: replyId,
    authorId,
    replyToId: content.replyToId,
    question,
  };
  await notifyAboutReply(transaction, reply, now);
  const authorProgress = await adjustReplyCounts(
    transaction,
    sql`r.id = ${replyId}`,
    1,
  );
  if (authorProgress) {
    await awardGrowthTitles(transaction, authorProgress, now);
    await awardAnswerRewards(transaction, authorProgress, now);
  }
  return replyId;
}

function assertAcceptsReplies(question) {
  if (question.visibility !== 'visible') {
    throw new ApiError(
      'question_closed',
      `Question ${question.id} is ${question.visibility} and accepts no replies.`,
    );
  }
}

async function assertParentIsVisible(transaction, questionId, replyToId) {
  const parent = await transaction.queryRow(sql`
    SELECT id FROM replies
    WHERE id = ${replyToId} AND question_id = ${questionId} AND visibility = 'visible'`);
  if (!parent) {
    throw createFieldError({ replyToId: 'unavailable' });
  }
}
