import { fireEvent, screen } from '@testing-library/react-native';
import { ReplyCard } from '@components/reply/ReplyCard';
import { advanceTime } from '../renderApp';
import {
  buildLampEvent,
  buildQuestion,
  buildReply,
  buildThreadResponse,
  GUIDE,
} from './builders';
import {
  pressButton,
  refetchThread,
  renderLoadedThread,
  renderThread,
  THREAD_REQUEST,
} from './renderThread';

jest.mock('@components/reply/ReplyCard', () => ({
  ReplyCard: jest.fn(
    jest.requireActual('@components/reply/ReplyCard').ReplyCard,
  ),
}));

const THREAD = buildThreadResponse(
  ['10', '11', '12'].map(id => buildReply(id)),
);
const AI_REPLY = buildReply('10', { isAi: true, author: null });
const OUTDATED_NOTE = 'The question was edited after this was written.';

function getRenderedReplyIds() {
  return ReplyCard.mock.calls.map(([{ reply }]) => reply.id);
}

test('the title shows before any response', async () => {
  await renderThread({ params: { title: 'Why is the sky blue?' } });

  expect(screen.getByText('Why is the sky blue?')).toBeOnTheScreen();
});

test('the first request reads as far as the target reply', async () => {
  const app = await renderThread({ params: { replyId: '130' } });

  expect(app.getPendingRequests(THREAD_REQUEST)).toMatchObject([
    { query: { through: '130' } },
  ]);
});

test('a lamp event redraws one card', async () => {
  const app = await renderLoadedThread(THREAD);
  expect(screen.getAllByText(/^Explanation/)).toHaveLength(3);
  ReplyCard.mockClear();

  await app.emitEvent(buildLampEvent('11', { lampCount: 1, lampVersion: 1 }));

  expect(getRenderedReplyIds()).toEqual(['11']);
});

test('a refetch without changes redraws no card', async () => {
  const app = await renderLoadedThread(THREAD);
  ReplyCard.mockClear();

  await refetchThread(app, JSON.stringify(THREAD));

  expect(getRenderedReplyIds()).toEqual([]);
});

test('typing redraws no card', async () => {
  await renderLoadedThread(THREAD);
  await pressButton('Add to the conversation');
  const bodyField = await screen.findByLabelText('Your follow-up');
  ReplyCard.mockClear();

  fireEvent.changeText(bodyField, 'Think of a hose.');
  await advanceTime();

  expect(screen.getByText('16 / 2,000')).toBeOnTheScreen();
  expect(getRenderedReplyIds()).toEqual([]);
});

test("an AI reply without an invitation ends with the app's own", async () => {
  await renderLoadedThread(buildThreadResponse([AI_REPLY]));

  expect(screen.getByText(/How would you explain it\?/)).toBeOnTheScreen();
});

test.each([
  { editedAt: '2027-01-04T09:05:00.000Z', expectedNoteCount: 1 },
  { editedAt: '2027-01-04T08:55:00.000Z', expectedNoteCount: 0 },
])(
  'an AI reply of 09:00 has $expectedNoteCount notes for an edit at $editedAt',
  async ({ editedAt, expectedNoteCount }) => {
    await renderLoadedThread(
      buildThreadResponse([AI_REPLY], {
        question: buildQuestion({ editedAt }),
      }),
    );

    expect(screen.queryAllByText(OUTDATED_NOTE)).toHaveLength(
      expectedNoteCount,
    );
  },
);

test("a blocked member's reply is folded until it is opened", async () => {
  await renderLoadedThread(buildThreadResponse([buildReply('10')]), {
    viewer: { blockedMemberIds: [GUIDE.id] },
  });
  expect(screen.queryByText('Explanation 10')).toBeNull();

  await pressButton('Show');

  expect(screen.getByText('Explanation 10')).toBeOnTheScreen();
});
