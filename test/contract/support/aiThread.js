import { createMember, createQuestion } from '../../support/factories.js';

/** Creates a question with an AI reply. `aiReply` is from its `reply.created` event. */
export async function createAiThread(server) {
  const asker = await createMember(server);
  const question = await createQuestion(asker);
  const connection = await server.connectMember(asker, question);
  server.triggerAiReply(question);
  const { reply } = await connection.waitForMessage('reply.created');
  return { asker, question, aiReply: reply };
}
