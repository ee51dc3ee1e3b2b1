import { once } from 'node:events';
import { WebSocket } from 'ws';

const MESSAGE_TIMEOUT_MS = 20_000;

/** Opens an unauthenticated socket that records the messages it receives. */
export async function openSocket(baseUrl, options) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`, options);
  const messages = [];
  const consumedMessages = new Set();
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');

  /** Resolves to the oldest message of `type` that no earlier call returned. */
  async function waitForMessage(type) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const findMessage = () =>
      messages.find(
        message => message.type === type && !consumedMessages.has(message),
      );
    while (!findMessage()) {
      await once(socket, 'message', { signal });
    }
    const message = findMessage();
    consumedMessages.add(message);
    return message;
  }

  return {
    socket,
    messages,
    sendMessage: message => socket.send(JSON.stringify(message)),
    waitForMessage,
    waitForClose: () => closeCode,
  };
}

/** Opens an authenticated socket, subscribed to `question` if one is given. */
export async function connectMember(member, question) {
  const client = await openSocket(member.baseUrl);
  client.sendMessage({ type: 'auth', token: member.token });
  await client.waitForMessage('ready');
  if (question) {
    client.sendMessage({ type: 'subscribe', questionId: question.id });
    await client.waitForMessage('subscribed');
  }
  return client;
}
