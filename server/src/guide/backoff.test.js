import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@lamplike/rules';
import fc from 'fast-check';
import { computeBackoffMs } from './backoff.js';

const NOW = new Date('2027-03-01T12:00:00Z');
const FIRST_ATTEMPT = { attemptNumber: 1, spentBackoffMs: 0 };

describe('computeBackoffMs', () => {
  const cases = [
    [undefined, 15_000],
    ['1', 15_000],
    ['-5', 15_000],
    ['soon', 15_000],
    ['200', 200_000],
    ['86400', 245_000],
    ['Mon, 01 Mar 2027 12:02:00 GMT', 120_000],
    ['Mon, 01 Mar 2027 11:00:00 GMT', 15_000],
  ];
  for (const [header, expectedMs] of cases) {
    it(`waits ${expectedMs} ms if Retry-After is ${header}`, () => {
      assert.equal(computeBackoffMs(FIRST_ATTEMPT, header, NOW), expectedMs);
    });
  }

  it('keeps both delays positive and their sum under 5 minutes', () => {
    const header = fc.oneof(
      fc.nat(400).map(String),
      fc.bigInt().map(String),
      fc.string(),
    );
    const property = fc.property(
      header,
      header,
      (firstHeader, secondHeader) => {
        const firstMs = computeBackoffMs(FIRST_ATTEMPT, firstHeader, NOW);
        const secondMs = computeBackoffMs(
          { attemptNumber: 2, spentBackoffMs: firstMs },
          secondHeader,
          NOW,
        );
        return (
          firstMs > 0 && secondMs > 0 && firstMs + secondMs < 5 * MINUTE_MS
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
