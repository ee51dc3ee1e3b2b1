// The page gutter and the padding of the card and of the map, on both sides.
const HORIZONTAL_INSET = 90;
const COLUMN_FRACTION = 0.42;
// An average for bold 14 px Noto Sans.
const LETTER_WIDTH = 8.6;
const MIN_LETTER_COUNT = 8;
// A line can break after a space, a hyphen, or any Chinese or Korean character.
const BREAK_OPPORTUNITY = /[\s\u2E80-\uD7FF-]/;

/** Estimates whether `pairs` fit two columns without a line break inside a word. */
export function canFitColumns(pairs, { width, fontScale }) {
  const wordLengths = pairs
    .flatMap(({ idea, familiar }) =>
      `${idea} ${familiar}`.split(BREAK_OPPORTUNITY),
    )
    .map(word => word.length);
  const letterCount = Math.max(MIN_LETTER_COUNT, ...wordLengths);
  const columnWidth = (width - HORIZONTAL_INSET) * COLUMN_FRACTION;
  return letterCount * LETTER_WIDTH * fontScale <= columnWidth;
}
