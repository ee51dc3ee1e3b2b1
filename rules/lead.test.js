import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { stripLeadLabel } from './lead.js';

describe('stripLeadLabel', () => {
  for (const [lead, expected] of [
    ["It's like a seesaw", 'a seesaw'],
    ['It’s like… a seesaw', 'a seesaw'],
    ['its like...a seesaw', 'a seesaw'],
    ['IT IS LIKE: a seesaw', 'a seesaw'],
    ["It's like it's like a seesaw", 'a seesaw'],
    ["It's like .NET", '.NET'],
    ["It's like", ''],
    ['비유하자면, 시소', '시소'],
    ['就像跷跷板', '跷跷板'],
    ['这就好比：跷跷板', '跷跷板'],
  ]) {
    it(`turns "${lead}" into "${expected}"`, () => {
      assert.equal(stripLeadLabel(lead), expected);
    });
  }

  for (const lead of [
    'a seesaw',
    "It's likely rain",
    'Like charges repel',
    "a seesaw: it's like that",
    '마치다',
  ]) {
    it(`keeps "${lead}"`, () => assert.equal(stripLeadLabel(lead), lead));
  }

  it('does not backtrack on a long run of dots', () => {
    assert.equal(stripLeadLabel(`It's like${'.'.repeat(100_000)}x`), 'x');
  });
});
