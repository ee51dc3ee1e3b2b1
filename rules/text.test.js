import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { textArbitrary } from '../test/support/arbitraries.js';
import {
  countCodePoints,
  createExcerpt,
  normalizeBody,
  normalizeLine,
} from './text.js';

function assertForAllText(assertProperty) {
  fc.assert(fc.property(textArbitrary, assertProperty), {
    seed: 1,
    numRuns: 2000,
  });
}

describe('countCodePoints', () => {
  it('counts an astral character once', () => {
    assert.equal(countCodePoints('a😀한'), 3);
  });
});

describe('normalizeBody', () => {
  for (const [behavior, input, expected] of [
    ['converts CRLF and CR to LF', 'a\r\nb\rc', 'a\nb\nc'],
    ['converts Unicode line separators to LF', 'a\u2028b\u2029c', 'a\nb\nc'],
    ['composes Hangul jamo', '한글'.normalize('NFD'), '한글'],
    ['removes surrounding blank lines', '\n \n\u200Btext \n\u200B', 'text'],
    [
      "keeps the first line's indentation",
      '\n    if (x)\n\ty',
      '    if (x)\n\ty',
    ],
    ['removes a byte order mark', '\uFEFFtext', 'text'],
    ['removes NUL', 'a\0b', 'ab'],
    ['removes lone surrogates and keeps pairs', '\uDE00a\uD83D😀', 'a😀'],
    ['composes across a removed character', 'e\0\u0301', 'é'],
    ['keeps the joiner of an emoji', '👩‍🔬', '👩‍🔬'],
    [
      'empties text without a visible character',
      '\u200B\u3164\n\u2800\u200D',
      '',
    ],
  ]) {
    it(behavior, () => assert.equal(normalizeBody(input), expected));
  }

  it('is idempotent', () => {
    assertForAllText(text => {
      const body = normalizeBody(text);
      assert.equal(normalizeBody(body), body);
    });
  });

  it('gives the same result for decomposed text', () => {
    assertForAllText(text => {
      assert.equal(normalizeBody(text.normalize('NFD')), normalizeBody(text));
    });
  });

  it('returns only text that PostgreSQL can store', () => {
    assertForAllText(text => {
      const body = normalizeBody(text);
      assert.ok(body.isWellFormed() && !body.includes('\0'));
    });
  });
});

describe('normalizeLine', () => {
  it('joins lines with one space', () => {
    assert.equal(normalizeLine('  one \r\n\r\n  two  '), 'one two');
  });

  it('keeps inner spaces', () => {
    assert.equal(normalizeLine('x  <  y'), 'x  <  y');
  });

  it('is idempotent', () => {
    assertForAllText(text => {
      const line = normalizeLine(text);
      assert.equal(normalizeLine(line), line);
    });
  });

  // A backtracking pattern would need 10^12 steps for this input.
  it('handles a million inner spaces', () => {
    const text = `a${' '.repeat(1_000_000)}b`;
    assert.ok(normalizeLine(text) === text);
  });
});

describe('createExcerpt', () => {
  it('keeps 120 code points whole', () => {
    assert.equal(createExcerpt('😀'.repeat(120)), '😀'.repeat(120));
  });

  it('cuts longer text between code points', () => {
    assert.equal(createExcerpt('😀'.repeat(121)), `${'😀'.repeat(119)}…`);
  });
});
