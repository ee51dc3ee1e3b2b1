import {
  createMember,
  createMembers,
  createQuestion,
  TEST_PASSWORD,
  VALID_QUESTION,
} from '../support/factories.js';
import {
  fillQuestion,
  findBodyField,
  findQuestionCard,
  waitForPersistedText,
} from './support/asking.js';
import { expect, test } from './support/fixtures.js';
import {
  findButton,
  findField,
  findText,
  openTab,
} from './support/locators.js';

async function signIn(page, member) {
  await findField(page, 'E-mail').fill(member.email);
  await findField(page, 'Password').fill(TEST_PASSWORD);
  await findButton(page, 'Sign in').click();
}

test('a draft is still there after the token ends and a new sign-in', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  const page = await openApp(member);
  await fillQuestion(page);

  await member.post('/auth/logout');
  await signIn(page, member);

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
  await signIn(page, secondMember);

  await expect(findText(page, 'Couldn’t load this')).toBeVisible();
  await expect(findQuestionCard(page, title)).toBeHidden();
  await openTab(page, 'Ask');
  await expect(findBodyField(page)).toHaveValue('');
});
