import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { ExponentialBackoff, WebsocketBuilder } from 'websocket-ts';

// Delays double from about 1 s to at most 16 s, below the heartbeat interval.
const BACKOFF_BASE_MS = 500;
const BACKOFF_JITTER_MS = 200;
const BACKOFF_MAX_EXPONENT = 5;
const HEARTBEAT_INTERVAL_MS = 20_000;

/**
 * Opens a socket that authenticates and reconnects with back-off. Calls
 * `onUnresponsive` after a heartbeat interval without a message or a close.
 */
export function openConnection({ url, token, onEvent, onUnresponsive }) {
  let isReady = false;
  let hasActivity = false;

  const jitterMs = Math.round(Math.random() * BACKOFF_JITTER_MS);
  const socket = new WebsocketBuilder(url)
    .withBackoff(
      new ExponentialBackoff(BACKOFF_BASE_MS - jitterMs, BACKOFF_MAX_EXPONENT),
    )
    .onOpen(() => socket.send(JSON.stringify({ type: 'auth', token })))
    .onMessage((_socket, { data }) => handleMessage(JSON.parse(data)))
    .onClose((_socket, { code }) => handleClose(code))
    .build();
  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);

  function handleMessage(message) {
    if (socket.closedByUser) {
      return;
    }
    hasActivity = true;
    isReady ||= message.type === 'ready';
    onEvent(message);
  }

  function handleClose(closeCode) {
    if (socket.closedByUser) {
      return;
    }
    hasActivity = true;
    markDisconnected();
    if (closeCode === SOCKET_CLOSE_CODES.unauthenticated) {
      closeConnection();
      onEvent({ type: 'unauthenticated' });
    }
  }

  function checkHeartbeat() {
    if (!hasActivity) {
      onUnresponsive();
      return;
    }
    hasActivity = false;
    sendMessage({ type: 'ping' });
  }

  function markDisconnected() {
    if (isReady) {
      isReady = false;
      onEvent({ type: 'disconnected' });
    }
  }

  function sendMessage(message) {
    if (isReady) {
      socket.send(JSON.stringify(message));
    }
  }

  function closeConnection() {
    clearInterval(heartbeatTimer);
    socket.close();
    markDisconnected();
  }

  return { isReady: () => isReady, send: sendMessage, close: closeConnection };
}
