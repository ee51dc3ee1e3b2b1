// Tokenizing here instead of in SQL makes search independent of the database's locale.
import { countCodePoints, foldCase } from '@lamplike/rules';

const CJK_LETTER = String.raw`[\p{L}&&[\p{scx=Hangul}\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]]`;
const CJK_PATTERN = new RegExp(CJK_LETTER, 'v');
const WORD_PATTERN = new RegExp(
  [
    `${CJK_LETTER}+`,
    // The bound keeps a token below PostgreSQL's limit of 2,046 bytes.
    String.raw`[[\p{L}\p{N}\p{M}]--${CJK_LETTER}]{1,200}`,
    // Each symbol is a word, so "c++" and "100%" match literally.
    String.raw`[\p{S}%_#&@*\/\\]`,
  ].join('|'),
  'gv',
);
const ACCENT_OR_INVISIBLE =
  /[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu;
// Letters that Unicode does not decompose.
const BASE_LETTERS = { đ: 'd', ł: 'l', ø: 'o', ς: 'σ' };
const TERM_SEPARATOR = /[\s,;?!、。]/;

function foldText(text) {
  return (
    foldCase(text.normalize('NFKD'))
      .replace(ACCENT_OR_INVISIBLE, '')
      .replace(/[đłøς]/g, letter => BASE_LETTERS[letter])
      // Recomposes Hangul syllables.
      .normalize('NFC')
  );
}

export function isCjk(word) {
  return CJK_PATTERN.test(word);
}

export function isBigram(token) {
  return isCjk(token) && countCodePoints(token) === 2;
}

/** Returns words without case and accents. A run of CJK letters is one word. */
export function splitWords(text) {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Returns the overlapping character pairs of `word`, or its only character. */
export function splitBigrams(word) {
  const characters = Array.from(word);
  if (characters.length === 1) {
    return characters;
  }
  return characters
    .slice(1)
    .map((character, index) => characters[index] + character);
}

// The last character is added, so that each character of a CJK word starts a token.
function tokenizeWord(word) {
  if (!isCjk(word)) {
    return [word];
  }
  const characters = Array.from(word);
  return characters.map(
    (character, index) => character + (characters[index + 1] ?? ''),
  );
}

export function tokenizeText(text) {
  return splitWords(text).flatMap(tokenizeWord);
}

/** A term occurs in a text if its joined tokens are a substring of the text's. */
export function joinTokens(tokens) {
  return tokens.map(token => ` ${token}`).join('');
}

/** Splits a search query into terms, each an array of tokens. */
export function parseTerms(queryText) {
  return foldText(queryText)
    .split(TERM_SEPARATOR)
    .map(splitWords)
    .filter(words => words.length > 0)
    .map(tokenizeTerm);
}

// The last word may continue in the text, so its last character is no token of its own.
function tokenizeTerm(words) {
  const lastWord = words.at(-1);
  return [
    ...words.slice(0, -1).flatMap(tokenizeWord),
    ...(isCjk(lastWord) ? splitBigrams(lastWord) : [lastWord]),
  ];
}
