import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { advanceTime, renderApp } from '../renderApp';
import { GUIDE } from '../thread/builders';
import { pressButton, renderScreen } from './renderScreen';

const LAMP_MESSAGE = 'Tomas lit a lamp on your reply';

function buildEvent(overrides) {
  const notification = {
    id: '5',
    type: 'lamp',
    targetId: '11',
    questionId: '7',
    actor: GUIDE,
    excerpt: 'Voltage is the push.',
    ...overrides,
  };
  return { type: 'notification.created', notification };
}

async function renderAppWithPush({ hasPermission }) {
  const push = {
    register: async () => hasPermission,
    onMessage: jest.fn(),
    showLocal: jest.fn(),
  };
  const app = await renderApp({ services: { push } });
  return { ...app, push };
}

test.each([
  [LAMP_MESSAGE, {}],
  [
    '{{name}} <b> replied',
    { type: 'reply', actor: { ...GUIDE, nickname: '{{name}} <b>' } },
  ],
  ['The AI guide offered a starting point', { type: 'reply', actor: null }],
])('without a push service, a toast says "%s"', async (message, overrides) => {
  const app = await renderApp();

  await app.emitEvent(buildEvent(overrides));

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test("a title's toast opens the Title Shop", async () => {
  const app = await renderApp();
  await app.emitEvent(
    buildEvent({ type: 'title', targetId: 'little-guide', actor: null }),
  );

  await pressButton('Open');

  expect(navigationRef.getCurrentRoute().name).toBe('TitleShop');
});

test('a push service with permission replaces the toast', async () => {
  const app = await renderAppWithPush({ hasPermission: true });

  await app.emitEvent(buildEvent());

  expect(app.push.showLocal).toHaveBeenCalledWith(
    LAMP_MESSAGE,
    'Voltage is the push.',
    expect.anything(),
  );
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a push service without permission falls back to the toast', async () => {
  const app = await renderAppWithPush({ hasPermission: false });

  await app.emitEvent(buildEvent());

  expect(app.push.showLocal).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(LAMP_MESSAGE);
});

test('tapping a system notification opens its reply and marks it read', async () => {
  const app = await renderAppWithPush({ hasPermission: true });
  await app.emitEvent(buildEvent());
  const [handleTap] = app.push.onMessage.mock.lastCall;
  const [, , target] = app.push.showLocal.mock.lastCall;

  act(() => handleTap(target));
  await advanceTime();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { questionId: '7', replyId: '11' },
  });
  expect(app.getPendingRequests('POST /notifications/read')).toMatchObject([
    { body: { ids: ['5'] } },
  ]);
});

test('"Mark all as read" sends no ids, so it covers pages that are not loaded', async () => {
  const app = await renderScreen('Notifications');
  await app.sendResponse('GET /notifications', {
    items: [],
    nextCursor: null,
    unread: 30,
  });

  await pressButton('Mark all as read');

  const [request] = app.getPendingRequests('POST /notifications/read');
  expect(request.body).toEqual({});
});
