import {
  createMembers,
  createQuestion,
  VALID_QUESTION,
} from '../support/factories.js';
import {
  fillQuestion,
  findBodyField,
  findQuestionCard,
  waitForPersistedText,
  openFilledAsk,
} from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import { findText, openTab } from './support/locators.js';
import { submitSignIn } from './support/signIn.js';

test('a draft is still there after the token ends and a new sign-in', async ({
  server,
  openApp,
}) => {
  const { member, page } = await openFilledAsk(server, openApp);

  await member.post('/auth/logout');
  await submitSignIn(page, member.email);

  await openTab(page, 'Ask');
  await expect(findBodyField(page)).toHaveValue(VALID_QUESTION.body);
});

test('the next member on a phone gets no cached Feed or draft of the last', async ({
  server,
  openApp,
}) => {
  const [firstMember, secondMember] = await createMembers(server, 2);
  const { title } = await createQuestion(firstMember);
  const page = await openApp(firstMember);
  await fillQuestion(page);
  await waitForPersistedText(page, title);

  await firstMember.post('/auth/logout');
  await page.route(`${server.url}/questions?*`, route => route.abort());
  await submitSignIn(page, secondMember.email);

  await expect(findText(page, 'Couldn’t load this')).toBeVisible();
  await expect(findQuestionCard(page, title)).toBeHidden();
  await openTab(page, 'Ask');
  await expect(findBodyField(page)).toHaveValue('');
});
