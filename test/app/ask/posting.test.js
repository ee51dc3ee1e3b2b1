import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressElement } from '../renderApp';
import {
  POST_REQUEST,
  pressLabel,
  QUESTION,
  renderFilledAsk,
  restartAsk,
  TITLE_LABEL,
  typeText,
} from './renderAsk';

const CHANGED_TITLE = 'Is voltage the same as current?';

function getIdempotencyKey(request) {
  return request.headers['Idempotency-Key'];
}

test('a double tap sends one request', async () => {
  const app = await renderFilledAsk();

  fireEvent.press(screen.getByLabelText('Post'));
  await pressLabel('Post');

  expect(app.getPendingRequests(POST_REQUEST)).toHaveLength(1);
});

test('a timeout says that the post is unconfirmed', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Post');

  await app.failRequest(POST_REQUEST, 'ETIMEDOUT');

  expect(screen.getByText(/couldn’t confirm/)).toBeOnTheScreen();
  expect(screen.queryByText(/not posted/)).toBeNull();
});

test('a retry after a restart sends the same idempotency key', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Post');
  const [firstRequest] = app.getPendingRequests(POST_REQUEST);

  const restartedApp = await restartAsk();
  await pressLabel('Post');

  const [secondRequest] = restartedApp.getPendingRequests(POST_REQUEST);
  expect(getIdempotencyKey(firstRequest)).toEqual(expect.any(String));
  expect(getIdempotencyKey(secondRequest)).toBe(
    getIdempotencyKey(firstRequest),
  );
});

test('nothing is sent when the network returns', async () => {
  const app = await renderFilledAsk();
  act(() => onlineManager.setOnline(false));
  await pressLabel('Post');
  await app.failRequest(POST_REQUEST, 'ERR_NETWORK');

  act(() => onlineManager.setOnline(true));
  await advanceTime(15_000);

  expect(app.getPendingRequests(POST_REQUEST)).toEqual([]);
});

test('text typed while a post is in flight stays in the draft', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Post');
  await typeText(TITLE_LABEL, CHANGED_TITLE);

  await app.sendResponse(POST_REQUEST, QUESTION, 201);

  await restartAsk();
  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue(CHANGED_TITLE);
});

test.each([
  ['already_posted', 409, 'Post this separately'],
  ['not_found', 404, 'Post'],
])(
  'after %s, the draft can be posted with a new key',
  async (code, status, buttonLabel) => {
    const app = await renderFilledAsk();
    await pressLabel('Post');
    const firstRequest = await app.sendResponse(
      POST_REQUEST,
      { error: { code } },
      status,
    );

    await pressElement(screen.getByText(buttonLabel));

    const [secondRequest] = app.getPendingRequests(POST_REQUEST);
    expect(getIdempotencyKey(secondRequest)).not.toBe(
      getIdempotencyKey(firstRequest),
    );
  },
);

test('a post that finishes after leaving Ask does not navigate', async () => {
  const app = await renderFilledAsk();
  await pressLabel('Post');
  await pressLabel('Feed');

  await app.sendResponse(POST_REQUEST, QUESTION, 201);

  expect(screen.getByText('Posted.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search')).toBeOnTheScreen();
});
