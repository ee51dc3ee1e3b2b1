import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createPushService } from './createPushService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = { screen: 'Thread', params: { questionId: '7', replyId: '12' } };

let push;

beforeEach(() => {
  jest.clearAllMocks();
  push = createPushService();
});

async function showNotification(body = 'A seesaw') {
  await push.showLocal('Mina replied', body, TARGET);
  return notifee.displayNotification.mock.lastCall[0];
}

async function emitEvent(subscriptionMethod, type) {
  const notification = await showNotification();
  const [handleEvent] = notifee[subscriptionMethod].mock.lastCall;
  await handleEvent({ type, detail: { notification } });
}

test.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
])('register maps the status %s to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await push.register()).toBe(expected);
});

test('showLocal uses the channel that register creates', async () => {
  await push.register();
  const [channel] = notifee.createChannel.mock.lastCall;
  const notification = await showNotification();
  expect(notification.android.channelId).toBe(channel.id);
});

test.each([
  ['ios', '<b>x</b>'],
  ['android', '&lt;b&gt;x&lt;/b&gt;'],
])('showLocal keeps markup literal on %s', async (platform, expectedBody) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  const notification = await showNotification('<b>x</b>');
  replacedPlatform.restore();
  expect(notification).toMatchObject({
    title: 'Mina replied',
    body: expectedBody,
  });
});

describe('onMessage', () => {
  const callback = jest.fn();

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports the target of a press from %s',
    async subscriptionMethod => {
      push.onMessage(callback);
      await emitEvent(subscriptionMethod, EventType.PRESS);
      expect(callback.mock.calls).toEqual([[TARGET]]);
    },
  );

  test('ignores a dismissal', async () => {
    push.onMessage(callback);
    await emitEvent('onForegroundEvent', EventType.DISMISSED);
    expect(callback).not.toHaveBeenCalled();
  });

  test('ignores a press after unsubscribe', async () => {
    const unsubscribe = push.onMessage(callback);
    unsubscribe();
    await emitEvent('onForegroundEvent', EventType.PRESS);
    expect(callback).not.toHaveBeenCalled();
  });
});
