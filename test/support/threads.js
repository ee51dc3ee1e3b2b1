import { replySchema } from '@lamplike/rules';
import { lockQuestion } from '../../server/src/posts/locks.js';
import { ANONYMOUS_VIEWER } from '../../server/src/posts/visibility.js';
import { insertReply } from '../../server/src/replies/post.js';
import { assertStatus } from './assertions.js';
import {
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
  VALID_REPLY,
} from './factories.js';

/** Creates `asker`'s question with `guide`'s reply, and an uninvolved `reader`. */
export async function createThread(server) {
  const [asker, guide, reader] = await createMembers(server, 3);
  const question = await createQuestion(asker);
  const reply = await createReply(guide, question);
  return { asker, guide, reader, question, reply };
}

/** Posts an AI reply without waiting for the guide's schedule. Returns `{ id }`. */
export function createAiReply({ database, clock }, question) {
  return database.runTransaction(async transaction => ({
    id: await insertReply(transaction, {
      question: await lockQuestion(transaction, ANONYMOUS_VIEWER, question.id),
      authorId: null,
      content: replySchema.parse(VALID_REPLY),
      now: clock.now(),
    }),
  }));
}

export async function deleteQuestion(author, question) {
  assertStatus(await author.delete(`/questions/${question.id}`), 204);
}

export async function deleteReply(author, reply) {
  assertStatus(await author.delete(`/replies/${reply.id}`), 204);
}

export function fetchThread(member, question) {
  return fetchBody(member, `/questions/${question.id}`);
}

export function getIds(items) {
  return items.map(item => item.id);
}

/** Returns the ids on the first page of the list at `path`. */
export async function fetchIds(member, path) {
  return getIds((await fetchBody(member, path)).items);
}
