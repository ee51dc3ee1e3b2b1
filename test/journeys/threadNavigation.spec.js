import {
  createMembers,
  createQuestion,
  createReply,
} from '../support/factories.js';
import { expect, test } from './support/fixtures.js';
import { findButton } from './support/locators.js';
import { findCard, findHighlightedCard, openThread } from './support/thread.js';

/** The replies differ in height, so the list cannot estimate their offsets. */
async function createLongThread(server, replyCount) {
  const [asker, guide, reader] = await createMembers(server, 3);
  const question = await createQuestion(asker);
  const replies = [];
  for (let number = 1; number <= replyCount; number += 1) {
    const body = `Explanation number ${number}.${' More detail follows.'.repeat((number * 7) % 16)}`;
    replies.push(await createReply(guide, question, { body }));
  }
  return { asker, guide, reader, question, replies };
}

async function expectScrolledToReply(page, reply) {
  await expect(findHighlightedCard(page)).toContainText(reply.body);
  await expect(findCard(page, reply.body)).toBeInViewport({ ratio: 0.95 });
}

test('a notification opens the thread at its 130th reply', async ({
  server,
  openApp,
}) => {
  const { asker, replies } = await createLongThread(server, 132);
  const page = await openApp(asker);

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByText('Explanation number 130.').click();

  await expectScrolledToReply(page, replies[129]);
  expect(await page.getByRole('article').count()).toBeLessThan(20);
});

test('a lead scrolls to a reply that is not loaded, and its quote scrolls back', async ({
  server,
  openApp,
}) => {
  const { guide, reader, question, replies } = await createLongThread(
    server,
    60,
  );
  await createReply(guide, question, { analogyLead: 'a hose' });
  const reply = await createReply(guide, question, {
    analogyLead: 'a ski lift',
    body: 'The lift gives each skier height.',
    replyToId: replies[4].id,
  });
  const page = await openThread(await openApp(reader), question);

  await page.getByRole('link', { name: 'a ski lift' }).click();
  await expectScrolledToReply(page, reply);

  await page.getByRole('link', { name: 'Explanation number 5.' }).click();
  await expectScrolledToReply(page, replies[4]);
});

test('a new reply shows a pill instead of moving the page', async ({
  server,
  openApp,
}) => {
  const { guide, reader, question, replies } = await createLongThread(
    server,
    12,
  );
  const page = await openThread(await openApp(reader), question);
  const firstCard = findCard(page, replies[0].body);
  await expect(findCard(page, replies[2].body)).toBeAttached();
  const initialBox = await firstCard.boundingBox();

  const reply = await createReply(guide, question);

  await expect(findButton(page, '1 new reply')).toBeVisible();
  expect(await firstCard.boundingBox()).toEqual(initialBox);
  await findButton(page, '1 new reply').click();
  await expectScrolledToReply(page, reply);
});
