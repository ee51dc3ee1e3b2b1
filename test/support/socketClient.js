import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createRecorder } from './recorder.js';

/** Opens an unauthenticated socket that records the messages it receives. */
export async function openSocket(baseUrl, options) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`, options);
  const recorder = createRecorder();
  socket.on('message', data => recorder.addItem(JSON.parse(data)));
  const closeRecorder = createRecorder();
  socket.on('close', code => closeRecorder.addItem(code));
  await once(socket, 'open');

  /** Resolves to the oldest message of `type` that no earlier call returned. */
  function waitForMessage(type) {
    return recorder.waitForItem(message => message.type === type);
  }

  /** Resolves to the close code, or rejects if the socket stays open. */
  async function waitForClose() {
    return closeRecorder.items[0] ?? closeRecorder.waitForItem(() => true);
  }

  return {
    socket,
    messages: recorder.items,
    sendMessage: message => socket.send(JSON.stringify(message)),
    waitForMessage,
    waitForClose,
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
