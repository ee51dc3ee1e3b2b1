import { createReply } from '../support/factories.js';
import { createRecorder } from '../support/recorder.js';
import { createThread } from '../support/threads.js';
import { expect, test } from './support/fixtures.js';
import { findButton, findText } from './support/locators.js';
import { findCard, openThread } from './support/thread.js';

/** Reloads `page` with its socket behind a proxy that the test can cut and restore. */
async function createSocketProxy(page) {
  const serverMessages = createRecorder();
  let currentSocket;
  let stalledSocket;
  let isAvailable = true;

  await page.routeWebSocket(/\/ws$/, socket => {
    if (!isAvailable) {
      socket.close();
      return;
    }
    currentSocket = socket;
    socket.connectToServer().onMessage(message => {
      if (socket !== stalledSocket) {
        socket.send(message);
        serverMessages.addItem(JSON.parse(message));
      }
    });
  });
  await page.reload();

  return {
    waitForSubscription: () =>
      serverMessages.waitForItem(({ type }) => type === 'subscribed'),
    async dropConnection() {
      isAvailable = false;
      await currentSocket.close();
    },
    stallConnection() {
      stalledSocket = currentSocket;
    },
    restoreConnection() {
      isAvailable = true;
    },
  };
}

/** Opens a thread and waits until live replies reach it. */
async function openLiveThread({ server, openApp }) {
  const { guide, reader, question } = await createThread(server);
  const page = await openApp(reader);
  const socketProxy = await createSocketProxy(page);
  const postReply = body => createReply(guide, question, { body });
  await openThread(page, question);
  await socketProxy.waitForSubscription();
  await postReply('Posted before the gap.');
  await expect(findCard(page, 'Posted before the gap.')).toBeVisible();
  return { page, socketProxy, postReply };
}

// react-native-web derives AppState from document.visibilityState.
function setVisibilityState(page, visibilityState) {
  return page.locator('html').evaluate(({ ownerDocument }, value) => {
    Object.defineProperty(ownerDocument, 'visibilityState', {
      value,
      configurable: true,
    });
    ownerDocument.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a reply posted while the socket is down shows once after it returns', async ({
  server,
  openApp,
}) => {
  const { page, socketProxy, postReply } = await openLiveThread({
    server,
    openApp,
  });
  await socketProxy.dropConnection();
  await postReply('Posted during the gap.');

  socketProxy.restoreConnection();
  await expect(findCard(page, 'Posted during the gap.')).toBeVisible();
  await postReply('Posted after the gap.');

  await expect(findCard(page, 'Posted after the gap.')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(4);
  await findButton(page, 'Back').click();
  await expect(findText(page, '4 replies')).toBeVisible();
});

test('a reply posted while the app is in the background shows once on return', async ({
  server,
  openApp,
}) => {
  const { page, socketProxy, postReply } = await openLiveThread({
    server,
    openApp,
  });
  await setVisibilityState(page, 'hidden');
  socketProxy.stallConnection();
  await postReply('Posted during the gap.');

  await setVisibilityState(page, 'visible');

  await expect(findCard(page, 'Posted during the gap.')).toHaveCount(1);
});
