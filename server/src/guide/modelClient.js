import axios from 'axios';
import * as z from 'zod';
import { ModelError } from './ModelError.js';

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

// Only `length` is OpenAI's; vLLM adds the others.
const CUT_OFF_FINISH_REASONS = ['length', 'abort', 'error', 'repetition'];

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({
    content: z.string().nullish(),
    refusal: z.string().nullish(),
  }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });

/** Creates a client for an OpenAI-compatible chat completions API. */
export function createModelClient(settings) {
  // Not fetch: Node's waits at most 300 s for headers, whatever the timeout.
  const httpClient = axios.create({
    baseURL: settings.AI_BASE_URL,
    headers: settings.AI_API_KEY
      ? { Authorization: `Bearer ${settings.AI_API_KEY}` }
      : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });

  async function postMessages(messages, signal) {
    const timeoutSeconds = settings.AI_TIMEOUT_SECONDS;
    // Unlike axios's `timeout`, a signal also covers a slowly sent body.
    const timeoutSignal = AbortSignal.timeout(timeoutSeconds * 1000);
    try {
      // No temperature, token limit or response_format: servers and models
      // differ in which of them they accept.
      return await httpClient.post(
        '/chat/completions',
        { model: settings.AI_MODEL, messages, stream: false },
        { signal: AbortSignal.any([timeoutSignal, signal].filter(Boolean)) },
      );
    } catch (error) {
      throw timeoutSignal.aborted
        ? new ModelError(
            'timeout',
            `No complete response within AI_TIMEOUT_SECONDS (${timeoutSeconds}).`,
          )
        : new ModelError('request_failed', error.message || error.code);
    }
  }

  /** Resolves to the completion's text, or rejects with a ModelError. */
  async function requestCompletion(messages, signal) {
    return extractText(await postMessages(messages, signal));
  }

  return { requestCompletion };
}

function extractText({ status, headers, data }) {
  if (status !== 200) {
    throw new ModelError(
      `http_${status}`,
      `The model server answered with status ${status}.`,
      {
        retryAfterHeader: headers['retry-after'],
        responseText: JSON.stringify(data),
      },
    );
  }
  const completion = completionSchema.safeParse(data);
  if (!completion.success) {
    throw new ModelError(
      'invalid_response',
      'The response body is not a chat completion. Check AI_BASE_URL.',
      { responseText: JSON.stringify(data) },
    );
  }
  const [{ message, finish_reason: finishReason }] = completion.data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ModelError('refused', 'The model refused the request.', {
      responseText: message.refusal,
    });
  }
  if (CUT_OFF_FINISH_REASONS.includes(finishReason)) {
    throw new ModelError(
      'cut_off',
      `The completion ended with finish_reason "${finishReason}".`,
      { responseText: message.content },
    );
  }
  return message.content ?? '';
}
