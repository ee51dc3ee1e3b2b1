import { removeDuplicates } from '@lamplike/rules';
import { stemmer as stemEnglishWord } from 'stemmer';
import {
  CHINESE_EXCEPTIONS,
  CHINESE_STOP_WORDS,
  ENGLISH_STOP_WORDS,
  KOREAN_STOP_WORDS,
} from './stopWords.js';
import { isCjk, splitBigrams, splitWords } from './tokens.js';

const ENGLISH_STOP_STEMS = new Set(ENGLISH_STOP_WORDS.map(stemEnglishWord));
// The verb of "How does … work?". Elsewhere, "work" is a topic in physics.
const WORK_AS_VERB = /(?<=\b(how|why)\b.*)\bworks?\W*$/i;

const KOREAN_STOP_STEMS = new Set(KOREAN_STOP_WORDS);
// Each pattern captures the shortest stem, and so removes the longest suffix.
const KOREAN_NOUN_PATTERNS = [
  // A noun used as a predicate: 미분인가요, 설명해주세요.
  /^(.+?)(?:인가요|일까요|이에요|예요|입니까|이죠|인지|한가요|하나요|되나요|할까요|해주세요|해요|합니다|하는|되는|하면|해야)$/,
  // A particle that rarely ends a noun: 빛은, 미분에서.
  /^(.+?)(?:에서는|에서|에게|에는|으로|이란|이랑|부터|까지|보다|처럼|[은는을를에])$/,
  // A particle that also ends two-syllable nouns such as 속도 and 정의.
  /^(.{2,}?)[이가의와과도로만란랑해]$/,
];
const KOREAN_VERB = /(?:나요|까요|가요|[어아네세해]요|니다|죠)$/;
// Either a noun (넓이) or a one-syllable noun and its particle (빛이).
const KOREAN_AMBIGUOUS_NOUN = /^.[이가의와과]$/;

// Longest first, because an alternation takes its first match.
const CHINESE_STOP_ALTERNATION = CHINESE_STOP_WORDS.toSorted(
  (left, right) => right.length - left.length,
).join('|');
// split() returns a captured exception as a fragment of its own.
const CHINESE_STOP_PATTERN = new RegExp(
  `(${CHINESE_EXCEPTIONS.join('|')})|${CHINESE_STOP_ALTERNATION}`,
);
// Stop words when alone, but also parts of topics such as 有理数 and 中子.
const CHINESE_STOP_CHARACTER = /^[有不中能对用做为个上下里到得地让叫说好]$/;

/** Returns the distinct stems that indicate what a title is about. */
export function extractKeywords(title) {
  const words = splitWords(title.replace(WORK_AS_VERB, ''));
  return removeDuplicates(words.flatMap(extractWordKeywords));
}

function extractWordKeywords(word) {
  if (/\p{sc=Hangul}/u.test(word)) {
    return extractKoreanKeywords(word);
  }
  return isCjk(word)
    ? extractChineseKeywords(word)
    : extractEnglishKeywords(word);
}

function extractEnglishKeywords(word) {
  const stem = stemEnglishWord(word);
  const isSingleCharacter = /^.$/u.test(word);
  return isSingleCharacter || ENGLISH_STOP_STEMS.has(stem) ? [] : [stem];
}

// Bigrams also match a noun inside a compound: 미분 in 편미분.
function extractKoreanKeywords(word) {
  const stem = stemKoreanWord(word);
  const stems = KOREAN_AMBIGUOUS_NOUN.test(word) ? [word, word[0]] : [stem];
  const isStopWord = [word, ...stems].some(form => KOREAN_STOP_STEMS.has(form));
  return isStopWord || KOREAN_VERB.test(stem)
    ? []
    : stems.flatMap(splitBigrams);
}

function stemKoreanWord(word) {
  const pattern = KOREAN_NOUN_PATTERNS.find(candidate => candidate.test(word));
  return pattern ? word.replace(pattern, '$1') : word;
}

function extractChineseKeywords(word) {
  return word
    .split(CHINESE_STOP_PATTERN)
    .filter(fragment => fragment && !CHINESE_STOP_CHARACTER.test(fragment))
    .flatMap(splitBigrams);
}
