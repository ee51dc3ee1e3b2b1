import { MINUTE_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { attachPhotos } from '../photos/attach.js';
import { createPostOnce } from '../posts/idempotency.js';
import { indexQuestion } from '../search/indexing.js';
import { adjustQuestionCount } from './counters.js';
import { getQuestion } from './read.js';

export function askQuestion(services, viewer, content, idempotencyKey) {
  return services.database.runTransaction(async transaction => {
    const questionId = await createPostOnce(
      transaction,
      { memberId: viewer.id, idempotencyKey, content },
      () => insertQuestion(transaction, services, viewer.id, content),
    );
    return getQuestion(transaction, viewer, questionId);
  });
}

async function insertQuestion(
  transaction,
  { clock, settings },
  authorId,
  content,
) {
  const now = clock.now();
  const aiDueAt = new Date(
    now.getTime() + settings.AI_DELAY_MINUTES * MINUTE_MS,
  );
  const { id: questionId } = await transaction.queryRow(sql`
    INSERT INTO questions (
      author_id, title, body, subject, familiar_with, photo_urls,
      ai_due_at, ai_next_at, created_at
    ) VALUES (
      ${authorId}, ${content.title}, ${content.body}, ${content.subject},
      ${content.familiarWith}, ${content.photoUrls}, ${aiDueAt}, ${aiDueAt}, ${now}
    )
    RETURNING id`);
  await attachPhotos(
    transaction,
    authorId,
    { questionId },
    content.photoUrls,
    now,
  );
  await indexQuestion(transaction, questionId, content);
  await adjustQuestionCount(transaction, authorId, 1);
  return questionId;
}
