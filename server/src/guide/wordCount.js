import { ModelError } from './ModelError.js';

/** The explanation's length as prompt.txt requests it. */
export const REQUESTED_WORD_COUNT = { min: 120, max: 250 };

const MIN_WORD_COUNT = REQUESTED_WORD_COUNT.min / 2;
const MAX_WORD_COUNT = REQUESTED_WORD_COUNT.max * 1.5;
// Checked first, because Intl.Segmenter takes quadratic time on Node 20.
const MAX_CHARACTER_COUNT = MAX_WORD_COUNT * 16;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Counts words in any script, including those written without spaces. */
export function countWords(text) {
  const segments = Array.from(wordSegmenter.segment(text));
  return segments.filter(segment => segment.isWordLike).length;
}

export function assertUsableLength(explanation) {
  if (explanation.length > MAX_CHARACTER_COUNT) {
    throw new ModelError(
      'too_long',
      `The explanation has ${explanation.length} characters; the maximum is ${MAX_CHARACTER_COUNT}.`,
    );
  }
  const wordCount = countWords(explanation);
  if (wordCount === 0) {
    throw new ModelError('empty', 'The completion has no explanation.');
  }
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) {
    throw new ModelError(
      wordCount < MIN_WORD_COUNT ? 'too_short' : 'too_long',
      `The explanation has ${wordCount} words; ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT} are accepted.`,
    );
  }
}
