import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createRecorder } from './recorder.js';

/** A complete card, as the prompt requests it. The explanation has 130 words. */
export const VALID_CARD = {
  lead: 'water in a garden hose',
  explanation: 'Pressure pushes the water, and the flow is what moves. '
    .repeat(13)
    .trim(),
  pairs: [
    { idea: 'voltage', familiar: 'water pressure' },
    { idea: 'current', familiar: 'the flow' },
  ],
  limit: 'A cut hose leaks, but a cut wire does not.',
  invitation: 'How would you explain it?',
};

/**
 * Starts a scripted OpenAI-compatible server. Each call stays open until it is
 * answered, either by `handleCall` or by a test that used `waitForCall`.
 */
export async function startModelServer(handleCall) {
  const callRecorder = createRecorder();
  const server = createServer(async (request, response) => {
    // A client that is killed can leave the body incomplete.
    const body = await json(request).catch(() => null);
    if (body) {
      const call = createCall(request, body, response);
      callRecorder.addItem(call);
      handleCall?.(call);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    listCalls: question =>
      callRecorder.items.filter(createCallFilter(question)),
    waitForCall: question =>
      callRecorder.waitForItem(createCallFilter(question)),
    stop,
  };
}

/** Matches the calls that hold `question`'s title, or all calls if it is omitted. */
function createCallFilter(question) {
  return call => !question || call.userText.includes(question.title);
}

function createCall(request, body, response) {
  const { content: userContent } = body.messages.at(-1);
  const closePromise = once(response, 'close');

  function sendJson(status, value, headers) {
    response.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(JSON.stringify(value));
  }

  /** `messageFields` are added to the message, such as `refusal` or `reasoning`. */
  function sendCompletion(
    content,
    { finishReason = 'stop', ...messageFields } = {},
  ) {
    const message = { role: 'assistant', content, ...messageFields };
    sendJson(200, {
      object: 'chat.completion',
      model: body.model,
      choices: [{ index: 0, message, finish_reason: finishReason }],
    });
  }

  return {
    request,
    body,
    response,
    userText: Array.isArray(userContent) ? userContent[0].text : userContent,
    sendJson,
    sendCompletion,
    sendCard: overrides =>
      sendCompletion(JSON.stringify({ ...VALID_CARD, ...overrides })),
    sendError: (status, headers) =>
      sendJson(status, { error: { message: 'Scripted failure' } }, headers),
    waitForClose: () => closePromise,
  };
}
