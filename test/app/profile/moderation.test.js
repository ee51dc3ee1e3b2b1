import { screen } from '@testing-library/react-native';
import { pressElement } from '../renderApp';
import { buildReply, GUIDE } from '../thread/builders';
import { pressButton, renderScreen } from './renderScreen';

const REPLY = buildReply('11');
const REPLY_PATH = '/moderation/reply/11';
const QUEUE_ITEM = {
  targetType: 'reply',
  targetId: REPLY.id,
  content: REPLY,
  reports: [],
  reportCount: 0,
};

function buildPage(items) {
  return { items, nextCursor: null };
}

async function renderOpenList() {
  const app = await renderScreen('ModeratorQueue', {
    viewer: { isModerator: true },
  });
  await app.sendResponse('GET /moderation/queue', buildPage([QUEUE_ITEM]));
  return app;
}

async function confirmDismissal() {
  await pressButton('Dismiss');
  const dialogButton = screen.getAllByLabelText('Dismiss').at(-1);
  await pressElement(dialogButton);
}

test('Dismiss sends no request before it is confirmed', async () => {
  const app = await renderOpenList();

  await pressButton('Dismiss');

  expect(screen.getByText('Dismiss the reports?')).toBeOnTheScreen();
  expect(app.getPendingRequests(`POST ${REPLY_PATH}/dismiss`)).toEqual([]);
});

test('a dismissed item leaves the list without a toast over the tabs', async () => {
  const app = await renderOpenList();
  await confirmDismissal();

  await app.sendResponse(`POST ${REPLY_PATH}/dismiss`, '', 204);
  await app.sendResponse('GET /moderation/queue', buildPage([]));

  expect(screen.getByText('No open reports')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an item that its author deleted leaves the list after the refusal', async () => {
  const app = await renderOpenList();
  await confirmDismissal();

  await app.sendResponse(
    `POST ${REPLY_PATH}/dismiss`,
    { error: { code: 'not_found' } },
    404,
  );
  await app.sendResponse('GET /moderation/queue', buildPage([]));

  expect(screen.getByText('This is no longer here.')).toBeOnTheScreen();
  expect(screen.getByText('No open reports')).toBeOnTheScreen();
});

test('Retry unblocks the same member after the list recycles their row', async () => {
  const otherMember = { ...GUIDE, id: '3', nickname: 'Wren' };
  const app = await renderScreen('BlockedMembers');
  await app.sendResponse('GET /me/blocks', buildPage([GUIDE]));
  await pressButton('Unblock Tomas');
  await app.failRequest(`DELETE /me/blocks/${GUIDE.id}`, 'ETIMEDOUT');
  await app.emitEvent({ type: 'ready' });
  await app.sendResponse('GET /me/blocks', buildPage([otherMember]));

  await pressButton('Retry');

  expect(app.getPendingRequests(`DELETE /me/blocks/${GUIDE.id}`)).toHaveLength(
    1,
  );
});
