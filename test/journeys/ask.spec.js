import {
  createMember,
  createQuestion,
  VALID_QUESTION,
} from '../support/factories.js';
import {
  fillQuestion,
  findBodyField,
  findQuestionCard,
  findThreadTitle,
  findTitleField,
  listQuestions,
  openFilledAsk,
} from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import {
  findAlert,
  findButton,
  findText,
  openTab,
} from './support/locators.js';

/** Lets the next question reach the server, but drops the response. */
function dropNextPostResponse(page, server) {
  return page.route(
    `${server.url}/questions`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('Acceptance 2: a 5-character title shows an error and posts nothing', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  const page = await openApp(member);
  await fillQuestion(page, { title: 'Why??' });

  await findButton(page, 'Post').click();

  await expect(findAlert(page, 'Use at least 10 characters.')).toBeVisible();
  await expect(findBodyField(page)).toHaveValue(VALID_QUESTION.body);
  expect(await listQuestions(member)).toEqual([]);
});

test('Acceptance 10: asking offline saves a draft and sends nothing later', async ({
  server,
  openApp,
}) => {
  const { member, page } = await openFilledAsk(server, openApp);
  await page.context().setOffline(true);
  await expect(findText(page, 'Showing saved content').last()).toBeVisible();

  await findButton(page, 'Post').click();

  await expect(
    findAlert(page, 'not posted. It’s saved as a draft.'),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect(findText(page, 'Showing saved content')).toHaveCount(0);
  await page.reload();
  await openTab(page, 'Ask');
  await expect(findTitleField(page)).toHaveValue(VALID_QUESTION.title);
  expect(await listQuestions(member)).toEqual([]);
});

test('a new question opens, and is in the Feed after going back', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createMember(server));
  await page.getByRole('radio', { name: 'My subjects' }).click();
  await fillQuestion(page);

  await findButton(page, 'Post').click();

  await expect(findThreadTitle(page)).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findQuestionCard(page, VALID_QUESTION.title)).toContainText(
    'Waiting for a person',
  );
});

test('a similar question appears while typing, without moving the form', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  const { title } = await createQuestion(member, {
    title: 'Why does entropy always go up?',
  });
  const page = await openApp(member);
  await openTab(page, 'Ask');
  const initialBox = await findBodyField(page).boundingBox();

  await findTitleField(page).fill('What is entropy, really?');

  await expect(findQuestionCard(page, title)).toContainText('Others asked');
  expect(await findBodyField(page).boundingBox()).toEqual(initialBox);
  await findQuestionCard(page, title).click();
  await expect(findThreadTitle(page, title)).toBeVisible();
});

test('Retry after a lost response posts once', async ({ server, openApp }) => {
  const { member, page } = await openFilledAsk(server, openApp);
  await dropNextPostResponse(page, server);

  await findButton(page, 'Post').click();
  await expect(findAlert(page, 'couldn’t confirm')).toBeVisible();
  await findButton(page, 'Retry').click();

  await expect(findThreadTitle(page)).toBeVisible();
  expect(await listQuestions(member)).toHaveLength(1);
});

test('text changed after a lost response is offered as an edit', async ({
  server,
  openApp,
}) => {
  const title = 'Is voltage the same as current?';
  const { member, page } = await openFilledAsk(server, openApp);
  await dropNextPostResponse(page, server);
  await findButton(page, 'Post').click();
  await expect(findAlert(page, 'couldn’t confirm')).toBeVisible();

  await findTitleField(page).fill(title);
  await findButton(page, 'Post').click();
  await findButton(page, 'Update it with my changes').click();

  await expect(findThreadTitle(page, title)).toBeVisible();
  expect(await listQuestions(member)).toMatchObject([{ title }]);
});

test('an edit survives closing its form, and then shows in the Feed', async ({
  server,
  openApp,
}) => {
  const title = 'Is voltage the same as current?';
  const member = await createMember(server);
  await createQuestion(member);
  const page = await openApp(member);
  async function openEditForm() {
    await findButton(page, 'Question options').click();
    await findButton(page, 'Edit').click();
  }
  await findQuestionCard(page, VALID_QUESTION.title).click();

  await openEditForm();
  await findTitleField(page).fill(title);
  await findButton(page, 'Close').first().click();
  await openEditForm();
  await findButton(page, 'Save').click();

  await expect(findThreadTitle(page, title)).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findQuestionCard(page, title)).toBeVisible();
});
