import { MINUTE_MS } from '@lamplike/rules';
import pRetry from 'p-retry';
import {
  createLamp,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';

export const SAMPLE_AI_DELAY_MINUTES = 10;
const FIRST_LAMP_DELAY_MINUTES = 3;
const AI_POLLING = { retries: 300, factor: 1, minTimeout: 100 };

/**
 * Returns every action of `threads` as `{ time, run }`, in chronological order.
 * `clients` maps a member's key to their signed-in HTTP client.
 */
export function buildTimeline(threads, clients) {
  return threads
    .flatMap(thread => buildThreadActions(thread, clients))
    .sort((left, right) => left.time - right.time);
}

function buildThreadActions({ question, hasAiReply, replies }, clients) {
  let postedQuestion;
  const postedReplies = [];
  const actions = [];

  actions.push({
    time: question.time,
    async run() {
      postedQuestion = await createQuestion(clients[question.author], question);
    },
  });
  if (hasAiReply) {
    actions.push({
      time: addMinutes(question.time, SAMPLE_AI_DELAY_MINUTES),
      run: () => waitForAiReply(clients[question.author], postedQuestion),
    });
  }
  for (const [index, reply] of replies.entries()) {
    actions.push({
      time: reply.time,
      async run() {
        const replyToId = postedReplies[reply.replyToIndex]?.id;
        postedReplies[index] = await createReply(
          clients[reply.author],
          postedQuestion,
          { ...reply, replyToId },
        );
      },
    });
    const { litBy = [] } = reply;
    for (const [giverIndex, giver] of litBy.entries()) {
      actions.push({
        // Later lamps are lit now, so that Weekly is filled even early on a Monday.
        time:
          giverIndex === 0
            ? addMinutes(reply.time, FIRST_LAMP_DELAY_MINUTES)
            : new Date(),
        run: () => createLamp(clients[giver], postedReplies[index]),
      });
    }
  }
  return actions;
}

function addMinutes(time, minuteCount) {
  return new Date(time.getTime() + minuteCount * MINUTE_MS);
}

function waitForAiReply(client, { id }) {
  return pRetry(async () => {
    const { question } = await fetchBody(client, `/questions/${id}`);
    if (question.aiStatus !== 'posted') {
      throw new Error(
        `Sample question ${id} has aiStatus "${question.aiStatus}", expected "posted".`,
      );
    }
  }, AI_POLLING);
}
