import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { joinTokens, parseTerms, tokenizeText } from './tokens.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

function createStringArbitrary(alphabet, maxLength) {
  return fc.string({
    unit: fc.constantFrom(...alphabet),
    minLength: 1,
    maxLength,
  });
}

function containsTerm(text, termText) {
  const [term] = parseTerms(termText);
  return joinTokens(tokenizeText(text)).includes(joinTokens(term));
}

test('a Korean or Chinese term matches exactly where it is a substring', () => {
  fc.assert(
    fc.property(
      createStringArbitrary('미분光𠮷 a.', 12),
      createStringArbitrary('미분光𠮷', 3),
      (text, term) => containsTerm(text, term) === text.includes(term),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a Latin term matches exactly where it starts a word', () => {
  fc.assert(
    fc.property(
      createStringArbitrary('ab -光', 12),
      createStringArbitrary('ab', 3),
      (text, term) =>
        containsTerm(text, term) === new RegExp(`\\b${term}`).test(text),
    ),
    PROPERTY_OPTIONS,
  );
});

for (const [text, expectedToken] of [
  ['Straße', 'strasse'],
  ['Ørsted', 'orsted'],
  ['İstanbul', 'istanbul'],
  ['ΛΌΓΟΣ', 'λογοσ'],
  ['ＣＯ₂', 'co2'],
  ['deﬁ\u00ADnition', 'definition'],
]) {
  test(`folds "${text}" to "${expectedToken}"`, () => {
    assert.deepEqual(tokenizeText(text), [expectedToken]);
  });
}
