import { buildQuestion } from '../../../test/app/thread/builders';
import { getAiWaitMinutes } from './questionState';

const QUESTION = buildQuestion({ aiStatus: 'scheduled' });
const DUE_AT = Date.parse(QUESTION.aiDueAt);

test.each([
  { remainingSeconds: 601, expected: 10 },
  { remainingSeconds: 470, expected: 8 },
  { remainingSeconds: 5, expected: 1 },
  { remainingSeconds: 0, expected: 0 },
  { remainingSeconds: -90, expected: 0 },
])(
  '$remainingSeconds s before aiDueAt is a wait of $expected min',
  ({ remainingSeconds, expected }) => {
    expect(getAiWaitMinutes(QUESTION, DUE_AT - remainingSeconds * 1000)).toBe(
      expected,
    );
  },
);

test('a pending question is due whatever the clock says', () => {
  expect(getAiWaitMinutes({ ...QUESTION, aiStatus: 'pending' }, 0)).toBe(0);
});

test.each([
  { aiStatus: 'skipped' },
  { aiStatus: 'failed' },
  { aiStatus: 'posted' },
  { status: 'hidden' },
  { replyCount: 1 },
])('a question with %j has no wait', overrides => {
  expect(getAiWaitMinutes({ ...QUESTION, ...overrides }, DUE_AT)).toBeNull();
});
