import sql from 'sql-template-tag';
import { extractKeywords } from './keywords.js';
import { joinTokens, tokenizeText } from './tokens.js';

function buildTokens(texts) {
  return joinTokens(tokenizeText(texts.join(' ')));
}

export function buildQuestionTokens({ title, body, familiarWith }) {
  return buildTokens([title, body, ...familiarWith]);
}

export function buildReplyTokens(content) {
  return buildTokens([
    content.analogyLead,
    content.body,
    ...content.pairs.flatMap(pair => [pair.idea, pair.familiar]),
    content.analogyLimit,
    content.invitation,
  ]);
}

/** Creates or replaces a question's search entry and title keywords. */
export async function indexQuestion(transaction, questionId, content) {
  await writeEntry(transaction, { questionId }, buildQuestionTokens(content));
  await transaction.query(
    sql`DELETE FROM title_keywords WHERE question_id = ${questionId}`,
  );
  await transaction.query(sql`
    INSERT INTO title_keywords (question_id, keyword)
    SELECT ${questionId}, unnest(${extractKeywords(content.title)}::text[])`);
}

/** Creates or replaces the search entry of `post`, which is `{ questionId, replyId }`. */
export async function indexReply(transaction, post, content) {
  await writeEntry(transaction, post, buildReplyTokens(content));
}

async function writeEntry(transaction, { questionId, replyId = null }, tokens) {
  await transaction.query(sql`
    INSERT INTO search_entries (question_id, reply_id, tokens)
    VALUES (${questionId}, ${replyId}, ${tokens})
    ON CONFLICT (question_id, reply_id) DO UPDATE SET tokens = excluded.tokens`);
}
