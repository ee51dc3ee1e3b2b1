import { findThreadQuestion } from './records.js';

export function publishToThread({ emitter }, question, event) {
  emitter.emit('threadEvent', question.id, event);
}

export function publishThreadChange(context, question) {
  publishToThread(context, question, {
    type: 'thread.changed',
    questionId: question.id,
  });
}

export function publishToMember({ emitter }, member, event) {
  emitter.emit('memberEvent', member, event);
}

export function publishSessionEnd({ emitter }, token) {
  emitter.emit('sessionEnd', token);
}

/** Implements the interface of src/services/realtime on the fake's event emitter. */
export function createFakeRealtime(context) {
  const listeners = new Set();
  // Holds one entry for each `subscribe` call, so an id can occur more than once.
  const questionIds = [];
  let session = null;

  // Like a socket, it never calls a listener synchronously.
  function deliverEvent(event) {
    const message = JSON.parse(JSON.stringify(event));
    Promise.resolve().then(() =>
      listeners.forEach(listener => listener(message)),
    );
  }

  function confirmSubscription(questionId) {
    deliverEvent(
      findThreadQuestion(context, questionId)
        ? { type: 'subscribed', questionId }
        : { type: 'error', code: 'not_found', questionId },
    );
  }

  function connect(token) {
    disconnect();
    const member = context.accountsByToken.get(token)?.member;
    if (!member) {
      deliverEvent({ type: 'unauthenticated' });
      return;
    }
    session = { token, member };
    deliverEvent({ type: 'ready' });
    new Set(questionIds).forEach(confirmSubscription);
  }

  function disconnect() {
    if (session) {
      session = null;
      deliverEvent({ type: 'disconnected' });
    }
  }

  function subscribe(questionId) {
    if (session && !questionIds.includes(questionId)) {
      confirmSubscription(questionId);
    }
    questionIds.push(questionId);
    return () => {
      questionIds.splice(questionIds.indexOf(questionId), 1);
    };
  }

  function onEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  context.emitter
    .on('threadEvent', (questionId, event) => {
      if (session && questionIds.includes(questionId)) {
        deliverEvent(event);
      }
    })
    .on('memberEvent', (member, event) => {
      if (session?.member === member) {
        deliverEvent(event);
      }
    })
    .on('sessionEnd', token => {
      if (session?.token === token) {
        disconnect();
        deliverEvent({ type: 'unauthenticated' });
      }
    });

  return {
    connect,
    disconnect,
    subscribe,
    onEvent,
    isConnected: () => session !== null,
  };
}
