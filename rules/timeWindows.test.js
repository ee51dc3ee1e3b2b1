import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { canEditQuestion } from './timeWindows.js';

describe('canEditQuestion', () => {
  const question = {
    createdAt: '2027-03-01T12:00:00Z',
    hasReceivedHumanReply: false,
  };

  it('is true until just before 30 minutes', () => {
    assert.ok(canEditQuestion(question, new Date('2027-03-01T12:29:59.999Z')));
  });

  it('is false at 30 minutes', () => {
    assert.ok(!canEditQuestion(question, new Date('2027-03-01T12:30:00Z')));
  });
});
