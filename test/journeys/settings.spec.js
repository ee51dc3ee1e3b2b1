import { sendLogin } from '../support/accounts.js';
import {
  createMember,
  fetchBody,
  TEST_PASSWORD,
} from '../support/factories.js';
import { startInbox } from '../support/inbox.js';
import { createThread } from '../support/threads.js';
import { expect, test } from './support/fixtures.js';
import {
  findAlert,
  findButton,
  findField,
  findText,
} from './support/locators.js';
import { openFromProfile } from './support/profile.js';
import { findCard, openThread } from './support/thread.js';

async function submitDeletion(page, nickname) {
  await findField(page, /to confirm$/).fill(nickname);
  await findButton(page, 'Delete my account').click();
}

test('Acceptance 12: the answer of a deleted account is by "Former member"', async ({
  server,
  openApp,
}) => {
  const { guide, reader, question, reply } = await createThread(server);
  const guidePage = await openApp(guide);
  await openFromProfile(guidePage, 'Settings');
  await findButton(guidePage, 'Delete account').click();
  await submitDeletion(guidePage, reader.nickname);
  await expect(findAlert(guidePage, 'That doesn’t match.')).toBeVisible();

  await submitDeletion(guidePage, guide.nickname);

  await expect(findText(guidePage, 'Your account is deleted.')).toBeVisible();
  const readerPage = await openThread(await openApp(reader), question);
  await expect(findCard(readerPage, reply.body)).toContainText('Former member');
});

test('a change of language applies at once and is saved to the account', async ({
  server,
  openApp,
}) => {
  const member = await createMember(server);
  const page = await openApp(member);
  await openFromProfile(page, 'Settings');

  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await findButton(page, '뒤로').click();
  await expect(page.getByRole('radio', { name: '길잡이 씨앗' })).toBeVisible();
  await expect(page.getByRole('tab', { name: '프로필' })).toBeVisible();
  expect(await fetchBody(member, '/me')).toMatchObject({ language: 'ko' });
});

test('a signed-in member replaces a forgotten password with an e-mailed code', async ({
  startServer,
  openApp,
}) => {
  const inbox = await startInbox();
  const server = await startServer({ mailer: inbox.mailer });
  const member = await createMember(server);
  const newPassword = `${TEST_PASSWORD} staple`;
  const page = await openApp(member);
  await openFromProfile(page, 'Settings');
  await findButton(page, 'Password').click();

  await findButton(page, 'Forgot it? E-mail me a code').click();
  await findField(page, '6-digit code').fill(
    await inbox.waitForCode(member.email).finally(inbox.stop),
  );
  await page.keyboard.press('Enter');
  await findButton(page, 'Save password').waitFor();
  await findField(page, 'New password').fill(newPassword);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  expect(await sendLogin(server, member.email, newPassword)).toMatchObject({
    status: 200,
  });
});
