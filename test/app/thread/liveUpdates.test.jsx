import { screen } from '@testing-library/react-native';
import { advanceTime } from '../renderApp';
import {
  buildLampEvent,
  buildReply,
  buildThreadResponse,
  QUESTION_ID,
} from './builders';
import {
  refetchThread,
  renderLoadedThread,
  renderThread,
  THREAD_REQUEST,
} from './renderThread';

const THREAD = buildThreadResponse([buildReply('10')]);
const THREAD_CHANGED = { type: 'thread.changed', questionId: QUESTION_ID };
const NOT_FOUND = { error: { code: 'not_found' } };
const REPLY_CREATED = { type: 'reply.created', reply: buildReply('11') };

test('a reply that arrives during the first load is kept', async () => {
  const app = await renderThread();
  await app.emitEvent(REPLY_CREATED);

  await app.sendResponse(THREAD_REQUEST, THREAD);

  expect(screen.getByText('Explanation 11')).toBeOnTheScreen();
});

test('a refetch that started earlier does not drop a live reply', async () => {
  const app = await renderLoadedThread(THREAD);
  await app.emitEvent(THREAD_CHANGED);
  await app.emitEvent(REPLY_CREATED);

  await app.sendResponse(THREAD_REQUEST, THREAD);

  expect(screen.getByText('Explanation 11')).toBeOnTheScreen();
});

test('a refetch that started earlier does not undo a lamp event', async () => {
  const app = await renderLoadedThread(THREAD);
  await app.emitEvent(THREAD_CHANGED);
  await app.emitEvent(buildLampEvent('10', { lampCount: 1, lampVersion: 1 }));

  await app.sendResponse(THREAD_REQUEST, THREAD);

  expect(screen.getByText('Light a lamp · 1')).toBeOnTheScreen();
});

test('changes during a fetch share one further fetch', async () => {
  const app = await renderThread();
  await app.emitEvent({ type: 'subscribed', questionId: QUESTION_ID });
  await app.emitEvent(THREAD_CHANGED);
  await app.emitEvent(THREAD_CHANGED);

  await app.sendResponse(THREAD_REQUEST, THREAD);

  expect(app.getPendingRequests(THREAD_REQUEST)).toHaveLength(1);
});

test('an event during a page request refetches through that page', async () => {
  const app = await renderLoadedThread({ ...THREAD, nextCursor: '10' });
  await app.emitEvent(buildLampEvent('11', { lampCount: 1, lampVersion: 1 }));

  await app.sendResponse(`${THREAD_REQUEST}/replies`, {
    items: [buildReply('11')],
    nextCursor: null,
  });

  expect(app.getPendingRequests(THREAD_REQUEST)).toMatchObject([
    { query: { through: '11' } },
  ]);
});

test.each([
  { isConnected: false, expectedRequestCount: 1 },
  { isConnected: true, expectedRequestCount: 0 },
])(
  'sends $expectedRequestCount refreshes in 30 s when isConnected is $isConnected',
  async ({ isConnected, expectedRequestCount }) => {
    const app = await renderLoadedThread(THREAD);
    app.realtime.isConnected.mockReturnValue(isConnected);

    await advanceTime(30_000);

    expect(app.getPendingRequests(THREAD_REQUEST)).toHaveLength(
      expectedRequestCount,
    );
  },
);

test('a failed refetch is repeated within 30 s, even after another event', async () => {
  const app = await renderLoadedThread(THREAD);
  await app.emitEvent(THREAD_CHANGED);
  await app.failRequest(THREAD_REQUEST, 'ETIMEDOUT');
  await app.emitEvent(REPLY_CREATED);

  await advanceTime(30_000);

  expect(app.getPendingRequests(THREAD_REQUEST)).toHaveLength(1);
});

test('a question that is hidden while it is open shows as gone', async () => {
  const app = await renderLoadedThread(THREAD);

  await refetchThread(app, NOT_FOUND, 404);

  expect(screen.getByText('This question is gone')).toBeOnTheScreen();
  expect(screen.queryByText('Explanation 10')).toBeNull();
});

test('a late event does not bring back a question that is gone', async () => {
  const app = await renderLoadedThread(THREAD);
  await refetchThread(app, NOT_FOUND, 404);

  await app.emitEvent(REPLY_CREATED);

  expect(screen.getByText('This question is gone')).toBeOnTheScreen();
});

test('a network error does not bring back a question that is gone', async () => {
  const app = await renderLoadedThread(THREAD);
  await refetchThread(app, NOT_FOUND, 404);

  await app.emitEvent(THREAD_CHANGED);
  await app.failRequest(THREAD_REQUEST, 'ETIMEDOUT');

  expect(screen.getByText('This question is gone')).toBeOnTheScreen();
});

test('a restored question shows again', async () => {
  const app = await renderLoadedThread(THREAD);
  await refetchThread(app, NOT_FOUND, 404);

  await refetchThread(app, THREAD);

  expect(screen.getByText('Explanation 10')).toBeOnTheScreen();
});
