import { HOUR_MS } from '@lamplike/rules';
import { createLamp } from '../support/factories.js';
import { createThread, fetchThread } from '../support/threads.js';
import { expect, test } from './support/fixtures.js';
import { findAlert } from './support/locators.js';
import { findLamp, openThread } from './support/thread.js';

test('Acceptance 5: a lamp raises the count live and notifies the author', async ({
  server,
  openApp,
}) => {
  const { guide, reader, question, reply } = await createThread(server);
  const guidePage = await openThread(await openApp(guide), question);
  const readerPage = await openThread(await openApp(reader), question);
  await expect(findLamp(guidePage, reply)).toHaveAccessibleName(/^0 lamps/);

  await findLamp(readerPage, reply).click();

  await expect(findAlert(guidePage, reader.nickname)).toContainText('lamp');
  await expect(findLamp(guidePage, reply)).toHaveAccessibleName(/^1 lamp/);
  await expect(findLamp(readerPage, reply)).toHaveText('Lit · 1');
});

test('Acceptance 6: a lamp tapped again after 25 hours stays lit', async ({
  server,
  openApp,
}) => {
  const { reader, question, reply } = await createThread(server);
  await createLamp(reader, reply);
  server.clock.advanceBy(25 * HOUR_MS);
  const page = await openThread(await openApp(reader), question);

  await findLamp(page, reply).click();

  await expect(
    findAlert(page, 'After 24 hours, a lamp stays lit.'),
  ).toBeVisible();
  await expect(findLamp(page, reply)).toHaveText('Lit · 1');
  const { replies } = await fetchThread(reader, question);
  expect(replies).toMatchObject([{ lit: true, lampCount: 1 }]);
});

test("Acceptance 7: the lamp button on one's own reply is disabled", async ({
  server,
  openApp,
}) => {
  const { guide, question, reply } = await createThread(server);

  const page = await openThread(await openApp(guide), question);

  await expect(findLamp(page, reply)).toBeDisabled();
  await expect(findLamp(page, reply)).toContainText(
    'Only others can light this',
  );
});

test("a lamp can be unlit in its last hour when the phone's clock is an hour ahead", async ({
  server,
  openApp,
}) => {
  server.clock.advanceBy(-24.5 * HOUR_MS);
  const { reader, question, reply } = await createThread(server);
  await createLamp(reader, reply);
  server.clock.advanceBy(23.5 * HOUR_MS);
  const page = await openThread(await openApp(reader), question);

  await findLamp(page, reply).click();

  await expect
    .poll(() => fetchThread(reader, question))
    .toMatchObject({ replies: [{ lit: false }] });
  await expect(findLamp(page, reply)).toHaveText('Light a lamp · 0');
});
