import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import { buildQuestion, GUIDE } from '../thread/builders';
import { pressLabel } from './renderAsk';

const FEED_REQUEST = 'GET /questions';
const OLD_QUESTION = buildQuestion({ author: GUIDE });
const NEW_QUESTION = buildQuestion({ id: '8', title: 'What is entropy?' });

function buildPage(items) {
  return { items, nextCursor: null };
}

async function renderFeed(questions, viewer) {
  const app = await renderApp({ viewer });
  await app.sendResponse(FEED_REQUEST, buildPage(questions));
  return app;
}

async function pullToRefresh() {
  fireEvent(screen.getByText(OLD_QUESTION.title), 'refresh');
  await advanceTime();
}

test('pull to refresh shows a new question', async () => {
  const app = await renderFeed([OLD_QUESTION]);

  await pullToRefresh();
  await app.sendResponse(FEED_REQUEST, buildPage([NEW_QUESTION, OLD_QUESTION]));

  expect(screen.getByText(NEW_QUESTION.title)).toBeOnTheScreen();
});

test('a refresh that times out keeps the questions and shows a toast', async () => {
  const app = await renderFeed([OLD_QUESTION]);

  await pullToRefresh();
  await app.failRequest(FEED_REQUEST, 'ETIMEDOUT');

  expect(screen.getByText(OLD_QUESTION.title)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
});

test('a failed automatic refresh shows a banner whose Retry refreshes', async () => {
  const app = await renderFeed([OLD_QUESTION]);
  await pressLabel('Ask');
  await pressLabel('Feed');
  await app.failRequest(FEED_REQUEST, 'ETIMEDOUT');

  await pressLabel('Retry');
  await app.sendResponse(FEED_REQUEST, buildPage([NEW_QUESTION]));

  expect(screen.getByText(NEW_QUESTION.title)).toBeOnTheScreen();
});

test('pressing the focused Feed tab refreshes', async () => {
  const app = await renderFeed([OLD_QUESTION]);

  await pressLabel('Feed');

  expect(app.getPendingRequests(FEED_REQUEST)).toHaveLength(1);
});

test.each([
  { scrollOffset: 0, expectedRequestCount: 1 },
  { scrollOffset: 500, expectedRequestCount: 0 },
])(
  'returning at offset $scrollOffset sends $expectedRequestCount refresh requests',
  async ({ scrollOffset, expectedRequestCount }) => {
    const app = await renderFeed([OLD_QUESTION]);
    fireEvent.scroll(screen.getByText(OLD_QUESTION.title), {
      nativeEvent: { contentOffset: { x: 0, y: scrollOffset } },
    });

    await pressLabel('Ask');
    await pressLabel('Feed');

    expect(app.getPendingRequests(FEED_REQUEST)).toHaveLength(
      expectedRequestCount,
    );
  },
);

test('a question with only the AI’s reply is waiting for a person', async () => {
  await renderFeed([buildQuestion({ aiStatus: 'posted', replyCount: 1 })]);

  expect(screen.getByText('AI')).toBeOnTheScreen();
  expect(screen.getByText('1 reply · Waiting for a person')).toBeOnTheScreen();
});

test('a blocked member’s question is folded until Show is pressed', async () => {
  await renderFeed([OLD_QUESTION], { blockedMemberIds: [GUIDE.id] });
  expect(screen.queryByText(OLD_QUESTION.title)).toBeNull();

  await pressLabel('Show');

  expect(screen.getByText(OLD_QUESTION.title)).toBeOnTheScreen();
});

test('an empty Feed leads to Ask', async () => {
  await renderFeed([]);
  expect(
    screen.getByText('No questions yet — ask the first one'),
  ).toBeOnTheScreen();

  await pressLabel('Ask a question');

  expect(screen.getByLabelText('Post')).toBeOnTheScreen();
});

test.each([
  ['Unanswered', [], 'Nobody is waiting'],
  ['My subjects', ['math'], 'Nothing in your subjects yet'],
  ['My subjects', [], 'You haven’t chosen any subjects'],
])(
  'an empty %s filter with interests %j says "%s"',
  async (filterLabel, interests, expectedTitle) => {
    const app = await renderFeed([], { interests });

    await pressLabel(filterLabel);
    await app.sendResponse(FEED_REQUEST, buildPage([]));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);
