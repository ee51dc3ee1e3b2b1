import {
  COUNT_LIMITS,
  countCodePoints,
  normalizeBody,
  pairSchema,
  replySchema,
  TEXT_LIMITS,
} from '@lamplike/rules';
import { findCardJson } from './cardJson.js';
import { convertLatexCommands } from './latex.js';
import { stripMarkup } from './markup.js';
import { ModelError } from './ModelError.js';
import { stripReasoning } from './reasoning.js';
import { assertUsableLength } from './wordCount.js';

// Fits the longest usable card even if all of it is written as \uXXXX escapes.
const MAX_ANSWER_LENGTH = 20_000;
const MAX_INVITATION_LENGTH = 300;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/**
 * Converts a completion's text to a reply's content, or throws a ModelError.
 * Only the explanation is required: an unusable optional part is left out.
 */
export function parseCard(completion) {
  const answer = stripReasoning(completion).trim();
  if (answer.length > MAX_ANSWER_LENGTH) {
    throw new ModelError(
      'too_long',
      `The completion has ${answer.length} characters; the maximum is ${MAX_ANSWER_LENGTH}.`,
    );
  }
  const text = convertLatexCommands(normalizeBody(answer));
  const fields = findCardJson(text) ?? { explanation: text };
  const body = parseExplanation(fields.explanation);
  return {
    analogyLead: parseLead(fields.lead),
    body,
    pairs: parsePairs(fields.pairs),
    analogyLimit: parseSentences(fields.limit, TEXT_LIMITS.analogyLimit.max),
    invitation: parseSentences(fields.invitation, MAX_INVITATION_LENGTH),
  };
}

function convertToPlainText(value) {
  return typeof value === 'string'
    ? normalizeBody(stripMarkup(normalizeBody(value))).trim()
    : '';
}

/** `value` is a string, or an array with one string per paragraph. */
function parseExplanation(value) {
  const paragraphs = Array.isArray(value) ? value : [value];
  const body = paragraphs.map(convertToPlainText).filter(Boolean).join('\n\n');
  if (findCardJson(body)) {
    throw new ModelError(
      'malformed_json',
      'The "explanation" holds another JSON card.',
    );
  }
  assertUsableLength(body);
  return body;
}

function parseLead(value) {
  const lead = convertToPlainText(value);
  return replySchema.shape.analogyLead.safeParse(lead).data ?? null;
}

function parsePairs(value) {
  if (!Array.isArray(value)) {
    return [];
  }
  return value
    .map(pair =>
      pairSchema.safeParse({
        idea: convertToPlainText(pair?.idea),
        familiar: convertToPlainText(pair?.familiar),
      }),
    )
    .filter(result => result.success)
    .map(result => result.data)
    .slice(0, COUNT_LIMITS.pairs);
}

/** Keeps the leading whole sentences that fit `maxLength`; null if none does. */
function parseSentences(value, maxLength) {
  let text = '';
  for (const { segment } of sentenceSegmenter.segment(
    convertToPlainText(value),
  )) {
    if (countCodePoints(text + segment.trimEnd()) > maxLength) {
      break;
    }
    text += segment;
  }
  return text.trimEnd() || null;
}
