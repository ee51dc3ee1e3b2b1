import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { restartApp } from '../renderApp';
import {
  buildQuestion,
  buildReply,
  buildThreadResponse,
  GUIDE,
} from './builders';
import {
  navigateToThread,
  pressButton,
  refetchThread,
  renderLoadedThread,
  THREAD_REQUEST,
} from './renderThread';

const THREAD = buildThreadResponse([buildReply('10')]);
const DRAFT_TEXT = 'What does the pushing?';

async function typeAndClose(fieldLabel, text = DRAFT_TEXT) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
  await pressButton('Close');
}

/** Leaves a draft that answers reply 10. */
async function renderWithReplyDraft() {
  const app = await renderLoadedThread(THREAD);
  await pressButton('Reply');
  await typeAndClose('Your reply');
  return app;
}

async function restartOnThread(threadResponse) {
  const app = await restartApp();
  await navigateToThread();
  await app.sendResponse(THREAD_REQUEST, threadResponse);
  return app;
}

test.each([
  {
    change: 'its parent is deleted',
    response: [buildThreadResponse([])],
    expectedNotice: /The reply you were answering is gone/,
  },
  {
    change: 'its question is deleted',
    response: [
      {
        ...THREAD,
        question: buildQuestion({ status: 'deleted', author: null }),
      },
    ],
    expectedNotice: /You can still copy your text/,
  },
  {
    change: 'its question returns 404',
    response: [{ error: { code: 'not_found' } }, 404],
    expectedNotice: /You can still copy your text/,
  },
])('a draft reopens after $change', async ({ response, expectedNotice }) => {
  const app = await renderWithReplyDraft();
  await refetchThread(app, ...response);

  await pressButton('1 draft');

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test('an unsaved edit reopens after its reply is hidden', async () => {
  const app = await renderLoadedThread(THREAD, { viewer: GUIDE });
  await pressButton('Reply options');
  await pressButton('Edit');
  await typeAndClose('Your explanation');
  await refetchThread(
    app,
    buildThreadResponse([buildReply('10', { status: 'hidden' })]),
  );

  await pressButton('1 draft');

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/so it can’t be changed/)).toBeOnTheScreen();
});

test('several drafts are listed by their text', async () => {
  const app = await renderWithReplyDraft();
  await refetchThread(app, buildThreadResponse([buildReply('11')]));
  await pressButton('Reply');
  await typeAndClose('Your reply', 'A second draft.');

  await pressButton('2 drafts');
  await pressButton(DRAFT_TEXT);

  expect(await screen.findByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
});

test('a draft loads a parent that is past the first page', async () => {
  await renderWithReplyDraft();
  const firstReply = buildReply('9');
  const app = await restartOnThread(
    buildThreadResponse([firstReply], { nextCursor: '9' }),
  );

  await pressButton('1 draft');
  expect(screen.queryByText(/is gone/)).toBeNull();
  await app.sendResponse(
    THREAD_REQUEST,
    buildThreadResponse([firstReply, ...THREAD.replies]),
  );

  expect(screen.getByText('Tomas: Explanation 10')).toBeOnTheScreen();
});

test('the optional parts of a draft survive a restart', async () => {
  await renderLoadedThread(THREAD);
  await pressButton('Add to the conversation');
  await pressButton('Add: What stands for what');
  await typeAndClose('Idea 1', 'voltage');

  await restartOnThread(THREAD);
  await pressButton('Continue your draft');

  expect(await screen.findByDisplayValue('voltage')).toBeOnTheScreen();
});

test('a thread opened above its composer returns to that composer', async () => {
  await renderLoadedThread(THREAD);
  await pressButton('Reply');
  const composerKey = navigationRef.getCurrentRoute().key;
  await navigateToThread();

  await pressButton('Reply');

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Thread' },
    { key: composerKey },
  ]);
});
