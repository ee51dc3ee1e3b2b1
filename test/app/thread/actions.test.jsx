import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, pressElement } from '../renderApp';
import {
  ASKER,
  buildQuestion,
  buildReply,
  buildThreadResponse,
  GUIDE,
  QUESTION_ID,
} from './builders';
import {
  pressButton,
  renderLoadedThread,
  THREAD_REQUEST,
} from './renderThread';

const REPLY_REQUEST = `POST /questions/${QUESTION_ID}/replies`;
const THREAD = buildThreadResponse([buildReply('10')]);
const POSTED_REPLY = buildReply('11', {
  author: ASKER,
  body: 'What does the pushing?',
});

async function submitReply() {
  await pressButton('Reply');
  fireEvent.changeText(
    await screen.findByLabelText('Your reply'),
    POSTED_REPLY.body,
  );
  await pressButton('Post');
}

test('a reply whose event precedes its response shows once', async () => {
  const app = await renderLoadedThread(THREAD);
  await submitReply();

  await app.emitEvent({ type: 'reply.created', reply: POSTED_REPLY });
  await app.sendResponse(REPLY_REQUEST, POSTED_REPLY, 201);

  expect(screen.getAllByText(POSTED_REPLY.body)).toHaveLength(1);
});

test('Retry after a timeout sends the same idempotency key', async () => {
  const app = await renderLoadedThread(THREAD);
  await submitReply();
  const { headers } = await app.failRequest(REPLY_REQUEST, 'ETIMEDOUT');

  await pressButton('Retry');

  const [retry] = app.getPendingRequests(REPLY_REQUEST);
  expect(retry.headers['Idempotency-Key']).toMatch(headers['Idempotency-Key']);
});

test('a reply whose parent was deleted meanwhile is posted without a quote', async () => {
  const app = await renderLoadedThread(THREAD);
  const error = {
    code: 'invalid_request',
    fields: { replyToId: 'unavailable' },
  };
  await submitReply();

  await app.sendResponse(REPLY_REQUEST, { error }, 400);

  const [{ body: content }] = app.getPendingRequests(REPLY_REQUEST);
  expect(content.body).toBe(POSTED_REPLY.body);
  expect(content).not.toHaveProperty('replyToId');
});

test('“I wonder this too” follows the question', async () => {
  const app = await renderLoadedThread(THREAD, { viewer: GUIDE });
  const getFollowButton = () =>
    screen.getByRole('switch', { name: 'I wonder this too' });

  await pressElement(getFollowButton());
  await app.sendResponse(`PUT /questions/${QUESTION_ID}/follow`, '', 204);

  expect(getFollowButton()).toBeChecked();
});

test('a tapped link opens with a lowercase scheme', async () => {
  await renderLoadedThread(
    buildThreadResponse([
      buildReply('10', { body: 'See Https://example.org/Ohm.' }),
    ]),
  );

  await pressElement(screen.getByText('Https://example.org/Ohm'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/Ohm');
});

test.each([{ status: 'hidden' }, { status: 'deleted', author: null }])(
  'a $status question shows its replies but takes no new one',
  async overrides => {
    await renderLoadedThread({ ...THREAD, question: buildQuestion(overrides) });

    expect(screen.getByText('Explanation 10')).toBeOnTheScreen();
    expect(
      screen.getByText('This question no longer takes replies.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  },
);

test('a suspended member is offered no reply button', async () => {
  await renderLoadedThread(THREAD, { viewer: { isSuspended: true } });

  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test('the asker’s composer opens without the analogy lead', async () => {
  await renderLoadedThread(THREAD);

  await pressButton('Add to the conversation');

  expect(await screen.findByLabelText('Your follow-up')).toBeOnTheScreen();
  expect(screen.queryByLabelText('It’s like…')).toBeNull();
});

test('a link to a reply that is not loaded shows progress', async () => {
  await renderLoadedThread(THREAD, { params: { replyId: '130' } });

  expect(screen.getByText('Finding the reply…')).toBeOnTheScreen();
});

test('a link to a deleted reply says that it is gone', async () => {
  const app = await renderLoadedThread(THREAD, { params: { replyId: '11' } });

  await app.sendResponse(THREAD_REQUEST, THREAD);

  expect(screen.getByText(/That reply is gone/)).toBeOnTheScreen();
  expect(screen.queryByText('Finding the reply…')).toBeNull();
});

test('a linked reply is highlighted, not reported gone, once it loads', async () => {
  const app = await renderLoadedThread(THREAD, { params: { replyId: '11' } });
  const [request] = app.getPendingRequests(THREAD_REQUEST);
  const data = buildThreadResponse([...THREAD.replies, POSTED_REPLY]);

  // React renders here before the timer that notifies the query's observers.
  await act(async () => request.resolve({ status: 200, data, headers: {} }));
  await advanceTime();

  expect(screen.queryByText(/That reply is gone/)).toBeNull();
  expect(screen.getByTestId('reply-highlight')).toBeOnTheScreen();
});
