// Not a Markdown parser: one would read `a*b*c` and `__init__` as emphasis.
// These patterns match only delimiters that cannot be part of a formula.
const ENCLOSING_FENCE = /^```\w*\n((?:(?!```).)*)\n```$/s;
const CODE_SPAN = /(```[^`\n]*\n.*?```|\*\*`[^`\n]+`\*\*|`{1,3}[^`\n]+`{1,3})/s;
const CODE_DELIMITERS = /^```.*\n|\n *```$|^\*{0,2}`+|`+\*{0,2}$/g;

const PROSE_REPLACEMENTS = {
  unpairedFence: [/```\w*\n?|^~~~\w*$\n?/gm, ''],
  horizontalRule: [/(?<=\n)(?:-{3,}|\*{3,})$\n*/gm, ''],
  heading: [/(?<=\n)#{1,6} +/g, ''],
  blockQuote: [/(?<=\n)> +/g, ''],
  bullet: [/(?<=\n)( *)[*-] +/g, '$1• '],
  italic: [/(?<![\p{L}\p{N}*)])\*(?!\s)([^*\n]+)(?<!\s)\*(?![\w*(])/gu, '$1'],
  bold: [/(?<![\w*)])(\*{2,3})(?!\s)([^*\n]+)(?<!\s)\1(?![\w*])/g, '$2'],
  underscoreItalic: [/(?<!\S)_(?!\s)([^_\n]+)(?<!\s)_(?!\w)/g, '$1'],
  tableRule: [/\n\|[-:| ]+\|$/gm, ''],
  tableRow: [/(?<=\n)\| (.+) \|$/gm, '$1'],
  link: [/!?\[([^[\]\n]+)\]\((https?:[^\s)]+)\)/g, '$1 ($2)'],
  escapedParagraphBreak: [/(?:<br ?\/?>|\\n){2,}/g, '\n\n'],
  bracketMath: [/\\[([]\s?([^\\]+?)\s?\\[)\]]/g, '$1'],
  dollarMath: [/(?<![\w$])(\${1,2})(?!\s)([^$\n]+)(?<!\s)\1(?![\w$])/g, '$2'],
};

/** Converts a model's stray Markdown to plain text. Code keeps its content. */
export function stripMarkup(text) {
  // The added line break lets line-start patterns match on the first line.
  // split() puts the captured code spans at odd indexes.
  return `\n${text.replace(ENCLOSING_FENCE, '$1')}`
    .split(CODE_SPAN)
    .map((span, index) =>
      index % 2 === 1
        ? span.replace(CODE_DELIMITERS, '')
        : stripProseMarkup(span),
    )
    .join('')
    .slice(1);
}

function stripProseMarkup(prose) {
  return Object.values(PROSE_REPLACEMENTS).reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    prose,
  );
}
