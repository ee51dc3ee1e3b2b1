import { COUNT_LIMITS, idSchema, SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { ACCESS, authorizeToken } from '../http/access.js';
import { canReadQuestion } from '../questions/access.js';
import { parseClientMessage } from './clientMessages.js';

/** Handles clients' messages, and keeps `subscribers` and `members` up to date. */
export function createProtocol(services, { subscribers, members }) {
  async function handleMessage(connection, data) {
    const message = parseClientMessage(data);
    try {
      if (connection.viewer === null) {
        await authenticateConnection(connection, message.token);
      } else {
        await handleMemberMessage(connection, message);
      }
    } catch (error) {
      if (error.status === 401 || error.status === 403) {
        connection.close(SOCKET_CLOSE_CODES.unauthenticated, error.code);
        return;
      }
      // The app reconnects and repeats its subscriptions, so nothing is lost.
      services.logger.warn({ error }, 'Socket message failed');
      connection.close(SOCKET_CLOSE_CODES.tryAgainLater);
    }
  }

  async function authenticateConnection(connection, token) {
    const viewer = await authorizeToken(services, token, ACCESS.member);
    if (connection.isOpen) {
      connection.viewer = viewer;
      members.addConnection(viewer.id, connection);
      connection.sendMessage({ type: 'ready' });
      // A sign-out during the first check found no connection to close.
      await authorizeToken(services, token, ACCESS.member);
    }
  }

  async function handleMemberMessage(connection, { type, questionId }) {
    if (type === 'subscribe') {
      await addSubscription(connection, questionId);
    } else if (type === 'unsubscribe') {
      removeSubscription(connection, questionId);
    } else if (type === 'ping') {
      connection.sendMessage({ type: 'pong' });
    } else {
      connection.sendMessage({ type: 'error', code: 'invalid_request' });
    }
  }

  async function addSubscription(connection, questionId) {
    const code = await getSubscriptionErrorCode(connection, questionId);
    if (code) {
      connection.sendMessage({ type: 'error', code, questionId });
    } else if (connection.isOpen) {
      connection.questionIds.add(questionId);
      subscribers.addConnection(questionId, connection);
      connection.sendMessage({ type: 'subscribed', questionId });
    }
  }

  async function getSubscriptionErrorCode({ viewer, questionIds }, questionId) {
    if (
      !questionIds.has(questionId) &&
      questionIds.size >= COUNT_LIMITS.socketSubscriptions
    ) {
      return 'too_many_subscriptions';
    }
    const isReadable =
      idSchema.safeParse(questionId).success &&
      (await canReadQuestion(services.database, viewer, questionId));
    return isReadable ? null : 'not_found';
  }

  function removeSubscription(connection, questionId) {
    connection.questionIds.delete(questionId);
    subscribers.removeConnection(questionId, connection);
  }

  function handleClose(connection) {
    for (const questionId of connection.questionIds) {
      removeSubscription(connection, questionId);
    }
    members.removeConnection(connection.viewer?.id, connection);
  }

  return { handleMessage, handleClose };
}
