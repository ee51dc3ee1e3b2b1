import { jsonrepair } from 'jsonrepair';
import { ModelError } from './ModelError.js';

const OBJECT_START = /\{\s*(?:["'“][^"'”\n]{1,60}["'”]|\w+)\s*:/;
const STRING_OR_BRACE = /"(?:[^"\\]|\\.)*"?|[{}]/gs;
const QUOTED_CARD_KEY = /["'“](?:lead|explanation|invitation)\\?["'”]\s*[:：]/i;
const JSON_START = /^\s*(?:```\w*\s*)?(?:\{\s*"|\[\s*["{])/;

/**
 * Returns the card object in `text`, with lower-case keys, or null if `text` is
 * prose. Throws if it is JSON that holds no card, which must not be posted.
 */
export function findCardJson(text) {
  const { sources, unclosedSource } = findObjectSources(text);
  // The last one, because a model may first repeat the prompt's template.
  const cardJson = sources.map(parseJson).flatMap(collectCardObjects).at(-1);
  if (cardJson) {
    return cardJson;
  }
  // Prose about programming may quote a small object.
  const jsonLength = sources.join('').length + unclosedSource.length;
  const isMostlyJson = jsonLength > text.length / 2;
  if (isMostlyJson || JSON_START.test(text) || QUOTED_CARD_KEY.test(text)) {
    throw new ModelError(
      'malformed_json',
      'The completion is JSON without a complete object that has an "explanation".',
    );
  }
  return null;
}

/** Finds top-level objects. An unclosed one is kept apart: jsonrepair would complete it. */
function findObjectSources(text) {
  const sources = [];
  let remainingText = text;
  while (OBJECT_START.test(remainingText)) {
    remainingText = remainingText.slice(remainingText.search(OBJECT_START));
    const endIndex = findClosingBraceIndex(remainingText);
    if (endIndex === -1) {
      return { sources, unclosedSource: remainingText };
    }
    sources.push(remainingText.slice(0, endIndex + 1));
    remainingText = remainingText.slice(endIndex + 1);
  }
  return { sources, unclosedSource: '' };
}

function findClosingBraceIndex(text) {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACE)) {
    if (token === '{') {
      depth += 1;
    } else if (token === '}') {
      depth -= 1;
    }
    if (depth === 0) {
      return index;
    }
  }
  return -1;
}

// Models often leave raw line breaks, unescaped quotes and trailing commas.
function parseJson(source) {
  try {
    return JSON.parse(jsonrepair(source));
  } catch {
    return null;
  }
}

/** Searches nested values too, because models wrap the card: `{ "card": … }`. */
function collectCardObjects(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  const object = Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key.toLowerCase(), item]),
  );
  return 'explanation' in object
    ? [object]
    : Object.values(object).flatMap(collectCardObjects);
}
