const TAG_PAIRS = [
  {
    start: /<(?:think|thinking|thought|reasoning)>/,
    end: /<\/(?:think|thinking|thought|reasoning)>/,
  },
  { start: /\[THINK\]/, end: /\[\/THINK\]/ },
  { start: /<\|channel\|>analysis/, end: /<\|channel\|>final<\|message\|>/ },
  { start: /<\|channel>thought/, end: /<channel\|>/ },
];
const START_SOURCE = TAG_PAIRS.map(({ start }) => start.source).join('|');
const END_SOURCE = TAG_PAIRS.map(({ end }) => end.source).join('|');

const REASONING_BLOCK = new RegExp(
  `(?:${START_SOURCE}).*?(?:${END_SOURCE}|$)`,
  'gis',
);
const END_TAG = new RegExp(END_SOURCE, 'i');

/**
 * Removes the reasoning that some servers leave in a completion's content. An
 * unclosed block runs to the end. An end tag alone closes a block that the chat
 * template opened, so everything before it is reasoning.
 */
export function stripReasoning(completion) {
  return completion.replace(REASONING_BLOCK, '').split(END_TAG).at(-1);
}
