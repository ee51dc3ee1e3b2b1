import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startModelServer } from '../../../test/support/modelServer.js';
import { createModelClient } from './modelClient.js';

const MESSAGES = [{ role: 'user', content: 'Why is the sky blue?' }];

const modelServer = await startModelServer();
after(modelServer.stop);

function requestCompletion(settingOverrides) {
  return createModelClient({
    AI_BASE_URL: modelServer.baseUrl,
    AI_MODEL: 'test-model',
    AI_TIMEOUT_SECONDS: 180,
    ...settingOverrides,
  }).requestCompletion(MESSAGES);
}

async function completeCall(settingOverrides) {
  const completion = requestCompletion(settingOverrides);
  const call = await modelServer.waitForCall();
  call.sendCompletion('Scattering.');
  await completion;
  return call;
}

/** Resolves or rejects as the client does once `respond` has answered the call. */
async function receiveResponse(respond) {
  const completion = requestCompletion();
  respond(await modelServer.waitForCall());
  return completion;
}

describe('the model request', () => {
  it('has only the parameters that every compatible server accepts', async () => {
    const { body } = await completeCall();
    assert.deepEqual(body, {
      model: 'test-model',
      messages: MESSAGES,
      stream: false,
    });
  });

  it('goes to /chat/completions even if AI_BASE_URL ends with a slash', async () => {
    const { request } = await completeCall({
      AI_BASE_URL: `${modelServer.baseUrl}/`,
    });
    assert.equal(
      `${request.method} ${request.url}`,
      'POST /v1/chat/completions',
    );
  });

  it('carries AI_API_KEY as a bearer token', async () => {
    const { request } = await completeCall({ AI_API_KEY: 'test-key' });
    assert.equal(request.headers.authorization, 'Bearer test-key');
  });

  it('has no Authorization header without AI_API_KEY', async () => {
    const { request } = await completeCall();
    assert.equal(request.headers.authorization, undefined);
  });
});

describe('the model response', () => {
  const fieldsByServer = {
    OpenAI: { refusal: null, annotations: [] },
    Ollama: { finishReason: null, reasoning: 'Hmm.' },
    'llama.cpp': { reasoning_content: 'Hmm.' },
    vLLM: {
      refusal: null,
      audio: null,
      function_call: null,
      reasoning: 'Hmm.',
    },
  };
  for (const [serverName, fields] of Object.entries(fieldsByServer)) {
    it(`gives only the content of a message shaped like ${serverName}'s`, async () => {
      const text = await receiveResponse(call =>
        call.sendCompletion('Scattering.', fields),
      );
      assert.equal(text, 'Scattering.');
    });
  }

  const failures = [
    [
      'a content filter',
      call => call.sendCompletion('A', { finishReason: 'content_filter' }),
      'refused',
    ],
    [
      'an aborted generation',
      call => call.sendCompletion('A', { finishReason: 'abort' }),
      'cut_off',
    ],
    [
      'an HTML page',
      call => call.response.end('<html></html>'),
      'invalid_response',
    ],
    [
      'an empty list of choices',
      call => call.sendJson(200, { choices: [] }),
      'invalid_response',
    ],
    [
      'a redirect',
      call => call.sendError(307, { Location: '/other' }),
      'http_307',
    ],
    ['a closed connection', call => call.response.destroy(), 'request_failed'],
    [
      'a body over 2 MB',
      call => call.sendCompletion('a'.repeat(3_000_000)),
      'request_failed',
    ],
  ];
  for (const [name, respond, code] of failures) {
    it(`is rejected as ${code} for ${name}`, async () => {
      await assert.rejects(receiveResponse(respond), { code });
    });
  }

  it('times out if the body stalls after the headers', async context => {
    const stallingServer = await startModelServer(call =>
      call.response.write('{'),
    );
    context.after(stallingServer.stop);
    await assert.rejects(
      requestCompletion({
        AI_BASE_URL: stallingServer.baseUrl,
        AI_TIMEOUT_SECONDS: 0.1,
      }),
      { code: 'timeout' },
    );
  });
});
