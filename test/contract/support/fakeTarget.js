import { createFakeServer } from '../../fake/createFakeServer.js';
import { VALID_CARD } from '../../support/modelServer.js';
import { createRecorder } from '../../support/recorder.js';
import { createValidatingClient } from './validatingClient.js';

/** Gives the fake the same interface as startRealTarget gives the server. */
export function createFakeTarget() {
  const server = createFakeServer();

  async function connectMember(member, question) {
    const realtime = server.createRealtime();
    const recorder = createRecorder();
    const waitForMessage = type =>
      recorder.waitForItem(event => event.type === type);
    realtime.onEvent(recorder.addItem);
    realtime.connect(member.token);
    await waitForMessage('ready');
    if (question) {
      realtime.subscribe(question.id);
      await waitForMessage('subscribed');
    }
    return {
      waitForMessage,
      subscribe: realtime.subscribe,
      waitForSessionEnd: () => waitForMessage('unauthenticated'),
    };
  }

  return {
    guest: createValidatingClient({ adapter: server.adapter }),
    clock: server.clock,
    waitForCode: server.mailer.getLatestCode,
    addLumens: server.addLumens,
    triggerAiReply: question => server.postAiReply(question, VALID_CARD),
    connectMember,
  };
}
