const EXCERPT_LENGTH = 120;

// Captures valid pairs instead of using the `u` flag, because Babel rewrites a
// Unicode surrogate class into one that also consumes the preceding character.
const SURROGATE_PAIR_OR_INVALID_UNIT =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF\0]/g;
const LINE_TERMINATOR = /\r\n?|[\u2028\u2029]/g;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const LEADING_WHITESPACE = /^[\s\u200B\u2060]+/;
// The lookbehind keeps matching linear on long runs of inner whitespace.
const TRAILING_WHITESPACE = /(?<![\s\u200B\u2060])[\s\u200B\u2060]+$/;
// U+FF9E and U+FF9F become combining marks under NFKC.
const LONG_COMBINING_SEQUENCE = /[\p{M}\uFF9E\uFF9F]{200}/u;

/** Unicode normalization takes quadratic time on a run of combining marks. */
export function hasLongCombiningSequence(text) {
  return LONG_COMBINING_SEQUENCE.test(removeInvalidCodeUnits(text));
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

// JavaScript has no case folding; this round trip also equates ß with ss.
export function foldCase(text) {
  return text.toLowerCase().toUpperCase().toLowerCase();
}

/** Normalizes a post's body. The first line keeps its indentation. */
export function normalizeBody(text) {
  const wellFormedText = removeInvalidCodeUnits(text);
  if (!VISIBLE_CHARACTER.test(wellFormedText)) {
    return '';
  }
  return wellFormedText
    .normalize('NFC')
    .replace(LINE_TERMINATOR, '\n')
    .replace(LEADING_WHITESPACE, extractIndentation)
    .replace(TRAILING_WHITESPACE, '');
}

/** Normalizes multi-line text other than a post's body, so it trims both ends. */
export function normalizeMultiline(text) {
  return normalizeBody(text).trimStart();
}

/** Normalizes single-line text. Each run of line breaks becomes one space. */
export function normalizeLine(text) {
  return normalizeBody(text)
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .join(' ');
}

/** Returns the one-line form of a body, for quotes and notifications. */
export function createExcerpt(body) {
  const codePoints = Array.from(normalizeLine(body));
  if (codePoints.length <= EXCERPT_LENGTH) {
    return codePoints.join('');
  }
  return `${codePoints.slice(0, EXCERPT_LENGTH - 1).join('')}…`;
}

function removeInvalidCodeUnits(text) {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, '$1');
}

function extractIndentation(leadingWhitespace) {
  const lastLine = leadingWhitespace.split('\n').pop();
  return lastLine.replace(/[\u200B\u2060\uFEFF]/g, '');
}
