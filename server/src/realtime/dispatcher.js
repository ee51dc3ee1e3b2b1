import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { filterActiveSessionIds } from '../auth/sessions.js';
import { findNotification } from '../notifications/read.js';
import { ANONYMOUS_VIEWER } from '../posts/visibility.js';
import { findReply } from '../replies/read.js';

/** Turns the event bus's events into messages for this process's sockets. */
export function createDispatcher(services, { subscribers, members }) {
  const { database } = services;
  const lastDeliveryByQuestionId = new Map();

  function forwardToSubscribers(event) {
    subscribers.broadcastMessage(event.questionId, event);
  }

  async function sendReply({ type, questionId, replyId }) {
    if (!subscribers.hasConnections(questionId)) {
      return;
    }
    const reply = await findReply(database, ANONYMOUS_VIEWER, replyId);
    if (reply) {
      subscribers.broadcastMessage(questionId, { type, reply });
    }
  }

  async function sendNotification({ type, memberId, notificationId }) {
    if (!members.hasConnections(memberId)) {
      return;
    }
    const notification = await findNotification(
      database,
      memberId,
      notificationId,
    );
    if (notification) {
      members.broadcastMessage(memberId, { type, notification });
    }
  }

  async function closeEndedSessions(connections) {
    if (connections.length === 0) {
      return;
    }
    const sessionIds = connections.map(({ viewer }) => viewer.sessionId);
    const activeSessionIds = new Set(
      await filterActiveSessionIds(services, sessionIds),
    );
    for (const connection of connections) {
      if (!activeSessionIds.has(connection.viewer.sessionId)) {
        connection.close(SOCKET_CLOSE_CODES.unauthenticated, 'Session ended');
      }
    }
  }

  // A closed app reconnects and refetches, which replaces the undelivered message.
  function disconnectAfterFailure(connections, error) {
    services.logger.warn({ error }, 'Event delivery failed');
    for (const connection of connections) {
      connection.close(SOCKET_CLOSE_CODES.tryAgainLater);
    }
  }

  const handlersByType = {
    'lamp.changed': forwardToSubscribers,
    'notification.created': sendNotification,
    'process.connected': resynchronizeClients,
    'reply.created': sendReply,
    'sessions.ended': ({ memberId }) =>
      closeEndedSessions(members.getConnections(memberId)),
    'thread.changed': forwardToSubscribers,
  };

  async function deliverEvent(event) {
    try {
      await handlersByType[event.type](event);
    } catch (error) {
      const recipients = event.memberId
        ? members.getConnections(event.memberId)
        : subscribers.getConnections(event.questionId);
      disconnectAfterFailure(recipients, error);
    }
  }

  /** Makes every client refetch, after a gap in which events may have been missed. */
  async function resynchronizeClients() {
    const connections = members
      .getKeys()
      .flatMap(memberId => members.getConnections(memberId));
    try {
      await closeEndedSessions(connections);
    } catch (error) {
      disconnectAfterFailure(connections, error);
      return;
    }
    for (const questionId of subscribers.getKeys()) {
      forwardToSubscribers({ type: 'thread.changed', questionId });
    }
    for (const connection of connections) {
      connection.sendMessage({ type: 'notifications.changed' });
    }
  }

  /**
   * Delivers a thread's events in order. A lamp or a deletion would otherwise
   * overtake the reply that it refers to, which needs a query.
   */
  async function dispatchEvent(event) {
    const { questionId } = event;
    if (!questionId) {
      await deliverEvent(event);
      return;
    }
    const delivery = Promise.resolve(
      lastDeliveryByQuestionId.get(questionId),
    ).then(() => deliverEvent(event));
    lastDeliveryByQuestionId.set(questionId, delivery);
    await delivery;
    if (lastDeliveryByQuestionId.get(questionId) === delivery) {
      lastDeliveryByQuestionId.delete(questionId);
    }
  }

  return { dispatchEvent };
}
