const START_TAG =
  /<(?:think|thinking|thought|reasoning)>|\[THINK\]|<\|channel\|>analysis/;
const END_TAG =
  /<\/(?:think|thinking|thought|reasoning)>|\[\/THINK\]|<\|channel\|>final<\|message\|>/i;
const REASONING_BLOCK = new RegExp(
  `(?:${START_TAG.source}).*?(?:${END_TAG.source}|$)`,
  'gis',
);

/**
 * Removes the reasoning that some servers leave in a completion's content. An
 * unclosed block runs to the end. An end tag alone closes a block that the chat
 * template opened, so everything before it is reasoning.
 */
export function stripReasoning(completion) {
  return completion.replace(REASONING_BLOCK, '').split(END_TAG).at(-1);
}
