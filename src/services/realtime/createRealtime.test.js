import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { createRealtime } from './createRealtime';

const AUTH = { type: 'auth', token: 'token' };
const SUBSCRIBE = { type: 'subscribe', questionId: '7' };

let sockets;
let events;
let realtime;

class FakeWebSocket {
  listeners = {};
  sentMessages = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }
  removeEventListener(type) {
    delete this.listeners[type];
  }
  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }
  receiveMessage(message) {
    this.listeners.message({ data: JSON.stringify(message) });
  }
  completeHandshake() {
    this.listeners.open({});
    this.receiveMessage({ type: 'ready' });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = FakeWebSocket;
  sockets = [];
  events = [];
  realtime = createRealtime({ baseUrl: 'https://localhost/' });
  realtime.onEvent(event => events.push(event.type));
  realtime.connect('token');
  sockets[0].completeHandshake();
});

afterEach(() => realtime.disconnect());

test('sends the token in the first message instead of the URL', () => {
  expect(sockets[0]).toMatchObject({
    url: 'wss://localhost/ws',
    sentMessages: [AUTH],
  });
});

test('keeps one subscription until its last subscriber leaves', () => {
  const unsubscribeFirst = realtime.subscribe('7');
  const unsubscribeSecond = realtime.subscribe('7');

  unsubscribeFirst();
  expect(sockets[0].sentMessages).toEqual([AUTH, SUBSCRIBE]);

  unsubscribeSecond();
  expect(sockets[0].sentMessages).toEqual([
    AUTH,
    SUBSCRIBE,
    { type: 'unsubscribe', questionId: '7' },
  ]);
});

test('subscribes again after reconnecting', () => {
  realtime.subscribe('7');

  sockets[0].listeners.close({ code: SOCKET_CLOSE_CODES.goingAway });
  jest.advanceTimersByTime(1000);
  sockets[1].completeHandshake();

  expect(sockets[1].sentMessages).toEqual([AUTH, SUBSCRIBE]);
  expect(events).toEqual(['ready', 'disconnected', 'ready']);
});

test('does not reconnect once the token has ended', () => {
  sockets[0].listeners.close({ code: SOCKET_CLOSE_CODES.unauthenticated });
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
  expect(events).toContain('unauthenticated');
});

test('replaces a socket that does not answer a ping', () => {
  jest.advanceTimersByTime(40_000);

  expect(sockets).toHaveLength(2);
  expect(realtime.isConnected()).toBe(false);
});

test('keeps a socket that answers a ping', () => {
  jest.advanceTimersByTime(20_000);
  sockets[0].receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(20_000);

  expect(sockets).toHaveLength(1);
});

test('ignores a message that arrives after disconnect()', () => {
  realtime.disconnect();
  sockets[0].receiveMessage({ type: 'notification.created' });

  expect(events).toEqual(['ready', 'disconnected']);
});
