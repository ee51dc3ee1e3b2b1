import { openConnection } from './connection';

/**
 * The app's only WebSocket. `onEvent` listeners receive each server message and
 * two local events: `disconnected`, and `unauthenticated` when the token ends.
 */
export function createRealtime({ baseUrl }) {
  const url = baseUrl.replace(/^http/, 'ws').replace(/\/?$/, '/ws');
  const listeners = new Set();
  const subscriberCounts = new Map();
  let connection = null;

  function handleEvent(event) {
    if (event.type === 'ready') {
      for (const questionId of subscriberCounts.keys()) {
        connection.send({ type: 'subscribe', questionId });
      }
    }
    listeners.forEach(listener => listener(event));
  }

  function connect(token) {
    disconnect();
    connection = openConnection({
      url,
      token,
      onEvent: handleEvent,
      onUnresponsive: () => connect(token),
    });
  }

  function disconnect() {
    connection?.close();
    connection = null;
  }

  function subscribe(questionId) {
    const previousCount = subscriberCounts.get(questionId) ?? 0;
    subscriberCounts.set(questionId, previousCount + 1);
    if (previousCount === 0) {
      connection?.send({ type: 'subscribe', questionId });
    }
    return () => unsubscribe(questionId);
  }

  function unsubscribe(questionId) {
    const remainingCount = subscriberCounts.get(questionId) - 1;
    if (remainingCount > 0) {
      subscriberCounts.set(questionId, remainingCount);
      return;
    }
    subscriberCounts.delete(questionId);
    connection?.send({ type: 'unsubscribe', questionId });
  }

  function onEvent(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  function isConnected() {
    return connection?.isReady() ?? false;
  }

  return { connect, disconnect, subscribe, onEvent, isConnected };
}
