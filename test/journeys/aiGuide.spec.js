import { MINUTE_MS } from '@lamplike/rules';
import { STAND_IN_CARDS } from '../../dev/server/standInCards.js';
import {
  createMembers,
  createQuestion,
  createReply,
} from '../support/factories.js';
import { createRecorder } from '../support/recorder.js';
import { fetchThread } from '../support/threads.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { findButton, findText } from './support/locators.js';
import { findCard, openThread, postFromComposer } from './support/thread.js';

const AI_LABEL = 'AI guide — a starting point';
const WAITING_LINE =
  'No replies yet. The AI guide will offer a starting point in about 1 minute.';

const test = baseTest.extend({
  /** A new question, open on a guide's screen. The model answers on `completeModelCall`. */
  async waitingThread({ startServer, openApp }, provideFixture) {
    const modelCalls = createRecorder();
    const server = await startServer({
      environment: { AI_DELAY_MINUTES: '1' },
      model: {
        requestCompletion: () =>
          new Promise(resolve => modelCalls.addItem({ resolve })),
      },
    });
    const [asker, guide] = await createMembers(server, 2);
    const question = await createQuestion(asker);
    const page = await openThread(await openApp(guide), question);

    async function completeModelCall() {
      const call = await modelCalls.waitForItem(() => true);
      call.resolve(JSON.stringify(STAND_IN_CARDS.en));
    }

    await provideFixture({
      clock: server.clock,
      guide,
      question,
      page,
      completeModelCall,
    });
  },
});

test('Acceptance 3: one labelled AI reply appears after the delay, and can be built on', async ({
  waitingThread,
}) => {
  const { clock, guide, question, page, completeModelCall } = waitingThread;
  await expect(findText(page, WAITING_LINE)).toBeVisible();

  clock.advanceBy(MINUTE_MS);
  await expect(findText(page, 'The AI guide is writing…')).toBeVisible();
  await completeModelCall();

  await expect(findCard(page, AI_LABEL)).toHaveCount(1);
  await expect(findCard(page, AI_LABEL).getByRole('switch')).toHaveCount(0);
  await expect(findText(page, 'The AI guide is writing…')).toBeHidden();
  expect(await fetchThread(guide, question)).toMatchObject({
    question: { aiStatus: 'posted' },
    replies: [{ isAi: true }],
  });

  const body = 'And a second landmark tells you which way you face.';
  await findButton(page, 'Build on this').click();
  await postFromComposer(page, 'Your reply', body);

  await expect(findCard(page, body)).toContainText(
    'AI guide: This text comes from a stand-in',
  );
});

test('Acceptance 4: a human reply before the delay means no AI reply', async ({
  waitingThread,
}) => {
  const { clock, guide, question, page } = waitingThread;
  const reply = await createReply(guide, question);
  await expect(findCard(page, reply.body)).toBeVisible();

  clock.advanceBy(MINUTE_MS);

  await expect
    .poll(() => fetchThread(guide, question))
    .toMatchObject({
      question: { aiStatus: 'skipped' },
      replies: [{ isAi: false }],
    });
  await expect(findText(page, 'AI guide')).toHaveCount(0);
});
