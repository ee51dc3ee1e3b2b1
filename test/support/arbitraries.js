import fc from 'fast-check';

const SPECIAL_UNITS = [
  ...' \t\n\r\0\u00A0\u2028\u3000\u200B\u200D\u2060\uFEFF\uFE0F\u0301\u0316',
  ...'\'"\\%_&|!:*()<>{}$😀한ᄒ光ßİＭ',
  '\u1161',
  '\uD83D',
  '\uDE00',
];

/** Text that is rich in whitespace, invisible characters and broken surrogates. */
export const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_UNITS),
    fc.constantFrom(...'abcde'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 40,
  size: 'max',
});
