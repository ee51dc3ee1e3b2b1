// Built-ins that Node and Chromium have and the phone runtime does not: Hermes
// 250829098 (lib/VM/JSLib), plus what React Native, Expo and src/polyfills.js
// install. Review these lists with each React Native upgrade.
const message = 'Hermes does not implement it.';

const MISSING_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
  global: MISSING_GLOBALS,
  globalThis: MISSING_GLOBALS,
  window: MISSING_GLOBALS,
};

const MISSING_METHODS = [
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toHex',
  'toSorted',
];

const ITERATOR_HELPER =
  '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

const MISSING_SYNTAX = [
  {
    // Object.keys(value) takes an argument and returns an array, so it does not match.
    selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > CallExpression.object:matches([callee.property.name=/^(entries|keys|values)$/][arguments.length=0], [callee.property.name='matchAll'])`,
    message:
      'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'Literal[regex.flags=/v/]',
    message: 'Hermes does not implement the v flag. Use the u flag.',
  },
  {
    selector: "Property[key.name='notation'][value.value='compact']",
    message: 'Hermes does not implement compact notation on iOS.',
  },
];

module.exports = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': ['error', ...MISSING_SYNTAX],
};
