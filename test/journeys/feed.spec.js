import {
  createMember,
  createMembers,
  createQuestion,
  createReply,
  VALID_QUESTION,
  VALID_REPLY,
} from '../support/factories.js';
import { findQuestionCard, waitForPersistedText } from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import { findButton, findText } from './support/locators.js';

function findAllCards(page) {
  return findQuestionCard(page, /\?/);
}

async function scrollToCard(page, title) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await findQuestionCard(page, title).isVisible()).toBe(true);
  }).toPass({ intervals: [50] });
}

test('search finds a question, within the subject that was tapped', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  await createQuestion(member, {
    title: '미분이 도대체 뭔가요?',
    subject: 'math',
  });
  await createQuestion(member, { title: '속도는 왜 위치의 미분인가요?' });
  await createQuestion(member);
  const page = await openApp(member);
  await expect(findAllCards(page)).toHaveCount(3);

  await findButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('미분');
  await expect(findAllCards(page)).toHaveCount(2);
  await findButton(page, 'Show only Math').click();

  await expect(findAllCards(page)).toHaveText([/미분이 도대체 뭔가요/]);
});

test('the Feed loads more pages, and keeps its position after a thread', async ({
  server,
  openApp,
}) => {
  const members = await createMembers(server, 2);
  const { title } = await createQuestion(members[0], {
    title: 'Which question is the oldest?',
  });
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      createQuestion(members[index % 2]),
    ),
  );
  const page = await openApp(members[0]);
  await scrollToCard(page, title);

  await findQuestionCard(page, title).click();
  await createQuestion(members[1]);
  await findButton(page, 'Back').click();

  await expect(findQuestionCard(page, title)).toBeInViewport();
});

test('the Feed and an opened thread can be read offline after a restart', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  await createReply(member, await createQuestion(member));
  const page = await openApp(member);
  await findQuestionCard(page, VALID_QUESTION.title).click();
  await waitForPersistedText(page, VALID_REPLY.body);

  // The preview's own files must still load, so only the API fails during the reload.
  await page.route(`${server.url}/**`, route => route.abort());
  await page.reload();
  await expect(findText(page, 'Showing saved questions')).toBeVisible();
  await page.context().setOffline(true);
  await findQuestionCard(page, VALID_QUESTION.title).click();

  await expect(findText(page, VALID_REPLY.body)).toBeVisible();
  await expect(findText(page, 'You’re offline')).toBeVisible();
});
