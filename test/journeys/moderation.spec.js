import { createModerator } from '../support/moderation.js';
import { createThread } from '../support/threads.js';
import { expect, test } from './support/fixtures.js';
import {
  findAlert,
  findButton,
  findField,
  findText,
} from './support/locators.js';
import { confirmDialog, openFromProfile } from './support/profile.js';
import { findCard, openThread } from './support/thread.js';

const REPORT_REASON = 'This is an advertisement.';

test('a moderator hides and restores a reported reply', async ({
  server,
  openApp,
}) => {
  const { reader, question, reply } = await createThread(server);
  const readerPage = await openThread(await openApp(reader), question);
  await findButton(readerPage, 'Reply options').click();
  await findButton(readerPage, 'Report').click();
  await findField(readerPage, 'What is wrong?').fill(REPORT_REASON);
  await findButton(readerPage, 'Send report').click();
  await expect(findAlert(readerPage, 'Thank you.')).toBeVisible();
  await expect(findCard(readerPage, reply.body)).toBeVisible();
  const moderatorPage = await openApp(await createModerator(server));
  await openFromProfile(moderatorPage, 'Moderator Queue Open reports');
  await expect(findCard(moderatorPage, reply.body)).toContainText(
    REPORT_REASON,
  );

  await findButton(moderatorPage, 'Hide').click();
  await confirmDialog(moderatorPage, 'Hide');

  await expect(findText(moderatorPage, 'No open reports')).toBeVisible();
  await expect(findCard(readerPage, reply.body)).toBeHidden();

  await moderatorPage.getByRole('radio', { name: 'Hidden' }).click();
  await findButton(moderatorPage, 'Restore').click();

  await expect(findCard(readerPage, reply.body)).toBeVisible();
});

test("a blocked member's reply is collapsed until they are unblocked in Settings", async ({
  server,
  openApp,
}) => {
  const { guide, reader, question, reply } = await createThread(server);
  const page = await openThread(await openApp(reader), question);

  await page.getByRole('link', { name: guide.nickname }).click();
  await findButton(page, 'Member options').click();
  await findButton(page, 'Block').click();
  await confirmDialog(page, 'Block');

  await findButton(page, 'Back').click();
  await expect(findButton(page, 'Show')).toBeVisible();
  await expect(findCard(page, reply.body)).toBeHidden();

  await findButton(page, 'Back').click();
  await openFromProfile(page, 'Settings');
  await findButton(page, 'Blocked members').click();
  await findButton(page, `Unblock ${guide.nickname}`).click();

  await expect(findText(page, 'Nobody is blocked')).toBeVisible();
});
